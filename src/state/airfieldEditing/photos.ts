import { useQuery } from '@tanstack/react-query';

import { ApiError } from '../../utils/api/errors';
import { readData } from '../api/client';
import { type Mutation, useApiMutation } from '../api/mutations';
import { useRuntime } from '../runtimeContext';

const OPERATOR_PHOTO_PATH = '/operator/airfields/{airfieldId}/photo';
const MAX_PHOTO_BYTES = 8 * 1024 * 1024;
// Each response has a newly signed URL, which would download the same photo again.
const URL_REUSE_MS = 15 * 60_000;

function getQueryKey(airfieldId: string): string[] {
  return ['airfieldPhoto', airfieldId];
}

/** Null if the airfield has no photo, or while its URL is not known. */
export function usePhotoUrl(airfieldId: string): string | null {
  const { api } = useRuntime();
  const params = { path: { airfieldId } };
  const query = useQuery({
    queryKey: getQueryKey(airfieldId),
    queryFn: () => readData(api.GET('/airfields/{airfieldId}/photo', { params })),
    staleTime: URL_REUSE_MS,
  });
  return query.data?.url ?? null;
}

/** Uploads a photo, or removes the current one for null. */
export function useReplacePhotoMutation(airfieldId: string): Mutation<Blob | null> {
  const params = { path: { airfieldId } };
  return useApiMutation(getQueryKey(airfieldId), async (api, photo) => {
    if (!photo) return api.DELETE(OPERATOR_PHOTO_PATH, { params });
    if (photo.size > MAX_PHOTO_BYTES) {
      throw new ApiError('photo_too_large', `photo has ${photo.size} bytes.`);
    }
    const form = new FormData();
    form.append('photo', photo, 'photo');
    // The generated type describes a file part as a string.
    return api.PUT(OPERATOR_PHOTO_PATH, {
      params,
      body: { photo: '' },
      bodySerializer: () => form,
    });
  });
}
