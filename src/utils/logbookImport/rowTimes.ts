import { type CellTime, type DateOptions, parseCellDate, parseCellTime } from './cellDates';
import type { ImportField } from './headings';
import type { RowReader } from './rowReader';
import type { Flight } from '../logbook/records';
import { type ClockZone, convertToTimestampMs, formatIsoInstant } from '../time/clockTimes';
import { addDays, countDaysBetween, getUtcDate, MS_PER_MINUTE } from '../time/plainDates';

export type FlightTimes = Pick<
  Flight,
  'date' | 'offBlocksAt' | 'takeoffAt' | 'landingAt' | 'onBlocksAt'
>;

interface TimeOptions extends DateOptions {
  clockZone: ClockZone;
}

export function getDateText(reader: RowReader): string {
  if (reader.hasColumn('date')) return reader.getText('date');
  return reader.getText('offBlocks') || reader.getText('takeoff');
}

/** Several apps write an unrecorded pair of times as 00:00 and 00:00. */
function readTimePair(
  reader: RowReader,
  fields: [start: ImportField, end: ImportField],
  options: DateOptions,
): (CellTime | null)[] {
  const times = fields.map((field) =>
    reader.readValue(field, (text) => parseCellTime(text, options)),
  );
  const isUnrecorded = times.every((time) => time?.secondOfDay === 0 && time.date === null);
  return isUnrecorded ? [] : times;
}

function convertToInstant(date: string, time: CellTime, clockZone: ClockZone): string {
  const { secondOfDay, utcOffsetMinutes } = time;
  const zone = utcOffsetMinutes === null ? clockZone : 'utc';
  const minuteMs = convertToTimestampMs(date, Math.floor(secondOfDay / 60), zone);
  const offsetMs = (utcOffsetMinutes ?? 0) * MS_PER_MINUTE;
  return formatIsoInstant(minuteMs + (secondOfDay % 60) * 1000 - offsetMs);
}

/** Null if the row has no valid date. A clock time before the start is on the next day. */
export function readFlightTimes(reader: RowReader, options: TimeOptions): FlightTimes | null {
  const date = parseCellDate(getDateText(reader), options);
  if (date === null) return null;
  if (date > options.today) reader.flagRow('futureDate', 'date', getDateText(reader));

  const [offBlocks, onBlocks] = readTimePair(reader, ['offBlocks', 'onBlocks'], options);
  const [takeoff, landing] = readTimePair(reader, ['takeoff', 'landing'], options);
  const startSecond = (offBlocks ?? takeoff)?.secondOfDay ?? 0;

  const resolveInstant = (field: ImportField, time?: CellTime | null): string | null => {
    if (!time) return null;
    if (time.date !== null && Math.abs(countDaysBetween(date, time.date)) > 1) {
      reader.flagRow('timeOnAnotherDate', field);
      return null;
    }
    const clockDate = time.date ?? (time.secondOfDay < startSecond ? addDays(date, 1) : date);
    return convertToInstant(clockDate, time, options.clockZone);
  };

  const offBlocksAt = resolveInstant('offBlocks', offBlocks);
  const takeoffAt = resolveInstant('takeoff', takeoff);
  return {
    date: options.clockZone === 'uk' ? getUtcDate(offBlocksAt ?? takeoffAt ?? date) : date,
    offBlocksAt,
    takeoffAt,
    landingAt: resolveInstant('landing', landing),
    onBlocksAt: resolveInstant('onBlocks', onBlocks),
  };
}
