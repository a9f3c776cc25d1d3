import { getNextDay } from '../courseStatus';

const course = { id: 'table', version: 1, dayCount: 7 };

test.each([
  ['the following day, even if earlier days were skipped', [6], 6, 7],
  ['the first uncompleted day after a redone day', [1, 2, 3], 2, 4],
  ['the lowest skipped day if no later day is left', [1, 6, 7], 6, 2],
  ['null once every day is completed', [1, 2, 3, 4, 5, 6, 7], 3, null],
])('getNextDay returns %s', (_description, completedDays, completedDay, expectedDay) => {
  const progressList = [{ courseId: course.id, courseVersion: course.version, completedDays }];
  expect(getNextDay(course, completedDay, { progressList, entitlements: [] })).toBe(expectedDay);
});
