import { createGradient } from '../../scene/colors';
import { createSurfaceGeometry, paintGeometry } from '../../scene/geometry';
import { createFoliage, createMatte } from '../../scene/materials';
import { createGroup, createMesh } from '../../scene/nodes';
import { sampleNoise } from '../../scene/noise';
import { getPolarPoint } from '../../scene/points';
import { createTube } from '../../scene/primitives';
import type { GroupNode } from '../../scene/types';
import { PETAL_MATERIAL } from './blade';
import { arrangeLeaves, getEvenFractions, type StemPath, TWIG_BARK } from './stem';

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

/** A leaf for close-ups, whose veins are modelled. It lies on z = 0 and points along +Y. */
export function createVeinedGinkgoLeaf(): GroupNode {
  const material = createFoliage('#f2c230', '#e0a020');
  const blade = createSurfaceGeometry(
    (u, v) => {
      const notch = 0.3 * Math.exp(-(((u - 0.5) * 28) ** 2));
      const radius = 0.05 * v * (1 - notch + 0.07 * sampleNoise(u * 13));
      return [
        ...getPolarPoint(radius, 90 + (0.5 - u) * (70 + 65 * v)),
        0.00025 * v * Math.sin(u * 130) + 0.004 * v * v * (1 + Math.sin(u * 8)),
      ];
    },
    [120, 10],
  );
  return createGroup([createMesh(blade, material), createTube('0,3,0 1,-18,0 7,-38,0', 0.0009, material)]);
}

export function createGinkgo(path: StemPath, leafCount: number): GroupNode {
  return createGroup([
    createTube(path, [0.004, 0.0016], TWIG_BARK),
    arrangeLeaves(createGinkgoLeaf(), path, getEvenFractions(leafCount, 0.42), leafCount),
  ]);
}
