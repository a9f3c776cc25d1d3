import { mapRange } from '../../mapRange';
import { createRandom } from '../../random';
import type { Point } from '../points';
import { drawCutPath, drawPieces, placeFigure } from './drawing';
import { createBulrushes, createCloudFigure, createDaisyFigure, createDiscFigure, createRoundTree } from './nature';
import { convertToMark, cutEllipse, cutLeaf, cutPath, PAPER, type Piece } from './pieces';

/** Every backdrop has firm ground at this height of the 360 × 450 scene. */
export const GROUND_Y = 385;

export function drawSky(color: string): string {
  return `<rect width="360" height="450" fill="${color}"/><rect width="360" height="450" fill="url(#texture0)" opacity=".6"/>`;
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
    return [-122, -92, -58].map((angle) => cutLeaf(base, random(10, 18), 4, angle));
  });
  return drawPieces(tufts.flat(), color);
}

/** Scatters `count` marks evenly over the scene above maxY. */
function scatterMarks(count: number, maxY: number, cutMark: (point: Point, size: number) => Piece): string {
  const random = createRandom(count);
  const marks = mapRange(count, (index, fraction) =>
    cutMark([(index * 137.5 + random(0, 30)) % 360, fraction * maxY], random(0.6, 1.4)),
  );
  return drawPieces(marks.map(convertToMark));
}

export function drawRain(): string {
  return scatterMarks(70, 400, (point, size) => cutLeaf(point, 16 * size, 2.6, 104, '#fcf7eab0'));
}

export function drawStars(): string {
  return scatterMarks(36, 270, (point, size) => cutEllipse(...point, 1.2 * size, 1.2 * size, PAPER.cream));
}

/** Draws water whose pointed crests reach y. */
export function drawWaves(y: number, color: string, depth = 12, wavelength = 48): string {
  const startX = -wavelength + (y % wavelength) - 10;
  const crests = mapRange(
    Math.ceil(380 / wavelength) + 1,
    (index) => `Q${startX + (index + 0.5) * wavelength} ${y + depth * 2} ${startX + (index + 1) * wavelength} ${y}`,
  );
  return drawCutPath(`M${startX} ${y}${crests.join('')}L420 470L-60 470`, color);
}

export function drawMeadow(skyColor: string = PAPER.cream): string {
  return drawSky(skyColor) + drawHills(PAPER.celadon) + drawGround(PAPER.grass) + drawGrass(PAPER.moss);
}

export function drawAutumnField(): string {
  const trees = [
    [36, 290],
    [292, 276],
    [330, 286],
  ].map(([x, y]) => placeFigure(createRoundTree(), x, y, 0.3, { color: PAPER.terracotta }));
  return drawSky(PAPER.cream) + drawHills(PAPER.peach) + trees.join('') + drawGround('#d3b25f') + drawGrass('#a5823a');
}

export function drawBeach(): string {
  const pebbles = mapRange(9, (index) =>
    cutEllipse(((index * 137) % 350) + 8, 418 + (index % 3) * 11, 4 + (index % 2) * 2, 3),
  );
  const sea = drawWaves(296, PAPER.water, 3, 26) + drawWaves(338, PAPER.white, 4, 36);
  return drawSky(PAPER.sky) + sea + drawGround(PAPER.sand) + drawPieces(pebbles, PAPER.cream);
}

export function drawDusk(): string {
  return drawSky(PAPER.peach) + drawGround(PAPER.mauve);
}

export function drawNight(): string {
  return drawSky(PAPER.night) + drawStars() + drawHills(PAPER.plum) + drawGround(PAPER.violet) + drawGrass(PAPER.plum);
}

export function drawSnowfield(): string {
  const flakes = scatterMarks(60, 340, (point, size) => cutEllipse(...point, 1.8 * size, 1.8 * size, PAPER.white));
  return drawSky('#b4c2cb') + drawHills('#d9e0e0') + flakes + drawGround(PAPER.white);
}

export function drawLake(skyColor: string = PAPER.peach): string {
  const ripples = mapRange(12, (index) => cutLeaf([((index * 137) % 340) - 20, 300 + index * 12], 62, 2.6, 0));
  return [
    drawSky(skyColor),
    drawCutPath('M-10 268Q90 252 190 270Q290 258 370 266L370 300L-10 300', PAPER.celadon),
    drawCutPath('M-10 284L370 284L370 460L-10 460', PAPER.water),
    drawPieces(ripples.map(convertToMark), PAPER.sky),
  ].join('');
}

export function drawPond(): string {
  return (
    drawLake(PAPER.cream) +
    placeFigure(createDiscFigure(), 312, 112, 0.7, { color: PAPER.pink }) +
    placeFigure(createCloudFigure(), 62, 132, 0.9) +
    drawCutPath('M-10 296L124 300Q138 330 116 360Q130 410 96 460L-10 460', PAPER.moss) +
    placeFigure(createBulrushes(), 334, 440, 1.1) +
    placeFigure(createDaisyFigure(), 36, 400, 0.9)
  );
}

export function drawSunset(): string {
  const ridge = convertToMark(cutPath('M-10 386Q180 376 370 386L370 460L-10 460'));
  const grass = mapRange(30, (index) =>
    convertToMark(cutLeaf([index * 12.5, 388], 10 + ((index * 7) % 9), 3, -110 + ((index * 23) % 44))),
  );
  return [
    drawSky('#d9734a'),
    drawPieces([cutEllipse(180, 300, 236, 236)], '#eb9a52'),
    drawPieces([cutEllipse(180, 300, 168, 168)], PAPER.yellow),
    drawPieces([ridge, ...grass]),
  ].join('');
}

export function drawRoom(): string {
  const stripes = mapRange(8, (index) =>
    convertToMark(cutPath(`M${index * 48} -5L${index * 48 + 22} -5L${index * 48 + 22} 360L${index * 48} 360`)),
  );
  return [
    drawSky(PAPER.peach),
    drawPieces(stripes, '#fcf7ea40'),
    drawCutPath('M-10 338L370 338L370 360L-10 360', PAPER.white),
    drawCutPath('M-10 352L370 352L370 460L-10 460', PAPER.brown),
    drawPieces([cutEllipse(180, 394, 168, 32, PAPER.pine), cutEllipse(180, 393, 150, 25, PAPER.celadon)]),
  ].join('');
}

/** Draws a leafy branch that enters from the right edge at height y. */
export function drawBranch(y: number, leafColor: string = PAPER.moss): string {
  const leaves = mapRange(9, (index) =>
    cutLeaf(
      [150 + index * 26, y + 2 - index * 2],
      42,
      22,
      index % 3 === 2 ? 128 : -150 + (index % 3) * 46,
      index % 2 ? PAPER.pine : leafColor,
    ),
  );
  return drawPieces([
    ...leaves,
    cutPath(`M140 ${y}Q260 ${y - 8} 370 ${y - 26}L370 ${y - 10}Q260 ${y + 2} 140 ${y + 4}`, PAPER.brown),
  ]);
}
