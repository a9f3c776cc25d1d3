import { mapRange } from '../mapRange';
import { createRandom } from '../random';
import { createLeafPath } from './pathData';
import { getPointAtAngle, type Point } from './points';

interface Foliage {
  center: Point;
  radii: readonly [x: number, y: number];
  leafCount: number;
  leafLength: number;
  seed: number;
}

/** Leaves that are scattered uniformly over an ellipse and point roughly outwards. */
export function createFoliagePath({ center, radii, leafCount, leafLength, seed }: Foliage): string {
  const random = createRandom(seed);
  const leaves = mapRange(leafCount, () => {
    const angle = random(0, 360);
    const [unitX, unitY] = getPointAtAngle([0, 0], Math.sqrt(random()), angle);
    const base: Point = [center[0] + unitX * radii[0], center[1] + unitY * radii[1]];
    return createLeafPath(base, { length: leafLength, width: leafLength * 0.42, angle: angle + random(-60, 60) });
  });
  return leaves.join('');
}
