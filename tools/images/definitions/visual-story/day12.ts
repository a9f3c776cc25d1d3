import { drawMeadow, drawSky, drawSnowfield } from '../../illustration/cutPaper/backdrops';
import { createBowlFigure } from '../../illustration/cutPaper/belongings';
import { createBear, createBird, createFox } from '../../illustration/cutPaper/characters';
import { defineCollage, drawCutPath, placeFigure } from '../../illustration/cutPaper/drawing';
import {
  createFernFigure,
  createPearCore,
  createPearFigure,
  createRoundTree,
} from '../../illustration/cutPaper/nature';
import { type Bounds, drawComicPage } from '../../illustration/cutPaper/panels';
import { PAPER } from '../../illustration/cutPaper/pieces';
import type { Point } from '../../illustration/points';

const WIDE_VIEW: Bounds = [0, 205, 360, 223];

function drawVanishedPear(): string[] {
  return drawComicPage(1, WIDE_VIEW, [
    [
      drawMeadow(PAPER.peach),
      placeFigure(createFox({ gazeAngle: 30 }), 126, 400, 1.35),
      placeFigure(createPearFigure(), 290, 400, 1.7),
    ],
    [
      drawMeadow(PAPER.peach),
      placeFigure(createFox({ gazeAngle: -130 }), 126, 400, 1.35),
      placeFigure(createPearCore(), 290, 400, 1.7),
    ],
  ]);
}

function drawReaction(subject: string[]): string[] {
  return drawComicPage(1, WIDE_VIEW, [
    [drawSky(PAPER.cream), placeFigure(createBear({ gazeAngle: 70 }), 180, 660, 2.35)],
    subject,
  ]);
}

function drawTable(): string {
  return drawSky(PAPER.sky) + drawCutPath('M-10 378L370 378L370 460L-10 460', PAPER.sand);
}

function drawPearBowl(): string[] {
  return [
    drawTable(),
    ...[-1, 1, 0].map((side) => placeFigure(createPearFigure(), 180 + side * 38, 354, 2, { rotation: side * 16 })),
    placeFigure(createBowlFigure(), 180, 402, 2.8),
  ];
}

function drawSleepingBird(): string[] {
  return [
    drawTable(),
    placeFigure(createBird({ mood: 'asleep' }), 180, 392, 1.95),
    placeFigure(createBowlFigure(), 180, 402, 2.8),
  ];
}

function drawGrownTree(): string[] {
  const pearPositions: Point[] = [
    [200, 290],
    [244, 258],
    [280, 300],
  ];
  return drawComicPage(1, WIDE_VIEW, [
    [
      drawSnowfield(),
      placeFigure(createBear({ gazeAngle: 35 }), 96, 400, 0.72),
      placeFigure(createFernFigure(), 240, 398, 0.5, { color: PAPER.moss }),
    ],
    [
      drawMeadow(PAPER.sky),
      placeFigure(createBear({ mood: 'happy', armAngles: [215, -35] }), 96, 400, 0.72),
      placeFigure(createRoundTree(), 240, 398, 1.02),
      ...pearPositions.map(([x, y]) => placeFigure(createPearFigure(), x, y, 0.5)),
    ],
  ]);
}

export default [
  defineCollage('visual_story_12_core', drawVanishedPear),
  defineCollage('visual_story_12_pears', () => drawReaction(drawPearBowl())),
  defineCollage('visual_story_12_sleeper', () => drawReaction(drawSleepingBird())),
  defineCollage('visual_story_12_tree', drawGrownTree),
];
