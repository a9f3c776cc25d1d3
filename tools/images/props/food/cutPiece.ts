import { createSurfaceGeometry } from '../../scene/geometry';
import { sampleNoise } from '../../scene/noise';
import type { Color, MeshNode } from '../../scene/types';
import { type Finish, paintFood } from './foodMesh';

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
