import { drawBeach, drawBranch, drawDusk, drawNight } from '../../illustration/cutPaper/backdrops';
import { createLogFigure } from '../../illustration/cutPaper/belongings';
import { createBear, createBird, createFox, createHeron } from '../../illustration/cutPaper/characters';
import { defineCollage, placeFigure } from '../../illustration/cutPaper/drawing';
import {
  createCloudFigure,
  createDaisyFigure,
  createDiscFigure,
  createPearFigure,
} from '../../illustration/cutPaper/nature';
import { PAPER } from '../../illustration/cutPaper/pieces';

function drawNearMiss(): string[] {
  return [
    drawDusk(),
    drawBranch(94),
    placeFigure(createPearFigure(), 236, 158, 1.35),
    placeFigure(createDaisyFigure(), 300, 410, 1.2),
    placeFigure(createBear({ gazeAngle: -50, armAngles: [130, -58] }), 136, 410, 1.55),
  ];
}

function drawLogNeighbours(birdX: number): string[] {
  return [
    drawNight(),
    placeFigure(createDiscFigure(), 214, 110, 1.1, { color: PAPER.cream }),
    placeFigure(createLogFigure(), 180, 406, 1.06),
    placeFigure(createBear({ gazeAngle: 30 }), 76, 374, 0.95),
    placeFigure(createBird({ gazeAngle: -30 }), birdX, 373, 0.8, { isFlipped: true }),
  ];
}

function drawOutsider(): string[] {
  return [
    drawBeach(),
    placeFigure(createCloudFigure(), 240, 110, 1.2),
    placeFigure(createHeron({ gazeAngle: 16 }), 104, 384, 0.98),
    placeFigure(createBear({ mood: 'happy' }), 56, 396, 0.76),
    placeFigure(createBird(), 112, 406, 0.62),
    placeFigure(createFox(), 306, 392, 0.62, { isFlipped: true }),
  ];
}

export default [
  defineCollage('visual_story_06_reach', drawNearMiss),
  defineCollage('visual_story_06_near', () => drawLogNeighbours(150)),
  defineCollage('visual_story_06_far', () => drawLogNeighbours(312)),
  defineCollage('visual_story_06_outsider', drawOutsider),
];
