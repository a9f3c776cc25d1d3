import { mapRange } from '../../mapRange';
import { createRandom, pickItem } from '../../random';
import { mixColors } from '../../scene/colors';
import { createPaint } from '../../scene/materials';
import { createGroup, placeNode } from '../../scene/nodes';
import { getPolarPoint, GOLDEN_ANGLE } from '../../scene/points';
import { createLathe, createSphere } from '../../scene/primitives';
import type { GroupNode, Material, MeshNode } from '../../scene/types';
import { createLiquidSurface } from '../liquids';

/** A shallow dish of water, 28 cm wide. Pebbles cover the pin holder at holderX. */
export function createIkebanaDish(material: Material, holderX: number): GroupNode {
  const random = createRandom(8);
  const pebbles = ['#8c8a84', '#b9b3a6', '#5c5c5a'].map((color) => createSphere(0.011, createPaint(color)));
  return createGroup([
    createLathe('0,0 100,0 126,2 138,16 141,38 138,41 135,37 131,17 120,9 0,8', material),
    createLiquidSurface(0.134, 0.028, mixColors(material.color, '#3c5650', 0.35)),
    ...mapRange(26, (index, fraction) => {
      const [x, y] = getPolarPoint(0.012 + 0.034 * Math.sqrt(fraction), index * GOLDEN_ANGLE);
      const scale = [random(1, 1.35), random(0.8, 1), 0.65] as const;
      return placeNode(pickItem(random, pebbles), [holderX + x, y, 0.042 - 0.014 * fraction], random(0, 180), scale);
    }),
  ]);
}

/** 13 cm tall, with a neck 2 cm wide. The wall is closed, so material may be glass. */
export function createSmallBottle(material: Material): MeshNode {
  const outside = '0,1 24,0 30,2 32,9 32,45 32,78 26,94 13,104 11,120 14,123 14,129';
  return createLathe(`${outside} 9.5,130 8.5,120 11,102 24,91 29.5,77 29.5,45 29,12 23,7 0,7`, material);
}
