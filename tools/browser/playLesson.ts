import type { Lesson } from '@/lib/catalogue/schemas/lesson';
import { listLessonSteps, type LessonStep } from '@/lib/progress/lessonSteps';

import type { AppPage } from './appPage';

interface PlayOptions {
  startIndex?: number;
  /** The player stays on this step. By default the lesson is finished. */
  endIndex?: number;
  /** Called on each step, after its question is answered. */
  onStep?(step: LessonStep): Promise<void>;
}

/** Steps through the open player from startIndex, choosing the first option of each question. */
export async function playLesson(
  app: AppPage,
  lesson: Lesson,
  { startIndex, endIndex, onStep }: PlayOptions = {},
): Promise<void> {
  const steps = listLessonSteps(lesson);
  for (const step of steps.slice(startIndex, endIndex)) {
    if (step.kind === 'question') {
      await app.pressControl(step.question.multi ? 'checkbox' : 'radio', step.question.options[0].label[app.language]);
    }
    await onStep?.(step);
    await app.pressButton(app.t(step === steps.at(-1) ? 'lesson.finish' : 'lesson.continue'));
  }
}
