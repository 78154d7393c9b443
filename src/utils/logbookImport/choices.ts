import {
  createTimeParser,
  type DateOrder,
  getDateOrderEvidence,
  type TimeParser,
} from './cellDates';
import {
  DURATION_UNITS,
  type DurationUnit,
  parseCellDuration,
  parseCellNumber,
} from './cellFigures';
import { type ColumnFields, createKey, getFullHeading, matchColumns } from './columnMatching';
import { listGroupColumns, listGroupSamples } from './fieldGroups';
import type { LogbookFile } from './logbookFile';
import { listColumnValues, type TableRow } from './tableRows';
import type { ClockZone } from '../time/clockTimes';

/** How a file is read. Each is decided once a file, and the pilot can change it. */
export interface ImportChoices {
  fields: ColumnFields;
  dateOrder: DateOrder;
  durationUnit: DurationUnit;
  clockZone: ClockZone;
  /** For a file without a landings column. */
  assumesOneLanding: boolean;
}

export const QUESTIONS = ['dateOrder', 'durationUnit', 'clockZone'] as const;
export type Question = (typeof QUESTIONS)[number];

export interface Suggestion {
  choices: ImportChoices;
  /** The choices that the file's values leave open, each with a value to show as an example. */
  openQuestions: Partial<Record<Question, string>>;
}

interface Detection<Value> {
  value: Value;
  /** Set if `value` is only a default. */
  ambiguousExample?: string;
}

const SAMPLE_ROW_COUNT = 500;
const MINUTES_PER_DAY = 24 * 60;
const MIN_TYPICAL_FLIGHT_MINUTES = 15;

function detectDateOrder({ rows }: LogbookFile, fields: ColumnFields): Detection<DateOrder> {
  const [columnIndex = -1] = listGroupColumns(fields, 'date');
  const counts = { dayFirst: 0, monthFirst: 0 };
  let ambiguousExample: string | undefined;
  for (const text of listColumnValues(rows, columnIndex)) {
    const evidence = getDateOrderEvidence(text);
    if (evidence === 'ambiguous') ambiguousExample ??= text;
    else if (evidence) counts[evidence] += 1;
  }
  const value = counts.monthFirst > counts.dayFirst ? 'monthFirst' : 'dayFirst';
  const isDecided = Object.values(counts).filter((count) => count > 0).length === 1;
  return isDecided ? { value } : { value, ambiguousExample };
}

function getClockMinutes(
  { cells }: TableRow,
  fields: ColumnFields,
  parseTime: TimeParser,
): number | null {
  const [start, end] = (['offBlocks', 'onBlocks'] as const).map((field) =>
    parseTime(cells[fields.indexOf(field)]?.trim() ?? ''),
  );
  if (!start || !end) return null;
  return ((end.secondOfDay - start.secondOfDay) / 60 + MINUTES_PER_DAY) % MINUTES_PER_DAY;
}

/** The unit in which most durations equal the time between their clock times, if only one does. */
function findUnitByClockTimes(file: LogbookFile, fields: ColumnFields): DurationUnit | undefined {
  const columnIndexes = listGroupColumns(fields, 'statedDuration');
  const timeSamples = listGroupSamples(file.columns, fields, 'clockTime');
  const parseTime = createTimeParser(timeSamples, { dateOrder: 'dayFirst', today: '' });
  const timedRows = file.rows
    .slice(0, SAMPLE_ROW_COUNT)
    .filter(({ cells }) => columnIndexes.some((index) => cells[index]?.trim()))
    .map((row) => ({ cells: row.cells, minutes: getClockMinutes(row, fields, parseTime) }))
    .filter(({ minutes }) => minutes);
  const units = DURATION_UNITS.filter((unit) => {
    const agreeingRows = timedRows.filter(({ cells, minutes }) =>
      columnIndexes.some(
        (index) => parseCellDuration(cells[index]?.trim() ?? '', unit) === minutes,
      ),
    );
    return agreeingRows.length > timedRows.length / 2;
  });
  return units.length === 1 ? units[0] : undefined;
}

