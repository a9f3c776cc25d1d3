import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useStoredRowCounts } from '@/hooks/useBackup';
import { useLanguage } from '@/hooks/useLanguage';
import type { VerifiedBackup } from '@/lib/backup/verifyBackup';
import { formatDate } from '@/lib/i18n/formatDate';

import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { QueryView } from '../ui/QueryView';
import { Sheet } from '../ui/Sheet';
import { CountTable } from './CountTable';

interface RestoreConfirmationSheetProps {
  backup: VerifiedBackup;
  /** If false, the restore replaces nothing, so the sheet gives no warning. */
  hasStoredData: boolean;
  onBackUp(): void;
  onRestore(backup: VerifiedBackup): void;
  onDiscard(backup: VerifiedBackup): void;
}

export function RestoreConfirmationSheet({
  backup,
  hasStoredData,
  onBackUp,
  onRestore,
  onDiscard,
}: RestoreConfirmationSheetProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const currentCountsQuery = useStoredRowCounts();
  const { createdAt, counts, missingFiles } = backup.manifest;
  const date = formatDate(createdAt, language, 'dateAndTime');
  const buttons = hasStoredData ? (
    <>
      <Button variant="tonal" label={t('backup.backUpFirst')} onPress={onBackUp} />
      <Button variant="destructive" label={t('backup.replace')} onPress={() => onRestore(backup)} />
    </>
  ) : (
    <Button label={t('backup.confirmRestore')} onPress={() => onRestore(backup)} />
  );
  return (
    <Sheet
      title={t(hasStoredData ? 'backup.replaceTitle' : 'backup.restoreTitle')}
      message={t(hasStoredData ? 'backup.replaceMessage' : 'backup.restoreMessage', { date })}
      buttons={buttons}
      closesOnScrimPress={false}
      onClose={() => onDiscard(backup)}
    >
      <QueryView query={currentCountsQuery}>
        {(currentCounts) => <CountTable currentCounts={currentCounts} backupCounts={counts} />}
      </QueryView>
      {missingFiles.length > 0 && <Banner message={t('backup.missingFiles', { count: missingFiles.length })} />}
    </Sheet>
  );
}
