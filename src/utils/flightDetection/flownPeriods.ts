/** Separates flying from driving. A car that accelerates up a hill resembles a take-off. */

import type { AirbornePeriod } from './airbornePeriods';
import type { Detection } from './detector';
import { AIRFIELD_RADIUS_NM, MAX_ROAD_CLIMB_M, MAX_ROAD_SPEED_MPS } from './limits';
import { computeDistanceM, type Sample } from './samples';
import { type AirfieldSite, findSiteAt } from './sites';
import { computeDistanceNm } from '../geo/coordinates';

const MIN_EN_ROUTE_HEIGHT_M = 100;
// Ample for an aircraft as slow as a car. A car also runs fast before its hill and after it.
const MAX_GROUND_RUN_M = 800;

function computeMaxHeightM({ takeoff, maxAltitudeM }: AirbornePeriod): number {
  return maxAltitudeM - takeoff.sample.altitudeM;
}

function exceedsRoadLimits(period: AirbornePeriod): boolean {
  return period.maxSpeedMps > MAX_ROAD_SPEED_MPS || computeMaxHeightM(period) > MAX_ROAD_CLIMB_M;
}

/** True if it descends to near the departure's altitude away from any runway. */
function followsTerrain(
  { takeoff, lowPoints }: AirbornePeriod,
  airfields: AirfieldSite[],
): boolean {
  return lowPoints.some(
    ({ sample }) =>
      sample.altitudeM <= takeoff.sample.altitudeM + MIN_EN_ROUTE_HEIGHT_M &&
      computeDistanceNm(takeoff.sample, sample) > AIRFIELD_RADIUS_NM &&
      !findSiteAt(airfields, sample),
  );
}

/** True if it turned back and ended where it began. */
function hasReturned({ takeoff, maxDistanceNm }: AirbornePeriod, landing: Sample): boolean {
  return (
    computeDistanceNm(takeoff.sample, landing) <= Math.min(AIRFIELD_RADIUS_NM, maxDistanceNm / 2)
  );
}

function isFlight(period: AirbornePeriod, airfields: AirfieldSite[]): boolean {
  const { takeoff, rollout } = period;
  if (exceedsRoadLimits(period)) return true;
  if (!rollout) return !followsTerrain(period, airfields);
  if (!rollout.hasApproach) return false;

  const isBetweenAirfields = [takeoff, rollout].every(({ sample }) =>
    findSiteAt(airfields, sample),
  );
  if (isBetweenAirfields || hasReturned(period, rollout.sample)) return true;

  const landingRunLengthM = computeDistanceM(rollout.sample, rollout.slowSample);
  const isRunway = (sample: Sample, runLengthM: number): boolean =>
    runLengthM <= MAX_GROUND_RUN_M || findSiteAt(airfields, sample) !== undefined;
  return (
    isRunway(takeoff.sample, takeoff.runLengthM ?? 0) &&
    isRunway(rollout.sample, landingRunLengthM) &&
    computeMaxHeightM(period) >= MIN_EN_ROUTE_HEIGHT_M &&
    !followsTerrain(period, airfields)
  );
}

export function listFlownPeriods(
  { completedPeriods, currentPeriod }: Detection,
  airfields: AirfieldSite[],
): AirbornePeriod[] {
  return completedPeriods
    .concat(currentPeriod ?? [])
    .filter((period) => isFlight(period, airfields));
}
