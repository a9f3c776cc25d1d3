import type { ReactNode } from 'react';

import { LearningOverview } from '@/components/learning/LearningOverview';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useRecordedLessons } from '@/hooks/useLearning';
import { useWorks } from '@/hooks/useWorks';

export default function LearningScreen(): ReactNode {
  const recordedLessonsQuery = useRecordedLessons();
  const worksQuery = useWorks();
  return (
    <Screen>
      <ScreenHeader />
      <QueryView query={recordedLessonsQuery}>
        {(recordedLessons) => (
          <QueryView query={worksQuery}>
            {(works) => <LearningOverview recordedLessons={recordedLessons} works={works} />}
          </QueryView>
        )}
      </QueryView>
    </Screen>
  );
}
