import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { Platform } from 'react-native';

import type { MapViewProps } from '../map/types';
import { useTheme } from '../theme/theme';

interface MapKeys {
  mapKey?: string;
  childrenKey?: string;
}

/**
 * The React keys that remount an Android map where react-native-maps 1.27 cannot update it:
 * - It loses track of a child when another is inserted before it, and can then never remove it.
 * - It ignores the removal of a child while its screen is covered.
 * - It reads `userInterfaceStyle` only when it creates the map.
 */
export function useMapKeys({ circles = [], lines = [], markers = [] }: MapViewProps): MapKeys {
  const { isDark } = useTheme();
  const isFocused = useIsFocused();
  // React Native orders native children by zIndex, so a new zIndex is an insertion too.
  const childrenKey = [
    ...[...circles, ...lines].map(({ id }) => id),
    ...markers.map(({ id, zIndex }) => `${id}:${zIndex}`),
  ].join();

  const [previous, setPrevious] = useState({ childrenKey, isFocused, remountCount: 0 });
  if (childrenKey !== previous.childrenKey || isFocused !== previous.isFocused) {
    const hasChangedWhileCovered = childrenKey !== previous.childrenKey && !previous.isFocused;
    const remountCount = previous.remountCount + (hasChangedWhileCovered ? 1 : 0);
    setPrevious({ childrenKey, isFocused, remountCount });
  }

  return Platform.OS === 'android'
    ? { mapKey: `${isDark}:${previous.remountCount}`, childrenKey }
    : {};
}
