import { drawAutumnField, drawLake } from '../../illustration/cutPaper/backdrops';
import { cutBird, cutHeron } from '../../illustration/cutPaper/characters';
import { createPanelFrames, drawBlankPage, drawComicPage, drawComicPanel } from '../../illustration/cutPaper/comicPage';
import { defineCollage } from '../../illustration/cutPaper/defineCollage';
import { drawCutPath, drawPieces } from '../../illustration/cutPaper/drawPieces';
import { cutEye } from '../../illustration/cutPaper/faces';
import { createPaperFigure, placeFigure } from '../../illustration/cutPaper/figure';
import { cutBirchTrunk, cutCloud, cutDisc, cutLooseLeaf, cutSplash } from '../../illustration/cutPaper/nature';
import { PAPER } from '../../illustration/cutPaper/palette';
import { cutLeaf, cutPath, cutStrip } from '../../illustration/cutPaper/pieces';
import { drawGround, drawPointedWaves, drawSky, drawStars } from '../../illustration/cutPaper/scenery';
import { FULL_VIEW } from '../../illustration/cutPaper/viewport';
import { mapRange } from '../../mapRange';

function drawWaitingHeron(): string[] {
  const heron = placeFigure(cutHeron({ gazeAngle: 40 }), { x: 130, y: 410, scale: 1.55 });
  const ripple = drawPieces([cutStrip([90, 410], [176, 410], 9)], PAPER.sky);
  const fish = createPaperFigure(PAPER.ochre, [
    cutPath('M-18 0L-38 -13L-34 0L-38 13'),
    cutLeaf([30, 0], { length: 56, width: 32, angle: 180 }),
    ...cutEye([16, -2], 3.6, 1, {}),
  ]);
  return drawComicPage(2, FULL_VIEW, [
    [drawLake(PAPER.cream), placeFigure(cutDisc(), { x: 50, y: 170, scale: 0.8 }), heron, ripple],
    [drawLake(PAPER.sky), placeFigure(cutDisc(), { x: 226, y: 52, scale: 0.8 }), heron, ripple],
    [drawLake(PAPER.pink), placeFigure(cutDisc(), { x: 306, y: 216, scale: 0.8 }), heron, ripple],
    [
      drawLake(PAPER.violet),
      drawStars(),
      placeFigure(cutHeron({ mood: 'asleep', gazeAngle: 70 }), { x: 130, y: 410, scale: 1.55 }),
      ripple,
      placeFigure(cutSplash(), { x: 268, y: 384, scale: 0.8 }),
      placeFigure(fish, { x: 274, y: 246, scale: 1.7, rotation: -66 }),
    ],
  ]);
}

/** `progress` runs from 0, with the leaf at the top of the panel, to 1, with the leaf on the bird's head. */
function drawLeafPanel(progress: number): string[] {
  const hasLanded = progress === 1;
  const sway = Math.sin(progress * Math.PI * 3);
  return [
    drawAutumnField(),
    placeFigure(cutBird({ mood: hasLanded ? 'happy' : 'calm', gazeAngle: -85 }), { x: 182, y: 404, scale: 1.25 }),
    placeFigure(cutLooseLeaf(), {
      x: 182 + sway * 26,
      y: 196 + progress * 116,
      scale: 1.3,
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

function drawWoodPanel(index: number): string[] {
  const trunkOffset = (1 - index) * 34;
  return [
    drawSky(PAPER.pine),
    ...[40, 170, 310].map((x) => placeFigure(cutBirchTrunk(300), { x: x + trunkOffset, y: 380, scale: 1.8 })),
    drawGround(PAPER.grass),
    placeFigure(cutBird(), { x: 100 + index * 80, y: 408, scale: 2, rotation: index % 2 ? -8 : 8 }),
  ];
}

function drawWalkToSea(): string[] {
  const topRowFrames = createPanelFrames(3, 4).slice(0, 3);
  const steps = topRowFrames.map((frame, index) => drawComicPanel(frame, [0, 90, 360, 340], drawWoodPanel(index)));
  const sea = [
    drawSky(PAPER.peach),
    placeFigure(cutDisc(), { x: 230, y: 258, scale: 1.7 }),
    placeFigure(cutCloud(), { x: 96, y: 176, scale: 0.9 }),
    ...[PAPER.sky, PAPER.water, PAPER.blue, PAPER.night].map((color, index) =>
      drawPointedWaves(color, { crestY: 268 + index * 42, depth: 3 + index * 3, wavelength: 24 + index * 10 }),
    ),
    drawCutPath('M-10 366Q60 352 116 374L136 460L-10 460', PAPER.grass),
    placeFigure(cutBird({ mood: 'happy', hasRaisedWings: true }), { x: 70, y: 368, scale: 0.6 }),
  ];
  return [drawBlankPage(), ...steps, drawComicPanel([12, 121, 336, 317], [0, 100, 360, 340], sea)];
}

export default [
  defineCollage('visual_story_13_wait', drawWaitingHeron),
  defineCollage('visual_story_13_quick', drawQuickLeaf),
  defineCollage('visual_story_13_slow', drawSlowLeaf),
  defineCollage('visual_story_13_sea', drawWalkToSea),
];
