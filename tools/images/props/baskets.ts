import { mapRange } from '../mapRange';
import { createMatte, createStone } from '../scene/materials';
import { createGroup, placeNode } from '../scene/nodes';
import { getPolarPoint } from '../scene/points';
import { createCylinder, createHoop, createTube } from '../scene/primitives';
import type { GroupNode } from '../scene/types';

const STRAND_RADIUS = 0.006;
const STAKE_COUNT = 26;

/** A round wicker basket whose strands weave in and out of upright stakes. */
export function createWickerBasket(radius: number, height: number): GroupNode {
  const wicker = createStone('#cfa464', 0.15);
  const strand = createTube(
    mapRange(STAKE_COUNT * 3 + 1, (_, fraction) => [
      ...getPolarPoint(radius + STRAND_RADIUS * Math.cos(fraction * STAKE_COUNT * Math.PI), fraction * 360),
      0,
    ]),
    STRAND_RADIUS,
    wicker,
  );
  const rows = mapRange(Math.round(height / STRAND_RADIUS / 1.7), (index, fraction) =>
    placeNode(
      strand,
      [0, 0, STRAND_RADIUS + fraction * height],
      (index * 360) / STAKE_COUNT,
      0.86 + 0.14 * Math.sqrt(fraction),
    ),
  );
  return createGroup([
    ...rows,
    createCylinder(radius * 0.82, height * 0.7, createMatte('#6f5230')),
    createHoop(radius, 0.011, wicker, { position: [0, 0, height + 0.012] }),
  ]);
}
