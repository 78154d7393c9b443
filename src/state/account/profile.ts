import { useMutation, type UseMutationResult, useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';

import type { Schemas } from '../../utils/api/types';
import { readData } from '../api/client';
import { useRuntime } from '../runtimeContext';

export type Profile = Schemas['Profile'];

/** The signed-in user, or null for a guest. Available offline and after the session expires. */
export function useProfile(): Profile | null {
  return useStore(useRuntime().session.store, (state) => state.credentials?.profile ?? null);
}

export function useIsSignedIn(): boolean {
  return useProfile() !== null;
}

export function useIsSessionExpired(): boolean {
  return useStore(useRuntime().session.store, (state) => state.credentials?.isExpired === true);
}

/** Keeps the stored profile in step with edits and role changes made elsewhere. */
export function useProfileSync(): void {
  const { api, session } = useRuntime();
  useQuery({
    queryKey: ['profile'],
    enabled: useIsSignedIn(),
    queryFn: async () => {
      const profile = await readData(api.GET('/account'));
      await session.updateCredentials({ profile });
      return profile;
    },
  });
}

export function useUpdateProfileMutation(): UseMutationResult<
  void,
  Error,
  Schemas['ProfileInput']
> {
  const { api, session } = useRuntime();
  return useMutation({
    mutationFn: async (body) => {
      await session.updateCredentials({ profile: await readData(api.PUT('/account', { body })) });
    },
  });
}

/** Returns a function that saves `name` to the profile, unless the profile already has one. */
export function useMissingNameSaver(): (name: string) => Promise<void> {
  const profile = useProfile();
  const updateProfile = useUpdateProfileMutation();
  return async (name) => {
    if (profile?.name === '') await updateProfile.mutateAsync({ name, phone: profile.phone });
  };
}
