import { drawSnowfield } from '../../illustration/cutPaper/backdrops';
import { cutBear, cutBird, cutFox } from '../../illustration/cutPaper/characters';
import { defineCollage } from '../../illustration/cutPaper/defineCollage';
import { drawCutPath } from '../../illustration/cutPaper/drawPieces';
import { placeFigure } from '../../illustration/cutPaper/figure';
import { cutCloud, cutPineTree } from '../../illustration/cutPaper/nature';
import { cutHouse, cutKite, cutUmbrella } from '../../illustration/cutPaper/objects';
import { PAPER } from '../../illustration/cutPaper/palette';
import { drawGrass, drawGround, drawHills, drawRain, drawSky } from '../../illustration/cutPaper/scenery';

function drawLostKite(): string[] {
  return [
    drawSnowfield(),
    placeFigure(cutPineTree(), { x: 170, y: 358, scale: 0.8, color: PAPER.grey }),
    placeFigure(cutPineTree(), { x: 282, y: 376, scale: 2.1, color: '#71868c' }),
    placeFigure(cutKite(), { x: 268, y: 112, rotation: 24 }),
    placeFigure(cutBird({ mood: 'worried', gazeAngle: 30 }), { x: 70, y: 412, scale: 0.95, isFlipped: true }),
  ];
}

function drawFloatingUmbrella(color: string): string[] {
  return [
    drawSky('#8fa3ad'),
    drawHills('#748a94'),
    drawGround('#c5cfcc'),
    drawRain(),
    placeFigure(cutCloud(), { x: 290, y: 70, scale: 1.5, color: '#d9e0e0' }),
    placeFigure(cutUmbrella(), { x: 170, y: 256, scale: 1.7, color }),
    placeFigure(cutBird({ gazeAngle: -60 }), { x: 66, y: 410, scale: 1.2 }),
    placeFigure(cutFox({ gazeAngle: -60 }), { x: 280, y: 410, scale: 0.98, isFlipped: true }),
  ];
}

function drawThreeHouses(): string[] {
  return [
    drawSky(PAPER.cream),
    drawCutPath('M-10 210Q170 90 370 200L370 460L-10 460', PAPER.celadon),
    placeFigure(cutHouse(), { x: 180, y: 166, scale: 0.95, color: PAPER.ochre }),
    drawCutPath('M-10 262Q100 240 180 272Q270 240 370 258L370 460L-10 460', PAPER.grass),
    placeFigure(cutHouse(), { x: 72, y: 282, scale: 1.25, color: PAPER.red }),
    placeFigure(cutHouse(), { x: 296, y: 270, scale: 0.65, color: PAPER.blue }),
    drawGround(PAPER.moss),
    drawGrass(PAPER.pine),
    placeFigure(cutBear({ mood: 'happy' }), { x: 190, y: 432, scale: 0.8 }),
  ];
}

export default [
  defineCollage('visual_story_05_kite', drawLostKite),
  defineCollage('visual_story_05_red', () => drawFloatingUmbrella(PAPER.red)),
  defineCollage('visual_story_05_yellow', () => drawFloatingUmbrella(PAPER.ochre)),
  defineCollage('visual_story_05_houses', drawThreeHouses),
];
