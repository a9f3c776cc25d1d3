import type { Course } from './schemas/course';
import type { LessonKey } from './schemas/lesson';

export function getLessonId(course: Pick<Course, 'id' | 'version'>, day: number): string {
  return `${course.id}-v${course.version}-day-${day}`;
}

/** Inverse of getLessonId. Returns null if lessonId is malformed. */
export function parseLessonId(lessonId: string): LessonKey | null {
  const match = /^(.+)-v([1-9]\d*)-day-([1-9]\d*)$/.exec(lessonId);
  return match && { courseId: match[1], courseVersion: Number(match[2]), day: Number(match[3]) };
}
