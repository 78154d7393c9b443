import { groupBy } from '../collections';
import type { Flight } from './records';
import { countMinutesBetween } from '../time/clockTimes';

// A duration in decimal hours differs from the exact one by up to three minutes.
const ROUNDING_MINUTES = 3;

export function getRegistrationKey({ registration }: Pick<Flight, 'registration'>): string {
  return registration.replace(/[-\s]/g, '');
}

function hasSameRoute(first: Flight, second: Flight): boolean {
  return (
    first.departure.toUpperCase() === second.departure.toUpperCase() &&
    first.arrival.toUpperCase() === second.arrival.toUpperCase()
  );
}

function isExactMatch(first: Flight, second: Flight): boolean {
  return (
    first.blockMinutes === second.blockMinutes &&
    first.offBlocksAt === second.offBlocksAt &&
    first.capacity === second.capacity &&
    first.dayLandingCount === second.dayLandingCount &&
    first.remarks === second.remarks &&
    hasSameRoute(first, second)
  );
}

/** Recognises a flight that was edited since its import, or was also logged by hand. */
function isCloseMatch(first: Flight, second: Flight): boolean {
  if (first.offBlocksAt && second.offBlocksAt) {
    return Math.abs(countMinutesBetween(first.offBlocksAt, second.offBlocksAt)) <= ROUNDING_MINUTES;
  }
  const differenceMinutes = Math.abs(first.blockMinutes - second.blockMinutes);
  return differenceMinutes <= ROUNDING_MINUTES && hasSameRoute(first, second);
}

/** Maps each duplicate in `flights` to its existing flight, which matches at most one of them. */
export function findDuplicates(flights: Flight[], existingFlights: Flight[]): Map<Flight, Flight> {
  const getDayKey = (flight: Flight): string => `${flight.date} ${getRegistrationKey(flight)}`;
  const unmatchedByDay = groupBy(existingFlights, getDayKey);
  const duplicates = new Map<Flight, Flight>();
  for (const isMatch of [isExactMatch, isCloseMatch]) {
    for (const flight of flights.filter((candidate) => !duplicates.has(candidate))) {
      const unmatchedFlights = unmatchedByDay.get(getDayKey(flight)) ?? [];
      const match = unmatchedFlights.find((existing) => isMatch(existing, flight));
      if (!match) continue;
      unmatchedFlights.splice(unmatchedFlights.indexOf(match), 1);
      duplicates.set(flight, match);
    }
  }
  return duplicates;
}
