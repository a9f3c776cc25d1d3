import { createWood } from '../scene/materials';
import { createGroup, mirrorNodes, placeNode } from '../scene/nodes';
import { createBox, createRods } from '../scene/primitives';
import type { GroupNode, Material } from '../scene/types';
import { createCoverlet, createCushion } from './softFurnishings';

/** A double bed, 1.5 m wide and 2.05 m long, with its head against a wall at y = 0. The duvet is 0.52 m high. */
export function createBed(duvet: Material, pillowcase: Material): GroupNode {
  const wood = createWood('#b98a58');
  const pillow = createCushion(0.66, pillowcase, {
    position: [0.35, -0.44, 0.5],
    rotation: [-48, 0, 0],
    scale: [1, 0.8, 0.68],
  });
  return createGroup([
    createBox([1.54, 0.04, 0.75], wood, { position: [0, -0.05, 0.2], bevelRadius: 0.015 }),
    createBox([1.46, 2, 0.1], wood, { position: [0, -1.05, 0.16] }),
    createBox([1.4, 1.94, 0.22], pillowcase, { position: [0, -1.05, 0.25], bevelRadius: 0.06 }),
    mirrorNodes([pillow, createRods('0.66,-0.1,0.17 0.66,-0.1,0; 0.66,-1.95,0.17 0.68,-1.97,0', [0.03, 0.018], wood)]),
    placeNode(createCoverlet([1.4, 1.45], [0.3, 0], duvet), [0, -1.25, 0.51]),
    createBox([1.48, 0.3, 0.3], duvet, { position: [0, -1.95, 0.2], bevelRadius: 0.07 }),
  ]);
}
