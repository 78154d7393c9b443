import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { Schemas } from '../../utils/api/types';
import { readData } from '../api/client';
import { readAllPages } from '../api/pages';
import { useRuntime } from '../runtimeContext';

export type PilotAccessRequest = Schemas['PilotAccessRequest'];

const QUERY_KEY = ['myAccessRequests'];

export function useMyAccessRequestsQuery(): UseQueryResult<PilotAccessRequest[]> {
  const { api } = useRuntime();
  return useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => readAllPages((query) => api.GET('/access-requests', { params: { query } })),
    meta: { isPersisted: true },
  });
}

export function useRequestAccessMutation(): UseMutationResult<
  PilotAccessRequest,
  Error,
  Schemas['AccessRequestInput']
> {
  const { api, queryClient } = useRuntime();
  return useMutation({
    mutationFn: (body) => readData(api.POST('/access-requests', { body })),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: QUERY_KEY }),
  });
}
