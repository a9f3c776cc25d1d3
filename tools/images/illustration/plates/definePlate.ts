import { type ImageDefinition, LESSON_IMAGE_SIZE } from '../../imageDefinition';
import { defineIllustration } from '../defineIllustration';
import { drawFilledShapes, type FilledShape, fillPath } from '../filledShape';
import { createRectanglePath } from '../pathData';
import { drawSvg } from '../svg';

export const [PLATE_WIDTH, PLATE_HEIGHT] = LESSON_IMAGE_SIZE;

export function fillPlate(color: string): FilledShape {
  return fillPath(createRectanglePath(0, 0, PLATE_WIDTH, PLATE_HEIGHT), color);
}

/** Defines a flat colour plate. Plates are lossless so that their pixels have the exact colours of `shapes`. */
export function definePlate(id: string, shapes: FilledShape[]): ImageDefinition {
  return defineIllustration(id, () => drawSvg(drawFilledShapes(shapes)), { lossless: true });
}
