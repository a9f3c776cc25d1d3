import { mkdir, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

import type { ImageOptions } from '../imageDefinition';

const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../../..');
export const FINAL_DIRECTORY = path.join(ROOT_DIRECTORY, 'content/images');
export const DRAFT_DIRECTORY = path.join(ROOT_DIRECTORY, 'image-drafts');

const LOSSY_OPTIONS = { quality: 89, alphaQuality: 90, smartSubsample: true };
const DETAILED_IMAGE_BYTE_COUNT = 110 * 1024;
const DETAILED_IMAGE_QUALITY = 78;

/** Smooth gradients need a high quality to avoid banding. Fine detail hides compression, so it gets a lower one. */
async function encodeLossyImage(image: Buffer, quality = LOSSY_OPTIONS.quality): Promise<Buffer> {
  const encodedImage = await sharp(image)
    .webp({ ...LOSSY_OPTIONS, quality })
    .toBuffer();
  if (encodedImage.length < DETAILED_IMAGE_BYTE_COUNT) return encodedImage;
  return sharp(image)
    .webp({ ...LOSSY_OPTIONS, quality: Math.min(quality, DETAILED_IMAGE_QUALITY) })
    .toBuffer();
}

/** Encodes image as WebP, moves it to outputPath atomically and returns its size in bytes. */
export async function writeImage(
  image: Buffer,
  outputPath: string,
  { lossless, quality }: ImageOptions,
): Promise<number> {
  await mkdir(DRAFT_DIRECTORY, { recursive: true });
  await mkdir(path.dirname(outputPath), { recursive: true });
  const tempPath = path.join(DRAFT_DIRECTORY, `${process.pid}.partial`);
  const encodedImage = await (lossless ? sharp(image).webp({ lossless }).toBuffer() : encodeLossyImage(image, quality));
  await writeFile(tempPath, encodedImage);
  await rename(tempPath, outputPath);
  return encodedImage.length;
}
