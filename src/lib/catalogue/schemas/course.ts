import { z } from 'zod';

import { contentIdSchema, imageIdSchema, localizedTextSchema } from './primitives';

/** In catalogue order. */
export const COURSE_THEMES = [
  'general',
  'photography',
  'colour',
  'typography',
  'visual_story',
  'home',
  'clothing',
  'objects',
  'table',
  'flowers',
] as const;
export type CourseTheme = (typeof COURSE_THEMES)[number];

export const courseFileSchema = z.strictObject({
  slug: contentIdSchema,
  version: z.int().positive(),
  theme: z.enum(COURSE_THEMES),
  title: localizedTextSchema,
  description: localizedTextSchema,
  coverImageId: imageIdSchema,
  dayCount: z.int().positive(),
  freeDays: z.int().nonnegative(),
  productId: z.string().nullable(),
  /** Search terms of both languages. */
  keywords: z.array(z.string().min(1)).min(1),
});

/** One version of a course. `id` is the same for every version; `legacy` is true if a newer version exists. */
export type Course = z.infer<typeof courseFileSchema> & { id: string; legacy: boolean };
