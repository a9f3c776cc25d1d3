import type { ReactNode } from 'react';

import { spacing } from '@/design/tokens';
import { summarizePreferences } from '@/lib/learning/preferences';
import type { RecordedLesson } from '@/lib/learning/recordedLessons';

import { ColumnList } from '../ui/ColumnList';
import { EmptySection } from './EmptySection';
import { PreferenceCard } from './PreferenceCard';

export function PreferenceSummary({ recordedLessons }: { recordedLessons: RecordedLesson[] }): ReactNode {
  return (
    <ColumnList
      items={summarizePreferences(recordedLessons)}
      itemGap={spacing.md}
      getKey={(summary) => summary.axis}
      emptyState={<EmptySection sectionName="preferences" />}
      renderItem={(summary) => <PreferenceCard summary={summary} />}
    />
  );
}
