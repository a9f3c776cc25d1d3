import { deformMesh } from '../scene/geometry';
import { createStone } from '../scene/materials';
import { sampleFractalNoise, sampleNoise } from '../scene/noise';
import { createSphere } from '../scene/primitives';
import type { Color, MeshNode, Point3 } from '../scene/types';

/** A rough stone whose centre is the origin. */
export function createBoulder(radii: Point3, color: Color, seed = 1): MeshNode {
  const sphere = createSphere(1, createStone(color, radii[0] * 2), { smoothAngle: 22 });
  return deformMesh(sphere, ([x, y, z]) => {
    const radiusScale = 1 + 0.36 * sampleFractalNoise(x + seed * 3.3, y, z * 1.4);
    return [x * radiusScale * radii[0], y * radiusScale * radii[1], z * radiusScale * radii[2]];
  });
}

/** A smooth, flat stone, about 8 cm long, that rests on z = 0. */
export function createPebble(color: Color, seed: number): MeshNode {
  const sphere = createSphere(1, createStone(color, 0.09));
  return deformMesh(sphere, ([x, y, z]) => {
    const radiusScale = 1 + 0.3 * sampleNoise(x * 0.7 + seed * 3.3, y * 0.7 + 0.4, z * 0.7 + 0.2);
    return [x * radiusScale * 0.04, y * radiusScale * 0.031, (z + 1) * 0.013];
  });
}
