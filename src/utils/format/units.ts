import { z } from 'zod';

import { formatNumber } from './numbers';

export const METRES_PER_FOOT = 0.3048;
export const METRES_PER_NM = 1852;
export const KNOTS_PER_MPS = 3600 / METRES_PER_NM;
const METRES_PER_MILE = 1609.344;
const HPA_PER_INHG = 33.8639;

const DISTANCE_PER_NM = { nm: 1, km: METRES_PER_NM / 1000, mi: METRES_PER_NM / METRES_PER_MILE };
const SPEED_PER_KNOT = { kt: 1, 'km/h': DISTANCE_PER_NM.km, mph: DISTANCE_PER_NM.mi };
const LITRES_PER_FUEL_UNIT = { L: 1, 'US gal': 3.785411784, 'imp gal': 4.54609 };

/** Each value is also the symbol that is shown. */
export const unitsSchema = z.object({
  distance: z.enum(['nm', 'km', 'mi']),
  speed: z.enum(['kt', 'mph', 'km/h']),
  runwayLength: z.enum(['m', 'ft']),
  pressure: z.enum(['hPa', 'inHg']),
  fuel: z.enum(['L', 'US gal', 'imp gal']),
});
export type Units = z.infer<typeof unitsSchema>;

export const DEFAULT_UNITS: Units = {
  distance: 'nm',
  speed: 'kt',
  runwayLength: 'm',
  pressure: 'hPa',
  fuel: 'L',
};

/** A formatted figure and its unit. Spread it into a Stat, or pass it to `joinMeasurement`. */
export interface Measurement {
  value: string;
  unit: string;
}

export function joinMeasurement({ value, unit }: Measurement): string {
  return `${value} ${unit}`;
}

export function formatDistance(distanceNm: number, { distance: unit }: Units): Measurement {
  const distance = distanceNm * DISTANCE_PER_NM[unit];
  return { value: formatNumber(distance, distance < 9.95 ? 1 : 0), unit };
}

export function formatSpeed(speedKt: number, { speed: unit }: Units): Measurement {
  return { value: formatNumber(speedKt * SPEED_PER_KNOT[unit]), unit };
}

export function formatRunwayLength(lengthM: number, { runwayLength: unit }: Units): Measurement {
  return { value: formatNumber(unit === 'ft' ? lengthM / METRES_PER_FOOT : lengthM), unit };
}

export function formatPressure(pressureHpa: number, { pressure: unit }: Units): Measurement {
  const value = unit === 'inHg' ? (pressureHpa / HPA_PER_INHG).toFixed(2) : pressureHpa.toFixed(0);
  return { value, unit };
}

export function formatFuelVolume(litres: number, { fuel: unit }: Units): Measurement {
  return { value: formatNumber(litres / LITRES_PER_FUEL_UNIT[unit], 1), unit };
}

export function formatAltitude(altitudeFt: number): Measurement {
  return { value: formatNumber(altitudeFt), unit: 'ft' };
}
