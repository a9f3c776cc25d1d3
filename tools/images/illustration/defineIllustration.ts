import {
  type ImageDefinition,
  type ImageOptions,
  type ImageSize,
  type Language,
  LESSON_IMAGE_SIZE,
} from '../imageDefinition';
import { rasterizeMarkup } from './rasterizeMarkup';

/** Defines an image that Chromium rasterises from the HTML or SVG fragment that drawMarkup returns. */
export function defineIllustration(
  id: string,
  drawMarkup: (language: Language) => string,
  options: ImageOptions = {},
): ImageDefinition {
  return { id, ...options, renderImage: (context) => rasterizeMarkup(drawMarkup(context.language), options, context) };
}

/** Wraps SVG elements in an <svg> whose user units span the given size. */
export function drawSvg(elements: string | string[], [width, height]: ImageSize = LESSON_IMAGE_SIZE): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}">${[elements].flat().join('')}</svg>`;
}
