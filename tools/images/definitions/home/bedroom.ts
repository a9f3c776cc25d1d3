import { createBed } from '../../props/bed';
import { createCabinet } from '../../props/cabinets';
import { createRoom } from '../../props/room';
import { createBedsideLamp } from '../../props/roomLamps';
import { createCoverlet } from '../../props/softFurnishings';
import { createFabric, createStoneware } from '../../scene/materials';
import { createGroup, placeNode } from '../../scene/primitives';
import type { Color, GroupNode } from '../../scene/types';
import { OAK } from './settings';

/** A bed centred on x = 0, with a bedside table and its lamp on the left. */
export function createBedroom(duvetColor: Color, lampStrength: number): GroupNode {
  return createGroup([
    createRoom('#e9e0cf'),
    createBed(createFabric(duvetColor, 0.6), createFabric('#f4efe4', 0.4)),
    placeNode(createCoverlet([1.44, 0.26], [0.28, 0], createFabric('#f4efe4', 0.4)), [0, -0.66, 0.54]),
    placeNode(createCabinet([0.42, 0.36, 0.52], [1, 2], OAK), [-1.06, -0.22, 0]),
    placeNode(createBedsideLamp(createStoneware('#e6ddc9'), lampStrength), [-1.1, -0.2, 0.52]),
  ]);
}
