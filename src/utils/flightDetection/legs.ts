import { type Contact, listContacts } from './contacts';
import type { Detection } from './detector';
import { listFlownPeriods } from './flownPeriods';
import { buildGroundModel } from './ground';
import { findOffBlocksMs, findOnBlocksMs, listMovements } from './movements';
import type { Sample } from './samples';
import type { AirfieldSite } from './sites';

/** One logbook entry: from a parking place to the next, with any circuits on the way. */
export interface Leg {
  /** Off blocks, or the start of the recorded part if `takeoff` is null. */
  startMs: number;
  /** On blocks, or the end of the recorded part if `landing` is null. */
  endMs: number;
  /** The first take-off. Null if it was not recorded. */
  takeoff: Sample | null;
  contacts: Contact[];
  /** The last landing. Null if it has not been recorded. */
  landing: Sample | null;
  /** No flight was detected, so `takeoff` and `landing` are only where it began and ended. */
  isAssumed?: boolean;
}

export function listLegs(detection: Detection, airfields: AirfieldSite[]): Leg[] {
  const periods = listFlownPeriods(detection, airfields);
  const movements = listMovements(detection.movements);
  const ground = buildGroundModel(detection, airfields);
  const legs: Leg[] = [];
  let openLeg: Pick<Leg, 'startMs' | 'takeoff' | 'contacts'> | null = null;

  for (const [index, period] of periods.entries()) {
    const { takeoff, rollout } = period;
    openLeg ??= {
      startMs: findOffBlocksMs(
        movements,
        takeoff.sample.timestampMs,
        legs.at(-1)?.endMs ?? -Infinity,
      ),
      takeoff: takeoff.isObserved ? takeoff.sample : null,
      contacts: [],
    };
    openLeg.contacts.push(...listContacts(period, ground));

    const hasLanded =
      rollout !== null && (rollout.hasApproach || period !== detection.currentPeriod);
    if (!hasLanded) {
      const endMs = (detection.filter.sample ?? takeoff.sample).timestampMs;
      return [...legs, { ...openLeg, endMs, landing: null }];
    }
    const nextTakeoffMs = periods[index + 1]?.takeoff.sample.timestampMs ?? Infinity;
    const endMs = findOnBlocksMs(movements, rollout.sample.timestampMs, nextTakeoffMs);
    if (endMs === null) {
      openLeg.contacts.push({ sample: rollout.sample, isLanding: true, isCertain: true });
    } else {
      legs.push({ ...openLeg, endMs, landing: rollout.isObserved ? rollout.sample : null });
      openLeg = null;
    }
  }
  return legs;
}

/** For a flight that was not detected: from the first movement to the last. Null without one. */
export function createAssumedLeg(detection: Detection): Leg | null {
  const movements = listMovements(detection.movements);
  const start = movements[0]?.start;
  const end = movements.at(-1)?.end;
  if (!start || !end) return null;
  return {
    startMs: start.timestampMs,
    endMs: end.timestampMs,
    takeoff: start,
    contacts: [],
    landing: end,
    isAssumed: true,
  };
}

export function listIntermediateLandings({ contacts }: Leg): Sample[] {
  return contacts.filter((contact) => contact.isLanding).map((contact) => contact.sample);
}

export function listLandings(leg: Leg): Sample[] {
  return listIntermediateLandings(leg).concat(leg.landing ?? []);
}

type LegTimes = Record<'offBlocksAt' | 'takeoffAt' | 'landingAt' | 'onBlocksAt', string | null>;

/** The times at an end of the leg that was not recorded are null. */
export function formatLegTimes(
  { startMs, takeoff, landing, endMs, isAssumed }: Leg,
  formatInstant: (timestampMs: number) => string,
): LegTimes {
  return {
    offBlocksAt: takeoff && formatInstant(startMs),
    takeoffAt: takeoff && !isAssumed ? formatInstant(takeoff.timestampMs) : null,
    landingAt: landing && !isAssumed ? formatInstant(landing.timestampMs) : null,
    onBlocksAt: landing && formatInstant(endMs),
  };
}
