import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from './Text';
import { MIN_TOUCH_SIZE } from './theme/metrics';
import { Touchable } from './Touchable';

export interface LinkButtonProps {
  label: string;
  /** For a `label` that is ambiguous without its surroundings, such as "Add". */
  accessibilityLabel?: string;
  onPress(): void;
}

export function LinkButton({ label, accessibilityLabel, onPress }: LinkButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      onPress={() => onPress()}
      style={styles.button}
    >
      <Text variant="bodyMedium" color="link" align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The negative margin gives a full touch target the layout height of its text.
  button: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    marginVertical: -12,
    justifyContent: 'center',
  },
  label: { fontSize: 14 },
});
