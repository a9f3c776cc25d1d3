import { z } from 'zod';

import { fractionSchema, localizedTextSchema } from './primitives';

export const imageRecordSchema = z.strictObject({
  width: z.int().positive(),
  height: z.int().positive(),
  /** Covers and thumbnails crop around this point. */
  focalPoint: z.strictObject({ x: fractionSchema, y: fractionSchema }),
  description: localizedTextSchema,
  sourceKind: z.enum(['render', 'illustration', 'photograph']),
  credit: z.string().min(1),
  /** If true, the files are <id>_en.webp and <id>_zh.webp instead of <id>.webp. */
  isLocalized: z.boolean().default(false),
});
export type ImageRecord = z.infer<typeof imageRecordSchema>;
