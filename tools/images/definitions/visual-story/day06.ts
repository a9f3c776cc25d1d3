import { drawBeach, drawDusk, drawNight } from '../../illustration/cutPaper/backdrops';
import { cutBear, cutBird, cutFox, cutHeron } from '../../illustration/cutPaper/characters';
import { defineCollage } from '../../illustration/cutPaper/defineCollage';
import { placeFigure } from '../../illustration/cutPaper/figure';
import { cutCloud, cutDaisy, cutDisc, cutPear } from '../../illustration/cutPaper/nature';
import { cutLog } from '../../illustration/cutPaper/objects';
import { PAPER } from '../../illustration/cutPaper/palette';
import { drawBranch } from '../../illustration/cutPaper/scenery';

function drawBearReachingForPear(): string[] {
  return [
    drawDusk(),
    drawBranch(94),
    placeFigure(cutPear(), { x: 236, y: 158, scale: 1.35 }),
    placeFigure(cutDaisy(), { x: 300, y: 410, scale: 1.2 }),
    placeFigure(cutBear({ gazeAngle: -50, armAngles: [130, -58] }), { x: 136, y: 410, scale: 1.55 }),
  ];
}

function drawBearAndBirdOnLog(birdX: number): string[] {
  return [
    drawNight(),
    placeFigure(cutDisc(), { x: 214, y: 110, scale: 1.1, color: PAPER.cream }),
    placeFigure(cutLog(), { x: 180, y: 406, scale: 1.06 }),
    placeFigure(cutBear({ gazeAngle: 30 }), { x: 76, y: 374, scale: 0.95 }),
    placeFigure(cutBird({ gazeAngle: -30 }), { x: birdX, y: 373, scale: 0.8, isFlipped: true }),
  ];
}

function drawFoxApartFromGroup(): string[] {
  return [
    drawBeach(),
    placeFigure(cutCloud(), { x: 240, y: 110, scale: 1.2 }),
    placeFigure(cutHeron({ gazeAngle: 16 }), { x: 104, y: 384, scale: 0.98 }),
    placeFigure(cutBear({ mood: 'happy' }), { x: 56, y: 396, scale: 0.76 }),
    placeFigure(cutBird(), { x: 112, y: 406, scale: 0.62 }),
    placeFigure(cutFox(), { x: 306, y: 392, scale: 0.62, isFlipped: true }),
  ];
}

export default [
  defineCollage('visual_story_06_reach', drawBearReachingForPear),
  defineCollage('visual_story_06_near', () => drawBearAndBirdOnLog(150)),
  defineCollage('visual_story_06_far', () => drawBearAndBirdOnLog(312)),
  defineCollage('visual_story_06_outsider', drawFoxApartFromGroup),
];
