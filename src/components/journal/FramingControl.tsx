import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Crop, Size } from '@/lib/catalogue/schemas/primitives';
import { panCrop, zoomCrop } from '@/lib/journal/stampFormat';

interface FramingControlProps {
  crop: SharedValue<Crop>;
  frameSize: Size;
  onChangeEnd(crop: Crop): void;
}

const FRAME_CENTER = { x: 0.5, y: 0.5 };
const ACCESSIBILITY_ACTIONS = [
  { name: 'zoomIn', scale: 1.25, x: 0, y: 0 },
  { name: 'zoomOut', scale: 0.8, x: 0, y: 0 },
  { name: 'moveLeft', scale: 1, x: -0.1, y: 0 },
  { name: 'moveRight', scale: 1, x: 0.1, y: 0 },
  { name: 'moveUp', scale: 1, x: 0, y: -0.1 },
  { name: 'moveDown', scale: 1, x: 0, y: 0.1 },
] as const;

/** Covers the frame and changes `crop` on the UI thread while the photo is dragged or pinched. */
export function FramingControl({ crop, frameSize: { width, height }, onChangeEnd }: FramingControlProps): ReactNode {
  const { t } = useTranslation();
  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    'worklet';
    crop.set(zoomCrop(crop.get(), scaleChange, { x: focalX / width, y: focalY / height }));
  });
  const pan = Gesture.Pan()
    .averageTouches(true)
    .minDistance(1)
    .onChange(({ changeX, changeY }) => {
      'worklet';
      crop.set(panCrop(crop.get(), { x: changeX / width, y: changeY / height }));
    })
    // The pan finalises when the last finger lifts, so this also reports a pinch.
    .onFinalize(() => {
      'worklet';
      scheduleOnRN(onChangeEnd, crop.get());
    });

  function applyAction(actionName: string): void {
    const action = ACCESSIBILITY_ACTIONS.find(({ name }) => name === actionName);
    if (action) onChangeEnd(panCrop(zoomCrop(crop.get(), action.scale, FRAME_CENTER), action));
  }

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pan, pinch)}>
      <View
        accessible
        role="img"
        aria-label={t('camera.framing')}
        accessibilityActions={ACCESSIBILITY_ACTIONS.map(({ name }) => ({ name, label: t(`camera.${name}`) }))}
        onAccessibilityAction={({ nativeEvent }) => applyAction(nativeEvent.actionName)}
        style={StyleSheet.absoluteFill}
      />
    </GestureDetector>
  );
}
