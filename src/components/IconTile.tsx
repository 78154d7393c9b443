import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { type ColorName, type Tone, TONE_COLORS } from './theme/colors';
import { radii } from './theme/metrics';
import { useTheme } from './theme/theme';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  /** The icon's colour on a neutral tile. */
  color?: ColorName;
}

export function IconTile({ icon, tone = 'neutral', color }: IconTileProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <View style={[styles.tile, { backgroundColor: colors[background] }]}>
      <Icon name={icon} color={tone === 'neutral' ? color : foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 40,
    height: 40,
    borderRadius: radii.tile,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
