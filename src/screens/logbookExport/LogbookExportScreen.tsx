import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormatPicker } from './FormatPicker';
import { PeriodPicker } from './PeriodPicker';
import { showShareFailure } from './shareFailure';
import { ListCard, SummaryCard } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { FormScreen } from '../../components/forms/FormScreen';
import { TextField } from '../../components/forms/TextField';
import { Screen } from '../../components/Screen';
import { Stat, StatRow } from '../../components/Stat';
import { Text } from '../../components/Text';
import { useProfile } from '../../state/account/profile';
import { useCostItems } from '../../state/costs/costItems';
import { useRecords } from '../../state/logbook/records';
import { type ExportFormat, useShareLogbookMutation } from '../../state/logbookExport/sharing';
import { useDurationFormatter } from '../../state/preferences';
import { sumBy } from '../../utils/collections';
import { type CostItem, filterCostItems, sumItemPence } from '../../utils/costs/costItems';
import { formatPenceAsWholeGbp } from '../../utils/costs/pence';
import { formatNumber } from '../../utils/format/numbers';
import { UNKNOWN_VALUE } from '../../utils/format/text';
import { sumFlightMinutes } from '../../utils/logbook/flights';
import { describeDateRange, getCoveredRange } from '../../utils/logbookExport/period';
import { listPrintedFlights } from '../../utils/logbookExport/printPages';
import type { DateRange } from '../../utils/time/dateRanges';
import { filterByRange, getYear } from '../../utils/totals/periods';

const MAX_NAME_LENGTH = 60;

/** `items` has one entry for every flight and every payment of an expense. */
function ExportForm({ items, fullRange }: { items: CostItem[]; fullRange: DateRange }): ReactNode {
  const { t } = useTranslation();
  const formatHours = useDurationFormatter();
  const { control, getValues } = useForm({
    defaultValues: { pilotName: useProfile()?.name ?? '' },
  });
  const { mutate, isPending } = useShareLogbookMutation();
  const [format, setFormat] = useState<ExportFormat>('pdf');
  const [chosenRange, setChosenRange] = useState<DateRange | null>(null);

  const range = chosenRange ?? fullRange;
  const years = [...new Set(items.map((item) => getYear(item.date)))].sort().reverse();
  const flights = filterByRange(useRecords('flight'), range);
  const costs = filterCostItems(items, { range });
  const exportedRows = { pdf: listPrintedFlights(flights, range), flights, costs }[format];
  const isEmpty = exportedRows.length === 0;

  function shareExport(): void {
    mutate(
      { format, range, pilotName: getValues('pilotName').trim() },
      { onError: showShareFailure },
    );
  }

  return (
    <FormScreen
      title={t('logbookExport.title')}
      submitCount={0}
      submit={{
        icon: 'export-variant',
        label: t(
          isEmpty ? 'logbookExport.nothingInPeriod' : `logbookExport.formats.${format}.action`,
        ),
        isDisabled: isEmpty,
        isBusy: isPending,
        onPress: shareExport,
      }}
    >
      <PeriodPicker years={years} range={range} onChange={setChosenRange} />
      <SummaryCard>
        <Text variant="bodyStrong">{describeDateRange(range)}</Text>
        <StatRow>
          <Stat label={t('logbookExport.flights')} value={formatNumber(flights.length)} />
          <Stat label={t('logbookExport.time')} value={formatHours(sumFlightMinutes(flights))} />
          <Stat
            label={t('logbookExport.costs')}
            value={
              costs.length > 0 ? formatPenceAsWholeGbp(sumBy(costs, sumItemPence)) : UNKNOWN_VALUE
            }
          />
        </StatRow>
      </SummaryCard>
      <FormatPicker value={format} onChange={setFormat} />
      {format === 'pdf' && (
        <ListCard>
          <TextField
            control={control}
            name="pilotName"
            label={t('logbookExport.pilotName')}
            placeholder={t('logbookExport.pilotNamePlaceholder')}
            autoCapitalize="words"
            autoComplete="name"
            maxLength={MAX_NAME_LENGTH}
          />
        </ListCard>
      )}
    </FormScreen>
  );
}

export function LogbookExportScreen(): ReactNode {
  const { t } = useTranslation();
  const items = useCostItems();
  const fullRange = getCoveredRange(items);
  if (fullRange) return <ExportForm items={items} fullRange={fullRange} />;
  return (
    <Screen kind="modal" title={t('logbookExport.title')}>
      <EmptyState
        icon="export-variant"
        title={t('logbookExport.emptyTitle')}
        message={t('logbookExport.emptyMessage')}
      />
    </Screen>
  );
}
