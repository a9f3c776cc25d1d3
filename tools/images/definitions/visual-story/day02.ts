import { drawLake, drawRoom } from '../../illustration/cutPaper/backdrops';
import { cutBear, cutBird, cutHeron } from '../../illustration/cutPaper/characters';
import { defineCollage } from '../../illustration/cutPaper/defineCollage';
import { drawPieces } from '../../illustration/cutPaper/drawPieces';
import { placeFigure } from '../../illustration/cutPaper/figure';
import { cutBirchTrunk, cutDisc, cutFern } from '../../illustration/cutPaper/nature';
import { cutBoat, cutBowl } from '../../illustration/cutPaper/objects';
import { PAPER } from '../../illustration/cutPaper/palette';
import { cutStrip } from '../../illustration/cutPaper/pieces';
import { drawGrass, drawGround, drawSky } from '../../illustration/cutPaper/scenery';
import { mapRange } from '../../mapRange';

function drawStillLake(): string[] {
  return [
    drawLake(),
    placeFigure(cutDisc(), { x: 96, y: 176, scale: 0.9, color: PAPER.white }),
    drawPieces(
      [cutStrip([30, 96], [190, 96], 12), cutStrip([120, 120], [240, 120], 9), cutStrip([-10, 196], [130, 196], 9)],
      PAPER.cream,
    ),
    placeFigure(cutBear({ mood: 'asleep', armAngles: [60, 84] }), { x: 196, y: 314, scale: 0.86, rotation: -82 }),
    placeFigure(cutBoat(), { x: 116, y: 372, scale: 1.2 }),
    placeFigure(cutHeron(), { x: 296, y: 396, scale: 1.25, isFlipped: true }),
    drawPieces([cutStrip([26, 372], [206, 372], 5), cutStrip([262, 396], [330, 396], 6)], PAPER.sky),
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
