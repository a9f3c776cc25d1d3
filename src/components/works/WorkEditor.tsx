import { useState, type ReactNode } from 'react';

import { useLanguage } from '@/hooks/useLanguage';
import { useCreateVersion } from '@/hooks/useWorks';
import { showErrorToast } from '@/lib/state/toastStore';
import {
  findTitleError,
  findVersionError,
  getWorkTitle,
  hasUnsavedChanges,
  willPruneOldestVersion,
  type Work,
} from '@/lib/works/work';

import { PruneSheet } from './PruneSheet';
import { SaveBeforeExportSheet } from './SaveBeforeExportSheet';
import { WorkDraftForm } from './WorkDraftForm';
import { WorkExportSheet } from './WorkExportSheet';
import type { WorkScreenProps } from './WorkLoader';

type OpenSheet = { name: 'saveBeforeExport' | 'export' } | { name: 'prune'; onConfirm(): void };

/** The draft form, with the sheets that saving a version and exporting can open. */
export function WorkEditor({ lesson, work }: WorkScreenProps): ReactNode {
  const language = useLanguage();
  const createVersion = useCreateVersion(lesson);
  const [sheet, setSheet] = useState<OpenSheet | null>(null);

  // A version that this editor did not save is a restored one. Its caption reaches the uncontrolled field by a remount.
  const versionNumber = work.currentVersion?.number;
  const [formKey, setFormKey] = useState(versionNumber);
  const isSavedHere = createVersion.isPending || createVersion.data === versionNumber;
  if (!isSavedHere && formKey !== versionNumber) setFormKey(versionNumber);

  function closeSheet(): void {
    setSheet(null);
  }

  function openExportSheet(): void {
    setSheet({ name: 'export' });
  }

  function requestSave(editedWork: Work, onSuccess?: () => void): void {
    const saveVersion = (): void => createVersion.mutate('draft', { onSuccess });
    const error = findVersionError(editedWork, editedWork.draft);
    if (error) showErrorToast(error);
    else if (willPruneOldestVersion(editedWork)) setSheet({ name: 'prune', onConfirm: saveVersion });
    else saveVersion();
  }

  function requestExport(editedWork: Work): void {
    const error = findTitleError(editedWork);
    if (error) showErrorToast(error);
    else setSheet({ name: hasUnsavedChanges(editedWork) ? 'saveBeforeExport' : 'export' });
  }

  function saveAndExport(): void {
    closeSheet();
    requestSave(work, openExportSheet);
  }

  return (
    <>
      <WorkDraftForm
        key={formKey}
        lesson={lesson}
        work={work}
        isSaving={createVersion.isPending}
        onSave={requestSave}
        onExport={requestExport}
      />
      {sheet?.name === 'prune' && <PruneSheet onConfirm={sheet.onConfirm} onClose={closeSheet} />}
      {sheet?.name === 'saveBeforeExport' && (
        <SaveBeforeExportSheet work={work} onSave={saveAndExport} onSkip={openExportSheet} onClose={closeSheet} />
      )}
      {sheet?.name === 'export' && work.currentVersion && (
        <WorkExportSheet
          title={getWorkTitle(work.title, lesson, language)}
          version={work.currentVersion}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
