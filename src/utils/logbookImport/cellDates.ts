import { padNumber } from '../format/numbers';
import { addDays } from '../time/plainDates';

export const DATE_ORDERS = ['dayFirst', 'monthFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

export interface DateOptions {
  dateOrder: DateOrder;
  /** A two-digit year is read as no later than the year after this plain date. */
  today: string;
}

export interface CellTime {
  /** Null for a clock time without a date. */
  date: string | null;
  secondOfDay: number;
  /** Null if the cell names no time zone. */
  utcOffsetMinutes: number | null;
}

export type TimeParser = (text: string) => CellTime | null;

type DateParts = [year: string | undefined, month: string | undefined, day: string | undefined];

const MAX_TEXT_LENGTH = 60;
const MONTH_NAMES = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const SPREADSHEET_EPOCH = '1899-12-30';

const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*[\s,.]+/i;
const YEAR_FIRST = /^(\d{4})[-/. ](\d\d?|[a-z]{3,9})[-/. ](\d\d?)$/i;
// Every month has these days, so such a date needs no further check.
const VALID_PLAIN_DATE = /^20\d\d-(0[1-9]|1[0-2])-(0[1-9]|1\d|2[0-8])$/;
const COMPACT = /^(\d{4})(\d\d)(\d\d)$/;
const YEAR_LAST = /^(\d\d?)[-/. ]+(\d\d?)[-/. ]+(\d{4}|\d\d)$/;
const DAY_THEN_NAME = /^(\d\d?)(?:st|nd|rd|th)?(?: of)?[-/. ]*([a-z]{3,9})[-/., ']*(\d{4}|\d\d)$/i;
const NAME_THEN_DAY = /^([a-z]{3,9})[-/. ]*(\d\d?)(?:st|nd|rd|th)?[-/., ]+(\d{4}|\d\d)$/i;
const SERIAL_NUMBER = /^([2-5]\d{4})([.,]\d+)?$/;
const TIME_SUFFIX = /(?:T|,?\s+(?:at )?)(\d\d?:\d\d.*)$/i;
const CLOCK_TIME =
  /^(\d\d?)[:.,h ]?([0-5]\d)(?::([0-5]\d)(?:[.,]\d+)?|\.0)?\s*(?:([ap])\.?m\.?)?\s*(z|utc|gmt|bst|[+-]\d\d(?::?\d\d)?)?$/i;

/** Splits `14/06/2025 09:05` in its date and time. Text without a time is all date. */
function splitTimestamp(text: string): { dateText: string; timeText: string } {
  const match = TIME_SUFFIX.exec(text);
  return { dateText: text.slice(0, match?.index).replace(WEEKDAY, ''), timeText: match?.[1] ?? '' };
}

function splitDate(text: string, dateOrder: DateOrder): DateParts | null {
  const yearFirst = YEAR_FIRST.exec(text) ?? COMPACT.exec(text);
  if (yearFirst) return [yearFirst[1], yearFirst[2], yearFirst[3]];
  const numeric = YEAR_LAST.exec(text);
  const dayFirst = DAY_THEN_NAME.exec(text) ?? (dateOrder === 'dayFirst' ? numeric : null);
  if (dayFirst) return [dayFirst[3], dayFirst[2], dayFirst[1]];
  const monthFirst = NAME_THEN_DAY.exec(text) ?? numeric;
  return monthFirst && [monthFirst[3], monthFirst[1], monthFirst[2]];
}

function expandYear(yearText: string, today: string): number {
  if (yearText.length === 4) return Number(yearText);
  const year = 2000 + Number(yearText);
  return year > Number(today.slice(0, 4)) + 1 ? year - 100 : year;
}

function buildDate(
  [yearText = '', monthText = '', dayText]: DateParts,
  today: string,
): string | null {
  const year = expandYear(yearText, today);
  const month = Number(monthText) || MONTH_NAMES.indexOf(monthText.slice(0, 3).toLowerCase()) + 1;
  const day = Number(dayText);
  const isInMonth = day >= 1 && Date.UTC(year, month - 1, day) < Date.UTC(year, month, 1);
  if (year < 1920 || year > 2199 || month < 1 || month > 12 || !isInMonth) return null;
  return `${year}-${padNumber(month, 2)}-${padNumber(day, 2)}`;
}

/** Returns the plain date that `text` starts with, or null if it has none or an impossible one. */
export function parseCellDate(text: string, { dateOrder, today }: DateOptions): string | null {
  if (text.length > MAX_TEXT_LENGTH) return null;
  if (VALID_PLAIN_DATE.test(text)) return text;
  const serialNumber = SERIAL_NUMBER.exec(text);
  if (serialNumber) return addDays(SPREADSHEET_EPOCH, Number(serialNumber[1]));
  const parts = splitDate(splitTimestamp(text).dateText, dateOrder);
  return parts && buildDate(parts, today);
}

/** True for text in the shape of a date, which may still be an impossible one. */
export function isDateText(text: string): boolean {
  if (text.length > MAX_TEXT_LENGTH) return false;
  const [, month] = splitDate(splitTimestamp(text.trim()).dateText, 'dayFirst') ?? [];
  if (month === undefined) return false;
  return /^\d/.test(month) || MONTH_NAMES.includes(month.slice(0, 3).toLowerCase());
}

/** The order that `text` proves, `ambiguous` if the orders disagree, or null if it is irrelevant. */
export function getDateOrderEvidence(text: string): DateOrder | 'ambiguous' | null {
  if (text.length > MAX_TEXT_LENGTH || YEAR_FIRST.test(text)) return null;
  const match = YEAR_LAST.exec(splitTimestamp(text).dateText);
  if (!match) return null;
  const [first, second] = [Number(match[1]), Number(match[2])];
  if (first === second || Math.min(first, second) > 12 || Math.max(first, second) > 31) return null;
  if (first > 12) return 'dayFirst';
  return second > 12 ? 'monthFirst' : 'ambiguous';
}

function parseUtcOffset(zone: string): number {
  const offset = /^([+-])(\d\d):?(\d\d)?$/.exec(zone);
  if (!offset) return zone.toLowerCase() === 'bst' ? 60 : 0;
  return (offset[1] === '-' ? -1 : 1) * (Number(offset[2]) * 60 + Number(offset[3] ?? 0));
}

/** An unformatted spreadsheet cell holds a time as a fraction of a day. */
function parseSerialTime(text: string, options: DateOptions): CellTime | null {
  const fraction = /^(?:0|\d{5})[.,](\d+)$/.exec(text)?.[1];
  if (fraction === undefined) return null;
  const secondOfDay = Math.round(Number(`0.${fraction}`) * 24 * 60) * 60;
  return { date: parseCellDate(text, options), secondOfDay, utcOffsetMinutes: null };
}

/** Reads `0905`, `9.05`, `9:05 am`, `09:05Z` or a date followed by a time. Null if invalid. */
export function parseCellTime(text: string, options: DateOptions): CellTime | null {
  if (text.length > MAX_TEXT_LENGTH) return null;
  const { dateText, timeText } = splitTimestamp(text);
  const match = CLOCK_TIME.exec(timeText || text);
  if (!match) return parseSerialTime(text, options);
  const [, hourText, minuteText, secondText = '0', meridiem, zone] = match;
  const afternoonHours = meridiem?.toLowerCase() === 'p' ? 12 : 0;
  const hour = meridiem ? (Number(hourText) % 12) + afternoonHours : Number(hourText);
  const secondOfDay = hour * 3600 + Number(minuteText) * 60 + Number(secondText);
  if (secondOfDay > 24 * 3600) return null;
  return {
    date: timeText ? parseCellDate(dateText, options) : null,
    secondOfDay,
    utcOffsetMinutes: zone ? parseUtcOffset(zone) : null,
  };
}

function restoreTrailingZeros(text: string): string {
  return /^\d\d?([.,]\d)?$/.test(text) ? Number(text.replace(',', '.')).toFixed(2) : text;
}

/** Among `sampleValues` such as `9.05`, a spreadsheet saves 9.30 as `9.3` and 10.00 as `10`. */
export function createTimeParser(sampleValues: string[], options: DateOptions): TimeParser {
  const hasNumericTimes = sampleValues.some((text) => /^[1-9]\d?[.,][0-5]\d?$/.test(text));
  return (text) => parseCellTime(hasNumericTimes ? restoreTrailingZeros(text) : text, options);
}
