import { COLLAGE_HEIGHT, COLLAGE_WIDTH } from './defineCollage';

export type Bounds = readonly [x: number, y: number, width: number, height: number];

export const FULL_VIEW: Bounds = [0, 0, COLLAGE_WIDTH, COLLAGE_HEIGHT];

/** Fills `frame` with the part of the scene that `view` covers. */
export function drawViewport([x, y, width, height]: Bounds, view: Bounds, layers: string[]): string {
  const frame = `x="${x}" y="${y}" width="${width}" height="${height}"`;
  return `<svg ${frame} viewBox="${view.join(' ')}" preserveAspectRatio="xMidYMid slice">${layers.join('')}</svg>`;
}

/** Hides the part of `layer` that is below y. */
export function clipBelow(layer: string, y: number): string {
  const bounds: Bounds = [0, 0, COLLAGE_WIDTH, y];
  return drawViewport(bounds, bounds, [layer]);
}
