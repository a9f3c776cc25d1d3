import { MathUtils } from 'three';

import { mapRange } from '../../mapRange';
import type { Point } from '../points';
import {
  type Body,
  createLeg,
  getTorsoHalfWidth,
  LEVELS,
  mirrorPoints,
  type Profile,
  sampleProfile,
  type Side,
  SIDES,
  traceLimb,
  traceLimbSection,
  truncateProfile,
} from './body';
import type { Fabric } from './fabric';
import { type Curve, type Garment, mirrorCurves, type Panel } from './panel';

interface TrouserOptions {
  cut?: 'tapered' | 'straight' | 'wide';
  waistY?: number;
  /** Fraction of the leg's length. */
  length?: number;
  hasTurnUps?: boolean;
}

export function createWaistband(body: Body, fabric: Fabric, y: number): Panel {
  const [top, bottom] = [y - 4, y + 20].map((level) => getTorsoHalfWidth(body, level) + 5);
  return {
    fabric,
    outline: [
      [
        [-top, y - 4],
        [0, y],
        [top, y - 4],
      ],
      [
        [bottom, y + 19],
        [0, y + 24],
        [-bottom, y + 19],
      ],
    ],
  };
}

function getTrouserProfile({ hip, limbScale }: Body, cut: TrouserOptions['cut'] = 'straight'): Profile {
  const thigh = hip * 0.5 + 4;
  const [knee, hem] = {
    tapered: [33 * limbScale + 2, 21 * limbScale],
    straight: [thigh * 0.5 + 21, thigh * 0.4 + 23],
    wide: [thigh + 6, thigh + 19],
  }[cut];
  return [
    [0, thigh],
    [0.22, MathUtils.lerp(thigh, knee, 0.3)],
    [0.5, knee],
    [0.7, MathUtils.lerp(knee, hem, 0.25)],
    [1.05, hem],
  ];
}

function createTrouserLeg(body: Body, fabric: Fabric, side: Side, options: TrouserOptions): Panel[] {
  const { cut, waistY = LEVELS.waist, length = 1, hasTurnUps } = options;
  const leg = createLeg(body, side);
  const profile = truncateProfile(getTrouserProfile(body, cut), length);
  const hemRadius = sampleProfile(profile, length);
  const [outerEdge, innerEdge] = traceLimb(leg, profile);
  const waist = getTorsoHalfWidth(body, waistY) + 4;
  const traceFold = (fold: Profile): Curve =>
    fold.map(([fraction, offset]) => leg(fraction, offset * sampleProfile(profile, fraction)));
  const folds: Profile[] =
    cut === 'wide'
      ? [
          [
            [0.2, -0.5],
            [0.65, -0.45],
            [length, -0.6],
          ],
          [
            [0.42, 0.55],
            [0.75, 0.5],
            [length, 0.58],
          ],
        ]
      : [
          [
            [0.46, 0.7],
            [0.51, 0],
            [0.52, -0.8],
          ],
          [
            [0.58, 0.3],
            [0.57, -0.3],
            [0.545, -0.9],
          ],
          [
            [length - 0.15, 0.9],
            [length - 0.1, 0.2],
            [length - 0.085, -0.6],
          ],
        ];
  const panel: Panel = {
    fabric,
    outline: [
      [[0, waistY]],
      [
        ...mirrorPoints(
          [
            [waist, waistY],
            [getTorsoHalfWidth(body, 505) + 5, 505],
          ],
          side,
        ),
        ...outerEdge,
      ],
      traceLimbSection(leg, length, hemRadius),
      [...innerEdge.slice(0, -1), [0, LEVELS.crotch]],
    ],
    seams: [
      mirrorPoints(
        [
          [waist - 22, waistY + 20],
          [waist - 10, waistY + 64],
          [body.hip + 4, waistY + 104],
        ],
        side,
      ),
      traceFold([
        [-0.2, -0.2],
        [0.1, 0],
        [0.5, 0.05],
        [length, 0.05],
      ]),
    ],
    stitches:
      side === 1
        ? [
            [
              [17, waistY + 22],
              [17, 560],
              [0, 584],
            ],
          ]
        : [],
    folds: [
      ...folds,
      [
        [0.03, 0.1],
        [0.075, -0.45],
        [0.1, -0.98],
      ] satisfies Profile,
    ].map(traceFold),
  };
  const turnUpOutline = [
    traceLimbSection(leg, length - 0.05, hemRadius + 3),
    traceLimbSection(leg, length, hemRadius + 2).reverse(),
  ];
  return hasTurnUps ? [panel, { fabric, outline: turnUpOutline }] : [panel];
}

export function createTrousers(fabric: Fabric, options: TrouserOptions = {}): Garment {
  const { waistY = LEVELS.waist } = options;
  return (body) => {
    const beltLoops = [0, 7].map((offset): Curve => [
      [body.waist * 0.55 + offset, waistY - 4],
      [body.waist * 0.55 + offset, waistY + 24],
    ]);
    const waistband: Panel = {
      ...createWaistband(body, fabric, waistY),
      seams: mirrorCurves(beltLoops),
      buttons: [[4, waistY + 12]],
    };
    return { front: [...SIDES.flatMap((side) => createTrouserLeg(body, fabric, side, options)), waistband] };
  };
}

interface SkirtOptions {
  hemY?: number;
  /** Added to the half-width of the hem. */
  flare?: number;
  isPleated?: boolean;
}

export function createSkirt(fabric: Fabric, { hemY = 940, flare = 70, isPleated }: SkirtOptions = {}): Garment {
  return (body) => {
    const foldCount = isPleated ? 17 : 7;
    const rippleHeight = isPleated ? 3 : flare * 0.045;
    /** `position` runs from -1 at the left side seam to 1 at the right. */
    const traceGrain = (position: number): Point[] => [
      [(body.waist + 5) * position, LEVELS.waist + 8],
      [(body.hip + 7 + flare * 0.1) * position, LEVELS.hip],
      [(body.hip + 9 + flare * 0.58) * position - 3, (LEVELS.hip + hemY) / 2],
      [(body.hip + 9 + flare) * position - 8, hemY + (1 - position ** 2) * (8 + flare * 0.2)],
    ];
    const hem = mapRange(foldCount * 2 + 1, (index, fraction): Point => {
      const [x, y] = traceGrain(1 - fraction * 2)[3];
      return [x, y + (index % 2) * rippleHeight * 2];
    });
    const folds = mapRange(foldCount - 1, (index) =>
      traceGrain(((index + 1) / foldCount) * 2 - 1).slice(isPleated ? 0 : index % 2),
    );
    return {
      front: [
        { fabric, outline: [traceGrain(1), hem, traceGrain(-1).reverse()], folds },
        createWaistband(body, fabric, LEVELS.waist),
      ],
    };
  };
}
