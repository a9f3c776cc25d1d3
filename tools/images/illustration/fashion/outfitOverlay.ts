import sharp from 'sharp';

import type { ImageDefinition, ImageSize, RenderContext } from '../../imageDefinition';
import { rasterizeMarkup } from '../rasterizeMarkup';
import { drawSvg } from '../svg';
import { drawFashionPlate } from './fashionPlate';
import type { Figure } from './figure';
import type { Wall } from './walls';

const OVERLAY_SIZE: ImageSize = [1080, 1020];

/** Difference matting: returns the RGBA pixels that give blackPixels over black and whitePixels over white. */
function extractMatte(blackPixels: Buffer, whitePixels: Buffer): Uint8ClampedArray {
  return Uint8ClampedArray.from(blackPixels, (value, index) => {
    const greenIndex = index - (index % 4) + 1;
    const alpha = 255 - (whitePixels[greenIndex] - blackPixels[greenIndex]);
    return index % 4 === 3 ? alpha : (value * 255) / Math.max(1, alpha);
  });
}

/**
 * Defines the overlay image of a `color_editor` page. Garments that createFigure gives editableColor are transparent
 * except for their shading, seams and outlines. The page's `shapes` fill those areas, so they must be updated when
 * the figure's pose or garments change.
 */
export function defineOutfitOverlay(
  id: string,
  createFigure: (editableColor: string) => Figure,
  wall: Wall,
): ImageDefinition {
  async function renderImage(context: RenderContext): Promise<Buffer> {
    const readPixels = async (color: string): Promise<{ data: Buffer; info: { width: number; height: number } }> => {
      const markup = drawSvg(drawFashionPlate([createFigure(color)], wall, OVERLAY_SIZE), OVERLAY_SIZE);
      return sharp(await rasterizeMarkup(markup, { size: OVERLAY_SIZE }, context))
        .ensureAlpha()
        .raw()
        .toBuffer({ resolveWithObject: true });
    };
    const black = await readPixels('#000000');
    const white = await readPixels('#ffffff');
    const { width, height } = black.info;
    return sharp(extractMatte(black.data, white.data), { raw: { width, height, channels: 4 } })
      .png()
      .toBuffer();
  }
  return { id, size: OVERLAY_SIZE, transparent: true, renderImage };
}
