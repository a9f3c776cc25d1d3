import isEqual from 'lodash.isequal';

import type { Lesson } from '../catalogue/schemas/lesson';
import type { Language } from '../catalogue/schemas/primitives';
import { AppError } from '../errors';
import type { PickedPhoto } from '../media/storedPhoto';
import { countCodePoints } from '../text/countCodePoints';

export const WORK_LIMITS = { titleLength: 60, captionLength: 1000, imageCount: 9, versionCount: 50 };

export interface WorkContent {
  caption: string;
  /** No two images have the same path. */
  images: PickedPhoto[];
}

export interface WorkVersion extends WorkContent {
  id: string;
  number: number;
  createdAt: string;
}

export interface WorkText {
  title: string;
  caption: string;
}

/** A lesson has at most one work. Its title and draft are autosaved, so they may exceed WORK_LIMITS. */
export interface Work {
  lessonId: string;
  title: string;
  draft: WorkContent;
  /** Null until the first version is saved. */
  currentVersion: WorkVersion | null;
  versionCount: number;
}

/** An untitled work takes the title of its lesson. */
export function getWorkTitle(title: string, lesson: Lesson, language: Language): string {
  return title.trim() || lesson.title[language];
}

function isSameContent(a: WorkContent, b: WorkContent): boolean {
  return a.caption.trim() === b.caption.trim() && isEqual(a.images, b.images);
}

export function hasUnsavedChanges({ draft, currentVersion }: Work): boolean {
  return !isSameContent(draft, currentVersion ?? { caption: '', images: [] });
}

export function isImageInCurrentVersion({ currentVersion }: Work, path: string): boolean {
  return currentVersion?.images.some((image) => image.path === path) ?? false;
}

export function willPruneOldestVersion(work: Work): boolean {
  return work.versionCount >= WORK_LIMITS.versionCount;
}

/** Returns the reason why the title prevents a save or an export, or null if it does not. */
export function findTitleError({ title }: Work): AppError | null {
  if (countCodePoints(title) <= WORK_LIMITS.titleLength) return null;
  return new AppError('works.titleTooLong', `title exceeds ${WORK_LIMITS.titleLength} code points`);
}

/** Returns the reason why `content` cannot become the next version of `work`, or null if it can. */
export function findVersionError(work: Work, content: WorkContent): AppError | null {
  if (content.images.length === 0) return new AppError('works.noImages', 'A version needs at least 1 image');
  const titleError = findTitleError(work);
  if (titleError) return titleError;
  if (countCodePoints(content.caption) > WORK_LIMITS.captionLength) {
    return new AppError('works.captionTooLong', `caption exceeds ${WORK_LIMITS.captionLength} code points`);
  }
  // Restoring the current version's content is the only way to undo unsaved changes, so it is allowed.
  if (work.currentVersion && isSameContent(content, work.currentVersion) && !hasUnsavedChanges(work)) {
    return new AppError('works.noChanges', `Content equals version number=${work.currentVersion.number}`);
  }
  return null;
}
