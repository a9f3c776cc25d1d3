import type { Course } from '../catalogue/schemas/course';
import type { CourseProgress } from '../progress/courseProgress';
import { hasEntitlement, MEMBERSHIP_ID, type Entitlement } from './entitlement';

export type CourseBadge = 'owned' | 'member' | 'freeTrial' | 'locked';

/** `record_only`: the player is locked, but the learner's record, photos and work stay editable. */
export type LessonAccess = 'full' | 'record_only' | 'locked';

export function getCourseBadge(course: Course, entitlements: readonly Entitlement[]): CourseBadge {
  if (hasEntitlement(entitlements, course.productId)) return 'owned';
  if (hasEntitlement(entitlements, MEMBERSHIP_ID)) return 'member';
  return course.freeDays > 0 ? 'freeTrial' : 'locked';
}

export function getLessonAccess(
  course: Course,
  day: number,
  entitlements: readonly Entitlement[],
  progress: CourseProgress | undefined,
): LessonAccess {
  const isEntitled = hasEntitlement(entitlements, course.productId) || hasEntitlement(entitlements, MEMBERSHIP_ID);
  if (day <= course.freeDays || isEntitled || progress?.completedDays.includes(day)) return 'full';
  return progress?.inProgressDays.includes(day) ? 'record_only' : 'locked';
}
