import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useCreateVersion } from '@/hooks/useWorks';
import { showErrorToast } from '@/lib/state/toastStore';
import { findVersionError, hasUnsavedChanges, willPruneOldestVersion, type WorkVersion } from '@/lib/works/work';

import { Button } from '../ui/Button';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { PruneSheet } from './PruneSheet';
import type { WorkScreenProps } from './WorkLoader';

/** Asks first if restoring would replace unsaved changes, and then if it would prune the oldest version. */
export function RestoreVersionButton({ lesson, work, version }: WorkScreenProps & { version: WorkVersion }): ReactNode {
  const { t } = useTranslation();
  const createVersion = useCreateVersion(lesson, () => router.dismissTo(`/work/${lesson.id}`));
  const [openSheet, setOpenSheet] = useState<'replace' | 'prune' | null>(null);

  function checkDraft(): void {
    const error = findVersionError(work, version);
    if (error) showErrorToast(error);
    else if (hasUnsavedChanges(work)) setOpenSheet('replace');
    else checkVersionLimit();
  }

  function checkVersionLimit(): void {
    if (willPruneOldestVersion(work)) setOpenSheet('prune');
    else createVersion.mutate(version.number);
  }

  return (
    <>
      <Button label={t('works.restore')} isLoading={createVersion.isPending} onPress={checkDraft} />
      {openSheet === 'replace' && (
        <ConfirmSheet
          isDestructive
          title={t('works.replaceTitle')}
          message={t('works.replaceMessage')}
          confirmLabel={t('works.replaceConfirm')}
          onConfirm={checkVersionLimit}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'prune' && (
        <PruneSheet onConfirm={() => createVersion.mutate(version.number)} onClose={() => setOpenSheet(null)} />
      )}
    </>
  );
}
