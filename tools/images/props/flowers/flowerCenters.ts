import { mapRange } from '../../mapRange';
import { createRandom } from '../../random';
import { createMatte } from '../../scene/materials';
import { createGroup, placeNode } from '../../scene/nodes';
import { getPolarPoint, GOLDEN_ANGLE } from '../../scene/points';
import { createSphere, createTube } from '../../scene/primitives';
import type { Color, GroupNode, Point3 } from '../../scene/types';

/** A low dome of florets in Fibonacci spirals. `colors` are rings from the centre outwards. */
export function createFloretDisc(radius: number, floretCount: number, colors: Color[]): GroupNode {
  const florets = colors.map((color) => createSphere((1.1 * radius) / Math.sqrt(floretCount), createMatte(color)));
  return createGroup([
    createSphere(radius, createMatte(colors[0]), { position: [0, 0, radius * 0.2], scale: [1, 1, 0.2] }),
    ...mapRange(floretCount, (index, fraction) =>
      placeNode(florets[Math.floor((index / floretCount) * colors.length)], [
        ...getPolarPoint(radius * Math.sqrt(fraction), index * GOLDEN_ANGLE),
        radius * (0.44 - 0.18 * fraction ** 2),
      ]),
    ),
  ]);
}

/** A ring of stamens from a circle of baseRadius to one of tipRadius at `height`. */
export function createStamens({
  baseRadius,
  tipRadius,
  height,
}: {
  baseRadius: number;
  tipRadius: number;
  height: number;
}): GroupNode {
  const random = createRandom(2);
  const tip: Point3 = [tipRadius, 0, height];
  const stamen = createGroup([
    createTube([[baseRadius, 0, 0], tip], 0.0004, createMatte('#f7e9a8')),
    createSphere(0.001, createMatte('#f7c12c'), { position: tip, scale: [1, 1, 1.5] }),
  ]);
  return createGroup(mapRange(64, (index) => placeNode(stamen, [0, 0, 0], index * GOLDEN_ANGLE, random(0.7, 1.08))));
}
