import type { Airfield } from './types';

/** Returns the airfields whose code, name or town contains `query`. An exact code ranks first. */
export function searchAirfields(airfields: Airfield[], query: string): Airfield[] {
  const text = query.trim().toUpperCase();
  return airfields
    .filter(({ icao, name, town }) => [icao, name, town].join(' ').toUpperCase().includes(text))
    .sort((first, second) => Number(second.icao === text) - Number(first.icao === text));
}
