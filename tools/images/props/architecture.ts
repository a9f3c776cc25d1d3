import { MathUtils } from 'three';

import { mapRange } from '../mapRange';
import { createGroup, repeatNode } from '../scene/nodes';
import { createRectangleOutline } from '../scene/outlines';
import { createBox, createExtrusion, createTube } from '../scene/primitives';
import { offsetPoint } from '../scene/transforms';
import type { GroupNode, Material, MeshNode, Point2, Point3 } from '../scene/types';

const STEP_RUN = 0.27;
const STEP_RISE = 0.18;
const HANDRAIL_HEIGHT = 0.9;

/** A solid flight that climbs from the origin towards +X and extends from y = 0 to y = width. */
export function createStaircase(stepCount: number, width: number, material: Material): GroupNode {
  return createGroup(
    mapRange(stepCount, (index) =>
      createBox([STEP_RUN, width, (index + 1) * STEP_RISE], material, {
        position: [(index + 0.5) * STEP_RUN, width / 2, 0],
        bevelRadius: 0,
      }),
    ),
  );
}

/** A rail with one baluster on each step of a staircase of stepCount steps. */
export function createHandrail(stepCount: number, material: Material): GroupNode {
  const step: Point3 = [STEP_RUN, 0, STEP_RISE];
  const foot: Point3 = [STEP_RUN / 2, 0.06, STEP_RISE];
  const top = offsetPoint(foot, [0, 0, HANDRAIL_HEIGHT]);
  return createGroup([
    repeatNode(createTube([foot, top], 0.008, material), stepCount, step),
    createTube([offsetPoint(top, step, -0.3), offsetPoint(top, step, stepCount - 0.7)], 0.016, material),
  ]);
}

/** A centred wall from y = 0 to y = depth, with [x, z] openings. It starts 1 m below z = 0. */
export function createPiercedWall([width, depth, height]: Point3, openings: Point2[][], material: Material): MeshNode {
  const outline = createRectangleOutline(width, [-1, height]);
  // The offset keeps the sill of an opening at z = 0 below the ground plane.
  return createExtrusion(outline, depth, material, { holes: openings, position: [0, 0, -0.005] });
}

/** A bar between two [x, z] points in the plane y = 0. */
export function createLatticeBar(
  [startX, startZ]: Point2,
  [endX, endZ]: Point2,
  [width, depth]: Point2,
  material: Material,
): MeshNode {
  // Rounding lets bars of equal length share one mesh.
  const length = Number(Math.hypot(endX - startX, endZ - startZ).toFixed(4));
  const angle = MathUtils.radToDeg(Math.atan2(endX - startX, endZ - startZ));
  // Overlapping coplanar faces render black, so y varies with the angle.
  return createBox([width, depth, length], material, {
    position: [startX, angle * 1e-6, startZ],
    rotation: [0, angle, 0],
  });
}
