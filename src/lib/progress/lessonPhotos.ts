import type { Services } from '@/services/services';
import type { SqlExecutor } from '@/services/sqlConnection';

import type { Lesson } from '../catalogue/schemas/lesson';
import { AppError } from '../errors';
import { runMediaOperation } from '../media/mediaOperation';
import type { MediaServices } from '../media/mediaWriter';
import type { ImageSource, PickedPhoto } from '../media/storedPhoto';
import { saveLessonRecord } from './lessonRecordRepository';

export const MAX_LESSON_PHOTO_COUNT = 12;

export interface LessonPhoto extends PickedPhoto {
  id: string;
  lessonId: string;
}

const SELECT_PHOTOS = `
  SELECT lesson_photos.id, lesson_id AS lessonId, path, thumbnail_path AS thumbnailPath, width, height,
         journal_entry_id AS journalEntryId
  FROM lesson_photos JOIN lesson_records ON lesson_records.id = lesson_record_id`;

/** Returns the lesson's photos in the order in which they were added. */
export function listLessonPhotos(executor: SqlExecutor, lessonId: string): Promise<LessonPhoto[]> {
  return executor.getRows(`${SELECT_PHOTOS} WHERE lesson_id = ? ORDER BY position`, [lessonId]);
}

/** Returns the photos of every lesson: the most recently used lesson first, and each lesson's photos in order. */
export function listAllLessonPhotos(executor: SqlExecutor): Promise<LessonPhoto[]> {
  return executor.getRows(
    `${SELECT_PHOTOS} ORDER BY max(created_at) OVER (PARTITION BY lesson_id) DESC, lesson_id, position`,
  );
}

/** Appends all of `sources` or none, creating the lesson's record if necessary. */
export function addLessonPhotos(
  services: MediaServices & Pick<Services, 'clock'>,
  lesson: Lesson,
  sources: readonly ImageSource[],
): Promise<void> {
  const { database, createUuid } = services;
  return runMediaOperation(services, async (media) => {
    const photoCount = (await listLessonPhotos(database, lesson.id)).length + sources.length;
    if (photoCount > MAX_LESSON_PHOTO_COUNT) {
      throw new AppError('media.tooManyLessonPhotos', `photoCount=${photoCount} exceeds ${MAX_LESSON_PHOTO_COUNT}`);
    }
    const photos = await media.storeSources(sources);
    const record = await saveLessonRecord(services, lesson, {});
    await database.runTransaction(async (transaction) => {
      for (const { path, thumbnailPath, width, height, journalEntryId } of photos) {
        await transaction.runStatement(
          `INSERT INTO lesson_photos (id, lesson_record_id, path, thumbnail_path, width, height, journal_entry_id,
                                      created_at, position)
           SELECT ?, ?, ?, ?, ?, ?, ?, ?, coalesce(max(position) + 1, 0) FROM lesson_photos WHERE lesson_record_id = ?`,
          [createUuid(), record.id, path, thumbnailPath, width, height, journalEntryId, record.updatedAt, record.id],
        );
      }
    });
  });
}

export function removeLessonPhoto(services: MediaServices, photo: LessonPhoto): Promise<void> {
  return runMediaOperation(services, async (media) => {
    media.releasePhotos([photo]);
    await services.database.runStatement('DELETE FROM lesson_photos WHERE id = ?', [photo.id]);
  });
}
