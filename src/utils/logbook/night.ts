/** UK night: from 30 minutes after sunset until 30 minutes before sunrise, at the surface. */

import { getTimes } from 'suncalc';

import type { Coordinates } from '../geo/coordinates';
import { countMinutesBetween } from '../time/clockTimes';
import { MS_PER_MINUTE } from '../time/plainDates';

const TWILIGHT_MS = 30 * MS_PER_MINUTE;

export interface NightFigures {
  nightMinutes: number;
  nightTakeoffCount: number;
  nightLandingCount: number;
}

interface FlownRoute {
  from: Coordinates;
  to: Coordinates;
  offBlocksAt: string;
  onBlocksAt: string;
  takeoffAt: string | null;
  landingAt: string | null;
  takeoffCount: number;
  landingCount: number;
}

function isSunDown(timestampMs: number, { latitude, longitude }: Coordinates): boolean {
  const { sunrise, sunset, alwaysDown } = getTimes(new Date(timestampMs), latitude, longitude);
  if (!sunrise || !sunset) return alwaysDown === true;
  return timestampMs <= sunrise.getTime() || timestampMs >= sunset.getTime();
}

export function isNight(timestampMs: number, position: Coordinates): boolean {
  return [0, -TWILIGHT_MS, TWILIGHT_MS].every((offsetMs) =>
    isSunDown(timestampMs + offsetMs, position),
  );
}

/** Assumes a straight line at constant speed, with the landings evenly spaced along it. */
export function computeNightFigures(route: FlownRoute): NightFigures {
  const { from, to, offBlocksAt, onBlocksAt } = route;

  /** Splits the interval into `stepCount` steps and tests each at `phase`: 0 its start, 1 its end. */
  function countNightSteps(
    startAt: string,
    endAt: string,
    stepCount: number,
    phase: number,
  ): number {
    const startMs = Date.parse(startAt);
    const durationMs = Date.parse(endAt) - startMs;
    return Array.from({ length: stepCount }, (_, index) => (index + phase) / stepCount).filter(
      (fraction) =>
        isNight(startMs + durationMs * fraction, {
          latitude: from.latitude + (to.latitude - from.latitude) * fraction,
          longitude: from.longitude + (to.longitude - from.longitude) * fraction,
        }),
    ).length;
  }

  const takeoffAt = route.takeoffAt ?? offBlocksAt;
  const landingAt = route.landingAt ?? onBlocksAt;
  return {
    nightMinutes: countNightSteps(
      offBlocksAt,
      onBlocksAt,
      countMinutesBetween(offBlocksAt, onBlocksAt),
      0.5,
    ),
    nightTakeoffCount: countNightSteps(takeoffAt, landingAt, route.takeoffCount, 0),
    nightLandingCount: countNightSteps(takeoffAt, landingAt, route.landingCount, 1),
  };
}
