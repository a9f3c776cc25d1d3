import { mapRange } from '../mapRange';
import { createRandom } from '../random';
import { createRods, mirrorNodes, repeatNode, repeatRadially } from '../scene/assemblies';
import { darkenColor } from '../scene/colors';
import { createLatheGeometry } from '../scene/geometry';
import { createMatte, createMetal, createPaint, createStone } from '../scene/materials';
import {
  createBox,
  createGroup,
  createLathe,
  createMesh,
  createSphere,
  parsePath,
  parsePoints,
  placeNode,
} from '../scene/primitives';
import { offsetPoint } from '../scene/transforms';
import type { Color, GroupNode, Point2 } from '../scene/types';
import { createTiling } from './surfaces';
import { createLeafCluster } from './trees';
import { createVessel } from './vessels';

const TRIM = createStone('#efe6d3');
const IRON = createPaint('#23292a');
const LEAF_COLORS = ['#35592a', '#7b9a3c'] as const;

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

/** A panelled double door with a step and a stone surround, 2.45 m tall, for a wall at y = 0. */
export function createStreetDoor(color: Color): GroupNode {
  const paint = createPaint(color, 0.55);
  const panels = parsePoints('0.28,0.5 0.88,0.24 1.22,0.94').map(([z, height]) =>
    createBox([0.33, 0.04, height], paint, { position: [0.255, -0.025, z], bevelRadius: 0.012 }),
  );
  return createGroup([
    mirrorNodes([
      createBox([0.5, 0.04, 2.16], paint, { position: [0.255, 0, 0.14] }),
      ...panels,
      createBox([0.14, 0.18, 2.3], TRIM, { position: [0.58, 0, 0] }),
      createSphere(0.026, createMetal('#d9b25f'), { position: [0.05, -0.055, 1.16] }),
    ]),
    createBox([1.38, 0.22, 0.16], TRIM, { position: [0, 0, 2.3] }),
    createBox([1.44, 0.64, 0.14], TRIM, { bevelRadius: 0.015 }),
  ]);
}

/** A window with open louvred shutters, 1.5 m wide in all, for a wall at y = 0. The origin is on its sill. */
export function createShutteredWindow(color: Color): GroupNode {
  const paint = createPaint(color, 0.6);
  const frame = createMatte('#f2ede2');
  const shutter = createGroup([
    repeatNode(
      createBox([0.3, 0.008, 0.055], paint, { position: [0, -0.015, 0.04], rotation: [-30, 0, 0] }),
      18,
      [0, 0, 0.057],
    ),
    mirrorNodes([createBox([0.05, 0.04, 1.1], paint, { position: [0.16, 0, 0] })]),
    repeatNode(createBox([0.28, 0.038, 0.06], paint), 3, [0, 0, 0.52]),
  ]);
  return createGroup([
    createBox([0.7, 0.01, 1.1], createPaint('#1f2a30', 0.1)),
    repeatNode(createBox([0.045, 0.06, 1.1], frame, { position: [-0.335, 0, 0] }), 3, [0.335, 0, 0]),
    repeatNode(createBox([0.7, 0.05, 0.03], frame), 4, [0, 0, 0.357]),
    mirrorNodes([placeNode(shutter, [0.555, -0.04, 0])]),
    createBox([0.92, 0.3, 0.07], TRIM, { position: [0, 0, -0.07] }),
  ]);
}

/** A flowering bush in a terracotta pot, 0.65 m tall. */
export function createPottedGeranium(flowerColor: Color): GroupNode {
  const random = createRandom(6);
  const head = createLeafCluster(0.035, [flowerColor, darkenColor(flowerColor, 0.1)], {
    leafCount: 60,
    leafLength: 0.025,
    widthRatio: 0.9,
  });
  return createGroup([
    placeNode(createVessel('flowerpot', createStone('#c4734a', 0.2)), [0, 0, 0], 0, 2.1),
    placeNode(
      createLeafCluster(0.18, LEAF_COLORS, { leafCount: 380, leafLength: 0.06, widthRatio: 0.9 }),
      [0, 0, 0.41],
    ),
    ...mapRange(13, (index, fraction) =>
      placeNode(
        placeNode(head, [0.05 + 0.17 * Math.sqrt(fraction), 0, 0.63 - 0.17 * fraction + random(-0.02, 0.02)]),
        [0, 0, 0],
        index * 137,
      ),
    ),
  ]);
}

/** A climber whose stem follows path ("x,y,z …"). It is in leaf and flower from the third point on. */
export function createClimber(path: string, flowerColors: readonly [Color, Color]): GroupNode {
  const random = createRandom(8);
  const leaves = createLeafCluster(0.2, LEAF_COLORS, { leafCount: 90, leafLength: 0.07 });
  const flowers = createLeafCluster(0.16, flowerColors, { leafCount: 130, leafLength: 0.045, widthRatio: 0.8 });
  const clusters = parsePath(path, 1)
    .slice(2)
    .flatMap((point) =>
      mapRange(14, (index) => {
        const position = offsetPoint(point, [
          random(-0.34, 0.34),
          random(-0.2, -0.04) - (index % 2) * 0.08,
          random(-0.32, 0.26),
        ]);
        return placeNode(index % 2 ? flowers : leaves, position, random(0, 360), random(0.7, 1.15));
      }),
    );
  return createGroup([createRods(path, [0.028, 0.008], createStone('#5c4a3a', 0.2)), ...clusters]);
}

/** A cast-iron lamp post, 3.3 m tall. */
export function createLampPost(): GroupNode {
  return createGroup([
    createLathe('120,0 120,60 85,110 78,600 92,640 52,720 42,1500 34,2480 58,2520 30,2570 80,2640 0,2650', IRON),
    createMesh(createLatheGeometry(parsePoints('0.11,2.64 0.21,3.02'), 4), createPaint('#f3ecd6', 0.2)),
    createMesh(createLatheGeometry(parsePoints('0,3.02 0.27,3.02 0.07,3.2 0,3.22'), 4), IRON),
    repeatRadially(createRods('0.11,0,2.64 0.215,0,3.02', 0.012, IRON), 4),
    createSphere(0.04, IRON, { position: [0, 0, 3.25] }),
  ]);
}
