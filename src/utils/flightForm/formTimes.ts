import type { Flight } from '../logbook/records';
import {
  type ClockZone,
  convertToTimestampMs,
  formatClockTime,
  formatIsoInstant,
  parseClockTime,
} from '../time/clockTimes';
import { addDays, getUtcDate, MS_PER_HOUR } from '../time/plainDates';
import { getUkDate, getUkOffsetMs } from '../time/ukTime';

/** The date and the typed clock times of a flight, all in `clockZone`. */
export interface FormTimes {
  clockZone: ClockZone;
  date: string;
  offBlocks: string;
  takeoff: string;
  landing: string;
  onBlocks: string;
}

type FlightTimes = Pick<Flight, 'date' | 'offBlocksAt' | 'takeoffAt' | 'landingAt' | 'onBlocksAt'>;

/** True in the hour that a UK clock shows for the second time in October. */
function isRepeatedUkHour(instant: string | null): boolean {
  if (instant === null) return false;
  const timestampMs = Date.parse(instant);
  return getUkOffsetMs(timestampMs) < getUkOffsetMs(timestampMs - MS_PER_HOUR);
}

/** Uses UTC instead of `preferredZone` if a UK time would be read back as another instant. */
export function formatFormTimes(times: FlightTimes, preferredZone: ClockZone): FormTimes {
  const instants = [times.offBlocksAt, times.takeoffAt, times.landingAt, times.onBlocksAt];
  const clockZone = instants.some(isRepeatedUkHour) ? 'utc' : preferredZone;
  const formatTime = (instant: string | null): string =>
    instant ? formatClockTime(instant, clockZone) : '';
  const startAt = times.offBlocksAt ?? times.takeoffAt;
  return {
    clockZone,
    date: startAt && clockZone === 'uk' ? getUkDate(startAt) : times.date,
    offBlocks: formatTime(times.offBlocksAt),
    takeoff: formatTime(times.takeoffAt),
    landing: formatTime(times.landingAt),
    onBlocks: formatTime(times.onBlocksAt),
  };
}

/** A time earlier than the start is on the next day. The logbook date is the start's UTC date. */
export function parseFormTimes(times: FormTimes): FlightTimes {
  const startMinute = parseClockTime(times.offBlocks) ?? parseClockTime(times.takeoff) ?? 0;

  function parseInstant(text: string): string | null {
    const minuteOfDay = parseClockTime(text);
    if (minuteOfDay === null) return null;
    const date = addDays(times.date, minuteOfDay < startMinute ? 1 : 0);
    return formatIsoInstant(convertToTimestampMs(date, minuteOfDay, times.clockZone));
  }

  const offBlocksAt = parseInstant(times.offBlocks);
  const takeoffAt = parseInstant(times.takeoff);
  return {
    date: getUtcDate(offBlocksAt ?? takeoffAt ?? times.date),
    offBlocksAt,
    takeoffAt,
    landingAt: parseInstant(times.landing),
    onBlocksAt: parseInstant(times.onBlocks),
  };
}
