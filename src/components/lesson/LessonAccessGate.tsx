import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

import { getDayHref } from '@/hooks/navigation';
import { useLearnerState } from '@/hooks/useProgress';
import type { LessonAccess } from '@/lib/billing/access';
import type { Course } from '@/lib/catalogue/schemas/course';
import type { Lesson } from '@/lib/catalogue/schemas/lesson';
import { getDayStatus, type LearnerState } from '@/lib/progress/courseStatus';
import { useServices } from '@/services/ServicesContext';

import { NotFoundView } from '../ui/NotFoundView';
import { ScreenLoader } from '../ui/ScreenLoader';

export interface AccessibleLesson {
  course: Course;
  lesson: Lesson;
  access: Exclude<LessonAccess, 'locked'>;
  learnerState: LearnerState;
}

interface LessonAccessGateProps {
  lessonId: string;
  children(accessibleLesson: AccessibleLesson): ReactNode;
}

/** Every route under a lesson passes through here, so a deep link to a locked day opens the paywall. */
export function LessonAccessGate({ lessonId, children }: LessonAccessGateProps): ReactNode {
  const { catalogue } = useServices();
  const learnerStateQuery = useLearnerState();
  const lesson = catalogue.findLesson(lessonId);
  if (!lesson) return <NotFoundView />;

  const course = catalogue.getCourseOfLesson(lesson);
  return (
    <ScreenLoader query={learnerStateQuery}>
      {(learnerState) => {
        const { access } = getDayStatus(course, lesson.day, learnerState);
        if (access === 'locked') return <Redirect href={getDayHref(course, lesson.day, learnerState)} />;
        return children({ course, lesson, access, learnerState });
      }}
    </ScreenLoader>
  );
}
