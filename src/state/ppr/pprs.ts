import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { MOVEMENT_QUERY_OPTIONS, MOVEMENTS_KEY, refreshMovements } from './movementUpdates';
import type { BookOutDetails, PprDetails } from '../../utils/ppr/formSchemas';
import { listUpcomingPprs } from '../../utils/ppr/pprStates';
import type { Ppr } from '../../utils/ppr/types';
import { useIsSignedIn } from '../account/profile';
import { type ApiClient, readData } from '../api/client';
import type { Mutation } from '../api/mutations';
import { readAllPages } from '../api/pages';
import { useToday } from '../clock';
import { useRuntime } from '../runtimeContext';

const PPRS_KEY = [MOVEMENTS_KEY, 'myPprs'];

/** Sends a form's details. Repeating an `id` creates nothing new. */
export type MovementMutation<Details, Result = unknown> = Mutation<
  Details & { id: string },
  Result
>;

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

/** Shows the server's answer at once, even if the signal drops before the list is refetched. */
function usePprMutation<Input>(
  sendChange: (api: ApiClient, input: Input) => Promise<{ data?: Ppr }>,
): Mutation<Input, Ppr> {
  const { api, queryClient } = useRuntime();
  return useMutation({
    mutationFn: (input) => readData(sendChange(api, input)),
    onSuccess: (ppr) =>
      queryClient.setQueryData<Ppr[]>(PPRS_KEY, (pprs = []) => [
        ppr,
        ...pprs.filter(({ id }) => id !== ppr.id),
      ]),
    onSettled: () => void refreshMovements(queryClient),
  });
}

export function useRequestPprMutation(airfieldId: string): MovementMutation<PprDetails, Ppr> {
  return usePprMutation((api, details) => api.POST('/ppr', { body: { ...details, airfieldId } }));
}

export function useCancelPprMutation(pprId: string): Mutation<void, Ppr> {
  return usePprMutation((api) => api.POST('/ppr/{pprId}/cancel', { params: { path: { pprId } } }));
}

export function useBookOutMutation(airfieldId: string): MovementMutation<BookOutDetails> {
  const { api } = useRuntime();
  return useMutation({
    mutationFn: (details) => api.POST('/book-outs', { body: { ...details, airfieldId } }),
  });
}
