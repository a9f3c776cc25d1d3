import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { CourseDetail } from '@/components/courses/CourseDetail';
import { NotFoundView } from '@/components/ui/NotFoundView';
import { QueryView } from '@/components/ui/QueryView';
import { useLearnerState } from '@/hooks/useProgress';
import { useServices } from '@/services/ServicesContext';

export default function CourseScreen(): ReactNode {
  const { courseId, version } = useLocalSearchParams<{ courseId: string; version?: string }>();
  const course = useServices().catalogue.findCourse(courseId, version ? Number(version) : undefined);
  const learnerStateQuery = useLearnerState();
  if (!course) return <NotFoundView />;
  return (
    <QueryView query={learnerStateQuery}>
      {(learnerState) => <CourseDetail course={course} learnerState={learnerState} />}
    </QueryView>
  );
}
