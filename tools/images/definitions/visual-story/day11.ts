import { drawAutumnField, drawPond, drawRoom } from '../../illustration/cutPaper/backdrops';
import { cutBear, cutBird, cutFox } from '../../illustration/cutPaper/characters';
import { defineCollage } from '../../illustration/cutPaper/defineCollage';
import { drawPieces } from '../../illustration/cutPaper/drawPieces';
import { placeFigure } from '../../illustration/cutPaper/figure';
import { cutLooseLeaf, cutPear, cutSplash } from '../../illustration/cutPaper/nature';
import { cutBowl } from '../../illustration/cutPaper/objects';
import { PAPER } from '../../illustration/cutPaper/palette';
import { cutEllipse } from '../../illustration/cutPaper/pieces';
import { drawBranch } from '../../illustration/cutPaper/scenery';
import { clipBelow } from '../../illustration/cutPaper/viewport';
import { drawStroke } from '../../illustration/svg';

function drawFallingPear(): string[] {
  return [
    drawAutumnField(),
    drawBranch(52),
    drawStroke('M188 74v26M200 66v26M212 76v22', { color: PAPER.brown, width: 1.4 }),
    placeFigure(cutPear(), { x: 198, y: 168, scale: 1.25, rotation: 8 }),
    placeFigure(cutBear({ mood: 'asleep', armAngles: [60, 100] }), { x: 198, y: 408, scale: 1.15 }),
    placeFigure(cutBird({ mood: 'surprised', gazeAngle: -55, hasRaisedWings: true }), { x: 62, y: 412, scale: 0.85 }),
  ];
}

function drawFoxOnBank(): string[] {
  return [drawPond(), placeFigure(cutFox({ gazeAngle: 55 }), { x: 84, y: 308, scale: 1.05 })];
}

function drawLeapingFox(): string[] {
  return [
    drawPond(),
    placeFigure(cutFox({ mood: 'happy', pose: 'leaping' }), { x: 190, y: 232, scale: 1.05, rotation: 12 }),
  ];
}

function drawRipple(): string {
  return drawPieces([cutEllipse([226, 354], [98, 17], PAPER.sky), cutEllipse([226, 353], [86, 11], PAPER.water)]);
}

function drawDivingFox(): string[] {
  const fox = placeFigure(cutFox({ pose: 'leaping' }), { x: 172, y: 364, scale: 1.25, rotation: 84 });
  return [
    drawPond(),
    drawRipple(),
    placeFigure(cutSplash(), { x: 228, y: 354, scale: 1.75 }),
    clipBelow(fox, 352),
    placeFigure(cutSplash(), { x: 228, y: 364, scale: 0.62, color: PAPER.sky }),
  ];
}

function drawSwimmingFox(): string[] {
  const fox = placeFigure(cutFox({ mood: 'worried', gazeAngle: 170 }), { x: 220, y: 404, scale: 1.05 });
  return [
    drawPond(),
    drawRipple(),
    clipBelow(fox, 354),
    placeFigure(cutLooseLeaf(), { x: 250, y: 297, scale: 0.9, color: PAPER.moss, rotation: -10 }),
  ];
}

function drawFallenBowls(): string[] {
  return [
    drawRoom(),
    placeFigure(cutBear({ mood: 'worried', gazeAngle: 45, armAngles: [112, -18] }), { x: 124, y: 396, scale: 1.16 }),
    placeFigure(cutBowl(), { x: 130, y: 168, scale: 1.3, color: PAPER.ochre, rotation: 190 }),
    placeFigure(cutBird({ mood: 'happy', hasRaisedWings: true }), { x: 278, y: 398, scale: 0.85 }),
    placeFigure(cutBowl(), { x: 278, y: 406, scale: 1.25, color: PAPER.water }),
    placeFigure(cutBowl(), { x: 196, y: 400, scale: 1.05, rotation: 180 }),
    placeFigure(cutBowl(), { x: 34, y: 418, scale: 1.05, color: PAPER.ochre, rotation: 48 }),
    placeFigure(cutBowl(), { x: 336, y: 434, scale: 1.05, color: PAPER.pine, rotation: -50 }),
  ];
}

export default [
  defineCollage('visual_story_11_pear', drawFallingPear),
  defineCollage('visual_story_11_before', drawFoxOnBank),
  defineCollage('visual_story_11_leap', drawLeapingFox),
  defineCollage('visual_story_11_splash', drawDivingFox),
  defineCollage('visual_story_11_after', drawSwimmingFox),
  defineCollage('visual_story_11_bowls', drawFallenBowls),
];
