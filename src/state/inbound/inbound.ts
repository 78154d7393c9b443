import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { InboundSchedule } from '../../utils/inbound/timeline';
import type { Position } from '../../utils/positions/positions';
import { readData } from '../api/client';
import { useToday } from '../clock';
import { LIVE_REFETCH_INTERVAL_MS, useLivePositionsQuery } from '../positions/livePositions';
import { MOVEMENTS_KEY } from '../ppr/movementUpdates';
import { useRuntime } from '../runtimeContext';

export function useInboundScheduleQuery(airfieldId: string): UseQueryResult<InboundSchedule> {
  const { api } = useRuntime();
  return useQuery({
    queryKey: [MOVEMENTS_KEY, 'inbound', airfieldId, useToday()],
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
