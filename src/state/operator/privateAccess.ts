import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Schemas } from '../../utils/api/types';
import { readData } from '../api/client';
import { type Mutation, useApiMutation } from '../api/mutations';
import { readAllPages } from '../api/pages';
import { useRuntime } from '../runtimeContext';

export type OperatorAccessRequest = Schemas['OperatorAccessRequest'];
export type AccessDecision = Schemas['AccessDecision']['status'];

const REQUESTS_KEY = 'operatorAccessRequests';
const CODE_KEY = 'operatorAccessCode';
const CODE_PATH = '/operator/airfields/{airfieldId}/access-code';

export function useAccessRequestsQuery(
  airfieldId: string,
): UseQueryResult<OperatorAccessRequest[]> {
  const { api } = useRuntime();
  return useQuery({
    queryKey: [REQUESTS_KEY, airfieldId],
    queryFn: () =>
      readAllPages((query) =>
        api.GET('/operator/airfields/{airfieldId}/access-requests', {
          params: { path: { airfieldId }, query },
        }),
      ),
    meta: { isPersisted: true },
  });
}

export function useDecideAccessMutation(requestId: string): Mutation<AccessDecision> {
  return useApiMutation([REQUESTS_KEY], (api, status) =>
    api.PUT('/operator/access-requests/{requestId}', {
      params: { path: { requestId } },
      body: { status },
    }),
  );
}

export function useAccessCodeQuery(airfieldId: string): UseQueryResult<Schemas['AccessCode']> {
  const { api } = useRuntime();
  return useQuery({
    queryKey: [CODE_KEY, airfieldId],
    queryFn: () => readData(api.GET(CODE_PATH, { params: { path: { airfieldId } } })),
    meta: { isPersisted: true },
  });
}

export function useReplaceAccessCodeMutation(
  airfieldId: string,
): Mutation<void, Schemas['AccessCode']> {
  const { api, queryClient } = useRuntime();
  return useMutation({
    mutationFn: () => readData(api.POST(CODE_PATH, { params: { path: { airfieldId } } })),
    onSuccess: (code) => queryClient.setQueryData([CODE_KEY, airfieldId], code),
  });
}
