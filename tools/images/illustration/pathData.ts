import { getPolarPoint as getPolarOffset } from '../scene/transforms';

export type Point = readonly [x: number, y: number];

export function formatPoint([x, y]: Point): string {
  return `${Number(x.toFixed(1))} ${Number(y.toFixed(1))}`;
}

/** `angle` is in degrees, clockwise from the positive x axis. */
export function getPolarPoint([x, y]: Point, radius: number, angle: number): Point {
  const [offsetX, offsetY] = getPolarOffset(radius, angle);
  return [x + offsetX, y + offsetY];
}

export function getAngle(from: Point, to: Point): number {
  return (Math.atan2(to[1] - from[1], to[0] - from[0]) * 180) / Math.PI;
}

export function createPolygonPath(points: readonly Point[]): string {
  return `M${points.map(formatPoint).join('L')}Z`;
}

export function createRectanglePath(x: number, y: number, width: number, height: number): string {
  return `M${formatPoint([x, y])}h${width}v${height}h${-width}Z`;
}

export function createEllipsePath(x: number, y: number, radiusX: number, radiusY = radiusX): string {
  const [left, right] = [formatPoint([x - radiusX, y]), formatPoint([x + radiusX, y])];
  const arc = `A${formatPoint([radiusX, radiusY])} 0 0 1 `;
  return `M${left}${arc}${right}${arc}${left}Z`;
}

/** A pointed oval that starts at `base` and points along `angle`. */
export function createLeafPath(base: Point, length: number, width: number, angle: number): string {
  const widestPoint = getPolarPoint(base, length * 0.42, angle);
  const [left, right] = [-90, 90].map((turn) => formatPoint(getPolarPoint(widestPoint, width, angle + turn)));
  return `M${formatPoint(base)}Q${left} ${formatPoint(getPolarPoint(base, length, angle))}Q${right} ${formatPoint(base)}Z`;
}

function createCurveSegments(points: readonly Point[]): string {
  const tangents = points.map((point, index) => getAngle(points[index - 1] ?? point, points[index + 1] ?? point));
  const segments = points.slice(1).map((end, index) => {
    const start = points[index];
    const handleLength = Math.hypot(end[0] - start[0], end[1] - start[1]) / 3;
    const startHandle = getPolarPoint(start, handleLength, tangents[index]);
    const endHandle = getPolarPoint(end, -handleLength, tangents[index + 1]);
    return `C${[startHandle, endHandle, end].map(formatPoint).join(' ')}`;
  });
  return formatPoint(points[0]) + segments.join('');
}

/** An open path that passes smoothly through the points of each curve, with a corner between curves. */
export function createCurvePath(...curves: (readonly Point[])[]): string {
  return `M${curves.map(createCurveSegments).join('L')}`;
}
