import { createIndoorSky, createWindowLight } from '../scene/lightRigs';
import { createAreaLight, createSun } from '../scene/lights';
import { createVector, getPolarPoint, offsetPoint } from '../scene/transforms';
import type { Camera, Color, Point3, Scene, SceneNode } from '../scene/types';

const FOCAL_LENGTH = 90;
const SENSOR_SIZE = 36;

export interface Framing {
  target: Point3;
  /** Metres shown across the image's longer side, at the distance of target. */
  frameSize: number;
  /** Camera angle above the horizontal. 90 looks straight down. */
  elevation?: number;
  /** Camera angle to the right of the front view. */
  azimuth?: number;
}

export interface StillLifeOptions extends Framing {
  /** `soft` is a large nearby window, `sun` is direct sun, and `window` is a patch of sun. */
  light?: 'soft' | 'sun' | 'window';
  /** Points from the subject towards the light. */
  lightDirection?: Point3;
  /** Applies to the `soft` light only. */
  lightColor?: Color;
  skyStrength?: number;
  exposure?: number;
  sampleCount?: number;
}

/** The aperture follows frameSize, so that depth of field looks alike at every scale. */
export function createFramedCamera({ target, frameSize, elevation = 12, azimuth = 0 }: Framing): Camera {
  const [groundDistance, height] = getPolarPoint((frameSize * FOCAL_LENGTH) / SENSOR_SIZE, elevation);
  const position = offsetPoint(target, [...getPolarPoint(groundDistance, azimuth - 90), height]);
  return { position, target, focalLength: FOCAL_LENGTH, fStop: 8 / frameSize };
}

function createKeyLight(options: StillLifeOptions, direction: Point3): SceneNode {
  const { light = 'soft', lightColor = '#fff8ee', target, frameSize } = options;
  if (light === 'soft') {
    const position = offsetPoint(target, direction, (4 * frameSize) / createVector(direction).length());
    return createAreaLight({ position, target, size: 1.6 * frameSize, strength: 1.45, color: lightColor });
  }
  const sunOptions = { direction, strength: 1.45, color: '#fff2de', angularSize: 1.2 };
  if (light === 'sun') return createSun(sunOptions);
  return createWindowLight({
    ...sunOptions,
    angularSize: 1.5,
    target,
    size: [frameSize * 1.1, frameSize * 1.15],
    distance: frameSize * 2.4,
    paneCounts: [1, 1],
  });
}

/** Frames nodes and lights them with one key light and an indoor sky. */
export function createStillLifeScene(nodes: SceneNode[], options: StillLifeOptions): Scene {
  const { lightDirection = [-1, -0.42, 0.55], skyStrength = 0.36, exposure, sampleCount } = options;
  return {
    nodes: [...nodes, createKeyLight(options, lightDirection)],
    sky: createIndoorSky(skyStrength, lightDirection),
    camera: createFramedCamera(options),
    saturation: 0.9,
    exposure,
    sampleCount,
  };
}
