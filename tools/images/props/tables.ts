import { createGroup, mirrorNodes, repeatRadially } from '../scene/nodes';
import { createBox, createCylinder, createRods } from '../scene/primitives';
import type { GroupNode, Material, Point3 } from '../scene/types';

/** A centred table, desk or bench with four tapered legs. */
export function createTable([width, depth, height]: Point3, material: Material): GroupNode {
  const x = width / 2 - 0.07;
  const legs = [0.06 - depth / 2, depth / 2 - 0.06].map((y) =>
    createRods(`${x},${y},${height - 0.02} ${x + 0.025},${y * 1.06},0`, [0.026, 0.015], material),
  );
  return createGroup([
    createBox([width, depth, 0.028], material, { position: [0, 0, height - 0.028], bevelRadius: 0.008 }),
    createBox([width - 0.14, depth - 0.11, 0.055], material, { position: [0, 0, height - 0.083] }),
    mirrorNodes(legs),
  ]);
}

/** A round table with three splayed legs. */
export function createRoundTable(radius: number, height: number, top: Material, legs = top): GroupNode {
  return createGroup([
    createCylinder(radius, 0.025, top, { position: [0, 0, height - 0.025], bevelRadius: 0.008 }),
    repeatRadially(createRods(`0,${radius * 0.5},${height - 0.02} 0,${radius * 0.9},0`, [0.019, 0.011], legs), 3),
  ]);
}
