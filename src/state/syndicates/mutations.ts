import type { ApiClient } from '../api/client';
import { type Mutation, useApiMutation } from '../api/mutations';
import { useRuntime } from '../runtimeContext';

/** The prefix of every query for a syndicate's shared data. */
export const SYNDICATES_KEY = ['syndicates'];
export const CHARGE_SYNC_KEY = ['chargeSync'];

/** Refreshes all syndicate data and the user's charges afterwards. */
export function useSyndicateMutation<Input, Result>(
  sendChange: (api: ApiClient, input: Input) => Promise<Result>,
): Mutation<Input, Result> {
  const { queryClient } = useRuntime();
  return useApiMutation(SYNDICATES_KEY, (api, input) =>
    sendChange(api, input).finally(
      () => void queryClient.invalidateQueries({ queryKey: CHARGE_SYNC_KEY }),
    ),
  );
}
