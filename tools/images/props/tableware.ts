import { createLatheGeometry, deformGeometry, paintGeometry, smoothProfile } from '../scene/geometry';
import { createFabric } from '../scene/materials';
import { createMesh } from '../scene/nodes';
import { sampleNoise } from '../scene/noise';
import { parsePoints2 } from '../scene/points';
import type { Color, Material, MeshNode, Point2 } from '../scene/types';
import { createWrinkledCloth } from './textiles';

const CENTER_TOLERANCE = 1e-6;

/** A rectangular plate or tray with rounded corners. Its floor is at z = 0.006. */
export function createRectangularDish([width, depth]: Point2, material: Material): MeshNode {
  const cornerRadius = 0.022;
  const profile = smoothProfile(parsePoints2('0,0 8,0 14,1 20,8 22,15 19,15 14,8 8,6 0,6', 'mm'));
  // Moving each quadrant of a round dish outwards stretches straight sides between its corners.
  const geometry = deformGeometry(createLatheGeometry(profile).rotateZ(Math.PI / 64), ([x, y, z]) => [
    x + Math.tanh(x / CENTER_TOLERANCE) * (width / 2 - cornerRadius),
    y + Math.tanh(y / CENTER_TOLERANCE) * (depth / 2 - cornerRadius),
    z,
  ]);
  return createMesh(geometry, material);
}

/** A wrinkled linen cloth with two stripes near each side. Dishes on it stand at z = 0.004. */
export function createStripedNapkin(size: Point2, color: Color, stripeColor: Color): MeshNode {
  const cloth = createWrinkledCloth(
    size,
    { ...createFabric(color, 0.14), hasVertexColors: true },
    { wrinkleHeight: 0.0065 },
  );
  const creasedGeometry = deformGeometry(cloth.geometry, ([x, y, z]) => {
    const creaseHeight = 0.0016 * Math.exp(-Math.min(Math.abs(x), Math.abs(y)) / 0.004);
    return [x, y, z + creaseHeight + 0.0009 * sampleNoise(x * 45, y * 28)];
  });
  const geometry = paintGeometry(creasedGeometry, (_, [u]) => {
    const edgeDistance = 0.5 - Math.abs(u - 0.5);
    return Math.abs(edgeDistance - 0.07) < 0.014 || Math.abs(edgeDistance - 0.11) < 0.005 ? stripeColor : color;
  });
  return { ...cloth, geometry };
}
