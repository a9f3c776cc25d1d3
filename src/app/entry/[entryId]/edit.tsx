import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { EntryEditor } from '@/components/journal/EntryEditor';
import { NotFoundView } from '@/components/ui/NotFoundView';
import { QueryView } from '@/components/ui/QueryView';
import { goBack } from '@/hooks/navigation';
import { useInitialDraft } from '@/hooks/useJournalDrafts';

/** Saving returns to the screen below, except that a stamp from the Camera tab is shown in the journal. */
export default function EditEntryScreen(): ReactNode {
  const { entryId, origin } = useLocalSearchParams<{ entryId: string; origin?: 'camera' }>();
  const draftQuery = useInitialDraft(entryId);
  return (
    <QueryView query={draftQuery}>
      {(editable) =>
        editable ? (
          <EntryEditor
            key={entryId}
            initialDraft={editable.draft}
            isNewEntry={editable.isNewEntry}
            onSaved={origin === 'camera' ? () => router.dismissTo('/journal') : goBack}
          />
        ) : (
          <NotFoundView />
        )
      }
    </QueryView>
  );
}
