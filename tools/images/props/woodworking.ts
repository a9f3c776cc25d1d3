import { createSurfaceGeometry } from '../scene/geometry';
import { createMatte, createMetal, createWood } from '../scene/materials';
import { createGroup, createMesh } from '../scene/nodes';
import { getPolarPoint } from '../scene/points';
import { createBox, createTube } from '../scene/primitives';
import type { GroupNode, MeshNode } from '../scene/types';

/** A helical wood shaving, 3 cm long, that lies along X on z = 0. */
export function createWoodShaving(): MeshNode {
  const geometry = createSurfaceGeometry(
    (u, v) => {
      const radius = 0.009 - 0.004 * u;
      const [y, z] = getPolarPoint(radius, u * 940 - 90);
      return [0.024 * u + 0.008 * v, y, z + radius + 0.0003];
    },
    [72, 1],
  );
  return createMesh(geometry, { ...createMatte('#f4dcae'), translucency: 0.25 });
}

/** 22 cm long. Its edge is at the origin, and it lies along +X. */
export function createChisel(): GroupNode {
  return createGroup([
    createBox([0.11, 0.015, 0.003], createMetal('#c4c8cc', 0.4), { position: [0.055, 0, 0.004], rotation: [0, -4, 0] }),
    createTube('105,0,10 120,0,11', 0.009, createMetal('#d8b060')),
    createTube('120,0,11 170,0,13 220,0,14', [0.009, 0.013, 0.011], createWood('#b8642e', 0.15)),
  ]);
}

/** The head is centred on the origin, and the handle runs along +X. */
export function createMallet(): GroupNode {
  const beech = createWood('#d4a66c', 0.2);
  return createGroup([
    createBox([0.06, 0.11, 0.045], beech, { bevelRadius: 0.006 }),
    createBox([0.27, 0.026, 0.016], beech, { position: [0.095, 0, 0.009], rotation: [0, 3.6, 0], bevelRadius: 0.005 }),
  ]);
}
