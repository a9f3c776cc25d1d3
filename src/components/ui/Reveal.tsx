import { useEffect, type ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { transitionTiming } from '@/design/motion';

/** Fades in on mount, rising by offsetY points. Reanimated skips the animation if reduced motion is on. */
export function Reveal({ offsetY = 0, style, ...props }: ViewProps & { offsetY?: number }): ReactNode {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(1, transitionTiming));
  }, [progress]);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * offsetY }],
  }));
  return <Animated.View style={[style, animatedStyle]} {...props} />;
}
