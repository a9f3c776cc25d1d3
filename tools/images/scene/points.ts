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
