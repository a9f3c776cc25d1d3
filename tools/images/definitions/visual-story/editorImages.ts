import {
  drawDusk,
  drawLake,
  drawMeadow,
  drawNight,
  drawPond,
  drawSnowfield,
  drawSunset,
} from '../../illustration/cutPaper/backdrops';
import { COLLAGE_WIDTH, drawCollage } from '../../illustration/cutPaper/defineCollage';
import { drawPieces } from '../../illustration/cutPaper/drawPieces';
import { PAPER } from '../../illustration/cutPaper/palette';
import { cutEllipse } from '../../illustration/cutPaper/pieces';
import { defineSpriteOverlay, needsOverlay } from '../../illustration/cutPaper/sprites';
import { SPRITE_SOURCES } from '../../illustration/cutPaper/spriteSources';
import { type Bounds, drawViewport } from '../../illustration/cutPaper/viewport';
import { defineIllustration } from '../../illustration/defineIllustration';
import type { ImageDefinition } from '../../imageDefinition';

function drawBlankMoon(): string {
  return drawNight() + drawPieces([cutEllipse([180, 226], [136, 134])], PAPER.yellow);
}

const EDITOR_BACKDROPS = {
  meadow: drawMeadow,
  dusk: drawDusk,
  snow: drawSnowfield,
  lake: drawLake,
  pond: drawPond,
  sunset: drawSunset,
  moon: drawBlankMoon,
};

/** Defines the square background of a composition_editor panel. */
function defineEditorBackdrop(name: string, drawBackdrop: () => string): ImageDefinition {
  const frame: Bounds = [0, 0, COLLAGE_WIDTH, COLLAGE_WIDTH];
  const view: Bounds = [0, 65, COLLAGE_WIDTH, COLLAGE_WIDTH];
  const drawMarkup = (): string =>
    drawCollage([drawViewport(frame, view, [drawBackdrop()])], [COLLAGE_WIDTH, COLLAGE_WIDTH]);
  return defineIllustration(`visual_story_stage_${name}`, drawMarkup, { size: [1080, 1080] });
}

export default [
  ...Object.entries(EDITOR_BACKDROPS).map(([name, drawBackdrop]) => defineEditorBackdrop(name, drawBackdrop)),
  ...Object.entries(SPRITE_SOURCES)
    .filter(([, source]) => needsOverlay(source))
    .map(([name, source]) => defineSpriteOverlay(name, source)),
];
