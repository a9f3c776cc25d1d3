import { mapRange } from '../../mapRange';
import { createRandom } from '../../random';
import { createLeafPath } from '../pathData';
import { getPointAtAngle, type Point } from '../points';
import { drawBox, drawSvgLayer } from './html';

/** CSS box-shadow values for light from the top left. */
export const SHEET_SHADOW = '1px 2px 2px #1a0e0666, 6px 10px 14px #1a0e0638, 20px 28px 44px #1a0e0630';
export const BOARD_SHADOW = '3px 5px 5px #1a0e0677, 16px 22px 22px #1a0e0648, 40px 52px 70px #1a0e0640';

/** The shadow of a leafy branch that starts at `origin` and points along `angle`, in degrees. */
export function drawBranchShadow(origin: Point, angle: number): string {
  const random = createRandom(angle);
  const leafPaths = [-32, 0, 30].flatMap((twigTurn) => {
    const twigAngle = angle + twigTurn;
    const leafSpacing = twigTurn === 0 ? 84 : 62;
    return mapRange(9, (index) => {
      const base = getPointAtAngle(origin, 60 + index * leafSpacing, twigAngle + index * 1.5);
      const side = index % 2 ? -1 : 1;
      return createLeafPath(base, {
        length: random(170, 250),
        width: random(46, 64),
        angle: twigAngle + side * random(28, 55),
      });
    });
  });
  return drawSvgLayer(`<path d="${leafPaths.join('')}" fill="#1c1a30"/>`, { filter: 'blur(11px)', opacity: 0.15 });
}

/** The top layer: light that falls off towards the bottom right. */
export function drawDaylight(): string {
  return drawBox({ inset: 0, background: 'linear-gradient(135deg, #fff1cf1c, #0000 45%, #1c101020)' });
}
