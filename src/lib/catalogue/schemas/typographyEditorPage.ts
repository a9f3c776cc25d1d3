import { z } from 'zod';

import {
  contentIdSchema,
  hexColorSchema,
  imageIdSchema,
  localizedTextSchema,
  pageFields,
  sizeSchema,
} from './primitives';

export const TYPOGRAPHY_CHOICES = {
  fontFamily: ['serif', 'sans'],
  fontWeight: ['regular', 'bold'],
  textAlign: ['left', 'center', 'right'],
} as const;

/** Lengths are in canvas units; `lineHeight` and `letterSpacing` are multiples of `fontSize`. */
const textBlockSchema = z.strictObject({
  id: contentIdSchema,
  text: localizedTextSchema,
  color: hexColorSchema,
  fontSize: z.number().positive(),
  fontFamily: z.enum(TYPOGRAPHY_CHOICES.fontFamily).default('sans'),
  fontWeight: z.enum(TYPOGRAPHY_CHOICES.fontWeight).default('regular'),
  textAlign: z.enum(TYPOGRAPHY_CHOICES.textAlign).default('left'),
  lineHeight: z.number().positive().default(1.35),
  letterSpacing: z.number().default(0),
  marginTop: z.number().nonnegative().default(0),
  /** Added to the page's padding on the left and the right. */
  marginHorizontal: z.number().nonnegative().default(0),
});

const controlFields = { label: localizedTextSchema, blockIds: z.array(contentIdSchema).min(1) };

/** Once changed, a control gives all of its blocks the same value. */
const controlSchema = z.union([
  z.strictObject({
    ...controlFields,
    property: z.enum(['fontSize', 'lineHeight', 'letterSpacing', 'marginTop', 'marginHorizontal']),
    min: z.number(),
    max: z.number(),
  }),
  z.strictObject({ ...controlFields, property: z.enum(['fontFamily', 'fontWeight', 'textAlign']) }),
]);

export const typographyEditorPageSchema = z.strictObject({
  ...pageFields,
  kind: z.literal('typography_editor'),
  canvas: sizeSchema,
  backgroundColor: hexColorSchema,
  /** Fills the canvas below the text, for paper and ornament. */
  backgroundImageId: imageIdSchema.optional(),
  padding: z.number().nonnegative(),
  verticalAlign: z.enum(['top', 'center', 'bottom']).default('top'),
  blocks: z.array(textBlockSchema).min(1),
  controls: z.array(controlSchema).min(1).max(6),
});
