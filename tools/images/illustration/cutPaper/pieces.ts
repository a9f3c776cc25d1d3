import { Path } from 'three';

import { mapRange } from '../../mapRange';
import { createRandom } from '../../random';
import { createLeafPath, type LeafShape } from '../pathData';
import { getAngle, getPointAtAngle, type Point } from '../points';

export interface Piece {
  points: Point[];
  /** If undefined, the piece takes the colour of its figure. */
  fill?: string;
  /** A mark is drawn on the paper below it, so it has no shadow or texture. */
  isMark?: boolean;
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

export function cutEllipse(center: Point, radii: readonly [x: number, y: number], fill?: string): Piece {
  return { points: createFacets(new Path().absellipse(...center, ...radii, 0, 2 * Math.PI)), fill };
}

export function cutCircle(center: Point, radius: number, fill?: string): Piece {
  return cutEllipse(center, [radius, radius], fill);
}

export function cutLeaf(base: Point, shape: LeafShape, fill?: string): Piece {
  return cutPath(createLeafPath(base, shape).replace('Z', ''), fill);
}

/** Cuts a straight strip with round ends. */
export function cutStrip(start: Point, end: Point, width: number, fill?: string): Piece {
  const angle = getAngle(start, end);
  const points = [end, start].flatMap((center, endIndex) =>
    mapRange(7, (_, fraction) => getPointAtAngle(center, width / 2, angle - 90 + (endIndex + fraction) * 180)),
  );
  return { points, fill };
}

/** Cuts a crescent whose tips are level with y. A positive `depth` curves its middle downwards. */
export function cutCrescent([x, y]: Point, { radius, depth }: { radius: number; depth: number }, fill?: string): Piece {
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
