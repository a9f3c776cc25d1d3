import { MathUtils } from 'three';

import { createSurfaceGeometry } from '../scene/geometry';
import { createMesh } from '../scene/nodes';
import { sampleNoise } from '../scene/noise';
import type { Material, MeshNode, MeshOptions, Point2 } from '../scene/types';

const CLOTH_THICKNESS = 0.0012;
const POLE_CLEARANCE = 0.02;

interface ClothOptions extends MeshOptions {
  wrinkleHeight?: number;
  seed?: number;
}

/** A centred, wrinkled cloth that lies on z = 0. */
export function createWrinkledCloth(
  [width, depth]: Point2,
  material: Material,
  { wrinkleHeight = 0.008, seed = 1, ...options }: ClothOptions = {},
): MeshNode {
  const geometry = createSurfaceGeometry(
    (u, v) => {
      const x = (u - 0.5) * width + wrinkleHeight * sampleNoise(v * depth * 9, seed + 0.5);
      const y = (v - 0.5) * depth + wrinkleHeight * sampleNoise(u * width * 9, seed + 7.5);
      const ridge = Math.exp(-22 * sampleNoise(x * 8 + y * 3, y * 2.5, seed + 0.3) ** 2);
      const amplitude = 0.5 + 0.6 * sampleNoise(x * 6, y * 6, seed + 3.3);
      return [x, y, CLOTH_THICKNESS + wrinkleHeight * amplitude ** 2 * (0.6 + 1.6 * ridge)];
    },
    [110, 110],
  );
  return createMesh(geometry, material, { smoothAngle: 180, ...options });
}

/** A pleated cloth that hangs in the XZ plane. The origin is the centre of its hem. */
export function createCurtain([width, height]: Point2, material: Material, options?: MeshOptions): MeshNode {
  const geometry = createSurfaceGeometry(
    (u, v) => {
      const x = (u - 0.5) * width;
      const phase = x * 52 + 5 * sampleNoise(x * 5, v * 0.9);
      return [x + 0.008 * Math.cos(phase), (0.034 - 0.014 * v) * Math.sin(phase), v * height];
    },
    [Math.ceil(width * 160), 16],
  );
  return createMesh(geometry, material, { smoothAngle: 180, ...options });
}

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
