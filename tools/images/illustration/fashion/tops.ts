import { mapRange } from '../../mapRange';
import { createBodice, type TopOptions } from './bodice';
import { getTorsoHalfWidth } from './body';
import type { Fabric } from './fabric';
import { type Garment, mirrorCurves, type Panel } from './panel';
import { createSleeve } from './sleeves';
import { createBackNeck, createCollarPanels, createNeckband, createPatchPocket, createRibbing } from './trims';

export function createTShirt(fabric: Fabric, options: TopOptions = {}): Garment {
  return (body) => ({
    back: [createBackNeck(body, fabric)],
    front: [createBodice(body, fabric, options), createNeckband(body, fabric)],
    createSleevePanels: (side) => createSleeve(body, side, { fabric, ease: 6, length: options.sleeveLength ?? 0.34 }),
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
    createSleevePanels: (side) =>
      createSleeve(body, side, { fabric, ease: 3 + ease * 0.5, length: 0.99, cuff: 'ribbed' }),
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
      createSleevePanels: (side) =>
        createSleeve(body, side, { fabric, ease: 9, length: sleeveLength, cuff: 'buttoned' }),
    };
  };
}
