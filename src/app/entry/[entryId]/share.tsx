import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { EntrySharePreview } from '@/components/journal/EntrySharePreview';
import { NotFoundView } from '@/components/ui/NotFoundView';
import { QueryView } from '@/components/ui/QueryView';
import { useJournalEntry } from '@/hooks/useJournal';

export default function ShareEntryScreen(): ReactNode {
  const { entryId } = useLocalSearchParams<{ entryId: string }>();
  const entryQuery = useJournalEntry(entryId);
  return (
    <QueryView query={entryQuery}>
      {(entry) => (entry ? <EntrySharePreview entry={entry} /> : <NotFoundView />)}
    </QueryView>
  );
}
