import { createGradient } from '../../scene/colors';
import { createMatte, createStone } from '../../scene/materials';
import { createGroup } from '../../scene/nodes';
import { createLathe, createTube } from '../../scene/primitives';
import { TILES } from '../../scene/tiles';
import type { GroupNode } from '../../scene/types';

// The origin of each fruit is its centre, as createHeap expects.

/** `ripeness` runs from 0 (bright red) to 1 (almost black). */
export function createCherry(ripeness: number): GroupNode {
  const getColor = createGradient('#cc2220', '#8c0c1a', '#480612');
  const skin = {
    color: getColor(ripeness - 0.15),
    secondColor: getColor(ripeness + 0.2),
    roughness: 0.17,
    pattern: { tile: TILES.clouds, size: 0.08 },
  };
  return createGroup([
    createLathe('0,-11 5,-10.4 10.5,-5 12.4,2 10,9 5,10.8 1.6,9 0,8', skin, { scale: [1, 0.92, 1] }),
    createTube('0,0,8 2,0,22 8,0,35 16,0,44', [0.0008, 0.0006, 0.0006, 0.0006, 0.0012], createMatte('#7f8c38')),
  ]);
}

export function createBlueberry(): GroupNode {
  const bloom = { ...createStone('#56668e', 0.05), secondColor: '#232848', roughness: 0.5 };
  return createGroup([createLathe('0,-5.6 4,-4.8 6.8,0 5,4.2 2.6,5.2 2.4,6.2 1.6,4.8 0,4.2', bloom)]);
}
