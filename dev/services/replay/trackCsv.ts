import Papa from 'papaparse';

import type { Fix } from '../../../src/utils/geo/fixes';

const REQUIRED_COLUMNS = ['time_utc', 'latitude', 'longitude', 'altitude_m'];

function parseNumber(text: string | undefined): number | null {
  return text && Number.isFinite(Number(text)) ? Number(text) : null;
}

/** Date.parse would read a time without an offset as local time. */
function parseUtcTime(text = ''): number {
  return Date.parse(/(Z|[+-]\d\d:?\d\d)$/.test(text) ? text : `${text}Z`);
}

/** `speed_mps`, `track_deg` and `accuracy_m` are optional. Skips rows without a time or position. */
export function parseTrackCsv(text: string): Fix[] {
  const { data, meta } = Papa.parse<Record<string, string>>(text, {
    header: true,
    skipEmptyLines: 'greedy',
    transformHeader: (header) => header.trim().toLowerCase(),
    transform: (value) => value.trim(),
  });
  const missingColumns = REQUIRED_COLUMNS.filter((name) => !meta.fields?.includes(name));
  if (missingColumns.length > 0)
    throw new Error(`The track CSV lacks the columns ${missingColumns.join(', ')}.`);

  const fixes = data
    .map((row) => ({
      timestampMs: parseUtcTime(row.time_utc),
      latitude: parseNumber(row.latitude) ?? NaN,
      longitude: parseNumber(row.longitude) ?? NaN,
      altitudeM: parseNumber(row.altitude_m),
      speedMps: parseNumber(row.speed_mps),
      trackDeg: parseNumber(row.track_deg),
      accuracyM: parseNumber(row.accuracy_m),
    }))
    .filter((fix) => [fix.timestampMs, fix.latitude, fix.longitude].every(Number.isFinite));
  if (fixes.length === 0)
    throw new Error('The track CSV has no row with a valid time and position.');
  return fixes;
}
