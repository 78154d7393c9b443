import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Option } from './OptionSheet';
import { Text } from './Text';
import { MIN_TOUCH_SIZE, radii } from './theme/metrics';
import { useTheme } from './theme/theme';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  options: Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const { colors } = useTheme();
  return (
    <View role="tablist" style={[styles.track, { backgroundColor: colors.surfaceMuted }]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View
              style={[
                styles.segment,
                isSelected && [styles.selected, { backgroundColor: colors.surfaceSelected }],
              ]}
            >
              <Text
                variant={isSelected ? 'bodyStrong' : 'bodyMedium'}
                color={isSelected ? 'text' : 'textSecondary'}
                numberOfLines={1}
                adjustsFontSizeToFit
                style={styles.label}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radii.button },
  target: { flex: 1, minHeight: MIN_TOUCH_SIZE, padding: 3 },
  segment: { flexGrow: 1, borderRadius: 11, alignItems: 'center', justifyContent: 'center' },
  selected: { boxShadow: '0 1px 3px rgba(9, 17, 28, 0.16)' },
  label: { fontSize: 14 },
});
