import { Image, type ImageStyle } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import { useServices } from '@/services/ServicesContext';

interface StoredImageProps {
  path: string;
  /** Omit it inside a control that has its own accessible name. */
  label?: string;
  /** Decodes at full resolution instead of at the view's size. */
  isZoomable?: boolean;
  /** By default the image covers its parent. */
  style?: StyleProp<ImageStyle>;
}

/** An image from the file store. */
export function StoredImage({
  path,
  label = '',
  isZoomable = false,
  style = StyleSheet.absoluteFill,
}: StoredImageProps): ReactNode {
  const { fileStore } = useServices();
  const { colors } = useTheme();
  return (
    <Image
      source={{ uri: fileStore.getUri(path) }}
      recyclingKey={path}
      // A disk cache would keep a copy of a deleted photo.
      cachePolicy="memory"
      allowDownscaling={!isZoomable}
      accessible={label !== ''}
      accessibilityLabel={label}
      contentFit="cover"
      style={[{ backgroundColor: colors.control }, style]}
    />
  );
}
