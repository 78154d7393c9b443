import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CostChart } from './CostChart';
import { Card, Divider } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/layout';
import { PeriodStepper } from '../../components/PeriodStepper';
import { SelectChip } from '../../components/SelectChip';
import { Figure, Stat, StatRow } from '../../components/Stat';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useIsNarrowScreen } from '../../components/useIsNarrowScreen';
import { useToday } from '../../state/clock';
import { useDurationFormatter } from '../../state/preferences';
import {
  type CostPeriod,
  describePeriod,
  findPeriod,
  formatPeriodAmount,
  PERIOD_KINDS,
} from '../../utils/costs/costPeriods';
import type { CostSummary } from '../../utils/costs/costSummary';
import { formatPenceAsWholeGbp, PENCE_PER_POUND } from '../../utils/costs/pence';
import { UNKNOWN_VALUE } from '../../utils/format/text';

const TREND_ICONS = { more: 'arrow-top-right', less: 'arrow-bottom-right', same: 'equal' } as const;

interface CostSummaryCardProps {
  summary: CostSummary;
  onPeriodChange(period: CostPeriod): void;
}

function getTrend(differencePence: number): keyof typeof TREND_ICONS {
  if (Math.abs(differencePence) < PENCE_PER_POUND / 2) return 'same';
  return differencePence > 0 ? 'more' : 'less';
}

function Comparison({ summary }: { summary: CostSummary }): ReactNode {
  const { t } = useTranslation();
  const { period } = summary;
  if (summary.previousTotalPence === null || period.kind === 'allTime') return null;
  const differencePence = summary.totalPence - summary.previousTotalPence;
  const trend = getTrend(differencePence);
  return (
    <Row gap={4}>
      <Icon name={TREND_ICONS[trend]} size={15} color="textSecondary" />
      <Text variant="caption">
        {t(`costs.comparison.${trend}`, {
          amount: formatPeriodAmount(Math.abs(differencePence), period),
          baseline: t(
            `costs.comparison.${period.offset === 0 ? 'current' : 'past'}.${period.kind}`,
          ),
        })}
      </Text>
    </Row>
  );
}

function HourlyStat({
  label,
  hourlyPence,
}: {
  label: string;
  hourlyPence: number | null;
}): ReactNode {
  const { t } = useTranslation();
  if (hourlyPence === null) return <Stat label={label} value={UNKNOWN_VALUE} />;
  return (
    <Stat label={label} value={formatPenceAsWholeGbp(hourlyPence)} unit={t('costs.perHour')} />
  );
}

/** One row, or two pairs on a narrow phone. */
function CostStats({ summary }: { summary: CostSummary }): ReactNode {
  const { t } = useTranslation();
  const formatHours = useDurationFormatter();
  const isNarrow = useIsNarrowScreen();
  const allIn = (
    <HourlyStat label={t('costs.allInHourly')} hourlyPence={summary.allInHourlyPence} />
  );
  const direct = (
    <HourlyStat label={t('costs.directHourly')} hourlyPence={summary.directHourlyPence} />
  );
  const perMonth = summary.period.kind !== 'month' && (
    <Stat label={t('costs.perMonth')} value={formatPenceAsWholeGbp(summary.monthlyPence)} />
  );
  const flown = <Stat label={t('costs.hoursFlown')} value={formatHours(summary.flightMinutes)} />;

  if (isNarrow && perMonth) {
    return (
      <Row>
        <Column flex={1} gap={8}>
          {allIn}
          {perMonth}
        </Column>
        <Column flex={1} gap={8}>
          {direct}
          {flown}
        </Column>
      </Row>
    );
  }
  return (
    <StatRow>
      {allIn}
      {direct}
      {perMonth}
      {flown}
    </StatRow>
  );
}

export function CostSummaryCard({ summary, onPeriodChange }: CostSummaryCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const { period, range } = summary;
  const totalText = formatPeriodAmount(summary.totalPence, period);
  return (
    <Card>
      <View>
        <Row justify="space-between" style={styles.header}>
          <Text variant="caption">{t('costs.spent')}</Text>
          <SelectChip
            title={t('costs.period')}
            label={t(`costs.periods.${period.kind}`)}
            options={PERIOD_KINDS.map((value) => ({ value, label: t(`costs.periods.${value}`) }))}
            value={period.kind}
            onChange={(kind) => onPeriodChange(findPeriod(kind, range.endDate, today))}
          />
        </Row>
        <Touchable
          aria-label={`${t('costs.spent')} ${totalText}`}
          onPress={() =>
            navigation.navigate('CostItems', { title: t('costs.spent'), filter: { range } })
          }
          style={styles.total}
        >
          <Figure size="display" value={totalText} />
        </Touchable>
        <Comparison summary={summary} />
      </View>
      <PeriodStepper
        label={describePeriod(period.kind, range)}
        offset={period.offset}
        hasEarlierPeriod={summary.hasEarlierItems}
        onChange={(offset) => onPeriodChange({ ...period, offset })}
      />
      <CostChart summary={summary} onPeriodChange={onPeriodChange} />
      <Divider />
      <CostStats summary={summary} />
    </Card>
  );
}

const styles = StyleSheet.create({
  // The chip's touch target is taller than the caption beside it.
  header: { marginTop: -6, marginBottom: -10 },
  total: { alignSelf: 'flex-start' },
});
