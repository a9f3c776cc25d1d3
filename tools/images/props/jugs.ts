import { MathUtils } from 'three';

import { deformGeometry } from '../scene/geometry';
import { createGroup, createLathe, createTube } from '../scene/primitives';
import type { GroupNode, Material } from '../scene/types';

/** 18 cm tall, with a neck 7 cm wide. The lip points towards -X. */
export function createJug(material: Material): GroupNode {
  const profile = '0,0 38,0 42,1 42,7 46,12 62,42 63,72 46,112 35,142 37,166 41,179 38,179 32,144 43,110 58,60 0,12';
  const body = createLathe(profile, material);
  const geometry = deformGeometry(body.geometry, ([x, y, z]) => {
    const lipWeight = Math.exp(-((Math.atan2(y, -x) / 0.42) ** 2)) * MathUtils.smoothstep(z, 0.14, 0.2);
    return [x - 0.026 * lipWeight, y, z + 0.007 * lipWeight];
  });
  const handle = createTube('35,0,152 62,0,163 90,0,145 91,0,108 60,0,70', [0.0065, 0.005, 0.005, 0.006], material);
  return createGroup([
    { ...body, geometry },
    { ...handle, scale: [1, 1.6, 1] },
  ]);
}
