import { drawNight, drawSunset, RIDGE_Y } from '../../illustration/cutPaper/backdrops';
import { cutBear, cutBird, cutFox, cutHeron } from '../../illustration/cutPaper/characters';
import { defineCollage } from '../../illustration/cutPaper/defineCollage';
import { drawCutPath } from '../../illustration/cutPaper/drawPieces';
import { createSilhouette, placeFigure } from '../../illustration/cutPaper/figure';
import { cutPear } from '../../illustration/cutPaper/nature';
import { PAPER } from '../../illustration/cutPaper/palette';

function drawProcession(): string[] {
  return [
    drawSunset(),
    placeFigure(createSilhouette(cutBear({ armAngles: [125, 50] })), { x: 62, y: RIDGE_Y, scale: 0.74 }),
    placeFigure(createSilhouette(cutHeron()), { x: 152, y: RIDGE_Y - 2, scale: 0.98 }),
    placeFigure(createSilhouette(cutFox()), { x: 236, y: RIDGE_Y - 2, scale: 0.68 }),
    placeFigure(createSilhouette(cutBird({ hasRaisedWings: true })), { x: 292, y: 268, scale: 0.6, rotation: -10 }),
  ];
}

function drawBearHoldingPear(isHeldOut: boolean): string[] {
  const bear = cutBear({ armAngles: [100, isHeldOut ? -4 : 130] });
  return [
    drawSunset(),
    placeFigure(createSilhouette(bear), { x: 148, y: RIDGE_Y, scale: 1.35 }),
    placeFigure(createSilhouette(cutPear()), { x: isHeldOut ? 262 : 156, y: isHeldOut ? 240 : 300, scale: 1.35 }),
  ];
}

function drawTentShadow(): string[] {
  const color = '#7a4a26';
  return [
    drawNight(),
    drawCutPath('M2 404C10 -50 350 -50 358 404', PAPER.ochre),
    drawCutPath('M26 404C40 -34 320 -34 334 404', PAPER.yellow),
    placeFigure(createSilhouette(cutHeron({ gazeAngle: 14 }), color), { x: 176, y: 396, scale: 1.32 }),
    placeFigure(createSilhouette(cutBear({ armAngles: [215, -30] }), color), { x: 176, y: 396 }),
    placeFigure(createSilhouette(cutFox(), color), { x: 150, y: 396, scale: 1.05 }),
    placeFigure(cutBird({ mood: 'surprised', gazeAngle: -40, hasRaisedWings: true }), {
      x: 304,
      y: 440,
      scale: 0.85,
      isFlipped: true,
    }),
  ];
}

export default [
  defineCollage('visual_story_08_procession', drawProcession),
  defineCollage('visual_story_08_held_close', () => drawBearHoldingPear(false)),
  defineCollage('visual_story_08_held_out', () => drawBearHoldingPear(true)),
  defineCollage('visual_story_08_tent', drawTentShadow),
];
