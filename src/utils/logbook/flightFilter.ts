import type { Capacity, Flight } from './records';
import { type FindAirfield, getArrival, getDeparture, getRouteEndName } from './routeEnds';
import { type DateRange, isInRange } from '../time/dateRanges';

export interface FlightFilter {
  text: string;
  period?: DateRange;
  registration?: string;
  capacity?: Capacity;
  airfieldName?: string;
}

export function listAirfieldNames(flight: Flight, findAirfield: FindAirfield): string[] {
  return [getDeparture(flight), getArrival(flight)].map((end) =>
    getRouteEndName(end, findAirfield),
  );
}

/** Drops hyphens, so that `gabcd` finds `G-ABCD` and `pa28` finds `PA-28`. */
function normaliseText(text: string): string {
  return text.toLowerCase().replace(/-/g, '');
}

export function filterFlights(
  flights: Flight[],
  filter: FlightFilter,
  findAirfield: FindAirfield,
): Flight[] {
  const { period, registration, capacity, airfieldName } = filter;
  const words = normaliseText(filter.text).split(/\s+/).filter(Boolean);

  function containsWords(flight: Flight): boolean {
    const fields = [
      flight.departure,
      flight.arrival,
      flight.registration,
      flight.aircraftType,
      flight.captain,
      flight.remarks,
    ];
    const text = normaliseText([...fields, ...listAirfieldNames(flight, findAirfield)].join(' '));
    return words.every((word) => text.includes(word));
  }

  return flights.filter(
    (flight) =>
      (!period || isInRange(flight.date, period)) &&
      (!registration || flight.registration === registration) &&
      (!capacity || flight.capacity === capacity) &&
      (!airfieldName || listAirfieldNames(flight, findAirfield).includes(airfieldName)) &&
      (words.length === 0 || containsWords(flight)),
  );
}
