import { MathUtils } from 'three';

import { createVector, getRotationTowards, offsetPoint } from './transforms';
import type { Color, LightNode, Point3 } from './types';

// Blender's power, in watts, that gives strength 1 at a distance of one metre.
const AREA_LIGHT_POWER = 4 * Math.PI;
const POINT_LIGHT_POWER = 4 * Math.PI ** 2;

interface LightOptions {
  /** At strength 1, white light shows a surface that faces it in its own colour. */
  strength: number;
  color?: Color;
}

export interface SunOptions extends LightOptions {
  /** Points from the scene towards the sun. */
  direction: Point3;
  /** 0.5 gives crisp shadows and 40 gives those of an overcast day. */
  angularSize?: number;
}

interface AimedLightOptions extends LightOptions {
  position: Point3;
  /** The point at which strength is measured. */
  target: Point3;
}

export function createSun({ direction, strength, color = '#fff4e4', angularSize = 0.6 }: SunOptions): LightNode {
  const properties = { energy: strength * Math.PI, angle: MathUtils.degToRad(angularSize) };
  return { kind: 'light', type: 'SUN', color, properties, rotation: getRotationTowards(direction) };
}

/** strength is measured one metre away. */
export function createPointLight(options: LightOptions & { position: Point3; radius?: number }): LightNode {
  const { position, strength, color = '#ffffff', radius = 0.03 } = options;
  const properties = { energy: strength * POINT_LIGHT_POWER, shadow_soft_size: radius };
  return { kind: 'light', type: 'POINT', color, properties, position };
}

function createAimedLight(
  type: 'AREA' | 'SPOT',
  { position, target, strength, color = '#ffffff' }: AimedLightOptions,
  properties: LightNode['properties'],
): LightNode {
  const offset = offsetPoint(position, target, -1);
  const energy = strength * createVector(offset).lengthSq() * (type === 'AREA' ? AREA_LIGHT_POWER : POINT_LIGHT_POWER);
  const rotation = getRotationTowards(offset);
  return { kind: 'light', type, color, position, rotation, properties: { energy, ...properties } };
}

/** A square source of soft light, size metres wide. */
export function createAreaLight(options: AimedLightOptions & { size: number }): LightNode {
  return createAimedLight('AREA', options, { size: options.size });
}

export function createSpotLight(options: AimedLightOptions & { coneAngle: number; edgeBlend?: number }): LightNode {
  return createAimedLight('SPOT', options, {
    spot_size: MathUtils.degToRad(options.coneAngle),
    spot_blend: options.edgeBlend ?? 0.4,
    shadow_soft_size: 0.02,
  });
}
