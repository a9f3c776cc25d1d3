import { getPointAtAngle, parsePoints } from '../points';
import type { Body, Side } from './body';
import { attachToFoot, createArm, createLeg, getArmPose, getLegPose, getTipAngle, traceLimb } from './limbs';
import { type Curve, mirrorCurves, type Panel } from './panel';
import type { ArmPose, FootPose } from './pose';
import type { Profile } from './profile';

/** Points are the distance beyond the wrist and the offset away from the thumb. */
const HANDS: Record<ArmPose['hand'], { outline: string[]; fingerLines: string[] }> = {
  open: {
    outline: ['0,12 20,15 42,16 63,10 79,-1 76,-7 60,-5 42,-7', '42,-7 54,-12 54,-18 37,-19 18,-16 0,-12'],
    fingerLines: ['47,2 61,1 74,-5', '47,9 60,6 72,0'],
  },
  closed: {
    outline: ['0,12 20,16 42,18 57,12 61,0 56,-9 46,-10', '46,-10 52,-14 49,-20 34,-21 17,-17 0,-12'],
    fingerLines: ['44,10 57,7', '45,3 59,0', '32,-9 46,-10'],
  },
  inPocket: { outline: ['0,12 16,15 32,17', '12,-15 0,-12'], fingerLines: [] },
};
const POCKET_WELT = ['7,-23 37,25', '40,23 10,-25'];

/** Points are relative to the ankle and run from the instep, on the right, to the heel. */
const FOOT_OUTLINES: Record<FootPose['view'], string> = {
  front: '16,10 22,36 -10,38 -15,12',
  side: '22,10 44,38 -14,40 -18,14',
};

function getArmProfile({ limbScale }: Body): Profile {
  return [
    [0.25, 22 * limbScale],
    [0.5, 18 * limbScale],
    [0.65, 18.5 * limbScale],
    [1, 12 * Math.sqrt(limbScale)],
  ];
}

function getLegProfile({ hip, limbScale }: Body): Profile {
  return [
    [0.25, hip * 0.36],
    [0.5, 26 * limbScale],
    [0.66, 28 * limbScale],
    [0.8, 21 * limbScale],
    [0.94, 14 * limbScale],
  ];
}

export function createBareArm(body: Body, side: Side): Panel[] {
  const arm = createArm(body, side);
  const { hand } = getArmPose(body, side);
  const angle = getTipAngle(arm);
  const attachToWrist = (pointList: string): Curve =>
    parsePoints(pointList).map(([distance, offset]) =>
      getPointAtAngle(arm(1, offset * Math.sqrt(body.limbScale)), distance, angle),
    );
  const [outerEdge, innerEdge] = traceLimb(arm, getArmProfile(body));
  const panel: Panel = {
    fabric: body.skinColor,
    outline: [outerEdge, ...HANDS[hand].outline.map(attachToWrist), innerEdge],
    seams: HANDS[hand].fingerLines.map(attachToWrist),
  };
  return hand === 'inPocket' ? [panel, { fabric: '#231a1c60', outline: POCKET_WELT.map(attachToWrist) }] : [panel];
}

/** A leg and its foot, covered by `fabric` from startFraction of the leg's length downwards. */
export function createFittedLeg(body: Body, side: Side, fabric: string, startFraction = 0): Panel {
  const { view, direction } = getLegPose(body, side).foot;
  const profile = getLegProfile(body).filter(([fraction]) => fraction >= startFraction);
  const [outerEdge, innerEdge] = traceLimb(createLeg(body, side), profile);
  const [foot] = attachToFoot(body, side, { fabric, outline: [parsePoints(FOOT_OUTLINES[view])] }).outline;
  return { fabric, outline: [[...outerEdge, ...(direction === side ? foot : foot.reverse()), ...innerEdge]] };
}

export function createNeck({ neck, skinColor }: Body): Panel {
  const rightEdge: Curve = [
    [neck, 100],
    [neck, 155],
    [neck + 9, 178],
    [neck + 34, 194],
  ];
  const collarbone = parsePoints('8,204 20,199 42,198');
  return { fabric: skinColor, outline: mirrorCurves([rightEdge, [[30, 330]]]), seams: mirrorCurves([collarbone]) };
}
