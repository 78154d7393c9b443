import { type QueryClient, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { z } from 'zod';
import { create } from 'zustand';

import { chunkedStorage } from './chunkedStorage';
import type { Airfield } from '../../utils/airfields/types';
import { readData } from '../api/client';
import { createPersistedStore } from '../persistedStore';
import type { Runtime } from '../runtime';
import { useRuntime } from '../runtimeContext';

export const GUIDE_KEY = ['airfieldGuide'];
const SYNC_INTERVAL_MS = 5 * 60_000;

const publicGuide = createPersistedStore({
  key: 'publicAirfields',
  scope: 'device',
  storage: chunkedStorage,
  schema: z.object({ version: z.number(), airfields: z.array(z.custom<Airfield>()) }),
  initialState: { version: 0, airfields: [] },
});

const privateGuide = createPersistedStore({
  key: 'privateAirfields',
  scope: 'account',
  schema: z.object({ digest: z.string(), airfields: z.array(z.custom<Airfield>()) }),
  initialState: { digest: '', airfields: [] },
});

const lastSync = createPersistedStore({
  key: 'lastGuideSync',
  scope: 'device',
  schema: z.object({ timestampMs: z.number() }),
  initialState: { timestampMs: 0 },
});

interface Guide {
  airfields: Airfield[];
  airfieldsById: Map<string, Airfield>;
}

function combineGuides(): Guide {
  const stored = [...publicGuide.getState().airfields, ...privateGuide.getState().airfields];
  const airfieldsById = new Map(stored.map((airfield) => [airfield.id, airfield]));
  return { airfields: [...airfieldsById.values()], airfieldsById };
}

const useGuide = create(combineGuides);
publicGuide.subscribe(() => useGuide.setState(combineGuides));
privateGuide.subscribe(() => useGuide.setState(combineGuides));

async function syncPublicGuide({ api }: Runtime, signal?: AbortSignal): Promise<void> {
  const stored = publicGuide.getState();
  const { version, isComplete, airfields, removedIds } = await readData(
    api.GET('/airfields', { params: { query: { sinceVersion: stored.version } } }),
  );
  if (version === stored.version || signal?.aborted) return;
  const outdatedIds = new Set([...removedIds, ...airfields.map(({ id }) => id)]);
  const unchanged = isComplete ? [] : stored.airfields.filter(({ id }) => !outdatedIds.has(id));
  publicGuide.setState({ version, airfields: [...unchanged, ...airfields] });
}

async function syncPrivateGuide({ api, session }: Runtime, signal?: AbortSignal): Promise<void> {
  const userId = session.getCredentials()?.profile.id;
  if (!userId) return;
  const query = { digest: privateGuide.getState().digest };
  const { digest, airfields } = await readData(
    api.GET('/airfields/private', { params: { query } }),
  );
  // The response can arrive after a sign-out.
  if (airfields && !signal?.aborted && session.getCredentials()?.profile.id === userId) {
    privateGuide.setState({ digest, airfields });
  }
}

/** A newer sync aborts `signal`, so that a slow response never replaces a later one. */
export async function syncGuide(runtime: Runtime, signal?: AbortSignal): Promise<null> {
  await Promise.all([syncPublicGuide(runtime, signal), syncPrivateGuide(runtime, signal)]);
  lastSync.setState({ timestampMs: Date.now() });
  return null;
}

/** Syncs when a caller mounts, on reconnection, on returning to the foreground and at an interval. */
export function useGuideSyncQuery(): UseQueryResult<null> {
  const runtime = useRuntime();
  return useQuery({
    queryKey: GUIDE_KEY,
    queryFn: ({ signal }) => syncGuide(runtime, signal),
    refetchInterval: SYNC_INTERVAL_MS,
    // The stored guide counts as the query's data, so the offline banner shows its age.
    initialData: () => (lastSync.getState().timestampMs === 0 ? undefined : null),
    initialDataUpdatedAt: () => lastSync.getState().timestampMs,
    refetchOnMount: 'always',
  });
}

/** Call it after a request that changes an airfield. Resolves when the sync has finished. */
export function refreshGuide(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: GUIDE_KEY });
}

/** Every airfield stored on the phone. The list keeps its identity until the guide changes. */
export function useAirfields(): Airfield[] {
  return useGuide((guide) => guide.airfields);
}

export function useAirfield(airfieldId: string | null | undefined): Airfield | undefined {
  return useGuide((guide) => guide.airfieldsById.get(airfieldId ?? ''));
}

/** Omits the IDs that are not in the guide. */
export function useAirfieldsById(airfieldIds: string[]): Airfield[] {
  const airfieldsById = useGuide((guide) => guide.airfieldsById);
  return useMemo(
    () => airfieldIds.flatMap((id) => airfieldsById.get(id) ?? []),
    [airfieldIds, airfieldsById],
  );
}
