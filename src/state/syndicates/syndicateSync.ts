import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { listUnsentCharges, useUnsentCharges } from './charges';
import { CHARGE_SYNC_KEY, SYNDICATES_KEY } from './mutations';
import { useSyndicatesQuery } from './syndicates';
import { createStoreWriter, useSyndicateStore } from './syndicateStore';
import { hasErrorCode } from '../../utils/api/errors';
import type { Charge } from '../../utils/syndicates/types';
import { createTaskQueue } from '../../utils/taskQueue';
import { useIsSignedIn } from '../account/profile';
import { type ApiClient, readData } from '../api/client';
import { readAllPages } from '../api/pages';
import { useRefetchOnEvent } from '../realtime/socketEvents';
import type { Runtime } from '../runtime';
import { useRuntime } from '../runtimeContext';

const SYNC_INTERVAL_MS = 15 * 60_000;
const RETRY_INTERVAL_MS = 30_000;

// Syncs run one at a time, so that an older list of charges never replaces a newer one.
const enqueueSync = createTaskQueue();

/** Resolves to the server's charge, or to null if the server refuses the flight. */
async function sendCharge(api: ApiClient, charge: Charge): Promise<Charge | null> {
  const { id, date, meterStart, meterEnd, airframeHours, fuelLitres, fuelPaidGbp } = charge;
  try {
    return await readData(
      api.POST('/syndicates/{syndicateId}/flights', {
        params: { path: { syndicateId: charge.syndicateId } },
        body: { id, date, meterStart, meterEnd, airframeHours, fuelLitres, fuelPaidGbp },
      }),
    );
  } catch (error) {
    if (hasErrorCode(error, 'invalid', 'not_found')) return null;
    throw error;
  }
}

export function getUnsentCharges({ logbook }: Runtime): Charge[] {
  const { queuedCharges } = useSyndicateStore.getState();
  return listUnsentCharges(queuedCharges, logbook.getRecords('flight'));
}

/** A refused charge stays queued and does not hold up the others. */
export async function sendUnsentCharges(runtime: Runtime): Promise<void> {
  const writeStore = createStoreWriter(runtime);
  const rejectedIds: string[] = [];
  for (const estimate of getUnsentCharges(runtime)) {
    const charge = await sendCharge(runtime.api, estimate);
    if (!charge) {
      rejectedIds.push(estimate.id);
      continue;
    }
    const { charges, queuedCharges } = useSyndicateStore.getState();
    writeStore({
      charges: [charge, ...charges.filter(({ id }) => id !== charge.id)],
      // An edit made during the request differs from `estimate`, and so stays queued.
      queuedCharges: queuedCharges.filter(
        (queued) => JSON.stringify(queued) !== JSON.stringify(estimate),
      ),
    });
    void runtime.queryClient.invalidateQueries({ queryKey: SYNDICATES_KEY });
  }
  writeStore({ rejectedIds });
}

export async function syncCharges(runtime: Runtime): Promise<null> {
  const writeStore = createStoreWriter(runtime);
  await sendUnsentCharges(runtime);
  const charges = await readAllPages((query) =>
    runtime.api.GET('/syndicate-charges', { params: { query } }),
  );
  writeStore({ charges });
  return null;
}

/** Syncs on mount, on reconnection, on returning to the foreground and at an interval. */
export function useChargeSyncQuery(): UseQueryResult<null> {
  const runtime = useRuntime();
  return useQuery({
    queryKey: CHARGE_SYNC_KEY,
    enabled: useIsSignedIn(),
    queryFn: () => enqueueSync(() => syncCharges(runtime)),
    refetchInterval: ({ state }) => (state.error ? RETRY_INTERVAL_MS : SYNC_INTERVAL_MS),
  });
}

/** Keeps the stored syndicates and charges current, and sends each logged flight at once. */
export function useSyndicateSync(): void {
  const { queryClient } = useRuntime();
  const unsentCharges = useUnsentCharges();
  useSyndicatesQuery();
  useChargeSyncQuery();
  useRefetchOnEvent('syndicatesChanged', SYNDICATES_KEY);
  useRefetchOnEvent('syndicatesChanged', CHARGE_SYNC_KEY);
  useEffect(() => {
    if (unsentCharges.length === 0) return;
    // A sync in progress may have missed this charge, so it must not absorb the refetch.
    void queryClient
      .cancelQueries({ queryKey: CHARGE_SYNC_KEY })
      .then(() => queryClient.invalidateQueries({ queryKey: CHARGE_SYNC_KEY }));
  }, [queryClient, unsentCharges]);
}
