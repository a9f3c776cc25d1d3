import { createBed } from '../../props/bed';
import { createCabinet } from '../../props/cabinets';
import { createLeafyStems } from '../../props/leaves';
import { createPottedPlant } from '../../props/pottedPlants';
import { createRoom } from '../../props/room';
import { createBedsideLamp } from '../../props/roomLamps';
import { createCoverlet, createCushion } from '../../props/softFurnishings';
import { createVessel } from '../../props/vessels';
import { createFabric, createGlaze, createStoneware } from '../../scene/materials';
import { createGroup, placeNode, scaleNode } from '../../scene/nodes';
import type { Color, GroupNode, Material } from '../../scene/types';
import { FURNITURE_OAK } from './materials';

export function createVaseOfLeaves(color: Color): GroupNode {
  return createGroup([
    createVessel('pearVase', createGlaze(color)),
    placeNode(createLeafyStems(0.5, '#5d8040'), [0, 0, 0.13]),
  ]);
}

export function createFloorPlant(scale: number): GroupNode {
  return scaleNode(createPottedPlant(), scale);
}

/** A cushion that leans on the back of a sofa or armchair that is centred on the origin. */
export function createSeatCushion(material: Material, x: number): GroupNode {
  return createCushion(0.42, material, { position: [x, 0, 0.43], rotation: [-20, 0, -x * 20] });
}

/** A bed centred on x = 0, with a bedside table and its lamp on the left. */
export function createBedroom(duvetColor: Color, lampStrength: number): GroupNode {
  return createGroup([
    createRoom('#e9e0cf'),
    createBed(createFabric(duvetColor, 0.6), createFabric('#f4efe4', 0.4)),
    placeNode(createCoverlet([1.44, 0.26], [0.28, 0], createFabric('#f4efe4', 0.4)), [0, -0.66, 0.54]),
    placeNode(createCabinet([0.42, 0.36, 0.52], [1, 2], FURNITURE_OAK), [-1.06, -0.22, 0]),
    placeNode(createBedsideLamp(createStoneware('#e6ddc9'), lampStrength), [-1.1, -0.2, 0.52]),
  ]);
}
