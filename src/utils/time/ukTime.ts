/** UK local time, computed directly because dayjs's timezone plugin is unreliable on Hermes. */

import { getUtcDate, type Instant, MS_PER_DAY, MS_PER_HOUR } from './plainDates';

const MARCH = 2;
const OCTOBER = 9;

/** Clocks change at 01:00 UTC on the last Sunday of the month, as they have since 1996. */
function getClockChangeMs(year: number, monthIndex: number): number {
  const lastDay = new Date(Date.UTC(year, monthIndex + 1, 0, 1));
  return lastDay.getTime() - lastDay.getUTCDay() * MS_PER_DAY;
}

export function getUkOffsetMs(timestampMs: number): number {
  const year = new Date(timestampMs).getUTCFullYear();
  const isSummerTime =
    timestampMs >= getClockChangeMs(year, MARCH) && timestampMs < getClockChangeMs(year, OCTOBER);
  return isSummerTime ? MS_PER_HOUR : 0;
}

export function getUkDate(instant: Instant): string {
  const timestampMs = new Date(instant).getTime();
  return getUtcDate(timestampMs + getUkOffsetMs(timestampMs));
}
