import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import type { CameraOrigin } from '@/components/camera/StampCamera';
import { EntryEditor } from '@/components/journal/EntryEditor';
import { NotFoundView } from '@/components/ui/NotFoundView';
import { QueryView } from '@/components/ui/QueryView';
import { goBack } from '@/hooks/navigation';
import { useInitialDraft } from '@/hooks/useJournalDrafts';
import { deliverStamp } from '@/lib/state/stampRequest';
import { showErrorToast } from '@/lib/state/toastStore';
import { useServices } from '@/services/ServicesContext';

/** Saving returns to the screen below, except that a stamp from the Camera tab is shown in the journal. */
export default function EditEntryScreen(): ReactNode {
  const { entryId, origin } = useLocalSearchParams<{ entryId: string; origin?: CameraOrigin }>();
  const draftQuery = useInitialDraft(entryId);
  const { database } = useServices();

  function handleSaved(): void {
    if (origin === 'picker') deliverStamp(database, entryId).catch(showErrorToast);
    if (origin === 'tab') router.dismissTo('/journal');
    else goBack();
  }

  return (
    <QueryView query={draftQuery}>
      {(editable) =>
        editable ? (
          <EntryEditor
            key={entryId}
            initialDraft={editable.draft}
            isNewEntry={editable.isNewEntry}
            onSaved={handleSaved}
          />
        ) : (
          <NotFoundView />
        )
      }
    </QueryView>
  );
}
