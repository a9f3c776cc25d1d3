import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Size } from '@/lib/catalogue/schemas/primitives';
import type { CompositionItem, CompositionPage } from '@/lib/interactive/compositionEditor';
import { useServices } from '@/services/ServicesContext';

import { PictureImage } from './PictureImage';
import { SpritePicture } from './SpritePicture';

export interface CompositionPictureProps extends PropsWithChildren {
  page: CompositionPage;
  panelIndex: number;
  items: readonly CompositionItem[];
  size: Size;
}

/** One panel as a still picture, with `children` drawn above it. */
export function CompositionPicture({ page, panelIndex, items, size, children }: CompositionPictureProps): ReactNode {
  const { catalogue } = useServices();
  const { backgroundColor, backgroundImageId } = page.panels[panelIndex];
  const scale = size.width / page.canvas.width;
  return (
    <View style={[styles.panel, size, { backgroundColor }]}>
      <View style={[StyleSheet.absoluteFill, styles.background]}>
        {backgroundImageId && <PictureImage imageId={backgroundImageId} />}
      </View>
      {items.map((item) => {
        const sprite = catalogue.getSprite(item.spriteId);
        const left = (item.x - (sprite.width * item.scale) / 2) * scale;
        const top = (item.y - (sprite.height * item.scale) / 2) * scale;
        const transform = [{ rotate: `${item.rotation}deg` }, { scaleX: item.isFlipped ? -1 : 1 }];
        return (
          <View key={item.id} style={[styles.item, { left, top, transform }]}>
            <SpritePicture sprite={sprite} scale={item.scale * scale} color={item.color} />
          </View>
        );
      })}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { overflow: 'hidden' },
  background: { pointerEvents: 'none' },
  item: { position: 'absolute' },
});
