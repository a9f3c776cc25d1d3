import { type ImageSize, LESSON_IMAGE_SIZE } from '../imageDefinition';

/** Wraps SVG elements in an <svg> whose user units span the given size. */
export function drawSvg(elements: string | string[], [width, height]: ImageSize = LESSON_IMAGE_SIZE): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}">${[elements].flat().join('')}</svg>`;
}

export interface StrokeStyle {
  color: string;
  width: number;
  opacity?: number;
}

/** Draws an unfilled path with round caps and joins. */
export function drawStroke(path: string, { color, width, opacity = 1 }: StrokeStyle): string {
  return `<path d="${path}" fill="none" stroke="${color}" stroke-opacity="${opacity}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;
}
