import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { z } from 'zod';

import type { Airfield } from '../../utils/airfields/types';
import { type ApiClient, readData } from '../api/client';
import { createPersistedStore } from '../persistedStore';
import { useRuntime } from '../runtimeContext';

const useGuide = createPersistedStore({
  key: 'airfieldGuide',
  scope: 'device',
  schema: z.object({ version: z.number(), airfields: z.array(z.custom<Airfield>()) }),
  initialState: { version: 0, airfields: [] },
});

async function syncGuide(api: ApiClient): Promise<number> {
  const stored = useGuide.getState();
  const { version, airfields, removedIds } = await readData(
    api.GET('/airfields', { params: { query: { sinceVersion: stored.version } } }),
  );
  if (version !== stored.version) {
    const outdatedIds = new Set([...removedIds, ...airfields.map(({ id }) => id)]);
    const unchanged = stored.airfields.filter(({ id }) => !outdatedIds.has(id));
    useGuide.setState({ version, airfields: [...unchanged, ...airfields] });
  }
  return version;
}

export function useGuideSyncQuery(): UseQueryResult<number> {
  const { api } = useRuntime();
  return useQuery({ queryKey: ['airfieldGuide'], queryFn: () => syncGuide(api) });
}

/** Every airfield stored on the phone. */
export function useAirfields(): Airfield[] {
  return useGuide((guide) => guide.airfields);
}

export function useAirfield(airfieldId: string | null | undefined): Airfield | undefined {
  return useGuide((guide) => guide.airfields.find(({ id }) => id === airfieldId));
}
