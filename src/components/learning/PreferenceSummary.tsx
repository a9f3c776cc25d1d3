import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { spacing } from '@/design/tokens';
import { summarizePreferences } from '@/lib/learning/preferences';
import type { RecordedLesson } from '@/lib/learning/recordedLessons';

import { ColumnList } from '../ui/ColumnList';
import { Text } from '../ui/Text';
import { EmptySection } from './EmptySection';
import { PreferenceCard } from './PreferenceCard';

export function PreferenceSummary({ recordedLessons }: { recordedLessons: RecordedLesson[] }): ReactNode {
  const { t } = useTranslation();
  const summaries = summarizePreferences(recordedLessons);
  const isAwaitingTendency = summaries.length > 0 && summaries.every(({ tendency }) => tendency === null);
  return (
    <ColumnList
      items={summaries}
      header={
        isAwaitingTendency && (
          <Text variant="bodySmall" color="textSecondary" style={{ paddingBottom: spacing.sm }}>
            {t('learning.tendencyHint')}
          </Text>
        )
      }
      itemGap={spacing.md}
      getKey={(summary) => summary.axis}
      emptyState={<EmptySection sectionName="preferences" />}
      renderItem={(summary) => <PreferenceCard summary={summary} />}
    />
  );
}
