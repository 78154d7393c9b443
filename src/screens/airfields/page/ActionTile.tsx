import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { radii } from '../../../components/theme/metrics';
import { useTheme } from '../../../components/theme/theme';
import { fonts } from '../../../components/theme/typography';
import { Touchable } from '../../../components/Touchable';
import { useIsNarrowScreen } from '../../../components/useIsNarrowScreen';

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
