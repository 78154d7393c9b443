import { type Leg, listLandings } from './legs';
import { countSecondsBetween, type Sample } from './samples';
import { KNOTS_PER_MPS, METRES_PER_FOOT } from '../format/units';
import type { TrackPoint } from '../logbook/records';

// About 90 kB of JSON at most, which a weak signal can upload before the request times out.
const MAX_POINT_COUNT = 900;
const MIN_INTERVAL_S = 3;
const MAX_INTERVAL_S = 60;
// About 25 m of latitude.
const POSITION_TOLERANCE_DEG = 0.00022;
const ALTITUDE_TOLERANCE_M = 8;

function selectLegSamples(samples: Sample[], { startMs, endMs }: Leg): Sample[] {
  return samples.filter(({ timestampMs }) => timestampMs >= startMs && timestampMs <= endMs);
}

/** True if steady motion from `start` to `end` passes close to `middle`. */
function isOnLine(start: Sample, middle: Sample, end: Sample): boolean {
  const fraction = countSecondsBetween(start, middle) / countSecondsBetween(start, end);
  const computeError = (field: keyof Sample): number =>
    Math.abs(start[field] + (end[field] - start[field]) * fraction - middle[field]);
  return (
    Math.hypot(computeError('latitude'), computeError('longitude')) <= POSITION_TOLERANCE_DEG &&
    computeError('altitudeM') <= ALTITUDE_TOLERANCE_M
  );
}

/** Keeps both ends and `requiredTimestamps`, and more samples in turns than in straight flight. */
function thinSamples(
  samples: Sample[],
  minIntervalS: number,
  requiredTimestamps: Set<number>,
): Sample[] {
  let lastRetainedIndex = 0;
  return samples.filter((sample, index) => {
    const lastRetained = samples[lastRetainedIndex] ?? sample;
    const middle = samples[Math.floor((lastRetainedIndex + index) / 2)] ?? sample;
    const intervalS = countSecondsBetween(lastRetained, sample);
    const isRequired =
      index === 0 || index === samples.length - 1 || requiredTimestamps.has(sample.timestampMs);
    const addsDetail =
      intervalS >= minIntervalS &&
      (intervalS >= MAX_INTERVAL_S || !isOnLine(lastRetained, middle, sample));
    if (isRequired || addsDetail) lastRetainedIndex = index;
    return lastRetainedIndex === index;
  });
}

/** The track that is saved with the entry for `leg`. */
export function buildLegTrack(
  leg: Leg,
  samples: Sample[],
  altitudeOffsetM: number | null,
): TrackPoint[] {
  const landingTimestamps = new Set(listLandings(leg).map((landing) => landing.timestampMs));
  const minIntervalS = Math.max(MIN_INTERVAL_S, (leg.endMs - leg.startMs) / 1000 / MAX_POINT_COUNT);
  return thinSamples(selectLegSamples(samples, leg), minIntervalS, landingTimestamps).map(
    (sample) => ({
      timestampMs: sample.timestampMs,
      latitude: Number(sample.latitude.toFixed(5)),
      longitude: Number(sample.longitude.toFixed(5)),
      altitudeFt: Math.round((sample.altitudeM - (altitudeOffsetM ?? 0)) / METRES_PER_FOOT),
      speedKt: Math.round(sample.speedMps * KNOTS_PER_MPS),
      ...(landingTimestamps.has(sample.timestampMs) && { isLanding: true }),
    }),
  );
}

export function computeLongestGapMinutes(leg: Leg, samples: Sample[]): number {
  const longestGapS = selectLegSamples(samples, leg).reduce(
    (longestS, sample, index, legSamples) =>
      Math.max(longestS, countSecondsBetween(legSamples[index - 1] ?? sample, sample)),
    0,
  );
  return Math.floor(longestGapS / 60);
}
