import { type Contact, listContacts } from './contacts';
import { type Detection, listFlownPeriods } from './detector';
import { type AirfieldSite, buildGroundModel } from './ground';
import { findOffBlocksMs, findOnBlocksMs, listMovements } from './movements';
import type { Sample } from './samples';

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
}

export function listLegs(detection: Detection, airfields: AirfieldSite[]): Leg[] {
  const periods = listFlownPeriods(detection);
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

export function listIntermediateLandings({ contacts }: Leg): Sample[] {
  return contacts.filter((contact) => contact.isLanding).map((contact) => contact.sample);
}

export function listLandings(leg: Leg): Sample[] {
  return listIntermediateLandings(leg).concat(leg.landing ?? []);
}

type LegTimes = Record<'offBlocksAt' | 'takeoffAt' | 'landingAt' | 'onBlocksAt', string | null>;

/** The times at an end of the leg that was not recorded are null. */
export function formatLegTimes(
  { startMs, takeoff, landing, endMs }: Leg,
  formatInstant: (timestampMs: number) => string,
): LegTimes {
  return {
    offBlocksAt: takeoff && formatInstant(startMs),
    takeoffAt: takeoff && formatInstant(takeoff.timestampMs),
    landingAt: landing && formatInstant(landing.timestampMs),
    onBlocksAt: landing && formatInstant(endMs),
  };
}
