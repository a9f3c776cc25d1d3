import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useCreateBackup, useEstimatedBackupSize } from '@/hooks/useBackup';
import { useLanguage } from '@/hooks/useLanguage';
import { useSettings } from '@/hooks/useSettings';
import { useShareFile } from '@/hooks/useShareFile';
import { formatDate } from '@/lib/i18n/formatDate';
import { formatFileSize } from '@/lib/text/formatFileSize';
import { joinDetails } from '@/lib/text/joinDetails';

import { BackupSavedSheet } from './BackupSavedSheet';
import { RestoreRow } from './RestoreRow';
import { SettingsGroup, SettingsRow } from './SettingsGroup';
import { TaskSheet } from './TaskSheet';

export function BackupSettings(): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const lastBackupAt = useSettings().data?.lastBackupAt;
  const { data: estimatedSize } = useEstimatedBackupSize();
  const creation = useCreateBackup();
  const share = useShareFile('application/zip');

  function startBackup(): void {
    creation.startTask(undefined, { onSuccess: ({ archivePath }) => share.mutate(archivePath) });
  }

  const description = joinDetails(
    estimatedSize !== undefined && t('backup.estimatedSize', { size: formatFileSize(estimatedSize) }),
    lastBackupAt
      ? t('backup.lastBackup', { date: formatDate(lastBackupAt, language, 'short') })
      : t('backup.neverBackedUp'),
  );
  const isBackingUp = creation.isRunning || creation.result !== undefined || creation.error !== null;
  return (
    <SettingsGroup title={t('backup.section')} footnote={t('backup.explanation')}>
      <SettingsRow icon="upload" title={t('backup.backUpNow')} description={description} onPress={startBackup} />
      <RestoreRow isBackingUp={isBackingUp} onBackUp={startBackup} />
      <TaskSheet task={creation} title={t('backup.creating')} errorTitle={t('backup.notCreated')} />
      {creation.result && !share.isPending && (
        <BackupSavedSheet backup={creation.result} onShare={share.mutate} onClose={creation.resetTask} />
      )}
    </SettingsGroup>
  );
}
