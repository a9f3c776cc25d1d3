import { z } from 'zod';

import type { Lesson } from '../catalogue/schemas/lesson';
import type { Question } from '../catalogue/schemas/question';
import { countCodePoints } from '../text/countCodePoints';

export const MAX_REFLECTION_LENGTH = 2000;

/** The fields of a record that the learner edits. An autosaved reflection may exceed MAX_REFLECTION_LENGTH. */
export const lessonInputSchema = z.object({
  /** Null means the first step. */
  stepId: z.string().nullable(),
  answers: z.array(z.object({ questionId: z.string(), optionIds: z.array(z.string()) })),
  reflection: z.string().nullable(),
  selfChecks: z.array(z.object({ item: z.string(), checked: z.boolean() })),
  /** The state of each interactive page, by page id. */
  pageStates: z.record(z.string(), z.unknown()),
  status: z.enum(['in_progress', 'completed']),
});
export type LessonInput = z.infer<typeof lessonInputSchema>;
export type Answers = LessonInput['answers'];

export interface LessonRecord extends LessonInput {
  id: string;
  lessonId: string;
  /** The first completion. A redo never clears it. */
  completedAt: string | null;
  updatedAt: string;
}

export const EMPTY_LESSON_INPUT: LessonInput = {
  stepId: null,
  answers: [],
  reflection: null,
  selfChecks: [],
  pageStates: {},
  status: 'in_progress',
};

export function getSelectedOptionIds(answers: Answers, question: Question): string[] {
  return answers.find((answer) => answer.questionId === question.id)?.optionIds ?? [];
}

export function isQuestionAnswered(answers: Answers, question: Question): boolean {
  return getSelectedOptionIds(answers, question).length > 0;
}

/** Toggles optionId in a multiple-choice question; makes it the only selection in a single-choice question. */
export function selectOption(answers: Answers, question: Question, optionId: string): Answers {
  const keptIds = question.multi ? getSelectedOptionIds(answers, question) : [];
  const optionIds = keptIds.includes(optionId) ? keptIds.filter((id) => id !== optionId) : [...keptIds, optionId];
  return [...answers.filter((answer) => answer.questionId !== question.id), { questionId: question.id, optionIds }];
}

export function isReflectionWithinLimit({ reflection }: LessonInput): boolean {
  return countCodePoints(reflection ?? '') <= MAX_REFLECTION_LENGTH;
}

export function canCompleteLesson(lesson: Lesson, input: LessonInput): boolean {
  return (
    lesson.questions.every((question) => isQuestionAnswered(input.answers, question)) && isReflectionWithinLimit(input)
  );
}
