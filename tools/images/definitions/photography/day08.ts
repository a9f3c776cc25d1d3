import { mapRange } from '../../mapRange';
import { createPavilion } from '../../props/chineseGarden';
import { createPear } from '../../props/fruit/appleAndPear';
import { createCelestialDisc } from '../../props/landscape';
import { createLeaf } from '../../props/leaves';
import { createBoulder } from '../../props/stones';
import { createTabletop } from '../../props/surfaces';
import { createTree } from '../../props/trees';
import { createJug } from '../../props/vessels';
import { createRandom } from '../../random';
import { mixColors } from '../../scene/colors';
import { defineScene } from '../../scene/defineScene';
import { createSun } from '../../scene/lights';
import { createFoliage, createMatte, createPlaster, createStoneware } from '../../scene/materials';
import { createGroup, mirrorNodes, placeNode } from '../../scene/nodes';
import { createTube } from '../../scene/primitives';
import type { Color, GroupNode, Point3, Scene } from '../../scene/types';
import { createLake } from './settings';

const SIDE_DIRECTION: Point3 = [-1, -0.18, 0.46];

function createBacklitLeafScene(): Scene {
  const random = createRandom(3);
  const bark = createMatte('#2c2016');

  function createVeinedLeaf(color: Color): GroupNode {
    const veins = mapRange(5, (index) =>
      createTube(`0,${12 + index * 13},1 ${17 - index * 2.4},${28 + index * 12},${6 - index * 0.7}`, 0.00025, bark),
    );
    const blade = createLeaf(0.1, 0.048, { ...createFoliage(color), translucency: 0.75 }, 0);
    return createGroup([blade, mirrorNodes(veins), createTube('0,-4,1 0,97,1', [0.0008, 0.0002], bark)], {
      rotation: [90, 0, 0],
    });
  }

  function createSpray(position: Point3, angle: number): GroupNode {
    const leaves = mapRange(11, (index, fraction) =>
      createGroup([createVeinedLeaf(mixColors('#8fb42c', '#f0c030', random()))], {
        position: [0.05 * fraction ** 2, 0, fraction * 0.42],
        rotation: [random(-25, 25), index === 10 ? 12 : (index % 2 ? 1 : -1) * random(42, 66), random(-25, 25)],
        scale: random(0.85, 1.1),
      }),
    );
    const stem = createTube(
      mapRange(6, (_, fraction) => [0.05 * fraction ** 2, 0, fraction * 0.42]),
      [0.003, 0.001],
      bark,
    );
    return createGroup([stem, ...leaves], { position, rotation: [0, angle, 0] });
  }

  return {
    nodes: [
      createSpray([-0.26, 0, 0.24], 124),
      createSpray([0.42, 0.7, 0.5], 205),
      createSpray([-0.5, 0.9, -0.2], 100),
      createSun({ direction: [0.3, 1, 0.5], strength: 2.5 }),
    ],
    sky: { color: '#c5d8c0', strength: 0.2, backdrop: ['#16261e', '#2c4630'] },
    camera: { position: [0, -1.2, 0], target: [0, 0, 0.04], fStop: 3.2 },
    sampleCount: 5,
  };
}

function createJugAndPearScene(direction: Point3, angularSize = 2.5): Scene {
  return {
    nodes: [
      createTabletop(createPlaster('#6f909a', 0.0015), [5, 5]),
      placeNode(createJug(createStoneware('#f0e4cc')), [0.035, 0.05, 0]),
      placeNode(createPear(), [-0.09, -0.02, 0]),
      placeNode(createPear('#c8702c', '#a8401e'), [-0.01, -0.11, 0], 120, 0.92),
      createSun({ direction, strength: 1.7, angularSize }),
    ],
    sky: { color: '#f0ece6', strength: 0.34 },
    camera: { position: [0, -1, 0.5], target: [0.01, 0, 0.06], focalLength: 94 },
  };
}

function createPavilionScene(): Scene {
  const lake = createLake({
    skyColors: ['#ffc878', '#f3a672', '#b98c98', '#77799c'],
    hillColor: '#6a4c62',
    waterColor: '#3a3048',
  });
  return {
    nodes: [
      lake,
      createCelestialDisc([330, 2600, 330], 62, '#ffe6b0'),
      createBoulder([7.5, 4, 0.7], '#4a4038'),
      placeNode(createPavilion(), [1.2, 0, 0.45]),
      placeNode(createTree(['#2c3020', '#3a3a22'], { seed: 5, leafCount: 14, leafLength: 0.08 }), [-3.7, 0, 0.3]),
    ],
    sky: { color: '#a08cb0', strength: 0.16 },
    camera: { position: [0, -38, 1.4], target: [0, 0, 2.4], focalLength: 60 },
  };
}

export default [
  defineScene('photography_08_leaves', createBacklitLeafScene),
  defineScene('photography_08_front', () => createJugAndPearScene([0.03, -1, 0.46])),
  defineScene('photography_08_side', () => createJugAndPearScene(SIDE_DIRECTION)),
  defineScene('photography_08_cloud', () => createJugAndPearScene(SIDE_DIRECTION, 80)),
  defineScene('photography_08_back', () => createJugAndPearScene([-0.2, 1, 0.46])),
  defineScene('photography_08_pavilion', createPavilionScene),
];
