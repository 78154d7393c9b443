import type { ImportField } from './headings';
import type { RowReader } from './rowReader';

interface DayNightCounts {
  day: number;
  night: number;
}

type CountFields = Record<'total' | 'day' | 'night', ImportField>;

const LANDING_FIELDS: CountFields = {
  total: 'landings',
  day: 'dayLandings',
  night: 'nightLandings',
};
const TAKEOFF_FIELDS: CountFields = {
  total: 'takeoffs',
  day: 'dayTakeoffs',
  night: 'nightTakeoffs',
};

/** A count that the file does not split is by night only if the whole flight was. */
export function splitCount(count: number, isAllNight: boolean): DayNightCounts {
  return isAllNight ? { day: 0, night: count } : { day: count, night: 0 };
}

/** The total includes touch-and-goes, which some apps leave out of the day and night columns. */
function readCounts(
  reader: RowReader,
  fields: CountFields,
  isAllNight: boolean,
): DayNightCounts | null {
  const total = reader.readCount(fields.total);
  const day = reader.readCount(fields.day);
  const night = reader.readCount(fields.night);
  if (day === null && night === null) {
    return total === null ? null : splitCount(total, isAllNight && !reader.hasColumn(fields.night));
  }
  const splitTotal = (day ?? 0) + (night ?? 0);
  if (total && total < splitTotal) reader.flagRow('countBelowParts', fields.total);
  return { day: Math.max(total ?? 0, splitTotal) - (night ?? 0), night: night ?? 0 };
}

/** Null if the row records no landings. */
export function readLandings(reader: RowReader, isAllNight: boolean): DayNightCounts | null {
  return readCounts(reader, LANDING_FIELDS, isAllNight);
}

/** Most logbooks have no take-off column. Each landing then implies one take-off. */
export function readTakeoffs(
  reader: RowReader,
  landings: DayNightCounts,
  isAllNight: boolean,
): DayNightCounts {
  return (
    readCounts(reader, TAKEOFF_FIELDS, isAllNight) ??
    splitCount(landings.day + landings.night, isAllNight)
  );
}
