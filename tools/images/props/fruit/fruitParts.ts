import type { BufferGeometry } from 'three';

import { createLatheGeometry, deformGeometry, smoothProfile } from '../../scene/geometry';
import { createMatte } from '../../scene/materials';
import { sampleNoise } from '../../scene/noise';
import { parsePoints2 } from '../../scene/points';
import { createLathe, createTube } from '../../scene/primitives';
import { TILES } from '../../scene/tiles';
import type { Color, Material, MeshNode } from '../../scene/types';

// The emission stands in for light scattered under the skin, which is slow to render.
export const WAXY_SKIN: Material = {
  color: '#ffffff',
  secondColor: '#f4f0ea',
  hasVertexColors: true,
  roughness: 0.36,
  specular: 0.3,
  emission: 0.04,
  pattern: { tile: TILES.stone, size: 0.1, bumpDepth: 0.00022 },
};

export function createPeel(color: Color, secondColor: Color, roughness: number, bumpDepth = 0.0001): Material {
  return { color, secondColor, roughness, specular: 0.35, pattern: { tile: TILES.stone, size: 0.16, bumpDepth } };
}

interface Lobes {
  lobeCount: number;
  /** A fraction of the radius. */
  lobeDepth: number;
}

/** Gives a lathe slight irregularity and lobeCount vertical lobes. */
export function addLobes(geometry: BufferGeometry, { lobeCount, lobeDepth }: Lobes): BufferGeometry {
  return deformGeometry(geometry, ([x, y, z]) => {
    const radiusScale =
      1 + lobeDepth * Math.cos(lobeCount * Math.atan2(y, x)) + 0.06 * sampleNoise(x * 24, y * 24, z * 24);
    return [x * radiusScale, y * radiusScale, z];
  });
}

export function createFruitBody(
  profile: string,
  peel: Material,
  lobes: Lobes = { lobeCount: 0, lobeDepth: 0 },
): MeshNode {
  const body = createLathe(profile, peel);
  return { ...body, geometry: addLobes(body.geometry, lobes) };
}

/** A lathe whose vertices are about 1 mm apart, so that vertex colours can show streaks and freckles. */
export function createDenseLathe(profile: string): BufferGeometry {
  return createLatheGeometry(smoothProfile(parsePoints2(profile, 'mm'), 20), 220);
}

export function createStalk(baseHeight: number, length: number): MeshNode {
  return createTube(
    [
      [0, 0, baseHeight],
      [length * 0.08, 0, baseHeight + length * 0.55],
      [length * 0.3, 0, baseHeight + length],
    ],
    [0.0018, 0.0013, 0.0019],
    createMatte('#4a3320'),
  );
}
