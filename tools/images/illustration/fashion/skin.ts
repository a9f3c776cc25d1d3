import { getAngle, getPointAtAngle, type Point } from '../points';
import { type Body, createArm, createLeg, type Profile, SIDES, traceLimb } from './body';
import { type Curve, mirrorCurves, type Panel } from './panel';

/** Points are [distance beyond the wrist, outward offset]. */
const HAND_OUTLINE: Curve[] = [
  [
    [0, 12],
    [22, 17],
    [46, 18],
    [68, 11],
    [83, 0],
    [80, -7],
    [63, -7],
    [42, -7],
  ],
  [
    [42, -7],
    [57, -9],
    [58, -15],
    [40, -18],
    [20, -16],
    [0, -12],
  ],
];
const FINGER_LINES: Curve[] = [
  [
    [50, 4],
    [65, 3],
    [78, -4],
  ],
  [
    [50, 11],
    [62, 9],
    [72, 5],
  ],
];

function getArmProfile({ limbScale }: Body): Profile {
  return [
    [0.25, 22 * limbScale],
    [0.5, 18 * limbScale],
    [0.65, 18.5 * limbScale],
    [1, 12 * Math.sqrt(limbScale)],
  ];
}

export function getLegProfile({ hip, limbScale }: Body): Profile {
  return [
    [0, hip * 0.46],
    [0.25, hip * 0.4],
    [0.5, 26 * limbScale],
    [0.66, 29 * limbScale],
    [0.94, 14 * limbScale],
    [1.07, 15 * limbScale],
  ];
}

export function createArmPanels(body: Body): Panel[] {
  return SIDES.map((side) => {
    const arm = createArm(body, side);
    const angle = getAngle(arm(0.9, 0), arm(1, 0));
    const attachToWrist = (curve: Curve): Curve =>
      curve.map(([distance, offset]): Point =>
        getPointAtAngle(arm(1, offset * Math.sqrt(body.limbScale)), distance, angle),
      );
    const [outerEdge, innerEdge] = traceLimb(arm, getArmProfile(body));
    return {
      fabric: body.skinColor,
      outline: [outerEdge, ...HAND_OUTLINE.map(attachToWrist), innerEdge],
      seams: FINGER_LINES.map(attachToWrist),
    };
  });
}

export function createNeckAndLegPanels(body: Body): Panel[] {
  const { neck, skinColor: fabric } = body;
  const legs = SIDES.map((side) => ({ fabric, outline: traceLimb(createLeg(body, side), getLegProfile(body)) }));
  const neckOutline = mirrorCurves([
    [
      [neck, 100],
      [neck, 155],
      [neck + 9, 178],
      [neck + 34, 194],
    ],
    [[30, 330]],
  ]);
  return [
    ...legs,
    {
      fabric,
      outline: neckOutline,
      seams: mirrorCurves([
        [
          [8, 204],
          [20, 199],
          [42, 198],
        ],
      ]),
    },
  ];
}
