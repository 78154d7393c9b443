import { getTimes } from 'suncalc';

import { UNKNOWN_VALUE } from '../format/text';
import type { Coordinates } from '../geo/coordinates';
import { formatClockTime } from '../time/clockTimes';
import { MS_PER_MINUTE } from '../time/plainDates';

const NIGHT_DELAY_MS = 30 * MS_PER_MINUTE;

function formatUkTime(time: Date | null, delayMs = 0): string {
  return time ? formatClockTime(time.getTime() + delayMs, 'uk') : UNKNOWN_VALUE;
}

/** UK clock times on the plain date `date`. */
export function formatSunTimes(
  { latitude, longitude }: Coordinates,
  date: string,
): Record<'sunrise' | 'sunset' | 'nightStart', string> {
  const { sunrise, sunset } = getTimes(new Date(`${date}T12:00:00Z`), latitude, longitude);
  return {
    sunrise: formatUkTime(sunrise),
    sunset: formatUkTime(sunset),
    nightStart: formatUkTime(sunset, NIGHT_DELAY_MS),
  };
}
