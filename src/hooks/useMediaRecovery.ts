import { useEffect } from 'react';

import { runMediaOperation } from '@/lib/media/mediaOperation';
import { deleteTemporaryFiles } from '@/lib/media/temporaryFiles';
import { showErrorToast } from '@/lib/state/toastStore';
import { useServices } from '@/services/ServicesContext';

import { useCreateDraft } from './useJournalDrafts';

/** At launch, deletes the last run's temporary files and keeps the photos of an interrupted pick as journal drafts. */
export function useMediaRecovery(): void {
  const services = useServices();
  const { mutate: createDraft } = useCreateDraft();
  useEffect(() => {
    runMediaOperation(services, () => deleteTemporaryFiles(services)).catch((error: unknown) =>
      console.warn('deleteTemporaryFiles failed', error),
    );
    services.photoLibrary.getPendingImages().then((uris) => {
      for (const uri of uris) createDraft({ source: { kind: 'file', uri } });
    }, showErrorToast);
  }, [services, createDraft]);
}
