import { useState } from 'react';

import { useBoundsAround } from '../../../components/map/useBoundsAround';
import { useAirfield } from '../../../state/airfields/guide';
import { useHomeAirfield } from '../../../state/airfields/myAirfields';
import type { AirfieldPin } from '../../../utils/airfields/pins';
import { type Bounds, computeBounds } from '../../../utils/geo/bounds';
import { computeDistanceNm, type Coordinates } from '../../../utils/geo/coordinates';

const HOME_MARGIN_NM = 39;
const POINT_MARGIN_NM = 15;

interface MapFocus {
  bounds: Bounds;
  selectedId: string | null | undefined;
  showPoints(points: Coordinates[]): void;
  pressPin(pin: AirfieldPin): void;
  clearSelection(): void;
}

/**
 * The camera and the selection. Both follow the home airfield until the pilot changes them. A new
 * `request` selects its airfield, and calls `clearFilters` so that no filter hides it.
 */
export function useMapFocus(
  request: { airfieldId: string } | undefined,
  clearFilters: () => void,
): MapFocus {
  const home = useHomeAirfield();
  const homeBounds = useBoundsAround(home, HOME_MARGIN_NM);
  const requestedAirfield = useAirfield(request?.airfieldId);
  const [bounds = homeBounds, setBounds] = useState<Bounds>();
  const [selectedId = home?.id, setSelectedId] = useState<string | null>();
  const [handledRequest, setHandledRequest] = useState<typeof request>();

  function showPoints(points: Coordinates[]): void {
    setBounds(computeBounds(points, POINT_MARGIN_NM));
  }

  /** A named cluster is selected by the first press and expanded by the second. */
  function pressPin({ airfield, members, position, isCountOnly }: AirfieldPin): void {
    if (isCountOnly || (members.length > 1 && airfield.id === selectedId)) {
      const radiusNm = Math.max(1, ...members.map((member) => computeDistanceNm(position, member)));
      setBounds(computeBounds(members, radiusNm / 2));
    } else {
      setSelectedId(airfield.id);
    }
  }

  if (requestedAirfield && request !== handledRequest) {
    setHandledRequest(request);
    clearFilters();
    setSelectedId(requestedAirfield.id);
    showPoints([requestedAirfield]);
  }

  return { bounds, selectedId, showPoints, pressPin, clearSelection: () => setSelectedId(null) };
}
