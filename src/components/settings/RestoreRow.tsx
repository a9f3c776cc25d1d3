import { useNavigation } from 'expo-router';
import { CommonActions } from 'expo-router/react-navigation';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useHasStoredData, useRestoreBackup, useVerifyBackup } from '@/hooks/useBackup';
import type { VerifiedBackup } from '@/lib/backup/verifyBackup';
import { showErrorToast, showToast } from '@/lib/state/toastStore';
import { useServices } from '@/services/ServicesContext';

import { RestoreConfirmationSheet } from './RestoreConfirmationSheet';
import { SettingsRow } from './SettingsGroup';
import { TaskSheet } from './TaskSheet';

interface RestoreRowProps {
  /** While true, the confirmation is hidden behind the backup that it offered. */
  isBackingUp: boolean;
  onBackUp(): void;
}

/** Picks a file, verifies it, asks for confirmation and then restores it. */
export function RestoreRow({ isBackingUp, onBackUp }: RestoreRowProps): ReactNode {
  const { t } = useTranslation();
  const { documentPicker, fileStore } = useServices();
  const navigation = useNavigation();
  const hasStoredData = useHasStoredData();
  const verification = useVerifyBackup();
  const restoration = useRestoreBackup();

  async function pickBackup(): Promise<void> {
    const pickedDocument = await documentPicker.pickDocument();
    if (pickedDocument) verification.startTask(pickedDocument);
  }

  function discardBackup(backup: VerifiedBackup): void {
    verification.resetTask();
    fileStore.deleteDirectory(backup.stagingDirectory).catch(showErrorToast);
  }

  function replaceData(backup: VerifiedBackup): void {
    // Remounting the tabs and closing all other screens leaves no editor that could write the replaced data back.
    // Writes already started are ahead of the restore in the database and media queues.
    navigation.dispatch((state) =>
      CommonActions.reset({
        routes: [{ name: '(tabs)' }, { name: state.routes[state.index].name, key: state.routes[state.index].key }],
      }),
    );
    verification.resetTask();
    restoration.startTask(backup, { onSuccess: () => showToast(t('backup.restored')) });
  }

  return (
    <>
      <SettingsRow
        icon="download"
        title={t('backup.restore')}
        hasDivider={false}
        onPress={() => pickBackup().catch(showErrorToast)}
      />
      <TaskSheet task={verification} title={t('backup.verifying')} errorTitle={t('backup.notRestored')} />
      <TaskSheet task={restoration} title={t('backup.restoring')} errorTitle={t('backup.notRestored')} />
      {verification.result && !isBackingUp && (
        <RestoreConfirmationSheet
          backup={verification.result}
          hasStoredData={hasStoredData}
          onBackUp={onBackUp}
          onRestore={replaceData}
          onDiscard={discardBackup}
        />
      )}
    </>
  );
}
