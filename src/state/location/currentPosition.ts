import { useQuery } from '@tanstack/react-query';

import type { Coordinates } from '../../utils/geo/coordinates';
import { useRuntime } from '../runtimeContext';

export const CURRENT_POSITION_KEY = ['currentPosition'];

export interface CurrentPosition {
  position: Coordinates | null;
  isDenied: boolean;
  /** Asks for permission if necessary. Resolves to null if no position is available. */
  requestPosition(): Promise<Coordinates | null>;
}

/** The phone's position. It is read without a prompt only if permission was already granted. */
export function useCurrentPosition(): CurrentPosition {
  const { location } = useRuntime().services;
  const query = useQuery({
    queryKey: CURRENT_POSITION_KEY,
    queryFn: async () => {
      const access = await location.getAccess();
      // A failed query would keep its previous fix, from wherever the phone was then.
      const fix = access === 'granted' ? await location.getCurrentFix().catch(() => null) : null;
      return { access, fix };
    },
  });

  async function requestPosition(): Promise<Coordinates | null> {
    await location.requestForegroundAccess();
    return (await query.refetch()).data?.fix ?? null;
  }

  return {
    position: query.data?.fix ?? null,
    isDenied: query.data?.access === 'denied',
    requestPosition,
  };
}
