import { mapRange } from '../../mapRange';
import { createRandom } from '../../random';
import type { Point } from '../points';
import { COLLAGE_HEIGHT, COLLAGE_WIDTH } from './defineCollage';
import { drawCutPath, drawPieces } from './drawPieces';
import { PAPER } from './palette';
import { convertToMark, cutCircle, cutLeaf, cutPath, type Piece } from './pieces';
import { getTextureFill } from './textures';

export function drawSky(color: string): string {
  const bounds = `width="${COLLAGE_WIDTH}" height="${COLLAGE_HEIGHT}"`;
  return `<rect ${bounds} fill="${color}"/><rect ${bounds} fill="${getTextureFill(0)}" opacity=".6"/>`;
}

export function drawGround(color: string): string {
  return drawCutPath('M-10 362Q150 340 370 358L370 460L-10 460', color);
}

export function drawHills(color: string): string {
  return drawCutPath('M-10 300Q50 250 130 296Q170 316 210 290Q300 236 370 290L370 460L-10 460', color);
}

export function drawGrass(color: string): string {
  const random = createRandom(7);
  const tufts = mapRange(11, (index) => {
    const base: Point = [index * 35 + random(-6, 10), 412 + (index % 3) * 15 + random(-4, 4)];
    return [-122, -92, -58].map((angle) => cutLeaf(base, { length: random(10, 18), width: 4, angle }));
  });
  return drawPieces(tufts.flat(), color);
}

/** Scatters `count` marks evenly over the scene above maxY. */
function scatterMarks(count: number, maxY: number, cutMark: (point: Point, size: number) => Piece): string {
  const random = createRandom(count);
  const marks = mapRange(count, (index, fraction) =>
    cutMark([(index * 137.5 + random(0, 30)) % COLLAGE_WIDTH, fraction * maxY], random(0.6, 1.4)),
  );
  return drawPieces(marks.map(convertToMark));
}

export function drawRain(): string {
  return scatterMarks(70, 400, (point, size) =>
    cutLeaf(point, { length: 16 * size, width: 2.6, angle: 104 }, '#fcf7eab0'),
  );
}

export function drawStars(): string {
  return scatterMarks(36, 270, (point, size) => cutCircle(point, 1.2 * size, PAPER.cream));
}

export function drawSnow(): string {
  return scatterMarks(60, 340, (point, size) => cutCircle(point, 1.8 * size, PAPER.white));
}

interface WaveShape {
  crestY: number;
  depth: number;
  wavelength: number;
}

export function drawPointedWaves(color: string, { crestY, depth, wavelength }: WaveShape): string {
  // The phase depends on crestY so that the crests of stacked waves are not aligned.
  const startX = -wavelength + (crestY % wavelength) - 10;
  const troughs = mapRange(Math.ceil((COLLAGE_WIDTH + 20) / wavelength) + 1, (index) => {
    const endX = startX + (index + 1) * wavelength;
    return `Q${endX - wavelength / 2} ${crestY + depth * 2} ${endX} ${crestY}`;
  });
  return drawCutPath(`M${startX} ${crestY}${troughs.join('')}L420 470L-60 470`, color);
}

/** Draws a leafy branch that enters from the right edge at height y. */
export function drawBranch(y: number): string {
  const leafAngles = [-150, -104, 128];
  const leaves = mapRange(9, (index) => {
    const base: Point = [150 + index * 26, y + 2 - index * 2];
    return cutLeaf(base, { length: 42, width: 22, angle: leafAngles[index % 3] }, index % 2 ? PAPER.pine : PAPER.moss);
  });
  return drawPieces([
    ...leaves,
    cutPath(`M140 ${y}Q260 ${y - 8} 370 ${y - 26}L370 ${y - 10}Q260 ${y + 2} 140 ${y + 4}`, PAPER.brown),
  ]);
}
