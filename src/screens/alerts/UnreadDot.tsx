import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useTheme } from '../../components/theme/theme';

export function UnreadDot({ style, ...props }: ViewProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={[styles.dot, { backgroundColor: colors.link, borderColor: colors.surface }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  dot: { width: 14, height: 14, borderRadius: 7, borderWidth: 2, pointerEvents: 'none' },
});
