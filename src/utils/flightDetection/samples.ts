/** Turns raw fixes into samples: validated, complete and median-filtered. */

import { METRES_PER_NM } from '../format/units';
import { computeDistanceNm, type Coordinates } from '../geo/coordinates';
import type { Fix } from '../geo/fixes';

const MAX_ACCURACY_M = 100;
const MIN_INTERVAL_S = 0.5;
const MAX_SPEED_MPS = 250;
// A jump that persists this long means that the position before it was the wrong one.
const JUMP_TIMEOUT_S = 60;
const MAX_VERTICAL_SPEED_MPS = 15;
const ALTITUDE_NOISE_M = 30;
const POSITION_NOISE_M = 15;
// Above this speed, a repeated position or a reported speed of 0 is a receiver fault.
const UNMISTAKABLE_SPEED_MPS = 15;
const SPEED_BASELINE_S = 10;
const MEDIAN_WINDOW_S = 4;
const MIN_MEDIAN_COUNT = 3;
// A median over a longer span would flatten a touch-and-go.
const MAX_MEDIAN_SPAN_MS = 13_000;

export interface Sample extends Coordinates {
  timestampMs: number;
  /** In the receiver's datum, which may be the ellipsoid. */
  altitudeM: number;
  speedMps: number;
}

export interface SampleFilter {
  /** The accepted fixes of the last SPEED_BASELINE_S, unsmoothed. */
  readings: Sample[];
  /** The last reading whose altitude was measured, not carried forward. */
  altitudeReading: Sample | null;
  /** The latest output. Its identity changes only when there is a new sample. */
  sample: Sample | null;
}

export const INITIAL_SAMPLE_FILTER: SampleFilter = {
  readings: [],
  altitudeReading: null,
  sample: null,
};

type Timed = Pick<Fix, 'timestampMs'>;

export function countSecondsBetween(start: Timed, end: Timed): number {
  return (end.timestampMs - start.timestampMs) / 1000;
}

export function computeDistanceM(from: Coordinates, to: Coordinates): number {
  return computeDistanceNm(from, to) * METRES_PER_NM;
}

/** NaN if `samples` is empty. */
export function computeMedian(samples: Sample[], field: 'altitudeM' | 'speedMps'): number {
  const values = samples.map((sample) => sample[field]).sort((first, second) => first - second);
  return values[Math.floor(values.length / 2)] ?? NaN;
}

/** The shortest suffix of `samples` that spans `durationS`, so it reaches across a gap. */
export function takeLastSeconds(samples: Sample[], durationS: number): Sample[] {
  const startMs = (samples.at(-1)?.timestampMs ?? 0) - durationS * 1000;
  const firstIndex = samples.findIndex((sample) => sample.timestampMs > startMs);
  return samples.slice(Math.max(0, firstIndex - 1));
}

export function isUsableFix({ latitude, longitude, accuracyM }: Fix): boolean {
  return (
    Math.abs(latitude) <= 90 && Math.abs(longitude) <= 180 && (accuracyM ?? 0) <= MAX_ACCURACY_M
  );
}

function canFollow(previous: Sample, fix: Fix): boolean {
  const intervalS = countSecondsBetween(previous, fix);
  const distanceM = computeDistanceM(previous, fix);
  const isFrozen = distanceM === 0 && previous.speedMps > UNMISTAKABLE_SPEED_MPS;
  const isJump = distanceM > MAX_SPEED_MPS * intervalS;
  return intervalS >= MIN_INTERVAL_S && (intervalS > JUMP_TIMEOUT_S || !(isFrozen || isJump));
}

function resolveSpeedMps(fix: Fix, baseline: Sample | undefined): number {
  if (fix.speedMps !== null && fix.speedMps > 0) return fix.speedMps;
  if (!baseline) return 0;
  const distanceM = computeDistanceM(baseline, fix);
  const derivedMps = distanceM / countSecondsBetween(baseline, fix);
  // Android reports an unknown speed as 0, and iOS as -1.
  const isMoving =
    fix.speedMps === 0 ? derivedMps > UNMISTAKABLE_SPEED_MPS : distanceM > POSITION_NOISE_M;
  return isMoving ? derivedMps : 0;
}

function getPlausibleAltitudeM(fix: Fix, previous: Sample | null): number | null {
  if (fix.altitudeM === null || !previous) return fix.altitudeM;
  // Some receivers report an unknown altitude as exactly 0.
  if (fix.altitudeM === 0 && previous.altitudeM > ALTITUDE_NOISE_M) return null;
  const maxChangeM = ALTITUDE_NOISE_M + MAX_VERTICAL_SPEED_MPS * countSecondsBetween(previous, fix);
  return Math.abs(fix.altitudeM - previous.altitudeM) <= maxChangeM ? fix.altitudeM : null;
}

function smoothReadings(readings: Sample[], previous: Sample | null): Sample | null {
  const count = Math.max(takeLastSeconds(readings, MEDIAN_WINDOW_S).length, MIN_MEDIAN_COUNT);
  const candidates = readings.slice(-count);
  const spanMs = (candidates.at(-1)?.timestampMs ?? 0) - (candidates[0]?.timestampMs ?? 0);
  const window = spanMs <= MAX_MEDIAN_SPAN_MS ? candidates : readings.slice(-1);
  const centre = window[Math.floor(window.length / 2)];
  if (!centre || (previous && centre.timestampMs <= previous.timestampMs)) return previous;
  return {
    ...centre,
    altitudeM: computeMedian(window, 'altitudeM'),
    speedMps: computeMedian(window, 'speedMps'),
  };
}

export function filterFix(filter: SampleFilter, fix: Fix): SampleFilter {
  const previous = filter.readings.at(-1);
  if (!isUsableFix(fix) || (previous && !canFollow(previous, fix))) return filter;
  const measuredAltitudeM = getPlausibleAltitudeM(fix, filter.altitudeReading);
  const altitudeM = measuredAltitudeM ?? previous?.altitudeM;
  if (altitudeM === undefined) return filter;

  const { timestampMs, latitude, longitude } = fix;
  const speedMps = resolveSpeedMps(fix, filter.readings[0]);
  const reading = { timestampMs, latitude, longitude, altitudeM, speedMps };
  const readings = [...filter.readings, reading];
  return {
    readings: takeLastSeconds(readings, SPEED_BASELINE_S),
    altitudeReading: measuredAltitudeM === null ? filter.altitudeReading : reading,
    sample: smoothReadings(readings, filter.sample),
  };
}

export function convertToSamples(fixes: Fix[]): Sample[] {
  const samples: Sample[] = [];
  let filter = INITIAL_SAMPLE_FILTER;
  for (const fix of fixes) {
    filter = filterFix(filter, fix);
    if (filter.sample && filter.sample !== samples.at(-1)) samples.push(filter.sample);
  }
  return samples;
}
