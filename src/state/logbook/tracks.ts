import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { TrackPoint } from '../../utils/logbook/records';
import { readData } from '../api/client';
import type { Runtime } from '../runtime';
import { useRuntime } from '../runtimeContext';
import { selectTrackPoints, upsertTrack } from './trackTable';

/** Reads a track from the phone, downloading it first if another phone recorded it. */
export async function loadTrack(
  { api, database }: Runtime,
  trackId: string,
): Promise<TrackPoint[]> {
  const storedPoints = await selectTrackPoints(database, trackId);
  if (storedPoints) return storedPoints;
  const { points } = await readData(
    api.GET('/logbook/tracks/{trackId}', { params: { path: { trackId } } }),
  );
  await database.runTransaction((transaction) =>
    upsertTrack(transaction, { id: trackId, points, isPending: false }),
  );
  return points;
}

export function useTrackQuery(trackId: string | null): UseQueryResult<TrackPoint[]> {
  const runtime = useRuntime();
  return useQuery({
    queryKey: ['track', trackId],
    queryFn: trackId === null ? skipToken : () => loadTrack(runtime, trackId),
    staleTime: Infinity,
    gcTime: 0,
  });
}
