import type { Exercise, Lesson, Reflection } from '../catalogue/schemas/lesson';
import type { Page } from '../catalogue/schemas/pages';
import type { Question } from '../catalogue/schemas/question';
import { isQuestionAnswered, isReflectionWithinLimit, type LessonInput } from './lessonRecord';

export type LessonStep = { id: string } & (
  | { kind: 'page'; page: Page }
  | { kind: 'question'; question: Question }
  | { kind: 'reflection'; reflection: Reflection }
  | { kind: 'exercise'; exercise: Exercise }
);

export function listLessonSteps({ pages, questions, reflection, exercise }: Lesson): LessonStep[] {
  const steps: LessonStep[] = [];
  for (const page of pages) steps.push({ id: page.id, kind: 'page', page });
  for (const question of questions) steps.push({ id: question.id, kind: 'question', question });
  if (reflection) steps.push({ id: 'reflection', kind: 'reflection', reflection });
  if (exercise.kind !== 'none') steps.push({ id: 'exercise', kind: 'exercise', exercise });
  return steps;
}

export function canContinueFromStep(step: LessonStep, input: LessonInput): boolean {
  if (step.kind === 'question') return isQuestionAnswered(input.answers, step.question);
  if (step.kind === 'reflection') return isReflectionWithinLimit(input);
  return true;
}

/**
 * Returns the index of the saved step, or 0 if its id is unknown. If an edit to the record has made an earlier step
 * invalid, returns the index of that step, so that the learner sees what prevents finishing.
 */
export function getCurrentStepIndex(steps: readonly LessonStep[], input: LessonInput): number {
  if (!steps.some((step) => step.id === input.stepId)) return 0;
  return steps.findIndex((step) => step.id === input.stepId || !canContinueFromStep(step, input));
}
