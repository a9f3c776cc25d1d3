import { mapRange } from '../mapRange';
import { createGradient } from '../scene/colors';
import { createLatheGeometry, paintGeometry } from '../scene/geometry';
import { createGlass } from '../scene/materials';
import { createMesh } from '../scene/nodes';
import { createCylinder } from '../scene/primitives';
import type { Color, MeshNode, Point2 } from '../scene/types';

/** The glossy surface of an opaque drink, at the given height. */
export function createLiquidSurface(radius: number, height: number, color: Color): MeshNode {
  return createCylinder(radius, 0.001, { color, roughness: 0.04 }, { position: [0, 0, height - 0.001] });
}

/** An opaque surface of tea or sauce. It fades to edgeColor at its rim, which imitates transparency. */
export function createShallowLiquid(radius: number, height: number, color: Color, edgeColor: Color): MeshNode {
  const getColor = createGradient(color, edgeColor);
  const disc = createLatheGeometry(mapRange(16, (_, fraction): Point2 => [radius * (1 - fraction ** 2), height]));
  const geometry = paintGeometry(disc, ([x, y]) => getColor((Math.hypot(x, y) / radius) ** 5));
  return createMesh(geometry, { color, hasVertexColors: true, roughness: 0.05, emission: 0.12 });
}

/** A refracting surface that shows submerged food. Light crosses it twice, so each colour tints twice. */
export function createRefractingLiquid(radius: number, height: number, color: Color, edgeColor: Color): MeshNode {
  const material = { ...createGlass(color, 1.15), hasVertexColors: true };
  return { ...createShallowLiquid(radius, height, color, edgeColor), material };
}
