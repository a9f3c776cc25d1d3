import { drawGround, drawRain, drawSky, drawStars, drawWaves } from '../../illustration/cutPaper/backdrops';
import { createBoatFigure, createHouseFigure, createUmbrellaFigure } from '../../illustration/cutPaper/belongings';
import { createBear, createBird, createFox } from '../../illustration/cutPaper/characters';
import { defineCollage, drawCutPath, placeFigure } from '../../illustration/cutPaper/drawing';
import { createCloudFigure, createPineTree, createPointedRock } from '../../illustration/cutPaper/nature';
import { PAPER } from '../../illustration/cutPaper/pieces';

/** Each step from 1 to 3 adds one change: a smaller bird, leaning trees, then the fox. */
function drawWalkHome(step: number): string[] {
  const birdScale = step >= 1 ? 0.62 : 1.4;
  const lean = step >= 2 ? 13 : 0;
  return [
    drawSky(PAPER.plum),
    drawStars(),
    drawCutPath('M-10 290Q200 150 370 270L370 460L-10 460', PAPER.violet),
    drawCutPath('M196 214Q150 270 186 310Q200 340 130 370L230 370Q246 330 206 296Q176 264 206 214', PAPER.mauve),
    placeFigure(createHouseFigure(), 200, 220, 0.48, { color: PAPER.red }),
    drawGround(PAPER.mauve),
    step >= 3 ? placeFigure(createFox({ mood: 'stern', gazeAngle: 30 }), 332, 384, 1.45, { isFlipped: true }) : '',
    placeFigure(createPineTree(), 20, 396, 2.2, { rotation: lean }),
    placeFigure(createPineTree(), 388, 436, 2.4, { rotation: -lean * 0.7 }),
    placeFigure(createBird({ gazeAngle: -40 }), 150, 424, birdScale),
  ];
}

function drawRescue(): string[] {
  return [
    drawSky('#66798c'),
    placeFigure(createCloudFigure(), 90, 76, 2, { color: PAPER.plum }),
    drawRain(),
    drawWaves(290, PAPER.sky, 34, 64),
    placeFigure(createPointedRock(), 300, 420, 2.3, { color: PAPER.plum }),
    placeFigure(createBird({ mood: 'worried', gazeAngle: 40, hasRaisedWings: true }), 304, 146, 0.7, {
      isFlipped: true,
    }),
    placeFigure(createUmbrellaFigure(), 130, 262, 0.95, { rotation: 38 }),
    placeFigure(createBear({ mood: 'stern', gazeAngle: -30, armAngles: [112, -26] }), 96, 368, 0.82, { rotation: -14 }),
    placeFigure(createBoatFigure(), 100, 378, 1.05, { rotation: -16 }),
    drawWaves(356, PAPER.water, 30, 70),
    drawWaves(398, PAPER.night, 34, 80),
  ];
}

export default [
  ...['plain', 'small', 'leaning', 'fox'].map((name, step) =>
    defineCollage(`visual_story_07_${name}`, () => drawWalkHome(step)),
  ),
  defineCollage('visual_story_07_rescue', drawRescue),
];
