import { MathUtils } from 'three';

import { getAngle, getPointAtAngle, interpolatePoints, type Point } from '../points';

/** -1 is the viewer's left. */
export type Side = -1 | 1;
export const SIDES: Side[] = [-1, 1];

/** Distances from the top of the head, in figure units. The figure's centre line is x = 0. */
export const LEVELS = {
  neck: 172,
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
export interface Body {
  neck: number;
  shoulder: number;
  chest: number;
  waist: number;
  hip: number;
  limbScale: number;
  heightScale: number;
  skinColor: string;
  hairColor: string;
  hairStyle: 'bob' | 'bun' | 'curls' | 'parted' | 'cropped';
  hasBeard?: boolean;
  hasGlasses?: boolean;
  pose: 'standing' | 'handOnHip' | 'handsOnHips' | 'flat';
}

/** Maps a fraction of a limb's length (0.5 is the elbow or knee) and an outward offset to a point. */
export type Limb = (fraction: number, offset: number) => Point;

/** Pairs of an input and an output, sorted by input. */
export type Profile = [input: number, output: number][];

export function sampleProfile(profile: Profile, input: number): number {
  const endIndex = profile.findIndex(([sampleInput]) => sampleInput >= input);
  if (endIndex <= 0) return profile[endIndex === 0 ? 0 : profile.length - 1][1];
  const [start, end] = [profile[endIndex - 1], profile[endIndex]];
  return MathUtils.mapLinear(input, start[0], end[0], start[1], end[1]);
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

function createLimb(rightJoints: Point[], side: Side): Limb {
  const [root, joint, tip] = mirrorPoints(rightJoints, side);
  return (fraction, offset) => {
    const [start, end, progress] = fraction < 0.5 ? [root, joint, fraction * 2] : [joint, tip, fraction * 2 - 1];
    const angle = MathUtils.lerp(getAngle(root, joint), getAngle(joint, tip), MathUtils.smoothstep(fraction, 0.3, 0.7));
    const center = interpolatePoints(start, end, progress);
    return getPointAtAngle(center, offset, angle - 90 * side);
  };
}

function isHandOnHip(body: Body, side: Side): boolean {
  return body.pose === 'handsOnHips' || (body.pose === 'handOnHip' && side === 1);
}

export function createArm(body: Body, side: Side): Limb {
  const { shoulder, waist, hip, limbScale } = body;
  const root: Point = [shoulder - 16 * limbScale, 232];
  const elbowX = Math.max(shoulder + 14, waist + 30 * limbScale);
  if (body.pose === 'flat') return createLimb([root, [elbowX + 22, 415], [elbowX + 34, 590]], side);
  if (isHandOnHip(body, side)) return createLimb([root, [elbowX + 56, 392], [(waist + hip) / 2 + 16, 492]], side);
  return createLimb([root, [elbowX, 420], [Math.max(elbowX + 10, hip + 26), 598]], side);
}

export function createLeg({ hip, pose }: Body, side: Side): Limb {
  const root: Point = [hip * 0.5, LEVELS.hip];
  if (pose === 'flat') return createLimb([root, [hip * 0.64, LEVELS.knee], [hip * 0.76, LEVELS.ankle]], side);
  // The leg on the viewer's right carries the weight.
  const [kneeX, ankleX] = side === 1 ? [hip * 0.45, hip * 0.38] : [hip * 0.52, hip * 0.5 + 34];
  return createLimb([root, [kneeX, LEVELS.knee], [ankleX, LEVELS.ankle]], side);
}

/** Returns the outer edge (downwards) and the inner edge (upwards) of a tube whose radii are `profile`. */
export function traceLimb(limb: Limb, profile: Profile): [outerEdge: Point[], innerEdge: Point[]] {
  return [
    profile.map(([fraction, radius]) => limb(fraction, radius)),
    profile.map(([fraction, radius]) => limb(fraction, -radius)).reverse(),
  ];
}

/** Returns a slightly sagging curve across a limb, from its outer edge to its inner edge. */
export function traceLimbSection(limb: Limb, fraction: number, radius: number): Point[] {
  return [limb(fraction, radius), limb(fraction + 0.012, 0), limb(fraction, -radius)];
}

/** Ends `profile` at the input `limit`. */
export function truncateProfile(profile: Profile, limit: number): Profile {
  return [...profile.filter(([input]) => input < limit - 0.03), [limit, sampleProfile(profile, limit)]];
}

/** Shifts the hips over the standing leg and tilts the shoulders against them. */
export function applyPose({ pose }: Body, [x, y]: Point): Point {
  if (pose === 'flat') return [x, y];
  const sway = 20 * MathUtils.smoothstep(y, 180, 570) - 16 * MathUtils.smoothstep(y, 570, 1150);
  const tilt = sampleProfile(
    [
      [140, 0],
      [210, 0.055],
      [450, -0.05],
      [600, -0.06],
      [1090, -0.02],
    ],
    y,
  );
  return [x + sway, y + x * tilt];
}
