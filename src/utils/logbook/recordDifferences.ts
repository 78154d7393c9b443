import { formatDuration } from '../format/durations';
import { formatGbp } from '../format/money';
import { UNKNOWN_VALUE } from '../format/text';
import { t } from '../i18n';
import type { Expense, LogbookRecord } from './records';
import { en } from '../i18n/en';
import { formatClockTime } from '../time/clockTimes';
import { formatDate } from '../time/plainDates';

const CHOICE_FIELD_NAMES = [
  'aircraftClass',
  'capacity',
  'category',
  'kind',
  'licenceType',
  'rateBasis',
  'recurrence',
  'trainingMark',
];
const CHOICE_LABELS: Record<string, string> = {
  ...en.costs.categories,
  ...en.costs.recurrences,
  ...en.recency.kinds,
  ...en.recency.licences,
  ...en.logbook.trainingMarks,
  ...en.aircraft.classes,
  ...en.aircraft.rateBases,
  ...en.logbook.capacities,
};
const FIELD_LABELS: Record<string, string> = en.sync.fields;

interface RecordDifference {
  label: string;
  firstText: string;
  secondText: string;
}

/** Field names carry their unit, which selects the format. */
function formatField(record: Record<string, unknown>, name: string): string {
  const value = record[name];
  if (typeof value === 'boolean' || name.endsWith('Id'))
    return t(value ? 'common.yes' : 'common.no');
  if (value === null || value === '') return UNKNOWN_VALUE;
  if (name === 'amountChanges') {
    return (value as Expense['amountChanges'])
      .map((change) => `${formatDate(change.fromDate)}: ${formatGbp(change.amountGbp)}`)
      .join('\n');
  }
  const text = String(value);
  if (name.endsWith('Gbp')) return formatGbp(text);
  if (name.endsWith('Minutes')) return formatDuration(Number(value));
  if (name.endsWith('At')) return formatClockTime(text, 'utc');
  if (name === 'date' || name.endsWith('Date')) return formatDate(text);
  return (CHOICE_FIELD_NAMES.includes(name) && CHOICE_LABELS[text]) || text;
}

/** Compares two versions of one record in the user's words. A null version is a deletion. */
export function listRecordDifferences(
  first: LogbookRecord | null,
  second: LogbookRecord | null,
): RecordDifference[] {
  if (!first || !second) {
    return [
      {
        label: t('sync.entry'),
        firstText: t(first ? 'sync.edited' : 'sync.deleted'),
        secondText: t(second ? 'sync.edited' : 'sync.deleted'),
      },
    ];
  }
  return Object.entries(FIELD_LABELS)
    .filter(([name]) => name in first)
    .map(([name, label]) => ({
      label,
      firstText: formatField(first, name),
      secondText: formatField(second, name),
    }))
    .filter(({ firstText, secondText }) => firstText !== secondText);
}

export function listFieldLabels(fieldNames: string[]): string[] {
  return fieldNames.map((name) => FIELD_LABELS[name] ?? t('sync.entry'));
}
