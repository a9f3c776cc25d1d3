import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/design/tokens';
import { useLayout } from '@/hooks/useLayout';

import { useTopEdgeFade } from './useTopEdgeFade';

interface ColumnListProps<Item> {
  items: readonly Item[];
  itemGap?: number;
  header?: ReactNode;
  emptyState: ReactNode;
  getKey(item: Item): string;
  renderItem(item: Item): ReactNode;
}

const COLUMN_GAP = spacing.md;
const EMPTY_STATE_HEIGHT_FRACTION = 0.62;

export function useListColumns(): { columnCount: number; columnWidth: number } {
  const { gridWidth, isTablet } = useLayout();
  const columnCount = isTablet ? 2 : 1;
  return { columnCount, columnWidth: (gridWidth + COLUMN_GAP) / columnCount - COLUMN_GAP };
}

/** A virtualised list that reaches the bottom of the screen: one column on a phone, two on a tablet. */
export function ColumnList<Item>({
  items,
  itemGap = 0,
  header,
  emptyState,
  getKey,
  renderItem,
}: ColumnListProps<Item>): ReactNode {
  const { width, height, gridWidth } = useLayout();
  const { columnCount } = useListColumns();
  const insets = useSafeAreaInsets();
  const { topEdgeFade, onScroll } = useTopEdgeFade();
  return (
    <>
      {topEdgeFade}
      <FlashList
        data={items}
        numColumns={columnCount}
        keyExtractor={getKey}
        renderItem={({ item }) => (
          <View style={[styles.cell, { flexGrow: 1, paddingBottom: itemGap }]}>{renderItem(item)}</View>
        )}
        ListHeaderComponent={<View style={[styles.cell, styles.header]}>{header}</View>}
        ListEmptyComponent={
          <View style={[styles.cell, { minHeight: height * EMPTY_STATE_HEIGHT_FRACTION }]}>{emptyState}</View>
        }
        onScroll={onScroll}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{
          paddingHorizontal: (width - gridWidth - COLUMN_GAP) / 2,
          paddingBottom: insets.bottom + spacing.md,
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  cell: { paddingHorizontal: COLUMN_GAP / 2 },
  header: { paddingVertical: spacing.xs },
});
