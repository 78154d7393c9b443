import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Schemas } from '../../utils/api/types';
import { readData } from '../api/client';
import { type Mutation, useApiMutation } from '../api/mutations';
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

export function useRequestAccessMutation(): Mutation<
  Schemas['AccessRequestInput'],
  PilotAccessRequest
> {
  return useApiMutation(QUERY_KEY, (api, body) => readData(api.POST('/access-requests', { body })));
}
