import type { ImageDefinition, ImageSize } from '../../imageDefinition';
import { defineIllustration } from '../defineIllustration';
import { drawSvg } from '../svg';
import { drawTexturePatterns } from './textures';

/** The size of a lesson image, in collage units. */
export const [COLLAGE_WIDTH, COLLAGE_HEIGHT] = [360, 450];

/** Wraps layers in an <svg> that defines the paper textures. */
export function drawCollage(layers: string[], size: ImageSize): string {
  return drawSvg([drawTexturePatterns(), ...layers], size);
}

/** Defines a lesson image from layers in paint order. */
export function defineCollage(id: string, drawLayers: () => string[]): ImageDefinition {
  return defineIllustration(id, () => drawCollage(drawLayers(), [COLLAGE_WIDTH, COLLAGE_HEIGHT]));
}
