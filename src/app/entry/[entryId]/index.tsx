import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { EntryDetail } from '@/components/journal/EntryDetail';
import { NotFoundView } from '@/components/ui/NotFoundView';
import { LoadingView, QueryView } from '@/components/ui/QueryView';
import { goBack } from '@/hooks/navigation';
import { useDeleteEntry, useJournalEntry } from '@/hooks/useJournal';

export default function EntryScreen(): ReactNode {
  const { entryId } = useLocalSearchParams<{ entryId: string }>();
  const entryQuery = useJournalEntry(entryId);
  const deletion = useDeleteEntry();
  if (deletion.isPending || deletion.isSuccess) return <LoadingView />;
  return (
    <QueryView query={entryQuery}>
      {(entry) =>
        entry ? (
          <EntryDetail entry={entry} onDelete={() => deletion.mutate(entryId, { onSuccess: goBack })} />
        ) : (
          <NotFoundView />
        )
      }
    </QueryView>
  );
}
