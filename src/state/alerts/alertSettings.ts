import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Schemas } from '../../utils/api/types';
import { readData } from '../api/client';
import type { Mutation } from '../api/mutations';
import { useRuntime } from '../runtimeContext';

export type AlertSettings = Schemas['AlertSettings'];

const SETTINGS_KEY = ['alertSettings'];

export function useAlertSettingsQuery(): UseQueryResult<AlertSettings> {
  const { api } = useRuntime();
  return useQuery({
    queryKey: SETTINGS_KEY,
    queryFn: () => readData(api.GET('/alerts/settings')),
    meta: { isPersisted: true },
  });
}

export function useAlertSwitchMutation(
  type: keyof AlertSettings,
): Mutation<boolean, AlertSettings> {
  const { api, queryClient } = useRuntime();
  return useMutation({
    // Mutations in one scope run in order, so the last response is the latest state.
    scope: { id: 'alertSettings' },
    mutationFn: (isEnabled) =>
      readData(api.PATCH('/alerts/settings', { body: { [type]: isEnabled } })),
    onSuccess: async (settings) => {
      await queryClient.cancelQueries({ queryKey: SETTINGS_KEY });
      queryClient.setQueryData(SETTINGS_KEY, settings);
    },
  });
}
