import { drawBeach, drawDusk, drawGround, drawSky } from '../../illustration/cutPaper/backdrops';
import { createKiteFigure } from '../../illustration/cutPaper/belongings';
import { createBear, createBird, createFox, createHeron } from '../../illustration/cutPaper/characters';
import { defineCollage, drawCutPath, placeFigure } from '../../illustration/cutPaper/drawing';
import { createLeafFigure, createPearFigure, createRoundTree } from '../../illustration/cutPaper/nature';
import { PAPER } from '../../illustration/cutPaper/pieces';

function drawDistantKite(): string[] {
  return [
    drawBeach(),
    placeFigure(createKiteFigure(), 316, 44, 0.4, { rotation: 24, color: PAPER.white }),
    placeFigure(createHeron({ gazeAngle: -36 }), 150, 384, 1.1),
    placeFigure(createBear({ gazeAngle: -45 }), 72, 410, 0.95, { rotation: -4 }),
    placeFigure(createFox({ gazeAngle: -70 }), 236, 422, 0.95),
    placeFigure(createBird({ gazeAngle: -70 }), 322, 436, 0.62, { rotation: -14 }),
  ];
}

function drawTemptation(gazeAngle: number): string[] {
  return [
    drawSky(PAPER.celadon),
    drawGround(PAPER.moss),
    drawCutPath('M216 116Q300 112 370 96L370 110Q300 122 216 120', PAPER.brown),
    placeFigure(createBird({ mood: 'asleep' }), 280, 113, 1, { isFlipped: true }),
    placeFigure(createFox({ gazeAngle, eyeRadius: 8 }), -6, 530, 3.8),
    placeFigure(createPearFigure(), 270, 424, 1.9),
  ];
}

function drawOffstageSurprise(): string[] {
  return [
    drawDusk(),
    placeFigure(createRoundTree(), 24, 366, 1.8, { color: PAPER.terracotta }),
    placeFigure(createBear({ mood: 'surprised' }), 134, 404, 1.1),
    placeFigure(createBird({ mood: 'happy', hasRaisedWings: true }), 264, 412, 0.95),
    placeFigure(createLeafFigure(), 326, 220, 0.6, { rotation: 200 }),
    placeFigure(createLeafFigure(), 290, 160, 0.5, { rotation: 150 }),
  ];
}

export default [
  defineCollage('visual_story_10_kite', drawDistantKite),
  defineCollage('visual_story_10_at_pear', () => drawTemptation(58)),
  defineCollage('visual_story_10_at_bird', () => drawTemptation(-52)),
  defineCollage('visual_story_10_offstage', drawOffstageSurprise),
];
