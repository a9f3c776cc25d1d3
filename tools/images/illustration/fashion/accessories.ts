import { mapRange } from '../../mapRange';
import { parsePoints } from '../points';
import { LEVELS } from './body';
import type { Fabric } from './fabric';
import { createStraightOutline, type Curve, type Garment, mirrorCurves, type Panel } from './panel';
import { createWaistband } from './trims';

export function createScarf(fabric: Fabric): Garment {
  return ({ neck }) => {
    const createTail = (left: number, bottom: number): Panel => ({
      fabric,
      outline: [
        [
          [left + 8, 190],
          [left, 300],
          [left - 2, bottom],
        ],
        [
          [left + 52, bottom + 4],
          [left + 50, 300],
          [left + 44, 190],
        ],
      ],
      folds: [
        [
          [left + 26, 220],
          [left + 20, 300],
          [left + 24, bottom - 50],
        ],
      ],
      seams: mapRange(9, (index): Curve => [
        [left + 2 + index * 6, bottom - 22],
        [left + 2 + index * 6, bottom + 4],
      ]),
    });
    const x = neck + 12;
    const loop: Panel = {
      fabric,
      outline: [
        [
          [-x, 142],
          [0, 160],
          [x, 140],
        ],
        [
          [x, 140],
          [x + 20, 180],
          [x - 2, 216],
          [-4, 230],
          [-x - 4, 212],
          [-x - 19, 178],
          [-x, 142],
        ],
      ],
      folds: [
        [
          [-x - 8, 166],
          [-6, 190],
          [x + 6, 160],
        ],
        [
          [-x, 196],
          [4, 210],
          [x + 10, 184],
        ],
      ],
      grainAngle: 20,
    };
    return { neckwear: [createTail(-58, 410), createTail(4, 480), loop] };
  };
}

export function createBeret(fabric: Fabric): Garment {
  const stalk: Panel = { fabric, outline: createStraightOutline(parsePoints('-14,-14 -17,-30 -11,-31 -6,-14')) };
  const crown: Panel = {
    fabric,
    outline: ['-57,58 -4,32 50,28', '50,28 54,4 18,-18 -40,-12 -80,30 -57,58'].map(parsePoints),
    folds: [parsePoints('-62,44 -12,20 44,17')],
  };
  return () => ({ headwear: [stalk, crown] });
}

export function createBelt(fabric: string): Garment {
  const y = LEVELS.waist;
  const buckle: Panel = { fabric: '#c9a65a', outline: mirrorCurves([parsePoints(`15,${y - 3} 15,${y + 27}`)]) };
  const buckleOpening: Panel = { fabric, outline: mirrorCurves([parsePoints(`9,${y + 3} 9,${y + 21}`)]) };
  return (body) => ({ front: [createWaistband(body, fabric, y), buckle, buckleOpening] });
}
