import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LabelledMarker } from './markers';
import type { MapMarker } from './types';
import { getShortName } from '../../utils/airfields/names';
import type { AirfieldPin } from '../../utils/airfields/pins';
import { t } from '../../utils/i18n';
import { AirfieldSymbol } from '../airfields/AirfieldSymbol';
import { Text } from '../Text';
import { NAVY, WHITE } from '../theme/colors';
import { radii } from '../theme/metrics';
import { useTheme } from '../theme/theme';

function CountPin({ count }: { count: number }): ReactNode {
  return (
    <View style={styles.countTarget}>
      <View style={styles.countDisc}>
        <Text variant="numericValue" allowFontScaling={false} style={styles.countText}>
          {count}
        </Text>
      </View>
    </View>
  );
}

function NamedPin({ pin, isSelected }: { pin: AirfieldPin; isSelected: boolean }): ReactNode {
  const { colors } = useTheme();
  const otherCount = pin.members.length - 1;
  return (
    <LabelledMarker label={pin.label}>
      <View style={styles.symbol}>
        <AirfieldSymbol
          airfield={pin.airfield}
          size={isSelected ? 34 : 22}
          isSelected={isSelected}
        />
        {otherCount > 0 && (
          <View style={[styles.badge, { backgroundColor: colors.surfaceSelected }]}>
            <Text variant="captionStrong" allowFontScaling={false} style={styles.badgeText}>
              +{otherCount}
            </Text>
          </View>
        )}
      </View>
    </LabelledMarker>
  );
}

function describePin({ airfield, members, isCountOnly }: AirfieldPin): string {
  if (isCountOnly) return t('airfields.count', { count: members.length });
  const name = getShortName(airfield);
  return members.length > 1
    ? t('airfields.map.namedCluster', { name, count: members.length - 1 })
    : name;
}

export function createPinMarker(pin: AirfieldPin, isSelected: boolean): MapMarker {
  return {
    id: pin.airfield.id,
    position: pin.position,
    accessibilityLabel: describePin(pin),
    zIndex: isSelected ? 2 : 1,
    contentKey: JSON.stringify([
      pin.label,
      pin.members.length,
      pin.isCountOnly,
      isSelected,
      pin.airfield.runways,
    ]),
    content: pin.isCountOnly ? (
      <CountPin count={pin.members.length} />
    ) : (
      <NamedPin pin={pin} isSelected={isSelected} />
    ),
  };
}

const styles = StyleSheet.create({
  countTarget: { padding: 7 },
  countDisc: {
    minWidth: 30,
    height: 30,
    paddingHorizontal: 4,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: WHITE,
    backgroundColor: NAVY,
  },
  countText: { fontSize: 15, lineHeight: 18, color: WHITE },
  // Android clips a marker to its bounds, so the padding makes room for the badge.
  symbol: { paddingHorizontal: 12 },
  badge: {
    position: 'absolute',
    top: -6,
    right: 0,
    paddingHorizontal: 3,
    borderRadius: radii.pill,
  },
  badgeText: { fontSize: 9, lineHeight: 13 },
});
