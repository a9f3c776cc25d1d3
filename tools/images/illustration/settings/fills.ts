import { type FilledShape, fillPath, tintPath } from '../filledShape';
import { createRectanglePath } from '../pathData';

/** A setting is 360 units wide and spans y from -80 to 370. A `color_editor` page shows y from 0 to 300. */
export const SETTING_TOP = -80;
const SETTING_BOTTOM = 370;

/** Fills the full width from `top` to the bottom edge. */
export function fillBelow(color: string, top = SETTING_TOP, lightnessOffset?: number): FilledShape {
  return fillPath(createRectanglePath(0, top, 360, SETTING_BOTTOM - top), color, lightnessOffset);
}

export function shadePath(path: string | string[], opacity = 0.2): FilledShape {
  return tintPath(path, '#1f1a38', opacity);
}
