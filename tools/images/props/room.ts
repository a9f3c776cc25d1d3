import { createPaint, createPlaster } from '../scene/materials';
import { createGroup, placeNode } from '../scene/nodes';
import { createRectangleOutline } from '../scene/outlines';
import { createBox } from '../scene/primitives';
import type { Color, GroupNode, Point2 } from '../scene/types';
import { createPiercedWall } from './architecture';
import { createFloorboards, createWall } from './surfaces';
import { createTree } from './trees';

const WOODWORK = createPaint('#f0ebe0', 0.6);

/** A wall at y = 0 with a skirting board, and floorboards in front of it. openings are [x, z] outlines. */
export function createRoom(wallColor: Color, floorColor: Color = '#c49a68', openings: Point2[][] = []): GroupNode {
  return createGroup([
    createPiercedWall([9, 0.16, 3.6], openings, createPlaster(wallColor, 0)),
    createBox([9, 0.03, 0.09], WOODWORK),
    placeNode(createFloorboards(floorColor, [9, 8]), [0, -3.9, 0]),
  ]);
}

/** A side wall at the given x that, with createRoom, makes a corner on the right. */
export function createRightWall(color: Color, x: number): GroupNode {
  return placeNode(
    createGroup([createWall(createPlaster(color, 0), 0, [4, 3.6]), createBox([4, 0.03, 0.089], WOODWORK)]),
    [x, -2, 0],
    -90,
  );
}

/** createRoom with a four-pane window and a tree outside it. [x, z] is the centre of the sill. */
export function createRoomWithWindow(wallColor: Color, [x, z]: Point2, [width, height]: Point2): GroupNode {
  const opening = createRectangleOutline(width, [z, z + height]).map(([cornerX, cornerZ]): Point2 => [
    x + cornerX,
    cornerZ,
  ]);
  const frame = createGroup([
    ...[-0.5, 0, 0.5].map((u) =>
      createBox([u ? 0.1 : 0.045, 0.05, height], WOODWORK, { position: [u * width, 0.1, 0] }),
    ),
    ...[0, 0.68, 1].map((v) =>
      createBox([width, 0.048, 0.045], WOODWORK, { position: [0, 0.1, v * (height - 0.045)] }),
    ),
    createBox([width + 0.12, 0.24, 0.03], WOODWORK, { position: [0, 0.04, -0.028] }),
  ]);
  return createGroup([
    createRoom(wallColor, undefined, [opening]),
    placeNode(frame, [x, 0, z]),
    placeNode(createTree(['#8fb548', '#dce67a'], { seed: 5, leafCount: 16 }), [x + 0.9, 4, -1.2]),
  ]);
}
