import type { AirbornePeriod } from './airbornePeriods';
import { computeHeightAboveGroundM, type GroundModel } from './ground';
import type { Sample } from './samples';
import type { LowPoint } from './touchdowns';

// GPS altitude drifts during a flight, and runways slope.
const RUNWAY_HEIGHT_M = 10;
const DRIFTED_RUNWAY_HEIGHT_M = 25;
const GO_AROUND_HEIGHT_M = 40;
// Heights above the departure at which ground of unknown elevation is likely, and possible.
const LIKELY_TERRAIN_HEIGHT_M = 120;
const POSSIBLE_TERRAIN_HEIGHT_M = 400;

/** A moment between a leg's first take-off and its last landing when the wheels may have touched. */
export interface Contact {
  sample: Sample;
  /** A best guess unless `isCertain`. */
  isLanding: boolean;
  isCertain: boolean;
}

function classifyOverKnownGround(
  { sample, hasLevelled, hasSlowed }: LowPoint,
  heightM: number,
): Contact | null {
  if (heightM > GO_AROUND_HEIGHT_M) return null;
  const isCertain = hasLevelled && hasSlowed && heightM <= DRIFTED_RUNWAY_HEIGHT_M;
  return { sample, isCertain, isLanding: isCertain || heightM <= RUNWAY_HEIGHT_M };
}

function classifyOverUnknownGround(
  { sample, hasLevelled, hasSlowed }: LowPoint,
  heightAboveDepartureM: number,
): Contact | null {
  const hasGroundRoll = hasLevelled && hasSlowed;
  const isLow = heightAboveDepartureM <= LIKELY_TERRAIN_HEIGHT_M;
  const isPossible = isLow || (hasGroundRoll && heightAboveDepartureM <= POSSIBLE_TERRAIN_HEIGHT_M);
  return isPossible ? { sample, isCertain: false, isLanding: hasGroundRoll && isLow } : null;
}

export function listContacts(
  { lowPoints, takeoff }: AirbornePeriod,
  ground: GroundModel,
): Contact[] {
  return lowPoints
    .map((lowPoint) => {
      const heightM = computeHeightAboveGroundM(ground, lowPoint.sample);
      return heightM === null
        ? classifyOverUnknownGround(lowPoint, lowPoint.sample.altitudeM - takeoff.sample.altitudeM)
        : classifyOverKnownGround(lowPoint, heightM);
    })
    .filter((contact) => contact !== null);
}
