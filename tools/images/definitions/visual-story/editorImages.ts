import {
  drawDusk,
  drawLake,
  drawMeadow,
  drawNight,
  drawPond,
  drawSnowfield,
  drawSunset,
} from '../../illustration/cutPaper/backdrops';
import { drawCollage, drawPieces } from '../../illustration/cutPaper/drawing';
import { drawViewport } from '../../illustration/cutPaper/panels';
import { cutEllipse, PAPER } from '../../illustration/cutPaper/pieces';
import { defineSpriteOverlay, needsOverlay, SPRITE_SOURCES } from '../../illustration/cutPaper/sprites';
import { defineIllustration } from '../../illustration/defineIllustration';
import type { ImageDefinition } from '../../imageDefinition';

function drawBlankMoon(): string {
  return drawNight() + drawPieces([cutEllipse(180, 226, 136, 134)], PAPER.yellow);
}

const STAGES = {
  meadow: drawMeadow,
  dusk: drawDusk,
  snow: drawSnowfield,
  lake: drawLake,
  pond: drawPond,
  sunset: drawSunset,
  moon: drawBlankMoon,
};

/** Defines the square background of a composition_editor panel. */
function defineStage(name: string, drawBackdrop: () => string): ImageDefinition {
  return defineIllustration(
    `visual_story_stage_${name}`,
    () => drawCollage([drawViewport([0, 0, 360, 360], [0, 65, 360, 360], [drawBackdrop()])], [360, 360]),
    { size: [1080, 1080] },
  );
}

export default [
  ...Object.entries(STAGES).map(([name, drawBackdrop]) => defineStage(name, drawBackdrop)),
  ...Object.entries(SPRITE_SOURCES)
    .filter(([, source]) => needsOverlay(source))
    .map(([name, source]) => defineSpriteOverlay(name, source)),
];
