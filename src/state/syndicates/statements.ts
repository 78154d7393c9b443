import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { SYNDICATES_KEY } from './mutations';
import { formatStatementCsv } from '../../utils/syndicates/statementCsv';
import type { Statement, StatementAccount, Syndicate } from '../../utils/syndicates/types';
import { readData } from '../api/client';
import type { Mutation } from '../api/mutations';
import { useRuntime } from '../runtimeContext';

/** `month` is `YYYY-MM`. */
export function useStatementQuery(syndicateId: string, month: string): UseQueryResult<Statement> {
  const { api } = useRuntime();
  return useQuery({
    queryKey: [...SYNDICATES_KEY, syndicateId, 'statement', month],
    meta: { isPersisted: true },
    queryFn: () =>
      readData(
        api.GET('/syndicates/{syndicateId}/statement', {
          params: { path: { syndicateId }, query: { month } },
        }),
      ),
  });
}

export function useShareStatementMutation(
  { registration }: Syndicate,
  month: string,
): Mutation<StatementAccount[]> {
  const { files } = useRuntime().services;
  return useMutation({
    mutationFn: (accounts) =>
      files.shareTextFile({
        name: `statement-${registration.replace(/\W+/g, '-')}-${month}.csv`,
        mimeType: 'text/csv',
        text: formatStatementCsv(accounts),
      }),
  });
}
