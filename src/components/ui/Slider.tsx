import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { durations, fixedColors, radius, shadows, spacing, springs } from '@/design/tokens';
import { clampNumber } from '@/lib/clampNumber';

import { SliderTrack } from './SliderTrack';
import { Text } from './Text';

interface SliderProps {
  label: string;
  value: number;
  min: number;
  max: number;
  /** Restricts the value to integers, each marked on the track. */
  isDiscrete?: boolean;
  /** Names the current value beside the label. By default a screen reader reads a percentage. */
  valueText?: string;
  /** The evenly spaced stops of a gradient track. */
  trackColors?: readonly string[];
  /** Called on each frame of a drag. */
  onChange(value: number): void;
  /** Called once at the end of a drag, a tap or a screen-reader adjustment. */
  onChangeEnd(value: number): void;
}

const THUMB_SIZE = 28;
const DRAGGED_THUMB_SCALE = 1.15;
const ACCESSIBILITY_STEP_COUNT = 10;

export function Slider(props: SliderProps): ReactNode {
  const { label, value, min, max, isDiscrete = false, valueText, trackColors, onChange, onChangeEnd } = props;
  const range = max - min;
  const fraction = (value - min) / range;
  const [width, setWidth] = useState(0);
  const thumbFraction = useSharedValue(fraction);
  const isDragging = useSharedValue(false);

  useEffect(() => {
    if (!isDragging.get()) thumbFraction.set(withTiming(fraction, { duration: durations.pressOut }));
  }, [fraction, isDragging, thumbFraction]);

  function getFractionAtX(x: number): number {
    'worklet';
    return clampNumber((x - THUMB_SIZE / 2) / (width - THUMB_SIZE), 0, 1);
  }

  function getValueAtFraction(trackFraction: number): number {
    'worklet';
    const exactValue = clampNumber(min + trackFraction * range, min, max);
    return isDiscrete ? Math.round(exactValue) : exactValue;
  }

  function dragThumb({ x }: { x: number }): void {
    'worklet';
    isDragging.set(true);
    thumbFraction.set(getFractionAtX(x));
    scheduleOnRN(onChange, getValueAtFraction(getFractionAtX(x)));
  }

  function releaseThumb({ x }: { x: number }): void {
    'worklet';
    const finalValue = getValueAtFraction(getFractionAtX(x));
    isDragging.set(false);
    thumbFraction.set(withTiming((finalValue - min) / range, { duration: durations.pressOut }));
    scheduleOnRN(onChangeEnd, finalValue);
  }

  function adjustValue({ nativeEvent }: AccessibilityActionEvent): void {
    const step = 1 / (isDiscrete ? range : ACCESSIBILITY_STEP_COUNT);
    onChangeEnd(getValueAtFraction(fraction + (nativeEvent.actionName === 'increment' ? step : -step)));
  }

  // A drag that starts vertically fails here and scrolls the page.
  const pan = Gesture.Pan()
    .withTestId(label)
    .activeOffsetX([-spacing.xs, spacing.xs])
    .failOffsetY([-spacing.sm, spacing.sm])
    .onUpdate(dragThumb)
    .onEnd(releaseThumb);
  const tap = Gesture.Tap().maxDistance(spacing.sm).onEnd(releaseThumb);
  const thumbStyle = useAnimatedStyle(() => ({
    left: `${thumbFraction.get() * 100}%`,
    transform: [{ scale: withSpring(isDragging.get() ? DRAGGED_THUMB_SCALE : 1, springs.drag) }],
  }));

  return (
    <GestureDetector gesture={Gesture.Race(pan, tap)}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuetext={valueText ?? `${Math.round(fraction * 100)}%`}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={adjustValue}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      >
        <View style={styles.labels}>
          <Text variant="caption">{label}</Text>
          {valueText !== undefined && <Text variant="chip">{valueText}</Text>}
        </View>
        <View style={styles.trackArea}>
          <SliderTrack gradientColors={trackColors} tickCount={isDiscrete ? range + 1 : 0} thumbSize={THUMB_SIZE} />
          <View style={styles.thumbRange}>
            <Animated.View style={[styles.thumb, thumbStyle]} />
          </View>
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  trackArea: { height: THUMB_SIZE, marginTop: 2, justifyContent: 'center' },
  thumbRange: { position: 'absolute', top: 0, left: 0, right: THUMB_SIZE },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radius.full,
    backgroundColor: fixedColors.handle,
    boxShadow: shadows.handle,
  },
});
