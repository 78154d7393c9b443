import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useRecords } from '../../state/logbook/records';
import { useDurationFormatter } from '../../state/preferences';
import { useCountedBroughtForward } from '../../state/totals/totals';
import { formatNumber } from '../../utils/format/numbers';
import { listContributingFlights, type TotalName, type Totals } from '../../utils/totals/totals';
import { useFlightListLink } from '../logbook/useFlightListLink';

export const HEADLINE_TOTAL_NAMES: TotalName[] = [
  'p1Minutes',
  'dualMinutes',
  'nightMinutes',
  'landingCount',
];

interface TotalFigure {
  label: string;
  value: string;
  onPress(): void;
}

/** Returns a function that words one of `totals` and links it to the entries behind it. */
export function useTotalFigures(totals: Totals): (name: TotalName) => TotalFigure {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatHours = useDurationFormatter();
  const openFlightList = useFlightListLink();
  const flights = useRecords('flight');
  const broughtForward = useCountedBroughtForward();

  function openEntries(name: TotalName): void {
    const contributingFlights = listContributingFlights(name, flights, broughtForward);
    const isAllBroughtForward = contributingFlights.length === 0 && totals[name] > 0;
    if (isAllBroughtForward) navigation.navigate('BroughtForward');
    else openFlightList(t(`totals.names.${name}`), contributingFlights);
  }

  return (name) => ({
    label: t(`totals.names.${name}`),
    value: name.endsWith('Count') ? formatNumber(totals[name]) : formatHours(totals[name]),
    onPress: () => openEntries(name),
  });
}
