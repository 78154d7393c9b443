import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { hasErrorCode } from '../../utils/api/errors';
import { useIsSignedIn } from '../account/profile';
import { useRuntime } from '../runtimeContext';

const SYNC_INTERVAL_MS = 5 * 60_000;
const RETRY_INTERVAL_MS = 30_000;

export function isQuotaError(error: unknown): boolean {
  return hasErrorCode(error, 'record_quota_exceeded', 'track_quota_exceeded');
}

/** Syncs at launch, on reconnection, on returning to the foreground and at an interval. */
export function useLogbookSyncQuery(): UseQueryResult<null> {
  const { logbookSync } = useRuntime();
  return useQuery({
    queryKey: ['logbookSync'],
    enabled: useIsSignedIn(),
    queryFn: async () => {
      await logbookSync.syncLogbook();
      return null;
    },
    // Showing a sync's result must not start another, or a failure would loop.
    refetchOnMount: false,
    retryOnMount: false,
    refetchInterval: ({ state }) =>
      state.error && !isQuotaError(state.error) ? RETRY_INTERVAL_MS : SYNC_INTERVAL_MS,
  });
}

/** Keeps the logbook in sync while the app is open, and pushes each save at once. */
export function useAutomaticLogbookSync(): void {
  const { logbook, queryClient } = useRuntime();
  useLogbookSyncQuery();
  useEffect(
    () =>
      logbook.store.subscribe(async (state, previousState) => {
        if (state.localWriteCount <= previousState.localWriteCount) return;
        // A sync in progress may have missed this write, so it must not absorb the refetch.
        await queryClient.cancelQueries({ queryKey: ['logbookSync'] });
        await queryClient.invalidateQueries({ queryKey: ['logbookSync'] });
      }),
    [logbook, queryClient],
  );
}

/** False for a guest, and until a newly signed-in phone has the first page of its logbook. */
export function useHasPulledLogbook(): boolean {
  return useStore(useRuntime().logbook.store, (state) => state.cursor.syncEpoch !== null);
}
