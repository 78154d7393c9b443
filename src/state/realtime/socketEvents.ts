import { type QueryKey, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import type { Schemas } from '../../utils/api/types';

export type SocketEvent = Schemas['SocketEvent'];
type EventOfType<Type> = Extract<SocketEvent, { type: Type }>;

const listeners = new Set<(event: SocketEvent) => void>();

export function dispatchSocketEvent(event: SocketEvent): void {
  listeners.forEach((listener) => listener(event));
}

/**
 * Calls `onEvent` for each event of `type` while the caller is mounted. Events are lost while the
 * socket is closed, so also refetch on `ready`, which follows every connection.
 */
export function useSocketEvent<Type extends SocketEvent['type']>(
  type: Type,
  onEvent: (event: EventOfType<Type>) => unknown,
): void {
  const handleEvent = useEffectEvent(onEvent);
  useEffect(() => {
    const listener = (event: SocketEvent): void => {
      if (event.type === type) handleEvent(event as EventOfType<Type>);
    };
    listeners.add(listener);
    return () => void listeners.delete(listener);
  }, [type]);
}

/** Refetches the queries under `queryKey` on each event of `type` and after each connection. */
export function useRefetchOnEvent(type: SocketEvent['type'], queryKey: QueryKey): void {
  const queryClient = useQueryClient();

  async function refetchQueries(): Promise<void> {
    // Invalidation does not restart a first load, whose response may predate the event.
    await queryClient.cancelQueries({
      queryKey,
      predicate: ({ state }) => state.data === undefined,
    });
    await queryClient.invalidateQueries({ queryKey });
  }

  useSocketEvent(type, refetchQueries);
  useSocketEvent('ready', refetchQueries);
}
