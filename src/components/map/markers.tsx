import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Coordinates } from '../../utils/geo/coordinates';
import { Text } from '../Text';
import type { MapMarker } from './types';
import { CHOCK_YELLOW, NAVY } from '../theme/colors';
import { useTheme } from '../theme/theme';

const LABEL_HEIGHT = 18;

/** Puts `label` under `children`, with equal space above so that `children` stays centred. */
export function LabelledMarker({
  label,
  children,
}: {
  label: string;
  children: ReactNode;
}): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={styles.marker}>
      {children}
      <View style={[styles.label, label !== '' && { backgroundColor: `${colors.surface}D9` }]}>
        <Text
          variant="captionStrong"
          numberOfLines={1}
          allowFontScaling={false}
          style={styles.labelText}
        >
          {label}
        </Text>
      </View>
    </View>
  );
}

/** A yellow dot with a name, for the ends of a route. */
export function createWaypointMarker(id: string, position: Coordinates, label: string): MapMarker {
  return {
    id,
    position,
    accessibilityLabel: label,
    contentKey: label,
    content: (
      <LabelledMarker label={label}>
        <View style={styles.dot} />
      </LabelledMarker>
    ),
  };
}

const styles = StyleSheet.create({
  marker: { alignItems: 'center', paddingTop: LABEL_HEIGHT },
  label: {
    height: LABEL_HEIGHT - 2,
    marginTop: 2,
    maxWidth: 140,
    paddingHorizontal: 5,
    borderRadius: 8,
  },
  labelText: { fontSize: 11 },
  dot: {
    width: 14,
    height: 14,
    borderRadius: 7,
    borderWidth: 2.5,
    borderColor: NAVY,
    backgroundColor: CHOCK_YELLOW,
  },
});
