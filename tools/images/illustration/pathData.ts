import { getPointAtAngle, type Point } from './points';
import { createBezierSegments } from './splines';

export function formatPoint([x, y]: Point): string {
  return `${Number(x.toFixed(1))} ${Number(y.toFixed(1))}`;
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

export interface LeafShape {
  length: number;
  width: number;
  /** In degrees, clockwise from the positive x axis. */
  angle: number;
}

/** A pointed oval that starts at `base` and points along `angle`. */
export function createLeafPath(base: Point, { length, width, angle }: LeafShape): string {
  const widestPoint = getPointAtAngle(base, length * 0.42, angle);
  const [left, right] = [-90, 90].map((turn) => formatPoint(getPointAtAngle(widestPoint, width, angle + turn)));
  const tip = formatPoint(getPointAtAngle(base, length, angle));
  return `M${formatPoint(base)}Q${left} ${tip}Q${right} ${formatPoint(base)}Z`;
}

function formatCurve(points: readonly Point[]): string {
  const commands = createBezierSegments(points).map(
    ([, ...controlPoints]) => `C${controlPoints.map(formatPoint).join(' ')}`,
  );
  return formatPoint(points[0]) + commands.join('');
}

/** An open path that passes smoothly through the points of each curve, with a corner between curves. */
export function createCurvePath(...curves: (readonly Point[])[]): string {
  return `M${curves.map(formatCurve).join('L')}`;
}
