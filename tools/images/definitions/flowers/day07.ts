import { createCamellia, createEucalyptus, createWinterberry } from '../../props/flowers/branches';
import { createNarcissus, createTulip } from '../../props/flowers/bulbs';
import { createSmallBottle } from '../../props/flowers/containers';
import { createChrysanthemum, createCosmos, createPoppy, createPoppyBud } from '../../props/flowers/gardenFlowers';
import { createGinkgo } from '../../props/flowers/ginkgo';
import { createVessel } from '../../props/vessels';
import { defineScene } from '../../scene/defineScene';
import { LIMESTONE } from '../../scene/materialPresets';
import { createGlass, createGlaze, createStoneware } from '../../scene/materials';
import { createGroup, placeNode, scaleNode } from '../../scene/nodes';
import type { Scene, SceneNode } from '../../scene/types';
import { createCurtainBackdrop } from '../../stillLife/backdrops';
import { createWallNiche } from '../../stillLife/indoorSettings';
import { createDuskTerrace } from '../../stillLife/outdoorSettings';
import { createStillLifeScene } from '../../stillLife/stillLifeScene';

interface Layout {
  eucalyptusPaths: string[];
  tulipPaths: string[];
}

const LAYOUTS: Record<string, Layout> = {
  fan: {
    eucalyptusPaths: ['0,0,70 -22,6,130 -80,10,200 -160,10,235', '0,0,70 22,6,130 80,10,200 160,10,235'],
    tulipPaths: [
      '0,0,70 -10,4,130 -36,4,205 -70,0,262',
      '0,6,70 0,10,130 0,12,220 0,8,310',
      '0,0,70 10,4,130 36,4,205 70,0,262',
    ],
  },
  sweep: {
    eucalyptusPaths: ['0,0,70 8,12,130 50,20,270 150,20,385', '0,0,70 22,6,130 90,0,165 175,-10,140'],
    tulipPaths: [
      '0,0,70 -10,4,130 -20,4,170 -36,0,196',
      '0,6,70 0,6,130 4,0,220 30,-10,295',
      '0,0,70 12,0,130 50,-10,192 98,-20,225',
    ],
  },
};

/** The stems of the finished arrangement, in the three groups in which they go into the vase. */
function createStemLayers(): SceneNode[][] {
  return [
    [
      createEucalyptus('0,0,80 -12,14,145 -48,26,290 -125,26,430', 14),
      createEucalyptus('0,0,80 24,8,145 95,10,215 185,0,238', 10),
      createEucalyptus('0,0,80 -26,-8,142 -80,-26,160 -135,-40,135', 7),
    ],
    [
      createChrysanthemum({ path: '0,0,80 -8,-20,140 -22,-44,165', facing: [-0.3, -1, 0.5] }, '#f4ac7c', [0.7]),
      createChrysanthemum({ path: '0,0,80 18,-14,142 54,-30,178', facing: [0.5, -0.9, 0.6] }, '#f9e6c4', [0.7]),
      createPoppy({ path: '0,0,80 -8,-4,145 -30,-14,205 -56,-24,252', facing: [-0.4, -1, 0.5] }, '#ee5c2c'),
    ],
    [
      createPoppy({ path: '0,0,80 6,4,145 12,6,240 44,0,330', facing: [0.4, -0.8, 0.7] }, '#f7a03c'),
      createPoppyBud({ path: '0,0,80 2,10,145 -8,14,290 -10,14,400 4,14,434 26,12,438', facing: [0.4, 0, -1] }),
      createNarcissus({ path: '0,0,80 14,2,145 52,0,220 104,-10,278', facing: [0.6, -1, 0.3] }),
      createNarcissus({ path: '0,0,80 6,-6,145 16,-16,200 26,-26,240', facing: [0.1, -1, 0.3] }),
    ],
  ];
}

function createArrangementScene(layerCount: number): Scene {
  return createStillLifeScene(
    [
      createDuskTerrace(),
      scaleNode(createVessel('moonJar', createStoneware('#efe7d6')), 0.68),
      ...createStemLayers().slice(0, layerCount).flat(),
    ],
    {
      target: [0.018, 0, 0.225],
      frameSize: 0.59,
      elevation: 8,
      lightDirection: [-1, -0.8, 0.45],
      lightColor: '#ffe4c0',
      skyStrength: 0.26,
    },
  );
}

function createBalanceScene({ eucalyptusPaths, tulipPaths }: Layout): Scene {
  return createStillLifeScene(
    [
      placeNode(createWallNiche(), [0, 0.015, 0], 0, [1.11, 1, 1.015]),
      scaleNode(createVessel('moonJar', createGlaze('#3c5a50')), 0.6),
      ...eucalyptusPaths.map((path) => createEucalyptus(path, 10)),
      ...tulipPaths.map((path) => createTulip({ path }, '#dc4660')),
      createChrysanthemum({ path: '0,0,70 0,-16,125 0,-34,148', facing: [0, -1, 0.55] }, '#f2b0a8', [0.7, 0.72]),
    ],
    { target: [0, 0, 0.205], frameSize: 0.57, elevation: 8, lightDirection: [-0.45, -1, 0.4] },
  );
}

function createLeftoverScene(): Scene {
  const groups = [
    createGroup([createSmallBottle(createGlass('#e9c48a')), createGinkgo('10,0,10 -4,0,130 -14,0,210 -6,0,290', 6)], {
      position: [-0.115, 0.02, 0],
    }),
    createGroup(
      [
        createVessel('budVase', createGlaze('#35527c')),
        createCosmos({ path: '0,0,90 0,0,150 12,0,250 4,0,345', facing: [0.1, -1, 0.5] }, '#e87ca8'),
      ],
      { position: [0, 0.06, 0] },
    ),
    createGroup(
      [
        createVessel('teacup', createGlaze('#f3f1ea')),
        createCamellia({ path: '0,15,14 0,0,36 0,-10,48', facing: [-0.1, -0.8, 0.8] }, '#d42a3c', [0.9, 1]),
      ],
      { position: [0.03, -0.08, 0] },
    ),
    createGroup(
      [
        { ...createSmallBottle(createStoneware('#b4cbb8')), scale: 0.8 },
        createWinterberry('0,0,40 2,0,110 14,0,170 36,0,235', 16, 0.5),
      ],
      { position: [0.125, 0.02, 0] },
    ),
  ];
  return createStillLifeScene([createCurtainBackdrop('#e8e0cf', LIMESTONE, 0.22), ...groups], {
    target: [0, 0, 0.185],
    frameSize: 0.54,
    elevation: 11,
    lightDirection: [-1, -0.6, 0.6],
    sampleCount: 5,
  });
}

export default [
  ...['lines', 'faces', 'finished'].map((name, index) =>
    defineScene(`flowers_07_${name}`, () => createArrangementScene(index + 1)),
  ),
  ...Object.entries(LAYOUTS).map(([name, layout]) =>
    defineScene(`flowers_07_${name}`, () => createBalanceScene(layout)),
  ),
  defineScene('flowers_07_leftovers', createLeftoverScene),
];
