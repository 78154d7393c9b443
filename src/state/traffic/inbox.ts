import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Ppr, PprDecision } from '../../utils/ppr/types';
import { readData } from '../api/client';
import { type Mutation, useApiMutation } from '../api/mutations';
import { readAllPages } from '../api/pages';
import { MOVEMENT_QUERY_OPTIONS, MOVEMENTS_KEY } from '../ppr/movementUpdates';
import { useRuntime } from '../runtimeContext';

/** The airfield's PPRs from today onwards, soonest first. */
export function useInboxQuery(airfieldId: string): UseQueryResult<Ppr[]> {
  const { api } = useRuntime();
  return useQuery({
    ...MOVEMENT_QUERY_OPTIONS,
    queryKey: [MOVEMENTS_KEY, 'inbox', airfieldId],
    queryFn: () =>
      readAllPages((query) =>
        api.GET('/operator/airfields/{airfieldId}/ppr', {
          params: { path: { airfieldId }, query },
        }),
      ),
  });
}

export function useOperatorPprQuery(pprId: string): UseQueryResult<Ppr> {
  const { api } = useRuntime();
  return useQuery({
    queryKey: [MOVEMENTS_KEY, 'operatorPpr', pprId],
    queryFn: () => readData(api.GET('/operator/ppr/{pprId}', { params: { path: { pprId } } })),
  });
}

export function useDecidePprMutation(pprId: string): Mutation<PprDecision> {
  return useApiMutation([MOVEMENTS_KEY], (api, body) =>
    api.PUT('/operator/ppr/{pprId}/decision', { params: { path: { pprId } }, body }),
  );
}
