/** The rolling recency of a LAPL(A), FCL.140.A, and its condition for carrying passengers. */

import {
  type Experience,
  findEarliestDate,
  findThresholdDate,
  getCountingWindow,
  isPassedTest,
  isWithInstructor,
  MINUTES_PER_HOUR,
  requireCircuits,
  requireHours,
  type Requirement,
} from './requirements';
import { countLandings, countTakeoffs, sumFlightMinutes } from '../logbook/flights';
import type { Flight } from '../logbook/records';
import { addDays, addMonths } from '../time/plainDates';
import { filterByRange } from '../totals/periods';
import { isPilotInCommand } from '../totals/totals';

const WINDOW_MONTHS = 24;
const FLIGHT_HOURS = 12;
const CIRCUIT_COUNT = 12;
const INSTRUCTION_HOURS = 1;
const PASSENGER_COMMAND_HOURS = 10;
/** No LAPL(A) was issued after this date. */
const LAST_ISSUE_DATE = '2025-09-30';

function listThresholdDates({ name, required, flights }: Requirement): (string | null)[] {
  const counters =
    name === 'circuits'
      ? [countTakeoffs, countLandings]
      : [(flight: Flight) => flight.blockMinutes];
  return counters.map((getValue) => findThresholdDate(flights, getValue, required));
}

/** The last day whose window includes `date`. */
function getLastCoveredDate(date: string): string {
  return addDays(addMonths(date, WINDOW_MONTHS), -1);
}

/** `classFlights` are those of one class, newest first. */
export function computeLaplRecency(classFlights: Flight[], today: string): Experience {
  const flights = filterByRange(classFlights, getCountingWindow(today, WINDOW_MONTHS));
  const requirements = [
    requireHours('flightTime', FLIGHT_HOURS, flights),
    requireCircuits(CIRCUIT_COUNT, flights),
    requireHours('instruction', INSTRUCTION_HOURS, flights.filter(isWithInstructor)),
  ];
  const thresholdDate = findEarliestDate(requirements.flatMap(listThresholdDates));
  const check = flights.find(isPassedTest);
  if (check && (thresholdDate === null || check.date > thresholdDate)) {
    return {
      requirements,
      notes: [{ name: 'dependsOnCheck', date: check.date }],
      metUntilDate: getLastCoveredDate(check.date),
    };
  }
  return {
    requirements,
    notes: [],
    metUntilDate: thresholdDate && getLastCoveredDate(thresholdDate),
  };
}

/** The P1 time still needed before carrying passengers. An unknown `issueDate` is the latest possible. */
export function computeMissingPassengerMinutes(
  flights: Flight[],
  issueDate: string | null,
): number {
  const commandFlights = flights.filter(
    (flight) => flight.date > (issueDate ?? LAST_ISSUE_DATE) && isPilotInCommand(flight),
  );
  return Math.max(0, PASSENGER_COMMAND_HOURS * MINUTES_PER_HOUR - sumFlightMinutes(commandFlights));
}
