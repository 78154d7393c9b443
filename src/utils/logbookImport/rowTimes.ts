import type { CellTime } from './cellDates';
import { CLOCK_TIME_FIELDS } from './fieldGroups';
import type { ImportField } from './headings';
import type { RowReader } from './rowReader';
import { formatDuration } from '../format/durations';
import type { Flight } from '../logbook/records';
import { type ClockZone, convertToTimestampMs, formatIsoInstant } from '../time/clockTimes';
import { addDays, countDaysBetween, getUtcDate, MS_PER_MINUTE } from '../time/plainDates';

export type FlightTimes = Pick<
  Flight,
  'date' | 'offBlocksAt' | 'takeoffAt' | 'landingAt' | 'onBlocksAt'
>;

interface TimeOptions {
  today: string;
  clockZone: ClockZone;
}

function readTimeOnDate(reader: RowReader, field: ImportField, date: string): CellTime | null {
  const time = reader.readTime(field);
  if (!time?.date || Math.abs(countDaysBetween(date, time.date)) <= 1) return time;
  reader.flagRow('timeOnAnotherDate', field);
  return null;
}

function isBareMidnight(time: CellTime | null): boolean {
  return time?.secondOfDay === 0 && time.date === null;
}

/** Several apps write an unrecorded time as 00:00, which a real flight has once at most. */
function readRecordedTimes(reader: RowReader, date: string): (CellTime | null)[] {
  const times = CLOCK_TIME_FIELDS.map((field) => readTimeOnDate(reader, field, date));
  if (times.filter(isBareMidnight).length < 2) return times;
  return times.map((time) => (isBareMidnight(time) ? null : time));
}

/** A clock time before `start` is on the day after `flightDate`. */
function convertToInstant(
  time: CellTime | null,
  start: CellTime | null,
  flightDate: string,
  clockZone: ClockZone,
): string | null {
  if (time === null) return null;
  const { secondOfDay, utcOffsetMinutes } = time;
  const isNextDay = start !== null && secondOfDay < start.secondOfDay;
  const date = time.date ?? (isNextDay ? addDays(flightDate, 1) : flightDate);
  const isUtc = utcOffsetMinutes === null ? clockZone === 'utc' : utcOffsetMinutes === 0;
  // Formatting a Date is the slowest step of reading a row, and the usual time needs none.
  if (isUtc && secondOfDay % 60 === 0 && secondOfDay < 24 * 3600) {
    return `${date}T${formatDuration(secondOfDay / 60).padStart(5, '0')}:00Z`;
  }
  const zone = utcOffsetMinutes === null ? clockZone : 'utc';
  const minuteMs = convertToTimestampMs(date, Math.floor(secondOfDay / 60), zone);
  const offsetMs = (utcOffsetMinutes ?? 0) * MS_PER_MINUTE;
  return formatIsoInstant(minuteMs + (secondOfDay % 60) * 1000 - offsetMs);
}

/** Null if the row has no valid date. */
export function readFlightTimes(reader: RowReader, options: TimeOptions): FlightTimes | null {
  const date = reader.readDate();
  if (date === null) return null;
  if (date > options.today) reader.flagRow('futureDate', 'date', reader.getDateText());

  const [offBlocks = null, takeoff = null, landing = null, onBlocks = null] = readRecordedTimes(
    reader,
    date,
  );
  const { clockZone } = options;
  const start = offBlocks ?? takeoff;
  const offBlocksAt = convertToInstant(offBlocks, start, date, clockZone);
  const takeoffAt = convertToInstant(takeoff, start, date, clockZone);
  return {
    date: clockZone === 'uk' ? getUtcDate(offBlocksAt ?? takeoffAt ?? date) : date,
    offBlocksAt,
    takeoffAt,
    landingAt: convertToInstant(landing, start, date, clockZone),
    onBlocksAt: convertToInstant(onBlocks, start, date, clockZone),
  };
}
