import type { Services } from '@/services/services';

import type { Course } from '../catalogue/schemas/course';
import type { Lesson } from '../catalogue/schemas/lesson';
import type { LessonRecord } from '../progress/lessonRecord';
import { listLessonRecords } from '../progress/lessonRecordRepository';

export interface RecordedLesson {
  course: Course;
  lesson: Lesson;
  record: LessonRecord;
}

/** Joins each record, most recently updated first, to its lesson. Records of lessons unknown to this build are skipped. */
export async function listRecordedLessons({
  database,
  catalogue,
}: Pick<Services, 'database' | 'catalogue'>): Promise<RecordedLesson[]> {
  return (await listLessonRecords(database)).flatMap((record) => {
    const lesson = catalogue.findLesson(record.lessonId);
    return lesson ? { course: catalogue.getCourseOfLesson(lesson), lesson, record } : [];
  });
}

/** Groups by course version, in order of first appearance, and sorts each group by day. */
export function sortByCourseAndDay(recordedLessons: readonly RecordedLesson[]): RecordedLesson[] {
  const courses = [...new Set(recordedLessons.map(({ course }) => course))];
  return [...recordedLessons].sort(
    (a, b) => courses.indexOf(a.course) - courses.indexOf(b.course) || a.lesson.day - b.lesson.day,
  );
}
