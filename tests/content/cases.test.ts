import { CASE_CATEGORIES, caseFileSchema } from '@/lib/catalogue/schemas/designCase';

import { caseFiles, countWords, findDuplicates, imageFiles } from './contentFiles';

const imageRecords = new Map(imageFiles);

describe.each(caseFiles)('case %s', (_id, designCase) => {
  test('matches the schema', () => {
    expect(caseFileSchema.safeParse(designCase).error?.issues).toBeUndefined();
  });

  test('has a breakdown of 100 to 180 English words', () => {
    expect(countWords(designCase.breakdown.en)).toBeGreaterThanOrEqual(100);
    expect(countWords(designCase.breakdown.en)).toBeLessThanOrEqual(180);
  });

  test('has crops of at least 300 px on each side', () => {
    const { width, height } = imageRecords.get(designCase.imageId);
    const sideLengths = designCase.details.flatMap(({ crop }) => [crop.width * width, crop.height * height]);
    expect(Math.round(Math.min(...sideLengths))).toBeGreaterThanOrEqual(300);
  });
});

test.each(CASE_CATEGORIES)('the %s category has ten cases', (category) => {
  expect(caseFiles.filter(([, designCase]) => designCase.category === category)).toHaveLength(10);
});

test('no two cases have the same related lesson', () => {
  const lessonKeys = caseFiles.map(([, { relatedLesson }]) => `${relatedLesson.courseId} ${relatedLesson.day}`);
  expect(findDuplicates(lessonKeys)).toEqual([]);
});
