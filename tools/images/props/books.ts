import { createRandom } from '../random';
import { createMatte } from '../scene/materials';
import { createGroup, placeNode, repeatNode } from '../scene/nodes';
import { createBox } from '../scene/primitives';
import type { Color, GroupNode, Point3 } from '../scene/types';

const BOARD_THICKNESS = 0.0025;

/** A centred clothbound book that lies on z = 0, with its spine along X and towards the viewer. */
function createBook([length, width, thickness]: Point3, color: Color): GroupNode {
  const cloth = createMatte(color);
  const pagesSize: Point3 = [length - 0.007, width - 0.006, thickness - 2 * BOARD_THICKNESS];
  const band = createBox([0.003, 0.001, thickness * 0.8], createMatte('#e3cf9c'));
  return createGroup([
    repeatNode(createBox([length, width, BOARD_THICKNESS], cloth), 2, [0, 0, thickness - BOARD_THICKNESS]),
    createBox(pagesSize, createMatte('#efe6d0'), { position: [0, 0, BOARD_THICKNESS] }),
    createBox([length, 0.006, thickness], cloth, { position: [0, -width / 2, 0], bevelRadius: 0.0025 }),
    ...[-0.4, 0.3, 0.34].map((fraction) => placeNode(band, [fraction * length, -width / 2 - 0.0028, thickness * 0.1])),
  ]);
}

/** One book per colour, from the bottom up. Each is 3 cm thick. */
export function createBookStack(colors: Color[]): GroupNode {
  const random = createRandom(colors.length);
  return createGroup(
    colors.map((color, index) =>
      placeNode(
        createBook([0.24 - index * 0.014, 0.17 - index * 0.008, 0.03], color),
        [random(-0.008, 0.008), 0, index * 0.03],
        random(-7, 7),
      ),
    ),
  );
}

/** One upright book per colour, from the origin along +X. They average 3 cm thick and are up to 25 cm tall. */
export function createBookRow(colors: Color[], seed = 1): GroupNode {
  const random = createRandom(seed);
  let x = 0;
  return createGroup(
    colors.map((color) => {
      const [length, width, thickness] = [random(0.19, 0.25), random(0.14, 0.16), random(0.02, 0.039)];
      x += thickness + 0.0005;
      return createGroup([createBook([length, width, thickness], color)], {
        position: [x, 0, length / 2],
        rotation: [0, -90, 0],
      });
    }),
  );
}
