import { MathUtils } from 'three';

import type { Point } from '../points';
import type { HairStyle } from './hair';
import type { Pose } from './pose';
import { sampleProfile } from './profile';

/** -1 is the viewer's left, which is the near side of a figure that turns to the right. */
export type Side = -1 | 1;
export const SIDES: Side[] = [-1, 1];

/** Distances from the top of the head, in figure units. The figure's centre line is x = 0. */
export const LEVELS = {
  neck: 172,
  shoulderSeam: 203,
  shoulder: 208,
  chest: 315,
  waist: 435,
  hip: 560,
  crotch: 622,
  knee: 830,
  ankle: 1090,
  sole: 1165,
};

/** `neck`, `shoulder`, `chest`, `waist` and `hip` are half-widths. */
export interface Person {
  neck: number;
  shoulder: number;
  chest: number;
  waist: number;
  hip: number;
  limbScale: number;
  heightScale: number;
  skinColor: string;
  hairColor: string;
  hairStyle: HairStyle;
  hasBeard?: boolean;
  hasGlasses?: boolean;
  lipColor?: string;
}

export interface Body extends Person {
  pose: Pose;
}

export function getTorsoHalfWidth({ chest, waist, hip }: Body, y: number): number {
  return sampleProfile(
    [
      [LEVELS.chest, chest],
      [LEVELS.waist, waist],
      [500, MathUtils.lerp(waist, hip, 0.68)],
      [LEVELS.hip, hip],
    ],
    y,
  );
}

export function mirrorPoints(points: Point[], side: Side): Point[] {
  return points.map(([x, y]) => [x * side, y]);
}
