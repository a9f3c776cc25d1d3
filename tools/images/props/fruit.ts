import { type BufferGeometry, MathUtils } from 'three';

import { createGradient, mixColors } from '../scene/colors';
import {
  createLatheGeometry,
  createSurfaceGeometry,
  deformGeometry,
  paintGeometry,
  smoothProfile,
} from '../scene/geometry';
import { createMatte } from '../scene/materials';
import { createGroup, createMesh, placeNode } from '../scene/nodes';
import { sampleNoise, sampleNoiseAt } from '../scene/noise';
import { getPolarPoint, parsePoints2 } from '../scene/points';
import { createLathe, createTube } from '../scene/primitives';
import { TILES } from '../scene/tiles';
import { offsetPoint } from '../scene/transforms';
import type { Color, GroupNode, Material, MeshNode, Point3 } from '../scene/types';

// The emission stands in for light scattered under the skin, which is slow to render.
const WAXY_SKIN: Material = {
  color: '#ffffff',
  secondColor: '#f4f0ea',
  hasVertexColors: true,
  roughness: 0.36,
  specular: 0.3,
  emission: 0.04,
  pattern: { tile: TILES.stone, size: 0.1, bumpDepth: 0.00022 },
};

function createPeel(color: Color, secondColor: Color, roughness: number, bumpDepth = 0.0001): Material {
  return { color, secondColor, roughness, specular: 0.35, pattern: { tile: TILES.stone, size: 0.16, bumpDepth } };
}

/** Gives a lathe slight irregularity and lobeCount vertical lobes. */
function addLobes(geometry: BufferGeometry, lobeCount: number, lobeDepth: number): BufferGeometry {
  return deformGeometry(geometry, ([x, y, z]) => {
    const radiusScale =
      1 + lobeDepth * Math.cos(lobeCount * Math.atan2(y, x)) + 0.06 * sampleNoise(x * 24, y * 24, z * 24);
    return [x * radiusScale, y * radiusScale, z];
  });
}

function createFruitBody(profile: string, peel: Material, lobeCount = 0, lobeDepth = 0): MeshNode {
  const body = createLathe(profile, peel);
  return { ...body, geometry: addLobes(body.geometry, lobeCount, lobeDepth) };
}

/** A lathe whose vertices are about 1 mm apart, so that vertex colours can show streaks and freckles. */
function createDenseLathe(profile: string): BufferGeometry {
  return createLatheGeometry(smoothProfile(parsePoints2(profile, 'mm'), 20), 220);
}

function createStalk(baseHeight: number, length: number): MeshNode {
  return createTube(
    [
      [0, 0, baseHeight],
      [length * 0.08, 0, baseHeight + length * 0.55],
      [length * 0.3, 0, baseHeight + length],
    ],
    [0.0018, 0.0013, 0.0019],
    createMatte('#4a3320'),
  );
}

/** Four dry, crinkled sepals that are fused around a raised ring. */
function createPersimmonCalyx(): MeshNode {
  const getColor = createGradient(
    '#5a4424',
    ['#a39458', 0.2],
    ['#55562a', 0.32],
    ['#77783c', 0.7],
    ['#7c6c3a', 0.9],
    '#4e3018',
  );
  const surface = createSurfaceGeometry(
    (u, v) => {
      const [x, y] = getPolarPoint(1, -360 * u);
      const lobe = Math.abs(2 * x * y);
      const outline = 0.011 + 0.01 * lobe ** 0.6 + 0.004 * (1 - Math.sqrt(Math.abs(1 - lobe ** 2))) ** 2;
      const radius = v * MathUtils.lerp(0.019, outline * (1 + 0.2 * sampleNoise(x * 1.6, y * 1.6)), v);
      const ring = 0.0018 * Math.exp(-(((v - 0.2) / 0.09) ** 2));
      const curl = v ** 3 * (0.0012 + 0.005 * Math.abs(sampleNoise(x * 2.3, y * 2.3, v)));
      const veins = 0.0009 * v * sampleNoise(x * 11, y * 11, v * 2.5);
      return [x * radius, y * radius, 0.004 * MathUtils.smoothstep(radius, 0.002, 0.018) + ring + curl + veins];
    },
    [200, 36],
  );
  const geometry = paintGeometry(surface, (vertex, [, v]) =>
    mixColors(
      getColor(v),
      '#6a4a26',
      MathUtils.smoothstep(sampleNoiseAt(vertex, 0.009) + 0.5 * sampleNoiseAt(vertex, 0.0014), 0, 0.9),
    ),
  );
  return createMesh(geometry, { ...WAXY_SKIN, roughness: 0.75, specular: 0.1 }, { smoothAngle: 180 });
}

