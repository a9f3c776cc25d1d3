import type { BufferGeometry } from 'three';

import { createSurfaceGeometry } from '../scene/geometry';
import { createWood } from '../scene/materials';
import { createMesh } from '../scene/nodes';
import { getPolarPoint } from '../scene/points';
import { TILES } from '../scene/tiles';
import type { Color, Material, MeshNode, Point2 } from '../scene/types';

/** Wood whose grain follows the u axis of a geometry's UVs, so that it bends with the surface. */
export function createBentWood(color: Color, grainColor: Color): Material {
  return { ...createWood(color), secondColor: grainColor, pattern: { tile: TILES.wood, size: 1, projection: 'uv' } };
}

/** Maps the UVs of geometry to a region of the tile, in place. */
export function setUvRegion(geometry: BufferGeometry, [width, height]: Point2, offset: number): BufferGeometry {
  const uvs = geometry.getAttribute('uv');
  for (let index = 0; index < uvs.count; index++) {
    uvs.setXY(index, uvs.getX(index) * width + offset, uvs.getY(index) * height + offset);
  }
  return geometry;
}

/** A thin strip that is bent into an ellipse about the Z axis. */
export function createBentBand(
  [radiusX, radiusY]: Point2,
  [bottom, top]: Point2,
  material: Material,
  thickness = 0.002,
): MeshNode {
  const geometry = createSurfaceGeometry(
    (u, v) => {
      const [x, y] = getPolarPoint(1, 90 + u * 360);
      return [x * radiusX, y * radiusY, bottom + v * (top - bottom)];
    },
    [128, 1],
  );
  return createMesh(setUvRegion(geometry, [1, (top - bottom) * 5], bottom * 13), material, {
    thickness,
    bevelRadius: thickness / 4,
  });
}
