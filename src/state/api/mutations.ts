import { type QueryKey, useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { ApiClient } from './client';
import { useRuntime } from '../runtimeContext';

export type Mutation<Input, Result = unknown> = UseMutationResult<Result, Error, Input>;

/**
 * Sends a change, and stays pending until the queries under `queryKey` show it. They are also
 * refetched after a failure, since a refusal often means that their data was stale.
 */
export function useApiMutation<Input, Result>(
  queryKey: QueryKey,
  sendChange: (api: ApiClient, input: Input) => Promise<Result>,
): Mutation<Input, Result> {
  const { api, queryClient } = useRuntime();
  return useMutation({
    mutationFn: (input) => sendChange(api, input),
    onSuccess: () => queryClient.invalidateQueries({ queryKey }),
    onError: () => void queryClient.invalidateQueries({ queryKey }),
  });
}
