import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Schemas } from '../../utils/api/types';
import { readData } from '../api/client';
import { useRuntime } from '../runtimeContext';

/** `venueLimit` applies to each airfield, and defaults to the server's maximum. */
export function useHospitalityQuery(
  airfieldIds: string[],
  venueLimit?: number,
): UseQueryResult<Schemas['Hospitality']> {
  const { api } = useRuntime();
  const query = { airfieldIds: [...airfieldIds].sort(), venueLimit };
  return useQuery({
    queryKey: ['hospitality', query],
    queryFn: () => readData(api.GET('/hospitality', { params: { query } })),
    meta: { isPersisted: true },
  });
}

export function useFuelPricesQuery(airfieldId: string): UseQueryResult<Schemas['NearbyFuel']> {
  const { api } = useRuntime();
  return useQuery({
    queryKey: ['fuelPrices', airfieldId],
    queryFn: () =>
      readData(api.GET('/fuel-prices/{airfieldId}', { params: { path: { airfieldId } } })),
    meta: { isPersisted: true },
  });
}
