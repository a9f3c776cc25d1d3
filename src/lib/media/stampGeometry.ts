import type { Size } from '../catalogue/schemas/primitives';

const BORDER_FRACTION = 0.062;
const HOLE_RADIUS_PER_PITCH = 0.27;

export interface StampGeometry extends Size {
  /** Width of the paper between the outer edge and the picture. */
  borderWidth: number;
  pictureSize: Size;
}

/** Returns the dimensions of a stamp of outer `width` around a picture of aspectRatio (width / height). */
export function getStampGeometry(width: number, aspectRatio: number): StampGeometry {
  const borderWidth = width * BORDER_FRACTION;
  const pictureWidth = width - 2 * borderWidth;
  const pictureSize = { width: pictureWidth, height: pictureWidth / aspectRatio };
  return { width, height: pictureSize.height + 2 * borderWidth, borderWidth, pictureSize };
}

/** Returns the outer width of the largest stamp that fits in `bounds`. */
export function fitStampWidth(aspectRatio: number, bounds: Size): number {
  return Math.min(bounds.width, bounds.height / getStampGeometry(1, aspectRatio).height);
}

/** Returns the SVG path of the perforated outline, clockwise from the top left corner. */
export function getStampOutlinePath({ width, height }: Size, topEdgeHoleCount = 14): string {
  const pitch = width / topEdgeHoleCount;
  const radius = pitch * HOLE_RADIUS_PER_PITCH;

  function getEdgePath(length: number, directionX: number, directionY: number): string {
    const holeCount = Math.max(1, Math.round(length / pitch));
    const halfGap = length / holeCount / 2 - radius;
    const line = `l${halfGap * directionX} ${halfGap * directionY}`;
    const hole = `a${radius} ${radius} 0 0 0 ${2 * radius * directionX} ${2 * radius * directionY}`;
    return `${line}${hole}${line}`.repeat(holeCount);
  }

  const edges = [
    getEdgePath(width, 1, 0),
    getEdgePath(height, 0, 1),
    getEdgePath(width, -1, 0),
    getEdgePath(height, 0, -1),
  ];
  return `M0 0${edges.join('')}Z`;
}
