import { z } from 'zod';

import { colorEditorPageSchema } from './colorEditorPage';
import { compositionEditorPageSchema } from './compositionEditorPage';
import { imageIdSchema, localizedTextSchema, pageFields } from './primitives';
import { typographyEditorPageSchema } from './typographyEditorPage';

const labeledImageSchema = z.strictObject({ imageId: imageIdSchema, label: localizedTextSchema });

const imagePageSchema = z.strictObject({ ...pageFields, kind: z.literal('image'), imageId: imageIdSchema });

const comparisonPageSchema = z.strictObject({
  ...pageFields,
  kind: z.literal('comparison'),
  /** Shown as A and B. */
  images: z.tuple([labeledImageSchema, labeledImageSchema]),
});

const textPageSchema = z.strictObject({ ...pageFields, kind: z.literal('text') });

const imageSequencePageSchema = z.strictObject({
  ...pageFields,
  kind: z.literal('image_sequence'),
  /** Names the variable that the slider changes. */
  controlLabel: localizedTextSchema,
  frames: z.array(labeledImageSchema).min(3).max(5),
});

const cropEditorPageSchema = z.strictObject({
  ...pageFields,
  kind: z.literal('crop_editor'),
  imageId: imageIdSchema,
  /** The frame starts centred at the first ratio. */
  aspectRatios: z.array(z.enum(['1:1', '4:5', '2:3', '9:16', '3:2', '16:9'])).min(2),
});

export const pageSchema = z.discriminatedUnion('kind', [
  imagePageSchema,
  comparisonPageSchema,
  textPageSchema,
  imageSequencePageSchema,
  cropEditorPageSchema,
  colorEditorPageSchema,
  typographyEditorPageSchema,
  compositionEditorPageSchema,
]);
export type Page = z.infer<typeof pageSchema>;
export type PageOfKind<Kind extends Page['kind']> = Extract<Page, { kind: Kind }>;
