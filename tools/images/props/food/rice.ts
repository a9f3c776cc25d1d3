import { MathUtils } from 'three';

import { mapRange } from '../../mapRange';
import { createRandom } from '../../random';
import { createGradient } from '../../scene/colors';
import { createSurfaceGeometry } from '../../scene/geometry';
import { createGroup } from '../../scene/nodes';
import { sampleNoiseAt } from '../../scene/noise';
import { getPolarPoint, GOLDEN_ANGLE } from '../../scene/points';
import { createSphere } from '../../scene/primitives';
import type { GroupNode, MeshNode, Point3 } from '../../scene/types';
import { paintFood } from './foodMesh';
import { scatterPieces } from './scattering';

const RICE = { color: '#ece4d0', roughness: 0.3, emission: 0.045 };

/** An ellipsoid with the given radii, centred on the origin and covered in grains except underneath. */
export function createRiceMound(radii: Point3, grainCount: number): GroupNode {
  const random = createRandom(7);
  const positions = mapRange(grainCount, (index, fraction): Point3 => {
    const z = 1 - 1.5 * fraction;
    const [x, y] = getPolarPoint(Math.sqrt(1 - z ** 2), index * GOLDEN_ANGLE);
    const radiusScale = random(0.98, 1.04) + 0.12 * Math.max(0, z * sampleNoiseAt([x, y, z], 0.35));
    return [x * radii[0] * radiusScale, y * radii[1] * radiusScale, z * radii[2] * radiusScale];
  });
  const grain = createSphere(0.0017, RICE, { scale: [2.2, 1, 0.9] });
  return createGroup([
    createSphere(0.96, { ...RICE, color: '#e2d8c2' }, { scale: radii }),
    scatterPieces([grain], positions, 28),
  ]);
}

function createSalmonSlice(): MeshNode {
  const flattenCurve = (value: number): number => Math.sign(value) * Math.abs(value) ** 0.4;
  const geometry = createSurfaceGeometry(
    (u, v) => {
      const along = Math.sin((v - 0.5) * Math.PI);
      const taper = Math.max(0, 1 - along ** 6) ** 0.4;
      const y = 0.0155 * taper * Math.cos(u * 2 * Math.PI);
      const z = 0.003 * taper * flattenCurve(Math.sin((u % 1) * 2 * Math.PI));
      return [along * 0.036 + 0.25 * y, y, z + 0.0245 - 0.015 * Math.abs(along) ** 2.6 - 22 * y ** 2];
    },
    [48, 160],
  );
  const getColor = createGradient('#ee5c24', ['#f87c3c', 0.3], '#fdd2b0');
  return paintFood(geometry, 'moist', (vertex) => {
    const phase = (vertex[0] + 0.8 * vertex[1] + 22 * vertex[1] ** 2) * 380 + sampleNoiseAt(vertex, 0.012);
    return getColor(
      0.18 + 0.2 * sampleNoiseAt(vertex, 0.01) + 0.7 * MathUtils.smoothstep(Math.abs(Math.sin(phase)), 0.9, 1),
    );
  });
}

/** Salmon nigiri, 7 cm along X. */
export function createNigiri(): GroupNode {
  return createGroup([
    createGroup([createRiceMound([0.026, 0.0125, 0.012], 300)], { position: [0, 0, 0.008] }),
    createSalmonSlice(),
  ]);
}
