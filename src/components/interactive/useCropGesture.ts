import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { sizes } from '@/design/tokens';
import type { Crop, Point, Size } from '@/lib/catalogue/schemas/primitives';
import { dragCropCorner, transformCrop } from '@/lib/interactive/cropEditor';

/** The view that receives the gesture extends this far beyond each side of the frame. */
export const FRAME_TOUCH_MARGIN = sizes.touchTarget / 2;

/** Returns -1 or 1 if `position` is near the start or the end of a side of sideLength, or else 0. */
function getNearestEnd(position: number, sideLength: number): number {
  'worklet';
  const cornerLength = Math.min(sizes.touchTarget * 0.75, sideLength / 4);
  if (position < cornerLength) return -1;
  return position > sideLength - cornerLength ? 1 : 0;
}

/** Moves and resizes liveCrop on the UI thread, and calls onChangeEnd when the fingers lift. */
export function useCropGesture(
  liveCrop: SharedValue<Crop>,
  imageSize: Size,
  onChangeEnd: (crop: Crop) => void,
): ComposedGesture {
  const cornerDrag = useSharedValue<{ corner: Point; startCrop: Crop } | null>(null);

  function saveCrop(): void {
    'worklet';
    scheduleOnRN(onChangeEnd, liveCrop.get());
  }

  const pan = Gesture.Pan()
    .minDistance(sizes.dragThreshold)
    .averageTouches(true)
    .onBegin(({ x, y }) => {
      'worklet';
      const startCrop = liveCrop.get();
      const corner = {
        x: getNearestEnd(x - FRAME_TOUCH_MARGIN, startCrop.width * imageSize.width),
        y: getNearestEnd(y - FRAME_TOUCH_MARGIN, startCrop.height * imageSize.height),
      };
      cornerDrag.set(corner.x !== 0 && corner.y !== 0 ? { corner, startCrop } : null);
    })
    .onChange(({ translationX, translationY, changeX, changeY }) => {
      'worklet';
      const { width, height } = imageSize;
      const drag = cornerDrag.get();
      liveCrop.set(
        drag
          ? dragCropCorner(drag.startCrop, drag.corner, { x: translationX / width, y: translationY / height })
          : transformCrop(liveCrop.get(), { offsetX: changeX / width, offsetY: changeY / height }),
      );
    })
    .onEnd(saveCrop);

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange }) => {
      'worklet';
      cornerDrag.set(null);
      liveCrop.set(transformCrop(liveCrop.get(), { scaleFactor: scaleChange }));
    })
    .onEnd(saveCrop);

  return Gesture.Simultaneous(pan, pinch);
}
