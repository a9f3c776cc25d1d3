import { createContext, use, useEffect, useState, type Dispatch, type ReactNode, type SetStateAction } from 'react';
import { StyleSheet } from 'react-native';

import { ContentImage } from '../ui/ContentImage';

/** Counts the PictureImages below the provider that are not displayed yet. */
export const PendingImageCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

/** An image layer that fills its parent. */
export function PictureImage({ imageId }: { imageId: string }): ReactNode {
  const setPendingCount = use(PendingImageCountContext);
  const [isDisplayed, setIsDisplayed] = useState(false);

  useEffect(() => {
    if (isDisplayed || !setPendingCount) return;
    setPendingCount((count) => count + 1);
    return () => setPendingCount((count) => count - 1);
  }, [isDisplayed, setPendingCount]);

  return (
    <ContentImage
      isDecorative
      imageId={imageId}
      onDisplay={() => setIsDisplayed(true)}
      style={StyleSheet.absoluteFill}
    />
  );
}
