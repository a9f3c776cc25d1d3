import { mapRange } from '../../mapRange';
import { createLeg, LEVELS, sampleProfile, SIDES, traceLimb } from './body';
import { type Curve, type Garment, type Panel, transformPanel } from './panel';
import { getLegProfile } from './skin';

/** Shoe points are relative to the ankle of the foot on the viewer's right. */
const WELT: Curve = [
  [47, 58],
  [36, 69],
  [8, 68],
  [-14, 54],
  [-21, 36],
];
const SOLE_OUTLINE: Curve[] = [
  WELT,
  [
    [-22, 46],
    [-15, 63],
    [7, 76],
    [38, 77],
    [49, 65],
  ],
];

const INSOLE: Panel = {
  fabric: '#b79770',
  outline: [
    [
      [-18, 30],
      [-25, -14],
      [-7, -28],
      [16, -14],
      [25, 30],
    ],
  ],
  seams: [
    [
      [-13, 30],
      [-19, -12],
      [-6, -23],
      [11, -12],
      [18, 30],
    ],
  ],
};

function traceUpper(collarY: number, throatY: number, collarRadius = 17): Curve[] {
  return [
    [
      [-collarRadius, collarY],
      [3, throatY],
      [collarRadius, collarY],
    ],
    [
      [collarRadius, collarY],
      [21, 15],
      [36, 38],
      [47, 58],
    ],
    WELT,
    [
      [-21, 36],
      [-19, 16],
      [-collarRadius, collarY],
    ],
  ];
}

function createShoePair(rightShoe: Panel[]): Garment {
  return (body) => ({
    front: SIDES.flatMap((side) => {
      // Laid flat, a pair lies close together and is not foreshortened.
      if (body.pose === 'flat')
        return [INSOLE, ...rightShoe].map((panel) =>
          transformPanel(panel, ([x, y]) => [side * (x + 36 - y * 0.22), y * 1.6]),
        );
      const [ankleX] = createLeg(body, side)(1, 0);
      const widthScale = side * (0.3 + body.limbScale * 0.7);
      return rightShoe.map((panel) => transformPanel(panel, ([x, y]) => [ankleX + x * widthScale, LEVELS.ankle + y]));
    }),
  });
}

export function createLoafers(fabric: string): Garment {
  return createShoePair([
    { fabric: '#33261f', outline: SOLE_OUTLINE },
    {
      fabric,
      outline: traceUpper(10, 27),
      stitches: [
        [
          [-6, 38],
          [8, 57],
          [32, 60],
          [31, 40],
        ],
      ],
    },
    {
      fabric,
      outline: [
        [
          [-11, 30],
          [8, 30],
          [26, 21],
        ],
        [
          [32, 31],
          [10, 40],
          [-8, 40],
        ],
      ],
    },
  ]);
}

export function createTrainers(fabric: string): Garment {
  const laces = mapRange(4, (index): Curve => [
    [-6 + index * 4, 22 + index * 7],
    [14 + index * 5, 17 + index * 7],
  ]);
  return createShoePair([
    { fabric: '#f4efe4', outline: SOLE_OUTLINE },
    {
      fabric,
      outline: traceUpper(3, 10),
      seams: [
        ...laces,
        [
          [4, 66],
          [18, 52],
          [42, 48],
        ],
      ],
    },
  ]);
}

export function createBoots(fabric: string): Garment {
  return createShoePair([
    { fabric: '#2a211d', outline: SOLE_OUTLINE },
    {
      fabric,
      outline: traceUpper(-40, -36, 20),
      seams: [
        [
          [-8, -42],
          [-8, 6],
          [-19, 14],
        ],
      ],
      folds: [
        [
          [-2, 30],
          [12, 27],
          [24, 20],
        ],
      ],
    },
  ]);
}

export function createSocks(fabric: string): Garment {
  return (body) => ({
    front: SIDES.map((side) => ({
      fabric,
      outline: traceLimb(
        createLeg(body, side),
        [0.82, 0.94, 1.07].map((fraction) => [fraction, sampleProfile(getLegProfile(body), fraction) + 1.5]),
      ),
    })),
  });
}
