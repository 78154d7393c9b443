import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { useRecords } from '../../../state/logbook/records';
import {
  queueCharge,
  useCharge,
  useCharges,
  useChargeStatus,
  useLinkedEntries,
} from '../../../state/syndicates/charges';
import { useAircraftSyndicate } from '../../../state/syndicates/syndicates';
import type { Flight } from '../../../utils/logbook/records';
import {
  applyCharge,
  deductCreditFromFuel,
  estimateCharge,
} from '../../../utils/syndicates/charges';
import {
  getDefaultLinkTarget,
  type LinkTarget,
  listDayCharges,
  NEW_CHARGE,
  NO_CHARGE,
} from '../../../utils/syndicates/logbookLinks';
import { collectReadings } from '../../../utils/syndicates/readingsForm';
import type { Charge, Syndicate } from '../../../utils/syndicates/types';
import { type ReadingsForm, useReadingsForm } from '../flights/useReadingsForm';

interface LinkChoice {
  /** Undefined if there is no choice to make: the aircraft is not shared, or the link is final. */
  syndicate: Syndicate | undefined;
  /** The ID under which NEW_CHARGE is queued. */
  newChargeId: string;
  dayCharges: Charge[];
  target: LinkTarget;
  selectTarget(target: LinkTarget): void;
}

export interface SyndicateLink extends LinkChoice {
  form: ReadingsForm;
  /** The charge that the entry will refer to. Undefined until it is known. */
  charge: Charge | undefined;
  /** The entry with its share of `charge`. */
  flight: Flight;
  /** True if the syndicate, not the logbook form, supplies the readings, rate and fuel. */
  isLinked: boolean;
  isDirty: boolean;
  /** Shows any errors in the readings, and resolves to whether the entry can be saved. */
  validateReadings(): Promise<boolean>;
  /** Queues a new charge, then passes the linked entry to `saveFlight`. */
  saveLinkedFlight(saveFlight: (flight: Flight) => Promise<void>): Promise<void>;
}

function useLinkChoice(entry: Flight, initialFlight: Flight, isNew: boolean): LinkChoice {
  const flights = useRecords('flight');
  const charges = useCharges();
  const syndicate = useAircraftSyndicate(entry.registration);
  const isSameAircraft = entry.registration === initialFlight.registration;
  const linkedId = isSameAircraft ? initialFlight.syndicateFlightId : null;
  const isVoid = useCharge(linkedId)?.isVoid;
  const isUnsent = useChargeStatus(linkedId) !== 'sent';
  // Fixed on mount, so that a background sync or the save itself does not change the open form.
  const [initial] = useState(() => ({ isNew, isUnsent, unusedId: randomUUID() }));
  const [selectedTarget, selectTarget] = useState<LinkTarget>();

  const unsentId = initial.isUnsent ? linkedId : null;
  const newChargeId = unsentId ?? initial.unusedId;
  const isFinal = linkedId !== null && unsentId === null && !isVoid;
  if (!syndicate || isFinal) {
    const target = linkedId === null || isVoid ? NO_CHARGE : linkedId;
    return { syndicate: undefined, newChargeId, dayCharges: [], target, selectTarget };
  }

  const dayCharges = listDayCharges(charges, syndicate, entry.date).filter(
    ({ id }) => id !== newChargeId,
  );
  const targets = [NEW_CHARGE, NO_CHARGE, ...dayCharges.map(({ id }) => id)];
  let target = targets.find((option) => option === selectedTarget);
  if (linkedId !== null) target ??= isVoid ? NO_CHARGE : NEW_CHARGE;
  target ??= getDefaultLinkTarget(entry, { isNew: initial.isNew, dayCharges, flights });
  return { syndicate, newChargeId, dayCharges, target, selectTarget };
}

/** The syndicate's part of the logbook form. `entry` is the flight as typed so far. */
export function useSyndicateLink(
  entry: Flight,
  initialFlight: Flight,
  isNew: boolean,
): SyndicateLink {
  const choice = useLinkChoice(entry, initialFlight, isNew);
  const { syndicate, newChargeId, dayCharges, target } = choice;
  const initialCharge = useCharge(initialFlight.syndicateFlightId);
  const form = useReadingsForm(initialCharge ?? collectReadings([initialFlight]), dayCharges);
  const needsReadings = syndicate !== undefined && target === NEW_CHARGE;
  const estimate =
    needsReadings && form.readings
      ? estimateCharge(syndicate, { ...form.readings, id: newChargeId, date: entry.date })
      : undefined;
  const charge = useCharge(target) ?? estimate;
  const otherLegs = useLinkedEntries(charge?.id ?? null).filter(({ id }) => id !== entry.id);

  function buildFlight(): Flight {
    if (charge) return applyCharge(entry, [entry, ...otherLegs], charge);
    if (needsReadings) {
      return { ...entry, rateBasis: syndicate.meterKind, aircraftCostGbp: null, fuelCostGbp: null };
    }
    return target === NO_CHARGE ? { ...entry, syndicateFlightId: null } : entry;
  }

  const flight = buildFlight();
  return {
    ...choice,
    form,
    charge,
    flight,
    isLinked: needsReadings || charge !== undefined,
    isDirty: form.formState.isDirty,
    async validateReadings() {
      if (!needsReadings) return true;
      await form.handleSubmit(() => undefined)();
      return estimate !== undefined;
    },
    async saveLinkedFlight(saveFlight) {
      if (estimate) await queueCharge(estimate);
      await saveFlight(deductCreditFromFuel(flight));
    },
  };
}
