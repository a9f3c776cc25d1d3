import { MathUtils } from 'three';

import { mapRange } from '../mapRange';
import { createRandom } from '../random';
import type { TileSample } from './types';

const MAX_CELL_COUNT = 32;
const random = createRandom(9);
const CELL_CENTERS = mapRange(MAX_CELL_COUNT ** 2, () => [random(), random()]);

/** Returns the distances, in cells, to the two nearest centres of a seamless Voronoi diagram. */
function getCellDistances(u: number, v: number, cellCount: number): [nearest: number, secondNearest: number] {
  let [nearest, secondNearest] = [Infinity, Infinity];
  for (let index = 0; index < 9; index++) {
    const column = Math.floor(u * cellCount) + (index % 3) - 1;
    const row = Math.floor(v * cellCount) + Math.floor(index / 3) - 1;
    const center = CELL_CENTERS[((row + cellCount) % cellCount) * MAX_CELL_COUNT + ((column + cellCount) % cellCount)];
    const distance = Math.sqrt((column + center[0] - u * cellCount) ** 2 + (row + center[1] - v * cellCount) ** 2);
    secondNearest = Math.min(secondNearest, Math.max(nearest, distance));
    nearest = Math.min(nearest, distance);
  }
  return [nearest, secondNearest];
}

function sampleCellBorder(u: number, v: number, cellCount: number, width: number): number {
  const [nearest, secondNearest] = getCellDistances(u, v, cellCount);
  return 1 - MathUtils.smoothstep(secondNearest - nearest, 0, width);
}

/** Coarse dark cracks over fine faint ones. */
export function sampleCrackle(u: number, v: number): TileSample {
  return [Math.max(sampleCellBorder(u, v, 7, 0.04), 0.5 * sampleCellBorder(v, u, 19, 0.07)), 0];
}

/** The shallow dents of hammered metal. */
export function sampleDents(u: number, v: number): TileSample {
  const height = Math.min(1, getCellDistances(u, v, 14)[0] ** 2);
  return [height, height];
}