function hasHeading(file: LogbookFile, columnIndexes: number[], pattern: RegExp): boolean {
  return file.columns.some(
    (column, index) => columnIndexes.includes(index) && pattern.test(getFullHeading(column)),
  );
}

function detectDurationUnit(file: LogbookFile, fields: ColumnFields): Detection<DurationUnit> {
  const knownUnit = file.format.durationUnit ?? findUnitByClockTimes(file, fields);
  if (knownUnit) return { value: knownUnit };

  const rows = file.rows.slice(0, SAMPLE_ROW_COUNT);
  const columnIndexes = listGroupColumns(fields, 'statedDuration');
  const texts = columnIndexes.flatMap((index) => listColumnValues(rows, index));
  const numbers = texts
    .filter((text) => !/^0\d{3}$/.test(text))
    .flatMap((text) => parseCellNumber(text) || []);
  const largeCount = numbers.filter((value) => value >= MIN_TYPICAL_FLIGHT_MINUTES).length;
  if (largeCount > numbers.length / 2 || hasHeading(file, columnIndexes, /\(min(ute)?s?\)/i)) {
    return { value: 'minutes' };
  }
  // An unformatted spreadsheet cell holds 1:05 as 0.045138889 of a day.
  const isUnrounded = texts.some((text) => /^0[.,]\d{5}/.test(text));
  if (isUnrounded && numbers.every((value) => value < 1 / 3)) return { value: 'days' };

  const couldBeMinutes = numbers.every((value) => Math.round((value % 1) * 100) < 60);
  // A spreadsheet saves 1.30 as `1.3`, so one decimal digit is ambiguous too.
  const example = texts.find((text) => /^\d*[.,](?!0+$)\d\d?$/.test(text));
  return { value: 'hours', ambiguousExample: couldBeMinutes ? example : undefined };
}

/** Logbook times are UTC unless the file says local, which need not be the UK's. */
function detectClockZone(file: LogbookFile, fields: ColumnFields): Detection<ClockZone> {
  const columnIndexes = listGroupColumns(fields, 'clockTime');
  const timeModeColumn = file.columns.find(({ heading }) => createKey(heading) === 'timemode');
  const isLocal =
    hasHeading(file, columnIndexes, /local|\b(lt|bst)\b/i) ||
    timeModeColumn?.sampleValues.some((value) => createKey(value) !== 'utc');
  if (!isLocal) return { value: 'utc' };
  return { value: 'uk', ambiguousExample: file.columns[columnIndexes[0] ?? -1]?.sampleValues[0] };
}

/** The choices that the file has values for. A file of H:MM durations has no unit to choose. */
export function listRelevantQuestions({ columns }: LogbookFile, fields: ColumnFields): Question[] {
  const isRelevant: Record<Question, boolean> = {
    dateOrder: listGroupSamples(columns, fields, 'date').some(getDateOrderEvidence),
    durationUnit: listGroupSamples(columns, fields, 'statedDuration').some(parseCellNumber),
    clockZone: listGroupSamples(columns, fields, 'clockTime').length > 0,
  };
  return QUESTIONS.filter((question) => isRelevant[question]);
}

export function suggestChoices(file: LogbookFile, fields = matchColumns(file.columns)): Suggestion {
  const dateOrder = detectDateOrder(file, fields);
  const durationUnit = detectDurationUnit(file, fields);
  const clockZone = detectClockZone(file, fields);
  return {
    choices: {
      fields,
      dateOrder: dateOrder.value,
      durationUnit: durationUnit.value,
      clockZone: clockZone.value,
      assumesOneLanding: false,
    },
    openQuestions: {
      dateOrder: dateOrder.ambiguousExample,
      durationUnit: durationUnit.ambiguousExample,
      clockZone: clockZone.ambiguousExample,
    },
  };
}
