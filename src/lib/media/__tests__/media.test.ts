import { createNodeEnvironment } from '../../../../dev/node/createNodeEnvironment';
import { getVersionOneLesson } from '../../../../dev/seed/lessons';
import { seedLearnerData } from '../../../../tests/utils/learnerData';
import { expectFilesToMatchReferences } from '../../../../tests/utils/mediaFiles';
import { addLessonPhotos } from '../../progress/lessonPhotos';
import { runMediaOperation } from '../mediaOperation';
import { deleteOrphanedFiles } from '../mediaReferences';
import { getPixelRectangle, limitSize } from '../pixelGeometry';
import { ensureFreeSpace, LowStorageError, mapStorageError } from '../storageSpace';
import { takePicture } from '../takePicture';
import { deleteTemporaryFiles } from '../temporaryFiles';

afterEach(() => jest.useRealTimers());

test('deleteOrphanedFiles deletes only the files that no row references', async () => {
  const environment = createNodeEnvironment();
  const { services, fileStore, getSampleImageUri } = environment;
  await seedLearnerData(environment);
  const lesson = getVersionOneLesson(services, 'general', 1);
  await addLessonPhotos(services, lesson, [{ kind: 'file', uri: await getSampleImageUri(0) }]);
  await fileStore.writeBytes('media/orphan.jpg', new Uint8Array(1));
  await deleteOrphanedFiles(services);
  await expectFilesToMatchReferences(environment);
});

test.each([
  ['cache/temporary/a/shared.jpg', null],
  ['cache/DocumentPicker/backup.zip', null],
  ['cache/ImagePicker/pending.jpg', 1],
])('after deleteTemporaryFiles, %s has size %s', async (path, expectedSize) => {
  const { services, fileStore } = createNodeEnvironment();
  await fileStore.writeBytes(path, new Uint8Array(1));
  await deleteTemporaryFiles(services);
  expect(await fileStore.getFileSize(path)).toBe(expectedSize);
});

test.each([
  'write failed: ENOSPC (No space left on device)',
  'The volume “Data” is out of space.',
  '宗卷“Data”空间不足。',
  'database or disk is full',
])('mapStorageError maps "%s" to LowStorageError', (message) => {
  expect(mapStorageError(new Error(message))).toBeInstanceOf(LowStorageError);
});

test('ensureFreeSpace throws if requiredBytes would use the reserved space', () => {
  expect(() => ensureFreeSpace({ getAvailableBytes: () => 1_000_000_000 }, 990_000_000)).toThrow(LowStorageError);
});

test('getPixelRectangle keeps a rounded crop inside the image', () => {
  const crop = { x: 0.5, y: 0, width: 0.5, height: 1 };
  expect(getPixelRectangle({ width: 3, height: 3 }, crop)).toEqual({ x: 1, y: 0, width: 2, height: 3 });
});

test('limitSize never rounds a side to zero', () => {
  expect(limitSize({ width: 4096, height: 1 }, 640)).toEqual({ width: 640, height: 1 });
});

test('a concurrent deleteOrphanedFiles cannot delete a file before its operation ends', async () => {
  const { services, fileStore, getSampleImageUri } = createNodeEnvironment();
  let orphanDeletion;
  const fileSize = await runMediaOperation(services, async (media) => {
    const { path } = await media.importPhoto(await getSampleImageUri(0));
    orphanDeletion = runMediaOperation(services, () => deleteOrphanedFiles(services));
    await services.database.getRows('SELECT 1');
    await new Promise(setImmediate);
    return fileStore.getFileSize(path);
  });
  await orphanDeletion;
  expect(fileSize).toBeGreaterThan(0);
});

test('looking up a path in media_references scans no table', async () => {
  const { database } = createNodeEnvironment().services;
  const plan = await database.getRows("EXPLAIN QUERY PLAN SELECT 1 FROM media_references WHERE path = 'a' LIMIT 1");
  expect(plan.filter(({ detail }) => detail.startsWith('SCAN'))).toEqual([]);
});

test('takePicture times out if the capture never settles', async () => {
  jest.useFakeTimers();
  const result = takePicture({ takePicture: () => new Promise(() => {}) });
  jest.runAllTimers();
  await expect(result).rejects.toMatchObject({ messageKey: 'media.captureFailed' });
});
