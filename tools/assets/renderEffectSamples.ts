import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { COLOR_GRADES, EFFECTS } from '@/lib/journal/effects';

import { CONTENT_DIRECTORY } from '../../dev/node/contentLoader';
import { createNodeMedia } from '../../dev/node/nodeMedia';

const SOURCE_IMAGE_PATH = path.join(CONTENT_DIRECTORY, 'images/general_01_kitchen.webp');
const OUTPUT_DIRECTORY = path.join(__dirname, '../../assets/effect-samples');
const MAX_DIMENSION = 600;

/** Writes the camera's effect samples with the renderer and the colour grades that the app uses. */
async function renderEffectSamples(): Promise<void> {
  const { fileStore, imageProcessor } = createNodeMedia(new Set());
  const targets = EFFECTS.map((effect) => ({
    path: `${effect}.jpg`,
    maxDimension: MAX_DIMENSION,
    colorGrade: COLOR_GRADES[effect],
  }));
  await fileStore.writeBytes('source', await readFile(SOURCE_IMAGE_PATH));
  await imageProcessor.renderImages('source', targets);
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  for (const target of targets)
    await writeFile(path.join(OUTPUT_DIRECTORY, target.path), await fileStore.readBytes(target.path));
}

void renderEffectSamples();
