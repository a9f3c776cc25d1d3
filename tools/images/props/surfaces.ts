import { mapRange } from '../mapRange';
import { createRandom, pickItem } from '../random';
import { darkenColor } from '../scene/colors';
import { createMatte, createStone, createWood } from '../scene/materials';
import { createGroup } from '../scene/nodes';
import { createBox } from '../scene/primitives';
import type { Color, GroupNode, Material, MeshNode, Point2 } from '../scene/types';

/** A wall that faces the viewer from the given y, and extends from z = -1 up to height. */
export function createWall(material: Material, y: number, [width, height]: Point2 = [8, 3.5]): MeshNode {
  return createBox([width, 0.1, height + 1], material, { position: [0, y + 0.05, -1] });
}

/** A centred slab, 4 cm thick, whose top is z = 0. */
export function createTabletop(material: Material, [width, depth]: Point2 = [2, 1]): MeshNode {
  return createBox([width, depth, 0.04], material, { position: [0, 0, -0.04] });
}

/** Centred boards that run along X and whose top is z = 0. */
export function createFloorboards(color: Color, [width, depth]: Point2, boardWidth = 0.16): GroupNode {
  const random = createRandom(3);
  const boards = mapRange(4, (index) =>
    createBox([width, boardWidth - 0.002, 0.02], createWood(darkenColor(color, index * 0.03), 0.9)),
  );
  return createGroup(
    mapRange(Math.round(depth / boardWidth), (index) => ({
      ...pickItem(random, boards),
      position: [0, (index + 0.5) * boardWidth - depth / 2, -0.02],
    })),
  );
}

/** Centred, slightly uneven tiles whose top is z = 0. Each takes one of materials at random. */
export function createTiling(
  materials: Material[],
  [tileWidth, tileDepth]: Point2,
  [columnCount, rowCount]: Point2,
  { groutColor = '#d9d4c8', gap = 0.004, rowOffset = 0 } = {},
): GroupNode {
  const random = createRandom(5);
  const variants = materials.map((material) => createBox([tileWidth - gap, tileDepth - gap, 0.012], material));
  const tiles = mapRange(columnCount * rowCount, (index): MeshNode => {
    const row = Math.floor(index / columnCount);
    const column = (index % columnCount) + (row % 2) * rowOffset;
    return {
      ...pickItem(random, variants),
      position: [(column - (columnCount - 1) / 2) * tileWidth, (row - (rowCount - 1) / 2) * tileDepth, -0.012],
      rotation: [random(-0.05, 0.05) / tileDepth, random(-0.05, 0.05) / tileWidth, 0],
    };
  });
  const groutSize = [columnCount * tileWidth, rowCount * tileDepth, 0.01] as const;
  return createGroup([...tiles, createBox(groutSize, createMatte(groutColor), { position: [0, 0, -0.012] })]);
}

/** Centred flagstones in staggered rows, whose top is z = 0. */
export function createPaving(color: Color, [width, depth]: Point2, stoneWidth = 0.6): GroupNode {
  const stones = mapRange(4, (index) => createStone(darkenColor(color, index * 0.025), 1.2));
  const stoneDepth = stoneWidth * 0.6;
  const counts: Point2 = [Math.round(width / stoneWidth), Math.round(depth / stoneDepth)];
  return createTiling(stones, [stoneWidth, stoneDepth], counts, {
    groutColor: darkenColor(color, 0.3),
    gap: 0.014,
    rowOffset: 0.5,
  });
}

/** A wall in running bond that faces the viewer from wallY. */
export function createBrickWall(brickColor: Color, mortarColor: Color, wallY: number): GroupNode {
  const bricks = mapRange(4, (index) => createStone(darkenColor(brickColor, index * 0.035), 0.3));
  const tiling = createTiling(bricks, [0.2, 0.062], [10, 18], { groutColor: mortarColor, gap: 0.005, rowOffset: 0.5 });
  return createGroup([tiling], { position: [0, wallY, 0.434], rotation: [90, 0, 0] });
}
