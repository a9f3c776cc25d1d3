import { useRef, type ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { durations, opacities } from '@/design/tokens';
import { playHaptic, type HapticKind } from '@/hooks/haptics';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress' | 'children'> {
  /** The accessible name. */
  label: string;
  onPress?: () => void;
  haptic?: HapticKind;
  /** A button ignores the second press of a double tap unless this is true. Other roles accept every press. */
  isRepeatable?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESSED_SCALE = 0.97;
const DOUBLE_TAP_INTERVAL_MS = 350;

/** The base of every control: press scale, haptic feedback and a required accessible name. */
export function Touchable({
  label,
  role = 'button',
  haptic = role === 'button' ? 'press' : 'selection',
  isRepeatable = role !== 'button',
  onPress,
  onPressIn,
  onPressOut,
  disabled,
  style,
  ...props
}: TouchableProps): ReactNode {
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const lastPressTime = useRef(-Infinity);

  function handlePress(): void {
    const pressTime = performance.now();
    if (!isRepeatable && pressTime - lastPressTime.current < DOUBLE_TAP_INTERVAL_MS) return;
    lastPressTime.current = pressTime;
    playHaptic(haptic);
    onPress?.();
  }

  return (
    <AnimatedPressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={handlePress}
      onPressIn={(event) => {
        scale.set(withTiming(PRESSED_SCALE, { duration: durations.pressIn }));
        onPressIn?.(event);
      }}
      onPressOut={(event) => {
        scale.set(withTiming(1, { duration: durations.pressOut }));
        onPressOut?.(event);
      }}
      style={[style, disabled && !props['aria-busy'] && { opacity: opacities.disabled }, scaleStyle]}
      {...props}
    />
  );
}
