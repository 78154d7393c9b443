import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { ReviewItem } from '../../utils/contributions/types';
import type { Mutation } from '../api/mutations';
import { readAllPages } from '../api/pages';
import { useRuntime } from '../runtimeContext';

export type Decision = { status: 'approved' } | { status: 'rejected'; reason: string };

/** Oldest first. Only a moderator may read it. */
export function useReviewQueueQuery(): UseQueryResult<ReviewItem[]> {
  const { api } = useRuntime();
  return useQuery({
    queryKey: ['reviewQueue'],
    queryFn: () => readAllPages((query) => api.GET('/review-queue', { params: { query } })),
    meta: { isPersisted: true },
  });
}

export function useReviewMutation(contributionId: string): Mutation<Decision> {
  const { api, queryClient } = useRuntime();
  const params = { path: { contributionId } };
  return useMutation({
    mutationFn: (decision) =>
      decision.status === 'approved'
        ? api.POST('/review-queue/{contributionId}/approve', { params })
        : api.POST('/review-queue/{contributionId}/reject', {
            params,
            body: { reason: decision.reason },
          }),
    // Besides the queue, an approval can change airfields, fly-ins, aircraft types and roles.
    onSettled: () => void queryClient.invalidateQueries(),
  });
}
