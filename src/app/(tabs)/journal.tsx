import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DraftBanner } from '@/components/journal/DraftBanner';
import { EmptyJournal } from '@/components/journal/EmptyJournal';
import { EntryGrid } from '@/components/journal/EntryGrid';
import { JournalFilterBar } from '@/components/journal/JournalFilterBar';
import { BackupReminder } from '@/components/settings/BackupReminder';
import { IconButton } from '@/components/ui/IconButton';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { ScreenTitle } from '@/components/ui/ScreenHeader';
import { SearchField } from '@/components/ui/SearchField';
import { spacing } from '@/design/tokens';
import { useJournalEntries } from '@/hooks/useJournal';
import { useJournalDrafts } from '@/hooks/useJournalDrafts';
import type { EntryFilter } from '@/lib/journal/entryRepository';

export default function JournalScreen(): ReactNode {
  const { t } = useTranslation();
  // The tag is a route parameter, so that an entry's screen can set it.
  const { tag } = useLocalSearchParams<{ tag?: string }>();
  const [selection, setSelection] = useState<EntryFilter>({});
  const filter = { ...selection, tags: tag ? [tag] : undefined };
  const entriesQuery = useJournalEntries(filter);
  const isJournalEmpty = useJournalEntries({}).data?.length === 0;
  const drafts = useJournalDrafts();
  const isFiltered = Boolean(filter.query || filter.tags || filter.isFavouritesOnly);

  function changeFilter(changes: EntryFilter): void {
    setSelection((currentSelection) => ({ ...currentSelection, ...changes }));
  }

  const header = (
    <>
      <ScreenTitle title={t('common.journalTab')}>
        <IconButton
          icon="settings"
          label={t('journal.settings')}
          onPress={() => router.navigate('/settings')}
          style={{ marginRight: -spacing.gutter }}
        />
      </ScreenTitle>
      {(isFiltered || !isJournalEmpty) && (
        <>
          <SearchField label={t('journal.search')} onChangeQuery={(query) => changeFilter({ query })} />
          <JournalFilterBar filter={filter} onChange={changeFilter} onClearTag={() => router.setParams({ tag: '' })} />
        </>
      )}
      <DraftBanner drafts={drafts} />
      <BackupReminder />
    </>
  );
  return (
    <Screen>
      <EntryGrid
        entries={entriesQuery.data}
        header={header}
        emptyState={
          <QueryView query={entriesQuery}>
            {() => <EmptyJournal filter={filter} isJournalEmpty={isJournalEmpty} />}
          </QueryView>
        }
        onEndReached={entriesQuery.loadNextPage}
        onSelectTag={(selectedTag) => router.setParams({ tag: selectedTag })}
      />
    </Screen>
  );
}
