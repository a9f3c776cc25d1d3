import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

import { rasterizeMarkup } from '../illustration/rasterizeMarkup';
import type { RenderContext } from '../imageDefinition';
import { parseLinearColor } from '../scene/colors';
import type { Material, Texture, Tile } from '../scene/types';

const TILE_RESOLUTION = 768;

/** Returns a PNG with the tile's mix in the red channel and its height in the green channel. */
function bakeTile(tile: Tile, resolution: number): Promise<Buffer> {
  const pixels = new Uint8ClampedArray(resolution ** 2 * 3);
  for (let index = 0; index < resolution ** 2; index++) {
    const [mix, height] = tile((index % resolution) / resolution, Math.floor(index / resolution) / resolution);
    pixels[index * 3] = mix * 255;
    pixels[index * 3 + 1] = height * 255;
  }
  const raw = { width: resolution, height: resolution, channels: 3 } as const;
  return sharp(pixels, { raw }).png({ compressionLevel: 0 }).toBuffer();
}

/** Converts colours to linear RGB, and writes each distinct tile and texture to the temporary directory. */
export async function serializeMaterials(materials: Material[], context: RenderContext): Promise<object[]> {
  const tileResolution = Math.round(TILE_RESOLUTION * context.scale);
  const pathBySource = new Map<Tile | string, string>();

  async function writeImageOnce(source: Tile | string, createImage: () => Promise<Buffer>): Promise<string> {
    const existingPath = pathBySource.get(source);
    if (existingPath) return existingPath;
    const imagePath = path.join(context.tempDirectory, `texture${pathBySource.size}.png`);
    await writeFile(imagePath, await createImage());
    pathBySource.set(source, imagePath);
    return imagePath;
  }

  function writeTexture({ markup, size }: Texture): Promise<string> {
    return writeImageOnce(markup, () => rasterizeMarkup(markup, { size, transparent: true }, { ...context, scale: 1 }));
  }

  const serializedMaterials: object[] = [];
  for (const { color, secondColor = color, pattern, texture, ...weights } of materials) {
    serializedMaterials.push({
      ...weights,
      color: parseLinearColor(color),
      secondColor: parseLinearColor(secondColor),
      pattern: pattern && {
        ...pattern,
        path: await writeImageOnce(pattern.tile, () => bakeTile(pattern.tile, tileResolution)),
      },
      texture: texture && { repeat: texture.repeat ?? [1, 1], path: await writeTexture(texture) },
    });
  }
  return serializedMaterials;
}
