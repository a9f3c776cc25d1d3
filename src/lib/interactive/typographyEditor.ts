import { z } from 'zod';

import type { PageOfKind } from '../catalogue/schemas/pages';
import { TYPOGRAPHY_CHOICES } from '../catalogue/schemas/typographyEditorPage';

export type TypographyPage = PageOfKind<'typography_editor'>;
export type TypographyControl = TypographyPage['controls'][number];
export type TextBlock = TypographyPage['blocks'][number];
export type TypographyValue = number | string;

/** The value of each control, in the order of the page's controls. Null leaves each block its own initial value. */
export type TypographyValues = (TypographyValue | null)[];

function isValidValue(control: TypographyControl, value: TypographyValue | null): boolean {
  const schema =
    'min' in control ? z.number().min(control.min).max(control.max) : z.enum(TYPOGRAPHY_CHOICES[control.property]);
  return schema.nullable().safeParse(value).success;
}

/** Returns storedState if it has a valid value for each control, or else the initial values. */
export function parseTypographyValues({ controls }: TypographyPage, storedState: unknown): TypographyValues {
  return z
    .array(z.union([z.number(), z.string(), z.null()]))
    .length(controls.length)
    .refine((values) => controls.every((control, index) => isValidValue(control, values[index])))
    .catch(controls.map(() => null))
    .parse(storedState);
}

export function applyTypographyValues({ blocks, controls }: TypographyPage, values: TypographyValues): TextBlock[] {
  return blocks.map((block) => {
    const changes = controls.flatMap(({ blockIds, property }, index) =>
      blockIds.includes(block.id) && values[index] !== null ? [[property, values[index]]] : [],
    );
    return { ...block, ...Object.fromEntries(changes) };
  });
}

/** A control shows the value of its first block. */
export function getControlValue(
  blocks: readonly TextBlock[],
  { blockIds, property }: TypographyControl,
): TypographyValue {
  const block = blocks.find(({ id }) => id === blockIds[0]);
  if (!block) throw new Error(`Unknown blockId=${blockIds[0]}`);
  return block[property];
}
