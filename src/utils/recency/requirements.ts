/** The building blocks of every recency rule. All `flights` parameters are newest first. */

import { sumBy } from '../collections';
import { countLandings, countTakeoffs, sumFlightMinutes } from '../logbook/flights';
import type { Flight } from '../logbook/records';
import { type DateRange, getLastMonthsRange } from '../time/dateRanges';
import { addDays, addMonths } from '../time/plainDates';

export const MINUTES_PER_HOUR = 60;

type RequirementName =
  'flightTime' | 'finalYearTime' | 'commandTime' | 'circuits' | 'refresher' | 'instruction';

/** `circuits` counts pairs of a take-off and a landing. The others count minutes. */
export interface Requirement {
  name: RequirementName;
  required: number;
  achieved: number;
  flights: Flight[];
}

/** A doubt or a date that the pilot should know beside the result. */
export interface ExperienceNote {
  name:
    | 'periodNotStarted'
    | 'finalYearNotStarted'
    | 'firstYearMayCount'
    | 'refresherNotMarked'
    | 'commandTimeUnconfirmed'
    | 'dependsOnP1s'
    | 'dependsOnCheck'
    | 'checkMayCount';
  date?: string;
}

export interface Experience {
  requirements: Requirement[];
  notes: ExperienceNote[];
  /** The last day on which the rule is met without more flying. Null if it is not met. */
  metUntilDate: string | null;
}

/** The least flying that meets every requirement. `totalMinutes` includes the other two times. */
export interface MissingFlying {
  totalMinutes: number;
  commandMinutes: number;
  instructorMinutes: number;
  circuitCount: number;
}

/** Never starts on the anniversary of `endDate`, as a range that ends on 28 February 2028 would. */
export function getCountingWindow(endDate: string, monthCount: number): DateRange {
  const { startDate } = getLastMonthsRange(endDate, monthCount);
  const isAnniversary = startDate === addMonths(endDate, -monthCount);
  return { startDate: isAnniversary ? addDays(startDate, 1) : startDate, endDate };
}

export function isWithInstructor(flight: Flight): boolean {
  return flight.capacity === 'put' || isRefresher(flight);
}

/** An instructor's own mark records training given, not received. */
export function isRefresher({ trainingMark, capacity }: Flight): boolean {
  return trainingMark === 'refresher' && capacity !== 'instructor';
}

/** A test flown as P/UT was not passed, and one flown as instructor was someone else's. */
export function isPassedTest({ trainingMark, capacity }: Flight): boolean {
  return trainingMark === 'test' && (capacity === 'p1s' || capacity === 'p1');
}

export function requireHours(
  name: Exclude<RequirementName, 'circuits'>,
  hours: number,
  flights: Flight[],
): Requirement {
  return { name, required: hours * MINUTES_PER_HOUR, achieved: sumFlightMinutes(flights), flights };
}

export function requireCircuits(required: number, flights: Flight[]): Requirement {
  const achieved = Math.min(sumBy(flights, countTakeoffs), sumBy(flights, countLandings));
  return { name: 'circuits', required, achieved, flights };
}

export function isMet({ required, achieved }: Requirement): boolean {
  return achieved >= required;
}

/** The date of the flight at which the sum of `getValue`, counting back, reaches `required`. */
export function findThresholdDate(
  flights: Flight[],
  getValue: (flight: Flight) => number,
  required: number,
): string | null {
  let sum = 0;
  for (const flight of flights) {
    sum += getValue(flight);
    if (sum >= required) return flight.date;
  }
  return null;
}

/** Null if any of `dates` is null. */
export function findEarliestDate(dates: (string | null)[]): string | null {
  return dates.includes(null) ? null : ([...dates].sort()[0] ?? null);
}

export function computeMissingFlying(requirements: Requirement[]): MissingFlying {
  const getShortfall = (...names: RequirementName[]): number =>
    Math.max(
      0,
      ...requirements
        .filter(({ name }) => names.includes(name))
        .map(({ required, achieved }) => required - achieved),
    );
  const commandMinutes = getShortfall('commandTime');
  const instructorMinutes = getShortfall('refresher', 'instruction');
  return {
    totalMinutes: Math.max(
      getShortfall('flightTime', 'finalYearTime'),
      commandMinutes + instructorMinutes,
    ),
    commandMinutes,
    instructorMinutes,
    circuitCount: getShortfall('circuits'),
  };
}
