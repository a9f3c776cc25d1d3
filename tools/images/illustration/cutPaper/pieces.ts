import { Path } from 'three';

import { mapRange } from '../../mapRange';
import { createRandom } from '../../random';
import { createLeafPath } from '../pathData';
import { getAngle, getPointAtAngle, type Point } from '../points';

export const PAPER = {
  ink: '#26232b',
  white: '#fcf7ea',
  cream: '#f3e6c8',
  sand: '#dfc596',
  yellow: '#f2c94f',
  ochre: '#e2a02f',
  peach: '#f3c3a0',
  pink: '#eba08f',
  red: '#dc4a2b',
  terracotta: '#b5623f',
  brown: '#7a5238',
  mauve: '#a58bab',
  violet: '#6c5a86',
  plum: '#43355a',
  night: '#1f2c4c',
  blue: '#4470a8',
  water: '#6ba0b8',
  sky: '#c3dde0',
  grey: '#a3adb3',
  celadon: '#aec9ad',
  lime: '#bfc95a',
  grass: '#8aa65c',
  moss: '#5d8149',
  pine: '#2d5747',
} as const;

export interface Piece {
  points: Point[];
  /** If undefined, the piece takes the colour of its figure. */
  fill?: string;
  /** A mark is drawn on the paper below it, so it has no shadow or texture. */
  isMark?: boolean;
}

export interface PaperFigure {
  /** The point that placeFigure positions. For a standing figure, it is between the feet. */
  anchor: Point;
  color: string;
  /** In paint order. */
  pieces: Piece[];
}

const MAX_FACET_LENGTH = 11;
const MIN_FACET_COUNT = 20;

/** Resamples outline as short, uneven straight facets, like a scissor cut. */
function createFacets(outline: Path): Point[] {
  const random = createRandom(Math.round(outline.getLength()));
  const facetLength = Math.min(MAX_FACET_LENGTH, outline.getLength() / MIN_FACET_COUNT);
  const jitter = facetLength * 0.045;
  return outline.curves
    .flatMap((curve) => curve.getSpacedPoints(Math.ceil(curve.getLength() / facetLength)).slice(1))
    .map(({ x, y }) => [x + random(-jitter, jitter), y + random(-jitter, jitter)]);
}

/** pathData is one SVG subpath of absolute M, L, Q and C commands. It is closed automatically. */
export function cutPath(pathData: string, fill?: string): Piece {
  const outline = new Path();
  for (const [, command, parameters] of pathData.matchAll(/([MLQC])([^MLQC]+)/g)) {
    const [x1, y1, x2, y2, x3, y3] = parameters.trim().split(' ').map(Number);
    if (command === 'M') outline.moveTo(x1, y1);
    if (command === 'L') outline.lineTo(x1, y1);
    if (command === 'Q') outline.quadraticCurveTo(x1, y1, x2, y2);
    if (command === 'C') outline.bezierCurveTo(x1, y1, x2, y2, x3, y3);
  }
  return { points: createFacets(outline.closePath()), fill };
}

export function cutEllipse(x: number, y: number, radiusX: number, radiusY: number, fill?: string): Piece {
  return { points: createFacets(new Path().absellipse(x, y, radiusX, radiusY, 0, 2 * Math.PI)), fill };
}

/** `angle` is in degrees, clockwise from the positive x axis. */
export function cutLeaf(base: Point, length: number, width: number, angle: number, fill?: string): Piece {
  return cutPath(createLeafPath(base, { length, width, angle }).replace('Z', ''), fill);
}

/** Cuts a straight strip with round ends. */
export function cutStrip(start: Point, end: Point, width: number, fill?: string): Piece {
  const angle = getAngle(start, end);
  const points = [end, start].flatMap((center, endIndex) =>
    mapRange(7, (_, fraction) => getPointAtAngle(center, width / 2, angle - 90 + (endIndex + fraction) * 180)),
  );
  return { points, fill };
}

/** Cuts a crescent whose tips are level with y. A positive `depth` curves it like a smile. */
export function cutCrescent(x: number, y: number, radius: number, depth: number, fill?: string): Piece {
  const thickness = Math.sign(depth) * radius * 0.7;
  return cutPath(
    `M${x - radius} ${y}Q${x} ${y + depth} ${x + radius} ${y}Q${x} ${y + depth + thickness} ${x - radius} ${y}`,
    fill,
  );
}

export function convertToMark(piece: Piece): Piece {
  return { ...piece, isMark: true };
}

/** Returns piece followed by a translucent copy, which shades it whatever the colour of its figure. */
export function tintPiece(piece: Piece, tint = '#1a0a1430'): Piece[] {
  return [piece, { points: piece.points, fill: tint, isMark: true }];
}

export function createSilhouette({ anchor, pieces }: PaperFigure, color: string = PAPER.ink): PaperFigure {
  return {
    anchor,
    color,
    pieces: pieces.filter(({ isMark }) => !isMark).map(({ points }) => ({ points, isMark: true })),
  };
}
