import type { Locator } from 'playwright-core';

import type { Point } from '@/lib/catalogue/schemas/primitives';

const DRAG_STEP_COUNT = 20;

/** Drags by `offset` pixels from `start`, which is in fractions of the element's box. */
export async function dragPointer(element: Locator, offset: Point, start: Point = { x: 0.5, y: 0.5 }): Promise<void> {
  await element.scrollIntoViewIfNeeded();
  const box = await element.boundingBox();
  if (!box) throw new Error(`element=${element} is not visible`);
  const x = box.x + box.width * start.x;
  const y = box.y + box.height * start.y;
  const { mouse } = element.page();
  await mouse.move(x, y);
  await mouse.down();
  await mouse.move(x + offset.x, y + offset.y, { steps: DRAG_STEP_COUNT });
  await mouse.up();
}
