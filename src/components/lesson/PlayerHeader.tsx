import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/design/tokens';
import { goBack } from '@/hooks/navigation';

import { IconButton } from '../ui/IconButton';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';

interface PlayerHeaderProps {
  day: number;
  stepNumber: number;
  stepCount: number;
}

export function PlayerHeader({ day, stepNumber, stepCount }: PlayerHeaderProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <IconButton icon="x" label={t('lesson.leave')} onPress={goBack} />
      <View style={styles.progress}>
        <ProgressBar label={t('lesson.progress')} value={stepNumber} max={stepCount} />
      </View>
      <Text variant="caption">{t('courses.day', { day })}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.headerHeight,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.gutter,
    paddingRight: spacing.lg,
  },
  progress: { flex: 1, paddingLeft: spacing.xs, paddingRight: spacing.md },
});
