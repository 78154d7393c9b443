import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import Decimal from 'decimal.js';
import { randomUUID } from 'expo-crypto';

import { useUnsentCharges } from './charges';
import { SYNDICATES_KEY, useSyndicateMutation } from './mutations';
import { createStoreWriter, useSyndicateStore } from './syndicateStore';
import type { Schemas } from '../../utils/api/types';
import { createSyndicateAircraft } from '../../utils/syndicates/logbookLinks';
import type { Syndicate, SyndicateMember } from '../../utils/syndicates/types';
import { useIsSignedIn, useMissingNameSaver } from '../account/profile';
import { type ApiClient, readData } from '../api/client';
import type { Mutation } from '../api/mutations';
import { useRuntime } from '../runtimeContext';

export function useSyndicatesQuery(): UseQueryResult<Syndicate[]> {
  const runtime = useRuntime();
  return useQuery({
    queryKey: [...SYNDICATES_KEY, 'list'],
    enabled: useIsSignedIn(),
    meta: { isPersisted: true },
    queryFn: async () => {
      const writeStore = createStoreWriter(runtime);
      const syndicates = await readData(runtime.api.GET('/syndicates'));
      writeStore({ syndicates });
      return syndicates;
    },
  });
}

/** Available offline, like `useAircraftSyndicate`. */
export function useSyndicate(syndicateId: string): Syndicate | undefined {
  return useSyndicateStore(({ syndicates }) => syndicates.find(({ id }) => id === syndicateId));
}

/** Undefined unless the user belongs to exactly one syndicate. */
export function useSoleSyndicateId(): string | undefined {
  return useSyndicateStore(({ syndicates }) =>
    syndicates.length === 1 ? syndicates[0]?.id : undefined,
  );
}

export function useAircraftSyndicate(registration: string): Syndicate | undefined {
  return useSyndicateStore(({ syndicates }) =>
    syndicates.find((syndicate) => syndicate.registration === registration),
  );
}

/** The aircraft's last meter reading, counting flights that this phone has not sent yet. */
export function useLatestMeterReading(syndicate: Syndicate): string {
  useSyndicatesQuery();
  const { meterReading } = useSyndicate(syndicate.id) ?? syndicate;
  const unsentReadings = useUnsentCharges()
    .filter((charge) => charge.syndicateId === syndicate.id)
    .map((charge) => charge.meterEnd);
  return Decimal.max(meterReading, ...unsentReadings).toFixed(2);
}

/** Also names a user who has no name, and adds the syndicate's aircraft to their own. */
function useMembershipMutation<Body>(
  sendRequest: (api: ApiClient, body: Body) => Promise<{ data?: Syndicate }>,
): Mutation<{ body: Body; userName: string }, Syndicate> {
  const { logbook } = useRuntime();
  const saveMissingName = useMissingNameSaver();
  return useSyndicateMutation(async (api, { body, userName }) => {
    await saveMissingName(userName);
    const syndicate = await readData(sendRequest(api, body));
    const fleet = logbook.getRecords('aircraft');
    if (!fleet.some(({ registration }) => registration === syndicate.registration)) {
      await logbook.saveRecord('aircraft', createSyndicateAircraft(randomUUID(), syndicate));
    }
    return syndicate;
  });
}

export function useSaveSyndicateMutation(
  syndicateId: string,
  isNew: boolean,
): Mutation<{ body: Schemas['SyndicateSettings']; userName: string }, Syndicate> {
  return useMembershipMutation((api, body) =>
    isNew
      ? api.POST('/syndicates', { body: { ...body, id: syndicateId } })
      : api.PUT('/syndicates/{syndicateId}', { params: { path: { syndicateId } }, body }),
  );
}

export function useJoinSyndicateMutation(): Mutation<
  { body: Schemas['InviteCode']; userName: string },
  Syndicate
> {
  return useMembershipMutation((api, body) => api.POST('/syndicates/join', { body }));
}

export function useInviteCodeMutation(syndicateId: string): Mutation<'create' | 'revoke'> {
  const options = { params: { path: { syndicateId } } };
  return useSyndicateMutation((api, action) =>
    action === 'create'
      ? api.POST('/syndicates/{syndicateId}/invite-code', options)
      : api.DELETE('/syndicates/{syndicateId}/invite-code', options),
  );
}

export function useChangeRoleMutation(
  syndicateId: string,
  memberId: string,
): Mutation<SyndicateMember['role']> {
  return useSyndicateMutation((api, role) =>
    api.PUT('/syndicates/{syndicateId}/members/{memberId}', {
      params: { path: { syndicateId, memberId } },
      body: { role },
    }),
  );
}

/** The input is a member's ID. With the user's own, they leave the syndicate. */
export function useRemoveMemberMutation(syndicateId: string): Mutation<string> {
  return useSyndicateMutation((api, memberId) =>
    api.DELETE('/syndicates/{syndicateId}/members/{memberId}', {
      params: { path: { syndicateId, memberId } },
    }),
  );
}
