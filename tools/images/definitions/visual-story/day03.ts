import {
  drawAutumnField,
  drawGrass,
  drawGround,
  drawHills,
  drawNight,
  drawSky,
} from '../../illustration/cutPaper/backdrops';
import { createBear, createBird, createFox } from '../../illustration/cutPaper/characters';
import { defineCollage, placeFigure } from '../../illustration/cutPaper/drawing';
import { createDaisyFigure, createDiscFigure, createPearFigure } from '../../illustration/cutPaper/nature';
import { PAPER } from '../../illustration/cutPaper/pieces';

function drawToweringBear(): string[] {
  return [
    drawAutumnField(),
    placeFigure(createBear({ gazeAngle: 55 }), 80, 412, 2.4),
    placeFigure(createDaisyFigure(), 326, 408, 1.3),
    placeFigure(createBird({ gazeAngle: -65 }), 268, 412, 0.55, { isFlipped: true }),
  ];
}

function drawEncounter(birdScale: number): string[] {
  return [
    drawNight(),
    placeFigure(createDiscFigure(), 290, 84, 0.8, { color: PAPER.cream }),
    placeFigure(createFox(), 276, 400, 1.05, { isFlipped: true }),
    placeFigure(createBird(), 96, 400, birdScale),
  ];
}

function drawGiantPear(): string[] {
  return [
    drawSky(PAPER.pink),
    drawHills(PAPER.peach),
    drawGround(PAPER.pine),
    drawGrass(PAPER.moss),
    placeFigure(createPearFigure(), 210, 392, 6.4),
    placeFigure(createBear({ mood: 'surprised', gazeAngle: -50, armAngles: [130, -30] }), 52, 398, 0.46),
  ];
}

export default [
  defineCollage('visual_story_03_big_bear', drawToweringBear),
  defineCollage('visual_story_03_small_bird', () => drawEncounter(0.6)),
  defineCollage('visual_story_03_large_bird', () => drawEncounter(3.2)),
  defineCollage('visual_story_03_pear', drawGiantPear),
];
