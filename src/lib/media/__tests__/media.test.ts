import { createNodeEnvironment } from '../../../../dev/node/createNodeEnvironment';
import { seedDraft, seedEntry } from '../../../../dev/seed/journal';
import { expectFilesToMatchReferences } from '../../../../tests/utils/mediaFiles';
import { runMediaOperation } from '../mediaOperation';
import { deleteOrphanedFiles } from '../mediaReferences';
import { LowStorageError, mapStorageError } from '../storageSpace';
import { takePicture } from '../takePicture';
import { deleteTemporaryFiles } from '../temporaryFiles';

afterEach(() => jest.useRealTimers());

test('deleteOrphanedFiles deletes only the files that no row references', async () => {
  const environment = createNodeEnvironment();
  await seedEntry(environment);
  await seedDraft(environment);
  await environment.fileStore.writeBytes('media/orphan.jpg', new Uint8Array(1));
  await deleteOrphanedFiles(environment.services);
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

test('mapStorageError recognises a full disk that is reported in Chinese', () => {
  expect(mapStorageError(new Error('宗卷“Data”空间不足。'))).toBeInstanceOf(LowStorageError);
});

test('a concurrent clean-up cannot delete a file before its operation ends', async () => {
  const { services, fileStore, getSampleImageUri } = createNodeEnvironment();
  let cleanUp;
  const fileSize = await runMediaOperation(services, async (media) => {
    const { path } = await media.importPhoto(await getSampleImageUri(0));
    cleanUp = runMediaOperation(services, () => deleteOrphanedFiles(services));
    await services.database.getRows('SELECT 1');
    await new Promise(setImmediate);
    return fileStore.getFileSize(path);
  });
  await cleanUp;
  expect(fileSize).toBeGreaterThan(0);
});

test('looking up a path in media_references scans no table', async () => {
  const { database } = createNodeEnvironment().services;
  const plan = await database.getRows("EXPLAIN QUERY PLAN SELECT 1 FROM media_references WHERE path = 'a' LIMIT 1");
  expect(plan.filter(({ detail }) => detail.startsWith('SCAN'))).toEqual([]);
});

test('takePicture rejects if the camera never answers', async () => {
  jest.useFakeTimers();
  const result = takePicture({ takePicture: () => new Promise(() => {}) });
  jest.runAllTimers();
  await expect(result).rejects.toMatchObject({ messageKey: 'media.captureFailed' });
});
