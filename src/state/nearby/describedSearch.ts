import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Schemas } from '../../utils/api/types';
import type { Coordinates } from '../../utils/geo/coordinates';
import type { SearchFilters } from '../../utils/nearby/searchFilters';
import { readData } from '../api/client';
import type { Mutation } from '../api/mutations';
import { useRuntime } from '../runtimeContext';

// About 100 m, so that GPS noise does not repeat the search.
const ORIGIN_DECIMAL_PLACES = 3;

export function useInterpretationMutation(): Mutation<string, Schemas['Interpretation']> {
  const { api } = useRuntime();
  return useMutation({
    mutationFn: (text) => readData(api.POST('/airfield-search/interpretation', { body: { text } })),
  });
}

export function useMatchesQuery(
  filters: SearchFilters,
  position: Coordinates | null,
): UseQueryResult<Schemas['AirfieldMatches']> {
  const { api } = useRuntime();
  const origin = position && {
    latitude: Number(position.latitude.toFixed(ORIGIN_DECIMAL_PLACES)),
    longitude: Number(position.longitude.toFixed(ORIGIN_DECIMAL_PLACES)),
  };
  return useQuery({
    queryKey: ['airfieldMatches', filters, origin],
    queryFn: () => readData(api.POST('/airfield-search/matches', { body: { filters, origin } })),
  });
}
