import type { Notice } from '../../utils/airfields/types';
import type { Schemas } from '../../utils/api/types';
import { GUIDE_KEY } from '../airfields/guide';
import { type Mutation, useApiMutation } from '../api/mutations';

const NOTICE_PATH = '/operator/airfields/{airfieldId}/notices/{noticeId}';

export function useEditAirfieldMutation(
  airfieldId: string,
): Mutation<Schemas['PatchedOperatorEdit']> {
  return useApiMutation(GUIDE_KEY, (api, body) =>
    api.PATCH('/operator/airfields/{airfieldId}', { params: { path: { airfieldId } }, body }),
  );
}

/** `previousValues` is the notice before editing, and is absent for a new one. */
export type NoticeEdit = Notice & { previousValues?: Notice };

export function useSaveNoticeMutation(airfieldId: string): Mutation<NoticeEdit> {
  return useApiMutation(GUIDE_KEY, (api, { id: noticeId, ...body }) =>
    api.PUT(NOTICE_PATH, { params: { path: { airfieldId, noticeId } }, body }),
  );
}

export function useDeleteNoticeMutation(airfieldId: string): Mutation<string> {
  return useApiMutation(GUIDE_KEY, (api, noticeId) =>
    api.DELETE(NOTICE_PATH, { params: { path: { airfieldId, noticeId } } }),
  );
}
