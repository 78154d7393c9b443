/** Calendar arithmetic on instants, so that a day with a clock change has its true length. */

import type { BookingPeriod } from './types';
import { convertToTimestampMs, formatIsoInstant } from '../time/clockTimes';
import { getUkDateRange, listDates } from '../time/dateRanges';
import { addDays, MS_PER_HOUR, MS_PER_MINUTE } from '../time/plainDates';

export const DAYS_PER_WEEK = 7;
const FIRST_DISPLAYED_HOUR = 9;
const LAST_DISPLAYED_HOUR = 20;
const DEFAULT_DURATION_MS = 2 * MS_PER_HOUR;
const START_STEP_MS = 15 * MS_PER_MINUTE;

interface Interval {
  startMs: number;
  endMs: number;
}

export function createPeriod(startMs: number, endMs: number): BookingPeriod {
  return { startsAt: formatIsoInstant(startMs), endsAt: formatIsoInstant(endMs) };
}

function convertToInterval({ startsAt, endsAt }: BookingPeriod): Interval {
  return { startMs: Date.parse(startsAt), endMs: Date.parse(endsAt) };
}

/** From the UK midnight that starts `firstDate` to the one that ends `lastDate`. */
export function getDaysPeriod(firstDate: string, lastDate = firstDate): BookingPeriod {
  return createPeriod(
    convertToTimestampMs(firstDate, 0, 'uk'),
    convertToTimestampMs(addDays(lastDate, 1), 0, 'uk'),
  );
}

export function filterOverlapping<Item extends BookingPeriod>(
  bookings: Item[],
  period: BookingPeriod,
): Item[] {
  const { startMs, endMs } = convertToInterval(period);
  return bookings.filter(
    ({ startsAt, endsAt }) => Date.parse(startsAt) < endMs && Date.parse(endsAt) > startMs,
  );
}

export function listBookedDates(period: BookingPeriod): string[] {
  return listDates(getUkDateRange(period));
}

/** Monday to Sunday. */
export function listWeekDates(date: string): string[] {
  const daysSinceMonday = (new Date(date).getUTCDay() + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK;
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) =>
    addDays(date, index - daysSinceMonday),
  );
}

/** The usual flying hours, widened to each whole hour in which a booking starts or ends. */
export function getDisplayedInterval(date: string, bookings: BookingPeriod[]): Interval {
  const day = convertToInterval(getDaysPeriod(date));
  const edgesMs = [
    convertToTimestampMs(date, FIRST_DISPLAYED_HOUR * 60, 'uk'),
    convertToTimestampMs(date, LAST_DISPLAYED_HOUR * 60, 'uk'),
    ...bookings
      .map(convertToInterval)
      .flatMap(({ startMs, endMs }) => [startMs, endMs - 1])
      .filter((edgeMs) => edgeMs > day.startMs && edgeMs < day.endMs - 1),
  ];
  const truncateToHour = (timestampMs: number): number => timestampMs - (timestampMs % MS_PER_HOUR);
  return {
    startMs: truncateToHour(Math.min(...edgesMs)),
    endMs: truncateToHour(Math.max(...edgesMs)) + MS_PER_HOUR,
  };
}

/**
 * The first free period at or after `earliestMs` and `nowMs`: two hours, or less where a booking
 * follows. `bookings` must be in time order.
 */
export function findFreePeriod(
  bookings: BookingPeriod[],
  earliestMs: number,
  nowMs: number,
): BookingPeriod {
  let startMs = Math.max(earliestMs, Math.ceil(nowMs / START_STEP_MS) * START_STEP_MS);
  for (const booking of bookings.map(convertToInterval)) {
    if (booking.startMs > startMs) {
      return createPeriod(startMs, Math.min(booking.startMs, startMs + DEFAULT_DURATION_MS));
    }
    startMs = Math.max(startMs, booking.endMs);
  }
  return createPeriod(startMs, startMs + DEFAULT_DURATION_MS);
}

export function suggestPeriod(
  bookings: BookingPeriod[],
  date: string,
  nowMs: number,
): BookingPeriod {
  const earliestMs = convertToTimestampMs(date, FIRST_DISPLAYED_HOUR * 60, 'uk');
  return findFreePeriod(bookings, earliestMs, nowMs);
}
