import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withSequence, withTiming } from 'react-native-reanimated';

import { transitionTiming } from '@/design/motion';
import { durations, spacing } from '@/design/tokens';

const LIFT = { scale: 0.05, rotationDegrees: -2.5, offsetY: -spacing.gutter };

/** On mount, lifts and tilts `children`, then settles them back. */
export function LiftAnimation({ children }: PropsWithChildren): ReactNode {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(
      withSequence(
        withTiming(1, transitionTiming),
        withTiming(0, { duration: 2 * durations.transition, easing: Easing.inOut(Easing.cubic) }),
      ),
    );
  }, [progress]);
  const liftStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: LIFT.offsetY * progress.get() },
      { rotate: `${LIFT.rotationDegrees * progress.get()}deg` },
      { scale: 1 + LIFT.scale * progress.get() },
    ],
  }));
  return <Animated.View style={liftStyle}>{children}</Animated.View>;
}
