import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useNowMs } from '../../state/clock';
import { useUpcomingBookingsQuery } from '../../state/syndicates/bookings';
import { formatPeriod } from '../../utils/syndicates/labels';
import { getUkDate } from '../../utils/time/ukTime';
import type { PlanItem } from '../plans/planItem';

/** The user's own bookings that have not ended. */
export function useBookingPlanItems(): PlanItem[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const nowMs = useNowMs();
  const { data: bookings = [] } = useUpcomingBookingsQuery();
  return bookings
    .filter((booking) => Date.parse(booking.endsAt) > nowMs)
    .map((booking) => ({
      id: booking.id,
      startsAt: booking.startsAt,
      icon: 'airplane',
      title: t('syndicates.bookings.planTitle', { registration: booking.registration }),
      caption: formatPeriod(booking),
      onPress: () =>
        navigation.navigate('Syndicate', {
          syndicateId: booking.syndicateId,
          date: getUkDate(booking.startsAt),
        }),
    }));
}
