import type { Crop, Point, Size } from '../catalogue/schemas/primitives';
import { clampNumber } from '../clampNumber';

const WHOLE_IMAGE: Crop = { x: 0, y: 0, width: 1, height: 1 };

function getPixelRange(
  startFraction: number,
  lengthFraction: number,
  pixelCount: number,
): [start: number, length: number] {
  const length = clampNumber(Math.round(lengthFraction * pixelCount), 1, pixelCount);
  return [clampNumber(Math.round(startFraction * pixelCount), 0, pixelCount - length), length];
}

/** Converts `crop` to a non-empty rectangle of whole pixels inside the image. */
export function getPixelRectangle(imageSize: Size, crop = WHOLE_IMAGE): Point & Size {
  const [x, width] = getPixelRange(crop.x, crop.width, imageSize.width);
  const [y, height] = getPixelRange(crop.y, crop.height, imageSize.height);
  return { x, y, width, height };
}

/** Scales a size down to whole pixels, so that neither side exceeds maxDimension. */
export function limitSize({ width, height }: Size, maxDimension: number): Size {
  const scale = Math.min(1, maxDimension / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}
