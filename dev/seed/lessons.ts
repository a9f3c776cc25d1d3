import type { Lesson } from '@/lib/catalogue/schemas/lesson';
import type { LessonInput, LessonRecord } from '@/lib/progress/lessonRecord';
import { saveLessonRecord } from '@/lib/progress/lessonRecordRepository';
import type { Services } from '@/services/services';

export function getVersionOneLesson({ catalogue }: Pick<Services, 'catalogue'>, courseId: string, day: number): Lesson {
  const course = catalogue.findCourse(courseId, 1);
  if (!course) throw new Error(`Unknown courseId=${courseId}`);
  return catalogue.getLesson(course, day);
}

/** Saves a record that has the first option of every question selected, with `changes` applied on top. */
export function seedAnsweredLesson(
  services: Services,
  courseId: string,
  day: number,
  changes: Partial<LessonInput>,
): Promise<LessonRecord> {
  const lesson = getVersionOneLesson(services, courseId, day);
  const answers = lesson.questions.map(({ id, options }) => ({ questionId: id, optionIds: [options[0].id] }));
  return saveLessonRecord(services, lesson, { answers, stepId: null, ...changes });
}

/** Completes days 1..lastDay of version 1 of a course. */
export async function seedCompletedDays(services: Services, courseId: string, lastDay: number): Promise<void> {
  for (let day = 1; day <= lastDay; day += 1)
    await seedAnsweredLesson(services, courseId, day, { status: 'completed' });
}
