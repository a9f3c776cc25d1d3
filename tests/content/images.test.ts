import path from 'node:path';
import sharp from 'sharp';

import { imageRecordSchema } from '@/lib/catalogue/schemas/image';
import { imageIdSchema, LANGUAGES } from '@/lib/catalogue/schemas/primitives';

import { CONTENT_DIRECTORY } from '../../dev/node/contentLoader';
import { allFiles, collectImageIds, contentPaths, findMissing, imageFiles } from './contentFiles';

const imageIds = imageFiles.map(([id]) => id);

function getImagePaths(id, record) {
  const fileNames = record.isLocalized ? LANGUAGES.map((language) => `${id}_${language}`) : [id];
  return fileNames.map((fileName) => `./images/${fileName}.webp`);
}

describe.each(imageFiles)('image %s', (id, record) => {
  test('matches the schema', () => {
    expect(imageRecordSchema.safeParse(record).error?.issues).toBeUndefined();
  });

  test('has files of the recorded size', async () => {
    for (const imagePath of getImagePaths(id, record)) {
      const metadata = await sharp(path.join(CONTENT_DIRECTORY, imagePath)).metadata();
      expect(metadata).toMatchObject({ width: record.width, height: record.height });
    }
  });
});

test('every image id is a valid Android resource name', () => {
  expect(imageIds.filter((id) => !imageIdSchema.safeParse(id).success)).toEqual([]);
});

test('every referenced image has a record', () => {
  expect(findMissing(collectImageIds(allFiles), imageIds)).toEqual([]);
});

test('every image record is referenced', () => {
  expect(findMissing(imageIds, collectImageIds(allFiles))).toEqual([]);
});

test('every image file belongs to a record', () => {
  const imagePaths = contentPaths.filter((contentPath) => contentPath.endsWith('.webp'));
  const recordedPaths = imageFiles.flatMap(([id, record]) => getImagePaths(id, record));
  expect(findMissing(imagePaths, recordedPaths)).toEqual([]);
});
