import type { ReactNode } from 'react';
import { View } from 'react-native';

import { spacing } from '@/design/tokens';

import { ZoomableContentImage } from './ZoomableContentImage';

const COLUMN_COUNT = 3;

/** Uncropped, zoomable bundled images, three to a row of `width`. */
export function ContentImageRow({ imageIds, width }: { imageIds: readonly string[]; width: number }): ReactNode {
  const imageWidth = Math.floor((width - (COLUMN_COUNT - 1) * spacing.sm) / COLUMN_COUNT);
  return (
    <View style={{ flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm }}>
      {imageIds.map((imageId) => (
        <ZoomableContentImage
          key={imageId}
          imageId={imageId}
          maxSize={{ width: imageWidth, height: imageWidth * 1.25 }}
        />
      ))}
    </View>
  );
}
