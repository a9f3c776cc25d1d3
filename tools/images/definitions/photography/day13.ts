import { mapRange } from '../../mapRange';
import { createHandrail, createPiercedWall, createStaircase } from '../../props/architecture';
import { createBicycle } from '../../props/bicycle';
import { createApple } from '../../props/fruit';
import { createPaving } from '../../props/surfaces';
import { createDrapedCloth } from '../../props/textiles';
import { createVessel } from '../../props/vessels';
import { defineScene } from '../../scene/defineScene';
import { createIndoorSky } from '../../scene/lightRigs';
import { createSun } from '../../scene/lights';
import { createFabric, createGlaze, createPaint, createPlaster } from '../../scene/materials';
import { createGroup, placeNode } from '../../scene/nodes';
import { createArchOutline } from '../../scene/outlines';
import { createBox } from '../../scene/primitives';
import type { Camera, Scene } from '../../scene/types';
import { createSunnyScene } from './outdoorScenes';
import { createStreet } from './settings';

function createArcadeScene(): Scene {
  const plaster = createPlaster('#e6e0d4', 0.0012);
  const arches = mapRange(9, (index) => createArchOutline(1.4, 2.9, (index - 4) * 2));
  const nodes = [
    placeNode(createPaving('#cfc8ba', [9, 20]), [0, 7, 0]),
    placeNode(createPiercedWall([18.6, 0.4, 4], arches, plaster), [-1.3, 7, 0], 90),
    createBox([0.2, 20, 4], plaster, { position: [1.6, 7, 0] }),
    createBox([3.4, 20, 0.2], plaster, { position: [0, 7, 3.7] }),
    placeNode(createPiercedWall([3.2, 0.3, 4], [createArchOutline(1.5, 2.8)], plaster), [0.1, 14, 0]),
    placeNode(createBicycle('#202020'), [0.55, 5.2, 0], 150),
  ];
  const camera: Camera = { position: [0.5, -1.6, 1.4], target: [-0.1, 14, 1.1], focalLength: 36 };
  return {
    ...createSunnyScene(nodes, camera, [-1, 0.12, 0.62]),
    saturation: 0,
    contrast: 1.2,
    exposure: 0.55,
    sampleCount: 4,
  };
}

function createAppleScene(saturation: number): Scene {
  const greenApple = createApple('#5f9430', '#6f9c34');
  const redApple = createApple('#ee3c28', '#e8502c');
  const apples = mapRange(12, (index) =>
    createGroup([index === 7 ? redApple : greenApple], {
      position: [((index % 3) - 1) * 0.092, (Math.floor(index / 3) - 1.5) * 0.096, 0.002],
      rotation: [0, 0, index * 83],
    }),
  );
  return {
    nodes: [
      createDrapedCloth([1, 1], createFabric('#e9e2d2', 0.25), { wrinkleHeight: 0.003 }),
      ...apples,
      createSun({ direction: [-1, 0.3, 0.7], strength: 1.6, angularSize: 4 }),
    ],
    sky: createIndoorSky(0.42),
    camera: { position: [0, -0.5, 1.1], target: [0.008, 0, 0.03], focalLength: 90 },
    saturation,
  };
}

function createStairScene(): Scene {
  const nodes = [
    createStreet('#bdb8ae'),
    placeNode(createStaircase(18, 1, createPlaster('#f4f0e8', 0.0012)), [-2, -1, 0]),
    placeNode(createHandrail(18, createPaint('#1c1c1c')), [-2, -0.95, 0]),
    placeNode(createVessel('storageJar', createGlaze('#1c1c1c')), [0.75, -1.4, 0], 0, 1.3),
  ];
  const camera: Camera = { position: [0, -9, 1.7], target: [0, 0, 1.75], focalLength: 68 };
  return { ...createSunnyScene(nodes, camera, [1, -0.7, 0.25]), saturation: 0, contrast: 1.35 };
}

export default [
  defineScene('photography_13_arcade', createArcadeScene),
  defineScene('photography_13_colour', () => createAppleScene(1)),
  defineScene('photography_13_grey', () => createAppleScene(0)),
  defineScene('photography_13_stairs', createStairScene),
];
