import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { InboundSchedule } from '../../utils/inbound/timeline';
import type { Position } from '../../utils/positions/positions';
import { readData } from '../api/client';
import { useToday } from '../clock';
import { LIVE_REFETCH_INTERVAL_MS, useLivePositionsQuery } from '../positions/livePositions';
import { MOVEMENTS_KEY } from '../ppr/movementUpdates';
import { useRuntime } from '../runtimeContext';

const SCHEDULES_KEY = [MOVEMENTS_KEY, 'inbound'];

/** Today's schedule, which is stored for use offline. Those of earlier days are removed. */
export function useInboundScheduleQuery(airfieldId: string): UseQueryResult<InboundSchedule> {
  const { api, queryClient } = useRuntime();
  const today = useToday();
  useEffect(() => {
    queryClient.removeQueries({
      queryKey: SCHEDULES_KEY,
      predicate: ({ queryKey }) => !queryKey.includes(today),
    });
  }, [queryClient, today]);
  return useQuery({
    queryKey: [...SCHEDULES_KEY, airfieldId, today],
    meta: { isPersisted: true },
    queryFn: () =>
      readData(api.GET('/airfields/{airfieldId}/inbound', { params: { path: { airfieldId } } })),
    refetchInterval: LIVE_REFETCH_INTERVAL_MS,
  });
}

export function useInboundPositionsQuery(airfieldId: string): UseQueryResult<Position[]> {
  return useLivePositionsQuery(airfieldId, (api) =>
    api.GET('/airfields/{airfieldId}/inbound/positions', { params: { path: { airfieldId } } }),
  );
}
