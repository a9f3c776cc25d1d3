import { createNodeEnvironment } from '../../../../dev/node/createNodeEnvironment';
import { seedCompletedDays } from '../../../../dev/seed/lessons';
import { saveLessonRecord } from '../../progress/lessonRecordRepository';
import { listRecordedLessons } from '../recordedLessons';

test('the record of a lesson that this build does not know is skipped', async () => {
  const { services } = createNodeEnvironment();
  await seedCompletedDays(services, 'general', 1);
  await saveLessonRecord(services, { id: 'future-v3-day-1', courseId: 'future', courseVersion: 3, day: 1 }, {});
  expect(await listRecordedLessons(services)).toMatchObject([{ lesson: { id: 'general-v1-day-1' } }]);
});
