import { mapRange } from '../../mapRange';
import type { Point } from '../points';
import { LEVELS } from './body';
import type { Fabric } from './fabric';
import type { Garment } from './panel';
import { createWaistband } from './trims';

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
    const getHemPoint = (position: number): Point => {
      const sag = (1 - position ** 2) * (8 + flare * 0.2);
      return [(body.hip + 9 + flare) * position - 8, hemY + sag];
    };
    const traceGrain = (position: number): Point[] => [
      [(body.waist + 5) * position, LEVELS.waist + 8],
      [(body.hip + 7 + flare * 0.1) * position, LEVELS.hip],
      [(body.hip + 9 + flare * 0.58) * position - 3, (LEVELS.hip + hemY) / 2],
      getHemPoint(position),
    ];
    const hem = mapRange(foldCount * 2 + 1, (index, fraction): Point => {
      const [x, y] = getHemPoint(1 - fraction * 2);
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
