import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { FLY_OUT_ICON } from './FlyOutSignInPrompt';
import { useAirfields } from '../../state/airfields/guide';
import { useToday } from '../../state/clock';
import { useFlyOutsQuery } from '../../state/flyOuts/flyOuts';
import { useSharingTarget } from '../../state/positions/sharing';
import { getShortName } from '../../utils/airfields/names';
import { joinDetails } from '../../utils/format/text';
import { convertToTimestampMs, formatIsoInstant } from '../../utils/time/clockTimes';
import { formatRelativeDay } from '../../utils/time/dayLabels';
import type { PlanItem } from '../plans/planItem';

export function useFlyOutPlanItems(): PlanItem[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const airfields = useAirfields();
  const sharedId = useSharingTarget()?.contextId;
  const { data: flyOuts = [] } = useFlyOutsQuery();

  return flyOuts.map(({ id, date, destinationId, members }) => {
    const destination = airfields.find((airfield) => airfield.id === destinationId);
    return {
      id,
      startsAt: formatIsoInstant(convertToTimestampMs(date, 0, 'uk')),
      icon: FLY_OUT_ICON,
      title: destination
        ? t('flyOuts.flyOutTo', { name: getShortName(destination) })
        : t('flyOuts.flyOut'),
      caption: joinDetails(
        formatRelativeDay(date, today),
        t('flyOuts.pilotCount', { count: members.length }),
      ),
      badge: id === sharedId ? { tone: 'success', label: t('flyOuts.sharing') } : undefined,
      onPress: () => navigation.navigate('FlyOut', { flyOutId: id }),
    };
  });
}
