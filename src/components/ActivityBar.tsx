import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { type Tone, TONE_COLORS } from './theme/colors';
import { MIN_TOUCH_SIZE, SCREEN_MARGIN } from './theme/metrics';
import { useTheme } from './theme/theme';
import { Touchable } from './Touchable';

interface ActivityBarProps {
  label: string;
  icon: IconName;
  tone: Tone;
  onPress(): void;
}

/** The slim bar above the tabs that names an ongoing activity and leads back to it. */
export function ActivityBar({ label, icon, tone, onPress }: ActivityBarProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.bar, { backgroundColor: colors[background] }]}
    >
      <Icon name={icon} size={18} color={foreground} />
      <Text variant="bodyStrong" color={foreground} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
      <Icon name="chevron-right" color={foreground} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SCREEN_MARGIN,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },
  label: { flex: 1, fontSize: 14 },
});
