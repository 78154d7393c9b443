import { useState } from 'react';

import { useAirfield } from '../../../state/airfields/guide';
import { useHomeAirfield } from '../../../state/airfields/myAirfields';
import { useCurrentPosition } from '../../../state/location/currentPosition';
import type { Airfield } from '../../../utils/airfields/types';
import type { Coordinates } from '../../../utils/geo/coordinates';

export type OriginChoice =
  | { kind: 'airfield'; airfieldId: string }
  | { kind: 'gps' }
  | { kind: 'point'; point: Coordinates };

export interface SearchOrigin {
  choice: OriginChoice;
  /** Null while the choice has no position, such as GPS without permission. */
  position: Coordinates | null;
  airfield: Airfield | undefined;
  setChoice(choice: OriginChoice): void;
}

/** Where distances are measured from. The default is the home airfield, or GPS without one. */
export function useSearchOrigin(initialChoice?: OriginChoice): SearchOrigin {
  const home = useHomeAirfield();
  const gps = useCurrentPosition();
  const defaultChoice: OriginChoice = home
    ? { kind: 'airfield', airfieldId: home.id }
    : { kind: 'gps' };
  const [choice = defaultChoice, setChoice] = useState(initialChoice);
  const airfield = useAirfield(choice.kind === 'airfield' ? choice.airfieldId : null);

  function getPosition(): Coordinates | null {
    if (choice.kind === 'point') return choice.point;
    return choice.kind === 'gps' ? gps.position : (airfield ?? null);
  }

  return { choice, position: getPosition(), airfield, setChoice };
}
