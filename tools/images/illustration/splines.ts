import { CubicBezierCurve, Vector2 } from 'three';

import { getAngle, getDistance, getPointAtAngle, type Point } from './points';

type BezierSegment = [start: Point, startHandle: Point, endHandle: Point, end: Point];

/** Returns the cubic Bézier segments of a smooth spline through `points`. */
export function createBezierSegments(points: readonly Point[]): BezierSegment[] {
  const tangents = points.map((point, index) => getAngle(points[index - 1] ?? point, points[index + 1] ?? point));
  return points.slice(1).map((end, index) => {
    const start = points[index];
    const handleLength = getDistance(start, end) / 3;
    const startHandle = getPointAtAngle(start, handleLength, tangents[index]);
    const endHandle = getPointAtAngle(end, -handleLength, tangents[index + 1]);
    return [start, startHandle, endHandle, end];
  });
}

/** Returns points about `spacing` apart on the spline through `points`. */
export function subdivideSpline(points: readonly Point[], spacing: number): Point[] {
  const samples = createBezierSegments(points).flatMap((segment) => {
    const divisionCount = Math.max(1, Math.round(getDistance(segment[0], segment[3]) / spacing));
    const bezier = new CubicBezierCurve(...segment.map((point) => new Vector2(...point)));
    return bezier.getPoints(divisionCount).slice(1);
  });
  return [points[0], ...samples.map(({ x, y }): Point => [x, y])];
}
