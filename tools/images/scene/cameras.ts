import { getPolarPoint } from './points';
import { offsetPoint } from './transforms';
import type { Camera, Point2, Point3 } from './types';

const SENSOR_SIZE = 36;
const FRAMED_FOCAL_LENGTH = 90;

export interface Framing {
  target: Point3;
  /** Metres shown across the image's longer side, at the distance of target. */
  frameSize: number;
  /** Camera angle above the horizontal. 90 looks straight down. */
  elevation?: number;
  /** Camera angle to the right of the front view. */
  azimuth?: number;
}

/** The aperture follows frameSize, so that depth of field looks alike at every scale. */
export function createFramedCamera({ target, frameSize, elevation = 12, azimuth = 0 }: Framing): Camera {
  const [groundDistance, height] = getPolarPoint((frameSize * FRAMED_FOCAL_LENGTH) / SENSOR_SIZE, elevation);
  const position = offsetPoint(target, [...getPolarPoint(groundDistance, azimuth - 90), height]);
  return { position, target, focalLength: FRAMED_FOCAL_LENGTH, fStop: 8 / frameSize };
}

/** A horizontal camera whose frame is shifted to centre on [x, y, z], so that verticals stay parallel. */
export function createLevelCamera(position: Point3, [x, y, z]: Point3, frameHeight: number): Camera {
  const distance = Math.hypot(x - position[0], y - position[1]);
  const eyeHeight = position[2];
  return {
    position,
    target: [x, y, eyeHeight],
    focalLength: (SENSOR_SIZE * distance) / frameHeight,
    shift: [0, (z - eyeHeight) / frameHeight],
  };
}

/** A level camera whose frame shows the plane y = 0 from z = bottom to z = top. */
export function createFrontalCamera([bottom, top]: Point2, eyeHeight = 1.5): Camera {
  const frameHeight = top - bottom;
  return createLevelCamera([0, -2 * frameHeight, eyeHeight], [0, 0, (top + bottom) / 2], frameHeight);
}
