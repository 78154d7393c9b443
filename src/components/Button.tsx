import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import type { ColorName } from './theme/colors';
import { radii } from './theme/metrics';
import { useTheme } from './theme/theme';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  primary: { background: 'accent', foreground: 'onAccent' },
  secondary: { background: 'surfaceMuted', foreground: 'text' },
  surface: { background: 'surface', foreground: 'text' },
  destructive: { background: 'dangerTint', foreground: 'danger' },
} satisfies Record<string, Record<string, ColorName>>;

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: IconName;
  /** Shows progress and ignores presses. */
  isBusy?: boolean;
  isDisabled?: boolean;
  flex?: number;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isBusy,
  isDisabled,
  flex,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { background, foreground } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy || isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        { backgroundColor: colors[background], flex },
        isDisabled && styles.disabled,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {!isBusy && icon && <Icon name={icon} color={foreground} />}
      <Text variant="bodyStrong" color={foreground} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    paddingHorizontal: 16,
    paddingVertical: 4,
    borderRadius: radii.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
  disabled: { opacity: 0.45 },
  label: { fontSize: 16 },
});
