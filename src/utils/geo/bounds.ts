import { computeDestination, type Coordinates } from './coordinates';

export interface Bounds {
  north: number;
  south: number;
  east: number;
  west: number;
}

export const UK_BOUNDS: Bounds = { north: 59, south: 49.8, east: 1.9, west: -7.6 };

/** The box around `points`, widened by `marginNm` on each side. The UK if there are no points. */
export function computeBounds(points: Coordinates[], marginNm = 1): Bounds {
  if (points.length === 0) return UK_BOUNDS;
  const southWest = { latitude: 90, longitude: 180 };
  const northEast = { latitude: -90, longitude: -180 };
  for (const { latitude, longitude } of points) {
    southWest.latitude = Math.min(southWest.latitude, latitude);
    southWest.longitude = Math.min(southWest.longitude, longitude);
    northEast.latitude = Math.max(northEast.latitude, latitude);
    northEast.longitude = Math.max(northEast.longitude, longitude);
  }
  return {
    north: computeDestination(northEast, 0, marginNm).latitude,
    east: computeDestination(northEast, 90, marginNm).longitude,
    south: computeDestination(southWest, 180, marginNm).latitude,
    west: computeDestination(southWest, 270, marginNm).longitude,
  };
}
