import type { ReactNode } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { CLOSED_OR_UNKNOWN_COLOR, getSurfaceColor } from './surfaceColors';
import { getHeadingDeg, isStripClosed, listStrips } from '../../utils/airfields/runways';
import type { Airfield } from '../../utils/airfields/types';
import { CHOCK_YELLOW, lightColors, NAVY, WHITE } from '../theme/colors';

// Pins keep their colours in both themes, since they also sit on satellite imagery.
const PIN_COLORS = { ...lightColors, runwayGrass: lightColors.success, runwayHard: NAVY };

interface AirfieldSymbolProps {
  airfield: Airfield;
  size: number;
  isSelected?: boolean;
}

/** A disc in the colour of the main runway's surface, with a bar along its direction. */
export function AirfieldSymbol({ airfield, size, isSelected }: AirfieldSymbolProps): ReactNode {
  const [strip] = listStrips(airfield.runways);
  const openRunway = strip && !isStripClosed(strip) ? strip[0] : undefined;
  const surfaceColor = openRunway
    ? getSurfaceColor(openRunway, PIN_COLORS)
    : CLOSED_OR_UNKNOWN_COLOR;
  const foreground = isSelected ? NAVY : WHITE;
  return (
    <Svg aria-hidden width={size} height={size} viewBox="-12 -12 24 24">
      <Circle
        r={11}
        fill={isSelected ? CHOCK_YELLOW : surfaceColor}
        stroke={foreground}
        strokeWidth={1.8}
      />
      {!strip && <Circle r={3} fill={foreground} />}
      {strip && !openRunway && (
        <Path d="M-4-4L4 4M4-4L-4 4" stroke={foreground} strokeWidth={2.4} />
      )}
      {openRunway && (
        <Rect
          x={-1.8}
          y={-7}
          width={3.6}
          height={14}
          rx={0.8}
          fill={foreground}
          transform={`rotate(${getHeadingDeg(openRunway)})`}
        />
      )}
    </Svg>
  );
}
