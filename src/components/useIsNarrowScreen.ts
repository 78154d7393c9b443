import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 360;

/** Large text makes a screen of regular width narrow too. */
export function useIsNarrowScreen(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / Math.max(fontScale, 1) < MIN_REGULAR_WIDTH;
}
