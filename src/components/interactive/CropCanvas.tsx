import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { transitionTiming } from '@/design/motion';
import { fixedColors } from '@/design/tokens';
import type { Crop, Size } from '@/lib/catalogue/schemas/primitives';
import { getCropCenter, transformCrop } from '@/lib/interactive/cropEditor';
import { TRANSFORM_STEPS, type TransformStepName } from '@/lib/interactive/transform';

import { ContentImage } from '../ui/ContentImage';
import { CropHandles } from './CropHandles';
import { formatPosition, listTransformActions, MOVE_AND_SCALE_STEPS } from './transformAccessibility';
import { FRAME_TOUCH_MARGIN, useCropGesture } from './useCropGesture';

interface CropCanvasProps {
  imageId: string;
  crop: Crop;
  size: Size;
  onChangeEnd(crop: Crop): void;
}

/** A dimmed image under a draggable frame, which shows an undimmed copy of it. */
export function CropCanvas({ imageId, crop, size, onChangeEnd }: CropCanvasProps): ReactNode {
  const { t } = useTranslation();
  const liveCrop = useSharedValue(crop);
  const gesture = useCropGesture(liveCrop, size, onChangeEnd);

  useEffect(() => {
    liveCrop.set(withTiming(crop, transitionTiming));
  }, [crop, liveCrop]);

  const frameStyle = useAnimatedStyle(() => {
    const { x, y, width, height } = liveCrop.get();
    return { left: x * size.width, top: y * size.height, width: width * size.width, height: height * size.height };
  });
  const imageStyle = useAnimatedStyle(() => ({
    left: -liveCrop.get().x * size.width,
    top: -liveCrop.get().y * size.height,
  }));

  return (
    <View style={size}>
      <ContentImage imageId={imageId} style={size} />
      <View style={[StyleSheet.absoluteFill, styles.scrim]} />
      <Animated.View style={[styles.positioned, frameStyle]}>
        <View style={[StyleSheet.absoluteFill, styles.clip]}>
          <Animated.View style={[styles.positioned, imageStyle]}>
            <ContentImage isDecorative imageId={imageId} style={size} />
          </Animated.View>
        </View>
        <CropHandles />
        <GestureDetector gesture={gesture}>
          <View
            accessible
            role="img"
            aria-label={t('interactive.cropFrame')}
            aria-valuetext={formatPosition(t, getCropCenter(crop), crop.width)}
            accessibilityActions={listTransformActions(t, MOVE_AND_SCALE_STEPS)}
            onAccessibilityAction={({ nativeEvent }) =>
              onChangeEnd(transformCrop(crop, TRANSFORM_STEPS[nativeEvent.actionName as TransformStepName]))
            }
            style={styles.touchArea}
          />
        </GestureDetector>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: fixedColors.scrim },
  positioned: { position: 'absolute' },
  clip: { overflow: 'hidden' },
  touchArea: { position: 'absolute', inset: -FRAME_TOUCH_MARGIN },
});
