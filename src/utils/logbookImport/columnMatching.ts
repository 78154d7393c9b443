import { isDateText } from './cellDates';
import { parseCellDuration } from './cellFigures';
import {
  AMBIGUOUS_HEADINGS,
  FIELD_HEADINGS,
  IMPORT_FIELDS,
  type ImportField,
  REPEATABLE_FIELDS,
} from './headings';
import { findMaxBy } from '../collections';

export interface TableColumn {
  /** In a two-row header, the upper heading that spans this column. Otherwise empty. */
  groupHeading: string;
  heading: string;
  sampleValues: string[];
}

/** The field of each column, or null for a column that is not imported. */
export type ColumnFields = (ImportField | null)[];

interface Match {
  field: ImportField;
  /** Of the columns that match one field, the lowest rank is used. */
  rank: number;
}

const MAX_HEADING_LENGTH = 80;
const LOWEST_PRIORITY_RANK = 100;
const MIN_RUNNING_TOTAL_COUNT = 5;
const CURRENCY = /[£\uFFFD]|\bgbp\b/g;
const UNITS =
  /\(.*\)|\[.*\]|\b(utc|gmt|z|zulu|local|lt|hrs|hours|mins?|minutes|decimal|h+:mm|sep)\b/g;

const MATCHES_BY_KEY = new Map<string, Match>(
  IMPORT_FIELDS.flatMap((field) =>
    FIELD_HEADINGS[field].split(' ').map((key, rank) => [key, { field, rank }] as const),
  ),
);

const PATTERNS_BY_KEY = new Map(
  Object.entries(AMBIGUOUS_HEADINGS).flatMap(([keys, patterns]) =>
    keys.split(' ').map((key) => [key, Object.entries(patterns) as [ImportField, RegExp][]]),
  ),
);

/** Lower-case letters and digits only: `P/UT` becomes `put`. */
export function createKey(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^a-z0-9]/g, '');
}

/** The keys to look up, the most specific first: `Fuel (£)` gives `fuelcost`, then `fuel`. */
function listHeadingKeys(heading: string): string[] {
  if (heading === '' || heading.length > MAX_HEADING_LENGTH) return [];
  const text = heading.toLowerCase().replace(/_/g, ' ');
  const withoutCurrency = text.replace(CURRENCY, '');
  return [text.replace(CURRENCY, 'cost'), withoutCurrency, withoutCurrency.replace(UNITS, '')].map(
    createKey,
  );
}

export function countKnownHeadings(cells: string[]): number {
  const isKnown = (key: string): boolean => MATCHES_BY_KEY.has(key) || PATTERNS_BY_KEY.has(key);
  return cells.filter((cell) => listHeadingKeys(cell).some(isKnown)).length;
}

function matchKey(key: string, sampleValues: string[]): Match | undefined {
  const listedMatch = MATCHES_BY_KEY.get(key);
  const values = sampleValues.filter((value) => !/^([-–—]+|n\/?a)$/i.test(value));
  const [field] =
    PATTERNS_BY_KEY.get(key)?.find(
      ([, pattern]) => values.filter((value) => pattern.test(value)).length > values.length / 2,
    ) ?? [];
  return field && field !== listedMatch?.field
    ? { field, rank: LOWEST_PRIORITY_RANK }
    : listedMatch;
}

function matchHeading(column: TableColumn): Match | undefined {
  return [getFullHeading(column), column.heading, column.groupHeading]
    .flatMap(listHeadingKeys)
    .map((key) => matchKey(key, column.sampleValues))
    .find(Boolean);
}

function isRunningTotal({ sampleValues }: TableColumn): boolean {
  const totals = sampleValues.map((value) => parseCellDuration(value, 'hours') ?? NaN);
  const isIncreasing = totals.every((total, index) => total > (totals[index - 1] ?? 0));
  // Whole numbers may be minutes, which are this large for a single flight.
  const hasLongTotal = sampleValues.some((value) => /^([5-9]|[1-9]\d+)[:.,]/.test(value));
  return totals.length >= MIN_RUNNING_TOTAL_COUNT && isIncreasing && hasLongTotal;
}

/** A column headed `Time`, which no group heading explains. */
function isUnnamedTime(column: TableColumn): boolean {
  const hasKnownGroup =
    column.groupHeading !== '' && countKnownHeadings([getFullHeading(column)]) > 0;
  return !hasKnownGroup && listHeadingKeys(column.heading).includes('time');
}

/** In `From, Time, To, Time` and `Time, From, Time, To`, each time belongs to the place beside it. */
function matchPairedTimes(columns: TableColumn[]): (Match | undefined)[] {
  if (columns.filter(isUnnamedTime).length < 2) return [];
  const candidates = [-1, 1].map((offset) =>
    columns.map((column, index) => {
      const placeColumn = columns[index + offset];
      if (!placeColumn || !isUnnamedTime(column)) return undefined;
      return MATCHES_BY_KEY.get(`${matchHeading(placeColumn)?.field}time`);
    }),
  );
  const countBlockTimes = (matches: (Match | undefined)[]): number =>
    matches.filter((match) => match?.field === 'offBlocks' || match?.field === 'onBlocks').length;
  return findMaxBy(candidates, countBlockTimes) ?? [];
}

export function getFullHeading({ groupHeading, heading }: TableColumn): string {
  return `${groupHeading} ${heading}`.trim();
}

function hasDateValues({ sampleValues }: TableColumn): boolean {
  return sampleValues.filter(isDateText).length > sampleValues.length / 2;
}

/** If no heading led to a column of dates, the first such column is the flight's date. */
function matchDateByValues(columns: TableColumn[], fields: ColumnFields): ColumnFields {
  const dateIndexes = columns.flatMap((column, index) => (hasDateValues(column) ? [index] : []));
  const isMatched = fields.includes('date') || dateIndexes.some((index) => fields[index]);
  return isMatched ? fields : assignField(fields, dateIndexes[0] ?? -1, 'date');
}

/** Gives each field its best column. A column with values is preferred to an empty one. */
export function matchColumns(columns: TableColumn[]): ColumnFields {
  const pairedTimes = matchPairedTimes(columns);
  const matches = columns.flatMap((column, columnIndex) => {
    const match = pairedTimes[columnIndex] ?? matchHeading(column);
    if (!match || (match.field === 'total' && isRunningTotal(column))) return [];
    return [{ ...match, columnIndex, isEmpty: column.sampleValues.length === 0 }];
  });
  matches.sort(
    (first, second) => Number(first.isEmpty) - Number(second.isEmpty) || first.rank - second.rank,
  );
  const fields: ColumnFields = columns.map(() => null);
  for (const { field, columnIndex } of matches) {
    if (REPEATABLE_FIELDS.includes(field) || !fields.includes(field)) fields[columnIndex] = field;
  }
  return matchDateByValues(columns, fields);
}

/** Sets a column's field, and clears the column that had it unless the field is repeatable. */
export function assignField(
  fields: ColumnFields,
  columnIndex: number,
  field: ImportField | null,
): ColumnFields {
  const isExclusive = field !== null && !REPEATABLE_FIELDS.includes(field);
  return fields.map((currentField, index) => {
    if (index === columnIndex) return field;
    return isExclusive && currentField === field ? null : currentField;
  });
}
