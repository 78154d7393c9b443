import type { LogbookFormat } from './formats';
import type { ImportField } from './headings';
import type { RowReader } from './rowReader';
import { sumRoleMinutes } from './rowRole';
import type { FlightTimes } from './rowTimes';
import { formatDuration } from '../format/durations';
import { type Flight, MAX_BLOCK_MINUTES } from '../logbook/records';
import { countMinutesBetween } from '../time/clockTimes';

// Totals are often taken from a meter, so a smaller difference from the clock times is normal.
const MAX_CLOCK_DIFFERENCE_MINUTES = 60;
const MAX_PLAUSIBLE_MINUTES = 12 * 60;

/** Zero if either instant is unknown or the interval is impossible for one flight. */
function measureInterval(startAt: string | null, endAt: string | null): number {
  const minutes = startAt && endAt ? countMinutesBetween(startAt, endAt) : 0;
  return minutes > 0 && minutes <= MAX_BLOCK_MINUTES ? minutes : 0;
}

function sumDayAndNightMinutes(reader: RowReader): number {
  return reader.hasColumn('day') ? reader.readMinutes('day') + reader.readMinutes('night', 0) : 0;
}

function deriveTotal(reader: RowReader, times: FlightTimes, format: LogbookFormat): number {
  const summedMinutes = sumRoleMinutes(reader) || sumDayAndNightMinutes(reader);
  const clockMinutes =
    measureInterval(times.offBlocksAt, times.onBlocksAt) ||
    measureInterval(times.takeoffAt ?? times.offBlocksAt, times.landingAt ?? times.onBlocksAt);
  // SkyDemon's own total is the interval between its timestamps.
  const prefersClock = format.name === 'skydemon' && clockMinutes > 0;
  if (summedMinutes > 0 && summedMinutes <= MAX_BLOCK_MINUTES && !prefersClock)
    return summedMinutes;

  const endsAtMidnight = (times.onBlocksAt ?? times.landingAt)?.endsWith('T00:00:00Z');
  if (clockMinutes > MAX_PLAUSIBLE_MINUTES || (clockMinutes > 0 && endsAtMidnight)) {
    reader.flagRow('doubtfulClockTimes', 'onBlocks', formatDuration(clockMinutes));
  }
  return clockMinutes;
}

/** Prefers the stated total, then the time in each role, then the clock times. Zero if unknown. */
export function readBlockMinutes(
  reader: RowReader,
  times: FlightTimes,
  format: LogbookFormat,
): number {
  const statedMinutes =
    reader.readMinutes('total') ||
    reader.readCount('minutes') ||
    reader.readMinutes('simulator', 0);
  if (statedMinutes === 0) {
    const minutes = deriveTotal(reader, times, format);
    if (minutes > 0 && reader.hasColumn('total')) {
      reader.flagRow('derivedTotal', 'total', formatDuration(minutes));
    }
    return minutes;
  }
  const clockMinutes = measureInterval(times.offBlocksAt, times.onBlocksAt);
  if (clockMinutes > 0 && Math.abs(clockMinutes - statedMinutes) > MAX_CLOCK_DIFFERENCE_MINUTES) {
    reader.flagRow('totalDiffers', 'total', formatDuration(clockMinutes));
  }
  return statedMinutes;
}

/** Sums `fields`, up to the flight's total. */
function readPartMinutes(reader: RowReader, fields: ImportField[], blockMinutes: number): number {
  let minutes = 0;
  for (const field of fields) minutes += reader.readMinutes(field, blockMinutes);
  if (minutes <= blockMinutes) return minutes;
  const filledField = fields.find((field) => reader.readMinutes(field, blockMinutes) > 0);
  reader.flagRow('aboveTotal', filledField, formatDuration(minutes));
  return blockMinutes;
}

export function readConditionMinutes(
  reader: RowReader,
  blockMinutes: number,
): Pick<Flight, 'nightMinutes' | 'ifrMinutes' | 'instrumentMinutes'> {
  return {
    nightMinutes:
      readPartMinutes(reader, ['night'], blockMinutes) ||
      readPartMinutes(reader, ['nightP1', 'nightPut'], blockMinutes),
    ifrMinutes: readPartMinutes(reader, ['ifr'], blockMinutes),
    instrumentMinutes: readPartMinutes(reader, ['instrument', 'simulatedInstrument'], blockMinutes),
  };
}
