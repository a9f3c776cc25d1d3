import { MathUtils } from 'three';

import { createGradient } from '../../scene/colors';
import { createMatte } from '../../scene/materials';
import { createGroup } from '../../scene/nodes';
import { sampleNoise } from '../../scene/noise';
import { createSphere } from '../../scene/primitives';
import type { GroupNode, MeshNode } from '../../scene/types';
import { createCutPiece } from './cutPiece';
import { getSprinklePositions, scatterPieces } from './scattering';

/** Half a soft-boiled egg. */
export function createEggHalf(): MeshNode {
  const getColor = createGradient(
    '#cc5a04',
    ['#e27c0c', 0.46],
    ['#ecb038', 0.63],
    ['#eee4cc', 0.67],
    ['#e6d4b0', 0.88],
    '#b07c40',
  );
  return createCutPiece({
    radius: 0.02,
    height: 0.018,
    isHalf: true,
    getColor: ({ distance, x, y }) =>
      getColor(distance + 0.07 * sampleNoise(x * 3, y * 3) + 0.04 * sampleNoise(x * 12, y * 12)),
    getRelief: ({ distance }) => -0.001 * (1 - MathUtils.smoothstep(distance, 0.3, 0.6)),
    getOutline: ({ x }) => 1 + 0.26 * x ** 2 + 0.08 * x ** 3,
  });
}

/** 9 cm wide, with a browned edge and a little pepper. */
export function createFriedEgg(): GroupNode {
  const getColor = createGradient('#f8dc90', ['#faf6ea', 0.45], ['#f8f0dc', 0.85], ['#e2ac54', 0.94], '#9c5a1c');
  const white = createCutPiece({
    radius: 0.042,
    height: 0.0015,
    finish: 'moist',
    getColor: ({ distance, x, y }) => getColor(distance + 0.12 * sampleNoise(x * 7, y * 7)),
    getRelief: ({ distance, x, y }) =>
      0.004 * (1 - MathUtils.smoothstep(distance, 0.55, 0.95)) + 0.0022 * distance * sampleNoise(x * 5, y * 5),
    getOutline: ({ x, y }) =>
      1 + 0.12 * x ** 2 + 0.2 * sampleNoise(x * 1.8, y * 1.8, 3.3) + 0.04 * sampleNoise(x * 8, y * 8),
  });
  const yolk = { color: '#f79a0c', roughness: 0.14, emission: 0.1 };
  return createGroup([
    white,
    createSphere(0.0165, yolk, { position: [0.003, 0.002, 0.005], scale: [1, 1, 0.6] }),
    scatterPieces(
      [createSphere(0.0005, createMatte('#33241a'), { scale: [1.5, 1, 1] })],
      getSprinklePositions(36, 0.028, [0, 0, 0.0054]),
      40,
    ),
  ]);
}
