import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';

import type { Schemas } from '../../utils/api/types';
import { type FlyIn, listComingFlyIns } from '../../utils/events/flyIns';
import { refreshGuide, useAirfields } from '../airfields/guide';
import { useHomeAirfield } from '../airfields/myAirfields';
import { type Mutation, useApiMutation } from '../api/mutations';
import { readAllPages } from '../api/pages';
import { useNowMs } from '../clock';
import { useRuntime } from '../runtimeContext';

const QUERY_KEY = ['events'];

/** The fly-ins that have not ended, soonest first. Available offline. */
export function useFlyInsQuery(): UseQueryResult<FlyIn[]> {
  const { api, queryClient } = useRuntime();
  const airfields = useAirfields();
  const home = useHomeAirfield();
  const nowMs = useNowMs();
  return useQuery({
    queryKey: QUERY_KEY,
    queryFn: async () => {
      const events = await readAllPages((query) => api.GET('/events', { params: { query } }));
      const knownIds = new Set(airfields.map(({ id }) => id));
      if (events.some(({ airfieldId }) => !knownIds.has(airfieldId))) {
        await refreshGuide(queryClient);
      }
      return events;
    },
    select: useCallback(
      (events: Schemas['Event'][]) => listComingFlyIns(events, airfields, home, nowMs),
      [airfields, home, nowMs],
    ),
    meta: { isPersisted: true },
  });
}

export function useRemoveEventMutation(): Mutation<string> {
  return useApiMutation(QUERY_KEY, (api, eventId) =>
    api.DELETE('/events/{eventId}', { params: { path: { eventId } } }),
  );
}

/** The phone offers to add the event to its calendar when this URL is opened. */
export function useCalendarFileUrl(eventId: string): string {
  return `${useRuntime().services.serverUrl}/api/v1/events/${eventId}/fly-in.ics`;
}
