import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from './theme/colors';
import { useTheme } from './theme/theme';

const HEIGHT = 6;

interface ProgressBarProps {
  /** Clamped to the range 0 to 1. */
  fraction: number;
  color?: ColorName;
}

/** A picture of a figure that is also shown as text, so screen readers skip it. */
export function ProgressBar({ fraction, color = 'chartBar' }: ProgressBarProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.bar, { backgroundColor: colors.surfaceMuted }]}>
      {fraction > 0 && (
        <View
          style={[
            styles.bar,
            { width: `${Math.min(fraction, 1) * 100}%`, backgroundColor: colors[color] },
          ]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: HEIGHT, minWidth: HEIGHT, borderRadius: HEIGHT / 2 },
});
