import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Crop, Size } from '@/lib/catalogue/schemas/primitives';

import { PictureImage } from './PictureImage';

/** The part of an image inside `crop`, enlarged to `size`. */
export function CropPicture({ imageId, crop, size }: { imageId: string; crop: Crop; size: Size }): ReactNode {
  const width = size.width / crop.width;
  const height = size.height / crop.height;
  return (
    <View style={{ ...size, overflow: 'hidden' }}>
      <View style={{ position: 'absolute', left: -crop.x * width, top: -crop.y * height, width, height }}>
        <PictureImage imageId={imageId} />
      </View>
    </View>
  );
}
