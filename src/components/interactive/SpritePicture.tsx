import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Sprite } from '@/lib/catalogue/schemas/compositionEditorPage';

import { PictureImage } from './PictureImage';
import { ShapeLayer } from './ShapeLayer';

interface SpritePictureProps {
  sprite: Sprite;
  /** Points per sprite unit. */
  scale: number;
  color?: string;
}

export function SpritePicture({ sprite, scale, color }: SpritePictureProps): ReactNode {
  const shapes = sprite.shapes.map((shape) => ({ ...shape, fill: shape.fill ?? color ?? sprite.defaultColor }));
  return (
    <View style={{ width: sprite.width * scale, height: sprite.height * scale, pointerEvents: 'none' }}>
      {shapes.length > 0 && <ShapeLayer viewBox={sprite} shapes={shapes} />}
      {sprite.imageId && <PictureImage imageId={sprite.imageId} />}
    </View>
  );
}
