import { router, type Href } from 'expo-router';

import { getLessonId } from '@/lib/catalogue/lessonId';
import type { Course } from '@/lib/catalogue/schemas/course';
import { getDayStatus, type LearnerState } from '@/lib/progress/courseStatus';

/** Leaves the current screen. A screen opened by a deep link has no history, so it leaves to Courses. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** Returns the paywall for a locked day, the record for a completed day, and otherwise the player. */
export function getDayHref(course: Course, day: number, learnerState: LearnerState): Href {
  const lessonId = getLessonId(course, day);
  switch (getDayStatus(course, day, learnerState).destination) {
    case 'paywall':
      return { pathname: '/paywall', params: { lessonId } };
    case 'record':
      return `/lesson/${lessonId}/record`;
    case 'player':
      return `/lesson/${lessonId}`;
  }
}

export function getCourseHref(course: Course): Href {
  return { pathname: '/course/[courseId]', params: { courseId: course.id, version: course.version } };
}

export function getCourseSummaryHref(course: Course): Href {
  return { pathname: '/course/[courseId]/summary', params: { courseId: course.id, version: course.version } };
}
