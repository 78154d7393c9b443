import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from './Icon';
import type { ColorName } from './theme/colors';
import { FLOATING_SHADOW, MIN_TOUCH_SIZE, radii } from './theme/metrics';
import { useTheme } from './theme/theme';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  variant?: 'surface' | 'primary' | 'floating' | 'tile';
  color?: ColorName;
  isDisabled?: boolean;
}

const BACKGROUNDS = {
  surface: 'surface',
  primary: 'accent',
  floating: 'surface',
  tile: 'surfaceMuted',
} as const;

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'surface',
  color,
  isDisabled,
}: IconButtonProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        { backgroundColor: colors[BACKGROUNDS[variant]], borderColor: colors.border },
        variant === 'floating' && styles.floating,
        variant === 'tile' && styles.tile,
        isDisabled && styles.disabled,
      ]}
    >
      <Icon name={icon} size={24} color={variant === 'primary' ? 'onAccent' : color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  floating: { borderWidth: 1, boxShadow: FLOATING_SHADOW },
  tile: { borderRadius: radii.tile },
  disabled: { opacity: 0.45 },
});
