/** The home, favourite, recent and operated airfields. Changes apply at once and sync later. */

import { type QueryClient, useQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { z } from 'zod';

import { useAirfield, useAirfieldsById } from './guide';
import { sortByName } from '../../utils/airfields/names';
import type { Airfield } from '../../utils/airfields/types';
import { createTaskQueue } from '../../utils/taskQueue';
import { useIsSignedIn } from '../account/profile';
import { readData } from '../api/client';
import { createPersistedStore } from '../persistedStore';
import type { Runtime } from '../runtime';
import { useRuntime } from '../runtimeContext';

const QUERY_KEY = ['myAirfields'];
const MAX_RECENT_COUNT = 5;

const idsSchema = z.array(z.string());

const useMyAirfields = createPersistedStore({
  key: 'myAirfields',
  scope: 'account',
  schema: z.object({
    homeId: z.string().nullable(),
    favouriteIds: idsSchema,
    operatedIds: idsSchema,
    recentIds: idsSchema,
    /** What changed on this phone since the last sync. */
    pending: z
      .object({ isHomeChanged: z.boolean().optional(), favouriteIds: idsSchema.optional() })
      .nullable(),
  }),
  initialState: { homeId: null, favouriteIds: [], operatedIds: [], recentIds: [], pending: null },
});

function prependId(airfieldId: string, airfieldIds: string[] = []): string[] {
  return [...new Set([airfieldId, ...airfieldIds])];
}

export function setHomeAirfield(homeId: string | null, { isGuest }: { isGuest: boolean }): void {
  // A guest's removal of their home must not remove the account's home at sign-in.
  const isHomeChanged = homeId !== null || !isGuest;
  useMyAirfields.setState(({ pending }) => ({ homeId, pending: { ...pending, isHomeChanged } }));
}

export function setFavourite(airfieldId: string, isFavourite: boolean): void {
  useMyAirfields.setState(({ favouriteIds, pending }) => ({
    favouriteIds: isFavourite
      ? prependId(airfieldId, favouriteIds)
      : favouriteIds.filter((id) => id !== airfieldId),
    pending: { ...pending, favouriteIds: prependId(airfieldId, pending?.favouriteIds) },
  }));
}

export function addRecentAirfield(airfieldId: string): void {
  useMyAirfields.setState(({ recentIds }) => ({
    recentIds: prependId(airfieldId, recentIds).slice(0, MAX_RECENT_COUNT),
  }));
}

async function exchangeChanges({ api, session }: Runtime): Promise<null> {
  const userId = session.getCredentials()?.profile.id;
  if (!userId) return null;
  const { homeId, favouriteIds, pending } = useMyAirfields.getState();
  const body = {
    homeId: pending?.isHomeChanged ? homeId : undefined,
    addedFavouriteIds: pending?.favouriteIds?.filter((id) => favouriteIds.includes(id)),
    removedFavouriteIds: pending?.favouriteIds?.filter((id) => !favouriteIds.includes(id)),
  };
  const stored = await readData(
    pending ? api.PATCH('/my-airfields', { body }) : api.GET('/my-airfields'),
  );
  // A change made during the request stays pending, and a sign-out discards the response.
  if (
    useMyAirfields.getState().pending === pending &&
    session.getCredentials()?.profile.id === userId
  ) {
    useMyAirfields.setState({ ...stored, pending: null });
  }
  return null;
}

/** Keeps the account's airfields in sync while the app is open, and pushes each change at once. */
export function useMyAirfieldsSync(): void {
  const runtime = useRuntime();
  const [enqueueSync] = useState(createTaskQueue);
  const pending = useMyAirfields((state) => state.pending);
  const { refetch } = useQuery({
    queryKey: QUERY_KEY,
    enabled: useIsSignedIn(),
    queryFn: () => enqueueSync(() => exchangeChanges(runtime)),
    // With data present, `refetch` starts a new sync instead of joining the one in progress.
    initialData: null,
  });
  useEffect(() => {
    if (pending) void refetch();
  }, [pending, refetch]);
}

export function refreshMyAirfields(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: QUERY_KEY });
}

function useSortedAirfields(airfieldIds: string[]): Airfield[] {
  const airfields = useAirfieldsById(airfieldIds);
  return useMemo(() => sortByName(airfields), [airfields]);
}

export function useHomeAirfield(): Airfield | undefined {
  return useAirfield(useMyAirfields((state) => state.homeId));
}

export function useFavouriteAirfields(): Airfield[] {
  return useSortedAirfields(useMyAirfields((state) => state.favouriteIds));
}

export function useOperatedAirfields(): Airfield[] {
  return useSortedAirfields(useMyAirfields((state) => state.operatedIds));
}

/** The most recently opened comes first. */
export function useRecentAirfields(): Airfield[] {
  return useAirfieldsById(useMyAirfields((state) => state.recentIds));
}

export function useIsOperator(airfieldId: string): boolean {
  return useOperatedAirfields().some(({ id }) => id === airfieldId);
}
