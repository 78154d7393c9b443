import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { ProportionRow } from '../../components/ProportionRow';
import { Section } from '../../components/Section';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useRecords } from '../../state/logbook/records';
import { useDurationFormatter } from '../../state/preferences';
import { useCountedBroughtForward } from '../../state/totals/totals';
import { computeBreakdown, type Dimension, DIMENSIONS } from '../../utils/totals/breakdowns';
import { useFlightListLink } from '../logbook/useFlightListLink';

const COLLAPSED_ROW_COUNT = 8;

export function BreakdownSection({ totalMinutes }: { totalMinutes: number }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatHours = useDurationFormatter();
  const openFlightList = useFlightListLink();
  const flights = useRecords('flight');
  const broughtForward = useCountedBroughtForward();
  const [dimension, setDimension] = useState<Dimension>('type');
  const [expandedDimension, setExpandedDimension] = useState<Dimension | null>(null);
  const { groups, remainingMinutes } = useMemo(
    () => computeBreakdown(dimension, flights, broughtForward),
    [dimension, flights, broughtForward],
  );
  const visibleGroups =
    dimension === expandedDimension ? groups : groups.slice(0, COLLAPSED_ROW_COUNT);

  return (
    <Section title={t('totals.breakdown')}>
      <SegmentedControl
        options={DIMENSIONS.map((value) => ({ value, label: t(`totals.dimensions.${value}`) }))}
        value={dimension}
        onChange={setDimension}
      />
      <ListCard>
        {visibleGroups.map((group) => (
          <ProportionRow
            key={group.label}
            title={group.label}
            value={formatHours(group.minutes)}
            fraction={group.minutes / totalMinutes}
            onPress={() =>
              group.flights.length > 0
                ? openFlightList(group.label, group.flights)
                : navigation.navigate('BroughtForward')
            }
          />
        ))}
        {visibleGroups.length < groups.length && (
          <ListRow
            title={t('totals.showAll', { count: groups.length })}
            onPress={() => setExpandedDimension(dimension)}
          />
        )}
        {remainingMinutes > 0 && (
          <ProportionRow
            title={t('totals.broughtForward.title')}
            value={formatHours(remainingMinutes)}
            fraction={remainingMinutes / totalMinutes}
            onPress={() => navigation.navigate('BroughtForward')}
          />
        )}
      </ListCard>
    </Section>
  );
}
