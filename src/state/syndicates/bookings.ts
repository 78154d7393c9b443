import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { SYNDICATES_KEY, useSyndicateMutation } from './mutations';
import type { Schemas } from '../../utils/api/types';
import { DAYS_PER_WEEK, getDaysPeriod } from '../../utils/syndicates/timeline';
import type { Booking } from '../../utils/syndicates/types';
import { addDays, addMonths, getMonthKey } from '../../utils/time/plainDates';
import { useIsSignedIn } from '../account/profile';
import { readData } from '../api/client';
import type { Mutation } from '../api/mutations';
import { readAllPages } from '../api/pages';
import { useToday } from '../clock';
import { useRuntime } from '../runtimeContext';

const REFRESH_INTERVAL_MS = 60_000;

/** The bookings in the months from `firstDate` to `lastDate`, and in a week on either side. */
export function useBookingsQuery(
  syndicateId: string,
  firstDate: string,
  lastDate = firstDate,
): UseQueryResult<Booking[]> {
  const { api } = useRuntime();
  const today = useToday();
  const period = getDaysPeriod(
    addDays(`${getMonthKey(firstDate)}-01`, -DAYS_PER_WEEK),
    addDays(addMonths(`${getMonthKey(lastDate)}-01`, 1), DAYS_PER_WEEK),
  );
  return useQuery({
    queryKey: [...SYNDICATES_KEY, syndicateId, 'bookings', period],
    meta: { isPersisted: getMonthKey(lastDate) >= getMonthKey(today) },
    refetchInterval: REFRESH_INTERVAL_MS,
    queryFn: () =>
      readAllPages((page) =>
        api.GET('/bookings', { params: { query: { syndicateId, ...period, ...page } } }),
      ),
  });
}

export function useUpcomingBookingsQuery(): UseQueryResult<Booking[]> {
  const { api } = useRuntime();
  return useQuery({
    queryKey: [...SYNDICATES_KEY, 'upcomingBookings'],
    enabled: useIsSignedIn(),
    meta: { isPersisted: true },
    queryFn: () => readAllPages((query) => api.GET('/bookings/upcoming', { params: { query } })),
  });
}

export function useSaveBookingMutation(isNew: boolean): Mutation<Schemas['NewBooking'], Booking> {
  return useSyndicateMutation((api, body) =>
    readData(
      isNew
        ? api.POST('/bookings', { body })
        : api.PUT('/bookings/{bookingId}', { params: { path: { bookingId: body.id } }, body }),
    ),
  );
}

export function useCancelBookingMutation(bookingId: string): Mutation<void> {
  return useSyndicateMutation((api) =>
    api.DELETE('/bookings/{bookingId}', { params: { path: { bookingId } } }),
  );
}
