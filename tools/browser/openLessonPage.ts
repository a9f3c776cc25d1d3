import type { Page, PageOfKind } from '@/lib/catalogue/schemas/pages';

import { catalogue } from '../../dev/node/contentLoader';
import type { AppPage } from './appPage';
import { playLesson } from './playLesson';

/** Opens a lesson that has no record, and continues to its first page of `kind`. */
export async function openLessonPage<Kind extends Page['kind']>(
  app: AppPage,
  lessonId: string,
  kind: Kind,
): Promise<PageOfKind<Kind>> {
  const lesson = catalogue.findLesson(lessonId);
  const page = lesson?.pages.find((candidate): candidate is PageOfKind<Kind> => candidate.kind === kind);
  if (!lesson || !page) throw new Error(`No page of kind=${kind} in lessonId=${lessonId}`);
  await app.openPath(`/lesson/${lessonId}`);
  await playLesson(app, lesson, { endIndex: lesson.pages.indexOf(page) });
  return page;
}
