/** Measures the two shapes that a landing has in a track: a low point and a rollout. */

import { MAX_TAXI_SPEED_MPS, MIN_FLYING_SPEED_MPS } from './limits';
import { computeMedian, countSecondsBetween, type Sample, takeLastSeconds } from './samples';

const FLOOR_BAND_M = 12;
const LEVEL_BAND_M = 8;
const TOUCHDOWN_HEIGHT_M = 5;
const SHORT_FINAL_HEIGHT_M = 20;
const APPROACH_HEIGHT_M = 45;
// A go-around passes through LEVEL_BAND_M faster, and low cruising stays in it longer.
const MIN_GROUND_ROLL_S = 12;
const MAX_GROUND_ROLL_S = 90;
const FLARE_DURATION_S = 15;
const MIN_SPEED_LOSS_MPS = 3;
const ROLLOUT_WINDOW_S = 16;
const MAX_OBSERVED_GAP_S = 300;

/** The bottom of a descent that a climb followed: a touch-and-go, a go-around or neither. */
export interface LowPoint {
  /** The arrival at the lowest altitude. */
  sample: Sample;
  /** It held that altitude for as long as a ground roll takes. */
  hasLevelled: boolean;
  /** It lost speed there, as an aircraft does in the flare and on its wheels. */
  hasSlowed: boolean;
}

/** A deceleration to below flying speed. */
export interface Rollout {
  /** The touchdown, at the runway's altitude. */
  sample: Sample;
  /** The first sample below flying speed. */
  slowSample: Sample;
  hasApproach: boolean;
  /** False if the touchdown fell in a long gap between fixes. */
  isObserved: boolean;
}

export function measureLowPoint(history: Sample[]): LowPoint | null {
  const lowestM = Math.min(...history.map((sample) => sample.altitudeM));
  const floorSamples = history.filter((sample) => sample.altitudeM <= lowestM + FLOOR_BAND_M);
  const altitudeM = computeMedian(floorSamples, 'altitudeM');
  const levelSamples = history.filter((sample) => sample.altitudeM <= altitudeM + LEVEL_BAND_M);
  const [levelStart] = levelSamples;
  const climbStart = history[history.findLastIndex((sample) => levelSamples.includes(sample)) + 1];
  const touchdown = levelSamples.find(
    (sample) => sample.altitudeM <= altitudeM + TOUCHDOWN_HEIGHT_M,
  );
  if (!levelStart || !climbStart || !touchdown) return null;

  const levelDurationS = countSecondsBetween(levelStart, climbStart);
  const approach = history.slice(0, history.indexOf(levelStart) + 1);
  const approachSpeeds = takeLastSeconds(approach, FLARE_DURATION_S).map(
    (sample) => sample.speedMps,
  );
  const minSpeedMps = Math.min(...levelSamples.map((sample) => sample.speedMps));
  return {
    sample: { ...touchdown, altitudeM },
    hasLevelled: levelDurationS >= MIN_GROUND_ROLL_S && levelDurationS <= MAX_GROUND_ROLL_S,
    hasSlowed:
      minSpeedMps < MIN_FLYING_SPEED_MPS ||
      Math.max(...approachSpeeds) - minSpeedMps >= MIN_SPEED_LOSS_MPS,
  };
}

export function measureRollout(history: Sample[], slowSample: Sample): Rollout {
  const groundSamples = history.filter(
    (sample) => countSecondsBetween(sample, slowSample) <= ROLLOUT_WINDOW_S,
  );
  const altitudeM = computeMedian(groundSamples, 'altitudeM');
  const shortFinal = history.findLast(
    (sample) => sample.altitudeM > altitudeM + SHORT_FINAL_HEIGHT_M,
  );
  const touchdown = shortFinal
    ? history
        .slice(history.indexOf(shortFinal))
        .find((sample) => sample.altitudeM <= altitudeM + TOUCHDOWN_HEIGHT_M)
    : history.findLast((sample) => sample.speedMps > MAX_TAXI_SPEED_MPS);
  return {
    sample: { ...(touchdown ?? slowSample), altitudeM },
    slowSample,
    hasApproach: history.some((sample) => sample.altitudeM > altitudeM + APPROACH_HEIGHT_M),
    isObserved:
      countSecondsBetween(shortFinal ?? touchdown ?? slowSample, slowSample) <= MAX_OBSERVED_GAP_S,
  };
}
