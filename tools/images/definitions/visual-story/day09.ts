import { drawMeadow, drawSky } from '../../illustration/cutPaper/backdrops';
import { createBowlFigure, createHouseFigure } from '../../illustration/cutPaper/belongings';
import { createBear, createBird } from '../../illustration/cutPaper/characters';
import { defineCollage, drawCutPath, placeFigure } from '../../illustration/cutPaper/drawing';
import type { Mood } from '../../illustration/cutPaper/faces';
import { createCloudFigure, createFernFigure, createFigure, createPearCore } from '../../illustration/cutPaper/nature';
import { cutCrescent, cutEllipse, cutPath, cutStrip, PAPER } from '../../illustration/cutPaper/pieces';

function drawPebbleFaces(): string[] {
  const dots = [-15, 15].map((x) => cutEllipse(x, -8, 4, 4.6));
  const faces = [
    [...dots, cutCrescent(0, 8, 16, 18)],
    [...dots, cutCrescent(0, 22, 13, -14)],
    [...dots, cutEllipse(0, 16, 7, 10)],
    [...[-17, 17].map((x) => cutCrescent(x, -2, 9, 6)), cutEllipse(0, 19, 3, 3)],
    [cutStrip([-24, -13], [-9, -4], 5), cutStrip([24, -13], [9, -4], 5), cutStrip([-9, 16], [9, 16], 4)],
    [...[10, 30].map((x) => cutEllipse(x, 8, 3.2, 3.8)), cutCrescent(20, 20, 6, 5)],
  ];
  const colors = [PAPER.yellow, PAPER.sky, PAPER.cream, PAPER.celadon, PAPER.sand, PAPER.pink];
  const pebbles = faces.map((marks, index) => {
    const stone = cutPath('M-48 6C-50 -30 -22 -44 4 -42C36 -42 52 -18 48 12C44 36 20 42 -4 42C-30 42 -46 30 -48 6');
    const figure = createFigure(colors[index], [stone, ...marks.map((mark) => ({ ...mark, fill: PAPER.ink }))]);
    return placeFigure(figure, 100 + (index % 2) * 160, 88 + Math.floor(index / 2) * 137, 1.36, {
      rotation: ((index * 7) % 15) - 7,
    });
  });
  return [drawSky(PAPER.pine), ...pebbles];
}

function drawEmptyBowl(mood: Mood): string[] {
  return [
    drawSky(PAPER.yellow),
    placeFigure(createBear({ mood, gazeAngle: 85 }), 176, 652, 3.2),
    drawCutPath('M-10 412L370 412L370 460L-10 460', PAPER.brown),
    placeFigure(createPearCore(), 206, 408, 1.6, { rotation: 22 }),
    placeFigure(createBowlFigure(), 200, 436, 2.2),
  ];
}

function drawHouseFace(): string[] {
  return [
    drawMeadow(PAPER.sky),
    placeFigure(createCloudFigure(), 282, 66, 0.7),
    placeFigure(createHouseFigure(), 190, 380, 2.7),
    placeFigure(createFernFigure(), 330, 400, 1),
    placeFigure(createBird({ gazeAngle: -35 }), 48, 424, 0.75),
  ];
}

export default [
  defineCollage('visual_story_09_pebbles', drawPebbleFaces),
  defineCollage('visual_story_09_worried', () => drawEmptyBowl('worried')),
  defineCollage('visual_story_09_stern', () => drawEmptyBowl('stern')),
  defineCollage('visual_story_09_house', drawHouseFace),
];
