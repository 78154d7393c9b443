/** A plain date is `YYYY-MM-DD` text. It has no time zone, so it is the same on every phone. */

import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);

export const MS_PER_MINUTE = 60_000;
export const MS_PER_HOUR = 60 * MS_PER_MINUTE;
export const MS_PER_DAY = 24 * MS_PER_HOUR;

/** ISO 8601 text, milliseconds since the epoch, or a Date. */
export type Instant = string | number | Date;

const DATE_PATTERNS = {
  full: 'dddd D MMMM YYYY',
  dayMonthYear: 'D MMM YYYY',
  weekdayDayMonth: 'ddd D MMM',
  dayMonth: 'D MMM',
  monthYear: 'MMMM YYYY',
  month: 'MMMM',
  weekday: 'ddd',
  day: 'DD',
};

export function formatDate(
  date: string,
  style: keyof typeof DATE_PATTERNS = 'dayMonthYear',
): string {
  return dayjs.utc(date).format(DATE_PATTERNS[style]);
}

export function getUtcDate(instant: Instant): string {
  return new Date(instant).toISOString().slice(0, 10);
}

/** `YYYY-MM`, which `formatDate` also accepts. */
export function getMonthKey(date: string): string {
  return date.slice(0, 7);
}

export function addDays(date: string, dayCount: number): string {
  return getUtcDate(Date.parse(date) + dayCount * MS_PER_DAY);
}

/** Clamps to the end of a shorter month: 31 January plus one month is 28 February. */
export function addMonths(date: string, monthCount: number): string {
  return getUtcDate(dayjs.utc(date).add(monthCount, 'month').valueOf());
}

export function countDaysBetween(startDate: string, endDate: string): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / MS_PER_DAY;
}
