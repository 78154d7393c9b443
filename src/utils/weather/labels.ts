import type { Provenance } from './currentWeather';
import type { RunwayWind, WindComponent } from './runwayWind';
import type { Wind } from './types';
import { formatBearing, formatNumber } from '../format/numbers';
import { joinDetails, UNKNOWN_VALUE } from '../format/text';
import { formatSpeed, joinMeasurement, type Measurement, type Units } from '../format/units';
import { t } from '../i18n';
import { describeAge } from '../time/ages';

const UNLIMITED_VISIBILITY_M = 9999;
const MAX_VISIBILITY_IN_METRES = 5000;

type LabelledMeasurement = Measurement & { label: string };

/** `Forecast · 12 min ago`, or `Stale · Forecast · 5 h ago`. */
export function describeSource({ source, time, isStale }: Provenance, nowMs: number): string {
  return joinDetails(
    isStale && t('weather.reports.stale'),
    t(`weather.sources.${source}`),
    describeAge(time, nowMs),
  );
}

/** `290° 15 kt, gusting 22` */
export function describeWind(wind: Wind | null, units: Units): string {
  if (!wind) return t('weather.wind.unknown');
  const { directionDeg, speedKt, gustKt } = wind;
  const direction =
    directionDeg === null ? t('weather.wind.variable') : `${formatBearing(directionDeg)}°`;
  const steadyWind =
    speedKt === 0
      ? t('weather.wind.calm')
      : `${direction} ${joinMeasurement(formatSpeed(speedKt, units))}`;
  if (gustKt === null) return steadyWind;
  return t('weather.wind.gusting', { wind: steadyWind, gust: formatSpeed(gustKt, units).value });
}

/** The magnitudes of `component`. `gust` is null unless it differs from `value` once rounded. */
export function formatSpeeds(
  { speedKt, gustKt }: WindComponent,
  units: Units,
): Measurement & { gust: string | null } {
  const speed = formatSpeed(Math.abs(speedKt), units);
  const gust = formatSpeed(Math.abs(gustKt ?? speedKt), units).value;
  return { ...speed, gust: gust === speed.value ? null : gust };
}

/** `290/15G22` */
export function formatWindCode(wind: Wind, units: Units): Measurement {
  const { value, unit, gust } = formatSpeeds(wind, units);
  const speeds = gust ? `${value}G${gust}` : value;
  const direction = wind.directionDeg === null ? 'VRB' : formatBearing(wind.directionDeg);
  return { value: wind.speedKt === 0 ? speeds : `${direction}/${speeds}`, unit };
}

/** The value `8` with the unit `kt, gusts 11`. */
function formatComponent(component: WindComponent, units: Units): Measurement {
  const { value, unit, gust } = formatSpeeds(component, units);
  return { value, unit: gust ? `${unit}, ${t('weather.wind.gusts', { gust })}` : unit };
}

export function formatHeadwind({ headwind }: RunwayWind, units: Units): LabelledMeasurement {
  const label = t(headwind.speedKt < 0 ? 'weather.wind.tailwind' : 'weather.wind.headwind');
  return { label, ...formatComponent(headwind, units) };
}

export function formatCrosswind({ crosswind }: RunwayWind, units: Units): LabelledMeasurement {
  const side = crosswind.speedKt < 0 ? 'left' : 'right';
  const label = t(`weather.wind.crosswind.${crosswind.speedKt === 0 ? 'none' : side}`);
  return { label, ...formatComponent(crosswind, units) };
}

/** Rounds down, as a METAR does. */
export function formatVisibility(visibilityM: number): Measurement {
  if (visibilityM >= UNLIMITED_VISIBILITY_M) return { value: '10+', unit: 'km' };
  if (visibilityM <= MAX_VISIBILITY_IN_METRES) {
    return { value: formatNumber(Math.floor(visibilityM / 50) * 50), unit: 'm' };
  }
  return { value: formatNumber(Math.floor(visibilityM / 1000)), unit: 'km' };
}

export function formatTemperature(temperatureC: number): Measurement {
  return { value: formatNumber(temperatureC), unit: '°C' };
}

/** `7°` */
export function formatDegrees(temperatureC: number | null): string {
  return temperatureC === null ? UNKNOWN_VALUE : `${formatNumber(temperatureC)}°`;
}
