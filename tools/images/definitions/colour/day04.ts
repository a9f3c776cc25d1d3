import type { FilledShape } from '../../illustration/filledShape';
import { formatOklch } from '../../illustration/oklch';
import { definePlate } from '../../illustration/plates/definePlate';
import { createFrond } from '../../illustration/plates/motifs';
import { defineSetting } from '../../illustration/settings/defineSetting';
import { createReadingCorner } from '../../illustration/settings/readingCorner';
import { createSpindleChair } from '../../props/chairs';
import { createClimber } from '../../props/street';
import { createPaving, createWall } from '../../props/surfaces';
import { createVessel } from '../../props/vessels';
import { defineScene } from '../../scene/defineScene';
import { ASH } from '../../scene/materialPresets';
import { createGlaze, createPaint, createPlaster } from '../../scene/materials';
import { placeNode, repeatNode } from '../../scene/nodes';
import type { Scene } from '../../scene/types';
import { createBoardedBackdrop } from '../../stillLife/backdrops';
import { createStillLifeScene } from '../../stillLife/stillLifeScene';

function createTwoWallsScene(): Scene {
  const chair = createSpindleChair(createPaint('#f1ece0'));
  const nodes = [
    placeNode(createWall(createPlaster('#dc8a4c'), 0.36, [3, 3.5]), [-1.5, 0, 0]),
    placeNode(createWall(createPlaster('#6ba3c0'), 0.36, [3, 3.5]), [1.5, 0, 0]),
    createPaving('#d8cfbe', [6, 6], 0.4),
    placeNode(chair, [-0.42, 0, 0], 16),
    placeNode(chair, [0.42, 0, 0], -16),
    placeNode(
      createClimber('-1.6,0,0 -1.5,0,1.5 -0.8,0,1.85 -0.3,0,1.95 0.3,0,2 0.8,0,1.95', ['#ffffff', '#f2ead2']),
      [0, 0.36, 0],
    ),
  ];
  return createStillLifeScene(nodes, {
    target: [0, 0, 0.86],
    frameSize: 2.2,
    elevation: 6,
    light: 'sun',
    lightDirection: [-0.35, -0.8, 1],
    exposure: -0.15,
    preset: 'even',
  });
}

function createYellowBowlsScene(): Scene {
  const stacks = ['#e6da4c', '#f3ba2c'].map((color, index) =>
    placeNode(repeatNode(createVessel('bowl', createGlaze(color, color)), 4, [0, 0, 0.024]), [
      (index - 0.5) * 0.17,
      0,
      0,
    ]),
  );
  return createStillLifeScene([createBoardedBackdrop('#a9aaa6', ASH, 0.16), ...stacks], {
    target: [0, 0, 0.1],
    frameSize: 0.48,
    elevation: 18,
    exposure: 0.2,
    preset: 'even',
  });
}

function createTemperaturePlate(hue: number): FilledShape[] {
  const coordinates = [
    [0.87, 0.05],
    [0.66, 0.09],
    [0.53, 0.08],
    [0.42, 0.065],
  ];
  return createFrond(coordinates.map(([lightness, chroma]) => formatOklch(lightness, chroma, hue)));
}

function createCornerInHues(wallHue: number, chairHue: number): FilledShape[] {
  return createReadingCorner(formatOklch(0.82, 0.042, wallHue), formatOklch(0.54, 0.1, chairHue), '#ddd3bd');
}

export default [
  defineScene('colour_04_walls', createTwoWallsScene),
  definePlate('colour_04_plate_warm', createTemperaturePlate(112)),
  definePlate('colour_04_plate_cool', createTemperaturePlate(178)),
  defineSetting('colour_04_corner_warm', createCornerInHues(62, 42)),
  defineSetting('colour_04_corner_cool', createCornerInHues(222, 250)),
  defineScene('colour_04_bowls', createYellowBowlsScene),
];
