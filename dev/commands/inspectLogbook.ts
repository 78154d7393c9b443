/** Prints what the app's importer reads from a logbook file with its default choices. */

import { readFileSync, statSync } from 'node:fs';
import { resolve } from 'node:path';

import { computeFlightCost } from '../../src/utils/costs/flightCost';
import { t } from '../../src/utils/i18n';
import type { Flight } from '../../src/utils/logbook/records';
import { suggestChoices } from '../../src/utils/logbookImport/choices';
import { findMissingGroup } from '../../src/utils/logbookImport/fieldGroups';
import { summariseFlights } from '../../src/utils/logbookImport/importPlan';
import { type LogbookFile, openLogbookFile } from '../../src/utils/logbookImport/logbookFile';
import { parseFlights } from '../../src/utils/logbookImport/parseFlights';
import {
  describeRefusal,
  MAX_FILE_BYTES,
  type Refusal,
} from '../../src/utils/logbookImport/refusals';
import { describeRowIssue } from '../../src/utils/logbookImport/rowIssues';
import { getUkDate } from '../../src/utils/time/ukTime';

function exitWithError(message: string): never {
  console.error(message);
  process.exit(1);
}

function openPath(path: string): LogbookFile | Refusal {
  const stats = statSync(path, { throwIfNoEntry: false });
  if (!stats?.isFile()) exitWithError(`${path} is not a file.`);
  if (stats.size > MAX_FILE_BYTES) return { refusalReason: 'tooLarge' };
  return openLogbookFile(readFileSync(path));
}

function describeFlight(flight: Flight): object {
  return {
    date: flight.date,
    registration: flight.registration,
    aircraftType: flight.aircraftType,
    aircraftClass: flight.aircraftClass,
    departure: flight.departure,
    arrival: flight.arrival,
    offBlocksAt: flight.offBlocksAt,
    capacity: flight.capacity,
    blockMinutes: flight.blockMinutes,
    nightMinutes: flight.nightMinutes,
    dayLandingCount: flight.dayLandingCount,
    nightLandingCount: flight.nightLandingCount,
    costGbp: computeFlightCost(flight),
  };
}

const pathArgument = process.argv[2] ?? exitWithError('Usage: npm run -s inspect:logbook -- FILE');
// npm runs scripts in the project's root and passes the caller's directory as INIT_CWD.
const file = openPath(resolve(process.env.INIT_CWD ?? '', pathArgument));
if ('refusalReason' in file) {
  const { title, message } = describeRefusal(file);
  exitWithError(`${title}. ${message}`);
}

const { choices, openQuestions } = suggestChoices(file);
const missingGroup = findMissingGroup(choices.fields);
if (missingGroup) exitWithError(t(`logbookImport.columns.missing.${missingGroup}`));

const { flights, issues } = parseFlights(file, choices, getUkDate(Date.now()));
const report = {
  format: file.format.name,
  ...summariseFlights(flights),
  openQuestions,
  rowErrors: issues.map((issue) => ({
    lineNumber: issue.lineNumber,
    isImported: !issue.isSkipped,
    reason: describeRowIssue(issue),
  })),
  flights: flights.map(describeFlight),
};
console.log(JSON.stringify(report, null, 2));
