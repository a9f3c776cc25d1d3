import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/design/tokens';
import { useLayout } from '@/hooks/useLayout';
import type { JournalEntry } from '@/lib/journal/journalEntry';

import { useTopEdgeFade } from '../ui/useTopEdgeFade';
import { EntryTile } from './EntryTile';

interface EntryGridProps {
  entries: readonly JournalEntry[] | undefined;
  header: ReactNode;
  emptyState: ReactNode;
  onEndReached(): void;
  onSelectTag(tag: string): void;
}

const CELL_PADDING = spacing.gutter / 2;
const EMPTY_STATE_HEIGHT_FRACTION = 0.68;

export function EntryGrid({ entries, header, emptyState, onEndReached, onSelectTag }: EntryGridProps): ReactNode {
  const { width, height, gridWidth, columnCount, columnWidth } = useLayout();
  const listRef = useRef<FlashListRef<JournalEntry>>(null);
  const { topEdgeFade, onScroll } = useTopEdgeFade();

  // A different first entry means a new filter or a new stamp, and both are at the top.
  const firstEntryId = entries?.[0]?.id;
  useEffect(() => listRef.current?.scrollToTop(), [firstEntryId]);

  return (
    <>
      {topEdgeFade}
      <FlashList
        ref={listRef}
        masonry
        data={entries}
        numColumns={columnCount}
        keyExtractor={(entry) => entry.id}
        getItemType={(entry) => entry.format}
        renderItem={({ item }) => (
          <View style={styles.cell}>
            <EntryTile entry={item} width={columnWidth} onSelectTag={onSelectTag} />
          </View>
        )}
        ListHeaderComponent={<View style={[styles.cell, styles.header]}>{header}</View>}
        ListEmptyComponent={
          <View style={[styles.cell, { minHeight: height * EMPTY_STATE_HEIGHT_FRACTION }]}>{emptyState}</View>
        }
        onScroll={onScroll}
        onEndReached={onEndReached}
        onEndReachedThreshold={2}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingHorizontal: (width - gridWidth) / 2 - CELL_PADDING }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  cell: { paddingHorizontal: CELL_PADDING },
  header: { gap: spacing.sm, paddingBottom: spacing.gutter },
});
