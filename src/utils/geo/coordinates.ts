const EARTH_RADIUS_NM = 3440.065;
export const RADIANS_PER_DEGREE = Math.PI / 180;

export interface Coordinates {
  latitude: number;
  longitude: number;
}

/** The great-circle distance. */
export function computeDistanceNm(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(((to.latitude - from.latitude) * RADIANS_PER_DEGREE) / 2) ** 2 +
    Math.cos(from.latitude * RADIANS_PER_DEGREE) *
      Math.cos(to.latitude * RADIANS_PER_DEGREE) *
      Math.sin(((to.longitude - from.longitude) * RADIANS_PER_DEGREE) / 2) ** 2;
  return 2 * EARTH_RADIUS_NM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

export function computePathLengthNm(points: Coordinates[]): number {
  return points.reduce(
    (lengthNm, point, index) => lengthNm + computeDistanceNm(points[index - 1] ?? point, point),
    0,
  );
}

/** The initial true bearing, from 0 up to 360. */
export function computeBearingDeg(from: Coordinates, to: Coordinates): number {
  const fromLatitude = from.latitude * RADIANS_PER_DEGREE;
  const toLatitude = to.latitude * RADIANS_PER_DEGREE;
  const longitudeDelta = (to.longitude - from.longitude) * RADIANS_PER_DEGREE;
  const east = Math.sin(longitudeDelta) * Math.cos(toLatitude);
  const north =
    Math.cos(fromLatitude) * Math.sin(toLatitude) -
    Math.sin(fromLatitude) * Math.cos(toLatitude) * Math.cos(longitudeDelta);
  return (Math.atan2(east, north) / RADIANS_PER_DEGREE + 360) % 360;
}

export function computeDestination(
  from: Coordinates,
  bearingDeg: number,
  distanceNm: number,
): Coordinates {
  const arc = distanceNm / EARTH_RADIUS_NM;
  const bearing = bearingDeg * RADIANS_PER_DEGREE;
  const fromLatitude = from.latitude * RADIANS_PER_DEGREE;
  const latitude = Math.asin(
    Math.sin(fromLatitude) * Math.cos(arc) +
      Math.cos(fromLatitude) * Math.sin(arc) * Math.cos(bearing),
  );
  const longitudeDelta = Math.atan2(
    Math.sin(bearing) * Math.sin(arc) * Math.cos(fromLatitude),
    Math.cos(arc) - Math.sin(fromLatitude) * Math.sin(latitude),
  );
  return {
    latitude: latitude / RADIANS_PER_DEGREE,
    longitude: from.longitude + longitudeDelta / RADIANS_PER_DEGREE,
  };
}
