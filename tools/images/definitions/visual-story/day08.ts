import { drawNight, drawSunset, GROUND_Y } from '../../illustration/cutPaper/backdrops';
import { createBear, createBird, createFox, createHeron } from '../../illustration/cutPaper/characters';
import { defineCollage, drawCutPath, placeFigure } from '../../illustration/cutPaper/drawing';
import { createPearFigure } from '../../illustration/cutPaper/nature';
import { createSilhouette, PAPER } from '../../illustration/cutPaper/pieces';

function drawProcession(): string[] {
  return [
    drawSunset(),
    placeFigure(createSilhouette(createBear({ armAngles: [125, 50] })), 62, GROUND_Y, 0.74),
    placeFigure(createSilhouette(createHeron()), 152, GROUND_Y - 2, 0.98),
    placeFigure(createSilhouette(createFox()), 236, GROUND_Y - 2, 0.68),
    placeFigure(createSilhouette(createBird({ hasRaisedWings: true })), 292, 268, 0.6, { rotation: -10 }),
  ];
}

function drawPearOffering(isHeldOut: boolean): string[] {
  const bear = createBear({ armAngles: [100, isHeldOut ? -4 : 130] });
  return [
    drawSunset(),
    placeFigure(createSilhouette(bear), 148, GROUND_Y, 1.35),
    placeFigure(createSilhouette(createPearFigure()), isHeldOut ? 262 : 156, isHeldOut ? 240 : 300, 1.35),
  ];
}

function drawTentShadow(): string[] {
  const color = '#7a4a26';
  return [
    drawNight(),
    drawCutPath('M2 404C10 -50 350 -50 358 404', PAPER.ochre),
    drawCutPath('M26 404C40 -34 320 -34 334 404', PAPER.yellow),
    placeFigure(createSilhouette(createHeron({ gazeAngle: 14 }), color), 176, 396, 1.32),
    placeFigure(createSilhouette(createBear({ armAngles: [215, -30] }), color), 176, 396, 1),
    placeFigure(createSilhouette(createFox(), color), 150, 396, 1.05),
    placeFigure(createBird({ mood: 'surprised', gazeAngle: -40, hasRaisedWings: true }), 304, 440, 0.85, {
      isFlipped: true,
    }),
  ];
}

export default [
  defineCollage('visual_story_08_procession', drawProcession),
  defineCollage('visual_story_08_held_close', () => drawPearOffering(false)),
  defineCollage('visual_story_08_held_out', () => drawPearOffering(true)),
  defineCollage('visual_story_08_tent', drawTentShadow),
];
