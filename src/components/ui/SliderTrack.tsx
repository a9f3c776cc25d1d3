import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius } from '@/design/tokens';
import { useTheme } from '@/hooks/useTheme';

interface SliderTrackProps {
  /** At least two colours. */
  gradientColors?: readonly string[];
  tickCount: number;
  thumbSize: number;
}

const TRACK_HEIGHT = 8;
const TICK_SIZE = 4;

export function SliderTrack({ gradientColors, tickCount, thumbSize }: SliderTrackProps): ReactNode {
  const { colors } = useTheme();
  if (gradientColors) {
    const [firstColor, secondColor, ...otherColors] = gradientColors;
    return (
      <LinearGradient
        colors={[firstColor, secondColor, ...otherColors]}
        start={[0, 0]}
        end={[1, 0]}
        style={styles.track}
      />
    );
  }
  return (
    <View style={[styles.track, { backgroundColor: colors.border, paddingHorizontal: (thumbSize - TICK_SIZE) / 2 }]}>
      {Array.from({ length: tickCount }, (_, index) => (
        <View key={index} style={[styles.tick, { backgroundColor: colors.textSecondary }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: TRACK_HEIGHT,
    borderRadius: TRACK_HEIGHT / 2,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  tick: { width: TICK_SIZE, height: TICK_SIZE, borderRadius: radius.full },
});
