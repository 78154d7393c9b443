import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import {
  applyPositionEvent,
  pickLatestPosition,
  type Position,
} from '../../utils/positions/positions';
import { type ApiClient, readData } from '../api/client';
import { useSocketEvent } from '../realtime/socketEvents';
import { useRuntime } from '../runtimeContext';

/** Covers a socket that has died unnoticed, and makes a loss of signal visible. */
export const LIVE_REFETCH_INTERVAL_MS = 30_000;

/** The positions on the map of a Fly-Out or an airfield. They are never stored on the phone. */
export function useLivePositionsQuery(
  mapId: string,
  requestPositions: (api: ApiClient) => Promise<{ data?: Position[] }>,
): UseQueryResult<Position[]> {
  const { api, queryClient } = useRuntime();
  const queryKey = ['positions', mapId];
  const query = useQuery({
    queryKey,
    queryFn: async () => {
      const positions = await readData(requestPositions(api));
      // An event can overtake the response.
      const known = queryClient.getQueryData<Position[]>(queryKey) ?? [];
      return positions.map((position) => pickLatestPosition(position, known));
    },
    refetchInterval: LIVE_REFETCH_INTERVAL_MS,
  });

  useSocketEvent('ready', () => query.refetch());
  useSocketEvent('position', (event) => {
    if (event.mapId === mapId)
      queryClient.setQueryData<Position[]>(queryKey, (known = []) =>
        applyPositionEvent(known, event),
      );
  });
  return query;
}

/** True if every request has failed. Unlike `isLoadingError`, it stays true during a retry. */
export function arePositionsUnavailable(query: UseQueryResult<Position[]>): boolean {
  return query.isFetched && query.data === undefined;
}