/** 8 cm wide and 5.5 cm tall. Like each fruit here, it rests on z = 0. */
export function createPersimmon(): GroupNode {
  const getColor = createGradient('#c43806', '#dc5406', '#e87c0a', '#eca018');
  const body = addLobes(createDenseLathe('0,1 16,0 33,9 40,28 35,46 21,54 8,52 0,50'), 4, 0.028);
  const groovedBody = deformGeometry(body, ([x, y, z]) => {
    const groove = Math.exp(-((Math.cos(2 * Math.atan2(y, x)) / 0.3) ** 2)) * MathUtils.smoothstep(z, 0.01, 0.05);
    return [x * (1 - 0.015 * groove), y * (1 - 0.015 * groove), z - 0.0007 * groove];
  });
  const geometry = paintGeometry(groovedBody, (vertex, [, v]) => {
    const color = getColor(0.85 * v + 0.3 * sampleNoiseAt(vertex, 0.034) + 0.06 * sampleNoiseAt(vertex, 0.005));
    const bloom = MathUtils.smoothstep(sampleNoiseAt(vertex, 0.019) + 0.3 * sampleNoiseAt(vertex, 0.002), 0, 0.7);
    const speck = MathUtils.smoothstep(sampleNoiseAt(vertex, 0.0015) + 0.3 * sampleNoiseAt(vertex, 0.02), 0.68, 0.85);
    return mixColors(mixColors(color, '#ecc4a8', 0.13 * bloom), '#5a2c12', 0.7 * speck);
  });
  return createGroup([
    createMesh(geometry, WAXY_SKIN, { smoothAngle: 180 }),
    placeNode(createPersimmonCalyx(), [0, 0, 0.0518]),
    createStalk(0.05, 0.01),
  ]);
}

/** 7 cm wide and 10 cm tall. */
export function createPear(color: Color = '#c9c04a', blushColor: Color = '#b08a2c'): GroupNode {
  const profile = '0,3 13,0 29,10 35,31 29,54 19,72 14,89 7,98 0,98';
  return createGroup([
    createFruitBody(profile, createPeel(color, blushColor, 0.5), 3, 0.015),
    createStalk(0.096, 0.022),
  ]);
}

/** 7.5 cm wide and 7 cm tall. Streaks of color run from the stalk to the base over groundColor. */
export function createApple(color: Color = '#a81c1e', groundColor: Color = '#dc9c48', seed = 1): GroupNode {
  const body = addLobes(createDenseLathe('0,7 13,0 27,9 37,34 35,55 22,68 9,65 0,54'), 5, 0.012);
  const lopsidedBody = deformGeometry(body, ([x, y, z]) => {
    const radiusScale = 1 + 0.11 * sampleNoise(x * 21 + seed * 3.7, y * 21, z * 9);
    return [x * radiusScale, y * radiusScale, z * (1 + 0.1 * sampleNoise(x * 34, y * 34, seed * 1.3))];
  });
  const geometry = paintGeometry(lopsidedBody, (vertex, [u, v]) => {
    const [x, y] = getPolarPoint(1, u * 360);
    const streak = sampleNoise(x * 7, y * 7, v * 4 + seed) + sampleNoise(x * 21, y * 21, v * 15);
    const cheek = sampleNoise(x * 0.8 + seed * 2.3, y * 0.8, v * 1.5);
    const ground =
      0.2 +
      0.55 * cheek +
      0.24 * streak +
      0.14 * sampleNoiseAt(vertex, 0.002) +
      0.7 * MathUtils.smoothstep(v, 0.7, 0.9);
    const skinColor = mixColors(color, groundColor, MathUtils.smoothstep(ground, -0.15, 1));
    const lenticel = MathUtils.smoothstep(sampleNoiseAt(vertex, 0.0013), 0.5, 0.7);
    const russet = MathUtils.smoothstep(v + 0.05 * streak, 0.83, 0.95);
    return mixColors(mixColors(skinColor, '#eadca4', 0.55 * lenticel), '#77662c', russet);
  });
  return createGroup([createMesh(geometry, WAXY_SKIN, { smoothAngle: 180 }), createStalk(0.052, 0.024)]);
}

/** 7 cm wide. */
export function createOrange(): GroupNode {
  const profile = '0,0 16,2 31,15 36,32 31,50 16,62 4,63 0,62';
  return createGroup([
    createFruitBody(profile, createPeel('#f78f14', '#f0780c', 0.4, 0.0009)),
    createStalk(0.061, 0.004),
  ]);
}

/** 9 cm long, lying along X. */
export function createLemon(): GroupNode {
  const getColor = createGradient(
    '#6c6c28',
    ['#c4b424', 0.06],
    ['#e8c214', 0.25],
    '#eab810',
    ['#ccb428', 0.96],
    '#7c6424',
  );
  const getPoreDepth = (vertex: Point3): number => MathUtils.smoothstep(sampleNoiseAt(vertex, 0.0017), 0.1, 0.6);
  const lathe = addLobes(createDenseLathe('0,-41 5,-40 12,-36 24,-22 29,0 24,22 12,35 6,40 0,45'), 3, 0.02);
  const pittedBody = deformGeometry(lathe, (vertex) =>
    offsetPoint(vertex, vertex, 0.03 * sampleNoiseAt(vertex, 0.013) - 0.007 * getPoreDepth(vertex)),
  );
  const geometry = paintGeometry(pittedBody, (vertex, [, v]) =>
    mixColors(getColor(v + 0.06 * sampleNoiseAt(vertex, 0.012)), '#b8860c', 0.25 * getPoreDepth(vertex)),
  );
  const body = createMesh(geometry, { ...WAXY_SKIN, roughness: 0.3 }, { smoothAngle: 180 });
  return createGroup([createGroup([body], { position: [0, 0, 0.0285], rotation: [0, 90, 0] })]);
}
