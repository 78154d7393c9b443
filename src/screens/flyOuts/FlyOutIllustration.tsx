import type { ReactNode } from 'react';
import { Circle } from 'react-native-svg';

import { AircraftShape } from '../../components/illustrations/AircraftShape';
import { FlightPathShape } from '../../components/illustrations/FlightPathShape';
import { Illustration } from '../../components/illustrations/Illustration';
import { WHITE } from '../../components/theme/colors';
import { useTheme } from '../../components/theme/theme';

export function FlyOutIllustration(): ReactNode {
  const { colors } = useTheme();
  return (
    <Illustration width={210} height={170}>
      <Circle cx={105} cy={86} r={80} fill={colors.surfaceMuted} />
      <FlightPathShape startX={12} startY={84} curve="C30 84 44 66 64 52" />
      <FlightPathShape startX={40} startY={144} curve="C78 136 92 92 130 62" />
      <FlightPathShape startX={104} startY={162} curve="C118 156 124 138 140 124" />
      <AircraftShape x={82} y={40} headingDeg={56} fill={WHITE} />
      <AircraftShape x={156} y={109} headingDeg={48} fill={WHITE} />
      <AircraftShape x={152} y={45} headingDeg={52} scale={1.45} />
    </Illustration>
  );
}
