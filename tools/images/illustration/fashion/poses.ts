import { ARM_POSES } from './armPoses';
import type { Pose } from './pose';

export const POSES = {
  /** The weight is on the right leg, and the left foot is set out to the side. */
  contrapposto: {
    head: { view: 'threeQuarter', direction: -1, tilt: 5, gaze: 'ahead' },
    torso: { turn: 0, shoulderX: 0, shoulderSlope: 0.1, hipX: 36, hipSlope: -0.1, hemX: -14, hemSpread: 10 },
    leftArm: ARM_POSES.hanging,
    rightArm: ARM_POSES.onHip,
    leftLeg: { knee: [-48, 838], ankle: [-112, 1092], foot: { view: 'side', direction: -1, tilt: -18 } },
    rightLeg: { knee: [54, 824], ankle: [26, 1088], foot: { view: 'front', direction: 1, tilt: 8 } },
  },
  /** The weight is on the right leg, and the left knee falls inwards. */
  relaxed: {
    head: { view: 'threeQuarter', direction: 1, tilt: -4, gaze: 'atViewer' },
    torso: { turn: 0.3, shoulderX: -4, shoulderSlope: 0.07, hipX: 22, hipSlope: -0.07, hemX: -4, hemSpread: 0 },
    leftArm: ARM_POSES.hanging,
    rightArm: ARM_POSES.hanging,
    leftLeg: { knee: [-18, 836], ankle: [-62, 1078], foot: { view: 'front', direction: -1, tilt: -12 } },
    rightLeg: { knee: [50, 826], ankle: [34, 1090], foot: { view: 'front', direction: 1, tilt: -4 } },
  },
  /** The left foot crosses the standing leg and rests on its toe. */
  crossedAnkles: {
    head: { view: 'threeQuarter', direction: -1, tilt: 3, gaze: 'ahead' },
    torso: { turn: 0.25, shoulderX: -10, shoulderSlope: 0.06, hipX: 0, hipSlope: -0.08, hemX: 44, hemSpread: 0 },
    leftArm: ARM_POSES.inPocket,
    rightArm: ARM_POSES.inPocket,
    leftLeg: { knee: [10, 838], ankle: [116, 1074], foot: { view: 'side', direction: 1, tilt: 16 } },
    rightLeg: { knee: [28, 826], ankle: [-18, 1088], foot: { view: 'front', direction: -1, tilt: 0 } },
  },
  /** Standing in three-quarter view and looking back over the near shoulder. */
  turned: {
    head: { view: 'threeQuarter', direction: -1, tilt: 4, gaze: 'ahead' },
    torso: { turn: 0.9, shoulderX: -14, shoulderSlope: 0.04, hipX: 10, hipSlope: -0.05, hemX: 10, hemSpread: 4 },
    leftArm: ARM_POSES.inPocket,
    rightArm: ARM_POSES.hangingBehind,
    leftLeg: { knee: [-22, 832], ankle: [-40, 1092], foot: { view: 'front', direction: 1, tilt: 0 } },
    rightLeg: { knee: [62, 826], ankle: [66, 1080], foot: { view: 'side', direction: 1, tilt: 6 } },
  },
  /** Mid-stride towards the right, with the rear heel lifted. */
  walking: {
    head: { view: 'profile', direction: 1, tilt: -3, gaze: 'ahead' },
    torso: { turn: 1, shoulderX: -6, shoulderSlope: 0.03, hipX: 0, hipSlope: -0.03, hemX: -16, hemSpread: 56 },
    leftArm: ARM_POSES.swingingBack,
    rightArm: ARM_POSES.swingingForward,
    leftLeg: { knee: [-58, 832], ankle: [-176, 1052], foot: { view: 'side', direction: 1, tilt: 30 } },
    rightLeg: { knee: [92, 820], ankle: [138, 1092], foot: { view: 'side', direction: 1, tilt: -6 } },
  },
  /** Walking towards the viewer, with the right shin foreshortened behind the left. */
  approaching: {
    head: { view: 'threeQuarter', direction: 1, tilt: 3, gaze: 'ahead' },
    torso: { turn: 0.15, shoulderX: 6, shoulderSlope: -0.08, hipX: -20, hipSlope: 0.09, hemX: 26, hemSpread: 0 },
    leftArm: ARM_POSES.carrying,
    rightArm: ARM_POSES.hanging,
    leftLeg: { knee: [-32, 826], ankle: [2, 1094], foot: { view: 'front', direction: -1, tilt: -14 } },
    rightLeg: { knee: [34, 842], ankle: [52, 1030], foot: { view: 'front', direction: 1, tilt: 22 } },
  },
  /** Symmetrical, for flat lays and cut-outs. */
  flat: {
    head: { view: 'threeQuarter', direction: 1, tilt: 0, gaze: 'ahead' },
    torso: { turn: 0, shoulderX: 0, shoulderSlope: 0, hipX: 0, hipSlope: 0, hemX: 0, hemSpread: 0 },
    leftArm: ARM_POSES.flat,
    rightArm: ARM_POSES.flat,
    leftLeg: { knee: [-64.56, 830], ankle: [-77.04, 1090], foot: { view: 'front', direction: -1, tilt: 0 } },
    rightLeg: { knee: [64.56, 830], ankle: [77.04, 1090], foot: { view: 'front', direction: 1, tilt: 0 } },
    isFlat: true,
  },
} satisfies Record<string, Pose>;
