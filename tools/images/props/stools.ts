import { darkenColor } from '../scene/colors';
import { createWood } from '../scene/materials';
import { createGroup, repeatRadially } from '../scene/nodes';
import { getPolarPoint } from '../scene/points';
import { createBox, createCylinder, createLathe, createTube } from '../scene/primitives';
import type { GroupNode, Material } from '../scene/types';

export const STOOL_HEIGHT = 0.44;

/** The end of a leg, flush with the seat, and the dark wedge that locks it. */
function createWedgedTenon(wood: Material): GroupNode {
  return createGroup(
    [
      createCylinder(0.0155, 0.0024, createWood(darkenColor(wood.color, 0.2), 0.08)),
      createBox([0.0045, 0.0305, 0.0026], createWood('#452a1a')),
    ],
    { position: [0.095, 0, STOOL_HEIGHT - 0.002] },
  );
}

/** A three-legged stool with a round seat 32 cm wide. `finishes` replaces the wood of single parts. */
export function createStool(
  wood: Material,
  finishes: Partial<Record<'seat' | 'leg' | 'rung', Material>> = {},
): GroupNode {
  const { seat = wood, leg = wood, rung = wood } = finishes;
  const rungEnds = [0, 120].map((angle) => [...getPolarPoint(0.152, angle), 0.16] as const);
  const side = createGroup([
    createTube('182,0,-3 100,0,420', [0.0125, 0.017, 0.0195, 0.0195, 0.0155], leg),
    createTube(rungEnds, [0.008, 0.011, 0.0115, 0.011, 0.008], rung),
    createWedgedTenon(wood),
  ]);
  return createGroup([
    createLathe('0,404 120,404 140,406 156,418 160,431 156,438 146,440 130,440 90,440 45,440 0,440', seat),
    repeatRadially(side, 3),
  ]);
}
