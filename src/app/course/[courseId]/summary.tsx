import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

import { CourseSummary } from '@/components/learning/CourseSummary';
import { NotFoundView } from '@/components/ui/NotFoundView';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { getCourseHref } from '@/hooks/navigation';
import { useRecordedLessons } from '@/hooks/useLearning';
import { useLearnerState } from '@/hooks/useProgress';
import { useRouteCourse } from '@/hooks/useRouteCourse';
import { sortByCourseAndDay } from '@/lib/learning/recordedLessons';
import { getCourseStatus } from '@/lib/progress/courseStatus';

export default function CourseSummaryScreen(): ReactNode {
  const course = useRouteCourse();
  const { data: learnerState } = useLearnerState();
  const recordedLessonsQuery = useRecordedLessons();
  if (!course) return <NotFoundView />;
  if (learnerState && getCourseStatus(course, learnerState).currentDay !== null)
    return <Redirect href={getCourseHref(course)} />;
  return (
    <Screen>
      <ScreenHeader />
      <QueryView query={recordedLessonsQuery}>
        {(recordedLessons) => (
          <CourseSummary
            course={course}
            recordedLessons={sortByCourseAndDay(recordedLessons.filter((item) => item.course === course))}
          />
        )}
      </QueryView>
    </Screen>
  );
}
