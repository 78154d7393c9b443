import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { Schemas } from '../../utils/api/types';
import { compareStrings } from '../../utils/collections';
import type { FlyOut } from '../../utils/flyOuts/flyOuts';
import type { Position } from '../../utils/positions/positions';
import { useIsSignedIn, useMissingNameSaver } from '../account/profile';
import { type ApiClient, readData } from '../api/client';
import { type Mutation, useApiMutation } from '../api/mutations';
import { useToday } from '../clock';
import { useLivePositionsQuery } from '../positions/livePositions';
import { useSharingTarget } from '../positions/sharing';
import { stopSharing } from '../positions/sharingActions';
import { useRefetchOnEvent } from '../realtime/socketEvents';
import type { Runtime } from '../runtime';
import { useRuntime } from '../runtimeContext';

const QUERY_KEY = ['flyOuts'];
const MEMBER_PATH = '/fly-outs/{flyOutId}/members/{memberId}';

/** The user's Fly-Outs from today on, the soonest first. */
export function useFlyOutsQuery(): UseQueryResult<FlyOut[]> {
  const { api } = useRuntime();
  const today = useToday();
  return useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => readData(api.GET('/fly-outs')),
    select: (flyOuts) =>
      flyOuts
        .filter(({ date }) => date >= today)
        .sort((first, second) => compareStrings(first.date, second.date)),
    enabled: useIsSignedIn(),
    meta: { isPersisted: true },
  });
}

/** Keeps the list current, and stops sharing with a Fly-Out that has closed or moved date. */
export function useFlyOutUpdates(): void {
  const runtime = useRuntime();
  const target = useSharingTarget();
  const { data: flyOuts } = useFlyOutsQuery();
  const isTargetClosed =
    target?.kind === 'flyOut' &&
    flyOuts?.every(({ id, date }) => id !== target.contextId || date !== target.date);

  useRefetchOnEvent('flyOutsChanged', QUERY_KEY);
  useEffect(() => {
    if (isTargetClosed) void stopSharing(runtime);
  }, [isTargetClosed, runtime]);
}

export function useFlyOutPositionsQuery(flyOutId: string): UseQueryResult<Position[]> {
  return useLivePositionsQuery(flyOutId, (api) =>
    api.GET('/fly-outs/{flyOutId}/positions', { params: { path: { flyOutId } } }),
  );
}

/** A null `flyOut` removes it from the list. */
function updateList({ queryClient }: Runtime, flyOutId: string, flyOut: FlyOut | null): void {
  queryClient.setQueryData<FlyOut[]>(QUERY_KEY, (flyOuts = []) =>
    flyOuts.filter(({ id }) => id !== flyOutId).concat(flyOut ?? []),
  );
  void queryClient.invalidateQueries({ queryKey: QUERY_KEY });
}

function useSaveMutation<Input>(
  sendInput: (api: ApiClient, input: Input) => Promise<{ data?: FlyOut }>,
): Mutation<Input, FlyOut> {
  const runtime = useRuntime();
  return useMutation({
    mutationFn: (input) => readData(sendInput(runtime.api, input)),
    onSuccess: (flyOut) => updateList(runtime, flyOut.id, flyOut),
  });
}

export function useCreateFlyOutMutation(): Mutation<Schemas['NewFlyOut'], FlyOut> {
  return useSaveMutation((api, body) => api.POST('/fly-outs', { body }));
}

export function useEditFlyOutMutation(
  flyOutId: string,
): Mutation<Schemas['FlyOutDetails'], FlyOut> {
  return useSaveMutation((api, body) =>
    api.PUT('/fly-outs/{flyOutId}', { params: { path: { flyOutId } }, body }),
  );
}

export function useJoinFlyOutMutation(): Mutation<
  Schemas['FlyOutJoin'] & { userName: string },
  FlyOut
> {
  const saveMissingName = useMissingNameSaver();
  return useSaveMutation(async (api, { userName, ...body }) => {
    await saveMissingName(userName);
    return api.POST('/fly-outs/join', { body });
  });
}

export function useSetAircraftMutation(
  flyOutId: string,
): Mutation<Schemas['FlyOutAircraft'], FlyOut> {
  return useSaveMutation((api, body) =>
    api.PUT('/fly-outs/{flyOutId}/aircraft', { params: { path: { flyOutId } }, body }),
  );
}

function useExitMutation<Input>(
  flyOutId: string,
  sendInput: (api: ApiClient, input: Input) => Promise<unknown>,
): Mutation<Input> {
  const runtime = useRuntime();
  return useMutation({
    mutationFn: (input) => sendInput(runtime.api, input),
    onSuccess: () => updateList(runtime, flyOutId, null),
  });
}

export function useCancelFlyOutMutation(flyOutId: string): Mutation<void> {
  return useExitMutation(flyOutId, (api) =>
    api.DELETE('/fly-outs/{flyOutId}', { params: { path: { flyOutId } } }),
  );
}

/** Its input is the user's own member ID. */
export function useLeaveFlyOutMutation(flyOutId: string): Mutation<string> {
  return useExitMutation(flyOutId, (api, memberId) =>
    api.DELETE(MEMBER_PATH, { params: { path: { flyOutId, memberId } } }),
  );
}

export function useRemoveMemberMutation(flyOutId: string): Mutation<string> {
  return useApiMutation(QUERY_KEY, (api, memberId) =>
    api.DELETE(MEMBER_PATH, { params: { path: { flyOutId, memberId } } }),
  );
}
