import { MathUtils } from 'three';

import { createSurfaceGeometry, sampleNoise } from '../scene/geometry';
import { createMesh } from '../scene/primitives';
import type { Material, MeshNode, Point2 } from '../scene/types';

const POLE_CLEARANCE = 0.02;

/** A length of cloth hung over a pole that runs along X through the origin. */
export function createHangingCloth([width, drop]: Point2, material: Material, seed: number): MeshNode {
  const geometry = createSurfaceGeometry(
    (u, v) => {
      const distance = (v - 0.54) * drop * 1.85;
      const angle = MathUtils.clamp(distance / POLE_CLEARANCE, -Math.PI / 2, Math.PI / 2);
      const depth = Math.abs(distance - angle * POLE_CLEARANCE);
      const fold =
        0.03 * Math.sqrt(depth) * Math.sin(u * 13 + seed * 2 + 4 * sampleNoise(u * 2, depth * 0.8, seed + 0.5));
      const sway = 0.07 * depth * sampleNoise(depth * 0.7, seed + 0.5);
      return [
        (u - 0.5) * width * (1 - depth * 0.05) + sway,
        POLE_CLEARANCE * Math.sin(angle) + fold,
        POLE_CLEARANCE * Math.cos(angle) - depth,
      ];
    },
    [48, 280],
  );
  return createMesh(geometry, material, { smoothAngle: 180 });
}
