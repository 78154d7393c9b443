/** The 90-day rule for carrying passengers, FCL.060. */

import { findEarliestDate, findThresholdDate } from './requirements';
import { sumBy } from '../collections';
import { countLandings, countTakeoffs } from '../logbook/flights';
import type { Flight } from '../logbook/records';
import { getLastDaysRange } from '../time/dateRanges';
import { addDays } from '../time/plainDates';
import { filterByRange } from '../totals/periods';

/** Today is one of these days, which is the stricter reading. */
const WINDOW_DAYS = 90;
const REQUIRED_COUNT = 3;
const REQUIRED_NIGHT_COUNT = 1;

export interface MovementCounts {
  takeoffCount: number;
  landingCount: number;
}

interface MovementRecency {
  /** Null if any take-off or landing is missing. */
  untilDate: string | null;
  missing: MovementCounts;
}

export interface NinetyDayRecency {
  flights: Flight[];
  /** Take-offs and landings by day or night. Flying at night needs `night` as well. */
  anyTime: MovementRecency;
  night: MovementRecency;
}

type Counter = (flight: Flight) => number;

function computeMovementRecency(
  flights: Flight[],
  required: number,
  getTakeoffs: Counter,
  getLandings: Counter,
): MovementRecency {
  const thresholdDate = findEarliestDate([
    findThresholdDate(flights, getTakeoffs, required),
    findThresholdDate(flights, getLandings, required),
  ]);
  return {
    untilDate: thresholdDate && addDays(thresholdDate, WINDOW_DAYS - 1),
    missing: {
      takeoffCount: Math.max(0, required - sumBy(flights, getTakeoffs)),
      landingCount: Math.max(0, required - sumBy(flights, getLandings)),
    },
  };
}

/** `classFlights` are those of one class, newest first. */
export function computeNinetyDayRecency(classFlights: Flight[], today: string): NinetyDayRecency {
  const flights = filterByRange(classFlights, getLastDaysRange(today, WINDOW_DAYS));
  return {
    flights,
    anyTime: computeMovementRecency(flights, REQUIRED_COUNT, countTakeoffs, countLandings),
    night: computeMovementRecency(
      flights,
      REQUIRED_NIGHT_COUNT,
      (flight) => flight.nightTakeoffCount,
      (flight) => flight.nightLandingCount,
    ),
  };
}
