import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp, { type OverlayOptions } from 'sharp';

interface SheetLayout {
  thumbnailWidth: number;
  thumbnailHeight: number;
  columnCount: number;
  outputDirectory: string;
}

const GAP = 8;
const LABEL_HEIGHT = 30;
const BACKGROUND = '#d4d4d4';

async function createCell(imagePath: string, index: number, layout: SheetLayout): Promise<OverlayOptions[]> {
  const left = GAP + (index % layout.columnCount) * (layout.thumbnailWidth + GAP);
  const top = GAP + Math.floor(index / layout.columnCount) * (layout.thumbnailHeight + LABEL_HEIGHT);
  const thumbnail = await sharp(imagePath)
    .resize(layout.thumbnailWidth, layout.thumbnailHeight, { fit: 'contain', background: BACKGROUND })
    .png({ compressionLevel: 0 })
    .toBuffer();
  const label = { text: { text: path.parse(imagePath).name, font: 'sans 15', rgba: true } };
  return [
    { input: thumbnail, left, top },
    { input: label, left, top: top + layout.thumbnailHeight + 4 },
  ];
}

/** Writes a labelled grid of imagePaths and returns its path. */
export async function writeContactSheet(imagePaths: string[], name: string, layout: SheetLayout): Promise<string> {
  if (imagePaths.length === 0) throw new Error(`Contact sheet "${name}" matches no image.`);
  const width = GAP + Math.min(imagePaths.length, layout.columnCount) * (layout.thumbnailWidth + GAP);
  const height = GAP + Math.ceil(imagePaths.length / layout.columnCount) * (layout.thumbnailHeight + LABEL_HEIGHT);
  const cells = await Promise.all(imagePaths.map((imagePath, index) => createCell(imagePath, index, layout)));
  const outputPath = path.join(layout.outputDirectory, `sheet_${name}.png`);
  await mkdir(layout.outputDirectory, { recursive: true });
  await sharp({ create: { width, height, channels: 3, background: BACKGROUND } })
    .composite(cells.flat())
    .png({ compressionLevel: 3 })
    .toFile(outputPath);
  return outputPath;
}
