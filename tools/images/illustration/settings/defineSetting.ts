import type { ImageDefinition } from '../../imageDefinition';
import { defineIllustration } from '../defineIllustration';
import { drawFilledShapes, type FilledShape, fillPath, tintPath } from '../filledShape';
import { createRectanglePath } from '../pathData';
import { drawSvg } from '../svg';

/** A setting is 360 units wide and spans y from -80 to 370. A `color_editor` page shows y from 0 to 300. */
const TOP = -80;
const BOTTOM = 370;

/** Fills the full width from `top` to the bottom edge. */
export function fillBelow(color: string, top = TOP, lightnessOffset?: number): FilledShape {
  return fillPath(createRectanglePath(0, top, 360, BOTTOM - top), color, lightnessOffset);
}

export function shadePath(path: string | string[], opacity = 0.2): FilledShape {
  return tintPath(path, '#1f1a38', opacity);
}

export function defineSetting(id: string, shapes: FilledShape[]): ImageDefinition {
  return defineIllustration(id, () =>
    drawSvg(`<g transform="scale(3) translate(0 ${-TOP})">${drawFilledShapes(shapes)}</g>`),
  );
}
