import { mapRange } from '../mapRange';
import { createRandom } from '../random';
import { createLatheGeometry } from '../scene/geometry';
import { createMatte, createMetal, createPaint, createStone } from '../scene/materials';
import { createGroup, createMesh, mirrorNodes, placeNode, repeatNode, repeatRadially } from '../scene/nodes';
import { parsePoints2, parsePoints3 } from '../scene/points';
import { createBox, createLathe, createRods, createSphere } from '../scene/primitives';
import { offsetPoint } from '../scene/transforms';
import type { Color, GroupNode } from '../scene/types';
import { createLeafCluster, GREEN_LEAF_COLORS } from './leaves';

const TRIM = createStone('#efe6d3');
const IRON = createPaint('#23292a');
const DOOR_PANELS = [
  { z: 0.28, height: 0.5 },
  { z: 0.88, height: 0.24 },
  { z: 1.22, height: 0.94 },
];

/** A panelled double door with a step and a stone surround, 2.45 m tall, for a wall at y = 0. */
export function createStreetDoor(color: Color): GroupNode {
  const paint = createPaint(color, 0.55);
  const panels = DOOR_PANELS.map(({ z, height }) =>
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

/** A climber whose stem follows path, the text "x,y,z …" in metres.  Leaves and flowers start at the third point. */
export function createClimber(path: string, flowerColors: readonly [Color, Color]): GroupNode {
  const random = createRandom(8);
  const leaves = createLeafCluster(0.2, GREEN_LEAF_COLORS, { leafCount: 90, leafLength: 0.07 });
  const flowers = createLeafCluster(0.16, flowerColors, { leafCount: 130, leafLength: 0.045, widthRatio: 0.8 });
  const clusters = parsePoints3(path, 'm')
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
    createMesh(createLatheGeometry(parsePoints2('0.11,2.64 0.21,3.02', 'm'), 4), createPaint('#f3ecd6', 0.2)),
    createMesh(createLatheGeometry(parsePoints2('0,3.02 0.27,3.02 0.07,3.2 0,3.22', 'm'), 4), IRON),
    repeatRadially(createRods('0.11,0,2.64 0.215,0,3.02', 0.012, IRON), 4),
    createSphere(0.04, IRON, { position: [0, 0, 3.25] }),
  ]);
}
