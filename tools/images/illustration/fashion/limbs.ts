import { MathUtils } from 'three';

import { getAngle, getPointAtAngle, interpolatePoints, placePoint, type Point } from '../points';
import { type Body, LEVELS, mirrorPoints, type Side } from './body';
import { type Panel, transformPanel } from './panel';
import type { ArmPose, LegPose } from './pose';
import type { Profile } from './profile';
import { poseTorsoPoint } from './torso';

/** Maps a fraction of a limb's length (0.5 is the elbow or knee) and an outward offset to a point. */
export type Limb = (fraction: number, offset: number) => Point;

const NARROWEST_HIP = 96;

function createLimb([root, joint, tip]: Point[], side: Side): Limb {
  const [upperAngle, lowerAngle] = [getAngle(root, joint), getAngle(joint, tip)];
  return (fraction, offset) => {
    const [start, end, progress] = fraction < 0.5 ? [root, joint, fraction * 2] : [joint, tip, fraction * 2 - 1];
    const angle = MathUtils.lerp(upperAngle, lowerAngle, MathUtils.smoothstep(fraction, 0.3, 0.7));
    // A section that is oblique to its bone is longer, or the limb would narrow at a bent joint.
    const miterScale = 1 / Math.sqrt(Math.cos(MathUtils.degToRad(angle - getAngle(start, end))));
    return getPointAtAngle(interpolatePoints(start, end, progress), offset * miterScale, angle - 90 * side);
  };
}

/** Returns the direction of the forearm or the shin, in degrees. */
export function getTipAngle(limb: Limb): number {
  return getAngle(limb(0.5, 0), limb(1, 0));
}

export function getArmPose({ pose }: Body, side: Side): ArmPose {
  return side === -1 ? pose.leftArm : pose.rightArm;
}

export function getLegPose({ pose }: Body, side: Side): LegPose {
  return side === -1 ? pose.leftLeg : pose.rightLeg;
}

/** Returns the outer end of the shoulder seam. */
export function getShoulderPoint(body: Body, side: Side): Point {
  return poseTorsoPoint(body, [(body.shoulder - 10) * side, LEVELS.shoulderSeam]);
}

export function createArm(body: Body, side: Side): Limb {
  const [shoulderX, shoulderY] = getShoulderPoint(body, side);
  const root: Point = [shoulderX + (10 - 16 * body.limbScale) * side, shoulderY + 29];
  const { elbow, wrist } = getArmPose(body, side).getJoints(body);
  // The joints follow the torso sideways and the shoulder vertically, so the arm keeps its length.
  const joints = mirrorPoints([elbow, wrist], side).map(([x, y]): Point => [
    poseTorsoPoint(body, [x, y])[0],
    y + shoulderY - LEVELS.shoulderSeam,
  ]);
  return createLimb([root, ...joints], side);
}

export function createLeg(body: Body, side: Side): Limb {
  const [hipX] = poseTorsoPoint(body, [body.hip * side, LEVELS.hip]);
  const rootOffset = (body.hip / 2) * side;
  const root: Point = [hipX - rootOffset, LEVELS.hip + rootOffset * body.pose.torso.hipSlope];
  const { knee, ankle } = getLegPose(body, side);
  const stanceOffset = ((body.hip - NARROWEST_HIP) / 4) * side;
  return createLimb([root, ...[knee, ankle].map(([x, y]): Point => [x + stanceOffset, y])], side);
}

/** Moves a panel that is drawn around the ankle, with the toe to the right, onto a foot. */
export function attachToFoot(body: Body, side: Side, panel: Panel): Panel {
  const { view, direction, tilt } = getLegPose(body, side).foot;
  const leg = createLeg(body, side);
  const ankle = leg(1, 0);
  const shinTilt = getTipAngle(leg) - 90;
  const widthScale = view === 'front' ? 0.3 + body.limbScale * 0.7 : 0.5 + body.limbScale * 0.42;
  return transformPanel(panel, ([x, y]) => {
    // The shaft of a boot, above the ankle, follows the shin.
    const angle = MathUtils.lerp(shinTilt, tilt, MathUtils.smoothstep(y, -24, 20));
    return placePoint([x * widthScale * direction, y], ankle, angle);
  });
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
