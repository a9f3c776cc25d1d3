import type { Lesson } from '../catalogue/schemas/lesson';
import { runMediaOperation } from '../media/mediaOperation';
import type { MediaWriter } from '../media/mediaWriter';
import type { StoredPhoto } from '../media/storedPhoto';
import { findVersionError, WORK_LIMITS, type WorkContent } from './work';
import { ensureWorkId, type WorkServices } from './workDraft';
import { getWork, listWorkVersions, replaceWorkImages } from './workRepository';

/** Makes `content` the next version and the draft, prunes beyond the version limit, and returns the new number. */
async function appendVersion(
  services: WorkServices,
  media: MediaWriter,
  lesson: Lesson,
  content: WorkContent,
): Promise<number> {
  const { database, clock, createUuid } = services;
  const work = await getWork(database, lesson.id);
  const error = findVersionError(work, content);
  if (error) throw error;

  const workId = await ensureWorkId(services, lesson);
  const versionId = createUuid();
  // The current version is never pruned, so a number is never reused.
  const number = (work.currentVersion?.number ?? 0) + 1;
  const pruneParameters = [workId, number - WORK_LIMITS.versionCount];
  await database.runTransaction(async (transaction) => {
    await transaction.runStatement(
      'INSERT INTO work_versions (id, work_id, number, caption, created_at) VALUES (?, ?, ?, ?, ?)',
      [versionId, workId, number, content.caption, clock.getCurrentTime().toISOString()],
    );
    await replaceWorkImages(transaction, workId, versionId, content.images);
    await replaceWorkImages(transaction, workId, null, content.images);
    await transaction.runStatement('UPDATE works SET draft_caption = ? WHERE id = ?', [content.caption, workId]);

    const prunedImages = await transaction.getRows<Pick<StoredPhoto, 'path' | 'thumbnailPath'>>(
      `SELECT path, thumbnail_path AS thumbnailPath FROM work_images
       WHERE version_id IN (SELECT id FROM work_versions WHERE work_id = ? AND number <= ?)`,
      pruneParameters,
    );
    media.releasePhotos([...work.draft.images, ...prunedImages]);
    await transaction.runStatement('DELETE FROM work_versions WHERE work_id = ? AND number <= ?', pruneParameters);
  });
  return number;
}

/** Saves the draft as a new version and returns its number. */
export function saveWorkVersion(services: WorkServices, lesson: Lesson): Promise<number> {
  return runMediaOperation(services, async (media) => {
    const { draft } = await getWork(services.database, lesson.id);
    return appendVersion(services, media, lesson, draft);
  });
}

/** Copies a version to a new version, replacing the draft, and returns the new number. */
export function restoreWorkVersion(services: WorkServices, lesson: Lesson, versionNumber: number): Promise<number> {
  return runMediaOperation(services, async (media) => {
    const version = (await listWorkVersions(services.database, lesson.id)).find(
      ({ number }) => number === versionNumber,
    );
    if (!version) throw new Error(`No versionNumber=${versionNumber} for lessonId=${lesson.id}`);
    return appendVersion(services, media, lesson, version);
  });
}
