import { MathUtils } from 'three';

import type { Point } from '../points';
import { type Body, getTorsoHalfWidth, LEVELS } from './body';
import type { Fabric } from './fabric';
import { type Curve, mirrorCurves, type Panel } from './panel';

export interface TopOptions {
  hemY?: number;
  /** Added to the half-width of the body. */
  ease?: number;
  /** Fraction of the arm's length. */
  sleeveLength?: number;
  /** Gathers the hem so that a waistband can cover it. */
  isTucked?: boolean;
}

/** The neckline and shoulder seam of the right half of a bodice. */
function traceShoulder({ neck, shoulder }: Body): Curve[] {
  const neckPoint: Point = [neck + 7, LEVELS.neck];
  return [
    [[0, 204], [neck * 0.75, 196], neckPoint],
    [neckPoint, [shoulder * 0.62, 191], [shoulder - 10, LEVELS.shoulderSeam]],
  ];
}

export function createBodice(body: Body, fabric: Fabric, { hemY = 540, ease = 10, isTucked }: TopOptions): Panel {
  // `chest`, `hem` and `blouse`, the fullness above the hem, are half-widths.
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
  const sideSeam: Curve = [
    [chest, LEVELS.chest],
    [blouse, blouseY],
    [hem, hemY],
  ];
  const hemline: Curve = [
    [hem, hemY],
    [hem / 2, hemY + 6],
    [0, hemY + 8],
  ];
  const hemStitches: Curve = [
    [-hem, hemY - 10],
    [0, hemY - 2],
    [hem, hemY - 10],
  ];
  return {
    fabric,
    outline: mirrorCurves([...traceShoulder(body), sideSeam, hemline]),
    folds: isTucked ? gathers : drapes,
    stitches: [hemStitches],
  };
}
