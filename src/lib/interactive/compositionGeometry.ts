import type { Point, Size } from '../catalogue/schemas/primitives';
import { clampNumber } from '../clampNumber';
import type { CompositionItem } from './compositionEditor';
import type { Transform } from './transform';

/** The sizes that gestures need on the UI thread, all in canvas units. */
export interface PanelGeometry {
  canvas: Size;
  spriteSizes: Record<string, Size>;
  /** Half the side of the smallest touch target. */
  touchRadius: number;
}

/** Limits of an item's longer side, as fractions of the canvas width. */
const MIN_ITEM_EXTENT = 0.04;
const MAX_ITEM_EXTENT = 1.5;
const HANDLE_MARGIN_FRACTION = 0.7;
const CORNER_DIRECTIONS = [
  { x: 1, y: 1 },
  { x: 1, y: -1 },
  { x: -1, y: 1 },
  { x: -1, y: -1 },
];
const SNAP_ANGLE_DEGREES = 6;
const RADIANS_PER_DEGREE = Math.PI / 180;

export function convertToDegrees(radians: number): number {
  'worklet';
  return radians / RADIANS_PER_DEGREE;
}

/** Returns the equivalent angle from -180 to 180 degrees. */
function normalizeAngle(degrees: number): number {
  'worklet';
  return degrees - 360 * Math.round(degrees / 360);
}

function rotatePoint({ x, y }: Point, degrees: number): Point {
  'worklet';
  const cosine = Math.cos(degrees * RADIANS_PER_DEGREE);
  const sine = Math.sin(degrees * RADIANS_PER_DEGREE);
  return { x: x * cosine - y * sine, y: x * sine + y * cosine };
}

function getDistance(from: Point, to: Point): number {
  'worklet';
  return Math.hypot(to.x - from.x, to.y - from.y);
}

export function getDirection(from: Point, to: Point): number {
  'worklet';
  return convertToDegrees(Math.atan2(to.y - from.y, to.x - from.x));
}

export function getItemSize(geometry: PanelGeometry, item: CompositionItem): Size {
  'worklet';
  const { width, height } = geometry.spriteSizes[item.spriteId];
  return { width: width * item.scale, height: height * item.scale };
}

/** Keeps the item's centre on the canvas, so that it can always be dragged back. */
export function transformItem(
  geometry: PanelGeometry,
  item: CompositionItem,
  { offsetX = 0, offsetY = 0, scaleFactor = 1, angle = 0 }: Transform,
): CompositionItem {
  'worklet';
  const { canvas } = geometry;
  const { width, height } = getItemSize(geometry, item);
  const extent = Math.max(width, height) / canvas.width;
  // A lesson may start an item outside the limits, so a factor of 1 is always allowed.
  const minFactor = Math.min(1, MIN_ITEM_EXTENT / extent);
  const maxFactor = Math.max(1, MAX_ITEM_EXTENT / extent);
  return {
    ...item,
    x: clampNumber(item.x + offsetX * canvas.width, 0, canvas.width),
    y: clampNumber(item.y + offsetY * canvas.height, 0, canvas.height),
    scale: item.scale * clampNumber(scaleFactor, minFactor, maxFactor),
    rotation: normalizeAngle(item.rotation + angle),
  };
}

/** The handle lies just outside the item's first corner that is on the canvas, or at the canvas edge if none is. */
export function getHandlePosition(geometry: PanelGeometry, item: CompositionItem): Point {
  'worklet';
  const { canvas, touchRadius } = geometry;
  const { width, height } = getItemSize(geometry, item);
  const margin = touchRadius * HANDLE_MARGIN_FRACTION;
  const halfWidth = Math.max(touchRadius, (width + margin) / 2);
  const halfHeight = Math.max(touchRadius, (height + margin) / 2);
  const candidates = CORNER_DIRECTIONS.map(({ x, y }) => {
    const offset = rotatePoint({ x: x * halfWidth, y: y * halfHeight }, item.rotation);
    const corner = { x: item.x + offset.x, y: item.y + offset.y };
    const position = {
      x: clampNumber(corner.x, margin, canvas.width - margin),
      y: clampNumber(corner.y, margin, canvas.height - margin),
    };
    return { position, isOnCanvas: getDistance(corner, position) < margin };
  });
  return (candidates.find(({ isOnCanvas }) => isOnCanvas) ?? candidates[0]).position;
}

/** Scales and rotates the item about its centre. The rotation snaps to upright and to its value before the drag. */
export function dragItemHandle(
  geometry: PanelGeometry,
  item: CompositionItem,
  from: Point,
  to: Point,
): CompositionItem {
  'worklet';
  const angle = getDirection(item, to) - getDirection(item, from);
  const snapAngle = [-item.rotation, 0].find((value) => Math.abs(normalizeAngle(angle - value)) < SNAP_ANGLE_DEGREES);
  const scaleFactor = getDistance(item, to) / getDistance(item, from);
  return transformItem(geometry, item, { scaleFactor, angle: snapAngle ?? angle });
}

export function isPointOnHandle(geometry: PanelGeometry, item: CompositionItem, point: Point): boolean {
  'worklet';
  return getDistance(point, getHandlePosition(geometry, item)) < geometry.touchRadius;
}

function isPointOnItem(geometry: PanelGeometry, item: CompositionItem, point: Point): boolean {
  'worklet';
  const { width, height } = getItemSize(geometry, item);
  const { x, y } = rotatePoint({ x: point.x - item.x, y: point.y - item.y }, -item.rotation);
  return (
    Math.abs(x) <= Math.max(width / 2, geometry.touchRadius) &&
    Math.abs(y) <= Math.max(height / 2, geometry.touchRadius)
  );
}

/** Of the items whose touch target contains `point`, returns the nearest, with distance weighted by size. */
export function findItemAtPoint(
  geometry: PanelGeometry,
  items: readonly CompositionItem[],
  point: Point,
): CompositionItem | undefined {
  'worklet';
  // The weight favours small items, so that one that lies on a large item stays reachable.
  function getWeightedDistance(item: CompositionItem): number {
    const { width, height } = getItemSize(geometry, item);
    return (getDistance(point, item) + geometry.touchRadius) * Math.sqrt(width * height);
  }
  return items
    .filter((item) => isPointOnItem(geometry, item, point))
    .sort((a, b) => getWeightedDistance(a) - getWeightedDistance(b))[0];
}

/** Like findItemAtPoint, except that a drag inside the selected item never takes an item that lies behind it. */
export function findItemToDrag(
  geometry: PanelGeometry,
  items: readonly CompositionItem[],
  point: Point,
  selectedItem?: CompositionItem,
): CompositionItem | undefined {
  'worklet';
  const isOnSelectedItem = selectedItem !== undefined && isPointOnItem(geometry, selectedItem, point);
  const startIndex = isOnSelectedItem ? items.findIndex(({ id }) => id === selectedItem.id) : 0;
  return findItemAtPoint(geometry, items.slice(startIndex), point);
}
