import { z } from 'zod';

import { contentIdSchema, imageIdSchema, localizedTextSchema } from './primitives';

export const PREFERENCE_AXES = [
  'temperature',
  'light',
  'saturation',
  'value',
  'density',
  'symmetry',
  'shape',
  'surface',
] as const;
export type PreferenceAxis = (typeof PREFERENCE_AXES)[number];

export const POLES_BY_AXIS = {
  temperature: ['warm', 'cool'],
  light: ['hard', 'soft'],
  saturation: ['muted', 'vivid'],
  value: ['light', 'dark'],
  density: ['sparse', 'dense'],
  symmetry: ['symmetrical', 'asymmetrical'],
  shape: ['rounded', 'angular'],
  surface: ['smooth', 'textured'],
} as const satisfies Record<PreferenceAxis, readonly [string, string]>;

/** The names of the images of a pair. */
export const PAIR_LETTERS = ['A', 'B'];

const optionSchema = z.strictObject({
  id: contentIdSchema,
  label: localizedTextSchema,
  /** Shown under "Others often notice…" when the option is selected. */
  note: localizedTextSchema,
  /** The image of the pair that the option chooses. My learning collects the chosen images. */
  imageId: imageIdSchema.optional(),
  /** The pole of the question's `preferenceAxis` that imageId shows. */
  pole: z.enum(Object.values(POLES_BY_AXIS).flat()).optional(),
});

export const questionSchema = z.strictObject({
  id: contentIdSchema,
  prompt: localizedTextSchema,
  /** Two images are shown as A and B. */
  imageRefs: z.array(imageIdSchema).min(1).max(2),
  options: z.array(optionSchema).min(2).max(5),
  multi: z.boolean(),
  preferenceAxis: z.enum(PREFERENCE_AXES).optional(),
});
export type Question = z.infer<typeof questionSchema>;
