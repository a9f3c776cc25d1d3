import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/design/tokens';
import { useLanguage } from '@/hooks/useLanguage';
import { useLayout } from '@/hooks/useLayout';
import { interleaveCategories } from '@/lib/catalogue/cases';
import { CASE_CATEGORIES, type CaseCategory, type DesignCase } from '@/lib/catalogue/schemas/designCase';
import { useServices } from '@/services/ServicesContext';

import { ChipSelector } from '../ui/ChipSelector';
import { CoverTile } from '../ui/CoverTile';
import { ScreenTitle } from '../ui/ScreenHeader';
import { useTopEdgeFade } from '../ui/useTopEdgeFade';
import { DailyCaseCard } from './DailyCaseCard';

export function CaseList({ dailyCase }: { dailyCase: DesignCase }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { catalogue } = useServices();
  const { width, gridWidth, columnCount } = useLayout();
  const { topEdgeFade, onScroll } = useTopEdgeFade();
  const [filter, setFilter] = useState<CaseCategory | 'all'>('all');
  const cases = interleaveCategories(catalogue.listCases()).filter(
    ({ category }) => filter === 'all' || category === filter,
  );
  const categoryOptions = CASE_CATEGORIES.map((value) => ({ value, label: t(`cases.${value}`) }));
  return (
    <>
      {topEdgeFade}
      <FlashList
        onScroll={onScroll}
        data={cases}
        numColumns={columnCount}
        keyExtractor={(designCase) => designCase.id}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: (width - gridWidth - spacing.gutter) / 2 }}
        ListHeaderComponent={
          <View style={[styles.cell, styles.header]}>
            <ScreenTitle title={t('common.casesTab')} />
            <DailyCaseCard designCase={dailyCase} />
            <ChipSelector
              options={[{ value: 'all', label: t('common.all') }, ...categoryOptions]}
              value={filter}
              onChange={(value) => setFilter(value)}
            />
          </View>
        }
        renderItem={({ item }) => (
          <View style={styles.cell}>
            <CoverTile
              imageId={item.imageId}
              title={item.title[language]}
              caption={t(`cases.${item.category}`)}
              onPress={() => router.navigate(`/case/${item.id}`)}
            />
          </View>
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  cell: { paddingHorizontal: spacing.gutter / 2, paddingBottom: spacing.md },
  header: { gap: spacing.gutter, paddingBottom: spacing.gutter },
});
