import { MathUtils } from 'three';

import { createBox } from '../../scene/primitives';
import type { Material, MeshNode, Point2 } from '../../scene/types';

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
