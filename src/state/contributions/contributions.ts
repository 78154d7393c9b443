import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import type { Contribution, ContributionDraft } from '../../utils/contributions/types';
import { useIsSignedIn } from '../account/profile';
import { refreshGuide } from '../airfields/guide';
import { refreshMyAirfields } from '../airfields/myAirfields';
import { type Mutation, useApiMutation } from '../api/mutations';
import { readAllPages } from '../api/pages';
import { useRuntime } from '../runtimeContext';

const QUERY_KEY = ['contributions'];

function countApprovals(contributions: Contribution[] = []): number {
  return contributions.filter(({ status }) => status === 'approved').length;
}

/** Newest first. */
export function useMyContributionsQuery(): UseQueryResult<Contribution[]> {
  const { api, queryClient } = useRuntime();
  return useQuery({
    queryKey: QUERY_KEY,
    enabled: useIsSignedIn(),
    queryFn: async () => {
      const contributions = await readAllPages((query) =>
        api.GET('/contributions', { params: { query } }),
      );
      // A new approval may have changed an airfield or made the user its operator.
      if (countApprovals(contributions) > countApprovals(queryClient.getQueryData(QUERY_KEY))) {
        void refreshGuide(queryClient);
        void refreshMyAirfields(queryClient);
      }
      return contributions;
    },
    meta: { isPersisted: true },
  });
}

/** The user's unreviewed request to make the airfield public. */
export function usePendingPublication(airfieldId: string): Contribution | undefined {
  return useMyContributionsQuery().data?.find(
    ({ proposal, status }) =>
      status === 'pending' && proposal.kind === 'publication' && proposal.airfieldId === airfieldId,
  );
}

/** A retry of the same draft reuses its ID, so that the server stores it once. */
export function useSubmitContributionMutation(): Mutation<ContributionDraft> {
  const [idsByDraft] = useState(() => new Map<string, string>());
  return useApiMutation(QUERY_KEY, (api, draft) => {
    const draftJson = JSON.stringify(draft);
    const id = idsByDraft.get(draftJson) ?? randomUUID();
    idsByDraft.set(draftJson, id);
    return api.POST('/contributions', { body: { id, ...draft } });
  });
}

export function useWithdrawContributionMutation(): Mutation<string> {
  return useApiMutation(QUERY_KEY, (api, contributionId) =>
    api.DELETE('/contributions/{contributionId}', { params: { path: { contributionId } } }),
  );
}
