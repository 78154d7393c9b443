import { useMemo } from 'react';

import { type Bounds, computeBounds, UK_BOUNDS } from '../../utils/geo/bounds';
import type { Coordinates } from '../../utils/geo/coordinates';

/** Bounds that keep their identity, and so leave the camera alone, until `centre` moves. */
export function useBoundsAround(centre: Coordinates | undefined, radiusNm: number): Bounds {
  const { latitude, longitude } = centre ?? {};
  return useMemo(
    () =>
      latitude === undefined || longitude === undefined
        ? UK_BOUNDS
        : computeBounds([{ latitude, longitude }], radiusNm),
    [latitude, longitude, radiusNm],
  );
}
