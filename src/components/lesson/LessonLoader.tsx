import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactNode } from 'react';

import { getDayHref } from '@/hooks/navigation';
import { useInitialLessonRecord, useLearnerState } from '@/hooks/useProgress';
import type { LessonAccess } from '@/lib/billing/access';
import type { Course } from '@/lib/catalogue/schemas/course';
import type { Lesson } from '@/lib/catalogue/schemas/lesson';
import { getDayStatus, type LearnerState } from '@/lib/progress/courseStatus';
import type { LessonRecord } from '@/lib/progress/lessonRecord';
import { useServices } from '@/services/ServicesContext';

import { NotFoundView } from '../ui/NotFoundView';
import { QueryView } from '../ui/QueryView';

export interface LessonScreenProps {
  course: Course;
  lesson: Lesson;
  access: Exclude<LessonAccess, 'locked'>;
  learnerState: LearnerState;
  initialRecord: LessonRecord | null;
}

/** Loads the lesson that the route's lessonId names and enforces access to it, for deep links too. */
export function LessonLoader({ component: Component }: { component: ComponentType<LessonScreenProps> }): ReactNode {
  const { lessonId } = useLocalSearchParams<{ lessonId: string }>();
  const { catalogue } = useServices();
  const learnerStateQuery = useLearnerState();
  const recordQuery = useInitialLessonRecord(lessonId);
  const lesson = catalogue.findLesson(lessonId);
  if (!lesson) return <NotFoundView />;

  const course = catalogue.getCourseOfLesson(lesson);
  return (
    <QueryView query={learnerStateQuery}>
      {(learnerState) => {
        const { access } = getDayStatus(course, lesson.day, learnerState);
        if (access === 'locked') return <Redirect href={getDayHref(course, lesson.day, learnerState)} />;
        return (
          <QueryView query={recordQuery}>
            {(record) => (
              <Component
                key={lesson.id}
                course={course}
                lesson={lesson}
                access={access}
                learnerState={learnerState}
                initialRecord={record}
              />
            )}
          </QueryView>
        );
      }}
    </QueryView>
  );
}
