import { execFile } from 'node:child_process';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import sharp from 'sharp';

import { type ImageOptions, LESSON_IMAGE_SIZE, type RenderContext } from '../imageDefinition';
import { parseLinearColor } from '../scene/colors';
import type { Scene, Sky } from '../scene/types';
import { gradePixels } from './gradePixels';
import { serializeMaterials } from './serializeMaterials';
import { serializeNodes } from './serializeNodes';

const DEFAULT_SAMPLE_COUNT = 3;
const ADAPTER_PATH = path.join(import.meta.dirname, 'adapter/render_scene.py');
const BLENDER_ARGUMENTS = ['--background', '--factory-startup', '--python-exit-code', '1', '--python', ADAPTER_PATH];

function serializeSky({ color, horizonColor = color, backdrop, ...sky }: Sky): object {
  return { ...sky, colors: [horizonColor, color].map(parseLinearColor), backdrop: backdrop?.map(parseLinearColor) };
}

/** Renders scene with Blender's Cycles, denoises and grades it, and returns a PNG. */
export async function renderScene(scene: Scene, options: ImageOptions, context: RenderContext): Promise<Buffer> {
  if (!process.env.OIDN_LIBRARY) throw new Error('OIDN_LIBRARY must be the path of the Open Image Denoise library.');
  const [width, height] = (options.size ?? LESSON_IMAGE_SIZE).map((length) => Math.round(length * context.scale));
  const { materials, ...nodes } = serializeNodes(scene.nodes);
  const description = {
    ...nodes,
    materials: await serializeMaterials(materials, context),
    sky: serializeSky(scene.sky),
    haze: scene.haze && { ...scene.haze, color: parseLinearColor(scene.haze.color) },
    camera: scene.camera,
    sampleCount: scene.sampleCount ?? DEFAULT_SAMPLE_COUNT,
    isTransparent: options.transparent ?? false,
    width,
    height,
  };
  await writeFile(path.join(context.tempDirectory, 'scene.json'), JSON.stringify(description));
  await promisify(execFile)('blender', [...BLENDER_ARGUMENTS, '--', context.tempDirectory], { maxBuffer: Infinity });

  const { buffer, byteOffset } = await readFile(path.join(context.tempDirectory, 'color.raw'));
  const pixels = gradePixels(new Float32Array(buffer, byteOffset, width * height * 4), scene);
  // Blender stores the bottom row first.
  const image = sharp(pixels, { raw: { width, height, channels: 4 } }).flip();
  return (options.transparent ? image : image.removeAlpha()).png({ compressionLevel: 0 }).toBuffer();
}
