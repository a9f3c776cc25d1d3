import { courseFileSchema } from '@/lib/catalogue/schemas/course';

import { courseFiles, lessonFiles } from './contentFiles';

describe.each(courseFiles)('course %s', (directory, course) => {
  test('matches the schema', () => {
    expect(courseFileSchema.safeParse(course).error?.issues).toBeUndefined();
  });

  test('is in the directory of its slug and version', () => {
    expect(directory).toBe(`${course.slug}/v${course.version}`);
  });

  test('has one lesson file for each day', () => {
    const days = lessonFiles
      .filter(([lessonPath]) => lessonPath.startsWith(`${directory}/`))
      .map(([lessonPath]) => Number(lessonPath.slice(-2)));
    expect(days.sort((a, b) => a - b)).toEqual(Array.from({ length: course.dayCount }, (_, index) => index + 1));
  });

  test('has three free days only if its theme is general', () => {
    expect(course.freeDays).toBe(course.theme === 'general' ? 3 : 0);
  });

  test('has the store product id of its theme', () => {
    expect(course.productId).toBe(`course_${course.theme}`);
  });
});
