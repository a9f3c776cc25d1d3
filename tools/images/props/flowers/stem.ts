import { MathUtils } from 'three';

import { mapRange } from '../../mapRange';
import { createRandom } from '../../random';
import { createCurve } from '../../scene/geometry';
import { createPaint, createStone } from '../../scene/materials';
import { createGroup, placeNode } from '../../scene/nodes';
import { createTube } from '../../scene/primitives';
import { createVector, getRotationTowards } from '../../scene/transforms';
import type { Color, GroupNode, Point3, SceneNode } from '../../scene/types';

export const TWIG_BARK = createStone('#5c4838', 0.06);

/** Points from the cut end to the tip, or the text "x,y,z …" in millimetres. */
export type StemPath = string | Point3[];

export interface StemPose {
  path: StemPath;
  /** The direction in which the flower opens. Defaults to that of the end of path. */
  facing?: Point3;
}

/** Places node at a fraction of the length of path, with its +Z along the path and rotated about it by angle. */
export function attachToStem(node: SceneNode, path: StemPath, fraction: number, angle = 0, scale = 1): GroupNode {
  const curve = createCurve(path);
  return createGroup([placeNode(node, [0, 0, 0], angle, scale)], {
    position: curve.getPointAt(fraction).toArray(),
    rotation: getRotationTowards(curve.getTangentAt(fraction).toArray()),
  });
}

/** A green stem whose neck bends towards `facing` and carries head. */
export function createFloweringStem(
  head: SceneNode,
  { path, facing }: StemPose,
  radius: number,
  color: Color = '#7d9a48',
): GroupNode {
  const curve = createCurve(path);
  const tangent = curve.getTangentAt(1);
  const direction = facing ? createVector(facing).normalize() : tangent;
  const bend = curve.getPointAt(1).addScaledVector(tangent, 0.007).addScaledVector(direction, 0.005);
  const tip = bend.clone().addScaledVector(direction, 0.012);
  const points = [...curve.points, bend, tip].map((point) => point.toArray());
  return createGroup([
    createTube(points, [radius, radius * 0.8], createPaint(color, 0.55)),
    createGroup([head], { position: tip.toArray(), rotation: getRotationTowards(direction.toArray()) }),
  ]);
}

/** Sets leaf on alternate sides of path at each of fractions. The leaves mostly face the viewer. */
export function arrangeLeaves(leaf: SceneNode, path: StemPath, fractions: number[], seed = 1): GroupNode {
  const curve = createCurve(path);
  const random = createRandom(seed);
  return createGroup(
    fractions.map((fraction, index) => {
      const { x, z } = curve.getTangentAt(fraction);
      const heading = MathUtils.radToDeg(Math.atan2(x, z)) + (-1) ** (index + seed) * random(40, 72);
      return createGroup([placeNode(leaf, [0, 0, 0], random(-42, 42), random(0.85, 1.1) * (1.2 - 0.35 * fraction))], {
        position: curve.getPointAt(fraction).toArray(),
        rotation: [random(-18, 28), heading, 0],
      });
    }),
  );
}

export function getEvenFractions(count: number, start: number, end = 1): number[] {
  return mapRange(count, (_, fraction) => MathUtils.lerp(start, end, fraction));
}
