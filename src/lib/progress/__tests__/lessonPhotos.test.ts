import { deleteEntry } from '@/lib/journal/journalOperations';

import { catalogue } from '../../../../dev/node/contentLoader';
import { createNodeEnvironment } from '../../../../dev/node/createNodeEnvironment';
import { seedEntry } from '../../../../dev/seed/journal';
import { createEntrySource } from '../../../../tests/utils/learnerData';
import { createFileSource } from '../../../../tests/utils/mediaFiles';
import { addLessonPhotos, listLessonPhotos, removeLessonPhoto } from '../lessonPhotos';

const lesson = catalogue.findLesson('general-v1-day-1');
let environment, services, fileSource;

beforeEach(async () => {
  environment = createNodeEnvironment();
  ({ services } = environment);
  fileSource = { kind: 'file', uri: await environment.getSampleImageUri(0) };
});

test('photos keep the order in which they were added', async () => {
  const journalSource = createEntrySource(await seedEntry(environment));
  await addLessonPhotos(services, lesson, [fileSource, fileSource]);
  await addLessonPhotos(services, lesson, [journalSource]);
  const photos = await listLessonPhotos(services.database, lesson.id);
  expect(photos.map(({ journalEntryId }) => journalEntryId)).toEqual([null, null, journalSource.journalEntryId]);
});

test('a photo keeps its file when its journal entry is deleted', async () => {
  const journalSource = createEntrySource(await seedEntry(environment));
  await addLessonPhotos(services, lesson, [journalSource]);
  await deleteEntry(services, journalSource.journalEntryId);
  expect(await environment.fileStore.listFiles('media')).toEqual([
    journalSource.photo.path,
    journalSource.photo.thumbnailPath,
  ]);
});

test('one unreadable file among several stores none of them', async () => {
  await expect(
    addLessonPhotos(services, lesson, [fileSource, createFileSource(environment, [])]),
  ).rejects.toMatchObject({ messageKey: 'media.unreadableImage' });
  expect(await environment.fileStore.listFiles('media')).toEqual([]);
});

test('a journal entry whose file is missing is refused', async () => {
  const journalSource = createEntrySource(await seedEntry(environment));
  environment.fileStore.files.delete(journalSource.photo.path);
  await expect(addLessonPhotos(services, lesson, [journalSource])).rejects.toMatchObject({
    messageKey: 'media.unreadableImage',
  });
});

test('a twelfth photo is accepted', async () => {
  await addLessonPhotos(services, lesson, Array(12).fill(fileSource));
  expect(await listLessonPhotos(services.database, lesson.id)).toHaveLength(12);
});

test('a thirteenth photo is refused', async () => {
  await addLessonPhotos(services, lesson, [fileSource]);
  await expect(addLessonPhotos(services, lesson, Array(12).fill(fileSource))).rejects.toMatchObject({
    messageKey: 'media.tooManyLessonPhotos',
  });
});

test('removing a photo deletes its files', async () => {
  await addLessonPhotos(services, lesson, [fileSource]);
  const [photo] = await listLessonPhotos(services.database, lesson.id);
  await removeLessonPhoto(services, photo);
  expect(await environment.fileStore.listFiles('media')).toEqual([]);
});
