import type { ImageDefinition } from '../../imageDefinition';
import { mapRange } from '../../mapRange';
import { createRandom } from '../../random';
import { defineIllustration, drawSvg } from '../defineIllustration';
import { drawFilledShapes, type FilledShape, fillPath, tintPath } from '../filledShape';
import { createLeafPath, createRectanglePath, getPolarPoint, type Point } from '../pathData';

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

/** Leaves scattered over an ellipse. */
export function createFoliagePath(
  [x, y]: Point,
  [radiusX, radiusY]: Point,
  leafCount: number,
  leafLength: number,
  seed: number,
): string {
  const random = createRandom(seed);
  return mapRange(leafCount, () => {
    const angle = random(0, 360);
    const [unitX, unitY] = getPolarPoint([0, 0], Math.sqrt(random()), angle);
    return createLeafPath(
      [x + unitX * radiusX, y + unitY * radiusY],
      leafLength,
      leafLength * 0.42,
      angle + random(-60, 60),
    );
  }).join('');
}

export function defineSetting(id: string, shapes: FilledShape[]): ImageDefinition {
  return defineIllustration(id, () =>
    drawSvg(`<g transform="scale(3) translate(0 ${-TOP})">${drawFilledShapes(shapes)}</g>`),
  );
}
