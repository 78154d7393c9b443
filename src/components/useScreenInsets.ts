import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The space that a screen leaves clear. Inside a tab, the tab bar covers the home indicator. */
export function useScreenInsets(): { top: number; bottom: number } {
  const insets = useSafeAreaInsets();
  const isInsideTab = useContext(BottomTabBarHeightContext) !== undefined;
  return { top: Math.max(insets.top + 4, 16), bottom: isInsideTab ? 0 : insets.bottom };
}
