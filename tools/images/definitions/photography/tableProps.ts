import { mapRange } from '../../mapRange';
import { createTabletop, createWall } from '../../props/surfaces';
import { createVessel } from '../../props/vessels';
import { createPlaster } from '../../scene/materials';
import { createGroup, placeNode, scaleNode } from '../../scene/nodes';
import { getPolarPoint } from '../../scene/points';
import type { Color, GroupNode, Material, SceneNode } from '../../scene/types';

/** A table top at z = 0 that reaches a wall at y = wallDistance. */
export function createTableAgainstWall(top: Material, wallColor: Color, wallDistance: number): GroupNode {
  return createGroup([
    createTabletop(top, [4, 2 * wallDistance + 1.6]),
    createWall(createPlaster(wallColor), wallDistance),
  ]);
}

/** A wide bowl heaped with five of fruit, 17 cm tall. */
export function createHeapedBowl(fruit: SceneNode, glaze: Material): GroupNode {
  return createGroup([
    scaleNode(createVessel('bowl', glaze), [1.6, 1.6, 1.25]),
    ...mapRange(4, (index) => placeNode(fruit, [...getPolarPoint(0.056, index * 90 + 30), 0.044], index * 90 + 105)),
    placeNode(fruit, [0, 0, 0.088], 15),
  ]);
}
