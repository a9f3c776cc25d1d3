import { createNodeEnvironment } from '../../../../dev/node/createNodeEnvironment';
import { getVersionOneLesson } from '../../../../dev/seed/lessons';
import { listCourseProgress, setCoursePaused } from '../courseProgress';
import { findLessonRecord, saveLessonRecord } from '../lessonRecordRepository';

let services, clock, lesson;

beforeEach(() => {
  ({ services, clock } = createNodeEnvironment());
  lesson = getVersionOneLesson(services, 'general', 1);
});

test('the most recently opened course is listed first', async () => {
  for (const courseId of ['colour', 'home', 'general']) {
    await saveLessonRecord(services, getVersionOneLesson(services, courseId, 1), { stepId: 'reflection' });
    clock.advanceTime(1000);
  }
  const progressList = await listCourseProgress(services.database);
  expect(progressList.map(({ courseId }) => courseId)).toEqual(['general', 'home', 'colour']);
});

test('a started day is in progress and not completed', async () => {
  await saveLessonRecord(services, lesson, { stepId: 'reflection' });
  expect(await listCourseProgress(services.database)).toMatchObject([{ completedDays: [], inProgressDays: [1] }]);
});

test('a save keeps the fields that it does not change', async () => {
  await saveLessonRecord(services, lesson, { reflection: "'); DROP TABLE lesson_records; -- 光" });
  await saveLessonRecord(services, lesson, { stepId: 'exercise' });
  expect(await findLessonRecord(services.database, lesson.id)).toMatchObject({
    reflection: "'); DROP TABLE lesson_records; -- 光",
    stepId: 'exercise',
  });
});

test('a redo keeps the day completed', async () => {
  await saveLessonRecord(services, lesson, { status: 'completed' });
  await saveLessonRecord(services, lesson, { status: 'in_progress' });
  expect(await listCourseProgress(services.database)).toMatchObject([{ completedDays: [1] }]);
});

test('a second completion keeps the first completedAt', async () => {
  const { completedAt } = await saveLessonRecord(services, lesson, { status: 'completed' });
  clock.advanceTime(1000);
  expect(await saveLessonRecord(services, lesson, { status: 'completed' })).toMatchObject({ completedAt });
});

test.each([
  ['a step in the player resumes a paused course', { stepId: 'reflection' }, false],
  ['an edit to a record leaves a paused course paused', { reflection: 'Later thought' }, true],
])('%s', async (_description, changes, isPaused) => {
  await saveLessonRecord(services, lesson, {});
  await setCoursePaused(services.database, services.catalogue.getCourseOfLesson(lesson), true);
  await saveLessonRecord(services, lesson, changes);
  expect(await listCourseProgress(services.database)).toMatchObject([{ isPaused }]);
});
