import { drawGround, drawMeadow, drawSky, drawWaves } from '../../illustration/cutPaper/backdrops';
import { createBoatFigure } from '../../illustration/cutPaper/belongings';
import { createBear, createBird, createFox, createHeron } from '../../illustration/cutPaper/characters';
import { defineCollage, placeFigure } from '../../illustration/cutPaper/drawing';
import {
  createCloudFigure,
  createDaisyFigure,
  createDiscFigure,
  createPointedRock,
  createRoundRock,
} from '../../illustration/cutPaper/nature';
import { PAPER, type PaperFigure } from '../../illustration/cutPaper/pieces';

function drawCast(): string[] {
  return [
    drawMeadow(PAPER.sky),
    placeFigure(createDiscFigure(), 196, 78, 0.9),
    placeFigure(createCloudFigure(), 150, 106, 0.9),
    placeFigure(createHeron({ gazeAngle: 24 }), 292, 362, 1.2, { isFlipped: true }),
    placeFigure(createBear({ mood: 'happy', armAngles: [112, -48] }), 88, 380, 1.12),
    placeFigure(createFox({ gazeAngle: 20 }), 274, 428, 1, { isFlipped: true }),
    placeFigure(createBird({ gazeAngle: -20 }), 142, 436, 0.85),
    placeFigure(createDaisyFigure(), 28, 436, 0.8),
  ];
}

function drawValley(rock: PaperFigure): string[] {
  return [
    drawSky(PAPER.peach),
    placeFigure(createDiscFigure(), 190, 96, 0.8, { color: PAPER.white }),
    placeFigure(rock, 60, 370, 2.3, { color: PAPER.mauve }),
    placeFigure(rock, 310, 370, 2.6, { color: PAPER.mauve, isFlipped: true }),
    placeFigure(rock, 40, 380, 1.5, { rotation: 8 }),
    placeFigure(rock, 322, 380, 1.65, { rotation: -8 }),
    drawGround(PAPER.sand),
    placeFigure(createBird(), 178, 390, 1.05),
    placeFigure(rock, 50, 466, 1.1, { color: PAPER.plum, rotation: 10 }),
    placeFigure(rock, 240, 462, 0.5, { color: PAPER.violet }),
    placeFigure(rock, 316, 466, 1, { color: PAPER.plum, rotation: -10 }),
  ];
}

function drawChoppySea(): string[] {
  return [
    drawSky(PAPER.cream),
    placeFigure(createDiscFigure(), 276, 92, 1.2, { color: PAPER.pink }),
    placeFigure(createCloudFigure(), 84, 100, 1.2),
    placeFigure(createCloudFigure(), 316, 140, 0.8),
    drawWaves(246, PAPER.sky, 50, 66),
    placeFigure(createBear({ mood: 'asleep' }), 166, 336, 0.95),
    placeFigure(createBoatFigure(), 180, 350, 1.35),
    placeFigure(createBird({ mood: 'asleep' }), 262, 297, 0.62, { isFlipped: true }),
    drawWaves(314, PAPER.water, 40, 62),
    drawWaves(352, PAPER.pine, 50, 74),
    drawWaves(392, PAPER.night, 50, 84),
  ];
}

export default [
  defineCollage('visual_story_01_cast', drawCast),
  defineCollage('visual_story_01_round', () => drawValley(createRoundRock())),
  defineCollage('visual_story_01_pointed', () => drawValley(createPointedRock())),
  defineCollage('visual_story_01_sea', drawChoppySea),
];
