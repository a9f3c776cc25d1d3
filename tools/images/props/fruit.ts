import { mapRange } from '../mapRange';
import { deformGeometry } from '../scene/geometry';
import { createFoliage, createMatte } from '../scene/materials';
import { createGroup } from '../scene/nodes';
import { sampleNoise } from '../scene/noise';
import { createLathe, createTube } from '../scene/primitives';
import { TILES } from '../scene/tiles';
import type { Color, GroupNode, Material, MeshNode } from '../scene/types';
import { createLeaf } from './leaves';

function createPeel(color: Color, secondColor: Color, roughness: number, bumpDepth = 0.0001): Material {
  return { color, secondColor, roughness, specular: 0.35, pattern: { tile: TILES.stone, size: 0.16, bumpDepth } };
}

/** A lathe with slight irregularity and lobeCount vertical lobes. */
function createFruitBody(profile: string, peel: Material, lobeCount = 0, lobeDepth = 0): MeshNode {
  const body = createLathe(profile, peel);
  const geometry = deformGeometry(body.geometry, ([x, y, z]) => {
    const swell = 1 + lobeDepth * Math.cos(lobeCount * Math.atan2(y, x)) + 0.06 * sampleNoise(x * 24, y * 24, z * 24);
    return [x * swell, y * swell, z];
  });
  return { ...body, geometry };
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

/** 8 cm wide and 5.5 cm tall. Like each fruit here, it rests on z = 0. */
export function createPersimmon(): GroupNode {
  const peel = createPeel('#f58410', '#e85f08', 0.36);
  const sepal = createLeaf(0.024, 0.021, { ...createFoliage('#77783a', '#4c4020'), roughness: 0.8 }, 0.12);
  return createGroup([
    createFruitBody('0,1 16,0 33,9 40,28 35,46 21,54 8,52 0,50', peel, 4, 0.028),
    ...mapRange(4, (index) => ({
      ...sepal,
      position: [0, 0, 0.052] as const,
      rotation: [14 + 5 * (index % 3), 0, 45 + index * 90] as const,
    })),
    createStalk(0.05, 0.012),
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

/** 7.5 cm wide and 7 cm tall. */
export function createApple(color: Color = '#c4281f', blushColor: Color = '#d8552a'): GroupNode {
  const profile = '0,6 13,0 27,9 37,34 35,55 22,68 9,66 0,58';
  return createGroup([
    createFruitBody(profile, createPeel(color, blushColor, 0.33), 5, 0.012),
    createStalk(0.058, 0.02),
  ]);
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
  const profile = '0,-43 5,-41 11,-36 24,-22 29,0 24,22 12,35 6,41 0,45';
  const body = createFruitBody(profile, createPeel('#f8d62a', '#eebf14', 0.38, 0.0009));
  return createGroup([createGroup([body], { position: [0, 0, 0.0285], rotation: [0, 90, 0] })]);
}
