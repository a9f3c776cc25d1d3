import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { roundCorners } from '@/design/tokens';
import { useLanguage } from '@/hooks/useLanguage';
import type { Size } from '@/lib/catalogue/schemas/primitives';
import { fitSize } from '@/lib/geometry';
import { useServices } from '@/services/ServicesContext';

import { ContentImage, useImageAspectRatio } from './ContentImage';
import { ImageViewer } from './ImageViewer';
import { Touchable } from './Touchable';

/** A whole, uncropped bundled image that fits in maxSize and opens full screen. */
export function ZoomableContentImage({ imageId, maxSize }: { imageId: string; maxSize: Size }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { description } = useServices().catalogue.getImage(imageId);
  const aspectRatio = useImageAspectRatio(imageId);
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  return (
    <>
      <Touchable
        label={description[language]}
        accessibilityHint={t('common.viewFullScreen')}
        onPress={() => setIsViewerOpen(true)}
      >
        <ContentImage isDecorative imageId={imageId} style={[roundCorners('md'), fitSize(aspectRatio, maxSize)]} />
      </Touchable>
      {isViewerOpen && (
        <ImageViewer aspectRatio={aspectRatio} onClose={() => setIsViewerOpen(false)}>
          <ContentImage imageId={imageId} style={StyleSheet.absoluteFill} />
        </ImageViewer>
      )}
    </>
  );
}
