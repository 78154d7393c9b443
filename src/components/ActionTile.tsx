import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { radii } from './theme/metrics';
import { useTheme } from './theme/theme';
import { fonts } from './theme/typography';
import { Touchable } from './Touchable';
import { useIsNarrowScreen } from './useIsNarrowScreen';

interface ActionTileProps {
  icon: IconName;
  label: string;
  onPress(): void;
}

/** Up to five fit in a row. */
export function ActionTile({ icon, label, onPress }: ActionTileProps): ReactNode {
  const { colors } = useTheme();
  const isNarrow = useIsNarrowScreen();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.tile, { backgroundColor: colors.surface }]}
    >
      <Icon name={icon} />
      <Text
        variant="captionStrong"
        numberOfLines={1}
        adjustsFontSizeToFit
        style={[styles.label, isNarrow && styles.narrowLabel]}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, alignItems: 'center', gap: 3, paddingVertical: 10, borderRadius: radii.button },
  label: { fontFamily: fonts.medium },
  narrowLabel: { fontSize: 11 },
});
