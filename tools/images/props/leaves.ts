import { mapRange } from '../mapRange';
import { createRandom } from '../random';
import { createSurfaceGeometry } from '../scene/geometry';
import { createFoliage, createMatte } from '../scene/materials';
import { createGroup, createMesh } from '../scene/nodes';
import { createTube } from '../scene/primitives';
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
