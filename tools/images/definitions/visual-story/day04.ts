import { drawRoom } from '../../illustration/cutPaper/backdrops';
import { cutBear, cutBird, cutFox } from '../../illustration/cutPaper/characters';
import { defineCollage } from '../../illustration/cutPaper/defineCollage';
import { drawCutPath, drawPieces } from '../../illustration/cutPaper/drawPieces';
import { placeFigure } from '../../illustration/cutPaper/figure';
import {
  cutCloud,
  cutDaisy,
  cutFern,
  cutPearCore,
  cutPineTree,
  cutRoundTree,
} from '../../illustration/cutPaper/nature';
import { cutBowl } from '../../illustration/cutPaper/objects';
import { PAPER } from '../../illustration/cutPaper/palette';
import { cutPath } from '../../illustration/cutPaper/pieces';
import { drawSky } from '../../illustration/cutPaper/scenery';
import { mapRange } from '../../mapRange';

function drawHilltop(): string[] {
  return [
    drawSky(PAPER.cream),
    placeFigure(cutCloud(), { x: 70, y: 130 }),
    drawCutPath('M-10 300Q60 250 170 320L170 460L-10 460', PAPER.celadon),
    placeFigure(cutRoundTree(), { x: 134, y: 308, scale: 0.24, color: PAPER.grass }),
    drawCutPath('M-10 416L110 412C190 400 180 136 264 132C320 130 340 190 370 230L370 460L-10 460', PAPER.grass),
    drawCutPath(
      'M262 136Q296 176 256 210Q226 238 278 282Q322 350 170 460L110 460Q284 350 254 296Q204 240 246 204Q284 176 258 136',
      PAPER.sand,
    ),
    placeFigure(cutDaisy(), { x: 210, y: 300, scale: 0.6 }),
    placeFigure(cutDaisy(), { x: 316, y: 262, scale: 0.55 }),
    placeFigure(cutFern(), { x: 300, y: 420, scale: 0.9, color: PAPER.moss }),
    placeFigure(cutBird(), { x: 264, y: 137, scale: 0.85, isFlipped: true }),
    placeFigure(cutBear({ gazeAngle: -45 }), { x: 62, y: 428, scale: 0.8 }),
  ];
}

function drawPineRow(color: string, startX: number, centerY: number): string[] {
  return mapRange(9, (index) => {
    const x = startX + index * 46;
    return placeFigure(cutPineTree(), { x, y: centerY - Math.abs(x - 180) * 0.24, scale: 0.66, color });
  });
}

function drawFlight(birdY: number): string[] {
  return [
    drawSky(PAPER.sky),
    placeFigure(cutCloud(), { x: 56, y: 220, scale: 1.3 }),
    placeFigure(cutCloud(), { x: 312, y: 268, scale: 1.1 }),
    drawCutPath('M-10 340Q70 330 180 410Q290 320 370 346L370 460L-10 460', PAPER.celadon),
    ...drawPineRow(PAPER.grass, 19, 494),
    ...drawPineRow(PAPER.moss, -4, 512),
    ...drawPineRow(PAPER.pine, 19, 534),
    placeFigure(cutBird({ hasRaisedWings: true }), { x: 176, y: birdY, scale: 1.1, rotation: 10 }),
  ];
}

function drawFoxLeavingFrame(): string[] {
  return [
    drawRoom(),
    drawCutPath('M60 230L60 120Q120 50 180 120L180 230', PAPER.white),
    drawPieces(
      [cutPath('M69 221L69 124Q90 98 116 95L116 221'), cutPath('M124 221L124 95Q150 98 171 124L171 221')],
      PAPER.sky,
    ),
    placeFigure(cutBowl(), { x: 120, y: 398, scale: 1.7 }),
    placeFigure(cutPearCore(), { x: 196, y: 392, scale: 0.9, rotation: 84 }),
    placeFigure(cutFox({ pose: 'leaping' }), { x: 384, y: 366, scale: 1.6 }),
  ];
}

export default [
  defineCollage('visual_story_04_hilltop', drawHilltop),
  defineCollage('visual_story_04_high', () => drawFlight(126)),
  defineCollage('visual_story_04_low', () => drawFlight(378)),
  defineCollage('visual_story_04_getaway', drawFoxLeavingFrame),
];
