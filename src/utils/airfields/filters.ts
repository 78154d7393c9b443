import { isHardRunway } from './runways';
import type { Airfield } from './types';

const PREDICATES = {
  favourites: (airfield, favourites) => favourites.includes(airfield),
  cafe: ({ facilities }) => facilities.includes('cafe'),
  fuel: ({ fuels }) => fuels.length > 0,
  hardRunway: ({ runways }) => runways.some((runway) => !runway.isClosed && isHardRunway(runway)),
  grassRunway: ({ runways }) =>
    runways.some((runway) => !runway.isClosed && runway.surface === 'grass'),
} satisfies Record<string, (airfield: Airfield, favourites: Airfield[]) => boolean>;

export type AirfieldFilter = keyof typeof PREDICATES;

/** Keeps the airfields that are known to pass all of `filters`. */
export function filterAirfields(
  airfields: Airfield[],
  filters: AirfieldFilter[],
  favourites: Airfield[],
): Airfield[] {
  return airfields.filter((airfield) =>
    filters.every((filter) => PREDICATES[filter](airfield, favourites)),
  );
}
