import { MathUtils } from 'three';

import { mapRange } from '../../mapRange';
import type { Point } from '../points';
import { type Body, getTorsoHalfWidth, LEVELS } from './body';
import { type Fabric, getGroundColor } from './fabric';
import {
  createLining,
  createPanelPair,
  createStraightOutline,
  type Curve,
  type Garment,
  mirrorCurves,
  type Panel,
} from './panel';
import { createSleeves } from './sleeves';

interface TopOptions {
  hemY?: number;
  /** Added to the half-width of the body. */
  ease?: number;
  /** Fraction of the arm's length. */
  sleeveLength?: number;
  /** Gathers the hem so that a waistband can cover it. */
  isTucked?: boolean;
}

/** The neckline, shoulder seam and armhole of the right half of a bodice. */
function traceShoulder({ neck, shoulder }: Body, necklineY: number): Curve[] {
  const neckPoint: Point = [neck + 7, LEVELS.neck];
  return [
    [[0, necklineY], [neck * 0.75, necklineY - 8], neckPoint],
    [neckPoint, [shoulder * 0.62, 191], [shoulder - 10, LEVELS.shoulder - 5]],
  ];
}

function createBodice(body: Body, fabric: Fabric, { hemY = 540, ease = 10, isTucked }: TopOptions): Panel {
  const chest = body.chest + ease;
  const hem = isTucked ? getTorsoHalfWidth(body, hemY) : Math.max(chest - 4, getTorsoHalfWidth(body, hemY) + 10);
  const blouseY = hemY - 48;
  const blouse = Math.max(MathUtils.lerp(chest, hem, 0.55), getTorsoHalfWidth(body, blouseY) + 10);
  const gathers = [-0.72, -0.36, 0.3, 0.66].map((position, index): Curve => [
    [blouse * position * 1.08, hemY - 95 - (index % 2) * 30],
    [blouse * position * 1.02, hemY - 50],
    [hem * position * 0.9, hemY - 8],
  ]);
  const drapes: Curve[] = [
    [
      [-chest * 0.8, 330],
      [-chest * 0.62, 390],
      [-chest * 0.25, hemY - 40],
    ],
    [
      [chest * 0.7, 345],
      [chest * 0.64, 410],
      [chest * 0.42, hemY - 25],
    ],
  ];
  return {
    fabric,
    outline: mirrorCurves([
      ...traceShoulder(body, 204),
      [
        [chest, LEVELS.chest],
        [blouse, blouseY],
        [hem, hemY],
      ],
      [
        [hem, hemY],
        [hem / 2, hemY + 6],
        [0, hemY + 8],
      ],
    ]),
    folds: isTucked ? gathers : drapes,
    stitches: [
      [
        [-hem, hemY - 10],
        [0, hemY - 2],
        [hem, hemY - 10],
      ],
    ],
  };
}

function createRibbing(fabric: Fabric, halfWidth: number, top: number, bottom: number): Panel {
  const ribs = mapRange(Math.round(halfWidth / 3.6), (_, fraction): Curve => {
    const x = halfWidth * (fraction * 2 - 1);
    return [
      [x, top],
      [x, bottom + 10],
    ];
  });
  return {
    fabric: getGroundColor(fabric),
    outline: [
      [
        [-halfWidth, top],
        [0, top + 7],
        [halfWidth, top],
      ],
      [
        [halfWidth, bottom],
        [0, bottom + 9],
        [-halfWidth, bottom],
      ],
    ],
    seams: ribs,
  };
}

function createNeckband({ neck }: Body, fabric: Fabric): Panel {
  const traceEdge = (halfWidth: number, top: number, bottom: number): Curve => [
    [-halfWidth, top],
    [-halfWidth * 0.66, bottom - 9],
    [0, bottom],
    [halfWidth * 0.66, bottom - 9],
    [halfWidth, top],
  ];
  return {
    fabric: getGroundColor(fabric),
    outline: [traceEdge(neck + 4, 169, 199), traceEdge(neck + 15, 175, 211).reverse()],
  };
}

function createBackNeck({ neck }: Body, fabric: Fabric): Panel {
  return createLining(fabric, [
    [neck + 6, 168],
    [neck + 6, 230],
  ]);
}

export function createPatchPocket(fabric: Fabric, [x, y]: Point, width: number): Panel {
  const [left, right, bottom] = [x - width / 2, x + width / 2, y + width * 1.1];
  return {
    fabric,
    outline: createStraightOutline([
      [left, y],
      [right, y],
      [right, bottom - 7],
      [right - 7, bottom],
      [left + 7, bottom],
      [left, bottom - 7],
    ]),
    stitches: [
      [
        [left, y + 11],
        [right, y + 11],
      ],
    ],
  };
}

export function createTShirt(fabric: Fabric, options: TopOptions = {}): Garment {
  return (body) => ({
    back: [createBackNeck(body, fabric)],
    front: [createBodice(body, fabric, options), createNeckband(body, fabric)],
    sleeves: createSleeves(body, { fabric, ease: 6, length: options.sleeveLength ?? 0.34 }),
  });
}

export function createJumper(
  fabric: Fabric,
  { hemY = 520, ease = 14, hasRollNeck }: TopOptions & { hasRollNeck?: boolean } = {},
): Garment {
  return (body) => ({
    back: [createBackNeck(body, fabric)],
    front: [
      createRibbing(fabric, getTorsoHalfWidth(body, hemY) + 6, hemY - 34, hemY),
      { ...createBodice(body, fabric, { hemY: hemY - 28, ease }), stitches: [] },
      hasRollNeck ? createRibbing(fabric, body.neck + 8, 152, 197) : createNeckband(body, fabric),
    ],
    sleeves: createSleeves(body, { fabric, ease: 3 + ease * 0.5, length: 0.99, cuff: 'ribbed' }),
  });
}

function createCollarPanels({ neck }: Body, fabric: Fabric): Panel[] {
  return createPanelPair({
    fabric,
    outline: [
      [
        [neck + 2, 158],
        [neck - 6, 184],
        [0, 205],
      ],
      [
        [neck + 6, 232],
        [neck + 17, 200],
        [neck + 14, 172],
      ],
    ],
  });
}

/** The collar of a shirt, worn outside a jumper. */
export function createShirtCollar(fabric: Fabric): Garment {
  return (body) => ({ front: createCollarPanels(body, fabric) });
}

export function createShirt(fabric: Fabric, options: TopOptions = {}): Garment {
  const { hemY = 540, sleeveLength = 0.98 } = options;
  return (body) => {
    const placket: Panel = {
      fabric,
      outline: mirrorCurves([
        [
          [9, 204],
          [9, hemY + 8],
        ],
      ]),
      buttons: mapRange(Math.floor((hemY - 195) / 56), (index) => [0, 232 + index * 56]),
    };
    return {
      back: [createBackNeck(body, fabric)],
      front: [
        createBodice(body, fabric, options),
        placket,
        createPatchPocket(fabric, [body.chest * 0.52, 278], 44),
        ...createCollarPanels(body, fabric),
      ],
      sleeves: createSleeves(body, { fabric, ease: 9, length: sleeveLength, cuff: 'buttoned' }),
    };
  };
}
