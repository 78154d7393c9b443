import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BarChart, LegendItem } from '../../components/charts/BarChart';
import { Column, Row } from '../../components/layout';
import type { CostSummary } from '../../utils/costs/costSummary';
import { formatPenceAsWholeGbp, PENCE_PER_POUND } from '../../utils/costs/pence';
import { formatWholeGbp } from '../../utils/format/money';

export function CostChart({ summary }: { summary: CostSummary }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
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
            onPress: () => navigation.navigate('CostItems', { title, filter: { range } }),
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
