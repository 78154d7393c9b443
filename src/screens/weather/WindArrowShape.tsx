import type { ReactNode } from 'react';
import { Path, type PathProps } from 'react-native-svg';

/** An SVG arrow, 44 units long and centred on the origin, that shows a wind from the north. */
export function WindArrowShape(props: PathProps): ReactNode {
  return <Path d="M-3.5-22H3.5V4H10L0 22L-10 4H-3.5Z" strokeLinejoin="round" {...props} />;
}
