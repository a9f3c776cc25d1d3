import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp, { type OverlayOptions } from 'sharp';

import { DRAFT_DIRECTORY } from './writeImage';

const THUMBNAIL_WIDTH = 360;
const THUMBNAIL_HEIGHT = 450;
const GAP = 8;
const CELL_WIDTH = THUMBNAIL_WIDTH + GAP;
const CELL_HEIGHT = THUMBNAIL_HEIGHT + 30;
const MAX_COLUMN_COUNT = 5;
const BACKGROUND = '#d4d4d4';

async function createCell(imagePath: string, index: number): Promise<OverlayOptions[]> {
  const left = GAP + (index % MAX_COLUMN_COUNT) * CELL_WIDTH;
  const top = GAP + Math.floor(index / MAX_COLUMN_COUNT) * CELL_HEIGHT;
  const thumbnail = await sharp(imagePath)
    .resize(THUMBNAIL_WIDTH, THUMBNAIL_HEIGHT, { fit: 'contain', background: BACKGROUND })
    .png({ compressionLevel: 0 })
    .toBuffer();
  const label = { text: { text: path.parse(imagePath).name, font: 'sans 15', rgba: true } };
  return [
    { input: thumbnail, left, top },
    { input: label, left, top: top + THUMBNAIL_HEIGHT + 4 },
  ];
}

/** Writes a labelled grid of imagePaths to the draft directory and returns its path. */
export async function writeContactSheet(imagePaths: string[], name: string): Promise<string> {
  if (imagePaths.length === 0) throw new Error(`Contact sheet "${name}" matches no image.`);
  const width = GAP + Math.min(imagePaths.length, MAX_COLUMN_COUNT) * CELL_WIDTH;
  const height = GAP + Math.ceil(imagePaths.length / MAX_COLUMN_COUNT) * CELL_HEIGHT;
  const cells = await Promise.all(imagePaths.map(createCell));
  const outputPath = path.join(DRAFT_DIRECTORY, `sheet_${name}.png`);
  await mkdir(DRAFT_DIRECTORY, { recursive: true });
  await sharp({ create: { width, height, channels: 3, background: BACKGROUND } })
    .composite(cells.flat())
    .png({ compressionLevel: 3 })
    .toFile(outputPath);
  return outputPath;
}
