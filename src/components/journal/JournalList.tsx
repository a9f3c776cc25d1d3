import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { spacing } from '@/design/tokens';
import { useJournalEntries } from '@/hooks/useJournal';
import { useJournalDrafts } from '@/hooks/useJournalDrafts';
import type { EntryFilter } from '@/lib/journal/entryRepository';

import { BackupReminder } from '../settings/BackupReminder';
import { IconButton } from '../ui/IconButton';
import { QueryView } from '../ui/QueryView';
import { Screen } from '../ui/Screen';
import { ScreenTitle } from '../ui/ScreenHeader';
import { SearchField } from '../ui/SearchField';
import { DraftBanner } from './DraftBanner';
import { EmptyJournal } from './EmptyJournal';
import { EntryGrid } from './EntryGrid';
import { JournalFilterBar } from './JournalFilterBar';

interface JournalListProps {
  /** An empty string selects every entry. */
  tag: string;
  onChangeTag(tag: string): void;
}

export function JournalList({ tag, onChangeTag }: JournalListProps): ReactNode {
  const { t } = useTranslation();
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
          label={t('settings.title')}
          onPress={() => router.navigate('/settings')}
          style={{ marginRight: -spacing.gutter }}
        />
      </ScreenTitle>
      {(isFiltered || !isJournalEmpty) && (
        <>
          <SearchField label={t('journal.search')} onChangeQuery={(query) => changeFilter({ query })} />
          <JournalFilterBar filter={filter} onChange={changeFilter} onClearTag={() => onChangeTag('')} />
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
        onSelectTag={onChangeTag}
      />
    </Screen>
  );
}
