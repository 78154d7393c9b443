import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getEmbedUrl } from '../../utils/ppr/embedCode';
import type { PhonedBookOutDetails, PprDetails } from '../../utils/ppr/formSchemas';
import type { MovementKind, Traffic, TrafficEntry } from '../../utils/ppr/types';
import { readData } from '../api/client';
import { type Mutation, useApiMutation } from '../api/mutations';
import {
  MOVEMENT_QUERY_OPTIONS,
  type MovementMutation,
  MOVEMENTS_KEY,
  refreshMovements,
} from '../ppr/movementUpdates';
import { useRuntime } from '../runtimeContext';

export function useTrafficQuery(airfieldId: string): UseQueryResult<Traffic> {
  const { api } = useRuntime();
  const params = { path: { airfieldId } };
  return useQuery({
    ...MOVEMENT_QUERY_OPTIONS,
    queryKey: [MOVEMENTS_KEY, 'traffic', airfieldId],
    queryFn: () => readData(api.GET('/operator/airfields/{airfieldId}/traffic', { params })),
  });
}

/** Records or clears the entry's landing or departure. */
export function useCompletionMutation({ kind, movement }: TrafficEntry): Mutation<boolean> {
  const { api, queryClient } = useRuntime();
  const params = { path: { movementId: movement.id } };
  return useMutation({
    scope: { id: movement.id },
    mutationFn: (isCompleted) =>
      api.PUT('/operator/traffic/{movementId}', { params, body: { kind, isCompleted } }),
    onSuccess: () => refreshMovements(queryClient),
    onError: () => void refreshMovements(queryClient),
  });
}

/** Takes the book-out's ID. */
export function useRemoveBookOutMutation(): Mutation<string> {
  return useApiMutation([MOVEMENTS_KEY], (api, bookOutId) =>
    api.POST('/book-outs/{bookOutId}/cancel', { params: { path: { bookOutId } } }),
  );
}

export function usePhonedPprMutation(airfieldId: string): MovementMutation<PprDetails> {
  const params = { path: { airfieldId } };
  return useApiMutation([MOVEMENTS_KEY], (api, body) =>
    api.POST('/operator/airfields/{airfieldId}/ppr', { params, body }),
  );
}

export function usePhonedBookOutMutation(
  airfieldId: string,
): MovementMutation<PhonedBookOutDetails> {
  const params = { path: { airfieldId } };
  return useApiMutation([MOVEMENTS_KEY], (api, body) =>
    api.POST('/operator/airfields/{airfieldId}/book-outs', { params, body }),
  );
}

export function useEmbedUrl(airfieldId: string, kind: MovementKind): string {
  return getEmbedUrl(useRuntime().services.serverUrl, airfieldId, kind);
}
