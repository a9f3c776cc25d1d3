import { type ImageSize, LESSON_IMAGE_SIZE } from '../imageDefinition';

/** Wraps SVG elements in an <svg> whose user units span the given size. */
export function drawSvg(elements: string | string[], [width, height]: ImageSize = LESSON_IMAGE_SIZE): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}">${[elements].flat().join('')}</svg>`;
}
