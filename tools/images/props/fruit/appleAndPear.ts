import { MathUtils } from 'three';

import { mixColors } from '../../scene/colors';
import { deformGeometry, paintGeometry } from '../../scene/geometry';
import { createGroup, createMesh } from '../../scene/nodes';
import { sampleNoise, sampleNoiseAt } from '../../scene/noise';
import { getPolarPoint } from '../../scene/points';
import type { Color, GroupNode } from '../../scene/types';
import { addLobes, createDenseLathe, createFruitBody, createPeel, createStalk, WAXY_SKIN } from './fruitParts';

/** 7.5 cm wide and 7 cm tall. Streaks of color run from the stalk to the base over groundColor. */
export function createApple(color: Color = '#a81c1e', groundColor: Color = '#dc9c48', seed = 1): GroupNode {
  const body = addLobes(createDenseLathe('0,7 13,0 27,9 37,34 35,55 22,68 9,65 0,54'), {
    lobeCount: 5,
    lobeDepth: 0.012,
  });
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

/** 7 cm wide and 10 cm tall. It rests on z = 0. */
export function createPear(color: Color = '#c9c04a', blushColor: Color = '#b08a2c'): GroupNode {
  const profile = '0,3 13,0 29,10 35,31 29,54 19,72 14,89 7,98 0,98';
  return createGroup([
    createFruitBody(profile, createPeel(color, blushColor, 0.5), { lobeCount: 3, lobeDepth: 0.015 }),
    createStalk(0.096, 0.022),
  ]);
}
