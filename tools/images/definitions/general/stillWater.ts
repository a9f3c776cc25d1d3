import { createWater } from '../../props/landscape';
import type { Color, MeshNode } from '../../scene/types';

/** Water that is a pure mirror tinted by color, so that a reflection is as distinct as its subject. */
export function createStillWater(color: Color, rippleHeight: number): MeshNode {
  const water = createWater(color, rippleHeight);
  return { ...water, material: { ...water.material, metallic: 1, roughness: 0.02 } };
}
