import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useLayout } from '@/hooks/useLayout';
import type { Effect } from '@/lib/journal/effects';
import { STAMP_ASPECT_RATIOS } from '@/lib/journal/stampFormat';

import { Stamp } from '../ui/Stamp';
import { EFFECT_SAMPLES } from './effectSamples';

const WIDTH_PER_WINDOW_HEIGHT = 0.21;

/** The illustration of the camera's and the journal's message states. */
export function SampleStamp({ effect }: { effect: Effect }): ReactNode {
  const { height } = useLayout();
  return (
    <Stamp
      isRaised
      width={height * WIDTH_PER_WINDOW_HEIGHT}
      aspectRatio={STAMP_ASPECT_RATIOS.portrait}
      style={styles.stamp}
    >
      <Image source={EFFECT_SAMPLES[effect]} accessibilityLabel="" style={StyleSheet.absoluteFill} />
    </Stamp>
  );
}

const styles = StyleSheet.create({ stamp: { transform: [{ rotate: '-3deg' }] } });
