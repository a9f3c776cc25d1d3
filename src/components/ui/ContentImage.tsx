import { Image, type ImageStyle } from 'expo-image';
import type { ReactNode } from 'react';
import type { StyleProp } from 'react-native';

import { useLanguage } from '@/hooks/useLanguage';
import { useServices } from '@/services/ServicesContext';

interface ContentImageProps {
  imageId: string;
  /** Sets the size. If its aspect ratio differs from the image's, the image is cropped around its focal point. */
  style: StyleProp<ImageStyle>;
  /** Hides the image from screen readers, for use inside a control that has its own name. */
  isDecorative?: boolean;
  onDisplay?(): void;
}

/** A bundled image, in the interface language. */
export function ContentImage({ imageId, style, isDecorative = false, onDisplay }: ContentImageProps): ReactNode {
  const { catalogue } = useServices();
  const language = useLanguage();
  const { description, focalPoint } = catalogue.getImage(imageId);
  return (
    <Image
      source={catalogue.getImageSource(imageId, language)}
      recyclingKey={imageId}
      accessible={!isDecorative}
      accessibilityLabel={isDecorative ? '' : description[language]}
      contentFit="cover"
      contentPosition={{ left: `${focalPoint.x * 100}%`, top: `${focalPoint.y * 100}%` }}
      onDisplay={onDisplay}
      style={style}
    />
  );
}

export function useImageAspectRatio(imageId: string): number {
  const { width, height } = useServices().catalogue.getImage(imageId);
  return width / height;
}
