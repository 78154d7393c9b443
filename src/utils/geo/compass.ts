import { computeBearingDeg, computeDistanceNm, type Coordinates } from './coordinates';
import { formatDistance, joinMeasurement, type Units } from '../format/units';
import { t } from '../i18n';

const DIRECTIONS = [
  'north',
  'northEast',
  'east',
  'southEast',
  'south',
  'southWest',
  'west',
  'northWest',
] as const;

/** `11 nm east` */
export function describeOffset(from: Coordinates, to: Coordinates, units: Units): string {
  const distance = joinMeasurement(formatDistance(computeDistanceNm(from, to), units));
  const direction = DIRECTIONS[Math.round(computeBearingDeg(from, to) / 45)] ?? 'north';
  return `${distance} ${t(`weather.directions.${direction}`)}`;
}
