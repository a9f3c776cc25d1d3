import { mapRange } from '../../mapRange';
import { getAngle, parsePoints, type Point } from '../points';
import type { Body, Side } from './body';
import type { Fabric } from './fabric';
import { createArm, getShoulderPoint, type Limb, traceLimb, traceLimbSection } from './limbs';
import type { Panel } from './panel';
import { type Profile, sampleProfile, truncateProfile } from './profile';

interface SleeveOptions {
  fabric: Fabric;
  /** Added to the radius of the arm. */
  ease: number;
  /** Fraction of the arm's length. */
  length: number;
  cuff?: 'ribbed' | 'buttoned';
}

const CUFF_LENGTH = 0.08;

function createCuff(arm: Limb, radius: number, { fabric, length, cuff }: SleeveOptions): Panel {
  const start = length - CUFF_LENGTH - 0.02;
  const ribs = mapRange(7, (_, fraction) =>
    [start, length].map((position) => arm(position, radius * (fraction * 2 - 1))),
  );
  return {
    fabric,
    outline: traceLimb(arm, [
      [start, radius + 2],
      [length, radius],
    ]),
    seams: cuff === 'ribbed' ? ribs : [ribs[5]],
  };
}

/** Points are a fraction of the arm's length and a fraction of the sleeve's radius. */
const SLEEVE_FOLDS = [
  '0.08,0.1 0.18,-0.25 0.27,-0.85',
  '0.42,0.35 0.47,-0.3 0.485,-1',
  '0.58,0.45 0.55,-0.3 0.51,-1',
  '0.68,-0.4 0.79,0.05 0.89,0.15',
].map(parsePoints);

/** The radius of the forearm under a cuff, for a limbScale of 1. */
const CUFF_PROFILE: Profile = [
  [0.65, 22],
  [1, 14],
];

export function createSleeve(body: Body, side: Side, options: SleeveOptions): Panel[] {
  const { fabric, ease, length, cuff } = options;
  const radius = 22 * body.limbScale + ease;
  const profile: Profile = [
    [0.07, radius - ease * 0.35],
    [0.27, radius],
    [0.5, radius - 1],
    [0.75, radius - 3],
    [1, radius - 7],
  ];
  const end = cuff ? length - CUFF_LENGTH : length;
  const cuffRadius = sampleProfile(CUFF_PROFILE, length) * body.limbScale + 2;
  const endRadius = cuff ? cuffRadius + 5 : sampleProfile(profile, end);

  const arm = createArm(body, side);
  const [outerEdge, innerEdge] = traceLimb(arm, [...truncateProfile(profile, end).slice(0, -1), [end, endRadius]]);
  const shoulderPoint = getShoulderPoint(body, side);
  const armholePoint: Point = [shoulderPoint[0] - 9 * side, shoulderPoint[1] + 59];
  const sleeve: Panel = {
    fabric,
    outline: [
      [shoulderPoint, ...outerEdge],
      traceLimbSection(arm, end, endRadius),
      [...innerEdge.slice(0, -1), armholePoint, shoulderPoint],
    ],
    folds: SLEEVE_FOLDS.map((fold) => fold.map(([fraction, offset]) => arm(fraction, offset * radius))),
    stitches: cuff ? [] : [traceLimbSection(arm, end - 0.04, radius)],
    grainAngle: getAngle(arm(0, 0), arm(0.6, 0)) - 90,
  };
  return cuff ? [createCuff(arm, cuffRadius, options), sleeve] : [sleeve];
}
