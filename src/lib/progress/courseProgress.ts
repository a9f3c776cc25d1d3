import type { SqlExecutor } from '@/services/sqlConnection';

import type { Course } from '../catalogue/schemas/course';
import type { LessonKey } from '../catalogue/schemas/lesson';

/** The day lists are derived from lesson_records. A day that is being redone is in both. */
export interface CourseProgress {
  courseId: string;
  courseVersion: number;
  startedAt: string;
  lastOpenedAt: string;
  isPaused: boolean;
  completedDays: number[];
  inProgressDays: number[];
}

type CourseProgressRow = Omit<CourseProgress, 'isPaused' | 'completedDays' | 'inProgressDays'> & {
  isPaused: number;
  completedDays: string;
  inProgressDays: string;
};

/** Returns the progress of every started course version, most recently opened first. */
export async function listCourseProgress(executor: SqlExecutor): Promise<CourseProgress[]> {
  const rows = await executor.getRows<CourseProgressRow>(
    `SELECT course_id AS courseId, course_version AS courseVersion, is_paused AS isPaused,
            started_at AS startedAt, last_opened_at AS lastOpenedAt,
            json_group_array(day) FILTER (WHERE completed_at IS NOT NULL) AS completedDays,
            json_group_array(day) FILTER (WHERE status = 'in_progress') AS inProgressDays
     FROM course_progress LEFT JOIN lesson_records USING (course_id, course_version)
     GROUP BY course_id, course_version
     ORDER BY last_opened_at DESC`,
  );
  return rows.map((row) => ({
    ...row,
    isPaused: row.isPaused === 1,
    completedDays: JSON.parse(row.completedDays),
    inProgressDays: JSON.parse(row.inProgressDays),
  }));
}

/** Starts the course version of `lesson` if it has no progress row. */
export async function ensureCourseProgress(executor: SqlExecutor, lesson: LessonKey, timestamp: string): Promise<void> {
  await executor.runStatement(
    `INSERT INTO course_progress (course_id, course_version, is_paused, started_at, last_opened_at)
     VALUES (?, ?, 0, ?, ?) ON CONFLICT DO NOTHING`,
    [lesson.courseId, lesson.courseVersion, timestamp, timestamp],
  );
}

/** Moves the course version of `lesson` to the top of the in-progress list, resuming it if paused. */
export async function markCourseOpened(executor: SqlExecutor, lesson: LessonKey, timestamp: string): Promise<void> {
  await executor.runStatement(
    'UPDATE course_progress SET last_opened_at = ?, is_paused = 0 WHERE course_id = ? AND course_version = ?',
    [timestamp, lesson.courseId, lesson.courseVersion],
  );
}

export async function setCoursePaused(executor: SqlExecutor, course: Course, isPaused: boolean): Promise<void> {
  await executor.runStatement('UPDATE course_progress SET is_paused = ? WHERE course_id = ? AND course_version = ?', [
    Number(isPaused),
    course.id,
    course.version,
  ]);
}
