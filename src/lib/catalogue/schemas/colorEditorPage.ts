import { z } from 'zod';

import {
  contentIdSchema,
  fractionSchema,
  hexColorSchema,
  imageIdSchema,
  localizedTextSchema,
  pageFields,
  pointSchema,
  sizeSchema,
} from './primitives';

const partSchema = z.strictObject({ id: contentIdSchema, label: localizedTextSchema, color: hexColorSchema });

const shapeSchema = z.strictObject({
  /** SVG path data in canvas units. */
  path: z.string().min(1),
  /** A fixed colour, or the id of the part whose current colour fills the shape. */
  fill: z.union([hexColorSchema, contentIdSchema]),
  /** Added to the OKLCH lightness of the fill, for the lit and shaded faces of one part. */
  lightnessOffset: z.number().min(-1).max(1).default(0),
  opacity: fractionSchema.default(1),
  /** If set, an `area` control of the shape's part scales the shape about `origin`. */
  areaScaling: z.strictObject({ origin: pointSchema, axis: z.enum(['x', 'y', 'both']) }).optional(),
});

const controlSchema = z.strictObject({
  label: localizedTextSchema,
  /** The slider sets the first part. The others keep their initial difference from it. */
  partIds: z.array(contentIdSchema).min(1),
  channel: z.enum(['hue', 'lightness', 'saturation', 'area']),
  /** OKLCH hue in degrees, OKLCH lightness (0 to 1), OKLCH chroma (0 to 0.3), or a multiple of the initial area. */
  min: z.number(),
  max: z.number(),
});

export const colorEditorPageSchema = z.strictObject({
  ...pageFields,
  kind: z.literal('color_editor'),
  canvas: sizeSchema,
  parts: z.array(partSchema).min(1).max(6),
  /** In paint order. */
  shapes: z.array(shapeSchema).min(1),
  controls: z.array(controlSchema).min(1).max(9),
  /** If set, isolation shows these parts where they are, on grey. By default it shows a swatch of every part. */
  isolatedPartIds: z.array(contentIdSchema).min(1).optional(),
  /** Fills the canvas below the shapes. */
  backgroundImageId: imageIdSchema.optional(),
  /** A transparent image that fills the canvas above the shapes, for shading and texture. */
  overlayImageId: imageIdSchema.optional(),
});
