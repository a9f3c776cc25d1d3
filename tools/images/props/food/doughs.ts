import { MathUtils } from 'three';

import { createGradient, mixColors } from '../../scene/colors';
import { createSurfaceGeometry, smoothProfile } from '../../scene/geometry';
import { sampleNoise, sampleNoiseAt } from '../../scene/noise';
import { getPointAtFraction, getPolarPoint, parsePoints2 } from '../../scene/points';
import type { MeshNode } from '../../scene/types';
import { createCutPiece, type FacePoint } from './cutPiece';
import { paintFood } from './foodMesh';

const { smoothstep } = MathUtils;

/** The [y, z] section through the middle of a dumpling, from the base over the seam and back to the base. */
const DUMPLING_SECTION = smoothProfile(
  parsePoints2('0,0 -13,0.5 -18,8 -14,18 -5,25 -2,30 -1.6,35 1.6,35 2,30 5,25 14,18 17,8 13,0.5 0,0', 'mm'),
  5,
);

/** A pan-fried dumpling, 7.5 cm long, that lies along X with its pleats towards the viewer. */
export function createDumpling(seed = 0): MeshNode {
  const geometry = createSurfaceGeometry(
    (u, v) => {
      const [y, z] = getPointAtFraction(DUMPLING_SECTION, v);
      const along = Math.sin((u - 0.5) * Math.PI);
      const fullness = Math.max(0, 1 - along ** 2);
      const phase = along * 17 + z * 190 * Math.tanh(along * 4) + 2 * sampleNoise(along * 2, seed + 0.5);
      const pleat = Math.sin(phase + 0.35 * Math.sin(phase)) * smoothstep(z, 0.012, 0.03) * fullness ** 0.3;
      const radiusScale = 1 + 0.16 * sampleNoiseAt([along * 0.037 + seed, y, z], 0.012);
      return [
        along * 0.037 + 0.0012 * pleat,
        y * radiusScale * fullness ** 0.7 + 0.0019 * pleat - 0.012 * along ** 2,
        z * 0.9 * fullness ** 0.36 + 0.0002 * pleat,
      ];
    },
    [120, DUMPLING_SECTION.length - 1],
  );
  const getColor = createGradient(
    '#8a4212',
    ['#d48a2c', 0.14],
    ['#ecca88', 0.28],
    ['#e6d4a8', 0.45],
    ['#f4e4c2', 0.75],
    '#f6e8ca',
  );
  return paintFood(geometry, 'moist', (vertex) => {
    const height = vertex[2] / 0.032;
    const doughColor = getColor(
      height - 0.17 + 0.22 * sampleNoiseAt(vertex, 0.008) + 0.08 * sampleNoiseAt(vertex, 0.002),
    );
    const fillingWeight = smoothstep(sampleNoiseAt(vertex, 0.005), 0, 0.5) * Math.exp(-(((height - 0.5) / 0.14) ** 2));
    return mixColors(doughColor, '#94a060', 0.5 * fillingWeight);
  });
}

/** 10 cm wide and 1.3 cm thick. */
export function createPancake(seed: number): MeshNode {
  const profile = smoothProfile(
    parsePoints2('0,0 40,0 48,2 51,6.5 48,11 42,12.6 32,13 21,13.2 10,13.3 0,13.3', 'mm'),
    8,
  );
  const geometry = createSurfaceGeometry(
    (u, v) => {
      const [radius, z] = getPointAtFraction(profile, v);
      const [x, y] = getPolarPoint(radius, u * 360);
      const radiusScale =
        1 + 0.06 * sampleNoiseAt([x, y, seed], 0.037) + 0.022 * sampleNoiseAt([x, y, z * 2 + seed], 0.0047);
      return [x * radiusScale, y * radiusScale, z + 0.04 * radius * sampleNoiseAt([x, y, seed], 0.033)];
    },
    [150, profile.length - 1],
  );
  const getColor = createGradient('#f8e2a6', '#ecbc62', '#cc8430', '#a45a1c');
  return paintFood(geometry, 'dry', (vertex, [, v]) => {
    const browning = 0.72 * smoothstep(Math.abs(v - 1 / 3), 0.04, 0.2);
    return getColor(browning + 0.24 * sampleNoiseAt(vertex, 0.013) + 0.2 * sampleNoiseAt(vertex, 0.003));
  });
}

function getCrumbHoleDepth({ x, y, distance }: FacePoint): number {
  const holes =
    smoothstep(sampleNoise(x * 7, y * 5), 0.3, 0.55) + 0.5 * smoothstep(sampleNoise(x * 19, y * 14), 0.1, 0.5);
  return holes * (1 - smoothstep(distance, 0.8, 0.92));
}

/** A slice of a round loaf, 14 cm along X and 1.3 cm thick. `browning` runs from 0 (fresh) to 1 (toasted). */
export function createBreadSlice(browning = 0): MeshNode {
  const getColor = createGradient('#f4e4be', '#e2bc74', '#bc7a30', '#74381a');
  return createCutPiece({
    radius: 0.046,
    height: 0.013,
    finish: 'dry',
    getColor: (point) => {
      const crust = smoothstep(point.distance, 0.86, 1) * (0.75 + 0.35 * sampleNoise(point.x * 4, point.y * 4));
      const toasting = browning * (0.36 + 0.3 * sampleNoise(point.x * 2.5, point.y * 2.5));
      return getColor(Math.max(crust, toasting + 0.2 * getCrumbHoleDepth(point)));
    },
    getRelief: (point) => -0.003 * getCrumbHoleDepth(point),
    getOutline: ({ angle }) => 1 / Math.hypot(Math.cos(angle) / 1.5, Math.sin(angle) / (angle < 0 ? 0.75 : 1.1)),
  });
}
