import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';

import { CHOCK_YELLOW, NAVY } from '../theme/colors';

// A light aircraft from above, 32 units across, centred on the origin and pointing up.
const OUTLINE =
  'M0-13C1.6-13 2.4-11 2.4-8V-6L15-5Q16-5 16-3.5V-1.5Q16 0 15 0L2.4 1L1.3 9L6 10V13H-6V10L-1.3 9L-2.4 1L-15 0Q-16 0-16-1.5V-3.5Q-16-5-15-5L-2.4-6V-8C-2.4-11-1.6-13 0-13Z';

interface AircraftShapeProps {
  x: number;
  y: number;
  headingDeg: number;
  scale?: number;
  fill?: string;
}

/** An SVG element; it must be inside an Svg. */
export function AircraftShape({
  x,
  y,
  headingDeg,
  scale = 1,
  fill = CHOCK_YELLOW,
}: AircraftShapeProps): ReactNode {
  return (
    <Path
      d={OUTLINE}
      transform={`translate(${x} ${y}) rotate(${headingDeg}) scale(${scale})`}
      fill={fill}
      stroke={NAVY}
      strokeWidth={1.2}
      strokeLinejoin="round"
    />
  );
}
