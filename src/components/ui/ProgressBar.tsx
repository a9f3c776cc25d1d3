import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';

import { transitionTiming } from '@/design/motion';
import { radius } from '@/design/tokens';
import { useTheme } from '@/hooks/useTheme';

interface ProgressBarProps {
  label: string;
  value: number;
  max: number;
}

export function ProgressBar({ label, value, max }: ProgressBarProps): ReactNode {
  const { colors } = useTheme();
  const fraction = useDerivedValue(() => withTiming(value / Math.max(max, 1), transitionTiming));
  const widthStyle = useAnimatedStyle(() => ({ width: `${fraction.get() * 100}%` }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={value}
      style={[styles.bar, { backgroundColor: colors.border }]}
    >
      <Animated.View style={[styles.bar, { backgroundColor: colors.text }, widthStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 3, borderRadius: radius.full } });
