/** A relative change to a crop frame or a composition item. Offsets are fractions of the canvas. */
export interface Transform {
  offsetX?: number;
  offsetY?: number;
  scaleFactor?: number;
  /** Clockwise, in degrees. */
  angle?: number;
}

const OFFSET_STEP = 0.05;
const SCALE_STEP = 1.15;
const ANGLE_STEP = 15;

/** The screen-reader equivalents of dragging, pinching and rotating. */
export const TRANSFORM_STEPS = {
  moveLeft: { offsetX: -OFFSET_STEP },
  moveRight: { offsetX: OFFSET_STEP },
  moveUp: { offsetY: -OFFSET_STEP },
  moveDown: { offsetY: OFFSET_STEP },
  enlarge: { scaleFactor: SCALE_STEP },
  shrink: { scaleFactor: 1 / SCALE_STEP },
  rotateLeft: { angle: -ANGLE_STEP },
  rotateRight: { angle: ANGLE_STEP },
} satisfies Record<string, Transform>;

export type TransformStepName = keyof typeof TRANSFORM_STEPS;
