import { createFramedCamera, type Framing } from '../scene/cameras';
import { createIndoorSky, createWindowLight } from '../scene/lightRigs';
import { createAreaLight, createSun } from '../scene/lights';
import { createVector, offsetPoint } from '../scene/transforms';
import type { Color, Point3, Scene, SceneNode } from '../scene/types';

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
