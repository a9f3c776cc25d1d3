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

export function DailyCaseCard({ designCase }: { designCase: DesignCase }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { isTablet, columnWidth } = useLayout();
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
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: 156, flexDirection: 'row' },
  tabletCard: { minHeight: 270 },
  phoneImage: { width: '36%' },
  text: { flex: 1, justifyContent: 'center', padding: spacing.md, gap: spacing.xs },
  tabletText: { padding: spacing.xl, gap: spacing.sm },
});
