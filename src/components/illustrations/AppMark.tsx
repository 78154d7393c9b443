import type { ReactNode } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { CHOCKS_SHAPE, WHEEL_CIRCLES } from './appMarkShapes';
import { darkColors, NAVY } from '../theme/colors';

export function AppMark({ size }: { size: number }): ReactNode {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Rect x={0.5} y={0.5} width={99} height={99} rx={22} fill={NAVY} stroke={darkColors.border} />
      {WHEEL_CIRCLES.map((circle) => (
        <Circle key={circle.r} {...circle} />
      ))}
      <Path {...CHOCKS_SHAPE} />
    </Svg>
  );
}
