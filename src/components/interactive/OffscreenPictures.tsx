import { createRef, useEffect, useState, type ReactNode, type RefObject } from 'react';
import { StyleSheet, View } from 'react-native';

import { PendingImageCountContext } from './PictureImage';

export type PictureRefs = RefObject<View | null>[];

export interface OffscreenPicturesProps {
  pictures: readonly ReactNode[];
  /** Called when the pictures are laid out and all of their images are displayed. */
  onReady(pictureRefs: PictureRefs): void;
}

/** Renders pictures invisibly, for capture. */
export function OffscreenPictures({ pictures, onReady }: OffscreenPicturesProps): ReactNode {
  const [pictureRefs] = useState(() => pictures.map(() => createRef<View>()));
  const [isLaidOut, setIsLaidOut] = useState(false);
  const [pendingImageCount, setPendingImageCount] = useState(0);

  useEffect(() => {
    if (isLaidOut && pendingImageCount === 0) onReady(pictureRefs);
  }, [isLaidOut, onReady, pendingImageCount, pictureRefs]);

  return (
    <View aria-hidden testID="offscreen-pictures" onLayout={() => setIsLaidOut(true)} style={styles.container}>
      <PendingImageCountContext value={setPendingImageCount}>
        {pictures.map((picture, index) => (
          <View key={index} ref={pictureRefs[index]} collapsable={false} style={styles.picture}>
            {picture}
          </View>
        ))}
      </PendingImageCountContext>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', width: 1, height: 1, overflow: 'hidden', opacity: 0, pointerEvents: 'none' },
  picture: { position: 'absolute' },
});
