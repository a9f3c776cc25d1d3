import { mapRange } from '../mapRange';
import { createSun, type SunOptions } from './lights';
import { createMatte } from './materials';
import { createGroup } from './nodes';
import { createBox } from './primitives';
import { createVector, offsetPoint } from './transforms';
import type { GroupNode, LightNode, MeshNode, Point2, Point3, Sky } from './types';

const MASK_SIZE = 30;

interface WindowOptions extends SunOptions {
  /** The centre of the patch of sunlight. */
  target: Point3;
  size: Point2;
  /** From target to the window, which must be outside everything that it shades. */
  distance?: number;
  /** Columns and rows of panes. Many rows make a slatted blind. */
  paneCounts?: Point2;
  barWidth?: number;
}

/** An upright rectangle, centred on [x, z], that only casts a shadow. */
function createMaskPart([width, height]: Point2, [x, z]: Point2): MeshNode {
  const position: Point3 = [x, 0, z - height / 2];
  return createBox([width, 0.002, height], createMatte('#000000'), { position, visibility: 'shadow_only' });
}

/** Sunlight through a window in an invisible wall, which blocks the sun and lamps but not the sky. */
export function createWindowLight(options: WindowOptions): GroupNode {
  const { direction, target, size, distance = 2, paneCounts = [2, 2], barWidth = 0.02 } = options;
  const [width, height] = size;
  const [columnCount, rowCount] = paneCounts;
  const parts = [
    ...[-1, 1].flatMap((side) => [
      createMaskPart([MASK_SIZE, MASK_SIZE], [(side * (MASK_SIZE + width)) / 2, 0]),
      createMaskPart([MASK_SIZE, MASK_SIZE], [0, (side * (MASK_SIZE + height)) / 2]),
    ]),
    ...mapRange(columnCount - 1, (index) =>
      createMaskPart([barWidth, height], [width * ((index + 1) / columnCount - 0.5), 0]),
    ),
    ...mapRange(rowCount - 1, (index) =>
      createMaskPart([width, barWidth], [0, height * ((index + 1) / rowCount - 0.5)]),
    ),
  ];
  const isInSideWall = Math.abs(direction[0]) > Math.abs(direction[1]);
  const position = offsetPoint(target, direction, distance / createVector(direction).length());
  return createGroup([createSun(options), createGroup(parts, { position, rotation: [0, 0, isInSideWall ? 90 : 0] })]);
}

/** Broad daylight from one side, as through a thin curtain. direction points towards the source. */
export function createSoftLight(direction: Point3 = [-1, -0.6, 0.8], strength = 1.1): LightNode {
  return createSun({ direction, strength, color: '#fffaf3', angularSize: 40 });
}

/** The ambient light of a room whose window is towards brightDirection. */
export function createIndoorSky(strength: number, brightDirection: Point3 = [-1, -0.5, 0.5]): Sky {
  return { color: '#f0f4ff', horizonColor: '#fff8f0', strength, brightDirection };
}

/** A cloudless sky that fills shadows with blue. Pair it with createSun. */
export function createClearSky(strength = 0.55): Sky {
  return { color: '#bcd4ff', horizonColor: '#edf1fa', strength, backdrop: ['#b4d6ee', '#3d86cf'] };
}
