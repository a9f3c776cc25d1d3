import { z } from 'zod';

import { contentIdSchema, cropSchema, imageIdSchema, localizedTextSchema } from './primitives';

export const CASE_CATEGORIES = ['object', 'pattern', 'photography', 'layout'] as const;
export type CaseCategory = (typeof CASE_CATEGORIES)[number];

export const caseFileSchema = z.strictObject({
  category: z.enum(CASE_CATEGORIES),
  title: localizedTextSchema,
  imageId: imageIdSchema,
  details: z.array(z.strictObject({ crop: cropSchema, text: localizedTextSchema })).min(3),
  breakdown: localizedTextSchema,
  tryPrompt: localizedTextSchema,
  /** The day, in the newest version of the course, that teaches the case's idea. */
  relatedLesson: z.strictObject({ courseId: contentIdSchema, day: z.int().positive() }),
});
export type DesignCase = z.infer<typeof caseFileSchema> & { id: string };
