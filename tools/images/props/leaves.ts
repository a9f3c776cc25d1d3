import { mergeGeometries } from 'three/examples/jsm/utils/BufferGeometryUtils.js';

import { mapRange } from '../mapRange';
import { createRandom } from '../random';
import { mixColors } from '../scene/colors';
import { createSurfaceGeometry, paintGeometry } from '../scene/geometry';
import { createFoliage, createMatte } from '../scene/materials';
import { createGroup, createMesh } from '../scene/nodes';
import { getRandomDirection } from '../scene/points';
import { createTube } from '../scene/primitives';
import { composeMatrix, offsetPoint } from '../scene/transforms';
import type { Color, GroupNode, Material, MeshNode, Point3 } from '../scene/types';

export const GREEN_LEAF_COLORS = ['#35592a', '#7b9a3c'] as const;

/** `lean` is the x of a stem's tip. Both values are fractions of the longest stem's length. */
const STEM_SHAPES = [
  { lean: -0.42, lengthRatio: 0.9 },
  { lean: -0.12, lengthRatio: 1 },
  { lean: 0.3, lengthRatio: 0.8 },
];

/** A pointed leaf that grows from the origin along +Y and faces +Z. Its tip drops by droop × length. */
export function createLeaf(length: number, width: number, material: Material, droop = 0.2): MeshNode {
  const geometry = createSurfaceGeometry(
    (u, v) => {
      const x = (u - 0.5) * width * Math.abs(Math.sin(Math.PI * v ** 0.8)) ** 0.85;
      return [x, v * length, 0.3 * Math.abs(x) - droop * length * v ** 2];
    },
    [4, 14],
  );
  return createMesh(geometry, material, { smoothAngle: 28 });
}

/** Cut stems that fan out from the origin, for a vase. They are bare for the first 40% of their length. */
export function createLeafyStems(length: number, color: Color, seed = 1): GroupNode {
  const random = createRandom(seed);
  const leaf = createLeaf(0.07, 0.03, createFoliage(color));
  const stems = STEM_SHAPES.map(({ lean, lengthRatio }) => {
    const points = mapRange(22, (_, fraction): Point3 => [
      lean * length * fraction ** 2.5,
      0,
      fraction * length * lengthRatio,
    ]);
    const leaves = points.slice(10).map((position, index) =>
      createGroup([leaf], {
        position,
        rotation: [random(50, 100), lean * 70 + (index % 2 ? 1 : -1) * random(30, 65), random(-40, 40)],
        scale: random(0.75, 1.15),
      }),
    );
    return createGroup([createTube(points, [0.003, 0.0012], createMatte('#4f3f2a')), ...leaves]);
  });
  return createGroup(stems);
}

export type LeafColors = readonly [Color, Color];

/** One mesh of leaves scattered through a sphere. Each leaf takes a colour between the two of colors. */
export function createLeafCluster(
  radius: number,
  colors: LeafColors,
  { leafCount = 120, leafLength = 0.08, widthRatio = 0.55 } = {},
): MeshNode {
  const random = createRandom(leafCount);
  const blade = createSurfaceGeometry(
    (u, v) => [(u - 0.5) * widthRatio * Math.sin(Math.PI * v ** 0.8), v, -0.2 * v * v],
    [1, 5],
  );
  const leaves = mapRange(leafCount, () => {
    const color = mixColors(...colors, random());
    const position = offsetPoint([0, 0, 0], getRandomDirection(random), radius * Math.cbrt(random()));
    const rotation: Point3 = [random(-65, 25), random(-55, 55), random(0, 360)];
    const matrix = composeMatrix({ position, rotation, scale: leafLength * random(0.7, 1.2) });
    return paintGeometry(blade, () => color).applyMatrix4(matrix);
  });
  return createMesh(mergeGeometries(leaves), { ...createMatte(colors[0]), translucency: 0.35, hasVertexColors: true });
}
