import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { playHaptic } from '@/hooks/haptics';
import { useLanguage } from '@/hooks/useLanguage';
import type { LocalizedText } from '@/lib/catalogue/schemas/primitives';
import { PAIR_LETTERS } from '@/lib/catalogue/schemas/question';
import { joinDetails } from '@/lib/text/joinDetails';

import { ChipSelector } from '../ui/ChipSelector';
import { ContentImage, useImageAspectRatio } from '../ui/ContentImage';
import { ImageViewer } from '../ui/ImageViewer';
import { Text } from '../ui/Text';

export interface PairImage {
  imageId: string;
  label?: LocalizedText;
}

interface PairViewerProps {
  images: readonly PairImage[];
  index: number;
  onChangeIndex(index: number): void;
  onClose(): void;
}

/** Both images stay mounted in one zoomable box, so a flip is immediate and keeps the zoom and position. */
export function PairViewer({ images, index, onChangeIndex, onClose }: PairViewerProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const aspectRatio = useImageAspectRatio(images[index].imageId);
  const options = images.map(({ label }, value) => ({
    value,
    label: joinDetails(PAIR_LETTERS[value], label?.[language]),
  }));

  function flipImage(): void {
    playHaptic('selection');
    onChangeIndex(1 - index);
  }

  const footer = (
    <>
      <ChipSelector isCentered options={options} value={index} onChange={onChangeIndex} />
      <Text variant="caption" align="center">
        {t('lesson.flipHint')}
      </Text>
    </>
  );
  return (
    <ImageViewer aspectRatio={aspectRatio} onTap={flipImage} onClose={onClose} footer={footer}>
      {images.map(({ imageId }, imageIndex) => (
        <ContentImage
          key={imageId}
          imageId={imageId}
          isDecorative={imageIndex !== index}
          style={[StyleSheet.absoluteFill, { opacity: imageIndex === index ? 1 : 0 }]}
        />
      ))}
    </ImageViewer>
  );
}
