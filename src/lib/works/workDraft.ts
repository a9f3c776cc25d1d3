import type { Services } from '@/services/services';

import type { Lesson } from '../catalogue/schemas/lesson';
import { AppError } from '../errors';
import { runMediaOperation } from '../media/mediaOperation';
import type { MediaServices, MediaWriter } from '../media/mediaWriter';
import type { ImageSource, PickedPhoto } from '../media/storedPhoto';
import { saveLessonRecord } from '../progress/lessonRecordRepository';
import { WORK_LIMITS, type WorkText } from './work';
import { findWorkRow, getWork, replaceWorkImages } from './workRepository';

export type WorkServices = MediaServices & Pick<Services, 'clock'>;

/** Returns the id of the lesson's work, creating the work if necessary. The caller holds the media mutex. */
export async function ensureWorkId(services: WorkServices, lesson: Lesson): Promise<string> {
  const row = await findWorkRow(services.database, lesson.id);
  if (row) return row.id;
  const workId = services.createUuid();
  const record = await saveLessonRecord(services, lesson, {});
  await services.database.runStatement(
    "INSERT INTO works (id, lesson_record_id, title, draft_caption, created_at) VALUES (?, ?, '', '', ?)",
    [workId, record.id, record.updatedAt],
  );
  return workId;
}

export function saveWorkText(
  services: WorkServices,
  lesson: Lesson,
  { title, caption }: Partial<WorkText>,
): Promise<void> {
  return runMediaOperation(services, async () => {
    const workId = await ensureWorkId(services, lesson);
    await services.database.runStatement(
      'UPDATE works SET title = coalesce(?, title), draft_caption = coalesce(?, draft_caption) WHERE id = ?',
      [title ?? null, caption ?? null, workId],
    );
  });
}

function updateDraftImages(
  services: WorkServices,
  lesson: Lesson,
  getNewImages: (images: PickedPhoto[], media: MediaWriter) => PickedPhoto[] | Promise<PickedPhoto[]>,
): Promise<void> {
  return runMediaOperation(services, async (media) => {
    const { draft } = await getWork(services.database, lesson.id);
    const newImages = await getNewImages(draft.images, media);
    const workId = await ensureWorkId(services, lesson);
    media.releasePhotos(draft.images);
    await services.database.runTransaction((transaction) => replaceWorkImages(transaction, workId, null, newImages));
  });
}

/** Appends the sources that the draft does not already hold: all of them, or none on an error. */
export function addDraftImages(services: WorkServices, lesson: Lesson, sources: readonly ImageSource[]): Promise<void> {
  return updateDraftImages(services, lesson, async (images, media) => {
    const newSources = sources.filter(
      (source) => source.kind === 'file' || images.every(({ path }) => path !== source.photo.path),
    );
    const imageCount = images.length + newSources.length;
    if (newSources.length === 0) throw new AppError('works.alreadyAdded', 'The draft already holds every source');
    if (imageCount > WORK_LIMITS.imageCount)
      throw new AppError('works.tooManyImages', `imageCount=${imageCount} exceeds ${WORK_LIMITS.imageCount}`);
    return [...images, ...(await media.storeSources(newSources))].filter(
      (image, index, allImages) => allImages.findIndex(({ path }) => path === image.path) === index,
    );
  });
}

export function removeDraftImage(services: WorkServices, lesson: Lesson, path: string): Promise<void> {
  return updateDraftImages(services, lesson, (images) => images.filter((image) => image.path !== path));
}

export function moveDraftImage(
  services: WorkServices,
  lesson: Lesson,
  path: string,
  targetIndex: number,
): Promise<void> {
  return updateDraftImages(services, lesson, (images) => {
    const newImages = images.filter((image) => image.path !== path);
    newImages.splice(targetIndex, 0, ...images.filter((image) => image.path === path));
    return newImages;
  });
}
