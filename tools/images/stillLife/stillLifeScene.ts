import { createFramedCamera, type Framing } from '../scene/cameras';
import { createIndoorSky, createWindowLight } from '../scene/lightRigs';
import { createAreaLight, createSun } from '../scene/lights';
import { createVector, offsetPoint } from '../scene/transforms';
import type { Color, Point3, Scene, SceneNode } from '../scene/types';

/** `directional` models form with side light. `even` is broader and more frontal, at full saturation. */
const LIGHTING_PRESETS = {
  directional: {
    lightDirection: [-1, -0.42, 0.55],
    skyStrength: 0.36,
    saturation: 0.9,
    areaLight: { relativeSize: 1.6, strength: 1.45 },
    windowLight: { angularSize: 1.5, paneCounts: [1, 1] },
  },
  even: {
    lightDirection: [-1, -0.7, 0.65],
    skyStrength: 0.42,
    saturation: 1,
    areaLight: { relativeSize: 2, strength: 1.2 },
    windowLight: { angularSize: 0.7, paneCounts: [3, 1] },
  },
} as const;

type PresetName = keyof typeof LIGHTING_PRESETS;
type LightingPreset = (typeof LIGHTING_PRESETS)[PresetName];

export interface StillLifeOptions extends Framing {
  /** Defaults to `directional`. */
  preset?: PresetName;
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

function createKeyLight(options: StillLifeOptions, direction: Point3, preset: LightingPreset): SceneNode {
  const { light = 'soft', lightColor = '#fff8ee', target, frameSize } = options;
  if (light === 'soft') {
    const position = offsetPoint(target, direction, (4 * frameSize) / createVector(direction).length());
    const { relativeSize, strength } = preset.areaLight;
    return createAreaLight({ position, target, size: relativeSize * frameSize, strength, color: lightColor });
  }
  const sunOptions = { direction, strength: 1.45, color: '#fff2de', angularSize: 1.2 };
  if (light === 'sun') return createSun(sunOptions);
  return createWindowLight({
    ...sunOptions,
    ...preset.windowLight,
    target,
    size: [frameSize * 1.1, frameSize * 1.15],
    distance: frameSize * 2.4,
    barWidth: frameSize * 0.02,
  });
}

/** Frames nodes and lights them with one key light and an indoor sky. */
export function createStillLifeScene(nodes: SceneNode[], options: StillLifeOptions): Scene {
  const preset = LIGHTING_PRESETS[options.preset ?? 'directional'];
  const { lightDirection = preset.lightDirection, skyStrength = preset.skyStrength, exposure, sampleCount } = options;
  return {
    nodes: [...nodes, createKeyLight(options, lightDirection, preset)],
    sky: createIndoorSky(skyStrength, lightDirection),
    camera: createFramedCamera(options),
    saturation: preset.saturation,
    exposure,
    sampleCount,
  };
}
