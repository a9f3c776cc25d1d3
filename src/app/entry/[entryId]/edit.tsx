import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import type { CameraOrigin } from '@/components/camera/StampCamera';
import { EntryEditor } from '@/components/journal/EntryEditor';
import { ScreenLoader } from '@/components/ui/ScreenLoader';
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
    if (origin === 'tab') router.dismissTo({ pathname: '/journal', params: { savedEntryId: entryId } });
    else goBack();
  }

  return (
    <ScreenLoader query={draftQuery}>
      {({ draft, isNewEntry }) => (
        <EntryEditor key={entryId} initialDraft={draft} isNewEntry={isNewEntry} onSaved={handleSaved} />
      )}
    </ScreenLoader>
  );
}
