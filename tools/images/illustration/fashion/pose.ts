import type { Point } from '../points';
import type { Person, Side } from './body';

export interface HeadPose {
  view: 'threeQuarter' | 'profile';
  /** The side to which the nose points. */
  direction: Side;
  /** Clockwise around the top of the neck, in degrees. */
  tilt: number;
  gaze: 'ahead' | 'atViewer' | 'down';
}

/** An x is the position of the spine at that level. A slope is the drop per unit towards the right. */
interface TorsoPose {
  /** From 0, a front view, to 1, a three-quarter view towards the right. */
  turn: number;
  shoulderX: number;
  shoulderSlope: number;
  hipX: number;
  hipSlope: number;
  /** The centre of a hem at ankle level. */
  hemX: number;
  /** Added to the half-width of a hem at ankle level, so that it clears the legs. */
  hemSpread: number;
}

export interface ArmPose {
  /** Returns the joints of an arm on the right of an upright torso. */
  getJoints: (person: Person) => { elbow: Point; wrist: Point };
  hand: 'open' | 'closed' | 'inPocket';
  isBehindTorso?: boolean;
}

export interface FootPose {
  view: 'front' | 'side';
  /** The side to which the toe points. */
  direction: Side;
  /** Clockwise around the ankle, in degrees. */
  tilt: number;
}

/** `knee` and `ankle` are in figure units, for the narrowest hips. */
export interface LegPose {
  knee: Point;
  ankle: Point;
  foot: FootPose;
}

/** Left and right are the viewer's. The left leg is drawn over the right leg. */
export interface Pose {
  head: HeadPose;
  torso: TorsoPose;
  leftArm: ArmPose;
  rightArm: ArmPose;
  leftLeg: LegPose;
  rightLeg: LegPose;
  /** Reflects the finished figure, but not its lighting. */
  isMirrored?: boolean;
  /** The garments lie on a surface, with no wearer. */
  isFlat?: boolean;
}

export function mirrorPose(pose: Pose): Pose {
  return { ...pose, isMirrored: !pose.isMirrored };
}
