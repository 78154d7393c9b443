import Decimal from 'decimal.js';

import { parseAmount } from '../format/money';

/** What `1.30` means: 1.3 hours, 1 hour 30 minutes, 1.3 minutes or 1.3 days. */
export const DURATION_UNITS = ['hours', 'hoursDotMinutes', 'minutes', 'days'] as const;
export type DurationUnit = (typeof DURATION_UNITS)[number];

const MAX_TEXT_LENGTH = 30;
const PLAIN_NUMBER = /^\+?(\d+[.,]?\d*|[.,]\d+)$/;
const FOUR_DIGITS = /^(0\d)([0-5]\d)$/;
const HOURS_AND_MINUTES = /^(\d*)[:+]([0-5]\d)(?::([0-5]\d)(?:\.\d+)?)?$/;
const WITH_UNITS =
  /^(?:(\d+(?:[.,]\d+)?)\s*h(?:ours?|rs?)?)?\s*(?:(\d+)\s*(?:m|mins?|minutes?)?)?$/i;
// A spreadsheet's time-of-day format shows a duration of 0:45 as `12:45:00 AM`.
const TIME_OF_DAY = /^(\d\d?):([0-5]\d)(?::00)?\s*am$/i;

/** Reads a non-negative number with a decimal point or comma. Null if invalid. */
export function parseCellNumber(text: string): number | null {
  const isNumber = text.length <= MAX_TEXT_LENGTH && PLAIN_NUMBER.test(text);
  return isNumber ? Number(text.replace(',', '.')) : null;
}

function convertToMinutes(value: number, unit: DurationUnit): number | null {
  // A log kept in minutes has no fractions, so a fraction there is in decimal hours.
  if (unit === 'minutes' && Number.isInteger(value)) return value;
  if (unit === 'days') return Math.round(value * 24 * 60);
  if (unit !== 'hoursDotMinutes') return Math.round(value * 60);
  const minutes = Math.round((value % 1) * 100);
  return minutes < 60 ? Math.floor(value) * 60 + minutes : null;
}

/** Converts `1:05`, `0105`, `1h 05m` or a plain number in `unit` to minutes. Null if invalid. */
export function parseCellDuration(text: string, unit: DurationUnit): number | null {
  if (text === '' || text.length > MAX_TEXT_LENGTH) return null;
  const value = unit !== 'minutes' && FOUR_DIGITS.test(text) ? null : parseCellNumber(text);
  if (value !== null) return convertToMinutes(value, unit);

  const timeOfDay = TIME_OF_DAY.exec(text);
  if (timeOfDay) return (Number(timeOfDay[1]) % 12) * 60 + Number(timeOfDay[2]);
  const match = HOURS_AND_MINUTES.exec(text) ?? FOUR_DIGITS.exec(text) ?? WITH_UNITS.exec(text);
  if (!match) return null;
  const [, hours = '0', minutes = '0', seconds = '0'] = match;
  return Math.round(Number(hours.replace(',', '.')) * 60 + Number(minutes) + Number(seconds) / 60);
}

/** Reads a count of take-offs or landings. Null unless it is a whole number below 1,000. */
export function parseCellCount(text: string): number | null {
  const value = parseCellNumber(text);
  return value !== null && Number.isInteger(value) && value < 1000 ? value : null;
}

/** Reads pounds or a meter reading. In a Windows-1252 file, `£` has been decoded as U+FFFD. */
export function parseCellAmount(text: string): string | null {
  const digits = text
    .replace(/[£\uFFFD\s'’]|gbp|^\+/gi, '')
    .replace(/^(\d{1,3})\.(\d{3}),/, '$1$2,');
  // The accounting format shows zero as `£ -`.
  if (digits === '-') return '0.00';
  const isUnroundedResult = /^\d{1,7}[.,]\d{4,20}$/.test(digits);
  return parseAmount(isUnroundedResult ? new Decimal(digits.replace(',', '.')).toFixed(2) : digits);
}
