import { z } from 'zod';

import { compositionItemSchema, type Sprite } from '../catalogue/schemas/compositionEditorPage';
import type { PageOfKind } from '../catalogue/schemas/pages';

export type CompositionPage = PageOfKind<'composition_editor'>;

/** `id` is unique within a panel. */
const itemSchema = compositionItemSchema.extend({ id: z.int() });
export type CompositionItem = z.infer<typeof itemSchema>;

/** The items of each panel, in paint order. */
export type CompositionState = CompositionItem[][];

export const MAX_ITEM_COUNT = 40;

/** Successive new items are spread on a circle about the centre, so that none hides the previous one. */
const NEW_ITEM_RADIUS_FRACTION = 0.15;
const GOLDEN_ANGLE_RADIANS = 2.4;

/** Returns storedState if it matches the page's panels and sprites, or else the initial arrangement. */
export function parseCompositionState(page: CompositionPage, storedState: unknown): CompositionState {
  const initialState = page.panels.map((panel) => panel.items.map((item, id) => ({ ...item, id })));
  const spriteIds = [...page.addableSpriteIds, ...initialState.flat().map((item) => item.spriteId)];
  return z
    .array(z.array(itemSchema.refine((item) => spriteIds.includes(item.spriteId))))
    .length(page.panels.length)
    .catch(initialState)
    .parse(storedState);
}

/** Returns an item to append to `items`. It has the scale of the page's first item of the same sprite, if any. */
export function createItem(
  page: CompositionPage,
  items: readonly CompositionItem[],
  spriteId: string,
): CompositionItem {
  const id = Math.max(-1, ...items.map((item) => item.id)) + 1;
  const angle = id * GOLDEN_ANGLE_RADIANS;
  return itemSchema.parse({
    id,
    spriteId,
    x: page.canvas.width * (0.5 + NEW_ITEM_RADIUS_FRACTION * Math.cos(angle)),
    y: page.canvas.height * (0.5 + NEW_ITEM_RADIUS_FRACTION * Math.sin(angle)),
    scale: page.panels.flatMap((panel) => panel.items).find((item) => item.spriteId === spriteId)?.scale,
  });
}

export function replaceItem(items: readonly CompositionItem[], changedItem: CompositionItem): CompositionItem[] {
  return items.map((item) => (item.id === changedItem.id ? changedItem : item));
}

export function removeItem(items: readonly CompositionItem[], { id }: CompositionItem): CompositionItem[] {
  return items.filter((item) => item.id !== id);
}

export function bringItemToFront(items: readonly CompositionItem[], item: CompositionItem): CompositionItem[] {
  return [...removeItem(items, item), item];
}

export function sendItemToBack(items: readonly CompositionItem[], item: CompositionItem): CompositionItem[] {
  return [item, ...removeItem(items, item)];
}

/** Mirrors the item about the vertical, so an item that leans left then leans right. */
export function flipItem(item: CompositionItem): CompositionItem {
  return { ...item, isFlipped: !item.isFlipped, rotation: item.rotation === 0 ? 0 : -item.rotation };
}

/** Returns the colours that an item of `sprite` can take. Its default colour is added if `palette` lacks it. */
export function listSpriteColors(sprite: Sprite, palette: CompositionPage['palette']): string[] {
  const colors = palette.map(({ color }) => color);
  if (colors.length === 0 || sprite.shapes.every((shape) => shape.fill !== undefined)) return [];
  return sprite.defaultColor && !colors.includes(sprite.defaultColor) ? [sprite.defaultColor, ...colors] : colors;
}
