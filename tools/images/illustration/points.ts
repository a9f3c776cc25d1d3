import { MathUtils } from 'three';

import { getPolarPoint, parsePoints2 } from '../scene/points';

export type Point = readonly [x: number, y: number];

/** Returns the point at `distance` from [x, y]. `angle` is in degrees, clockwise from the positive x axis. */
export function getPointAtAngle([x, y]: Point, distance: number, angle: number): Point {
  const [offsetX, offsetY] = getPolarPoint(distance, angle);
  return [x + offsetX, y + offsetY];
}

export function getAngle(start: Point, end: Point): number {
  return (Math.atan2(end[1] - start[1], end[0] - start[0]) * 180) / Math.PI;
}

export function getDistance(start: Point, end: Point): number {
  return Math.hypot(end[0] - start[0], end[1] - start[1]);
}

export function interpolatePoints(start: Point, end: Point, fraction: number): Point {
  return [MathUtils.lerp(start[0], end[0], fraction), MathUtils.lerp(start[1], end[1], fraction)];
}

/** Parses "x,y x,y …" and leaves the values unscaled. */
export function parsePoints(pointList: string): Point[] {
  return parsePoints2(pointList, 'm');
}

/** Rotates [x, y] clockwise by `angle` degrees and then translates it by `origin`. */
export function placePoint([x, y]: Point, origin: Point, angle: number): Point {
  return getPointAtAngle(getPointAtAngle(origin, x, angle), y, angle + 90);
}
