import { drawMeadow, drawSnowfield } from '../../illustration/cutPaper/backdrops';
import { cutBear, cutBird, cutFox } from '../../illustration/cutPaper/characters';
import { drawComicPage } from '../../illustration/cutPaper/comicPage';
import { defineCollage } from '../../illustration/cutPaper/defineCollage';
import { drawCutPath } from '../../illustration/cutPaper/drawPieces';
import { placeFigure } from '../../illustration/cutPaper/figure';
import { cutFern, cutPear, cutPearCore, cutRoundTree } from '../../illustration/cutPaper/nature';
import { cutBowl } from '../../illustration/cutPaper/objects';
import { PAPER } from '../../illustration/cutPaper/palette';
import { drawSky } from '../../illustration/cutPaper/scenery';
import type { Bounds } from '../../illustration/cutPaper/viewport';
import type { Point } from '../../illustration/points';

const WIDE_VIEW: Bounds = [0, 205, 360, 223];

function drawVanishedPear(): string[] {
  return drawComicPage(1, WIDE_VIEW, [
    [
      drawMeadow(PAPER.peach),
      placeFigure(cutFox({ gazeAngle: 30 }), { x: 126, y: 400, scale: 1.35 }),
      placeFigure(cutPear(), { x: 290, y: 400, scale: 1.7 }),
    ],
    [
      drawMeadow(PAPER.peach),
      placeFigure(cutFox({ gazeAngle: -130 }), { x: 126, y: 400, scale: 1.35 }),
      placeFigure(cutPearCore(), { x: 290, y: 400, scale: 1.7 }),
    ],
  ]);
}

function drawReaction(subject: string[]): string[] {
  return drawComicPage(1, WIDE_VIEW, [
    [drawSky(PAPER.cream), placeFigure(cutBear({ gazeAngle: 70 }), { x: 180, y: 660, scale: 2.35 })],
    subject,
  ]);
}

function drawTable(): string {
  return drawSky(PAPER.sky) + drawCutPath('M-10 378L370 378L370 460L-10 460', PAPER.sand);
}

function drawPearBowl(): string[] {
  return [
    drawTable(),
    ...[-1, 1, 0].map((side) => placeFigure(cutPear(), { x: 180 + side * 38, y: 354, scale: 2, rotation: side * 16 })),
    placeFigure(cutBowl(), { x: 180, y: 402, scale: 2.8 }),
  ];
}

function drawSleepingBird(): string[] {
  return [
    drawTable(),
    placeFigure(cutBird({ mood: 'asleep' }), { x: 180, y: 392, scale: 1.95 }),
    placeFigure(cutBowl(), { x: 180, y: 402, scale: 2.8 }),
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
      placeFigure(cutBear({ gazeAngle: 35 }), { x: 96, y: 400, scale: 0.72 }),
      placeFigure(cutFern(), { x: 240, y: 398, scale: 0.5, color: PAPER.moss }),
    ],
    [
      drawMeadow(PAPER.sky),
      placeFigure(cutBear({ mood: 'happy', armAngles: [215, -35] }), { x: 96, y: 400, scale: 0.72 }),
      placeFigure(cutRoundTree(), { x: 240, y: 398, scale: 1.02 }),
      ...pearPositions.map(([x, y]) => placeFigure(cutPear(), { x, y, scale: 0.5 })),
    ],
  ]);
}

export default [
  defineCollage('visual_story_12_core', drawVanishedPear),
  defineCollage('visual_story_12_pears', () => drawReaction(drawPearBowl())),
  defineCollage('visual_story_12_sleeper', () => drawReaction(drawSleepingBird())),
  defineCollage('visual_story_12_tree', drawGrownTree),
];
