import type { ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { spacing } from '@/design/tokens';
import { useJournalEntries } from '@/hooks/useJournal';
import type { EntryFilter } from '@/lib/journal/entryRepository';
import { STAMP_ASPECT_RATIOS } from '@/lib/journal/stampFormat';
import { fitStampWidth } from '@/lib/media/stampGeometry';

import { Section } from '../ui/Section';
import { EntryTile } from './EntryTile';

const STAMP_BOUNDS = { width: Infinity, height: 160 };

/** The entries that match `filter`, in one scrolling row. It renders nothing if there is none. */
export function EntryStrip({ title, filter }: { title: string; filter: EntryFilter }): ReactNode {
  const { data: entries = [], loadNextPage } = useJournalEntries(filter);
  if (entries.length === 0) return null;
  return (
    <Section title={title}>
      <FlatList
        horizontal
        data={entries}
        renderItem={({ item }) => (
          <EntryTile entry={item} width={fitStampWidth(STAMP_ASPECT_RATIOS[item.format], STAMP_BOUNDS)} />
        )}
        onEndReached={loadNextPage}
        showsHorizontalScrollIndicator={false}
        style={styles.list}
        contentContainerStyle={styles.content}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -spacing.lg },
  content: { paddingHorizontal: spacing.lg, gap: spacing.gutter },
});
