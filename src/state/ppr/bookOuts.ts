import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';

import {
  MOVEMENT_QUERY_OPTIONS,
  type MovementMutation,
  MOVEMENTS_KEY,
  refreshMovements,
  useListItemMutation,
} from './movementUpdates';
import type { BookOutDetails } from '../../utils/ppr/formSchemas';
import type { BookOut } from '../../utils/ppr/types';
import { useIsSignedIn } from '../account/profile';
import type { Mutation } from '../api/mutations';
import { readAllPages } from '../api/pages';
import { useRuntime } from '../runtimeContext';

const BOOK_OUTS_KEY = [MOVEMENTS_KEY, 'myBookOuts'];

/** The pilot's book-outs from today onwards. */
export function useBookOutsQuery(): UseQueryResult<BookOut[]> {
  const { api } = useRuntime();
  return useQuery({
    ...MOVEMENT_QUERY_OPTIONS,
    queryKey: BOOK_OUTS_KEY,
    enabled: useIsSignedIn(),
    queryFn: () => readAllPages((query) => api.GET('/book-outs', { params: { query } })),
  });
}

export function useBookOutMutation(airfieldId: string): MovementMutation<BookOutDetails> {
  const { api, queryClient } = useRuntime();
  return useMutation({
    mutationFn: (details) => api.POST('/book-outs', { body: { ...details, airfieldId } }),
    onSettled: () => void refreshMovements(queryClient),
  });
}

/** Takes the book-out's ID. */
export function useCancelBookOutMutation(): Mutation<string> {
  return useListItemMutation(BOOK_OUTS_KEY, (api, bookOutId) =>
    api.POST('/book-outs/{bookOutId}/cancel', { params: { path: { bookOutId } } }),
  );
}
