import { caseFileSchema } from '@/lib/catalogue/schemas/designCase';

import { caseFiles, countWords, imageFiles } from './contentFiles';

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
