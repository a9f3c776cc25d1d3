import { SphereGeometry } from 'three';

import { mapRange } from '../mapRange';
import { createRandom } from '../random';
import { darkenColor } from '../scene/colors';
import { deformGeometry, deformMesh } from '../scene/geometry';
import { createStone } from '../scene/materials';
import { createMesh } from '../scene/nodes';
import { sampleFractalNoise, sampleNoise } from '../scene/noise';
import { getRandomDirection } from '../scene/points';
import { createSphere } from '../scene/primitives';
import { createVector } from '../scene/transforms';
import type { Color, MeshNode, Point3 } from '../scene/types';

/** A weathered stone whose centre is the origin. Random planes cut its faces, and noise roughens them. */
export function createBoulder(radii: Point3, color: Color, seed = 1): MeshNode {
  const random = createRandom(seed);
  const faceNormals = mapRange(26, () => createVector(getRandomDirection(random)).divideScalar(random(0.82, 1.1)));
  const geometry = deformGeometry(new SphereGeometry(1, 200, 120), (direction) => {
    const [x, y, z] = direction;
    const ray = createVector(direction);
    // A high power approximates the distance to the nearest plane, and rounds the edges between planes.
    const distance =
      faceNormals.reduce((sum, normal) => sum + Math.max(0, normal.dot(ray)) ** 36, 1.2 ** -36) ** (-1 / 36);
    const strata = Math.abs(sampleFractalNoise(x * 1.3 + seed, y * 1.3, z * 3.4 + x * 1.2));
    const radiusScale = distance * (0.98 + 0.075 * strata + 0.016 * sampleFractalNoise(x * 8, y * 8, z * 8));
    return [x * radiusScale * radii[0], y * radiusScale * radii[1], z * radiusScale * radii[2]];
  });
  const material = { ...createStone(color, radii[0] * 2.5), secondColor: darkenColor(color, 0.26) };
  return createMesh(geometry, material, { smoothAngle: 180 });
}

/** A smooth, flat stone, about 8 cm long, that rests on z = 0. */
export function createPebble(color: Color, seed: number): MeshNode {
  const sphere = createSphere(1, createStone(color, 0.09));
  return deformMesh(sphere, ([x, y, z]) => {
    const radiusScale = 1 + 0.3 * sampleNoise(x * 0.7 + seed * 3.3, y * 0.7 + 0.4, z * 0.7 + 0.2);
    return [x * radiusScale * 0.04, y * radiusScale * 0.031, (z + 1) * 0.013];
  });
}
