import { mkdir, rename } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

const ROOT_DIRECTORY = path.resolve(__dirname, '../../..');
export const FINAL_DIRECTORY = path.join(ROOT_DIRECTORY, 'content/images');
export const DRAFT_DIRECTORY = path.join(ROOT_DIRECTORY, 'image-drafts');

const LOSSY_OPTIONS = { quality: 89, alphaQuality: 90, smartSubsample: true };

/** Encodes image as WebP, moves it to outputPath atomically and returns its size in bytes. */
export async function writeImage(image: Buffer, outputPath: string, lossless = false): Promise<number> {
  await mkdir(DRAFT_DIRECTORY, { recursive: true });
  await mkdir(path.dirname(outputPath), { recursive: true });
  const partialPath = path.join(DRAFT_DIRECTORY, `${process.pid}.partial`);
  const { size } = await sharp(image)
    .webp(lossless ? { lossless } : LOSSY_OPTIONS)
    .toFile(partialPath);
  await rename(partialPath, outputPath);
  return size;
}
