import {
  type InfiniteData,
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { queueCharge } from './charges';
import { SYNDICATES_KEY, useSyndicateMutation } from './mutations';
import type { Schemas } from '../../utils/api/types';
import { removeDuplicates } from '../../utils/collections';
import type { Flight } from '../../utils/logbook/records';
import { applyCharge, deductCreditFromFuel } from '../../utils/syndicates/charges';
import type { Charge, SyndicateFlight } from '../../utils/syndicates/types';
import { readData } from '../api/client';
import type { Mutation } from '../api/mutations';
import type { Logbook } from '../logbook/logbook';
import { useRuntime } from '../runtimeContext';

const PAGE_SIZE = 30;
const FLIGHT_ROUTE = '/syndicates/{syndicateId}/flights/{flightId}';

export interface FlightPath {
  syndicateId: string;
  flightId: string;
}

function getFlightLogKey(syndicateId: string): QueryKey {
  return [...SYNDICATES_KEY, syndicateId, 'flights'];
}

/** The aircraft's log, newest first. */
export function useFlightLogQuery(syndicateId: string): UseInfiniteQueryResult<SyndicateFlight[]> {
  const { api } = useRuntime();
  return useInfiniteQuery({
    queryKey: getFlightLogKey(syndicateId),
    meta: { isPersisted: true },
    initialPageParam: 0,
    queryFn: ({ pageParam }) =>
      readData(
        api.GET('/syndicates/{syndicateId}/flights', {
          params: { path: { syndicateId }, query: { offset: pageParam, limit: PAGE_SIZE } },
        }),
      ),
    getNextPageParam: (lastPage, pages) => (lastPage.next ? pages.length * PAGE_SIZE : null),
    // A flight logged between two requests moves a row onto the next page as well.
    select: ({ pages }) =>
      removeDuplicates(
        pages.flatMap((page) => page.results),
        ({ id }) => id,
      ),
  });
}

/** Starts from the stored log, so that a listed flight opens without signal. */
export function useSyndicateFlightQuery(path: FlightPath): UseQueryResult<SyndicateFlight> {
  const { api, queryClient } = useRuntime();
  const log = queryClient.getQueryState<InfiniteData<Schemas['PaginatedSyndicateFlightList']>>(
    getFlightLogKey(path.syndicateId),
  );
  return useQuery({
    queryKey: [...SYNDICATES_KEY, path.syndicateId, 'flight', path.flightId],
    queryFn: () => readData(api.GET(FLIGHT_ROUTE, { params: { path } })),
    initialData: () =>
      log?.data?.pages.flatMap((page) => page.results).find(({ id }) => id === path.flightId),
    initialDataUpdatedAt: log?.dataUpdatedAt,
  });
}

export function useCorrectFlightMutation(
  path: FlightPath,
): Mutation<Schemas['SyndicateFlightInput']> {
  return useSyndicateMutation((api, body) => api.PUT(FLIGHT_ROUTE, { params: { path }, body }));
}

export function useVoidFlightMutation(path: FlightPath): Mutation<void> {
  return useSyndicateMutation((api) => api.DELETE(FLIGHT_ROUTE, { params: { path } }));
}

/** Logs the saved entries `legs` with the syndicate as one flight. It needs no connection. */
export async function logEntries(logbook: Logbook, legs: Flight[], charge: Charge): Promise<void> {
  await queueCharge(charge);
  await logbook.saveChanges(
    legs.map((leg) => ({
      kind: 'flight',
      id: leg.id,
      record: deductCreditFromFuel(applyCharge(leg, legs, charge)),
    })),
  );
}
