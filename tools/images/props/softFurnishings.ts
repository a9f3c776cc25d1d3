import { createSurfaceGeometry, smoothProfile } from '../scene/geometry';
import { createFabric } from '../scene/materials';
import { createGroup, createMesh, placeNode, repeatRadially } from '../scene/nodes';
import { sampleNoise } from '../scene/noise';
import { getPointAtFraction, parsePoints2 } from '../scene/points';
import { createBox } from '../scene/primitives';
import type { Color, GroupNode, Material, MeshNode, Point2, Point3, Transform } from '../scene/types';

const FOLD_RADIUS = 0.05;

/** A centred woven rug that lies on z = 0. */
export function createRug([width, depth]: Point2, color: Color): MeshNode {
  return createBox([width, depth, 0.01], createFabric(color, 1.2));
}

/** Maps a distance along a cloth to [horizontal position, drop], for a cloth that falls over edges at ±halfLength. */
function foldOverEdge(distance: number, halfLength: number): Point2 {
  const overhang = Math.max(0, Math.abs(distance) - halfLength);
  const angle = Math.min(Math.PI / 2, overhang / FOLD_RADIUS);
  const horizontalDistance = Math.abs(distance) - overhang + FOLD_RADIUS * Math.sin(angle);
  return [Math.sign(distance) * horizontalDistance, overhang + FOLD_RADIUS * (1 - Math.cos(angle) - angle)];
}

/** A thick cloth over a centred block whose top is z = 0. It hangs by sideDrop along X and by endDrop along Y. */
export function createCoverlet([width, depth]: Point2, [sideDrop, endDrop]: Point2, material: Material): MeshNode {
  const geometry = createSurfaceGeometry(
    (u, v) => {
      const [clothX, clothY] = [(u - 0.5) * (width + 2 * sideDrop), (v - 0.5) * (depth + 2 * endDrop)];
      const [x, xDrop] = foldOverEdge(clothX, width / 2);
      const [y, yDrop] = foldOverEdge(clothY, depth / 2);
      const crease = Math.exp(-30 * sampleNoise(clothX * 2 + clothY * 1.5, clothY * 3.5) ** 2);
      const wrinkleHeight = 0.016 * sampleNoise(clothX * 3.5, clothY * 3.5) + 0.008 * crease;
      return [
        x + Math.sign(x) * xDrop * 0.14 * (0.6 + sampleNoise(clothY * 8)) + 0.01 * sampleNoise(clothY * 4),
        y + Math.sign(y) * yDrop * 0.14 * (0.6 + sampleNoise(clothX * 8)) + 0.015 * sampleNoise(clothX * 3),
        wrinkleHeight - Math.hypot(xDrop, yDrop),
      ];
    },
    [90, 90],
  );
  return createMesh(geometry, material, { thickness: 0.012, smoothAngle: 70 });
}

/** A blanket of the given width along X, which follows a side profile of "y,z …" points in metres. */
export function createThrow(width: number, profile: string, material: Material): MeshNode {
  const points = smoothProfile(parsePoints2(profile, 'm'), 8);
  const geometry = createSurfaceGeometry(
    (u, v) => {
      const [y, z] = getPointAtFraction(points, v);
      const x = (u - 0.5) * width;
      const wrinkleHeight = 0.012 + 0.02 * sampleNoise(x * 13 + v * 2, v * 2.5);
      return [x + 0.025 * sampleNoise(v * 4, u), y - wrinkleHeight, z + wrinkleHeight];
    },
    [Math.ceil(width * 90), points.length - 1],
  );
  return createMesh(geometry, material, { thickness: 0.01, smoothAngle: 70 });
}

/** A centred blanket or towel, folded into two layers. */
export function createFoldedCloth([width, depth, height]: Point3, material: Material): GroupNode {
  const layer = createBox([width, depth, height * 0.54], material, { bevelRadius: height * 0.26, subdivisionLevel: 1 });
  return createGroup([layer, placeNode(layer, [0.004, 0.003, height * 0.46], 1.5)]);
}

/** A plump square cushion that faces the viewer. The origin is the centre of its bottom edge. */
export function createCushion(size: number, material: Material, transform?: Transform): GroupNode {
  const geometry = createSurfaceGeometry((u, v) => {
    const [x, z] = [u, v].map((fraction) => -Math.cos(Math.PI * fraction));
    const fullness = ((1 - x * x) * (1 - z * z)) ** 0.42 * (1 + 0.2 * sampleNoise(x * 2.2 + z, z * 1.6));
    return [
      (size / 2) * x * (0.93 + 0.07 * z * z),
      -0.17 * size * fullness,
      (size / 2) * (1 + z * (0.91 + 0.09 * x * x)),
    ];
  });
  return createGroup([repeatRadially(createMesh(geometry, material, { smoothAngle: 180 }), 2)], transform);
}
