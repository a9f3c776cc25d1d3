import { drawLake, drawRoom } from '../../illustration/cutPaper/backdrops';
import { cutBear, cutBird, cutHeron } from '../../illustration/cutPaper/characters';
import { defineCollage } from '../../illustration/cutPaper/defineCollage';
import { drawPieces } from '../../illustration/cutPaper/drawPieces';
import { placeFigure } from '../../illustration/cutPaper/figure';
import { cutBirchTrunk, cutDisc, cutFern } from '../../illustration/cutPaper/nature';
import { cutBoat, cutBowl } from '../../illustration/cutPaper/objects';
import { PAPER } from '../../illustration/cutPaper/palette';
import { convertToMark, cutEllipse, cutPath, cutStrip } from '../../illustration/cutPaper/pieces';
import { drawGrass, drawGround, drawSky } from '../../illustration/cutPaper/scenery';
import { clipBelow } from '../../illustration/cutPaper/viewport';
import { mapRange } from '../../mapRange';

function drawStillLake(): string[] {
  const clouds = [
    cutStrip([30, 96], [190, 96], 12),
    cutStrip([120, 120], [240, 120], 9),
    cutStrip([-10, 196], [130, 196], 9),
  ];
  const blanket = [
    cutPath('M92 352L96 310Q132 296 164 316Q176 318 182 306Q196 304 198 322L196 352', PAPER.ochre),
    ...[318, 328].map((y) => convertToMark(cutStrip([100, y], [156, y], 3, PAPER.cream))),
  ];
  const boatReflection = mapRange(3, (index) =>
    cutStrip([44 + index * 18, 391 + index * 9], [190 - index * 18, 391 + index * 9], 4),
  );
  const heronRipple = [cutEllipse([294, 390], [36, 7], PAPER.sky), cutEllipse([294, 389], [28, 4], PAPER.water)];
  const heron = placeFigure(cutHeron(), { x: 294, y: 408, scale: 1.25, isFlipped: true });
  const bear = placeFigure(cutBear({ mood: 'asleep', armAngles: [80, 100] }), {
    x: 178,
    y: 366,
    scale: 0.8,
    rotation: -62,
  });
  return [
    drawLake(),
    placeFigure(cutDisc(), { x: 96, y: 176, scale: 0.9, color: PAPER.white }),
    drawPieces(clouds, PAPER.cream),
    drawPieces(boatReflection.map(convertToMark), '#4f8199'),
    drawPieces([cutEllipse([48, 324], [26, 19])], PAPER.white),
    clipBelow(bear, 360),
    drawPieces(blanket),
    placeFigure(cutBoat(), { x: 118, y: 384, scale: 1.2 }),
    drawPieces(heronRipple.map(convertToMark)),
    clipBelow(heron, 390),
  ];
}

function drawBirchWood(rotations: number[]): string[] {
  const trunks = [22, 88, 150, 262, 332].map((x, index) =>
    placeFigure(cutBirchTrunk(440 + index), { x, y: 376, scale: 1.15, rotation: rotations[index] }),
  );
  return [
    drawSky(PAPER.pine),
    ...trunks,
    drawGround(PAPER.grass),
    drawGrass(PAPER.moss),
    placeFigure(cutBird(), { x: 204, y: 432, scale: 1.05 }),
    placeFigure(cutFern(), { x: 50, y: 440 }),
    placeFigure(cutFern(), { x: 322, y: 446, scale: 0.85 }),
  ];
}

function drawLeaningBowls(): string[] {
  const colors = [PAPER.pine, PAPER.ochre, PAPER.water, PAPER.terracotta];
  const bowls = mapRange(7, (index) =>
    placeFigure(cutBowl(), {
      x: 216 + index ** 2 * 1.1,
      y: 256 - index * 22.6 + index ** 2 * 0.25,
      scale: 1.05,
      color: colors[index % 4],
      rotation: index * 5,
    }),
  );
  return [
    drawRoom(),
    placeFigure(cutBear({ mood: 'worried', gazeAngle: -50, armAngles: [150, -18] }), { x: 124, y: 396, scale: 1.16 }),
    ...bowls,
    placeFigure(cutBird({ mood: 'surprised', hasRaisedWings: true }), { x: 268, y: 108, scale: 0.8, rotation: 32 }),
  ];
}

export default [
  defineCollage('visual_story_02_lake', drawStillLake),
  defineCollage('visual_story_02_upright', () => drawBirchWood([0, 0, 0, 0, 0])),
  defineCollage('visual_story_02_tilted', () => drawBirchWood([17, 31, 22, -27, -15])),
  defineCollage('visual_story_02_bowls', drawLeaningBowls),
];
