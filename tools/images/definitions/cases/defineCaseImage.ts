import { defineLocalizedIllustration, type Translate } from '../../illustration/defineIllustration';
import type { ImageDefinition, ImageSize } from '../../imageDefinition';
import { defineScene } from '../../scene/defineScene';
import type { Scene } from '../../scene/types';

export const CASE_IMAGE_SIZE: ImageSize = [1600, 2000];

/** Case images are shown below their full size, so they take a lower WebP quality than lesson images. */
const CASE_QUALITY = 82;
/** For images whose fine pattern hides compression. */
export const DENSE_PATTERN_QUALITY = 60;

/** Defines a layout case, with one file for each language. drawLayers returns markup from back to front. */
export function defineCaseLayout(id: string, drawLayers: (t: Translate) => string[]): ImageDefinition {
  return defineLocalizedIllustration(id, (t) => drawLayers(t).join(''), {
    size: CASE_IMAGE_SIZE,
    quality: CASE_QUALITY,
  });
}

export function defineCaseScene(id: string, createScene: () => Scene, quality = CASE_QUALITY): ImageDefinition {
  return defineScene(id, createScene, { size: CASE_IMAGE_SIZE, quality });
}
