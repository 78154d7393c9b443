import { MAX_TAXI_SPEED_MPS, MIN_FLYING_SPEED_MPS } from './limits';
import { countSecondsBetween, type Sample } from './samples';
import type { Takeoff } from './takeoffs';
import { type LowPoint, measureLowPoint, measureRollout, type Rollout } from './touchdowns';
import { computeDistanceNm } from '../geo/coordinates';

// The change of altitude that turns a climb into a descent, or a descent into a climb.
const REVERSAL_HEIGHT_M = 40;
const ROLLOUT_BAND_M = 20;
const FULL_STOP_SPEED_MPS = 4;
const FULL_STOP_DELAY_S = 25;
// Slowing down with no descent before it is more often a GPS fault than a landing.
const FULL_STOP_DELAY_WITHOUT_APPROACH_S = 180;

/** From a take-off to the next full stop. */
export interface AirbornePeriod {
  takeoff: Takeoff;
  lowPoints: LowPoint[];
  /** Provisional until `hasStopped` is true of the period. */
  rollout: Rollout | null;
  isDescending: boolean;
  /** The highest sample of the current climb, or of the climb before the current descent. */
  peak: Sample;
  /** The lowest altitude since `peak`. */
  troughAltitudeM: number;
  maxAltitudeM: number;
  maxSpeedMps: number;
  /** From the take-off. */
  maxDistanceNm: number;
}

export function startAirbornePeriod(takeoff: Takeoff, sample: Sample): AirbornePeriod {
  return {
    takeoff,
    lowPoints: [],
    rollout: null,
    isDescending: false,
    peak: sample,
    troughAltitudeM: sample.altitudeM,
    maxAltitudeM: sample.altitudeM,
    maxSpeedMps: sample.speedMps,
    maxDistanceNm: 0,
  };
}

function trackLowPoints(period: AirbornePeriod, history: Sample[], sample: Sample): AirbornePeriod {
  const { peak, isDescending } = period;
  const climb = { isDescending: false, peak: sample, troughAltitudeM: sample.altitudeM };
  if (!isDescending && sample.altitudeM > peak.altitudeM) return { ...period, ...climb };
  if (isDescending && sample.altitudeM > period.troughAltitudeM + REVERSAL_HEIGHT_M) {
    const lowPoint = measureLowPoint(
      history.filter(({ timestampMs }) => timestampMs >= peak.timestampMs),
    );
    return { ...period, ...climb, lowPoints: period.lowPoints.concat(lowPoint ?? []) };
  }
  const troughAltitudeM = Math.min(period.troughAltitudeM, sample.altitudeM);
  return {
    ...period,
    troughAltitudeM,
    isDescending: troughAltitudeM < peak.altitudeM - REVERSAL_HEIGHT_M,
  };
}

function trackRollout(rollout: Rollout | null, history: Sample[], sample: Sample): Rollout | null {
  if (sample.speedMps > MAX_TAXI_SPEED_MPS) return null;
  if (rollout && Math.abs(sample.altitudeM - rollout.sample.altitudeM) <= ROLLOUT_BAND_M)
    return rollout;
  return sample.speedMps < MIN_FLYING_SPEED_MPS ? measureRollout(history, sample) : null;
}

export function advanceAirbornePeriod(
  period: AirbornePeriod,
  history: Sample[],
  sample: Sample,
): AirbornePeriod {
  return {
    ...trackLowPoints(period, history, sample),
    rollout: trackRollout(period.rollout, history, sample),
    maxAltitudeM: Math.max(period.maxAltitudeM, sample.altitudeM),
    maxSpeedMps: Math.max(period.maxSpeedMps, sample.speedMps),
    maxDistanceNm: Math.max(period.maxDistanceNm, computeDistanceNm(period.takeoff.sample, sample)),
  };
}

export function hasStopped({ rollout }: AirbornePeriod, sample: Sample): boolean {
  if (!rollout || sample.speedMps > FULL_STOP_SPEED_MPS) return false;
  const delayS = rollout.hasApproach ? FULL_STOP_DELAY_S : FULL_STOP_DELAY_WITHOUT_APPROACH_S;
  return countSecondsBetween(rollout.slowSample, sample) >= delayS;
}
