import type { Airfield } from '../airfields/types';
import type { Schemas } from '../api/types';
import type { Units } from '../format/units';
import type { Coordinates } from '../geo/coordinates';

export type Venue = Schemas['Venue'];

/** One statute mile. */
export const WALKING_DISTANCE_NM = 0.869;

export const VENUE_KINDS: Venue['kind'][] = ['cafe', 'pub', 'restaurant'];

/** Distances on the ground are in statute miles, unless the pilot has chosen kilometres. */
export function getGroundUnits(units: Units): Units {
  return units.distance === 'km' ? units : { ...units, distance: 'mi' };
}

/** The route starts at `airfield`, unless its position is private. */
export function buildDirectionsUrl(
  airfield: Airfield,
  destination: Coordinates,
  provider: 'apple' | 'google',
): string {
  const end = `${destination.latitude},${destination.longitude}`;
  const start = airfield.isPrivate ? '' : `${airfield.latitude},${airfield.longitude}`;
  return provider === 'apple'
    ? `https://maps.apple.com/?daddr=${end}${start && `&saddr=${start}`}`
    : `https://www.google.com/maps/dir/?api=1&destination=${end}${start && `&origin=${start}`}`;
}
