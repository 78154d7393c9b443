/** What is known about the ground's height, in the receiver's own datum. */

import type { Detection } from './detector';
import { listFlownPeriods } from './flownPeriods';
import type { Sample } from './samples';
import { type AirfieldSite, findSiteAt } from './sites';
import { METRES_PER_FOOT } from '../format/units';

export interface GroundModel {
  airfields: AirfieldSite[];
  /** The recording's own take-offs and full stops. */
  runwaySamples: Sample[];
  /** The receiver's altitude minus the altitude above sea level. Null until it is calibrated. */
  altitudeOffsetM: number | null;
}

// The running screen asks about every earlier low point after each fix.
const heightCache = new WeakMap<Sample, { airfields: AirfieldSite[]; heightM: number | null }>();

function computeHeightAboveAirfieldM(airfields: AirfieldSite[], sample: Sample): number | null {
  const cached = heightCache.get(sample);
  if (cached?.airfields === airfields) return cached.heightM;
  const elevationFt = findSiteAt(airfields, sample)?.elevationFt ?? null;
  const heightM = elevationFt === null ? null : sample.altitudeM - elevationFt * METRES_PER_FOOT;
  heightCache.set(sample, { airfields, heightM });
  return heightM;
}

/** Calibrates on the first of `groundSamples` that is at an airfield of known elevation. */
export function computeAltitudeOffsetM(
  airfields: AirfieldSite[],
  groundSamples: Sample[],
): number | null {
  for (const sample of groundSamples) {
    const offsetM = computeHeightAboveAirfieldM(airfields, sample);
    if (offsetM !== null) return offsetM;
  }
  return null;
}

export function buildGroundModel(detection: Detection, airfields: AirfieldSite[]): GroundModel {
  const runwaySamples = listFlownPeriods(detection, airfields)
    .flatMap(({ takeoff, rollout }) => [takeoff, rollout])
    .flatMap((event) => (event?.isObserved ? [event.sample] : []));
  return {
    airfields,
    runwaySamples,
    altitudeOffsetM: computeAltitudeOffsetM(airfields, runwaySamples),
  };
}

/** Null where the ground's height is unknown. */
export function computeHeightAboveGroundM(ground: GroundModel, sample: Sample): number | null {
  const runwaySample = findSiteAt(ground.runwaySamples, sample);
  if (runwaySample) return sample.altitudeM - runwaySample.altitudeM;
  const heightM = computeHeightAboveAirfieldM(ground.airfields, sample);
  return heightM === null || ground.altitudeOffsetM === null
    ? null
    : heightM - ground.altitudeOffsetM;
}
