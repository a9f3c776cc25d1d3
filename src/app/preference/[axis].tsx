import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { PreferenceSharePreview } from '@/components/learning/PreferenceSharePreview';
import { NotFoundView } from '@/components/ui/NotFoundView';
import { ScreenLoader } from '@/components/ui/ScreenLoader';
import { useRecordedLessons } from '@/hooks/useLearning';
import { summarizePreferences } from '@/lib/learning/preferences';

export default function PreferenceShareScreen(): ReactNode {
  const { axis } = useLocalSearchParams<{ axis: string }>();
  const recordedLessonsQuery = useRecordedLessons();
  return (
    <ScreenLoader query={recordedLessonsQuery}>
      {(recordedLessons) => {
        const summary = summarizePreferences(recordedLessons).find((candidate) => candidate.axis === axis);
        return summary ? <PreferenceSharePreview summary={summary} /> : <NotFoundView />;
      }}
    </ScreenLoader>
  );
}
