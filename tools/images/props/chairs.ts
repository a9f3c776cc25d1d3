import { mapRange } from '../mapRange';
import { createWood } from '../scene/materials';
import { createGroup, mirrorNodes } from '../scene/nodes';
import { createBox, createRods } from '../scene/primitives';
import type { GroupNode, Material } from '../scene/types';

/** A kitchen chair that faces the viewer. Its seat is 0.46 m high. */
export function createSpindleChair(material: Material): GroupNode {
  const spindles = mapRange(6, (_, fraction) => {
    const side = 2 * fraction - 1;
    const bow = 0.045 * side ** 2;
    return createRods(
      `${side * 0.155},${0.18 - bow},0.45 ${side * 0.19},${0.27 - bow},0.83`,
      [0.008, 0.011, 0.007],
      material,
    );
  });
  const rail = createRods(
    '-0.225,0.207,0 -0.12,0.252,0.002 0,0.27,0.003 0.12,0.252,0.002 0.225,0.207,0',
    0.011,
    material,
  );
  return createGroup([
    createBox([0.43, 0.42, 0.2], material, { position: [0, 0, 0.424], scale: [1, 1, 0.18], bevelRadius: 0.07 }),
    mirrorNodes([
      createRods('0.15,-0.14,0.43 0.21,-0.2,0; 0.13,0.13,0.43 0.19,0.23,0', [0.015, 0.02, 0.012], material),
      createRods('0.182,-0.172,0.2 0.162,0.183,0.2; 0.172,0,0.2 0,0,0.2', 0.009, material),
    ]),
    ...spindles,
    createGroup([rail], { position: [0, 0, 0.835], scale: [1, 1, 3.2] }),
  ]);
}

/** A low armchair with a wooden frame, 0.72 m wide, that faces the viewer. Its seat is 0.43 m high. */
export function createArmchair(upholstery: Material, wood = createWood('#9a6a3e')): GroupNode {
  const side = [
    createRods('0.33,-0.3,0.56 0.34,-0.36,0; 0.33,0.22,0.53 0.34,0.4,0', [0.019, 0.025, 0.014], wood),
    createRods('0.33,-0.33,0.29 0.33,0.31,0.24; 0.26,0.3,0.25 0.26,0.47,0.8', 0.019, wood),
    createBox([0.07, 0.68, 0.028], wood, { position: [0.33, -0.03, 0.535], rotation: [-3, 0, 0], bevelRadius: 0.013 }),
  ];
  const cushion = { bevelRadius: 0.055, subdivisionLevel: 1 };
  return createGroup([
    mirrorNodes(side),
    createBox([0.66, 0.03, 0.05], wood, { position: [0, -0.33, 0.26] }),
    createBox([0.6, 0.64, 0.14], upholstery, { position: [0, -0.05, 0.29], rotation: [-4, 0, 0], ...cushion }),
    createBox([0.6, 0.14, 0.5], upholstery, { position: [0, 0.25, 0.39], rotation: [-17, 0, 0], ...cushion }),
  ]);
}
