import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Schemas } from '../../utils/api/types';
import { readData } from '../api/client';
import { type Mutation, useApiMutation } from '../api/mutations';
import { useRuntime } from '../runtimeContext';

const QUERY_KEY = 'weatherStation';
const STATION_PATH = '/operator/airfields/{airfieldId}/weather-station';
const REFRESH_INTERVAL_MS = 15_000;

/** Where a station sends its readings. A console appends its parameters directly to `path`. */
export function useUploadAddress(): { host: string; path: string } {
  const { serverUrl } = useRuntime().services;
  const { host, pathname } = new URL(`${serverUrl}/api/v1/weatherstation/updateweatherstation.php`);
  return { host, path: `${pathname}?` };
}

/** The status is stored on the phone. It never contains the station's key. */
export function useStationQuery(airfieldId: string): UseQueryResult<Schemas['StationStatus']> {
  const { api } = useRuntime();
  return useQuery({
    queryKey: [QUERY_KEY, airfieldId],
    queryFn: () => readData(api.GET(STATION_PATH, { params: { path: { airfieldId } } })),
    refetchInterval: REFRESH_INTERVAL_MS,
    meta: { isPersisted: true },
  });
}

export function useIssueStationKeyMutation(
  airfieldId: string,
): Mutation<void, Schemas['StationKey']> {
  return useApiMutation([QUERY_KEY, airfieldId], (api) =>
    readData(api.POST(STATION_PATH, { params: { path: { airfieldId } } })),
  );
}

export function useDisconnectStationMutation(airfieldId: string): Mutation<void> {
  return useApiMutation([QUERY_KEY, airfieldId], (api) =>
    api.DELETE(STATION_PATH, { params: { path: { airfieldId } } }),
  );
}
