import { createCamellia, createEucalyptus, createMagnolia } from '../../props/flowers/branches';
import { createCalla, createIris, createStrapLeaf } from '../../props/flowers/bulbs';
import { createIkebanaDish } from '../../props/flowers/containers';
import { createVessel } from '../../props/vessels';
import { defineScene } from '../../scene/defineScene';
import { ASH, LIMESTONE, WALNUT } from '../../scene/materialPresets';
import { createGlaze, createStoneware } from '../../scene/materials';
import { placeNode, scaleNode } from '../../scene/nodes';
import type { Scene } from '../../scene/types';
import { createPlasterBackdrop, createScreenBackdrop } from '../../stillLife/backdrops';
import { defineCutout } from '../../stillLife/defineCutout';
import { createTokonoma } from '../../stillLife/indoorSettings';
import { createStillLifeScene } from '../../stillLife/stillLifeScene';

const CALLA_PATHS = {
  level: [
    '-5,0,60 -16,0,150 -42,0,270 -78,-6,365',
    '0,8,60 0,10,150 0,10,270 0,4,372',
    '5,0,60 16,0,150 42,0,270 78,-6,365',
  ],
  stepped: [
    '-5,0,60 -16,0,150 -36,0,220 -70,-6,278',
    '0,8,60 0,10,150 0,10,270 0,4,372',
    '5,0,60 16,-4,140 30,-8,172 52,-14,198',
  ],
};

function createMagnoliaScene(): Scene {
  return createStillLifeScene(
    [
      createTokonoma(),
      createIkebanaDish(createGlaze('#2a2c30'), -0.04),
      createMagnolia('-40,10,30 -44,10,140 -68,10,250 -66,10,340 -100,5,440 -108,0,510', [0.52, 0.7, 0.84]),
      createMagnolia('-48,0,30 -92,-12,110 -150,-25,160 -195,-40,225 -236,-50,270', [0.62, 0.7]),
      createCamellia({ path: '-32,-8,30 10,-35,68 66,-65,92', facing: [0.3, -0.9, 0.6] }, '#d42a3c', [0.42, 0.72, 0.8]),
    ],
    { target: [-0.07, 0, 0.275], frameSize: 0.74, elevation: 11, lightDirection: [-1, -0.65, 0.6] },
  );
}

function createCallaTrioScene(paths: string[]): Scene {
  return createStillLifeScene(
    [
      createPlasterBackdrop('#a5644a', LIMESTONE, 0.24),
      scaleNode(createVessel('cylinderVase', createGlaze('#2c3634')), 0.8),
      ...paths.map((path, index) => createCalla({ path, facing: [(index - 1) * 0.5, -0.45, 1] }, (index - 1) * 15)),
    ],
    { target: [0, 0, 0.25], frameSize: 0.63, elevation: 9 },
  );
}

function createIrisScene(): Scene {
  const leaves = [
    placeNode(createStrapLeaf(0.4, 0.022, -16), [0.02, 0.015, 0.03]),
    placeNode(createStrapLeaf(0.34, 0.022, 34), [0.055, 0.015, 0.03]),
    placeNode(createStrapLeaf(0.25, 0.02, -52), [0.012, 0, 0.03]),
    placeNode(createStrapLeaf(0.2, 0.02, 58), [0.06, -0.01, 0.03]),
    placeNode(createStrapLeaf(0.15, 0.018, -20), [0.03, -0.025, 0.03]),
  ];
  return createStillLifeScene(
    [
      createScreenBackdrop(WALNUT, 0.3),
      createIkebanaDish(createStoneware('#d9d6c6'), 0.04),
      createIris({ path: '40,10,30 42,10,250 52,4,470' }, 12),
      createIris({ path: '30,0,30 2,-8,190 -58,-24,335' }, -20),
      createIris({ path: '48,-12,30 62,-30,120 96,-55,205' }, 25),
      ...leaves,
    ],
    { target: [0.01, 0, 0.262], frameSize: 0.68, elevation: 11, lightDirection: [-1, -0.6, 0.7] },
  );
}

function createEmptyWallScene(): Scene {
  return createStillLifeScene([createPlasterBackdrop('#4a5c74', ASH)], {
    target: [0, 0, 0.29],
    frameSize: 0.8,
    elevation: 6,
  });
}

export default [
  defineScene('flowers_03_magnolia', createMagnoliaScene),
  ...Object.entries(CALLA_PATHS).map(([name, paths]) =>
    defineScene(`flowers_03_${name}`, () => createCallaTrioScene(paths)),
  ),
  defineScene('flowers_03_irises', createIrisScene),
  defineScene('flowers_03_wall', createEmptyWallScene, { size: [540, 600] }),
  defineCutout(
    'flowers_03_cutout_magnolia',
    () => createMagnolia('0,0,0 4,0,120 -14,0,230 6,0,330 0,0,410', [0.5, 0.66, 0.82]),
    [300, 750],
    { target: [0, 0, 0.24], frameSize: 0.5 },
  ),
  defineCutout('flowers_03_cutout_eucalyptus', () => createEucalyptus('0,0,0 8,0,140 6,0,270 -10,0,380'), [210, 660], {
    target: [0, 0, 0.21],
    frameSize: 0.44,
  }),
  defineCutout(
    'flowers_03_cutout_camellia',
    () => createCamellia({ path: '0,0,0 -6,0,90 0,0,180', facing: [0, -1, 0.5] }, '#d42a3c', [0.55, 0.7]),
    [225, 390],
    { target: [0, 0, 0.122], frameSize: 0.26 },
  ),
  defineCutout('flowers_03_cutout_vase', () => createVessel('moonJar', createStoneware('#efe7d6')), [240, 240], {
    target: [0, 0, 0.1],
    frameSize: 0.225,
    elevation: 4,
  }),
];
