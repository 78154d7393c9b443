import { AIRFIELD_RADIUS_NM } from './limits';
import type { Airfield } from '../airfields/types';
import { computeDistanceNm, type Coordinates } from '../geo/coordinates';

export type AirfieldSite = Pick<Airfield, 'latitude' | 'longitude' | 'elevationFt'>;

export function findNearest<Site extends Coordinates>(
  sites: Site[],
  position: Coordinates,
  maxDistanceNm = Infinity,
): Site | undefined {
  let nearest: Site | undefined;
  let nearestDistanceNm = maxDistanceNm;
  for (const site of sites) {
    const distanceNm = computeDistanceNm(position, site);
    if (distanceNm > nearestDistanceNm) continue;
    nearest = site;
    nearestDistanceNm = distanceNm;
  }
  return nearest;
}

export function findSiteAt<Site extends Coordinates>(
  sites: Site[],
  position: Coordinates | null,
): Site | undefined {
  return position ? findNearest(sites, position, AIRFIELD_RADIUS_NM) : undefined;
}
