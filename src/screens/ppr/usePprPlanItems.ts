import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { getPprAppearance } from './pprAppearance';
import { useToday } from '../../state/clock';
import { useUpcomingPprs } from '../../state/ppr/pprs';
import { getShortName } from '../../utils/airfields/names';
import { describeUkTime } from '../../utils/time/dayLabels';
import type { PlanItem } from '../plans/planItem';

/** Each item has the ID of its PPR. */
export function usePprPlanItems(): PlanItem[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  return useUpcomingPprs().map((ppr) => {
    const { rowIcon, tone, label } = getPprAppearance(ppr, today);
    return {
      id: ppr.id,
      startsAt: ppr.eta,
      icon: rowIcon,
      title: t('plans.pprFor', { name: getShortName(ppr.airfield) }),
      caption: describeUkTime(ppr.eta),
      badge: { tone, label },
      onPress: () => navigation.navigate('Ppr', { pprId: ppr.id }),
    };
  });
}
