import type { ReactNode } from 'react';

import { CourseDetail } from '@/components/courses/CourseDetail';
import { NotFoundView } from '@/components/ui/NotFoundView';
import { ScreenLoader } from '@/components/ui/ScreenLoader';
import { useLearnerState } from '@/hooks/useProgress';
import { useRouteCourse } from '@/hooks/useRouteCourse';

export default function CourseScreen(): ReactNode {
  const course = useRouteCourse();
  const learnerStateQuery = useLearnerState();
  if (!course) return <NotFoundView />;
  return (
    <ScreenLoader query={learnerStateQuery}>
      {(learnerState) => <CourseDetail course={course} learnerState={learnerState} />}
    </ScreenLoader>
  );
}
