import { drawGrass, drawGround, drawLake, drawRoom, drawSky } from '../../illustration/cutPaper/backdrops';
import { createBoatFigure, createBowlFigure } from '../../illustration/cutPaper/belongings';
import { createBear, createBird, createHeron } from '../../illustration/cutPaper/characters';
import { defineCollage, drawPieces, placeFigure } from '../../illustration/cutPaper/drawing';
import { createBirchTrunk, createDiscFigure, createFernFigure } from '../../illustration/cutPaper/nature';
import { cutStrip, PAPER } from '../../illustration/cutPaper/pieces';
import { mapRange } from '../../mapRange';

function drawStillLake(): string[] {
  return [
    drawLake(),
    placeFigure(createDiscFigure(), 96, 176, 0.9, { color: PAPER.white }),
    drawPieces(
      [cutStrip([30, 96], [190, 96], 12), cutStrip([120, 120], [240, 120], 9), cutStrip([-10, 196], [130, 196], 9)],
      PAPER.cream,
    ),
    placeFigure(createBear({ mood: 'asleep', armAngles: [60, 84] }), 196, 314, 0.86, { rotation: -82 }),
    placeFigure(createBoatFigure(), 116, 372, 1.2),
    placeFigure(createHeron(), 296, 396, 1.25, { isFlipped: true }),
    drawPieces([cutStrip([26, 372], [206, 372], 5), cutStrip([262, 396], [330, 396], 6)], PAPER.sky),
  ];
}

function drawBirchWood(rotations: number[]): string[] {
  const trunks = [22, 88, 150, 262, 332].map((x, index) =>
    placeFigure(createBirchTrunk(440 + index), x, 376, 1.15, { rotation: rotations[index] }),
  );
  return [
    drawSky(PAPER.pine),
    ...trunks,
    drawGround(PAPER.grass),
    drawGrass(PAPER.moss),
    placeFigure(createBird(), 204, 432, 1.05),
    placeFigure(createFernFigure(), 50, 440, 1),
    placeFigure(createFernFigure(), 322, 446, 0.85),
  ];
}

function drawLeaningBowls(): string[] {
  const colors = [PAPER.pine, PAPER.ochre, PAPER.water, PAPER.terracotta];
  const bowls = mapRange(7, (index) =>
    placeFigure(createBowlFigure(), 216 + index ** 2 * 1.1, 256 - index * 22.6 + index ** 2 * 0.25, 1.05, {
      color: colors[index % 4],
      rotation: index * 5,
    }),
  );
  return [
    drawRoom(),
    placeFigure(createBear({ mood: 'worried', gazeAngle: -50, armAngles: [150, -18] }), 124, 396, 1.16),
    ...bowls,
    placeFigure(createBird({ mood: 'surprised', hasRaisedWings: true }), 268, 108, 0.8, { rotation: 32 }),
  ];
}

export default [
  defineCollage('visual_story_02_lake', drawStillLake),
  defineCollage('visual_story_02_upright', () => drawBirchWood([0, 0, 0, 0, 0])),
  defineCollage('visual_story_02_tilted', () => drawBirchWood([17, 31, 22, -27, -15])),
  defineCollage('visual_story_02_bowls', drawLeaningBowls),
];
