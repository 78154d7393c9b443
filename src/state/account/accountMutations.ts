import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { Schemas } from '../../utils/api/types';
import { useRuntime } from '../runtimeContext';
import { deleteAccount, signIn, signOut } from './accountActions';
import { getUnsentCharges, sendUnsentCharges } from '../syndicates/syndicateSync';

export function useRequestCodeMutation(): UseMutationResult<unknown, Error, string> {
  const { api } = useRuntime();
  return useMutation({
    mutationFn: (email) => api.POST('/auth/request-code', { body: { email } }),
  });
}

export function useSignInMutation(): UseMutationResult<void, Error, Schemas['CodeVerification']> {
  const runtime = useRuntime();
  return useMutation({ mutationFn: (body) => signIn(runtime, body) });
}

/** Syncs first. `confirmSignOut` receives the number of changes that would still be lost. */
export function useSignOutMutation(
  confirmSignOut: (unsentCount: number) => Promise<boolean>,
): UseMutationResult<void, Error, void> {
  const runtime = useRuntime();
  return useMutation({
    mutationFn: async () => {
      await Promise.allSettled([runtime.logbookSync.syncLogbook(), sendUnsentCharges(runtime)]);
      const unsentCount =
        (await runtime.logbook.countUnsentChanges()) + getUnsentCharges(runtime).length;
      if (await confirmSignOut(unsentCount)) await signOut(runtime);
    },
  });
}

export function useDeleteAccountMutation(): UseMutationResult<void, Error, void> {
  const runtime = useRuntime();
  return useMutation({ mutationFn: () => deleteAccount(runtime) });
}
