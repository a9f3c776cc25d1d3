import type { Dispatch, ReactNode, SetStateAction } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { clampNumber } from '@/lib/clampNumber';

const MAX_ZOOM = 6;
const ZOOM_STEP = 1.25;

/** Covers the viewfinder and turns a pinch, or a screen reader's adjustment, into a magnification. */
export function ZoomControl({
  zoom,
  onChange,
}: {
  zoom: number;
  onChange: Dispatch<SetStateAction<number>>;
}): ReactNode {
  const { t } = useTranslation();

  function scaleZoom(scale: number): void {
    onChange((currentZoom) => clampNumber(currentZoom * scale, 1, MAX_ZOOM));
  }

  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange }) => scaleZoom(scaleChange));
  return (
    <GestureDetector gesture={pinch}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={t('camera.viewfinder')}
        aria-valuetext={`${zoom.toFixed(1)}×`}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          scaleZoom(nativeEvent.actionName === 'increment' ? ZOOM_STEP : 1 / ZOOM_STEP)
        }
        style={StyleSheet.absoluteFill}
      />
    </GestureDetector>
  );
}
