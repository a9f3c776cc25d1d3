import { drawAutumnField, drawBranch, drawPond, drawRoom } from '../../illustration/cutPaper/backdrops';
import { createBowlFigure } from '../../illustration/cutPaper/belongings';
import { createBear, createBird, createFox } from '../../illustration/cutPaper/characters';
import { defineCollage, drawPieces, drawThread, placeFigure } from '../../illustration/cutPaper/drawing';
import { createLeafFigure, createPearFigure, createSplash } from '../../illustration/cutPaper/nature';
import { drawViewport } from '../../illustration/cutPaper/panels';
import { cutEllipse, PAPER } from '../../illustration/cutPaper/pieces';

function drawFallingPear(): string[] {
  return [
    drawAutumnField(),
    drawBranch(52),
    drawThread('M188 74v26M200 66v26M212 76v22', PAPER.brown, 1.4),
    placeFigure(createPearFigure(), 198, 168, 1.25, { rotation: 8 }),
    placeFigure(createBear({ mood: 'asleep', armAngles: [60, 100] }), 198, 408, 1.15),
    placeFigure(createBird({ mood: 'surprised', gazeAngle: -55, hasRaisedWings: true }), 62, 412, 0.85),
  ];
}

function drawRunUp(): string[] {
  return [drawPond(), placeFigure(createFox({ gazeAngle: 55 }), 84, 308, 1.05)];
}

function drawLeap(): string[] {
  return [drawPond(), placeFigure(createFox({ mood: 'happy', pose: 'leaping' }), 190, 232, 1.05, { rotation: 12 })];
}

function drawRipple(): string {
  return drawPieces([cutEllipse(226, 354, 98, 17, PAPER.sky), cutEllipse(226, 353, 86, 11, PAPER.water)]);
}

function drawImpact(): string[] {
  const fox = placeFigure(createFox({ pose: 'leaping' }), 172, 364, 1.25, { rotation: 84 });
  return [
    drawPond(),
    drawRipple(),
    placeFigure(createSplash(), 228, 354, 1.75),
    drawViewport([0, 0, 360, 352], [0, 0, 360, 352], [fox]),
    placeFigure(createSplash(), 228, 364, 0.62, { color: PAPER.sky }),
  ];
}

function drawAftermath(): string[] {
  const fox = placeFigure(createFox({ mood: 'worried', gazeAngle: 170 }), 220, 404, 1.05);
  return [
    drawPond(),
    drawRipple(),
    drawViewport([0, 0, 360, 354], [0, 0, 360, 354], [fox]),
    placeFigure(createLeafFigure(), 250, 303, 0.9, { color: PAPER.moss, rotation: -10 }),
  ];
}

function drawFallenBowls(): string[] {
  return [
    drawRoom(),
    placeFigure(createBear({ mood: 'worried', gazeAngle: 45, armAngles: [112, -18] }), 124, 396, 1.16),
    placeFigure(createBowlFigure(), 130, 168, 1.3, { color: PAPER.ochre, rotation: 190 }),
    placeFigure(createBird({ mood: 'happy', hasRaisedWings: true }), 278, 398, 0.85),
    placeFigure(createBowlFigure(), 278, 406, 1.25, { color: PAPER.water }),
    placeFigure(createBowlFigure(), 196, 400, 1.05, { rotation: 180 }),
    placeFigure(createBowlFigure(), 34, 418, 1.05, { color: PAPER.ochre, rotation: 48 }),
    placeFigure(createBowlFigure(), 336, 434, 1.05, { color: PAPER.pine, rotation: -50 }),
  ];
}

export default [
  defineCollage('visual_story_11_pear', drawFallingPear),
  defineCollage('visual_story_11_before', drawRunUp),
  defineCollage('visual_story_11_leap', drawLeap),
  defineCollage('visual_story_11_splash', drawImpact),
  defineCollage('visual_story_11_after', drawAftermath),
  defineCollage('visual_story_11_bowls', drawFallenBowls),
];
