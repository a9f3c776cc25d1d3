import { parsePoints, type Point } from '../points';
import type { Side } from './body';
import { attachToFoot, getLegPose } from './limbs';
import { type Curve, type Garment, type Panel, transformPanel } from './panel';
import type { FootPose } from './pose';
import { createFittedLeg } from './skin';

/** The panels of a shoe in each view. Points are relative to the ankle, with the toe to the right. */
type ShoeViews = Record<FootPose['view'], Panel[]>;

const FRONT_WELT = parsePoints('47,58 36,69 8,68 -14,54 -21,36');
const FRONT_SOLE = [FRONT_WELT, parsePoints('-22,46 -15,63 7,76 38,77 49,65')];
const SIDE_WELT = '106,58 68,63 20,57 -26,54';
const HEELED_SIDE_SOLE = [SIDE_WELT, '-25,70', '8,70', '10,62 40,66 70,70 108,64'].map(parsePoints);
const FLAT_SIDE_SOLE = [SIDE_WELT, '-28,56 -26,69', '-26,69 30,70 76,71 108,66'].map(parsePoints);

const INSOLE: Panel = {
  fabric: '#b79770',
  outline: [parsePoints('-18,30 -25,-14 -7,-28 16,-14 25,30')],
  seams: [parsePoints('-13,30 -19,-12 -6,-23 11,-12 18,30')],
};

function traceFrontUpper({
  collarY,
  throatY,
  collarRadius = 17,
}: {
  collarY: number;
  throatY: number;
  collarRadius?: number;
}): Curve[] {
  const innerCollar: Point = [-collarRadius, collarY];
  const outerCollar: Point = [collarRadius, collarY];
  return [
    [innerCollar, [3, throatY], outerCollar],
    [outerCollar, ...parsePoints('21,15 36,38 47,58')],
    FRONT_WELT,
    [...parsePoints('-21,36 -19,16'), innerCollar],
  ];
}

/** Laid flat, a pair lies close together and is not foreshortened. */
function layShoeFlat(frontPanels: Panel[], side: Side): Panel[] {
  return [INSOLE, ...frontPanels].map((panel) =>
    transformPanel(panel, ([x, y]) => [side * (x + 36 - y * 0.22), y * 1.6]),
  );
}

function createShoePair(views: ShoeViews): Garment {
  return (body) => ({
    createLegPanels: (side) =>
      body.pose.isFlat
        ? layShoeFlat(views.front, side)
        : views[getLegPose(body, side).foot.view].map((panel) => attachToFoot(body, side, panel)),
  });
}

export function createLoafers(fabric: string): Garment {
  const soleColor = '#33261f';
  const frontStrap = ['-11,30 8,30 26,21', '32,31 10,40 -8,40'].map(parsePoints);
  const sideStrap = ['34,18 27,30 22,42', '34,46 39,35 46,25'].map(parsePoints);
  const sideUpper = ['-21,18 0,28 18,26 27,12', '27,12 60,33 94,44 106,58', SIDE_WELT, '-26,54 -27,36 -21,18'].map(
    parsePoints,
  );
  return createShoePair({
    front: [
      { fabric: soleColor, outline: FRONT_SOLE },
      {
        fabric,
        outline: traceFrontUpper({ collarY: 10, throatY: 27 }),
        stitches: [parsePoints('-6,38 8,57 32,60 31,40')],
      },
      { fabric, outline: frontStrap },
    ],
    side: [
      { fabric: soleColor, outline: HEELED_SIDE_SOLE },
      { fabric, outline: sideUpper, stitches: [parsePoints('38,38 68,46 98,49')] },
      { fabric, outline: sideStrap },
    ],
  });
}

export function createTrainers(fabric: string): Garment {
  const soleColor = '#f4efe4';
  const frontLaces = ['-6,22 14,17', '-2,29 19,24', '2,36 24,31', '6,43 29,38'].map(parsePoints);
  const sideLaces = ['30,10 23,20', '39,16 32,26', '48,22 41,32', '57,28 51,37'].map(parsePoints);
  const sideUpper = ['-22,8 -2,20 14,15 22,4', '22,4 60,30 94,41 106,58', SIDE_WELT, '-26,54 -28,32 -22,8'].map(
    parsePoints,
  );
  return createShoePair({
    front: [
      { fabric: soleColor, outline: FRONT_SOLE },
      {
        fabric,
        outline: traceFrontUpper({ collarY: 3, throatY: 10 }),
        seams: [...frontLaces, parsePoints('4,66 18,52 42,48')],
      },
    ],
    side: [
      { fabric: soleColor, outline: FLAT_SIDE_SOLE },
      { fabric, outline: sideUpper, seams: [...sideLaces, parsePoints('80,36 74,48 74,62')] },
    ],
  });
}

export function createBoots(fabric: string): Garment {
  const soleColor = '#2a211d';
  const sideUpper = [
    '-22,-30 0,-27 21,-30',
    '21,-30 26,6 58,31 94,43 106,58',
    SIDE_WELT,
    '-26,54 -27,32 -21,4 -22,-30',
  ].map(parsePoints);
  return createShoePair({
    front: [
      { fabric: soleColor, outline: FRONT_SOLE },
      {
        fabric,
        outline: traceFrontUpper({ collarY: -40, throatY: -36, collarRadius: 20 }),
        seams: [parsePoints('-8,-42 -8,6 -19,14')],
        folds: [parsePoints('-2,30 12,27 24,20')],
      },
    ],
    side: [
      { fabric: soleColor, outline: HEELED_SIDE_SOLE },
      {
        fabric,
        outline: sideUpper,
        seams: [parsePoints('-9,-28 -8,14 2,22 10,12 9,-28')],
        folds: [parsePoints('44,22 38,30 36,40')],
      },
    ],
  });
}

export function createSocks(fabric: string): Garment {
  return (body) => ({ createLegPanels: (side) => [createFittedLeg(body, side, fabric, 0.66)] });
}
