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

/** A square of cloth that hangs by one corner from the origin. Stiff cloth has a large width and a low foldCount. */
export function createPeggedCloth([width, drop]: Point2, foldCount: number, material: Material): MeshNode {
  const foldWidth = width / foldCount;
  const geometry = createSurfaceGeometry(
    (u, v) => {
      const phase = u * foldCount * 2 * Math.PI + 3 * sampleNoise(u * 3, v * 0.9, foldCount + 0.3);
      const spread = 0.05 + 0.95 * v ** (0.35 + width * 1.4);
      const x = (u - 0.5) * width + foldWidth * 0.14 * Math.sin(2 * phase);
      const y = -(0.012 + foldWidth * 0.22) * (1 - Math.cos(phase)) - 0.03 * Math.sin(u * Math.PI);
      return [x * spread, y * spread, -v * drop * (1 - 0.56 * Math.abs(u - 0.5))];
    },
    [220, 60],
  );
  return createMesh(geometry, material, { smoothAngle: 180, thickness: 0.001 });
}

/** A centred square of cloth, 60 cm wide, pushed into soft ridges on z = 0. */
export function createRumpledCloth(material: Material, seed: number): MeshNode {
  const geometry = createSurfaceGeometry(
    (u, v) => {
      const phase = (u * 0.8 + v * 0.6) * 56 + 11 * sampleNoise(u * 2.2, v * 2.2, seed + 0.5);
      const height = 0.017 * (1 + 1.3 * sampleNoise(u * 3.4, v * 3.4, seed + 4.5));
      const lean = height * 0.2 * Math.sin(2 * phase);
      return [(u - 0.5) * 0.6 + lean * 0.8, (v - 0.5) * 0.6 + lean * 0.6, height * (1 + Math.cos(phase))];
    },
    [220, 220],
  );
  return createMesh(geometry, material, { smoothAngle: 180 });
}
