import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { roundCorners } from '@/design/tokens';
import type { Crop, Size } from '@/lib/catalogue/schemas/primitives';
import { fitSize } from '@/lib/geometry';

import { ContentImage, useImageAspectRatio } from '../ui/ContentImage';

/** `crop` as a clipped view of the whole image, no larger than maxSize. */
export function DetailCrop({ imageId, crop, maxSize }: { imageId: string; crop: Crop; maxSize: Size }): ReactNode {
  const cropSize = fitSize((useImageAspectRatio(imageId) * crop.width) / crop.height, maxSize);
  const width = cropSize.width / crop.width;
  const height = cropSize.height / crop.height;
  return (
    <View style={[styles.crop, cropSize]}>
      <ContentImage
        isDecorative
        imageId={imageId}
        style={{ position: 'absolute', width, height, left: -crop.x * width, top: -crop.y * height }}
      />
    </View>
  );
}

const styles = StyleSheet.create({ crop: { ...roundCorners('md'), overflow: 'hidden' } });
