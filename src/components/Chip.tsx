import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Row } from './layout';
import { Text } from './Text';
import { MIN_TOUCH_SIZE, radii, SCREEN_MARGIN } from './theme/metrics';
import { useTheme } from './theme/theme';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress(): void;
  /** Leave undefined for a chip that acts as a plain button. */
  isSelected?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  isSelected,
  icon,
  trailingIcon,
  accessibilityLabel,
}: ChipProps): ReactNode {
  const { colors } = useTheme();
  const foreground = isSelected ? 'surface' : 'text';
  const pillColors = {
    backgroundColor: isSelected ? colors.text : colors.surface,
    borderColor: isSelected ? colors.text : colors.border,
  };
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      aria-label={accessibilityLabel ?? label}
      onPress={() => onPress()}
      style={styles.target}
    >
      <Row gap={6} style={[styles.pill, pillColors]}>
        {icon && <Icon name={icon} size={17} color={foreground} />}
        <Text variant="bodyMedium" color={foreground} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={17} color={foreground} />}
      </Row>
    </Touchable>
  );
}

/** One line of chips that scrolls to the edges of the screen. */
export function ChipRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, maxWidth: 288, justifyContent: 'center' },
  pill: { minHeight: 36, paddingHorizontal: 13, borderRadius: radii.pill, borderWidth: 1 },
  label: { fontSize: 14 },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SCREEN_MARGIN, marginVertical: -4 },
  rowContent: { gap: 8, paddingHorizontal: SCREEN_MARGIN },
});
