import { useMemo } from 'react';

import { useSyndicateStore } from './syndicateStore';
import { removeDuplicates } from '../../utils/collections';
import type { Flight } from '../../utils/logbook/records';
import { applyCharge, applyCharges, collectLinkedChargeIds } from '../../utils/syndicates/charges';
import type { Charge } from '../../utils/syndicates/types';
import { useRecords } from '../logbook/records';

/**
 * Stores `charge` for sending. Await it before saving the entries that refer to it: it is sent
 * only once one exists, so a failed or interrupted save never bills a flight or loses its charge.
 */
export async function queueCharge(charge: Charge): Promise<void> {
  // With the persist middleware, `setState` returns the promise of its storage write.
  await useSyndicateStore.setState(({ queuedCharges }) => ({
    queuedCharges: [...queuedCharges.filter(({ id }) => id !== charge.id), charge],
  }));
}

export function listUnsentCharges(queuedCharges: Charge[], flights: Flight[]): Charge[] {
  const linkedIds = collectLinkedChargeIds(flights);
  return queuedCharges.filter(({ id }) => linkedIds.has(id));
}

export function useUnsentCharges(): Charge[] {
  const queuedCharges = useSyndicateStore((state) => state.queuedCharges);
  const flights = useRecords('flight');
  return useMemo(() => listUnsentCharges(queuedCharges, flights), [queuedCharges, flights]);
}

/** All of the user's charges, with an estimate for each that has not been sent. */
export function useCharges(): Charge[] {
  const charges = useSyndicateStore((state) => state.charges);
  const unsentCharges = useUnsentCharges();
  return useMemo(
    () => removeDuplicates([...unsentCharges, ...charges], ({ id }) => id),
    [unsentCharges, charges],
  );
}

export function useChargeStatus(chargeId: string | null): 'sent' | 'pending' | 'rejected' {
  return useSyndicateStore(({ queuedCharges, rejectedIds }) => {
    const queued = queuedCharges.find(({ id }) => id === chargeId);
    if (!queued) return 'sent';
    return rejectedIds.includes(queued.id) ? 'rejected' : 'pending';
  });
}

export function useCharge(chargeId: string | null): Charge | undefined {
  return useSyndicateStore(({ queuedCharges, charges }) =>
    [...queuedCharges, ...charges].find(({ id }) => id === chargeId),
  );
}

/** The logbook entries that refer to `chargeId`, oldest first. */
export function useLinkedEntries(chargeId: string | null): Flight[] {
  const flights = useRecords('flight');
  return useMemo(
    () =>
      chargeId ? flights.filter((flight) => flight.syndicateFlightId === chargeId).reverse() : [],
    [flights, chargeId],
  );
}

/** The logbook's flights with their current syndicate costs. For display; never save them. */
export function useChargedFlights(): Flight[] {
  const flights = useRecords('flight');
  const charges = useCharges();
  return useMemo(() => applyCharges(flights, charges), [flights, charges]);
}

/** Like `useChargedFlights`, for one saved flight. */
export function useChargedFlight(flight: Flight): Flight {
  const charge = useCharge(flight.syndicateFlightId);
  const legs = useLinkedEntries(flight.syndicateFlightId);
  return charge ? applyCharge(flight, legs, charge) : flight;
}
