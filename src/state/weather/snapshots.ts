import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { z } from 'zod';

import { MS_PER_MINUTE } from '../../utils/time/plainDates';
import type { WeatherSnapshot } from '../../utils/weather/types';
import { chunkedStorage } from '../airfields/chunkedStorage';
import { readData } from '../api/client';
import { createPersistedStore } from '../persistedStore';
import { useRuntime } from '../runtimeContext';

const REFRESH_INTERVAL_MS = 2 * MS_PER_MINUTE;
// A snapshot is 13 to 25 kB, and AsyncStorage on Android holds 6 MB in all.
const MAX_STORED_COUNT = 50;

const useSnapshotStore = createPersistedStore({
  key: 'weatherSnapshots',
  scope: 'account',
  storage: chunkedStorage,
  schema: z.object({
    entries: z.array(
      z.object({
        airfieldId: z.string(),
        receivedAtMs: z.number(),
        snapshot: z.custom<WeatherSnapshot>(),
      }),
    ),
  }),
  initialState: { entries: [] },
});

function storeSnapshot(airfieldId: string, snapshot: WeatherSnapshot): void {
  const others = useSnapshotStore
    .getState()
    .entries.filter((entry) => entry.airfieldId !== airfieldId);
  const entry = { airfieldId, receivedAtMs: Date.now(), snapshot };
  useSnapshotStore.setState({ entries: [entry, ...others].slice(0, MAX_STORED_COUNT) });
}

/** Starts from the stored snapshot. It refreshes only while `isActive`. */
export function useWeatherQuery(
  airfieldId: string,
  isActive = true,
): UseQueryResult<WeatherSnapshot> {
  const { api } = useRuntime();
  const stored = useSnapshotStore(({ entries }) =>
    entries.find((entry) => entry.airfieldId === airfieldId),
  );
  return useQuery({
    queryKey: ['weather', airfieldId],
    queryFn: async ({ signal }) => {
      const params = { path: { airfieldId } };
      const snapshot = await readData(api.GET('/weather/{airfieldId}', { params }));
      // Signing out aborts the query.
      if (!signal.aborted) storeSnapshot(airfieldId, snapshot);
      return snapshot;
    },
    initialData: stored?.snapshot,
    initialDataUpdatedAt: stored?.receivedAtMs,
    enabled: isActive,
    refetchInterval: REFRESH_INTERVAL_MS,
  });
}
