import { drawAutumnField, drawNight } from '../../illustration/cutPaper/backdrops';
import { cutBear, cutBird, cutFox } from '../../illustration/cutPaper/characters';
import { defineCollage } from '../../illustration/cutPaper/defineCollage';
import { drawPieces } from '../../illustration/cutPaper/drawPieces';
import { placeFigure } from '../../illustration/cutPaper/figure';
import { cutDaisy, cutDisc } from '../../illustration/cutPaper/nature';
import { PAPER } from '../../illustration/cutPaper/palette';
import { convertToMark, cutCircle, cutLeaf, cutPath, type Piece } from '../../illustration/cutPaper/pieces';
import { drawGrass, drawGround, drawHills, drawSky } from '../../illustration/cutPaper/scenery';
import { getPointAtAngle } from '../../illustration/points';
import { mapRange } from '../../mapRange';
import { createRandom } from '../../random';

function drawToweringBear(): string[] {
  return [
    drawAutumnField(),
    placeFigure(cutBear({ gazeAngle: 55 }), { x: 80, y: 412, scale: 2.4 }),
    placeFigure(cutDaisy(), { x: 326, y: 408, scale: 1.3 }),
    placeFigure(cutBird({ gazeAngle: -65 }), { x: 268, y: 412, scale: 0.55, isFlipped: true }),
  ];
}

function drawBirdFacingFox(birdScale: number): string[] {
  return [
    drawNight(),
    placeFigure(cutDisc(), { x: 290, y: 84, scale: 0.8, color: PAPER.cream }),
    placeFigure(cutFox(), { x: 276, y: 400, scale: 1.05, isFlipped: true }),
    placeFigure(cutBird(), { x: 96, y: 400, scale: birdScale }),
  ];
}

/** Cut at its full size, because scaling cutPear would enlarge its facets and its texture. */
function cutGiantPear(): Piece[] {
  const random = createRandom(4);
  const freckles = mapRange(46, () => {
    const center = getPointAtAngle([222, 306], 76 * Math.sqrt(random()), random(0, 360));
    return cutCircle(center, random(0.8, 1.8), '#5d8149b0');
  });
  const blush = cutPath('M262 214C326 262 336 372 232 388C292 352 296 280 262 214', '#e2a02f90');
  const highlight = cutPath('M122 306Q120 256 156 226Q134 266 122 306', '#ffffff70');
  return [
    cutPath('M202 126Q202 88 216 62L228 68Q214 92 216 126', PAPER.brown),
    cutLeaf([218, 92], { length: 110, width: 56, angle: -22 }, PAPER.pine),
    convertToMark(cutLeaf([222, 90], { length: 92, width: 3, angle: -22 }, PAPER.grass)),
    cutPath(
      'M210 392C70 398 76 264 133 219C159 190 152 117 210 117C268 117 261 190 287 219C344 264 350 398 210 392',
      PAPER.lime,
    ),
    ...[blush, highlight, ...freckles].map(convertToMark),
  ];
}

function drawGiantPear(): string[] {
  return [
    drawSky(PAPER.pink),
    drawHills(PAPER.peach),
    drawGround(PAPER.pine),
    drawGrass(PAPER.moss),
    drawPieces(cutGiantPear()),
    placeFigure(cutBear({ mood: 'surprised', gazeAngle: -50, armAngles: [130, -30] }), { x: 52, y: 398, scale: 0.46 }),
  ];
}

export default [
  defineCollage('visual_story_03_big_bear', drawToweringBear),
  defineCollage('visual_story_03_small_bird', () => drawBirdFacingFox(0.6)),
  defineCollage('visual_story_03_large_bird', () => drawBirdFacingFox(3.2)),
  defineCollage('visual_story_03_pear', drawGiantPear),
];
