import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { spacing } from '@/design/tokens';
import { useStoredRowCounts } from '@/hooks/useBackup';
import { useLanguage } from '@/hooks/useLanguage';
import type { VerifiedBackup } from '@/lib/backup/verifyBackup';
import { formatDate } from '@/lib/i18n/formatDate';

import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { QueryView } from '../ui/QueryView';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { CountTable } from './CountTable';

interface RestoreConfirmationSheetProps {
  backup: VerifiedBackup;
  onBackUp(): void;
  onReplace(backup: VerifiedBackup): void;
  onDiscard(backup: VerifiedBackup): void;
}

export function RestoreConfirmationSheet({
  backup,
  onBackUp,
  onReplace,
  onDiscard,
}: RestoreConfirmationSheetProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const currentCountsQuery = useStoredRowCounts();
  const { createdAt, counts, missingFiles } = backup.manifest;
  return (
    <Sheet title={t('backup.replaceTitle')} closesOnScrimPress={false} onClose={() => onDiscard(backup)}>
      <Text variant="bodySmall" color="textSecondary">
        {t('backup.replaceMessage', { date: formatDate(createdAt, language, 'dateAndTime') })}
      </Text>
      <QueryView query={currentCountsQuery}>
        {(currentCounts) => <CountTable currentCounts={currentCounts} backupCounts={counts} />}
      </QueryView>
      {missingFiles.length > 0 && <Banner message={t('backup.missingFiles', { count: missingFiles.length })} />}
      <View style={{ gap: spacing.sm }}>
        <Button variant="tonal" label={t('backup.backUpFirst')} onPress={onBackUp} />
        <Button variant="destructive" label={t('backup.replace')} onPress={() => onReplace(backup)} />
      </View>
    </Sheet>
  );
}
