import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { roundCorners, spacing } from '@/design/tokens';
import { useLanguage } from '@/hooks/useLanguage';
import type { Size } from '@/lib/catalogue/schemas/primitives';
import { PAIR_LETTERS } from '@/lib/catalogue/schemas/question';
import { fitSize } from '@/lib/geometry';
import { joinDetails } from '@/lib/text/joinDetails';
import { useServices } from '@/services/ServicesContext';

import { ContentImage } from '../ui/ContentImage';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { PairViewer, type PairImage } from './PairViewer';

const CAPTIONS_HEIGHT = 56;

/** Two uncropped images side by side. The letters sit below them, because a badge could cover the detail under study. */
export function ImagePair({ images, maxSize }: { images: readonly PairImage[]; maxSize: Size }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { catalogue } = useServices();
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  const maxImageSize = { width: (maxSize.width - spacing.sm) / 2, height: maxSize.height - CAPTIONS_HEIGHT };
  return (
    <View style={styles.column}>
      <View style={styles.row}>
        {images.map(({ imageId, label }, index) => {
          const { width, height, description } = catalogue.getImage(imageId);
          const imageSize = fitSize(width / height, maxImageSize);
          return (
            <Touchable
              key={imageId}
              label={joinDetails(PAIR_LETTERS[index], description[language])}
              accessibilityHint={t('common.viewFullScreen')}
              onPress={() => setOpenIndex(index)}
              style={[styles.column, { width: imageSize.width }]}
            >
              <ContentImage isDecorative imageId={imageId} style={[roundCorners('md'), imageSize]} />
              <Text variant="chip" align="center">
                {joinDetails(PAIR_LETTERS[index], label?.[language])}
              </Text>
            </Touchable>
          );
        })}
      </View>
      <View aria-hidden style={[styles.row, styles.hint]}>
        <Icon name="maximize-2" size={12} color="textSecondary" />
        <Text variant="caption" style={styles.hintText}>
          {t('lesson.flipHint')}
        </Text>
      </View>
      {openIndex !== null && (
        <PairViewer images={images} index={openIndex} onChangeIndex={setOpenIndex} onClose={() => setOpenIndex(null)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.xs },
  row: { flexDirection: 'row', justifyContent: 'center', gap: spacing.sm },
  hint: { alignItems: 'center' },
  hintText: { flexShrink: 1 },
});
