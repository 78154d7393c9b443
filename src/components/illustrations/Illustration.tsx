import type { ReactNode } from 'react';
import Svg from 'react-native-svg';

import { useIsShortScreen } from '../useIsShortScreen';

const SHORT_SCREEN_SCALE = 0.65;

export function useIllustrationScale(): number {
  return useIsShortScreen() ? SHORT_SCREEN_SCALE : 1;
}

interface IllustrationProps {
  width: number;
  height: number;
  children: ReactNode;
}

/** A decorative SVG. It shrinks on a short screen, so that the action under it stays visible. */
export function Illustration({ width, height, children }: IllustrationProps): ReactNode {
  const scale = useIllustrationScale();
  return (
    <Svg
      aria-hidden
      width={width * scale}
      height={height * scale}
      viewBox={`0 0 ${width} ${height}`}
    >
      {children}
    </Svg>
  );
}
