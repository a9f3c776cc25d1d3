import {
  drawAutumnField,
  drawGround,
  drawLake,
  drawSky,
  drawStars,
  drawWaves,
} from '../../illustration/cutPaper/backdrops';
import { createBird, createHeron } from '../../illustration/cutPaper/characters';
import { defineCollage, drawCutPath, drawPieces, placeFigure } from '../../illustration/cutPaper/drawing';
import { cutEye } from '../../illustration/cutPaper/faces';
import {
  createBirchTrunk,
  createCloudFigure,
  createDiscFigure,
  createFigure,
  createLeafFigure,
  createSplash,
} from '../../illustration/cutPaper/nature';
import { createPanelFrames, drawBlankPage, drawComicPage, drawComicPanel } from '../../illustration/cutPaper/panels';
import { cutLeaf, cutPath, cutStrip, PAPER } from '../../illustration/cutPaper/pieces';
import { mapRange } from '../../mapRange';

function drawLongWait(): string[] {
  const heron = placeFigure(createHeron({ gazeAngle: 40 }), 130, 410, 1.55);
  const ripple = drawPieces([cutStrip([90, 410], [176, 410], 9)], PAPER.sky);
  const fish = createFigure(PAPER.ochre, [
    cutPath('M-18 0L-38 -13L-34 0L-38 13'),
    cutLeaf([30, 0], 56, 32, 180),
    ...cutEye([16, -2], 3.6, 1, {}),
  ]);
  return drawComicPage(
    2,
    [0, 0, 360, 450],
    [
      [drawLake(PAPER.cream), placeFigure(createDiscFigure(), 50, 170, 0.8), heron, ripple],
      [drawLake(PAPER.sky), placeFigure(createDiscFigure(), 226, 52, 0.8), heron, ripple],
      [drawLake(PAPER.pink), placeFigure(createDiscFigure(), 306, 216, 0.8), heron, ripple],
      [
        drawLake(PAPER.violet),
        drawStars(),
        placeFigure(createHeron({ mood: 'asleep', gazeAngle: 70 }), 130, 410, 1.55),
        ripple,
        placeFigure(createSplash(), 268, 384, 0.8),
        placeFigure(fish, 274, 246, 1.7, { rotation: -66 }),
      ],
    ],
  );
}

/** `progress` runs from 0, with the leaf at the top of the panel, to 1, with the leaf on the bird's head. */
function drawLeafPanel(progress: number): string[] {
  const hasLanded = progress === 1;
  const sway = Math.sin(progress * Math.PI * 3);
  return [
    drawAutumnField(),
    placeFigure(createBird({ mood: hasLanded ? 'happy' : 'calm', gazeAngle: -85 }), 182, 404, 1.25),
    placeFigure(createLeafFigure(), 182 + sway * 26, 196 + progress * 116, 1.3, {
      rotation: sway * -32 - 8,
      color: PAPER.ochre,
    }),
  ];
}

function drawSlowLeaf(): string[] {
  return drawComicPage(
    3,
    [115, 170, 130, 256],
    mapRange(6, (_, progress) => drawLeafPanel(progress)),
  );
}

function drawQuickLeaf(): string[] {
  return drawComicPage(1, [0, 186, 360, 234], [drawLeafPanel(0.2), drawLeafPanel(1)]);
}

function drawArrival(): string[] {
  const steps = createPanelFrames(3, 4)
    .slice(0, 3)
    .map((frame, index) =>
      drawComicPanel(
        frame,
        [0, 90, 360, 340],
        [
          drawSky(PAPER.pine),
          ...[40, 170, 310].map((x) => placeFigure(createBirchTrunk(300), x + (index - 1) * -34, 380, 1.8)),
          drawGround(PAPER.grass),
          placeFigure(createBird(), 100 + index * 80, 408, 2, { rotation: index % 2 ? -8 : 8 }),
        ],
      ),
    );
  const sea = [
    drawSky(PAPER.peach),
    placeFigure(createDiscFigure(), 230, 258, 1.7),
    placeFigure(createCloudFigure(), 96, 176, 0.9),
    ...[PAPER.sky, PAPER.water, PAPER.blue, PAPER.night].map((color, index) =>
      drawWaves(268 + index * 42, color, 3 + index * 3, 24 + index * 10),
    ),
    drawCutPath('M-10 366Q60 352 116 374L136 460L-10 460', PAPER.grass),
    placeFigure(createBird({ mood: 'happy', hasRaisedWings: true }), 70, 368, 0.6),
  ];
  return [drawBlankPage(), ...steps, drawComicPanel([12, 121, 336, 317], [0, 100, 360, 340], sea)];
}

export default [
  defineCollage('visual_story_13_wait', drawLongWait),
  defineCollage('visual_story_13_quick', drawQuickLeaf),
  defineCollage('visual_story_13_slow', drawSlowLeaf),
  defineCollage('visual_story_13_sea', drawArrival),
];
