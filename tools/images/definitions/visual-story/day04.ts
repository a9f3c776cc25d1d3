import { drawRoom } from '../../illustration/cutPaper/backdrops';
import { cutBear, cutBird, cutFox } from '../../illustration/cutPaper/characters';
import { defineCollage } from '../../illustration/cutPaper/defineCollage';
import { drawCutPath, drawPieces } from '../../illustration/cutPaper/drawPieces';
import { placeFigure } from '../../illustration/cutPaper/figure';
import { cutCloud, cutDaisy, cutFern, cutPearCore, cutPineTree } from '../../illustration/cutPaper/nature';
import { cutBowl } from '../../illustration/cutPaper/objects';
import { PAPER } from '../../illustration/cutPaper/palette';
import { cutPath } from '../../illustration/cutPaper/pieces';
import { drawSky } from '../../illustration/cutPaper/scenery';
import { mapRange } from '../../mapRange';

function drawHilltop(): string[] {
  return [
    drawSky(PAPER.cream),
    placeFigure(cutCloud(), { x: 70, y: 130 }),
    drawCutPath('M-10 300Q60 250 170 320L170 460L-10 460', PAPER.celadon),
    drawCutPath('M-10 416L110 412C190 400 180 136 264 132C320 130 340 190 370 230L370 460L-10 460', PAPER.grass),
    placeFigure(cutDaisy(), { x: 226, y: 300, scale: 0.6 }),
    placeFigure(cutDaisy(), { x: 316, y: 262, scale: 0.55 }),
    placeFigure(cutFern(), { x: 300, y: 420, scale: 0.9, color: PAPER.moss }),
    placeFigure(cutBird(), { x: 264, y: 137, scale: 0.85, isFlipped: true }),
    placeFigure(cutBear({ gazeAngle: -45 }), { x: 62, y: 428, scale: 0.8 }),
  ];
}

function drawFlight(birdY: number): string[] {
  return [
    drawSky(PAPER.sky),
    placeFigure(cutCloud(), { x: 56, y: 220, scale: 1.1 }),
    placeFigure(cutCloud(), { x: 312, y: 268, scale: 0.9 }),
    ...mapRange(8, (index) =>
      placeFigure(cutPineTree(), { x: index * 52, y: 502 - Math.abs(index - 3.5) * 11, scale: 0.66 }),
    ),
    placeFigure(cutBird({ hasRaisedWings: true }), { x: 180, y: birdY, scale: 1.1 }),
  ];
}

function drawFoxLeavingFrame(): string[] {
  return [
    drawRoom(),
    drawCutPath('M60 230L60 120Q120 50 180 120L180 230', PAPER.white),
    drawPieces(
      [cutPath('M69 221L69 124Q90 98 116 95L116 221'), cutPath('M124 221L124 95Q150 98 171 124L171 221')],
      PAPER.sky,
    ),
    placeFigure(cutBowl(), { x: 120, y: 398, scale: 1.7 }),
    placeFigure(cutPearCore(), { x: 196, y: 392, scale: 0.9, rotation: 84 }),
    placeFigure(cutFox({ pose: 'leaping' }), { x: 384, y: 400, scale: 1.6 }),
  ];
}

export default [
  defineCollage('visual_story_04_hilltop', drawHilltop),
  defineCollage('visual_story_04_high', () => drawFlight(126)),
  defineCollage('visual_story_04_low', () => drawFlight(378)),
  defineCollage('visual_story_04_getaway', drawFoxLeavingFrame),
];
