import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSaveSetting } from '@/hooks/useSettings';
import type { CreatedBackup } from '@/lib/backup/createBackup';

import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';

interface BackupSavedSheetProps {
  backup: CreatedBackup;
  onShare(archivePath: string): void;
  onClose(): void;
}

/** The share sheet does not report a cancel, so a backup counts only when the learner confirms it here. */
export function BackupSavedSheet({
  backup: { manifest, archivePath },
  onShare,
  onClose,
}: BackupSavedSheetProps): ReactNode {
  const { t } = useTranslation();
  const saveLastBackupAt = useSaveSetting('lastBackupAt');
  const missingFileCount = manifest.missingFiles.length;

  function confirmSaved(): void {
    saveLastBackupAt(manifest.createdAt);
    onClose();
  }

  return (
    <Sheet
      title={t('backup.confirmSavedTitle')}
      message={t('backup.confirmSavedMessage')}
      buttons={
        <>
          <Button label={t('backup.saved')} onPress={confirmSaved} />
          <Button variant="tonal" label={t('backup.shareAgain')} onPress={() => onShare(archivePath)} />
        </>
      }
      closesOnScrimPress={false}
      onClose={onClose}
    >
      {missingFileCount > 0 && <Banner message={t('backup.missingFiles', { count: missingFileCount })} />}
    </Sheet>
  );
}
