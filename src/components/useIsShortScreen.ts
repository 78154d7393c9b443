import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 700;

/** Large text makes a screen of regular height short too. */
export function useIsShortScreen(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / Math.max(fontScale, 1) < MIN_REGULAR_HEIGHT;
}
