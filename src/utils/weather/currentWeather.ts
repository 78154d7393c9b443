import type { Conditions, Metar, StationObservation, Taf, WeatherSnapshot, Wind } from './types';
import type { Airfield } from '../airfields/types';
import { findMaxBy } from '../collections';
import { computeAgeMinutes } from '../time/ages';

const STALE_AGE_MINUTES = 90;
// A station uploads every few minutes, so a longer gap means that it has stopped.
const STATION_STALE_AGE_MINUTES = 20;
const FEET_PER_HPA = 30;

export interface Provenance {
  source: 'observed' | 'forecast';
  /** When the data was observed, or the forecast fetched. */
  time: string;
  /** Too old to act on. */
  isStale: boolean;
}

export type Sourced<Value> = Provenance & { value: Value };

function isOlderThan(time: string, ageMinutes: number, nowMs: number): boolean {
  return computeAgeMinutes(time, nowMs) > ageMinutes;
}

export function getMetarProvenance({ issuedAt: time }: Metar, nowMs: number): Provenance {
  return { source: 'observed', time, isStale: isOlderThan(time, STALE_AGE_MINUTES, nowMs) };
}

export function getStationProvenance(
  { observedAt: time }: StationObservation,
  nowMs: number,
): Provenance {
  return { source: 'observed', time, isStale: isOlderThan(time, STATION_STALE_AGE_MINUTES, nowMs) };
}

export function getForecastProvenance(
  { fetchedAt: time }: { fetchedAt: string },
  nowMs: number,
): Provenance {
  return { source: 'forecast', time, isStale: isOlderThan(time, STALE_AGE_MINUTES, nowMs) };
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

function getOwnConditions(metar: Metar, airfield: Airfield): Conditions | undefined {
  return isOwnReport(metar, airfield) ? metar.decoded?.conditions : undefined;
}

/** Of the `candidates` that have a value, the first that is not stale, or else the newest. */
function selectSource<Value>(
  candidates: (Sourced<Value | null | undefined> | null)[],
): Sourced<Value> | null {
  const available = candidates.filter((candidate): candidate is Sourced<Value> =>
    Boolean(candidate?.value),
  );
  const newest = findMaxBy(available, ({ time }) => Date.parse(time));
  return available.find(({ isStale }) => !isStale) ?? newest ?? null;
}

export function getCurrentConditions(
  { metar, forecast }: WeatherSnapshot,
  airfield: Airfield,
  nowMs: number,
): Sourced<Conditions> | null {
  return selectSource([
    metar && { ...getMetarProvenance(metar, nowMs), value: getOwnConditions(metar, airfield) },
    forecast && { ...getForecastProvenance(forecast, nowMs), value: forecast.conditions },
  ]);
}

export function getCurrentWind(
  { metar, station, forecast }: WeatherSnapshot,
  airfield: Airfield,
  nowMs: number,
): Sourced<Wind> | null {
  return selectSource([
    metar && {
      ...getMetarProvenance(metar, nowMs),
      value: getOwnConditions(metar, airfield)?.wind,
    },
    station && { ...getStationProvenance(station, nowMs), value: station.reading.wind },
    forecast && { ...getForecastProvenance(forecast, nowMs), value: forecast.conditions.wind },
  ]);
}
