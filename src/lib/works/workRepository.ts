import type { SqlExecutor } from '@/services/sqlConnection';

import type { PickedPhoto } from '../media/storedPhoto';
import { WORK_LIMITS, type Work, type WorkVersion } from './work';

interface WorkRow {
  id: string;
  lessonId: string;
  title: string;
  caption: string;
  versionCount: number;
}

const SELECT_WORKS = `
  SELECT works.id, lesson_id AS lessonId, title, draft_caption AS caption,
         (SELECT count(*) FROM work_versions WHERE work_id = works.id) AS versionCount
  FROM works JOIN lesson_records ON lesson_records.id = lesson_record_id`;

export async function findWorkRow(executor: SqlExecutor, lessonId: string): Promise<WorkRow | undefined> {
  return (await executor.getRows<WorkRow>(`${SELECT_WORKS} WHERE lesson_id = ?`, [lessonId])).at(0);
}

/** A versionId of null selects the draft. */
function listWorkImages(executor: SqlExecutor, workId: string, versionId: string | null): Promise<PickedPhoto[]> {
  return executor.getRows(
    `SELECT path, thumbnail_path AS thumbnailPath, width, height, journal_entry_id AS journalEntryId
     FROM work_images WHERE work_id = ? AND version_id IS ? ORDER BY position`,
    [workId, versionId],
  );
}

/** A versionId of null selects the draft. Call it inside a transaction. */
export async function replaceWorkImages(
  executor: SqlExecutor,
  workId: string,
  versionId: string | null,
  images: readonly PickedPhoto[],
): Promise<void> {
  await executor.runStatement('DELETE FROM work_images WHERE work_id = ? AND version_id IS ?', [workId, versionId]);
  for (const [position, { path, thumbnailPath, width, height, journalEntryId }] of images.entries()) {
    await executor.runStatement(
      `INSERT INTO work_images (work_id, version_id, position, path, thumbnail_path, width, height, journal_entry_id)
       VALUES (?, ?, ?, ?, ?, ?, ?, ?)`,
      [workId, versionId, position, path, thumbnailPath, width, height, journalEntryId],
    );
  }
}

/** Returns up to maxCount versions, newest first. */
export async function listWorkVersions(
  executor: SqlExecutor,
  lessonId: string,
  maxCount = WORK_LIMITS.versionCount,
): Promise<WorkVersion[]> {
  const workRow = await findWorkRow(executor, lessonId);
  if (!workRow) return [];
  const rows = await executor.getRows<Omit<WorkVersion, 'images'>>(
    'SELECT id, number, caption, created_at AS createdAt FROM work_versions WHERE work_id = ? ORDER BY number DESC LIMIT ?',
    [workRow.id, maxCount],
  );
  return Promise.all(rows.map(async (row) => ({ ...row, images: await listWorkImages(executor, workRow.id, row.id) })));
}

/** Returns an empty work if the lesson has none yet. */
export async function getWork(executor: SqlExecutor, lessonId: string): Promise<Work> {
  const row = await findWorkRow(executor, lessonId);
  if (!row) return { lessonId, title: '', draft: { caption: '', images: [] }, currentVersion: null, versionCount: 0 };
  const images = await listWorkImages(executor, row.id, null);
  const [currentVersion = null] = await listWorkVersions(executor, lessonId, 1);
  return {
    lessonId,
    title: row.title,
    draft: { caption: row.caption, images },
    currentVersion,
    versionCount: row.versionCount,
  };
}

/** Returns every work, newest first. */
export async function listWorks(executor: SqlExecutor): Promise<Work[]> {
  const rows = await executor.getRows<WorkRow>(`${SELECT_WORKS} ORDER BY created_at DESC`);
  return Promise.all(rows.map(({ lessonId }) => getWork(executor, lessonId)));
}
