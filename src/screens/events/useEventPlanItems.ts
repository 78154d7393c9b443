import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useFlyInsQuery } from '../../state/events/events';
import { useUnits } from '../../state/preferences';
import { getShortName } from '../../utils/airfields/names';
import { joinDetails } from '../../utils/format/text';
import { formatDistance, joinMeasurement } from '../../utils/format/units';
import { formatDate } from '../../utils/time/plainDates';
import type { PlanItem } from '../plans/planItem';

const MAX_ITEM_COUNT = 3;

/** The next few fly-ins. */
export function useEventPlanItems(): PlanItem[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const units = useUnits();
  const flyIns = useFlyInsQuery().data?.slice(0, MAX_ITEM_COUNT) ?? [];
  return flyIns.map(({ id, title, startsAt, startDate, airfield, distanceFromHomeNm }) => ({
    id,
    startsAt,
    icon: 'flag-outline',
    title,
    caption: joinDetails(
      formatDate(startDate, 'weekdayDayMonth'),
      distanceFromHomeNm
        ? t('events.fromHome', {
            distance: joinMeasurement(formatDistance(distanceFromHomeNm, units)),
          })
        : getShortName(airfield),
    ),
    onPress: () => navigation.navigate('Event', { eventId: id }),
  }));
}
