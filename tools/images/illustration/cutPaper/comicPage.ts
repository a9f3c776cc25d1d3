import { mapRange } from '../../mapRange';
import { COLLAGE_HEIGHT, COLLAGE_WIDTH } from './defineCollage';
import { PAPER } from './palette';
import { type Bounds, drawViewport } from './viewport';

/** Draws a viewport with an outline, which separates white content such as snow from the gutter. */
export function drawComicPanel(frame: Bounds, view: Bounds, layers: string[]): string {
  const [x, y, width, height] = frame;
  const outline = `<rect x="${x}" y="${y}" width="${width}" height="${height}" fill="none" stroke="${PAPER.ink}" stroke-width="1.4"/>`;
  return drawViewport(frame, view, layers) + outline;
}

const MARGIN = 12;
const GUTTER = 10;

/** Returns the frames of a comic page's equal panels, in reading order. */
export function createPanelFrames(columnCount: number, rowCount: number): Bounds[] {
  const columnPitch = (COLLAGE_WIDTH - 2 * MARGIN + GUTTER) / columnCount;
  const rowPitch = (COLLAGE_HEIGHT - 2 * MARGIN + GUTTER) / rowCount;
  return mapRange(columnCount * rowCount, (index) => [
    MARGIN + (index % columnCount) * columnPitch,
    MARGIN + Math.floor(index / columnCount) * rowPitch,
    columnPitch - GUTTER,
    rowPitch - GUTTER,
  ]);
}

/** Draws a page of equal panels. Each shows the part of its scene that `view` covers. */
export function drawComicPage(columnCount: number, view: Bounds, scenes: string[][]): string[] {
  const frames = createPanelFrames(columnCount, scenes.length / columnCount);
  return [drawBlankPage(), ...scenes.map((layers, index) => drawComicPanel(frames[index], view, layers))];
}

export function drawBlankPage(): string {
  return `<rect width="${COLLAGE_WIDTH}" height="${COLLAGE_HEIGHT}" fill="${PAPER.white}"/>`;
}
