import { MathUtils } from 'three';

import type { Point } from '../points';
import { type Body, getTorsoHalfWidth, LEVELS } from './body';
import type { Fabric } from './fabric';
import { createLining, createPanelPair, type Curve, type Garment, type Panel } from './panel';
import { createSleeve } from './sleeves';

export interface JacketCut {
  hemY: number;
  /** Half of the distance between the two front edges. 0 is a fastened jacket. */
  gap: number;
  /** Added to the half-width of the hem. */
  flare?: number;
  isBelted?: boolean;
}

const EASE = 17;
/** A garment whose hem is below this level is a coat. */
export const COAT_HEM_Y = 760;

function traceSideSeam(body: Body, { hemY, flare = 0, isBelted }: JacketCut): Curve[] {
  const armpit: Point = [body.chest + EASE, LEVELS.chest];
  const hem: Point = [Math.max(body.chest, getTorsoHalfWidth(body, hemY)) + EASE + flare, hemY];
  if (hemY < 640) return [[armpit, [MathUtils.lerp(armpit[0], hem[0], 0.62), (LEVELS.chest + hemY) / 2], hem]];
  const hip: Point = [Math.max(body.chest, body.hip) + EASE + flare * 0.25, LEVELS.hip];
  const waist: Point = [body.waist + 4, LEVELS.waist];
  return isBelted
    ? [
        [armpit, [waist[0] + 12, 400], waist],
        [waist, hip, hem],
      ]
    : [[armpit, hip, hem]];
}

/** `breakY` is the level at which the front edge turns towards the neck. */
export function createJacket(
  fabric: Fabric,
  cut: JacketCut,
  breakY: number,
  createTrim: (body: Body) => Panel[],
): Garment {
  const { hemY, gap } = cut;
  return (body) => {
    const { neck, shoulder, waist } = body;
    const sideSeam = traceSideSeam(body, cut);
    const [hemX] = sideSeam.flat().slice(-1)[0];
    const edgeX = gap * 1.3 - 1;
    const skirtFolds = [0.5, 0.8].map((position): Curve => [
      [body.hip * position + gap * 0.4, 470 + position * 170],
      [MathUtils.lerp(body.hip, hemX, 0.7) * position + gap * 0.25, hemY - 110],
      [hemX * position + gap * 0.2, hemY + 10],
    ]);
    const shoulderSeam: Curve = [
      [neck + 6, 166],
      [shoulder * 0.62, 186],
      [shoulder - 10, LEVELS.shoulderSeam],
    ];
    const hemline: Curve = [
      [hemX, hemY],
      [(hemX + edgeX) / 2, hemY + 10],
      [edgeX, hemY + 13],
    ];
    const edgeStitches: Curve = [
      [gap + 7, breakY],
      [edgeX + 8, hemY + 12],
    ];
    const hemStitches: Curve = [
      [edgeX, hemY],
      [(hemX + edgeX) / 2, hemY - 3],
      [hemX, hemY - 13],
    ];
    const chestFold: Curve = [
      [body.chest - 6, 310],
      [body.chest - 12, 370],
      [waist - 12, 430],
    ];
    const fronts = createPanelPair({
      fabric,
      outline: [shoulderSeam, ...sideSeam, hemline, [[gap - 1, breakY]]],
      stitches: [edgeStitches, hemStitches],
      folds: [chestFold, ...(hemY > COAT_HEM_Y ? skirtFolds : [])],
    });
    return {
      back: [
        createLining(fabric, [
          [neck + 8, 158],
          [waist, LEVELS.waist],
          [hemX - 12, hemY - 6],
        ]),
      ],
      front: [...fronts, ...createTrim(body)],
      createSleevePanels: (side) => createSleeve(body, side, { fabric, ease: 10, length: 0.98 }),
    };
  };
}
