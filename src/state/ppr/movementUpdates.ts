import type { QueryClient } from '@tanstack/react-query';

import { useRefetchOnEvent } from '../realtime/socketEvents';

/** The first part of the key of every query that lists PPRs or book-outs. */
export const MOVEMENTS_KEY = 'movements';

/** The interval covers a lost socket event and the change of day. */
export const MOVEMENT_QUERY_OPTIONS = { refetchInterval: 2 * 60_000, meta: { isPersisted: true } };

export function refreshMovements(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: [MOVEMENTS_KEY] });
}

export function useMovementUpdates(): void {
  useRefetchOnEvent('movementChanged', [MOVEMENTS_KEY]);
}
