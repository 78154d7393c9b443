import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { CARD_GAP, FLOATING_SHADOW, radii, SCREEN_MARGIN } from './theme/metrics';
import { useTheme } from './theme/theme';
import { useToastClearance } from './toast';
import { Touchable } from './Touchable';
import { useScreenInsets } from './useScreenInsets';

/** Scrolling content ends with a space of this height, so that the button covers none of it. */
export const FLOATING_BUTTON_HEIGHT = 52;

interface FloatingButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
}

export function FloatingButton({ icon, label, onPress }: FloatingButtonProps): ReactNode {
  const { colors } = useTheme();
  const insets = useScreenInsets();
  useToastClearance(FLOATING_BUTTON_HEIGHT);
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor: colors.text, bottom: insets.bottom + CARD_GAP }]}
    >
      <Icon name={icon} color="surface" />
      <Text variant="heading" color="surface">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: SCREEN_MARGIN,
    height: FLOATING_BUTTON_HEIGHT,
    paddingLeft: 18,
    paddingRight: 22,
    borderRadius: radii.pill,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    boxShadow: FLOATING_SHADOW,
  },
});
