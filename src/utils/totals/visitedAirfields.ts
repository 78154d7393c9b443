import type { Airfield } from '../airfields/types';
import { countsAsFlightTime } from '../logbook/flights';
import type { Flight } from '../logbook/records';
import { type FindAirfield, getArrival, getDeparture, getRouteEndName } from '../logbook/routeEnds';

export interface VisitedAirfield {
  key: string;
  name: string;
  /** Undefined for a strip that the guide does not have. */
  airfield: Airfield | undefined;
  flights: Flight[];
}

/** Every departure and arrival airfield, the one with the most flights first. */
export function listVisitedAirfields(
  flights: Flight[],
  findAirfield: FindAirfield,
): VisitedAirfield[] {
  const visitsByKey = new Map<string, VisitedAirfield>();
  for (const flight of flights.filter(countsAsFlightTime)) {
    for (const end of [getDeparture(flight), getArrival(flight)]) {
      const airfield = findAirfield(end);
      const key = airfield?.id ?? end.text.trim().toUpperCase();
      if (key === '') continue;
      const visit = visitsByKey.get(key) ?? {
        key,
        name: getRouteEndName(end, findAirfield),
        airfield,
        flights: [],
      };
      // A local flight has the same airfield at both ends.
      if (visit.flights.at(-1) !== flight) visit.flights.push(flight);
      visitsByKey.set(key, visit);
    }
  }
  return [...visitsByKey.values()].sort(
    (first, second) => second.flights.length - first.flights.length,
  );
}
