import { createMetal, createPaint } from '../scene/materials';
import { createGroup, mirrorNodes, placeNode, repeatNode } from '../scene/nodes';
import { createBox, createRods, createSphere } from '../scene/primitives';
import type { GroupNode, Material, Point2, Point3 } from '../scene/types';

const LEG_HEIGHT = 0.17;
const PANEL_THICKNESS = 0.022;

/** A centred sideboard or chest on legs, with a grid of drawers that face the viewer. height includes the legs. */
export function createCabinet(
  [width, depth, height]: Point3,
  [columnCount, rowCount]: Point2,
  material: Material,
): GroupNode {
  const drawerWidth = (width - 2 * PANEL_THICKNESS) / columnCount;
  const drawerHeight = (height - LEG_HEIGHT - 2 * PANEL_THICKNESS) / rowCount;
  const drawer = createGroup(
    [
      createBox([drawerWidth - 0.006, depth - 0.016, drawerHeight - 0.006], material),
      createSphere(0.014, createMetal('#d9b25f', 0.4), { position: [0, -depth / 2 - 0.002, drawerHeight * 0.6] }),
    ],
    { position: [((1 - columnCount) * drawerWidth) / 2, 0, LEG_HEIGHT + PANEL_THICKNESS + 0.003] },
  );
  const legX = width / 2 - 0.07;
  const legs = [-0.36 * depth, 0.36 * depth].map((y) =>
    createRods(`${legX},${y},${LEG_HEIGHT + 0.01} ${legX + 0.03},${y},0`, [0.022, 0.012], material),
  );
  const side = createBox([PANEL_THICKNESS, depth, rowCount * drawerHeight], material, {
    position: [(width - PANEL_THICKNESS) / 2, 0, LEG_HEIGHT + PANEL_THICKNESS],
  });
  return createGroup([
    ...[LEG_HEIGHT, height - PANEL_THICKNESS].map((z) =>
      createBox([width, depth, PANEL_THICKNESS], material, { position: [0, 0, z] }),
    ),
    mirrorNodes([side, ...legs]),
    repeatNode(repeatNode(drawer, columnCount, [drawerWidth, 0, 0]), rowCount, [0, 0, drawerHeight]),
  ]);
}

/** A shelf, 0.2 m deep, on two brackets, for a wall at y = 0. Its top is z = 0. */
export function createWallShelf(width: number, material: Material): GroupNode {
  const bracket = createRods(
    '0,-0.005,-0.02 0,-0.005,-0.15; 0,-0.005,-0.14 0,-0.16,-0.025',
    0.005,
    createPaint('#2a2826'),
  );
  return createGroup([
    createBox([width, 0.2, 0.025], material, { position: [0, -0.1, -0.025] }),
    mirrorNodes([placeNode(bracket, [width / 2 - 0.1, 0, 0])]),
  ]);
}
