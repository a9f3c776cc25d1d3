import type { BufferGeometry } from 'three';

import { paintGeometry } from '../../scene/geometry';
import { createMesh } from '../../scene/nodes';
import { TILES } from '../../scene/tiles';
import type { Color, Material, MeshNode, Point2, Point3 } from '../../scene/types';

// The emission stands in for light scattered inside the food, which is slow to render.
const FOOD: Material = { color: '#ffffff', hasVertexColors: true, emission: 0.05 };

const FINISHES = {
  dry: { ...FOOD, roughness: 0.75, specular: 0.12, pattern: { tile: TILES.plaster, size: 0.06, bumpDepth: 0.0005 } },
  moist: { ...FOOD, roughness: 0.36, specular: 0.35, pattern: { tile: TILES.plaster, size: 0.1, bumpDepth: 0.0003 } },
  wet: { ...FOOD, roughness: 0.16, specular: 0.4, pattern: { tile: TILES.plaster, size: 0.14, bumpDepth: 0.0006 } },
} satisfies Record<string, Material>;
export type Finish = keyof typeof FINISHES;

export function paintFood(
  geometry: BufferGeometry,
  finish: Finish,
  getColor: (vertex: Point3, uv: Point2) => Color,
): MeshNode {
  return createMesh(paintGeometry(geometry, getColor), FINISHES[finish], { smoothAngle: 180 });
}
