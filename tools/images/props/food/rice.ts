import { MathUtils } from 'three';

import { mapRange } from '../../mapRange';
import { createRandom } from '../../random';
import { createGradient } from '../../scene/colors';
import { createSurfaceGeometry } from '../../scene/geometry';
import { createPaint } from '../../scene/materials';
import { createGroup, createMesh } from '../../scene/nodes';
import { sampleNoiseAt } from '../../scene/noise';
import { getPolarPoint, GOLDEN_ANGLE } from '../../scene/points';
import { createSphere } from '../../scene/primitives';
import type { GroupNode, MeshNode, Point3 } from '../../scene/types';
import { paintFood } from './foodMesh';
import { scatterPieces } from './scattering';

const RICE = { color: '#e6dec8', roughness: 0.2, specular: 0.6, emission: 0.1, subsurfaceRadius: 0.002 };

/** Returns the point of a lumpy ellipsoid at angle about Z. z is the height on the unit sphere. */
function getMoundPoint(radii: Point3, angle: number, z: number): Point3 {
  const [x, y] = getPolarPoint(Math.sqrt(1 - z ** 2), angle);
  const clumps = sampleNoiseAt([x, y, z], 0.6) + 0.8 * sampleNoiseAt([x, y, z], 0.24);
  const widthScale = 1 + 0.08 * clumps;
  return [x * radii[0] * widthScale, y * radii[1] * widthScale, z * radii[2] * (1 + 0.26 * clumps)];
}

/** A lumpy ellipsoid with the given radii, centred on the origin and covered in grains except underneath. */
function createRiceMound(radii: Point3, grainCount: number): GroupNode {
  const random = createRandom(7);
  const positions = mapRange(grainCount, (index, fraction): Point3 => {
    const [x, y, z] = getMoundPoint(radii, index * GOLDEN_ANGLE, 1 - 1.5 * fraction);
    return [x, y, z + random(-0.0008, 0.0012)];
  });
  const core = createSurfaceGeometry((u, v) => getMoundPoint(radii, u * 360, -Math.cos(v * Math.PI)), [96, 48]);
  const grain = createSphere(0.0016, RICE, { scale: [2.15, 1, 0.9] });
  return createGroup([createMesh(core, RICE, { scale: 0.96 }), scatterPieces([grain], positions, 32)]);
}

/** Steamed rice, centred on the origin, with black sesame seeds on top. */
export function createRiceServing(radii: Point3): GroupNode {
  const random = createRandom(3);
  const positions = mapRange(34, (): Point3 => {
    const [x, y, z] = getMoundPoint(radii, random(0, 360), 1 - 0.12 * random() ** 2);
    return [x, y, z + 0.0026];
  });
  const sesameSeed = createSphere(0.0009, createPaint('#1e1a18', 0.5), { scale: [1.8, 1, 0.55] });
  return createGroup([createRiceMound(radii, 1500), scatterPieces([sesameSeed], positions, 25)]);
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
    [256, 200],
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
    createGroup([createRiceMound([0.026, 0.0125, 0.0105], 300)], { position: [0, 0, 0.008] }),
    createSalmonSlice(),
  ]);
}
