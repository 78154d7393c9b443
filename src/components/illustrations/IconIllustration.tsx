import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Icon, type IconName } from '../Icon';
import { AircraftShape } from './AircraftShape';
import { FlightPathShape } from './FlightPathShape';
import { useTheme } from '../theme/theme';

export function IconIllustration({ icon }: { icon: IconName }): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={190} height={140}>
        <Circle cx={95} cy={76} r={60} fill={colors.surfaceMuted} />
        <Circle cx={95} cy={76} r={40} fill={colors.surface} />
        <FlightPathShape startX={26} startY={104} curve="C22 40 80 10 138 20" />
        <AircraftShape x={158} y={24} headingDeg={102} scale={1.15} />
      </Svg>
      <View style={styles.icon}>
        <Icon name={icon} size={44} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  icon: {
    position: 'absolute',
    left: 55,
    top: 36,
    width: 80,
    height: 80,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
