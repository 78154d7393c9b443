import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { combineWithCommonTypes } from '../../utils/contributions/aircraftTypes';
import type { AircraftType } from '../../utils/contributions/types';
import { readAllPages } from '../api/pages';
import { useRuntime } from '../runtimeContext';

/** The common types, which need no signal, then those that moderators have approved. */
export function useAircraftTypes(): AircraftType[] {
  const { api } = useRuntime();
  const { data: approvedTypes } = useQuery({
    queryKey: ['aircraftTypes'],
    queryFn: () => readAllPages((query) => api.GET('/aircraft-types', { params: { query } })),
    meta: { isPersisted: true },
  });
  return useMemo(() => combineWithCommonTypes(approvedTypes ?? []), [approvedTypes]);
}
