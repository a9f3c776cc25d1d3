import { mapRange } from '../../mapRange';
import { drawCutPath, drawPieces } from './drawPieces';
import { placeFigure } from './figure';
import { cutBulrushes, cutCloud, cutDaisy, cutDisc, cutRoundTree } from './nature';
import { PAPER } from './palette';
import { convertToMark, cutCircle, cutEllipse, cutLeaf, cutPath } from './pieces';
import { drawGrass, drawGround, drawHills, drawPointedWaves, drawSky, drawSnow, drawStars } from './scenery';

/** The y coordinate of the ridge that drawSunset draws. */
export const RIDGE_Y = 385;

export function drawMeadow(skyColor: string = PAPER.cream): string {
  return drawSky(skyColor) + drawHills(PAPER.celadon) + drawGround(PAPER.grass) + drawGrass(PAPER.moss);
}

export function drawAutumnField(): string {
  const trees = [
    { x: 36, y: 290 },
    { x: 292, y: 276 },
    { x: 330, y: 286 },
  ].map((position) => placeFigure(cutRoundTree(), { ...position, scale: 0.3, color: PAPER.terracotta }));
  return drawSky(PAPER.cream) + drawHills(PAPER.peach) + trees.join('') + drawGround('#d3b25f') + drawGrass('#a5823a');
}

export function drawBeach(): string {
  const pebbles = mapRange(9, (index) =>
    cutEllipse([((index * 137) % 350) + 8, 418 + (index % 3) * 11], [4 + (index % 2) * 2, 3]),
  );
  const sea =
    drawPointedWaves(PAPER.water, { crestY: 296, depth: 3, wavelength: 26 }) +
    drawPointedWaves(PAPER.white, { crestY: 338, depth: 4, wavelength: 36 });
  return drawSky(PAPER.sky) + sea + drawGround(PAPER.sand) + drawPieces(pebbles, PAPER.cream);
}

export function drawDusk(): string {
  return drawSky(PAPER.peach) + drawGround(PAPER.mauve);
}

export function drawNight(): string {
  return drawSky(PAPER.night) + drawStars() + drawHills(PAPER.plum) + drawGround(PAPER.violet) + drawGrass(PAPER.plum);
}

export function drawSnowfield(): string {
  return drawSky('#b4c2cb') + drawHills('#d9e0e0') + drawSnow() + drawGround(PAPER.white);
}

export function drawLake(skyColor: string = PAPER.peach): string {
  const ripples = mapRange(12, (index) =>
    cutLeaf([((index * 137) % 340) - 20, 300 + index * 12], { length: 62, width: 2.6, angle: 0 }),
  );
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
    placeFigure(cutDisc(), { x: 312, y: 112, scale: 0.7, color: PAPER.pink }) +
    placeFigure(cutCloud(), { x: 62, y: 132, scale: 0.9 }) +
    drawCutPath('M-10 296L124 300Q138 330 116 360Q130 410 96 460L-10 460', PAPER.moss) +
    placeFigure(cutBulrushes(), { x: 334, y: 440, scale: 1.1 }) +
    placeFigure(cutDaisy(), { x: 36, y: 400, scale: 0.9 })
  );
}

export function drawSunset(): string {
  const ridge = convertToMark(cutPath('M-10 386Q180 376 370 386L370 460L-10 460'));
  const grass = mapRange(30, (index) =>
    convertToMark(
      cutLeaf([index * 12.5, 388], { length: 10 + ((index * 7) % 9), width: 3, angle: -110 + ((index * 23) % 44) }),
    ),
  );
  return [
    drawSky('#d9734a'),
    drawPieces([cutCircle([180, 300], 236)], '#eb9a52'),
    drawPieces([cutCircle([180, 300], 168)], PAPER.yellow),
    drawPieces([ridge, ...grass]),
  ].join('');
}

export function drawRoom(): string {
  const stripes = mapRange(8, (index) => {
    const [left, right] = [index * 48, index * 48 + 22];
    return convertToMark(cutPath(`M${left} -5L${right} -5L${right} 360L${left} 360`));
  });
  return [
    drawSky(PAPER.peach),
    drawPieces(stripes, '#fcf7ea40'),
    drawCutPath('M-10 338L370 338L370 360L-10 360', PAPER.white),
    drawCutPath('M-10 352L370 352L370 460L-10 460', PAPER.brown),
    drawPieces([cutEllipse([180, 394], [168, 32], PAPER.pine), cutEllipse([180, 393], [150, 25], PAPER.celadon)]),
  ].join('');
}
