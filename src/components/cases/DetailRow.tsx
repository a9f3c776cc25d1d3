import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { roundCorners, spacing } from '@/design/tokens';
import { useLanguage } from '@/hooks/useLanguage';
import { useLayout } from '@/hooks/useLayout';
import type { DesignCase } from '@/lib/catalogue/schemas/designCase';

import { TouchableCard } from '../ui/Card';
import { ContentImage, useImageAspectRatio } from '../ui/ContentImage';
import { Text } from '../ui/Text';

interface DetailRowProps {
  imageId: string;
  detail: DesignCase['details'][number];
  isSelected: boolean;
  onPress(): void;
}

const CROP_WIDTHS = { phone: 112, tablet: 148 };

/** A detail's text beside its crop, which is a clipped view of the case's one image. */
export function DetailRow({ imageId, detail: { crop, text }, isSelected, onPress }: DetailRowProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const cropWidth = CROP_WIDTHS[useLayout().isTablet ? 'tablet' : 'phone'];
  const width = cropWidth / crop.width;
  const height = width / useImageAspectRatio(imageId);
  return (
    <TouchableCard
      label={text[language]}
      accessibilityHint={t('cases.locateHint')}
      aria-selected={isSelected}
      isSelected={isSelected}
      onPress={onPress}
      style={styles.row}
    >
      <View style={[styles.crop, { width: cropWidth, height: height * crop.height }]}>
        <ContentImage
          isDecorative
          imageId={imageId}
          style={{ position: 'absolute', width, height, left: -crop.x * width, top: -crop.y * height }}
        />
      </View>
      <Text variant="note" style={styles.text}>
        {text[language]}
      </Text>
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', padding: spacing.xs },
  crop: { ...roundCorners('md'), overflow: 'hidden' },
  text: { flex: 1, paddingHorizontal: spacing.gutter, paddingVertical: spacing.xs },
});
