import { drawRoom, drawSky } from '../../illustration/cutPaper/backdrops';
import { createBowlFigure } from '../../illustration/cutPaper/belongings';
import { createBear, createBird, createFox } from '../../illustration/cutPaper/characters';
import { defineCollage, drawCutPath, drawPieces, placeFigure } from '../../illustration/cutPaper/drawing';
import {
  createCloudFigure,
  createDaisyFigure,
  createFernFigure,
  createPearCore,
  createPineTree,
} from '../../illustration/cutPaper/nature';
import { cutPath, PAPER } from '../../illustration/cutPaper/pieces';
import { mapRange } from '../../mapRange';

function drawHilltop(): string[] {
  return [
    drawSky(PAPER.cream),
    placeFigure(createCloudFigure(), 70, 130, 1),
    drawCutPath('M-10 300Q60 250 170 320L170 460L-10 460', PAPER.celadon),
    drawCutPath('M-10 416L110 412C190 400 180 136 264 132C320 130 340 190 370 230L370 460L-10 460', PAPER.grass),
    placeFigure(createDaisyFigure(), 226, 300, 0.6),
    placeFigure(createDaisyFigure(), 316, 262, 0.55),
    placeFigure(createFernFigure(), 300, 420, 0.9, { color: PAPER.moss }),
    placeFigure(createBird(), 264, 137, 0.85, { isFlipped: true }),
    placeFigure(createBear({ gazeAngle: -45 }), 62, 428, 0.8),
  ];
}

function drawFlight(birdY: number): string[] {
  return [
    drawSky(PAPER.sky),
    placeFigure(createCloudFigure(), 56, 220, 1.1),
    placeFigure(createCloudFigure(), 312, 268, 0.9),
    ...mapRange(8, (index) => placeFigure(createPineTree(), index * 52, 502 - Math.abs(index - 3.5) * 11, 0.66)),
    placeFigure(createBird({ hasRaisedWings: true }), 180, birdY, 1.1),
  ];
}

function drawGetaway(): string[] {
  return [
    drawRoom(),
    drawCutPath('M60 230L60 120Q120 50 180 120L180 230', PAPER.white),
    drawPieces(
      [cutPath('M69 221L69 124Q90 98 116 95L116 221'), cutPath('M124 221L124 95Q150 98 171 124L171 221')],
      PAPER.sky,
    ),
    placeFigure(createBowlFigure(), 120, 398, 1.7),
    placeFigure(createPearCore(), 196, 392, 0.9, { rotation: 84 }),
    placeFigure(createFox({ pose: 'leaping' }), 384, 400, 1.6),
  ];
}

export default [
  defineCollage('visual_story_04_hilltop', drawHilltop),
  defineCollage('visual_story_04_high', () => drawFlight(126)),
  defineCollage('visual_story_04_low', () => drawFlight(378)),
  defineCollage('visual_story_04_getaway', drawGetaway),
];
