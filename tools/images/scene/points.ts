import { mapRange } from '../mapRange';
import type { Random } from '../random';
import type { Point2, Point3 } from './types';

/** Successive multiples of this angle spread points evenly around a centre. */
export const GOLDEN_ANGLE = 137.508;

const METRES_PER_UNIT = { m: 1, mm: 0.001 };

type LengthUnit = keyof typeof METRES_PER_UNIT;

function parseCoordinates(text: string, axisCount: number, unit: LengthUnit): number[][] {
  return text
    .trim()
    .split(/\s+/)
    .map((point) => {
      const values = point.split(',');
      if (values.length !== axisCount || values.some((value) => value === '' || !Number.isFinite(Number(value)))) {
        throw new Error(`Point "${point}" must be ${axisCount} comma-separated numbers.`);
      }
      return values.map((value) => Number(value) * METRES_PER_UNIT[unit]);
    });
}

/** Parses "x,y x,y …", the format of an SVG polygon's points, and returns the points in metres. */
export function parsePoints2(text: string, unit: LengthUnit): Point2[] {
  return parseCoordinates(text, 2, unit).map(([x, y]) => [x, y]);
}

/** Parses "x,y,z x,y,z …" and returns the points in metres. */
export function parsePoints3(text: string, unit: LengthUnit): Point3[] {
  return parseCoordinates(text, 3, unit).map(([x, y, z]) => [x, y, z]);
}

/** angleDegrees runs from the first axis towards the second. */
export function getPolarPoint(radius: number, angleDegrees: number): Point2 {
  const angle = angleDegrees * (Math.PI / 180);
  return [radius * Math.cos(angle), radius * Math.sin(angle)];
}

/** The points of a centred grid on z = 0, row by row from -Y and from left to right. */
export function getGridPoints([columnCount, rowCount]: Point2, [columnSpacing, rowSpacing]: Point2): Point3[] {
  return mapRange(rowCount, (row) =>
    mapRange(columnCount, (column): Point3 => [
      (column - (columnCount - 1) / 2) * columnSpacing,
      (row - (rowCount - 1) / 2) * rowSpacing,
      0,
    ]),
  ).flat();
}

/** Returns the point whose index is nearest to fraction, which runs from 0 at the first point to 1 at the last. */
export function getPointAtFraction(points: readonly Point2[], fraction: number): Point2 {
  return points[Math.round(fraction * (points.length - 1))];
}

/** Returns a unit vector, uniformly distributed over the sphere. */
export function getRandomDirection(random: Random): Point3 {
  const z = random(-1, 1);
  return [...getPolarPoint(Math.sqrt(1 - z * z), random(0, 360)), z];
}
