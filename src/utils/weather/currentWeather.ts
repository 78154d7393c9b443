import type { Conditions, Metar, Taf, WeatherSnapshot, Wind } from './types';
import type { Airfield } from '../airfields/types';
import { computeAgeMinutes } from '../time/ages';

const STALE_AGE_MINUTES = 90;
const MAX_STATION_WIND_AGE_MINUTES = 20;
const FEET_PER_HPA = 30;

export interface Provenance {
  source: 'observed' | 'forecast';
  /** When the data was observed, or the forecast fetched. */
  time: string;
}

export type Sourced<Value> = Provenance & { value: Value };

export function isStale(time: string, nowMs: number): boolean {
  return computeAgeMinutes(time, nowMs) > STALE_AGE_MINUTES;
}

export function computeQfeHpa(qnhHpa: number | null, elevationFt: number | null): number | null {
  if (qnhHpa === null || elevationFt === null) return null;
  return Math.round(Math.round(qnhHpa) - elevationFt / FEET_PER_HPA);
}

/** A stored snapshot can outlast its TAF. */
export function getCurrentTaf({ taf }: WeatherSnapshot, nowMs: number): Taf | null {
  return taf && Date.parse(taf.expiresAt) > nowMs ? taf : null;
}

export function isOwnReport(report: Metar | Taf, airfield: Airfield): boolean {
  return report.icao === airfield.icao;
}

/** The airfield's own METAR unless it is stale, otherwise the forecast. */
export function getCurrentConditions(
  { metar, forecast }: WeatherSnapshot,
  airfield: Airfield,
  nowMs: number,
): Sourced<Conditions> | null {
  if (metar?.decoded && isOwnReport(metar, airfield) && !isStale(metar.issuedAt, nowMs)) {
    return { value: metar.decoded.conditions, source: 'observed', time: metar.issuedAt };
  }
  return forecast && { value: forecast.conditions, source: 'forecast', time: forecast.fetchedAt };
}

/** The wind from the first source that has one: own METAR, own station, forecast. */
export function getCurrentWind(
  snapshot: WeatherSnapshot,
  airfield: Airfield,
  nowMs: number,
): Sourced<Wind> | null {
  const { station, forecast } = snapshot;
  const conditions = getCurrentConditions(snapshot, airfield, nowMs);
  if (conditions?.source === 'observed' && conditions.value.wind) {
    return { ...conditions, value: conditions.value.wind };
  }
  if (
    station?.reading.wind &&
    computeAgeMinutes(station.observedAt, nowMs) <= MAX_STATION_WIND_AGE_MINUTES
  ) {
    return { value: station.reading.wind, source: 'observed', time: station.observedAt };
  }
  if (!forecast?.conditions.wind) return null;
  return { value: forecast.conditions.wind, source: 'forecast', time: forecast.fetchedAt };
}
