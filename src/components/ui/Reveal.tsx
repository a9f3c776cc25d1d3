import { useEffect, type ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { durations } from '@/design/tokens';

/** Fades in on mount, rising by offsetY points. Reanimated skips the animation if reduced motion is on. */
export function Reveal({ offsetY = 0, style, ...props }: ViewProps & { offsetY?: number }): ReactNode {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(1, { duration: durations.transition, easing: Easing.out(Easing.cubic) }));
  }, [progress]);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * offsetY }],
  }));
  return <Animated.View style={[style, animatedStyle]} {...props} />;
}
