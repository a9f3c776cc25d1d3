import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/design/tokens';
import { useTheme } from '@/hooks/useTheme';
import type { BackupCounts } from '@/lib/backup/manifest';

import { Text } from '../ui/Text';

const COUNT_NAMES = ['entries', 'records', 'works'] as const;

export function CountTable({
  currentCounts,
  backupCounts,
}: {
  currentCounts: BackupCounts;
  backupCounts: BackupCounts;
}): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View>
      <View aria-hidden style={styles.row}>
        <Text variant="caption" maxFontSizeMultiplier={1.3} style={styles.count}>
          {t('backup.currentColumn')}
        </Text>
        <Text variant="caption" maxFontSizeMultiplier={1.3} style={styles.count}>
          {t('backup.backupColumn')}
        </Text>
      </View>
      {COUNT_NAMES.map((name) => (
        <View
          key={name}
          accessible
          aria-label={t('backup.countRow', {
            name: t(`backup.${name}`),
            current: currentCounts[name],
            restored: backupCounts[name],
          })}
          style={[styles.row, { borderTopWidth: sizes.borderWidth, borderColor: colors.border }]}
        >
          <Text variant="bodySmall" style={styles.name}>
            {t(`backup.${name}`)}
          </Text>
          <Text variant="bodySmall" color="textSecondary" style={styles.count}>
            {currentCounts[name]}
          </Text>
          <Text variant="label" style={styles.count}>
            {backupCounts[name]}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', paddingVertical: spacing.sm },
  name: { flex: 1 },
  count: { width: '27%', textAlign: 'right' },
});
