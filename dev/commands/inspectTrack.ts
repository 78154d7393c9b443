/** Prints the legs that the app detects in a track CSV, using the development airfields. */

import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';

import { reduceFixes } from '../../src/utils/flightDetection/detector';
import { formatLegTimes, listLandings, listLegs } from '../../src/utils/flightDetection/legs';
import type { AirfieldSite } from '../../src/utils/flightDetection/sites';
import { formatIsoInstant } from '../../src/utils/time/clockTimes';
import { parseTrackCsv } from '../services/replay/trackCsv';

const AIRFIELDS_PATH = 'server/dev/demo/airfields.jsonl';

function readAirfields(): AirfieldSite[] {
  const lines = readFileSync(AIRFIELDS_PATH, 'utf8').trim().split('\n');
  return lines.map((line) => {
    const [latitude, longitude, elevationFt] = JSON.parse(line).slice(4);
    return { latitude, longitude, elevationFt };
  });
}

function inspectTrack(path: string | undefined): object {
  if (!path) throw new Error('Usage: npm run -s inspect:track -- FILE');
  // npm runs scripts in the project's root, and INIT_CWD is where the command was typed.
  const fixes = parseTrackCsv(readFileSync(resolve(process.env.INIT_CWD ?? '', path), 'utf8'));
  const legs = listLegs(reduceFixes(fixes), readAirfields()).map((leg) => ({
    ...formatLegTimes(leg, formatIsoInstant),
    landingCount: listLandings(leg).length,
    contacts: leg.contacts.map(({ sample, ...verdict }) => ({
      at: formatIsoInstant(sample.timestampMs),
      ...verdict,
    })),
  }));
  return { fixCount: fixes.length, legs };
}

try {
  console.log(JSON.stringify(inspectTrack(process.argv[2]), null, 2));
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
