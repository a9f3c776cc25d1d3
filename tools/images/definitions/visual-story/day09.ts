import { drawMeadow } from '../../illustration/cutPaper/backdrops';
import { cutBear, cutBird } from '../../illustration/cutPaper/characters';
import { defineCollage } from '../../illustration/cutPaper/defineCollage';
import { drawCutPath } from '../../illustration/cutPaper/drawPieces';
import type { Mood } from '../../illustration/cutPaper/faces';
import { createPaperFigure, placeFigure } from '../../illustration/cutPaper/figure';
import { cutCloud, cutFern, cutPearCore } from '../../illustration/cutPaper/nature';
import { cutBowl, cutHouse } from '../../illustration/cutPaper/objects';
import { PAPER } from '../../illustration/cutPaper/palette';
import { cutCircle, cutCrescent, cutEllipse, cutPath, cutStrip } from '../../illustration/cutPaper/pieces';
import { drawSky } from '../../illustration/cutPaper/scenery';

function drawPebbleFaces(): string[] {
  const dots = [-15, 15].map((x) => cutEllipse([x, -8], [4, 4.6]));
  const faces = [
    [...dots, cutCrescent([0, 8], { radius: 16, depth: 18 })],
    [...dots, cutCrescent([0, 22], { radius: 13, depth: -14 })],
    [...dots, cutEllipse([0, 16], [7, 10])],
    [...[-17, 17].map((x) => cutCrescent([x, -2], { radius: 9, depth: 6 })), cutCircle([0, 19], 3)],
    [cutStrip([-24, -13], [-9, -4], 5), cutStrip([24, -13], [9, -4], 5), cutStrip([-9, 16], [9, 16], 4)],
    [...[10, 30].map((x) => cutEllipse([x, 8], [3.2, 3.8])), cutCrescent([20, 20], { radius: 6, depth: 5 })],
  ];
  const colors = [PAPER.yellow, PAPER.sky, PAPER.cream, PAPER.celadon, PAPER.sand, PAPER.pink];
  const pebbles = faces.map((marks, index) => {
    const stone = cutPath('M-48 6C-50 -30 -22 -44 4 -42C36 -42 52 -18 48 12C44 36 20 42 -4 42C-30 42 -46 30 -48 6');
    const figure = createPaperFigure(colors[index], [stone, ...marks.map((mark) => ({ ...mark, fill: PAPER.ink }))]);
    return placeFigure(figure, {
      x: 100 + (index % 2) * 160,
      y: 88 + Math.floor(index / 2) * 137,
      scale: 1.36,
      rotation: ((index * 7) % 15) - 7,
    });
  });
  return [drawSky(PAPER.pine), ...pebbles];
}

function drawEmptyBowl(mood: Mood): string[] {
  return [
    drawSky(PAPER.yellow),
    placeFigure(cutBear({ mood, gazeAngle: 85 }), { x: 176, y: 652, scale: 3.2 }),
    drawCutPath('M-10 412L370 412L370 460L-10 460', PAPER.brown),
    placeFigure(cutPearCore(), { x: 206, y: 408, scale: 1.6, rotation: 22 }),
    placeFigure(cutBowl(), { x: 200, y: 436, scale: 2.2 }),
  ];
}

function drawHouseFace(): string[] {
  return [
    drawMeadow(PAPER.sky),
    placeFigure(cutCloud(), { x: 282, y: 66, scale: 0.7 }),
    placeFigure(cutHouse(), { x: 190, y: 380, scale: 2.7 }),
    placeFigure(cutFern(), { x: 330, y: 400 }),
    placeFigure(cutBird({ gazeAngle: -35 }), { x: 48, y: 424, scale: 0.75 }),
  ];
}

export default [
  defineCollage('visual_story_09_pebbles', drawPebbleFaces),
  defineCollage('visual_story_09_worried', () => drawEmptyBowl('worried')),
  defineCollage('visual_story_09_stern', () => drawEmptyBowl('stern')),
  defineCollage('visual_story_09_house', drawHouseFace),
];
