/** What the running screen shows. */

import { type Detection, INITIAL_DETECTION, reduceFix } from './detector';
import { buildGroundModel, computeAltitudeOffsetM } from './ground';
import { type Leg, listLandings, listLegs } from './legs';
import { MAX_TAXI_SPEED_MPS } from './limits';
import { findOffBlocksMs, isMoving, listMovements } from './movements';
import { countSecondsBetween, isUsableFix, type Sample } from './samples';
import type { AirfieldSite } from './sites';
import { METRES_PER_FOOT } from '../format/units';
import type { Fix } from '../geo/fixes';

const MAX_TRAIL_LENGTH = 600;
const INITIAL_TRAIL_INTERVAL_MS = 4000;
const MAX_FIRST_FIX_AGE_S = 120;

/** The track so far. Its interval doubles whenever it outgrows MAX_TRAIL_LENGTH. */
interface Trail {
  samples: Sample[];
  intervalMs: number;
}

export interface Progress {
  detection: Detection;
  trail: Trail;
  lastFix: Fix | null;
}

export const INITIAL_PROGRESS: Progress = {
  detection: INITIAL_DETECTION,
  trail: { samples: [], intervalMs: INITIAL_TRAIL_INTERVAL_MS },
  lastFix: null,
};

function extendTrail(trail: Trail, sample: Sample | null): Trail {
  const { samples, intervalMs } = trail;
  const nextMs = (samples.at(-1)?.timestampMs ?? -Infinity) + intervalMs;
  if (!sample || sample.timestampMs < nextMs) return trail;
  if (samples.length < MAX_TRAIL_LENGTH) return { samples: [...samples, sample], intervalMs };
  return {
    samples: [...samples.filter((_, index) => index % 2 === 0), sample],
    intervalMs: intervalMs * 2,
  };
}

/** The first fix after a start can be a cached one, from wherever the phone was last used. */
function hasOnlyCachedFix({ trail, lastFix }: Progress, nextFix: Fix): boolean {
  return (
    trail.samples.length <= 1 &&
    lastFix !== null &&
    countSecondsBetween(lastFix, nextFix) > MAX_FIRST_FIX_AGE_S
  );
}

export function advanceProgress(previous: Progress, fix: Fix): Progress {
  const progress = hasOnlyCachedFix(previous, fix) ? INITIAL_PROGRESS : previous;
  const detection = reduceFix(progress.detection, fix);
  const isLatest =
    isUsableFix(fix) && fix.timestampMs > (progress.lastFix?.timestampMs ?? -Infinity);
  return {
    detection,
    trail: extendTrail(progress.trail, detection.filter.sample),
    lastFix: isLatest ? fix : progress.lastFix,
  };
}

export type FlightPhase = 'parked' | 'taxiing' | 'holding' | 'departing' | 'airborne' | 'landed';

interface Stage {
  phase: FlightPhase;
  /** Off blocks. Null before the aircraft moves. */
  startMs: number | null;
  /** On blocks. Null while the flight time is running. */
  endMs: number | null;
  /** Null before its take-off. */
  leg: Leg | null;
}

export interface FlightStatus extends Stage {
  landingCount: number;
  /** Above sea level if the receiver has been calibrated at a known airfield. */
  altitudeFt: number | null;
}

const PARKED_STAGE: Stage = { phase: 'parked', startMs: null, endMs: null, leg: null };

/** A take-off is `departing` until its climb confirms it. */
function findPhaseBeforeTakeoff(sample: Sample): FlightPhase {
  if (sample.speedMps > MAX_TAXI_SPEED_MPS) return 'departing';
  return isMoving(sample) ? 'taxiing' : 'holding';
}

function findStage(detection: Detection, sample: Sample, leg: Leg | null): Stage {
  if (leg?.endMs === sample.timestampMs) {
    const phase = !leg.landing && detection.currentPeriod ? 'airborne' : 'taxiing';
    return { phase, startMs: leg.startMs, endMs: null, leg };
  }
  const movements = listMovements(detection.movements);
  const startMs = findOffBlocksMs(movements, sample.timestampMs, leg?.endMs ?? -Infinity);
  if (startMs < sample.timestampMs)
    return { phase: findPhaseBeforeTakeoff(sample), startMs, endMs: null, leg: null };
  return leg ? { phase: 'landed', startMs: leg.startMs, endMs: leg.endMs, leg } : PARKED_STAGE;
}

export function computeFlightStatus(
  { detection, trail }: Progress,
  airfields: AirfieldSite[],
): FlightStatus {
  const { sample } = detection.filter;
  if (!sample) return { ...PARKED_STAGE, landingCount: 0, altitudeFt: null };
  const legs = listLegs(detection, airfields);
  const stage = findStage(detection, sample, legs.at(-1) ?? null);
  const offsetM =
    legs.length > 0
      ? buildGroundModel(detection, airfields).altitudeOffsetM
      : computeAltitudeOffsetM(
          airfields,
          trail.samples.filter(({ speedMps }) => speedMps < MAX_TAXI_SPEED_MPS).slice(-1),
        );
  return {
    ...stage,
    landingCount: stage.leg ? listLandings(stage.leg).length : 0,
    altitudeFt: (sample.altitudeM - (offsetM ?? 0)) / METRES_PER_FOOT,
  };
}
