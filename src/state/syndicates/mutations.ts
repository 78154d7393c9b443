import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { ApiClient } from '../api/client';
import { useRuntime } from '../runtimeContext';

/** The prefix of every query for a syndicate's shared data. */
export const SYNDICATES_KEY = ['syndicates'];
export const CHARGE_SYNC_KEY = ['chargeSync'];

export type Mutation<Input, Result = unknown> = UseMutationResult<Result, Error, Input>;

/** Refreshes all syndicate data afterwards. A refusal often means that the data was stale. */
export function useSyndicateMutation<Input, Result>(
  sendChange: (api: ApiClient, input: Input) => Promise<Result>,
): Mutation<Input, Result> {
  const { api, queryClient } = useRuntime();
  const refreshData = (): Promise<void> => {
    void queryClient.invalidateQueries({ queryKey: CHARGE_SYNC_KEY });
    return queryClient.invalidateQueries({ queryKey: SYNDICATES_KEY });
  };
  return useMutation({
    mutationFn: (input) => sendChange(api, input),
    onSuccess: refreshData,
    onError: () => void refreshData(),
  });
}
