import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '@/design/tokens';
import { useLanguage } from '@/hooks/useLanguage';
import { useLayout } from '@/hooks/useLayout';
import type { DesignCase } from '@/lib/catalogue/schemas/designCase';

import { TouchableCard } from '../ui/Card';
import { Text } from '../ui/Text';
import { DetailCrop } from './DetailCrop';

interface DetailRowProps {
  imageId: string;
  detail: DesignCase['details'][number];
  isSelected: boolean;
  onPress(): void;
}

const CROP_WIDTHS = { phone: 112, tablet: 148 };

/** A detail's text beside its crop. */
export function DetailRow({ imageId, detail: { crop, text }, isSelected, onPress }: DetailRowProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const cropWidth = CROP_WIDTHS[useLayout().isTablet ? 'tablet' : 'phone'];
  return (
    <TouchableCard
      label={text[language]}
      accessibilityHint={t('cases.locateHint')}
      aria-selected={isSelected}
      isSelected={isSelected}
      onPress={onPress}
      style={styles.row}
    >
      <DetailCrop imageId={imageId} crop={crop} maxSize={{ width: cropWidth, height: Infinity }} />
      <Text variant="note" style={styles.text}>
        {text[language]}
      </Text>
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', padding: spacing.xs },
  text: { flex: 1, paddingHorizontal: spacing.gutter, paddingVertical: spacing.xs },
});
