import { type QueryClient, type QueryKey, useMutation } from '@tanstack/react-query';

import type { Schemas } from '../../utils/api/types';
import { type ApiClient, readData } from '../api/client';
import type { Mutation } from '../api/mutations';
import { useRefetchOnEvent } from '../realtime/socketEvents';
import { useRuntime } from '../runtimeContext';

export type MovementIds = Pick<Schemas['PprInput'], 'id' | 'replacesId'>;

/** Sends a form's details. Repeating an `id` creates nothing new. */
export type MovementMutation<Details> = Mutation<Details & MovementIds>;

/** The first part of the key of every query that lists PPRs or book-outs. */
export const MOVEMENTS_KEY = 'movements';

/** The interval covers a lost socket event and the change of day. */
export const MOVEMENT_QUERY_OPTIONS = { refetchInterval: 2 * 60_000, meta: { isPersisted: true } };

export function refreshMovements(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: [MOVEMENTS_KEY] });
}

/** Puts the response in the list at `queryKey`, in case the signal drops before the refetch. */
export function useListItemMutation<Input, Item extends { id: string }>(
  queryKey: QueryKey,
  sendChange: (api: ApiClient, input: Input) => Promise<{ data?: Item }>,
): Mutation<Input, Item> {
  const { api, queryClient } = useRuntime();
  return useMutation({
    mutationFn: (input) => readData(sendChange(api, input)),
    onSuccess: (item) =>
      queryClient.setQueryData<Item[]>(queryKey, (items = []) => [
        item,
        ...items.filter(({ id }) => id !== item.id),
      ]),
    onSettled: () => void refreshMovements(queryClient),
  });
}

export function useMovementUpdates(): void {
  useRefetchOnEvent('movementChanged', [MOVEMENTS_KEY]);
}
