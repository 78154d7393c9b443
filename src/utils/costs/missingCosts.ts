/** The two ways to give many flights a cost at once. */

import { computeAircraftCost } from './flightCost';
import type { Aircraft, Flight } from '../logbook/records';

export function applyZeroCost(flights: Flight[]): Flight[] {
  return flights.map((flight) => ({ ...flight, aircraftCostGbp: '0.00' }));
}

/** Omits a flight whose aircraft has no rate, or that lacks the readings which the rate needs. */
export function applyAircraftRates(flights: Flight[], fleet: Aircraft[]): Flight[] {
  const aircraftByRegistration = new Map(
    fleet.map((aircraft) => [aircraft.registration, aircraft]),
  );
  return flights.flatMap((flight) => {
    const aircraft = aircraftByRegistration.get(flight.registration);
    if (!aircraft) return [];
    const ratedFlight = {
      ...flight,
      hourlyRateGbp: aircraft.hourlyRateGbp,
      rateBasis: aircraft.rateBasis,
    };
    const aircraftCostGbp = computeAircraftCost(ratedFlight);
    return aircraftCostGbp === null ? [] : [{ ...ratedFlight, aircraftCostGbp }];
  });
}
