import { type QueryClient, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Ppr, PprDecision } from '../../utils/ppr/types';
import { readData } from '../api/client';
import { type Mutation, useApiMutation } from '../api/mutations';
import { readAllPages } from '../api/pages';
import { MOVEMENT_QUERY_OPTIONS, MOVEMENTS_KEY } from '../ppr/movementUpdates';
import { useRuntime } from '../runtimeContext';

const INBOX_KEY = [MOVEMENTS_KEY, 'inbox'];

/** The airfield's PPRs from today onwards, soonest first. */
export function useInboxQuery(airfieldId: string): UseQueryResult<Ppr[]> {
  const { api } = useRuntime();
  return useQuery({
    ...MOVEMENT_QUERY_OPTIONS,
    queryKey: [...INBOX_KEY, airfieldId],
    queryFn: () =>
      readAllPages((query) =>
        api.GET('/operator/airfields/{airfieldId}/ppr', {
          params: { path: { airfieldId }, query },
        }),
      ),
  });
}

/** Query options that start a PPR from its copy in a cached inbox, so that it opens offline. */
function getInboxCopyOptions(
  queryClient: QueryClient,
  pprId: string,
): { initialData?: Ppr; initialDataUpdatedAt?: number } {
  for (const [queryKey, pprs] of queryClient.getQueriesData<Ppr[]>({ queryKey: INBOX_KEY })) {
    const initialData = pprs?.find(({ id }) => id === pprId);
    const initialDataUpdatedAt = queryClient.getQueryState(queryKey)?.dataUpdatedAt;
    if (initialData) return { initialData, initialDataUpdatedAt };
  }
  return {};
}

export function useOperatorPprQuery(pprId: string): UseQueryResult<Ppr> {
  const { api, queryClient } = useRuntime();
  return useQuery({
    ...getInboxCopyOptions(queryClient, pprId),
    queryKey: [MOVEMENTS_KEY, 'operatorPpr', pprId],
    queryFn: () => readData(api.GET('/operator/ppr/{pprId}', { params: { path: { pprId } } })),
  });
}

export function useDecidePprMutation(pprId: string): Mutation<PprDecision> {
  return useApiMutation([MOVEMENTS_KEY], (api, body) =>
    api.PUT('/operator/ppr/{pprId}/decision', { params: { path: { pprId } }, body }),
  );
}
