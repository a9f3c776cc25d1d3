import { createPaint } from '../scene/materials';
import { createGroup, mirrorNodes } from '../scene/nodes';
import { createBox, createCylinder } from '../scene/primitives';
import type { GroupNode } from '../scene/types';

const VERMILION = createPaint('#e25a24', 0.38);
const BLACK_LACQUER = createPaint('#1a1716', 0.45);

export function createTorii(): GroupNode {
  const post = createGroup([createCylinder(0.095, 2.62, VERMILION), createCylinder(0.104, 0.4, BLACK_LACQUER)], {
    position: [0.98, 0, -0.02],
    rotation: [0, -2.5, 0],
  });
  return createGroup([
    mirrorNodes([post]),
    createBox([2.4, 0.07, 0.15], VERMILION, { position: [0, 0, 2.17] }),
    createBox([2.7, 0.17, 0.15], VERMILION, { position: [0, 0, 2.56] }),
    createBox([2.85, 0.22, 0.05], BLACK_LACQUER, { position: [0, 0, 2.71] }),
  ]);
}
