import { createWinterberry } from '../../props/flowers/branches';
import { createTulip } from '../../props/flowers/bulbs';
import { createBunchPoses } from '../../props/flowers/bunch';
import { createChrysanthemum, createPoppy } from '../../props/flowers/gardenFlowers';
import { createGinkgo, createGinkgoLeaf } from '../../props/flowers/ginkgo';
import { createVessel } from '../../props/vessels';
import { defineScene } from '../../scene/defineScene';
import { OAK } from '../../scene/materialPresets';
import { createGlaze, createPaint, createStoneware } from '../../scene/materials';
import { createGroup, placeNode, scaleNode } from '../../scene/nodes';
import type { Color, GroupNode, Scene } from '../../scene/types';
import { createTiledBackdrop } from '../../stillLife/backdrops';
import { defineCutout } from '../../stillLife/defineCutout';
import { createWindowsill } from '../../stillLife/indoorSettings';
import { createCourtyardStep, createHillView } from '../../stillLife/outdoorSettings';
import { createStillLifeScene } from '../../stillLife/stillLifeScene';

function createAutumnScene(): Scene {
  const fallenLeaf = createGroup([createGinkgoLeaf()], { rotation: [-86, 0, 0] });
  return createStillLifeScene(
    [
      createCourtyardStep(),
      scaleNode(createVessel('storageJar', createStoneware('#b08c62')), [0.32, 0.32, 0.29]),
      createGinkgo('10,0,60 -16,6,150 -50,10,250 -110,10,335 -150,5,430', 11),
      createGinkgo('-10,0,60 20,10,150 78,16,205 165,16,262', 7),
      createChrysanthemum({ path: '0,0,90 -12,-14,148 -30,-32,178', facing: [-0.5, -1, 0.5] }, '#c4501e', [0.75]),
      createChrysanthemum({ path: '0,0,90 10,-8,150 28,-16,218', facing: [0.2, -0.9, 0.7] }, '#e2832a', [0.55, 0.65]),
      placeNode(fallenLeaf, [-0.09, -0.06, 0.001], 110),
      placeNode(fallenLeaf, [-0.16, -0.03, 0.001], 20),
    ],
    {
      target: [-0.02, 0, 0.225],
      frameSize: 0.61,
      elevation: 13,
      light: 'window',
      lightDirection: [-1, -0.8, 0.45],
      skyStrength: 0.45,
      exposure: 0.25,
    },
  );
}

function createTulipBunchScene(colors: Color[]): Scene {
  const poses = createBunchPoses({
    stemCount: 9,
    mouthRadius: 0.03,
    mouthHeight: 0.16,
    lengthRange: [0.1, 0.21],
    spreadAngle: 40,
    // With this seed, no two flower heads intersect.
    seed: 2763,
  });
  return createStillLifeScene(
    [
      createTiledBackdrop('#8f9c98', OAK, 0.24),
      scaleNode(createVessel('cylinderVase', createStoneware('#efe7d6')), [1, 1, 0.89]),
      ...poses.map(({ path }, index) =>
        createTulip({ path }, colors[index % colors.length], {
          leafFractions: index > 2 ? [0.2] : [],
          leafAngle: index * 137 - 30,
        }),
      ),
    ],
    { target: [0, 0, 0.215], frameSize: 0.56, elevation: 10, lightDirection: [-1, -0.7, 0.55] },
  );
}

function createWinterScene(): Scene {
  const snowView = createHillView(['#c4ccd4', '#b4c0cc', '#a4b4c4'], '#9cadc2', '#f2f4f6');
  return createStillLifeScene(
    [
      placeNode(createWindowsill(snowView, createPaint('#e4e6e4')), [0.02, 0, 0], 0, 1.16),
      createVessel('pearVase', createGlaze('#f3f1ea', '#e6ebe6')),
      createWinterberry('0,0,170 4,0,245 34,0,340 44,0,430 88,0,540', 48),
      createWinterberry('30,0,330 85,-10,372 158,-15,410', 20, 0.3),
      createWinterberry('0,0,170 -8,0,240 -48,-8,305 -112,-12,365', 16, 0.58),
      createWinterberry('42,0,410 12,5,455 0,5,500', 12, 0.4),
    ],
    { target: [0.02, 0, 0.272], frameSize: 0.67, elevation: 7 },
  );
}

/** The stems start at the mouth of the vase that the lesson's color_editor draws. */
function createPoppyStems(): GroupNode {
  return createGroup([
    createPoppy({ path: '-5,0,0 -26,0,50 -78,0,105', facing: [-0.4, -1, 0.5] }, '#f2682a'),
    createPoppy({ path: '0,0,0 4,4,90 -2,6,185', facing: [0, -1, 0.7] }, '#f7902c'),
    createPoppy({ path: '5,0,0 30,0,42 76,0,78', facing: [0.3, -1, 0.6] }, '#f2682a'),
  ]);
}

export default [
  defineScene('flowers_06_autumn', createAutumnScene),
  defineScene('flowers_06_vivid', () => createTulipBunchScene(['#e02420', '#f9c414', '#7c2c9c'])),
  defineScene('flowers_06_muted', () => createTulipBunchScene(['#e6b0a8', '#f6e8cc', '#c9aec4'])),
  defineScene('flowers_06_winter', createWinterScene),
  defineCutout('flowers_06_poppies', createPoppyStems, [900, 900], {
    target: [0, 0, 0.05],
    frameSize: 0.45,
    elevation: 0,
    lightDirection: [-1, -0.9, 0.7],
    sampleCount: 5,
  }),
];
