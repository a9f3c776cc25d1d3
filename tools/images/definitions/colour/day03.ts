import type { FilledShape } from '../../illustration/filledShape';
import { formatOklch } from '../../illustration/oklch';
import { definePlate } from '../../illustration/plates/definePlate';
import { createQuarterCircles } from '../../illustration/plates/tilings';
import { createBeachHuts } from '../../illustration/settings/beachHuts';
import { defineSetting } from '../../illustration/settings/defineSetting';
import { createBicycle } from '../../props/bicycle';
import { createShutteredWindow } from '../../props/street';
import { createPaving, createWall } from '../../props/surfaces';
import { createHangingCloth } from '../../props/textiles';
import { defineScene } from '../../scene/defineScene';
import { createFabric, createPlaster, createWood } from '../../scene/materials';
import { placeNode } from '../../scene/nodes';
import { createRods } from '../../scene/primitives';
import type { Scene } from '../../scene/types';
import { createStillLifeScene } from '../../stillLife/stillLifeScene';

function createDyedClothsScene(): Scene {
  const cloths = [0.19, 0.13, 0.075, 0.02].map((chroma, index) =>
    placeNode(createHangingCloth([0.3, 1.35], createFabric(formatOklch(0.63, chroma, 34), 0.5), index + 1), [
      (index - 1.5) * 0.335,
      0,
      1.9,
    ]),
  );
  const nodes = [
    createWall(createPlaster('#e6e0d3'), 0.24),
    createRods('-1.5,0,1.9 1.5,0,1.9', 0.016, createWood('#c9a365')),
    ...cloths,
  ];
  return createStillLifeScene(nodes, {
    target: [0.02, 0, 1.22],
    frameSize: 1.95,
    elevation: 0,
    light: 'sun',
    lightDirection: [-0.6, -1, 0.7],
    exposure: -0.25,
    preset: 'even',
  });
}

function createYellowBicycleScene(): Scene {
  const nodes = [
    createWall(createPlaster('#aab3b0'), 0),
    createPaving('#aaa49a', [8, 8]),
    placeNode(createShutteredWindow('#74868c'), [0.1, 0, 1.4]),
    placeNode(createBicycle('#ffbe00'), [0, -0.32, 0]),
  ];
  return createStillLifeScene(nodes, {
    target: [0, -0.3, 1.25],
    frameSize: 2.9,
    elevation: 5,
    exposure: 0.35,
    preset: 'even',
  });
}

function createSaturationPlate(chromaScale: number): FilledShape[] {
  const coordinates = [
    [0.62, 0.19, 32],
    [0.84, 0.16, 88],
    [0.48, 0.15, 258],
    [0.66, 0.13, 165],
  ];
  return createQuarterCircles(
    coordinates.map(([lightness, chroma, hue]) => formatOklch(lightness, chroma * chromaScale, hue)),
  );
}

function createHuts(chroma: number): FilledShape[] {
  return createBeachHuts(
    [formatOklch(0.64, chroma, 30), formatOklch(0.83, chroma, 90), formatOklch(0.6, chroma, 250)],
    '#86aebb',
  );
}

export default [
  defineScene('colour_03_cloths', createDyedClothsScene),
  definePlate('colour_03_plate_vivid', createSaturationPlate(1)),
  definePlate('colour_03_plate_muted', createSaturationPlate(0.33)),
  defineSetting('colour_03_huts_vivid', createHuts(0.16)),
  defineSetting('colour_03_huts_muted', createHuts(0.06)),
  defineScene('colour_03_bicycle', createYellowBicycleScene),
];
