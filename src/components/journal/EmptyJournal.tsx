import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { EntryFilter } from '@/lib/journal/entryRepository';

import { Button } from '../ui/Button';
import { MessageView } from '../ui/MessageView';
import { SampleStamp } from './SampleStamp';

/** Explains why the grid shows no entry. */
export function EmptyJournal({ filter, isJournalEmpty }: { filter: EntryFilter; isJournalEmpty: boolean }): ReactNode {
  const { t } = useTranslation();
  if (isJournalEmpty) {
    return (
      <MessageView
        illustration={<SampleStamp effect="original" />}
        title={t('journal.emptyTitle')}
        message={t('journal.emptyMessage')}
      >
        <Button icon="camera" label={t('journal.openCamera')} onPress={() => router.navigate('/camera')} />
      </MessageView>
    );
  }
  if (filter.isFavouritesOnly && !filter.query && !filter.tags) {
    return (
      <MessageView icon="heart" title={t('journal.noFavouritesTitle')} message={t('journal.noFavouritesMessage')} />
    );
  }
  return <MessageView icon="search" title={t('journal.noResultsTitle')} message={t('journal.noResultsMessage')} />;
}
