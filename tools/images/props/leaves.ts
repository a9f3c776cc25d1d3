import { createSurfaceGeometry } from '../scene/geometry';
import { createMesh } from '../scene/primitives';
import type { Material, MeshNode } from '../scene/types';

/** A pointed leaf that grows from the origin along +Y and faces +Z. Its tip drops by droop × length. */
export function createLeaf(length: number, width: number, material: Material, droop = 0.2): MeshNode {
  const geometry = createSurfaceGeometry(
    (u, v) => {
      const x = (u - 0.5) * width * Math.abs(Math.sin(Math.PI * v ** 0.8)) ** 0.85;
      return [x, v * length, 0.3 * Math.abs(x) - droop * length * v ** 2];
    },
    [4, 14],
  );
  return createMesh(geometry, material, { smoothAngle: 28 });
}
