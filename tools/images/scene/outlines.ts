import { mapRange } from '../mapRange';
import { getPolarPoint } from './points';
import type { Point2 } from './types';

/** The vertices of a regular polygon. A high sideCount approximates a circle. */
export function createPolygonOutline(
  sideCount: number,
  radius: number,
  { startAngle = 0, centerHeight = 0 } = {},
): Point2[] {
  return mapRange(sideCount, (index) => {
    const [x, z] = getPolarPoint(radius, startAngle + (index * 360) / sideCount);
    return [x, centerHeight + z];
  });
}

/** The upper half of a circle about the origin, from right to left. */
export function createSemicircleOutline(radius: number, pointCount: number): Point2[] {
  return mapRange(pointCount, (_, fraction) => getPolarPoint(radius, fraction * 180));
}

/** A rectangle that is centred on x = 0. */
export function createRectangleOutline(width: number, [bottom, top]: Point2): Point2[] {
  return [
    [-width / 2, bottom],
    [width / 2, bottom],
    [width / 2, top],
    [-width / 2, top],
  ];
}

/** A round-headed opening that stands on z = 0. */
export function createArchOutline(width: number, height: number, centerX = 0): Point2[] {
  const radius = width / 2;
  const arc = createSemicircleOutline(radius, 33).map(([x, z]): Point2 => [centerX + x, height - radius + z]);
  return [[centerX + radius, 0], ...arc, [centerX - radius, 0]];
}

/** Returns the reflection of points in x = axisX in reverse order, so that it continues their outline. */
export function mirrorOutline(points: readonly Point2[], axisX = 0): Point2[] {
  return points.map(([x, y]): Point2 => [2 * axisX - x, y]).reverse();
}
