import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { Notice } from '../../utils/airfields/types';
import type { Schemas } from '../../utils/api/types';
import { refreshGuide } from '../airfields/guide';
import { useOperatedAirfields } from '../airfields/myAirfields';
import type { ApiClient } from '../api/client';
import { useRuntime } from '../runtimeContext';

const NOTICE_PATH = '/operator/airfields/{airfieldId}/notices/{noticeId}';

type GuideMutation<Variables> = UseMutationResult<unknown, Error, Variables>;

/** The mutation stays pending until the guide on this phone shows the change. */
function useGuideMutation<Variables>(
  sendChange: (api: ApiClient, variables: Variables) => Promise<unknown>,
): GuideMutation<Variables> {
  const { api, queryClient } = useRuntime();
  return useMutation({
    mutationFn: (variables) => sendChange(api, variables),
    onSuccess: () => refreshGuide(queryClient),
  });
}

export function useIsOperator(airfieldId: string): boolean {
  return useOperatedAirfields().some(({ id }) => id === airfieldId);
}

export function useEditAirfieldMutation(
  airfieldId: string,
): GuideMutation<Schemas['PatchedOperatorEdit']> {
  return useGuideMutation((api, body) =>
    api.PATCH('/operator/airfields/{airfieldId}', { params: { path: { airfieldId } }, body }),
  );
}

export function useSaveNoticeMutation(airfieldId: string): GuideMutation<Notice> {
  return useGuideMutation((api, { id: noticeId, ...body }) =>
    api.PUT(NOTICE_PATH, { params: { path: { airfieldId, noticeId } }, body }),
  );
}

export function useDeleteNoticeMutation(airfieldId: string): GuideMutation<string> {
  return useGuideMutation((api, noticeId) =>
    api.DELETE(NOTICE_PATH, { params: { path: { airfieldId, noticeId } } }),
  );
}
