import { cutBear, cutBird, cutFox } from '../../illustration/cutPaper/characters';
import { defineCollage } from '../../illustration/cutPaper/defineCollage';
import { drawCutPath } from '../../illustration/cutPaper/drawPieces';
import { placeFigure } from '../../illustration/cutPaper/figure';
import { cutCloud, cutPineTree, cutPointedRock } from '../../illustration/cutPaper/nature';
import { cutBoat, cutHouse, cutUmbrella } from '../../illustration/cutPaper/objects';
import { PAPER } from '../../illustration/cutPaper/palette';
import { drawGround, drawPointedWaves, drawRain, drawSky, drawStars } from '../../illustration/cutPaper/scenery';

/** Each step from 1 to 3 adds one change: a smaller bird, leaning trees, then the fox. */
function drawWalkHome(step: number): string[] {
  const birdScale = step >= 1 ? 0.62 : 1.4;
  const lean = step >= 2 ? 13 : 0;
  return [
    drawSky(PAPER.plum),
    drawStars(),
    drawCutPath('M-10 290Q200 150 370 270L370 460L-10 460', PAPER.violet),
    drawCutPath('M196 214Q150 270 186 310Q200 340 130 370L230 370Q246 330 206 296Q176 264 206 214', PAPER.mauve),
    placeFigure(cutHouse(), { x: 200, y: 220, scale: 0.48, color: PAPER.red }),
    drawGround(PAPER.mauve),
    step >= 3
      ? placeFigure(cutFox({ mood: 'stern', gazeAngle: 30 }), { x: 332, y: 384, scale: 1.45, isFlipped: true })
      : '',
    placeFigure(cutPineTree(), { x: 20, y: 396, scale: 2.2, rotation: lean }),
    placeFigure(cutPineTree(), { x: 388, y: 436, scale: 2.4, rotation: -lean * 0.7 }),
    placeFigure(cutBird({ gazeAngle: -40 }), { x: 150, y: 424, scale: birdScale }),
  ];
}

function drawRescue(): string[] {
  return [
    drawSky('#66798c'),
    placeFigure(cutCloud(), { x: 90, y: 76, scale: 2, color: PAPER.plum }),
    drawRain(),
    drawPointedWaves(PAPER.sky, { crestY: 290, depth: 34, wavelength: 64 }),
    placeFigure(cutPointedRock(), { x: 300, y: 420, scale: 2.3, color: PAPER.plum }),
    placeFigure(cutBird({ mood: 'worried', gazeAngle: 40, hasRaisedWings: true }), {
      x: 304,
      y: 146,
      scale: 0.7,
      isFlipped: true,
    }),
    placeFigure(cutUmbrella(), { x: 130, y: 262, scale: 0.95, rotation: 38 }),
    placeFigure(cutBear({ mood: 'stern', gazeAngle: -30, armAngles: [112, -26] }), {
      x: 96,
      y: 368,
      scale: 0.82,
      rotation: -14,
    }),
    placeFigure(cutBoat(), { x: 100, y: 378, scale: 1.05, rotation: -16 }),
    drawPointedWaves(PAPER.water, { crestY: 356, depth: 30, wavelength: 70 }),
    drawPointedWaves(PAPER.night, { crestY: 398, depth: 34, wavelength: 80 }),
  ];
}

export default [
  ...['plain', 'small', 'leaning', 'fox'].map((name, step) =>
    defineCollage(`visual_story_07_${name}`, () => drawWalkHome(step)),
  ),
  defineCollage('visual_story_07_rescue', drawRescue),
];
