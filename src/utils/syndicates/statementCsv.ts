import { getPersonName } from './labels';
import { computeMeterHours } from './meter';
import type { Charge, Person, StatementAccount } from './types';
import { t } from '../i18n';
import { type CsvColumn, formatCsv } from '../logbookExport/csv';

/** One row a flight, grouped by member. It has no total rows, so a column can be summed. */
export function formatStatementCsv(accounts: StatementAccount[]): string {
  const columns: CsvColumn<Charge & { pilot: Person | null }>[] = [
    [t('syndicates.csv.member'), (row) => getPersonName(row.pilot)],
    [t('syndicates.csv.date'), (row) => row.date],
    [t('syndicates.csv.aircraft'), (row) => row.registration],
    [t('syndicates.csv.start'), (row) => Number(row.meterStart)],
    [t('syndicates.csv.end'), (row) => Number(row.meterEnd)],
    [t('syndicates.csv.hours'), (row) => computeMeterHours(row).toNumber()],
    [t('syndicates.csv.rate'), (row) => Number(row.hourlyRateGbp)],
    [t('syndicates.csv.charge'), (row) => Number(row.chargeGbp)],
    [t('syndicates.csv.litres'), (row) => row.fuelLitres && Number(row.fuelLitres)],
    [t('syndicates.csv.fuelCredit'), (row) => Number(row.fuelPaidGbp)],
    [t('syndicates.csv.due'), (row) => Number(row.costGbp)],
  ];
  const rows = accounts.flatMap(({ pilot, charges }) =>
    charges.map((charge) => ({ ...charge, pilot })),
  );
  return formatCsv(columns, rows);
}
