import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/Badge';
import { Divider, SummaryCard } from '../../components/Card';
import { Column, Row } from '../../components/layout';
import { Stat, StatRow } from '../../components/Stat';
import { Text } from '../../components/Text';
import type { ImportDraft } from '../../state/logbookImport/importDraft';
import { useDurationFormatter } from '../../state/preferences';
import { sumFlightCosts } from '../../utils/costs/flightCost';
import { formatWholeGbp } from '../../utils/format/money';
import { formatNumber } from '../../utils/format/numbers';
import { joinDetails } from '../../utils/format/text';
import { describeDateRange, getCoveredRange } from '../../utils/logbookExport/period';
import { type ImportPlan, summariseFlights } from '../../utils/logbookImport/importPlan';

export function ImportSummaryCard({
  draft,
  plan,
}: {
  draft: ImportDraft;
  plan: ImportPlan;
}): ReactNode {
  const { t } = useTranslation();
  const formatHours = useDurationFormatter();
  const { flightCount, totalMinutes, landingCount } = summariseFlights(plan.newFlights);
  const costGbp = sumFlightCosts(plan.newFlights);
  const range = getCoveredRange(plan.newFlights);
  return (
    <SummaryCard>
      <Column>
        <Row justify="space-between">
          <Text variant="caption" numberOfLines={1} ellipsizeMode="middle">
            {draft.fileName}
          </Text>
          <Badge label={t(`logbookImport.formats.${draft.file.format.name}`)} />
        </Row>
        <Text variant="display">
          {formatNumber(flightCount)}{' '}
          <Text variant="heading">
            {t('logbookImport.preview.newFlights', { count: flightCount })}
          </Text>
        </Text>
        {range && (
          <Text variant="caption">
            {joinDetails(
              describeDateRange(range),
              costGbp && t('logbookImport.preview.cost', { amount: formatWholeGbp(costGbp) }),
            )}
          </Text>
        )}
      </Column>
      <Divider />
      <StatRow>
        <Stat label={t('logbookImport.preview.totalTime')} value={formatHours(totalMinutes)} />
        <Stat label={t('logbookImport.preview.landings')} value={formatNumber(landingCount)} />

        <Stat
          label={t('logbookImport.preview.duplicates')}
          value={formatNumber(plan.duplicateFlights.length)}
        />
      </StatRow>
    </SummaryCard>
  );
}
