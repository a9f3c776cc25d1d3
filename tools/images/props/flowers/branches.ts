import { createRandom } from '../../random';
import { darkenColor, mixColors } from '../../scene/colors';
import { createMatte, createPaint, createStone } from '../../scene/materials';
import { createGroup } from '../../scene/nodes';
import { GOLDEN_ANGLE } from '../../scene/points';
import { createLathe, createSphere, createTube } from '../../scene/primitives';
import type { Color, GroupNode } from '../../scene/types';
import { type Blade, createBlade, createWhorl } from './blade';
import { createStamens } from './flowerCenters';
import {
  arrangeLeaves,
  attachToStem,
  createFloweringStem,
  getEvenFractions,
  type StemPath,
  type StemPose,
  TWIG_BARK,
} from './stem';

export const CAMELLIA_LEAF: Blade = {
  length: 0.068,
  width: 0.036,
  widestFraction: 0.48,
  tipSharpness: 1.15,
  angles: [-12, 0, 14, 34],
  cupAngle: -14,
  colors: ['#35602c', '#264e28'],
  veinColor: '#8fae58',
  crease: 0,
  roughness: 0.3,
};
const EUCALYPTUS_LEAF: Blade = {
  ...CAMELLIA_LEAF,
  length: 0.044,
  width: 0.04,
  tipSharpness: 0.52,
  colors: ['#7c9a80', '#8ca898'],
  veinColor: '#b4c2a4',
  roughness: 0.7,
};
const CAMELLIA_PETAL = {
  length: 0.04,
  width: 0.04,
  widestFraction: 0.66,
  tipSharpness: 0.42,
  cupAngle: 24,
  ruffle: 0.06,
};
const MAGNOLIA_PETAL: Blade = {
  length: 0.066,
  width: 0.031,
  widestFraction: 0.6,
  tipSharpness: 0.62,
  angles: [62, 24, 4, -4, 4],
  cupAngle: 55,
  colors: ['#a8386c', '#dc8cac', '#f7dfe2', '#fdf6f0'],
};

export function createCamelliaHead(color: Color): GroupNode {
  const colors = [darkenColor(color, 0.12), color, mixColors(color, '#ffffff', 0.08)];
  const petal = { ...CAMELLIA_PETAL, angles: [72, 52, 56, 78], colors };
  return createGroup([
    createWhorl(petal, 5, { tiltAngle: 14 }),
    createWhorl(petal, 5, { startAngle: 36, tiltAngle: -4, scale: 0.84, seed: 2 }),
    createStamens({ baseRadius: 0.005, tipRadius: 0.0075, height: 0.02 }),
  ]);
}

function createWoodyBud(color: Color): GroupNode {
  return createGroup([
    createLathe('0,0 6,4 8,11 6,18 2,23 0,24', createMatte(color)),
    createLathe('0,-1 6,2 8.6,9 8,13 0,13', createStone('#8a9654', 0.03)),
  ]);
}

function createCamelliaShoot(head: GroupNode, pose: StemPose, leafFractions: number[], seed: number): GroupNode {
  return createGroup([
    createFloweringStem(head, pose, 0.0026, '#5c4632'),
    arrangeLeaves(createBlade(CAMELLIA_LEAF), pose.path, leafFractions, seed),
  ]);
}

export function createCamellia(pose: StemPose, color: Color, leafFractions: number[]): GroupNode {
  return createCamelliaShoot(createCamelliaHead(color), pose, leafFractions, 5);
}

export function createCamelliaBud(pose: StemPose, color: Color, leafFractions: number[]): GroupNode {
  return createCamelliaShoot(createWoodyBud(color), pose, leafFractions, 2);
}

/** A leafless branch with a flower at its tip, and a side shoot with a flower or a bud at each of shootFractions. */
export function createMagnolia(path: StemPath, shootFractions: number[]): GroupNode {
  const flower = createGroup([
    createWhorl(MAGNOLIA_PETAL, 3, { tiltAngle: -5 }),
    createWhorl(MAGNOLIA_PETAL, 3, { startAngle: 60, tiltAngle: 10 }),
    createWhorl(MAGNOLIA_PETAL, 2, { startAngle: 100, tiltAngle: 36, scale: 0.92 }),
    createSphere(0.005, createMatte('#75683e')),
  ]);
  const shootPath = '0,0,0 0,16,14 0,27,40';
  const shoots = shootFractions.map((fraction, index) => {
    const head = index % 2 ? flower : createGroup([createWoodyBud('#d488a8')], { scale: [0.95, 0.95, 1.7] });
    const shoot = createGroup([createTube(shootPath, 0.0021, TWIG_BARK), attachToStem(head, shootPath, 1, 0, 0.85)]);
    return attachToStem(shoot, path, fraction, index % 2 ? -110 : 100);
  });
  return createGroup([createTube(path, [0.005, 0.004, 0.0024], TWIG_BARK), attachToStem(flower, path, 1), ...shoots]);
}

export function createEucalyptus(path: StemPath, leafCount = 12): GroupNode {
  return createGroup([
    createTube(path, [0.002, 0.0008], createMatte('#8a6450')),
    arrangeLeaves(createBlade(EUCALYPTUS_LEAF), path, getEvenFractions(leafCount, 0.38), leafCount),
  ]);
}

export function createWinterberry(path: StemPath, berryCount: number, bareFraction = 0.45): GroupNode {
  const random = createRandom(berryCount);
  const berry = createSphere(0.0046, createPaint('#cc1e18', 0.3), { position: [0.0062, 0, 0] });
  const clusterFractions = getEvenFractions(Math.ceil(berryCount / 4), bareFraction, 0.95);
  const berries = clusterFractions.flatMap((fraction) =>
    [0, 1, 2, 3].map((index) =>
      attachToStem(
        berry,
        path,
        fraction + random(-0.02, 0.02),
        index * GOLDEN_ANGLE + fraction * 900,
        random(0.8, 1.15),
      ),
    ),
  );
  return createGroup([createTube(path, [0.003, 0.001], TWIG_BARK), ...berries]);
}
