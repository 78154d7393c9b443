import { type Instant, MS_PER_HOUR, MS_PER_MINUTE } from './plainDates';
import { getUkOffsetMs } from './ukTime';

export const CLOCK_ZONES = ['utc', 'uk'] as const;
export type ClockZone = (typeof CLOCK_ZONES)[number];

/** `HH:MM` */
export function formatClockTime(instant: Instant, zone: ClockZone): string {
  const timestampMs = new Date(instant).getTime();
  const offsetMs = zone === 'uk' ? getUkOffsetMs(timestampMs) : 0;
  return new Date(timestampMs + offsetMs).toISOString().slice(11, 16);
}

/** The API's form of an instant: ISO 8601 in UTC, to the second. */
export function formatIsoInstant(instant: Instant): string {
  return `${new Date(instant).toISOString().slice(0, 19)}Z`;
}

/** Converts `0905`, `905` or `9:05` to minutes after midnight. Null if invalid. */
export function parseClockTime(text: string): number | null {
  const match = /^([01]?\d|2[0-3]):?([0-5]\d)$/.exec(text.trim());
  return match ? Number(match[1]) * 60 + Number(match[2]) : null;
}

/** Formats digits as they are typed on a number pad: `0905` becomes `09:05`. */
export function maskClockTime(text: string): string {
  const digits = text.replace(/\D/g, '').slice(0, 4);
  return digits.length > 2 ? `${digits.slice(0, -2)}:${digits.slice(-2)}` : digits;
}

/**
 * Returns the timestamp at which a clock in `zone` shows `minuteOfDay` on `date`.
 * A UK time that occurs twice in October is the first; one skipped in March is an hour later.
 */
export function convertToTimestampMs(date: string, minuteOfDay: number, zone: ClockZone): number {
  const wallClockMs = Date.parse(date) + minuteOfDay * MS_PER_MINUTE;
  return zone === 'uk' ? wallClockMs - getUkOffsetMs(wallClockMs - MS_PER_HOUR) : wallClockMs;
}

function getEpochMinute(instant: Instant): number {
  return Math.floor(new Date(instant).getTime() / MS_PER_MINUTE);
}

/** Truncates both instants to whole minutes before subtracting, as a logbook does. */
export function countMinutesBetween(start: Instant, end: Instant): number {
  return getEpochMinute(end) - getEpochMinute(start);
}

/** Whether `timestampMs`, converted from the UK time `minuteOfDay`, is in March's missing hour. */
export function isSkippedByClockChange(timestampMs: number, minuteOfDay: number): boolean {
  return parseClockTime(formatClockTime(timestampMs, 'uk')) !== minuteOfDay;
}
