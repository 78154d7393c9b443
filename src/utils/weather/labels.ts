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

/** `Forecast · 12 min ago` */
export function describeSource({ source, time }: Provenance, nowMs: number): string {
  return joinDetails(t(`weather.sources.${source}`), describeAge(time, nowMs));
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

/** `15G22` */
export function formatSpeedCode({ speedKt, gustKt }: WindComponent, units: Units): Measurement {
  const { value, unit } = formatSpeed(Math.abs(speedKt), units);
  const gust = gustKt === null ? value : formatSpeed(Math.abs(gustKt), units).value;
  return { value: gust === value ? value : `${value}G${gust}`, unit };
}

/** `290/15G22` */
export function formatWindCode(wind: Wind, units: Units): Measurement {
  const speed = formatSpeedCode(wind, units);
  if (wind.speedKt === 0) return speed;
  const direction = wind.directionDeg === null ? 'VRB' : formatBearing(wind.directionDeg);
  return { ...speed, value: `${direction}/${speed.value}` };
}

/** The value `8` with the unit `kt, gusts 11`. */
function formatComponent({ speedKt, gustKt }: WindComponent, units: Units): Measurement {
  const { value, unit } = formatSpeed(Math.abs(speedKt), units);
  if (!gustKt) return { value, unit };
  const gust = formatSpeed(Math.abs(gustKt), units).value;
  return { value, unit: `${unit}, ${t('weather.wind.gusts', { gust })}` };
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
