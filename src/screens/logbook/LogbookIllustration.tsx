import type { ReactNode } from 'react';
import { Circle, Path } from 'react-native-svg';

import { AircraftShape } from '../../components/illustrations/AircraftShape';
import { FlightPathShape } from '../../components/illustrations/FlightPathShape';
import { Illustration } from '../../components/illustrations/Illustration';
import { lightColors, NAVY, WHITE } from '../../components/theme/colors';
import { useTheme } from '../../components/theme/theme';

const RULED_LINE_YS = [84, 99, 114, 129];

export function LogbookIllustration(): ReactNode {
  const { colors, isDark } = useTheme();
  return (
    <Illustration width={200} height={170}>
      <Circle cx={100} cy={88} r={80} fill={colors.surfaceMuted} />
      <Path
        d="M16 76H184V152Q184 158 178 158H22Q16 158 16 152Z"
        fill={isDark ? colors.chartBarMuted : NAVY}
      />
      <Path d="M24 68Q62 58 100 72Q138 58 176 68V146Q138 138 100 152Q62 138 24 146Z" fill={WHITE} />
      <Path d="M100 72V152" stroke={lightColors.border} strokeWidth={2} />
      {RULED_LINE_YS.map((y) => (
        <Path
          key={y}
          d={`M35 ${y}q27-5 53 3M165 ${y}q-27-5-53 3`}
          fill="none"
          stroke={lightColors.border}
          strokeWidth={3}
          strokeLinecap="round"
        />
      ))}
      <FlightPathShape startX={55} startY={110} curve="C78 100 62 52 100 47S140 42 150 33" />
      <AircraftShape x={168} y={22} headingDeg={55} scale={1.15} />
    </Illustration>
  );
}
