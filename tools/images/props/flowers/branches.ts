import { createRandom } from '../../random';
import { createGradient, darkenColor, mixColors } from '../../scene/colors';
import { createSurfaceGeometry, paintGeometry } from '../../scene/geometry';
import { createMatte, createPaint, createStone } from '../../scene/materials';
import { createGroup, createMesh } from '../../scene/nodes';
import { sampleNoise } from '../../scene/noise';
import { getPolarPoint, GOLDEN_ANGLE } from '../../scene/points';
import { createLathe, createSphere, createTube } from '../../scene/primitives';
import type { Color, GroupNode } from '../../scene/types';
import { type Blade, createBlade, createWhorl, PETAL_MATERIAL } from './blade';
import { createStamens } from './flowerCenters';
import {
  arrangeLeaves,
  attachToStem,
  createFloweringStem,
  spreadFractions,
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
    createWhorl(petal, 5, { spread: 14 }),
    createWhorl(petal, 5, { turn: 36, spread: -4, scale: 0.84, seed: 2 }),
    createStamens(0.005, 0.0075, 0.02),
  ]);
}

function createWoodyBud(color: Color): GroupNode {
  return createGroup([
    createLathe('0,0 6,4 8,11 6,18 2,23 0,24', createMatte(color)),
    createLathe('0,-1 6,2 8.6,9 8,13 0,13', createStone('#8a9654', 0.03)),
  ]);
}

/** A camellia shoot that ends in an open flower, or in a bud if isBud is true. */
export function createCamellia(pose: StemPose, color: Color, leafFractions: number[], isBud = false): GroupNode {
  return createGroup([
    createFloweringStem(isBud ? createWoodyBud(color) : createCamelliaHead(color), pose, 0.0026, '#5c4632'),
    arrangeLeaves(createBlade(CAMELLIA_LEAF), pose.path, leafFractions, isBud ? 2 : 5),
  ]);
}

/** A leafless branch with a flower at its tip, and a side shoot with a flower or a bud at each of shootFractions. */
export function createMagnolia(path: StemPath, shootFractions: number[]): GroupNode {
  const flower = createGroup([
    createWhorl(MAGNOLIA_PETAL, 3, { spread: -5 }),
    createWhorl(MAGNOLIA_PETAL, 3, { turn: 60, spread: 10 }),
    createWhorl(MAGNOLIA_PETAL, 2, { turn: 100, spread: 36, scale: 0.92 }),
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
    arrangeLeaves(createBlade(EUCALYPTUS_LEAF), path, spreadFractions(leafCount, 0.38), leafCount),
  ]);
}

/** A notched yellow fan on a stalk, upright and facing the viewer. */
export function createGinkgoLeaf(): GroupNode {
  const getColor = createGradient('#c9bc3c', '#f2c62c', '#eeb020');
  const fan = createSurfaceGeometry(
    (u, v) => {
      const notch = 0.3 * Math.exp(-(((u - 0.5) / 0.035) ** 2));
      const radius = 0.036 * v * (1 - notch + 0.09 * sampleNoise(u * 11));
      const [x, z] = getPolarPoint(radius, 90 + (u - 0.5) * (70 + 65 * v));
      return [x, 0.007 * v * sampleNoise(u * 3, v), 0.022 + z];
    },
    [40, 8],
  );
  return createGroup([
    createTube('0,0,0 1,0,12 0,0,25', 0.0006, createMatte('#c2ae40')),
    createMesh(
      paintGeometry(fan, (_, [u, v]) => getColor(v + 0.3 * sampleNoise(u * 23))),
      PETAL_MATERIAL,
    ),
  ]);
}

export function createGinkgo(path: StemPath, leafCount: number): GroupNode {
  return createGroup([
    createTube(path, [0.004, 0.0016], TWIG_BARK),
    arrangeLeaves(createGinkgoLeaf(), path, spreadFractions(leafCount, 0.42), leafCount),
  ]);
}

export function createWinterberry(path: StemPath, berryCount: number, bareFraction = 0.45): GroupNode {
  const random = createRandom(berryCount);
  const berry = createSphere(0.0046, createPaint('#cc1e18', 0.3), { position: [0.0062, 0, 0] });
  const clusterFractions = spreadFractions(Math.ceil(berryCount / 4), bareFraction, 0.95);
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
