import type { TFunction } from 'i18next';

import type { Course } from '@/lib/catalogue/schemas/course';
import type { CourseStatus } from '@/lib/progress/courseStatus';
import { joinDetails } from '@/lib/text/joinDetails';

/** Returns a line such as "21 days · Free trial · Paused". */
export function formatCourseStatus(
  course: Course,
  { badge, currentDay, progress }: CourseStatus,
  t: TFunction,
): string {
  return joinDetails(
    currentDay === null ? t('courses.finished') : t('courses.dayCount', { count: course.dayCount }),
    t(`courses.${badge}`),
    progress?.isPaused && t('courses.paused'),
    course.legacy && t('courses.legacy'),
  );
}
