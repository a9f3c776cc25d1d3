import { createSurfaceGeometry, sampleNoise } from './geometry';
import { createMesh } from './primitives';
import type { Material, MeshNode, MeshOptions, Point2 } from './types';

const CLOTH_THICKNESS = 0.0012;
const BEND_RADIUS = 0.006;

interface ClothOptions extends MeshOptions {
  wrinkleHeight?: number;
  /** Distance from the cloth's centre towards the viewer at which it falls over a table's edge. */
  edgeDistance?: number;
  seed?: number;
}

/** A centred, wrinkled cloth that lies on z = 0. */
export function createDrapedCloth(
  [width, depth]: Point2,
  material: Material,
  { wrinkleHeight = 0.008, edgeDistance = depth, seed = 1, ...options }: ClothOptions = {},
): MeshNode {
  const geometry = createSurfaceGeometry(
    (u, v) => {
      const x = (u - 0.5) * width + wrinkleHeight * sampleNoise(v * depth * 9, seed + 0.5);
      const y = (v - 0.5) * depth + wrinkleHeight * sampleNoise(u * width * 9, seed + 7.5);
      const ridge = Math.exp(-22 * sampleNoise(x * 8 + y * 3, y * 2.5, seed + 0.3) ** 2);
      const swell = 0.5 + 0.6 * sampleNoise(x * 6, y * 6, seed + 3.3);
      const lift = CLOTH_THICKNESS + wrinkleHeight * swell ** 2 * (0.6 + 1.6 * ridge);
      const overhang = Math.max(0, -y - edgeDistance);
      const angle = Math.min(Math.PI / 2, overhang / (3 * BEND_RADIUS));
      const drop = overhang - angle * 3 * BEND_RADIUS;
      const radius = BEND_RADIUS + lift + drop * 0.09 * (1 + Math.sin(x * 45 + 3 * sampleNoise(x * 8)));
      return [x, y + overhang - radius * Math.sin(angle), radius * Math.cos(angle) - BEND_RADIUS - drop];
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
