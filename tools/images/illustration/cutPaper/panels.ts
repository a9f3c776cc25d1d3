import { mapRange } from '../../mapRange';
import { PAPER } from './pieces';

export type Bounds = readonly [x: number, y: number, width: number, height: number];

/** Fills `frame` with the part of the scene that `view` covers. */
export function drawViewport([x, y, width, height]: Bounds, view: Bounds, layers: string[]): string {
  const frame = `x="${x}" y="${y}" width="${width}" height="${height}"`;
  return `<svg ${frame} viewBox="${view.join(' ')}" preserveAspectRatio="xMidYMid slice">${layers.join('')}</svg>`;
}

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
  const columnPitch = (360 - 2 * MARGIN + GUTTER) / columnCount;
  const rowPitch = (450 - 2 * MARGIN + GUTTER) / rowCount;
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
  return `<rect width="360" height="450" fill="${PAPER.white}"/>`;
}
