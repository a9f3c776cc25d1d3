import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/design/tokens';
import { useLayout } from '@/hooks/useLayout';

interface ColumnListProps<Item> {
  items: readonly Item[];
  itemGap?: number;
  header?: ReactNode;
  emptyState: ReactElement;
  getKey(item: Item): string;
  renderItem(item: Item, index: number): ReactNode;
}

/** The virtualised counterpart of ScrollContent: a centred text column that reaches the bottom of the screen. */
export function ColumnList<Item>({
  items,
  itemGap = 0,
  header,
  emptyState,
  getKey,
  renderItem,
}: ColumnListProps<Item>): ReactNode {
  const { width, textWidth } = useLayout();
  const insets = useSafeAreaInsets();
  return (
    <FlashList
      data={items}
      keyExtractor={getKey}
      renderItem={({ item, index }) => <View style={{ paddingBottom: itemGap }}>{renderItem(item, index)}</View>}
      ListHeaderComponent={<View style={{ paddingVertical: spacing.xs }}>{header}</View>}
      ListEmptyComponent={emptyState}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingHorizontal: (width - textWidth) / 2, paddingBottom: insets.bottom + spacing.md }}
    />
  );
}
