import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { spacing } from '@/design/tokens';
import { useIsBackupReminderDue } from '@/hooks/useBackup';
import { useSaveSetting } from '@/hooks/useSettings';
import { useServices } from '@/services/ServicesContext';

import { Chip } from '../ui/Chip';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';

export function BackupReminder(): ReactNode {
  const { t } = useTranslation();
  const { clock } = useServices();
  const isDue = useIsBackupReminderDue();
  const saveDismissedAt = useSaveSetting('backupReminderDismissedAt');
  if (!isDue) return null;
  return (
    <View style={{ flexDirection: 'row', alignItems: 'center', marginRight: -spacing.gutter }}>
      <Text variant="caption" style={{ flex: 1 }}>
        {t('backup.reminder')}
      </Text>
      <Chip label={t('backup.reminderAction')} onPress={() => router.navigate('/settings')} />
      <IconButton
        icon="x"
        label={t('backup.dismissReminder')}
        onPress={() => saveDismissedAt(clock.getCurrentTime().toISOString())}
      />
    </View>
  );
}
