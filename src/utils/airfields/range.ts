import type { Airfield } from './types';
import { computeDistanceNm, type Coordinates } from '../geo/coordinates';

export const MIN_RANGE_NM = 5;
export const MAX_RANGE_NM = 150;
export const DEFAULT_RANGE_NM = 25;

/** Nearest first. If `origin` is one of `airfields`, it is omitted. */
export function listAirfieldsInRange(
  airfields: Airfield[],
  origin: Coordinates,
  rangeNm: number,
): Airfield[] {
  return airfields
    .map((airfield) => ({ airfield, distanceNm: computeDistanceNm(origin, airfield) }))
    .filter(({ airfield, distanceNm }) => airfield !== origin && distanceNm <= rangeNm)
    .sort((first, second) => first.distanceNm - second.distanceNm)
    .map(({ airfield }) => airfield);
}
