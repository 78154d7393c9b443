import type { Airfield } from './types';
import type { Flight } from '../logbook/records';
import { type FindAirfield, getArrival } from '../logbook/routeEnds';

/** The flights that arrived at `airfield`. A simulator session is not a visit. */
export function listVisits(
  flights: Flight[],
  airfield: Airfield,
  findAirfield: FindAirfield,
): Flight[] {
  return flights.filter(
    (flight) =>
      flight.aircraftClass !== 'simulator' && findAirfield(getArrival(flight))?.id === airfield.id,
  );
}
