import { z } from 'zod';

import { pageSchema } from './pages';
import { contentIdSchema, imageIdSchema, localizedTextSchema } from './primitives';
import { questionSchema } from './question';

const termSchema = z.strictObject({
  /** Lessons that teach the same term use the same id. */
  id: contentIdSchema,
  name: localizedTextSchema,
  definition: localizedTextSchema,
  imageId: imageIdSchema,
});
export type Term = z.infer<typeof termSchema>;

const reflectionSchema = z.strictObject({
  prompt: localizedTextSchema,
  imageIds: z.array(imageIdSchema).max(3),
  sentenceStarters: z.array(localizedTextSchema).min(1).max(3),
});
export type Reflection = z.infer<typeof reflectionSchema>;

const exerciseFields = { title: localizedTextSchema, instructions: localizedTextSchema };

const exerciseSchema = z.discriminatedUnion('kind', [
  z.strictObject({ kind: z.literal('none') }),
  z.strictObject({ ...exerciseFields, kind: z.literal('photo') }),
  z.strictObject({ ...exerciseFields, kind: z.literal('work') }),
  z.strictObject({
    ...exerciseFields,
    kind: z.literal('selfcheck'),
    selfCheckItems: z.array(z.strictObject({ id: contentIdSchema, text: localizedTextSchema })).min(2),
  }),
]);
export type Exercise = Exclude<z.infer<typeof exerciseSchema>, { kind: 'none' }>;

export const lessonFileSchema = z.strictObject({
  title: localizedTextSchema,
  coverImageId: imageIdSchema,
  /** One sentence for the completion screen. */
  summary: localizedTextSchema,
  terms: z.array(termSchema).min(2).max(3),
  pages: z.array(pageSchema).min(3),
  questions: z.array(questionSchema).min(2).max(3),
  reflection: reflectionSchema.optional(),
  exercise: exerciseSchema,
});

export interface LessonKey {
  courseId: string;
  courseVersion: number;
  day: number;
}

export type Lesson = z.infer<typeof lessonFileSchema> & LessonKey & { id: string };
