import type { ReactNode } from 'react';
import Svg from 'react-native-svg';

import { AircraftShape } from '../../components/illustrations/AircraftShape';
import { CHOCK_YELLOW, darkColors } from '../../components/theme/colors';
import type { TrackedAircraft } from '../../utils/positions/progress';

// Symbols keep their colours in both themes, since they have a navy outline.
function getFill({ progress, isOwn }: TrackedAircraft): string {
  if (!progress || progress.isStale) return darkColors.textSecondary;
  return isOwn ? darkColors.track : CHOCK_YELLOW;
}

/** An aircraft along its track: magenta for the user's own, yellow for others, grey if stale. */
export function AircraftSymbol({
  aircraft,
  size,
}: {
  aircraft: TrackedAircraft;
  size: number;
}): ReactNode {
  const headingDeg = aircraft.progress?.position.trackDeg ?? 0;
  return (
    <Svg aria-hidden width={size} height={size} viewBox="-18 -18 36 36">
      <AircraftShape x={0} y={0} headingDeg={headingDeg} fill={getFill(aircraft)} />
    </Svg>
  );
}
