import { drawAutumnField, drawNight } from '../../illustration/cutPaper/backdrops';
import { cutBear, cutBird, cutFox } from '../../illustration/cutPaper/characters';
import { defineCollage } from '../../illustration/cutPaper/defineCollage';
import { placeFigure } from '../../illustration/cutPaper/figure';
import { cutDaisy, cutDisc, cutPear } from '../../illustration/cutPaper/nature';
import { PAPER } from '../../illustration/cutPaper/palette';
import { drawGrass, drawGround, drawHills, drawSky } from '../../illustration/cutPaper/scenery';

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

function drawGiantPear(): string[] {
  return [
    drawSky(PAPER.pink),
    drawHills(PAPER.peach),
    drawGround(PAPER.pine),
    drawGrass(PAPER.moss),
    placeFigure(cutPear(), { x: 210, y: 392, scale: 6.4 }),
    placeFigure(cutBear({ mood: 'surprised', gazeAngle: -50, armAngles: [130, -30] }), { x: 52, y: 398, scale: 0.46 }),
  ];
}

export default [
  defineCollage('visual_story_03_big_bear', drawToweringBear),
  defineCollage('visual_story_03_small_bird', () => drawBirdFacingFox(0.6)),
  defineCollage('visual_story_03_large_bird', () => drawBirdFacingFox(3.2)),
  defineCollage('visual_story_03_pear', drawGiantPear),
];
