import type { FilledShape } from '../../illustration/filledShape';
import { formatOklch } from '../../illustration/oklch';
import { definePlate } from '../../illustration/plates/definePlate';
import { createStaggeredDots } from '../../illustration/plates/tilings';
import { defineSetting } from '../../illustration/settings/defineSetting';
import { createKoiPond } from '../../illustration/settings/koiPond';
import { createOrange } from '../../props/fruit/citrus';
import { createKettle } from '../../props/kettles';
import { createVessel } from '../../props/vessels';
import { defineScene } from '../../scene/defineScene';
import { createFabric, createGlaze, createStone } from '../../scene/materials';
import { placeInstances, placeNode, scaleNode } from '../../scene/nodes';
import type { Point3, Scene } from '../../scene/types';
import { createPlasterBackdrop, createTiledBackdrop } from '../../stillLife/backdrops';
import { createStillLifeScene } from '../../stillLife/stillLifeScene';

function createOrangeBowlScene(): Scene {
  const positions: Point3[] = [
    [-0.042, -0.025, 0.04],
    [0.034, -0.034, 0.04],
    [0.006, 0.042, 0.04],
    [-0.002, -0.006, 0.092],
    [0.095, -0.14, 0],
  ];
  const nodes = [
    createPlasterBackdrop('#3c76c0', createFabric('#4d86cc'), 0.2),
    scaleNode(createVessel('bowl', createGlaze('#1d448f')), [1.42, 1.42, 1.1]),
    placeInstances(createOrange(), positions, 70),
  ];
  return createStillLifeScene(nodes, {
    target: [0.012, -0.02, 0.08],
    frameSize: 0.42,
    elevation: 20,
    light: 'sun',
    exposure: -0.45,
  });
}

function createRedKettleScene(): Scene {
  const nodes = [
    createTiledBackdrop('#7ba392', createStone('#e4e0d6')),
    placeNode(createKettle(createGlaze('#bd2a24')), [0.01, 0.02, 0], 14),
  ];
  return createStillLifeScene(nodes, { target: [0, 0, 0.17], frameSize: 0.52, elevation: 9 });
}

function createDotPlate(groundHue: number): FilledShape[] {
  return createStaggeredDots(formatOklch(0.52, 0.125, groundHue), formatOklch(0.75, 0.16, 62));
}

function createPond(chromaScale: number): FilledShape[] {
  return createKoiPond(formatOklch(0.46, 0.105 * chromaScale, 240), formatOklch(0.7, 0.18 * chromaScale, 52));
}

export default [
  defineScene('colour_10_oranges', createOrangeBowlScene),
  definePlate('colour_10_plate_neighbour', createDotPlate(32)),
  definePlate('colour_10_plate_opposite', createDotPlate(246)),
  defineSetting('colour_10_pond_vivid', createPond(1)),
  defineSetting('colour_10_pond_muted', createPond(0.45)),
  defineScene('colour_10_kettle', createRedKettleScene),
];
