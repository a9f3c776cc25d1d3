import { mapRange } from '../../mapRange';
import { createHandrail, createStaircase } from '../../props/architecture';
import { createPear } from '../../props/fruit';
import { createTabletop, createWall } from '../../props/surfaces';
import { createVessel } from '../../props/vessels';
import { createRandom } from '../../random';
import { createFramedCamera } from '../../scene/cameras';
import { defineScene } from '../../scene/defineScene';
import { createClearSky, createIndoorSky, createWindowLight } from '../../scene/lightRigs';
import { createSun } from '../../scene/lights';
import { createFabric, createGlaze, createMatte, createPaint, createPlaster } from '../../scene/materials';
import { createGroup, placeNode } from '../../scene/nodes';
import type { Material, Scene } from '../../scene/types';

function createCourtyard(jarMaterial?: Material): Scene {
  const whitewash = createMatte('#f1e9dc');
  const stairs = createGroup([createStaircase(20, 0.9, whitewash), createHandrail(20, createPaint('#5b4a48'))]);
  return {
    nodes: [
      createTabletop(createPlaster('#dfd0ba'), [14, 18]),
      createWall(createPlaster('#e59a80', 0.004), 0.9, [12, 4.1]),
      placeNode(stairs, [-1.9, 0, 0]),
      ...(jarMaterial ? [placeNode(createVessel('storageJar', jarMaterial), [0.95, -0.6, 0], 0, 1.7)] : []),
      createSun({ direction: [1, -0.8, 0.46], strength: 1.6 }),
    ],
    sky: { ...createClearSky(0.5), backdrop: ['#7db4e2', '#3a82cc'] },
    camera: { position: [0, -11, 1.5], target: [0, 0, 1.5], focalLength: 76, shift: [0, 0.09] },
  };
}

function createPearRows(): Scene {
  const random = createRandom(3);
  const pear = createPear('#b9bd4a', '#9c9a34');
  const pears = mapRange(12, (index) =>
    placeNode(
      pear,
      [((index % 3) - 1) * 0.125, (Math.floor(index / 3) - 1.5) * 0.16, 0],
      random(0, 360),
      random(0.94, 1.06),
    ),
  );
  return {
    nodes: [
      createTabletop(createFabric('#7d8f98', 0.25), [2, 2]),
      ...pears,
      createWindowLight({
        direction: [-1, -0.7, 1.3],
        target: [0.128, 0.08, 0.045],
        size: [0.135, 0.2],
        distance: 1.1,
        paneCounts: [1, 1],
        strength: 2.3,
        color: '#ffe9c4',
      }),
    ],
    sky: createIndoorSky(0.46),
    camera: createFramedCamera({ target: [0, -0.01, 0.04], frameSize: 0.6, elevation: 44 }),
  };
}

export default [
  defineScene('general_02_blue_jar', () => createCourtyard(createGlaze('#0f52b5'))),
  defineScene('general_02_pale_jar', () => createCourtyard(createGlaze('#cdd0d2'))),
  defineScene('general_02_courtyard', () => createCourtyard(), { size: [1000, 1000] }),
  defineScene('general_02_pears', createPearRows),
];
