import { z } from 'zod';

import {
  contentIdSchema,
  fractionSchema,
  hexColorSchema,
  imageIdSchema,
  localizedTextSchema,
  pageFields,
  sizeSchema,
} from './primitives';

/** A shape, character or cut-out object. Its size and paths are in the units of the canvas that shows it. */
export const spriteSchema = z.strictObject({
  ...sizeSchema.shape,
  label: localizedTextSchema,
  /** In paint order. A shape without `fill` takes the colour of the item, which the learner can change. */
  shapes: z
    .array(
      z.strictObject({ path: z.string().min(1), fill: hexColorSchema.optional(), opacity: fractionSchema.default(1) }),
    )
    .default([]),
  /** The colour of an item that sets none. */
  defaultColor: hexColorSchema.optional(),
  /** A transparent image drawn above the shapes at the sprite's size. */
  imageId: imageIdSchema.optional(),
});
export type Sprite = z.infer<typeof spriteSchema>;

export const compositionItemSchema = z.strictObject({
  spriteId: contentIdSchema,
  /** The centre of the item, in canvas units. */
  x: z.number(),
  y: z.number(),
  scale: z.number().positive().default(1),
  /** Clockwise, in degrees. */
  rotation: z.number().default(0),
  isFlipped: z.boolean().default(false),
  color: hexColorSchema.optional(),
});

const panelSchema = z.strictObject({
  backgroundColor: hexColorSchema,
  backgroundImageId: imageIdSchema.optional(),
  /** In paint order. */
  items: z.array(compositionItemSchema),
});

export const compositionEditorPageSchema = z.strictObject({
  ...pageFields,
  kind: z.literal('composition_editor'),
  /** The size of each panel. */
  canvas: sizeSchema,
  panels: z.array(panelSchema).min(1).max(4),
  palette: z.array(z.strictObject({ color: hexColorSchema, label: localizedTextSchema })).default([]),
  addableSpriteIds: z.array(contentIdSchema).default([]),
});
