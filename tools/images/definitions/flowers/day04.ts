import { createBlade } from '../../props/flowers/blade';
import { CAMELLIA_LEAF, createCamellia, createCamelliaBud, createEucalyptus } from '../../props/flowers/branches';
import { createBunchPoses } from '../../props/flowers/bunch';
import { createChrysanthemum, createCosmos } from '../../props/flowers/gardenFlowers';
import type { StemPose } from '../../props/flowers/stem';
import { createJug, createVessel } from '../../props/vessels';
import { defineScene } from '../../scene/defineScene';
import { ASH } from '../../scene/materialPresets';
import { createGlaze, createPaint, createStoneware } from '../../scene/materials';
import { createGroup, placeNode, scaleNode } from '../../scene/nodes';
import type { Scene } from '../../scene/types';
import { createScreenBackdrop } from '../../stillLife/backdrops';
import { createWindowsill } from '../../stillLife/indoorSettings';
import { createHillView, createPatioBench } from '../../stillLife/outdoorSettings';
import { createStillLifeScene } from '../../stillLife/stillLifeScene';

const COSMOS_COLORS = ['#f2a0c0', '#fdf4f0', '#d8508c'];
const COSMOS_POSES: StemPose[] = [
  { path: '0,0,120 -6,0,180 -14,0,300 -44,0,420', facing: [-0.3, -1, 0.5] },
  { path: '0,0,120 16,0,180 48,-6,270 98,-14,335', facing: [0.3, -1, 0.6] },
  { path: '0,0,120 -16,-12,180 -42,-30,235 -82,-50,268', facing: [-0.4, -1, 0.5] },
];

function createPrunedScene(): Scene {
  const fallenLeaf = createGroup([createBlade({ ...CAMELLIA_LEAF, angles: [-14, 0, 12] })], { rotation: [-88, 0, 0] });
  return createStillLifeScene(
    [
      createScreenBackdrop(ASH, 0.24),
      scaleNode(createVessel('pearVase', createGlaze('#3a3430')), 0.68),
      createCamelliaBud(
        { path: '0,0,110 -3,0,165 -26,0,222 -80,0,262 -108,0,325 -150,0,360' },
        '#d42a3c',
        [0.62, 0.86, 0.95],
      ),
      createCamellia({ path: '-8,0,180 14,-8,208 36,-16,228', facing: [0.1, -1, 0.5] }, '#d42a3c', []),
      placeNode(fallenLeaf, [-0.08, -0.06, 0.002], 100),
      placeNode(fallenLeaf, [-0.12, -0.01, 0.002], 55),
      placeNode(fallenLeaf, [-0.09, -0.1, 0.002], -115),
      placeNode(fallenLeaf, [-0.14, -0.09, 0.002], 140, 0.85),
    ],
    { target: [-0.05, 0, 0.175], frameSize: 0.54, elevation: 17, lightDirection: [-1, -0.65, 0.7] },
  );
}

function createCosmosScene(stemCount: number): Scene {
  const summerView = createHillView(['#dfe6dc', '#a8c0cc', '#7499b8', '#5c82a8'], '#56705a', '#94aeb0');
  const addedPoses = createBunchPoses({
    stemCount: stemCount - COSMOS_POSES.length,
    mouthRadius: 0.027,
    mouthHeight: 0.18,
    lengthRange: [0.08, 0.225],
    spreadAngle: 46,
    seed: 3,
  });
  return createStillLifeScene(
    [
      createWindowsill(summerView, createPaint('#4f665e')),
      createJug(createGlaze('#efe8d8', '#e6ddc9')),
      ...[...COSMOS_POSES, ...addedPoses].map((pose, index) => createCosmos(pose, COSMOS_COLORS[index % 3])),
    ],
    { target: [0, 0, 0.235], frameSize: 0.58, elevation: 8, lightDirection: [-1, -0.7, 0.6] },
  );
}

function createClusterScene(): Scene {
  return createStillLifeScene(
    [
      placeNode(createPatioBench(), [-0.17, 0.06, 0], 0, 1.15),
      scaleNode(createVessel('moonJar', createStoneware('#5c4a40', '#2a1e18')), 0.6),
      createChrysanthemum({ path: '0,0,70 -16,-8,125 -42,-22,150', facing: [-0.6, -0.8, 0.6] }, '#a82c48', [0.7]),
      createChrysanthemum({ path: '0,0,70 8,-14,122 24,-36,138', facing: [0.3, -1, 0.5] }, '#e88c94', [0.7]),
      createChrysanthemum({ path: '0,0,70 0,0,130 -4,-4,195', facing: [0, -0.8, 0.8] }, '#c8506a', []),
      createEucalyptus('0,0,70 16,6,130 62,10,235 140,10,315 235,0,350', 11),
    ],
    { target: [0.085, 0, 0.2], frameSize: 0.57, elevation: 7, lightDirection: [-1, -0.7, 0.55] },
  );
}

export default [
  defineScene('flowers_04_pruned', createPrunedScene),
  defineScene('flowers_04_sparse', () => createCosmosScene(3)),
  defineScene('flowers_04_loose', () => createCosmosScene(10)),
  defineScene('flowers_04_dense', () => createCosmosScene(30)),
  defineScene('flowers_04_cluster', createClusterScene),
];
