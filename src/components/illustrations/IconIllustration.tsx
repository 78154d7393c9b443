import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle } from 'react-native-svg';

import { Icon, type IconName } from '../Icon';
import { Column } from '../layout';
import { AircraftShape } from './AircraftShape';
import { FlightPathShape } from './FlightPathShape';
import { Illustration, useIllustrationScale } from './Illustration';
import { useTheme } from '../theme/theme';

export function IconIllustration({ icon }: { icon: IconName }): ReactNode {
  const { colors } = useTheme();
  const scale = useIllustrationScale();
  return (
    <View aria-hidden>
      <Illustration width={190} height={144}>
        <Circle cx={95} cy={72} r={60} fill={colors.surfaceMuted} />
        <Circle cx={95} cy={72} r={40} fill={colors.surface} />
        <FlightPathShape startX={26} startY={100} curve="C22 36 80 8 138 18" />
        <AircraftShape x={158} y={22} headingDeg={102} scale={1.15} />
      </Illustration>
      <Column align="center" justify="center" style={StyleSheet.absoluteFill}>
        <Icon name={icon} size={44 * scale} />
      </Column>
    </View>
  );
}
