import { createSpindleChair } from '../../props/chairs';
import { createOrange } from '../../props/fruit/citrus';
import { createLeaf } from '../../props/leaves';
import { createBeachHut } from '../../props/seaside';
import { createMug } from '../../props/teaware';
import { createWrinkledCloth } from '../../props/textiles';
import { createTree } from '../../props/trees';
import { createVessel } from '../../props/vessels';
import { defineScene } from '../../scene/defineScene';
import { createIndoorSky } from '../../scene/lightRigs';
import { createSun } from '../../scene/lights';
import { createFabric, createFoliage, createGlaze, createPaint, createStoneware } from '../../scene/materials';
import { createGroup, placeNode, scaleNode } from '../../scene/nodes';
import { parsePoints2 } from '../../scene/points';
import type { Scene } from '../../scene/types';
import { createSunnyScene } from './outdoorScenes';
import { createBeach, createStreet } from './settings';

const HUT_COLORS = ['#3f7fae', '#e9b23c', '#d2573c'];

function createTreeShadowScene(): Scene {
  const nodes = [
    createStreet('#e9b49a'),
    placeNode(createSpindleChair(createPaint('#1f4f66')), [0.55, -0.4, 0], -18),
    placeNode(
      createTree(['#3f6a2c', '#8aa63e'], { seed: 5, leafCount: 5, leafLength: 0.1 }),
      [-3.3, -2.3, 0],
      40,
      [0.75, 0.75, 1.3],
    ),
  ];
  return createSunnyScene(nodes, { position: [0, -6.5, 1.2], target: [0, 0, 1.25], focalLength: 72 }, [-1, -0.95, 0.4]);
}

function createHutScene(focalLength: number): Scene {
  const huts = HUT_COLORS.map((color, index) => placeNode(createBeachHut(color), [(index - 1) * 2.4, 0, 0]));
  return createSunnyScene(
    [createBeach(24), ...huts],
    { position: [0, -13, 1.4], target: [0, 0, 1.9], focalLength },
    [-0.7, -1, 0.8],
  );
}

function createOrangePlateScene(): Scene {
  const oranges = parsePoints2(
    '0,0 0.076,0.012 0.025,0.075 -0.055,0.055 -0.073,-0.025 -0.01,-0.078 0.062,-0.064',
    'm',
  ).map(([x, y], index) => placeNode(createOrange(), [x, y, 0.011], index * 50));
  const plate = createGroup([scaleNode(createVessel('plate', createStoneware('#efe8d8')), 1.45), ...oranges]);
  return {
    nodes: [
      createWrinkledCloth([1.2, 1.2], createFabric('#35566b', 0.3), { wrinkleHeight: 0.004 }),
      placeNode(plate, [0.16, 0.17, 0.003]),
      placeNode(createOrange(), [-0.03, -0.09, 0.003]),
      placeNode(createLeaf(0.075, 0.032, createFoliage('#4d7a30')), [-0.03, -0.09, 0.068], 55),
      placeNode(createMug(createGlaze('#efe8d8'), '#9a5516'), [-0.215, -0.215, 0.003], -15),
      createSun({ direction: [-1, 0.6, 0.9], strength: 1.3, angularSize: 4 }),
    ],
    sky: createIndoorSky(0.45),
    camera: { position: [0, 0, 1.2], target: [0, 0, 0] },
  };
}

export default [
  defineScene('photography_02_shadow', createTreeShadowScene),
  defineScene('photography_02_whole', () => createHutScene(43)),
  defineScene('photography_02_cut', () => createHutScene(82)),
  defineScene('photography_02_oranges', createOrangePlateScene),
];
