import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BarChart, LegendItem } from '../../components/charts/BarChart';
import { Column, Row } from '../../components/layout';
import { useToday } from '../../state/clock';
import { type CostPeriod, findPeriod } from '../../utils/costs/costPeriods';
import type { CostSummary } from '../../utils/costs/costSummary';
import { formatPenceAsWholeGbp, PENCE_PER_POUND } from '../../utils/costs/pence';
import { formatWholeGbp } from '../../utils/format/money';
import type { DateRange } from '../../utils/time/dateRanges';
import { countCalendarMonths } from '../../utils/totals/periods';

interface CostChartProps {
  summary: CostSummary;
  onPeriodChange(period: CostPeriod): void;
}

export function CostChart({ summary, onPeriodChange }: CostChartProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();

  /** A year's bar opens its months, and a month's bar its items. */
  function openBar(title: string, range: DateRange): void {
    if (countCalendarMonths(range) > 1) onPeriodChange(findPeriod('year', range.startDate, today));
    else navigation.navigate('CostItems', { title, filter: { range } });
  }

  return (
    <Column gap={6}>
      <BarChart
        formatTick={(amountGbp) =>
          amountGbp < 1000
            ? formatWholeGbp(amountGbp)
            : t('costs.axisThousands', { thousands: amountGbp / 1000 })
        }
        bars={summary.buckets.map(
          ({ title, axisLabel, range, totalPence, directPence, fixedPence }) => ({
            axisLabel,
            accessibilityLabel: `${title} ${formatPenceAsWholeGbp(totalPence)}`,
            segments: [
              { value: directPence / PENCE_PER_POUND, color: 'chartBar' },
              { value: fixedPence / PENCE_PER_POUND, color: 'accent' },
            ],
            isDimmed:
              range.endDate < summary.range.startDate || range.startDate > summary.range.endDate,
            onPress: () => openBar(title, range),
          }),
        )}
      />
      <Row gap={16} justify="center">
        <LegendItem color="chartBar" label={t('costs.direct')} />
        <LegendItem color="accent" label={t('costs.fixed')} />
      </Row>
    </Column>
  );
}
