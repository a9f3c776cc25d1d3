import type { Camera, Point2 } from '../../scene/types';

/** A level camera at eye height, whose frame shows the plane y = 0 from z = bottom to z = top. */
export function createFrontalCamera([bottom, top]: Point2, eyeHeight = 1.5): Camera {
  const frameHeight = top - bottom;
  return {
    position: [0, -2 * frameHeight, eyeHeight],
    target: [0, 0, eyeHeight],
    focalLength: 72,
    shift: [0, ((top + bottom) / 2 - eyeHeight) / frameHeight],
  };
}
