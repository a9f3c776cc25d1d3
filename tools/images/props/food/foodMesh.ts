import { createRandom, pickItem } from '../../random';
import { createSurfaceGeometry, paintGeometry, sampleNoise } from '../../scene/geometry';
import { createGroup, createMesh } from '../../scene/primitives';
import { TILES } from '../../scene/tiles';
import type { Color, GroupNode, Material, MeshNode, Point2, Point3, SceneNode } from '../../scene/types';

// The emission stands in for light scattered inside the food, which is slow to render.
const FOOD: Material = { color: '#ffffff', hasVertexColors: true, emission: 0.05 };

const FINISHES = {
  dry: { ...FOOD, roughness: 0.75, specular: 0.12, pattern: { tile: TILES.plaster, size: 0.06, bumpDepth: 0.0005 } },
  moist: { ...FOOD, roughness: 0.36, specular: 0.35, pattern: { tile: TILES.plaster, size: 0.1, bumpDepth: 0.0003 } },
  wet: { ...FOOD, roughness: 0.16, specular: 0.4, pattern: { tile: TILES.plaster, size: 0.14, bumpDepth: 0.0006 } },
} satisfies Record<string, Material>;
type Finish = keyof typeof FINISHES;

/** Returns noise in about [-1, 1] whose features are featureSize metres wide. */
export function sampleNoiseAt([x, y, z]: Point3, featureSize: number): number {
  return sampleNoise(x / featureSize + 0.3, y / featureSize + 0.6, z / featureSize + 0.2);
}

export function paintFood(
  geometry: MeshNode['geometry'],
  finish: Finish,
  getColor: (vertex: Point3, uv: Point2) => Color,
): MeshNode {
  return createMesh(paintGeometry(geometry, getColor), FINISHES[finish], { smoothAngle: 180 });
}

/** A point on a cut face. `distance` is 0 at the centre and 1 at the skin. `angle` is in radians. */
export interface FacePoint {
  distance: number;
  angle: number;
  x: number;
  y: number;
}

interface CutPiece {
  radius: number;
  height: number;
  /** A half has a domed underside. A slice has a flat one. */
  isHalf?: boolean;
  finish?: Finish;
  getColor: (point: FacePoint) => Color;
  /** Metres above the plane of the cut. */
  getRelief?: (point: FacePoint) => number;
  /** Multiplies radius. */
  getOutline?: (point: FacePoint) => number;
}

const SKIN_FRACTION = 1 / 6;

function getFacePoint(u: number, v: number): FacePoint {
  const distance = Math.min(1, (1 - v) / (1 - SKIN_FRACTION));
  const angle = (2 * (u % 1) - 1) * Math.PI;
  return { distance, angle, x: distance * Math.cos(angle), y: distance * Math.sin(angle) };
}

/** A slice or a half that rests on z = 0 with its cut face up. The skin takes the colour of the face's edge. */
export function createCutPiece({
  radius,
  height,
  isHalf,
  finish = 'wet',
  getColor,
  getRelief,
  getOutline,
}: CutPiece): MeshNode {
  const geometry = createSurfaceGeometry(
    (u, v) => {
      const point = getFacePoint(u, v);
      const skinAngle = (Math.min(1, v / SKIN_FRACTION) * Math.PI) / 2;
      const outline = (getOutline?.(point) ?? 1) + 0.05 * sampleNoise(point.x * 1.3, point.y * 1.3);
      const scale = radius * outline * (isHalf ? Math.sin(skinAngle) : 1 + 0.02 * Math.sin(2 * skinAngle));
      return [point.x * scale, point.y * scale, height * (1 - Math.cos(skinAngle)) + (getRelief?.(point) ?? 0)];
    },
    [180, 60],
  );
  return paintFood(geometry, finish, (_, uv) => getColor(getFacePoint(...uv)));
}

interface HeapOptions {
  count: number;
  /** Pieces are packed as spheres of this radius about their origins. */
  pieceRadius: number;
  heapRadius: number;
  /** Height of the dish at a distance from its centre. */
  getFloorHeight: (distance: number) => number;
  maxTilt?: number;
  seed?: number;
}

/** Drops pieces one at a time, each at the lowest of many random positions. */
export function createHeap(pieces: SceneNode[], options: HeapOptions): GroupNode {
  const { count, pieceRadius, heapRadius, getFloorHeight, maxTilt = 40, seed = 1 } = options;
  const random = createRandom(seed);
  const positions: Point3[] = [];

  function getRestingPosition(): Point3 {
    const [distance, angle] = [heapRadius * Math.sqrt(random()), random(0, 2 * Math.PI)];
    const [x, y] = [distance * Math.cos(angle), distance * Math.sin(angle)];
    const contactHeights = positions.map((other) => {
      const squaredRise = (2 * pieceRadius) ** 2 - (x - other[0]) ** 2 - (y - other[1]) ** 2;
      return squaredRise > 0 ? other[2] + Math.sqrt(squaredRise) : 0;
    });
    return [x, y, Math.max(getFloorHeight(distance) + pieceRadius, ...contactHeights)];
  }

  // The distance term makes the heap conical.
  const getCost = ([x, y, z]: Point3): number => z + 0.4 * Math.hypot(x, y);
  while (positions.length < count) {
    positions.push(Array.from({ length: 600 }, getRestingPosition).sort((a, b) => getCost(a) - getCost(b))[0]);
  }
  return scatterPieces(pieces, positions, maxTilt, seed);
}

/** Places one of pieces at each position, with a random turn, tilt and size. */
export function scatterPieces(pieces: SceneNode[], positions: Point3[], maxTilt: number, seed = 1): GroupNode {
  const random = createRandom(seed);
  return createGroup(
    positions.map((position) =>
      createGroup([pickItem(random, pieces)], {
        position,
        rotation: [random(-maxTilt, maxTilt), random(-maxTilt, maxTilt), random(0, 360)],
        scale: random(0.94, 1.06),
      }),
    ),
  );
}
