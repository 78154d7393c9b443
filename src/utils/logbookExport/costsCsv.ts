import { type CsvColumn, formatCsv } from './csv';
import { compareStrings } from '../collections';
import type { CostItem, CostLine, CostSource } from '../costs/costItems';
import { getExpenseTitle } from '../costs/expenses';
import { PENCE_PER_POUND } from '../costs/pence';
import { t } from '../i18n';
import { describeRoute } from '../logbook/flightLabels';
import type { FindAirfield } from '../logbook/routeEnds';

/** One row for each cost line and each payment of an expense, oldest first. */
export function formatCostsCsv(items: CostItem[], findAirfield: FindAirfield): string {
  function describeSource({ kind, record }: CostSource): string {
    if (kind === 'flight') return describeRoute(record, findAirfield);
    return kind === 'charge' ? record.syndicateName : getExpenseTitle(record);
  }

  const columns: CsvColumn<CostItem & CostLine>[] = [
    [t('logbookExport.costColumns.date'), (row) => row.date],
    [t('logbookExport.costColumns.kind'), (row) => t(`logbookExport.costKinds.${row.source.kind}`)],
    [t('logbookExport.costColumns.category'), (row) => t(`costs.categories.${row.category}`)],
    [t('logbookExport.costColumns.description'), (row) => describeSource(row.source)],
    [t('logbookExport.costColumns.aircraft'), (row) => row.registration],
    [t('logbookExport.costColumns.amount'), (row) => row.amountPence / PENCE_PER_POUND],
  ];
  const rows = items
    .flatMap((item) => item.lines.map((line) => ({ ...item, ...line })))
    .sort((first, second) => compareStrings(first.date, second.date));
  return formatCsv(columns, rows);
}
