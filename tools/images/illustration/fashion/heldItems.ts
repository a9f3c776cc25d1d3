import { getPointAtAngle, parsePoints, placePoint } from '../points';
import type { Side } from './body';
import type { Fabric } from './fabric';
import { createArm, getTipAngle } from './limbs';
import { createStraightOutline, type Garment, mirrorCurves, type Panel, transformPanel } from './panel';

/** Keeps `panels` upright and moves their origin into the hand on handSide. */
function createHeldItem(handSide: Side, panels: Panel[]): Garment {
  return (body) => {
    const arm = createArm(body, handSide);
    const grip = getPointAtAngle(arm(1, 0), 46, getTipAngle(arm));
    const heldPanels = panels.map((panel) => transformPanel(panel, (point) => placePoint(point, grip, 0)));
    return { createHeldPanels: (side) => (side === handSide ? heldPanels : []) };
  };
}

/** Hangs from the left hand. */
export function createHandbag(fabric: Fabric): Garment {
  const handle: Panel = {
    fabric,
    outline: ['-36,80 -24,18 0,-4 24,18 36,80', '28,80 17,23 0,5 -17,23 -28,80'].map(parsePoints),
  };
  const pouch: Panel = {
    fabric,
    outline: ['-62,68 0,72 62,68', '62,68 73,160 62,190 0,195 -62,190 -73,160 -62,68'].map(parsePoints),
    stitches: [parsePoints('-64,80 0,84 64,80'), ...mirrorCurves([parsePoints('32,72 34,194')])],
  };
  return createHeldItem(-1, [handle, pouch]);
}

/** For the right hand of ARM_POSES.holdingOut. */
export function createPaperCup(): Garment {
  return createHeldItem(1, [
    { fabric: '#f6f2e9', outline: createStraightOutline(parsePoints('-22,-48 30,-48 22,30 -14,30')) },
    {
      fabric: '#4a3a32',
      outline: createStraightOutline(parsePoints('-25,-46 -25,-53 -19,-54 -17,-61 25,-61 27,-54 33,-53 33,-46')),
    },
  ]);
}
