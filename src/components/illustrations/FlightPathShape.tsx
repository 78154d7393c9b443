import type { ReactNode } from 'react';
import { Circle, Path } from 'react-native-svg';

import { NAVY } from '../theme/colors';
import { useTheme } from '../theme/theme';

interface FlightPathShapeProps {
  startX: number;
  startY: number;
  /** SVG path commands that continue from the start. */
  curve: string;
}

/** The dotted track that every illustration shares. It must be inside an Svg. */
export function FlightPathShape({ startX, startY, curve }: FlightPathShapeProps): ReactNode {
  const { colors } = useTheme();
  return (
    <>
      <Path
        d={`M${startX} ${startY}${curve}`}
        fill="none"
        stroke={colors.track}
        strokeWidth={2.5}
        strokeLinecap="round"
        strokeDasharray="2 7"
      />
      <Circle cx={startX} cy={startY} r={5} fill={colors.accent} stroke={NAVY} strokeWidth={2.5} />
    </>
  );
}
