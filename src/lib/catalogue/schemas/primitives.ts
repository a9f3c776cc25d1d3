import { z } from 'zod';

export const LANGUAGES = ['en', 'zh'] as const;
export type Language = (typeof LANGUAGES)[number];

export const localizedTextSchema = z.strictObject({ en: z.string().min(1), zh: z.string().min(1) });
export type LocalizedText = z.infer<typeof localizedTextSchema>;

export const contentIdSchema = z.string().regex(/^[a-z0-9]+(-[a-z0-9]+)*$/);

/** Android drops hyphens from resource names, so image ids with hyphens could collide. */
export const imageIdSchema = z.string().regex(/^[a-z0-9_]+$/);

export const hexColorSchema = z.string().regex(/^#[0-9a-fA-F]{6}$/);

export const fractionSchema = z.number().min(0).max(1);

export const pointSchema = z.strictObject({ x: z.number(), y: z.number() });
export type Point = z.infer<typeof pointSchema>;

export const sizeSchema = z.strictObject({ width: z.number().positive(), height: z.number().positive() });
export type Size = z.infer<typeof sizeSchema>;

const ROUNDING_TOLERANCE = 1e-6;

/** A rectangle in fractions of the image's width and height, with the origin at the top left. */
export const cropSchema = z
  .strictObject({ x: fractionSchema, y: fractionSchema, width: fractionSchema, height: fractionSchema })
  .refine(
    ({ x, y, width, height }) => Math.max(x + width, y + height) <= 1 + ROUNDING_TOLERANCE,
    'crop exceeds the image bounds',
  );
export type Crop = z.infer<typeof cropSchema>;

/** Fields of every lesson page. `body` separates paragraphs with a blank line and links a term as [text](term-id). */
export const pageFields = { id: contentIdSchema, title: localizedTextSchema, body: localizedTextSchema };
