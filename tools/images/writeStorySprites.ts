import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { createSpriteFile } from './illustration/cutPaper/sprites';
import { SPRITE_SOURCES } from './illustration/cutPaper/spriteSources';

const SPRITE_DIRECTORY = path.resolve(import.meta.dirname, '../../content/sprites');

for (const [name, source] of Object.entries(SPRITE_SOURCES)) {
  const outputPath = path.join(SPRITE_DIRECTORY, `visual-story-${name.replaceAll('_', '-')}.json`);
  writeFileSync(outputPath, JSON.stringify(createSpriteFile(name, source)));
}
