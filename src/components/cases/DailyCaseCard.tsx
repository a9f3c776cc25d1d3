import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/design/tokens';
import { useLanguage } from '@/hooks/useLanguage';
import { useLayout } from '@/hooks/useLayout';
import type { DesignCase } from '@/lib/catalogue/schemas/designCase';

import { TouchableCard } from '../ui/Card';
import { ContentImage } from '../ui/ContentImage';
import { Text } from '../ui/Text';
import { DetailCrop } from './DetailCrop';

const PREVIEW_CROP_COUNT = 3;
const PREVIEW_CROP_SIZE = { width: Infinity, height: 96 };

export function DailyCaseCard({ designCase }: { designCase: DesignCase }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { isTablet, isWide, columnWidth } = useLayout();
  const title = designCase.title[language];
  return (
    <TouchableCard
      label={`${t('cases.today')}, ${title}`}
      onPress={() => router.navigate(`/case/${designCase.id}`)}
      style={[styles.card, isTablet && styles.tabletCard]}
    >
      <View style={isTablet ? { width: columnWidth } : styles.phoneImage}>
        <ContentImage isDecorative imageId={designCase.imageId} style={StyleSheet.absoluteFill} />
      </View>
      <View style={[styles.text, isTablet && styles.tabletText]}>
        <Text variant="overline">{t('cases.today')}</Text>
        <Text variant={isTablet ? 'title' : 'heading'}>{title}</Text>
        {isTablet && (
          <Text variant="body" color="textSecondary">
            {designCase.details[0].text[language]}
          </Text>
        )}
        <Text variant="caption">{t(`cases.${designCase.category}`)}</Text>
      </View>
      {isWide && (
        <View style={styles.crops}>
          {designCase.details.slice(0, PREVIEW_CROP_COUNT).map(({ crop }, index) => (
            <DetailCrop key={index} imageId={designCase.imageId} crop={crop} maxSize={PREVIEW_CROP_SIZE} />
          ))}
        </View>
      )}
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: 156, flexDirection: 'row' },
  tabletCard: { minHeight: 270 },
  phoneImage: { width: '36%' },
  text: { flex: 1, justifyContent: 'center', padding: spacing.md, gap: spacing.xs },
  crops: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingRight: spacing.xl },
  tabletText: { padding: spacing.xl, gap: spacing.sm },
});
