import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { EntryDetail } from '@/components/journal/EntryDetail';
import { LoadingView } from '@/components/ui/QueryView';
import { ScreenLoader } from '@/components/ui/ScreenLoader';
import { goBack } from '@/hooks/navigation';
import { useDeleteEntry, useJournalEntry } from '@/hooks/useJournal';

export default function EntryScreen(): ReactNode {
  const { entryId } = useLocalSearchParams<{ entryId: string }>();
  const entryQuery = useJournalEntry(entryId);
  const deletion = useDeleteEntry();
  if (deletion.isPending || deletion.isSuccess) return <LoadingView />;
  return (
    <ScreenLoader query={entryQuery}>
      {(entry) => <EntryDetail entry={entry} onDelete={() => deletion.mutate(entryId, { onSuccess: goBack })} />}
    </ScreenLoader>
  );
}
