import {
  drawGrass,
  drawGround,
  drawHills,
  drawRain,
  drawSky,
  drawSnowfield,
} from '../../illustration/cutPaper/backdrops';
import { createHouseFigure, createKiteFigure, createUmbrellaFigure } from '../../illustration/cutPaper/belongings';
import { createBear, createBird, createFox } from '../../illustration/cutPaper/characters';
import { defineCollage, drawCutPath, placeFigure } from '../../illustration/cutPaper/drawing';
import { createCloudFigure, createPineTree } from '../../illustration/cutPaper/nature';
import { PAPER } from '../../illustration/cutPaper/pieces';

function drawLostKite(): string[] {
  return [
    drawSnowfield(),
    placeFigure(createPineTree(), 170, 358, 0.8, { color: PAPER.grey }),
    placeFigure(createPineTree(), 282, 376, 2.1, { color: '#71868c' }),
    placeFigure(createKiteFigure(), 268, 112, 1, { rotation: 24 }),
    placeFigure(createBird({ mood: 'worried', gazeAngle: 30 }), 70, 412, 0.95, { isFlipped: true }),
  ];
}

function drawUnclaimedUmbrella(color: string): string[] {
  return [
    drawSky('#8fa3ad'),
    drawHills('#748a94'),
    drawGround('#c5cfcc'),
    drawRain(),
    placeFigure(createCloudFigure(), 290, 70, 1.5, { color: '#d9e0e0' }),
    placeFigure(createUmbrellaFigure(), 170, 256, 1.7, { color }),
    placeFigure(createBird({ gazeAngle: -60 }), 66, 410, 1.2),
    placeFigure(createFox({ gazeAngle: -60 }), 280, 410, 0.98, { isFlipped: true }),
  ];
}

function drawThreeHouses(): string[] {
  return [
    drawSky(PAPER.cream),
    drawCutPath('M-10 210Q170 90 370 200L370 460L-10 460', PAPER.celadon),
    placeFigure(createHouseFigure(), 180, 166, 0.95, { color: PAPER.ochre }),
    drawCutPath('M-10 262Q100 240 180 272Q270 240 370 258L370 460L-10 460', PAPER.grass),
    placeFigure(createHouseFigure(), 72, 282, 1.25, { color: PAPER.red }),
    placeFigure(createHouseFigure(), 296, 270, 0.65, { color: PAPER.blue }),
    drawGround(PAPER.moss),
    drawGrass(PAPER.pine),
    placeFigure(createBear({ mood: 'happy' }), 190, 432, 0.8),
  ];
}

export default [
  defineCollage('visual_story_05_kite', drawLostKite),
  defineCollage('visual_story_05_red', () => drawUnclaimedUmbrella(PAPER.red)),
  defineCollage('visual_story_05_yellow', () => drawUnclaimedUmbrella(PAPER.ochre)),
  defineCollage('visual_story_05_houses', drawThreeHouses),
];
