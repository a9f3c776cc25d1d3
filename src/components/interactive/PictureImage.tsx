import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ContentImage } from '../ui/ContentImage';

/** An optional image layer that fills its parent. */
export function PictureImage({ imageId }: { imageId?: string }): ReactNode {
  return imageId !== undefined && <ContentImage isDecorative imageId={imageId} style={StyleSheet.absoluteFill} />;
}
