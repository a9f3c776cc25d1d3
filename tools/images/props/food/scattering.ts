import { mapRange } from '../../mapRange';
import { createRandom, pickItem } from '../../random';
import { createGroup } from '../../scene/nodes';
import { getPolarPoint, GOLDEN_ANGLE } from '../../scene/points';
import type { GroupNode, Point3, SceneNode } from '../../scene/types';

/** Places one of pieces at each position, with a random rotation, tilt and scale. */
export function scatterPieces(pieces: SceneNode[], positions: Point3[], maxTilt: number, seed = 1): GroupNode {
  const random = createRandom(seed);
  return createGroup(
    positions.map((position) =>
      createGroup([pickItem(random, pieces)], {
        position,
        rotation: [random(-maxTilt, maxTilt), random(-maxTilt, maxTilt), random(0, 360)],
        scale: random(0.94, 1.06),
      }),
    ),
  );
}

/** Returns `count` irregularly spaced positions on a level disc. */
export function getSprinklePositions(count: number, radius: number, [x, y, z]: Point3): Point3[] {
  const random = createRandom(count);
  return mapRange(count, (index) => {
    const offset = getPolarPoint(radius * ((index + random()) / count) ** 0.75, index * GOLDEN_ANGLE + random(-25, 25));
    return [x + offset[0], y + offset[1], z + random(0, 0.0015)];
  });
}

interface HeapOptions {
  count: number;
  /** Pieces are packed as spheres of this radius about their origins. */
  pieceRadius: number;
  heapRadius: number;
  /** Height of the dish at a distance from its centre. */
  getFloorHeight: (distance: number) => number;
  maxTilt?: number;
  seed?: number;
}

/** Drops pieces one at a time, each at the lowest of many random positions. */
export function createHeap(pieces: SceneNode[], options: HeapOptions): GroupNode {
  const { count, pieceRadius, heapRadius, getFloorHeight, maxTilt = 40, seed = 1 } = options;
  const random = createRandom(seed);
  const positions: Point3[] = [];

  function getRestingPosition(): Point3 {
    const distance = heapRadius * Math.sqrt(random());
    const [x, y] = getPolarPoint(distance, random(0, 360));
    const contactHeights = positions.map((other) => {
      const squaredRise = (2 * pieceRadius) ** 2 - (x - other[0]) ** 2 - (y - other[1]) ** 2;
      return squaredRise > 0 ? other[2] + Math.sqrt(squaredRise) : 0;
    });
    return [x, y, Math.max(getFloorHeight(distance) + pieceRadius, ...contactHeights)];
  }

  // The distance term makes the heap conical.
  const getCost = ([x, y, z]: Point3): number => z + 0.4 * Math.hypot(x, y);
  while (positions.length < count) {
    const candidates = mapRange(600, getRestingPosition);
    positions.push(candidates.reduce((best, candidate) => (getCost(candidate) < getCost(best) ? candidate : best)));
  }
  return scatterPieces(pieces, positions, maxTilt, seed);
}
