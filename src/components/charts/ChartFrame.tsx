import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

interface ChartFrameProps {
  /** The chart's text equivalent. */
  description: string;
  height: number;
  children(width: number): ReactNode;
}

/** An SVG canvas as wide as its parent. */
export function ChartFrame({ description, height, children }: ChartFrameProps): ReactNode {
  const [width, setWidth] = useState(0);
  return (
    <View
      accessible
      role="img"
      aria-label={description}
      style={{ height }}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      {width > 0 && (
        <Svg width={width} height={height}>
          {children(width)}
        </Svg>
      )}
    </View>
  );
}
