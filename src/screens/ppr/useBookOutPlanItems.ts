import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useToday } from '../../state/clock';
import { useBookOutsQuery } from '../../state/ppr/bookOuts';
import { getShortName } from '../../utils/airfields/names';
import { getBookOutState } from '../../utils/ppr/bookOutStates';
import { describeUkTime } from '../../utils/time/dayLabels';
import { getUkDate } from '../../utils/time/ukTime';
import type { PlanItem } from '../plans/planItem';

export function useBookOutPlanItems(): PlanItem[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const { data: bookOuts = [] } = useBookOutsQuery();
  return bookOuts
    .filter((bookOut) => getBookOutState(bookOut) === 'expected' && getUkDate(bookOut.etd) >= today)
    .map(({ id, etd, airfield }) => ({
      id,
      startsAt: etd,
      icon: 'airplane-takeoff',
      title: t('plans.bookOutAt', { name: getShortName(airfield) }),
      caption: describeUkTime(etd),
      onPress: () => navigation.navigate('SentBookOut', { bookOutId: id }),
    }));
}
