import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import {
  MOVEMENT_QUERY_OPTIONS,
  type MovementMutation,
  MOVEMENTS_KEY,
  useListItemMutation,
} from './movementUpdates';
import type { PprDetails } from '../../utils/ppr/formSchemas';
import { listUpcomingPprs } from '../../utils/ppr/pprStates';
import type { Ppr } from '../../utils/ppr/types';
import { useIsSignedIn } from '../account/profile';
import type { Mutation } from '../api/mutations';
import { readAllPages } from '../api/pages';
import { useToday } from '../clock';
import { useRuntime } from '../runtimeContext';

const PPRS_KEY = [MOVEMENTS_KEY, 'myPprs'];

/** The pilot's PPRs, latest ETA first. */
export function usePprsQuery(): UseQueryResult<Ppr[]> {
  const { api } = useRuntime();
  return useQuery({
    ...MOVEMENT_QUERY_OPTIONS,
    queryKey: PPRS_KEY,
    enabled: useIsSignedIn(),
    queryFn: () => readAllPages((query) => api.GET('/ppr', { params: { query } })),
  });
}

/** Soonest first. Empty while signed out, since the stored list can no longer be refreshed. */
export function useUpcomingPprs(): Ppr[] {
  const { data: pprs = [] } = usePprsQuery();
  return listUpcomingPprs(useIsSignedIn() ? pprs : [], useToday());
}

export function useRequestPprMutation(airfieldId: string): MovementMutation<PprDetails> {
  return useListItemMutation(PPRS_KEY, (api, details) =>
    api.POST('/ppr', { body: { ...details, airfieldId } }),
  );
}

export function useCancelPprMutation(pprId: string): Mutation<void> {
  return useListItemMutation(PPRS_KEY, (api) =>
    api.POST('/ppr/{pprId}/cancel', { params: { path: { pprId } } }),
  );
}
