import { type ReactNode, useEffect } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

/** Fades and slides its content up when it mounts. */
export function SlideIn({ style, ...props }: ViewProps): ReactNode {
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withTiming(1, { duration: 180 })), [progress]);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * 32 }],
  }));
  return <Animated.View style={[style, animatedStyle]} {...props} />;
}
