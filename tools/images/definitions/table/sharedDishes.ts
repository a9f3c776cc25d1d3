import { createDumplingPinwheel, createPakChoiRow, createPorkHeap } from '../../props/food/dishes';
import { createShallowLiquid } from '../../props/liquids';
import { createRectangularDish } from '../../props/tableware';
import { createVessel } from '../../props/vessels';
import { createGroup, placeNode } from '../../scene/nodes';
import type { GroupNode } from '../../scene/types';
import { INDIGO_GLAZE, PORCELAIN, STONEWARE } from './tableScene';

export function createPorkBowl(): GroupNode {
  return createGroup([
    { ...createVessel('shallowBowl', STONEWARE), scale: 0.88 },
    createShallowLiquid(0.068, 0.015, '#2e1204', '#7c4210'),
    placeNode(createPorkHeap(13, 0.046), [0, 0, 0.01]),
  ]);
}

export function createGreensPlate(): GroupNode {
  return createGroup([
    createRectangularDish([0.19, 0.14], PORCELAIN),
    placeNode(createPakChoiRow(5), [0, -0.004, 0.008]),
  ]);
}

export function createDumplingPlate(): GroupNode {
  return createGroup([
    { ...createVessel('flatPlate', INDIGO_GLAZE), scale: [0.76, 0.76, 1] },
    placeNode(createDumplingPinwheel(), [0, 0, 0.006]),
  ]);
}
