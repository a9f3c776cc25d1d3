import { mapRange } from '../../mapRange';
import { createHandrail, createPiercedWall, createStaircase } from '../../props/architecture';
import { createBicycle } from '../../props/bicycle';
import { createApple } from '../../props/fruit/appleAndPear';
import { createPaving } from '../../props/surfaces';
import { createWrinkledCloth } from '../../props/textiles';
import { createVessel } from '../../props/vessels';
import { createRandom } from '../../random';
import { defineScene } from '../../scene/defineScene';
import { createFabric, createGlaze, createPaint, createPlaster } from '../../scene/materials';
import { createGroup, placeNode } from '../../scene/nodes';
import { createArchOutline } from '../../scene/outlines';
import { getGridPoints } from '../../scene/points';
import { createBox } from '../../scene/primitives';
import type { Camera, Scene } from '../../scene/types';
import { createStillLifeScene } from '../../stillLife/stillLifeScene';
import { createSunnyScene } from './outdoorScenes';
import { createStreet } from './settings';

function createMonochromeArcadeScene(): Scene {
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
  const random = createRandom(4);
  const greenApples = mapRange(4, (index) => createApple('#66862a', '#94a03c', index + 1));
  const redApple = createApple('#dc3c2c', '#dc8c44');
  const apples = getGridPoints([3, 4], [0.094, 0.098]).map(([x, y], index) => {
    // Each apple tilts about its centre.
    return createGroup([placeNode(index === 7 ? redApple : greenApples[index % 4], [0, 0, -0.035])], {
      position: [x + random(-0.004, 0.004), y + random(-0.004, 0.004), 0.037],
      rotation: [random(6, 26), 0, random(0, 360)],
      scale: random(0.93, 1.06),
    });
  });
  const cloth = createWrinkledCloth([0.7, 0.8], createFabric('#ece6d8', 0.2), { wrinkleHeight: 0.007 });
  const framing = { target: [0.004, 0, 0.03], frameSize: 0.47, elevation: 68 } as const;
  return {
    ...createStillLifeScene([cloth, ...apples], {
      ...framing,
      lightDirection: [-1, 0.15, 0.8],
      exposure: 0.25,
      sampleCount: 4,
    }),
    saturation,
  };
}

function createMonochromeStairScene(): Scene {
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
  defineScene('photography_13_arcade', createMonochromeArcadeScene),
  defineScene('photography_13_colour', () => createAppleScene(1)),
  defineScene('photography_13_grey', () => createAppleScene(0)),
  defineScene('photography_13_stairs', createMonochromeStairScene),
];
