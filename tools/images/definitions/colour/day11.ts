import { MathUtils } from 'three';

import type { FilledShape } from '../../illustration/filledShape';
import { definePlate } from '../../illustration/plates/definePlate';
import { createBands } from '../../illustration/plates/motifs';
import { defineSetting } from '../../illustration/settings/defineSetting';
import { createWovenBlanket } from '../../illustration/settings/wovenBlanket';
import { createSailingBoat } from '../../props/boats';
import { createArmchair } from '../../props/chairs';
import { createWater } from '../../props/landscape';
import { createDomeLamp } from '../../props/tableLamps';
import { createRoundTable } from '../../props/tables';
import { createTree } from '../../props/trees';
import { defineScene } from '../../scene/defineScene';
import { ASH } from '../../scene/materialPresets';
import { createFabric, createPaint } from '../../scene/materials';
import { placeNode } from '../../scene/nodes';
import { sampleTileNoise } from '../../scene/tiles';
import type { MeshNode, Point3, Scene, TileSample } from '../../scene/types';
import { createFloorBackdrop } from '../../stillLife/backdrops';
import { createStillLifeScene } from '../../stillLife/stillLifeScene';

const CREAM = '#efe5cf';
const NAVY = '#263c5e';
const RUST = '#c8552b';

function createArmchairRoomScene(): Scene {
  const nodes = [
    createFloorBackdrop('#e8dfcc', '#dcc39c', 0.55),
    placeNode(createArmchair(createFabric('#2c4670', 0.4)), [-0.22, 0, 0], 16),
    placeNode(createRoundTable(0.2, 0.52, ASH), [0.5, 0.1, 0]),
    placeNode(createDomeLamp(createPaint('#dc5420', 0.3)), [0.5, 0.1, 0.52]),
  ];
  return createStillLifeScene(nodes, {
    target: [0.04, 0, 0.78],
    frameSize: 2.1,
    elevation: 7,
    light: 'window',
    skyStrength: 0.58,
  });
}

function sampleRippleCrests(u: number, v: number): TileSample {
  const breeze = sampleTileNoise(u, v, 3, 6);
  const warpedV = v + 0.012 * sampleTileNoise(u, v, 21, 17);
  const height = 0.65 * sampleTileNoise(u, warpedV, 19, 90) + 0.35 * sampleTileNoise(u + v, warpedV, 47, 170);
  return [MathUtils.smoothstep(height, 0.45, 0.85) * (0.25 + 0.75 * breeze), height];
}

/** Green water whose ripple crests are lighter and run across the frame. */
function createRippledLake(): MeshNode {
  const water = createWater('#1f5c45', 0.012);
  const pattern = { tile: sampleRippleCrests, size: 13, bumpDepth: 0.012 };
  return { ...water, material: { ...water.material, secondColor: '#478566', pattern }, rotation: [0, 0, 90] };
}

function createRedBoatScene(): Scene {
  const tree = createTree(['#3f6b35', '#86a548'], { leafCount: 40, leafLength: 0.09 });
  const treePositions: Point3[] = [
    [-6.5, 6, -2],
    [-2, 8.6, -2],
    [-7.5, 0.5, -2],
    [6, -11, -2],
  ];
  const nodes = [
    createRippledLake(),
    placeNode(createSailingBoat('#efe8d8', '#d8301f'), [1, -1.6, 0], 12, 0.8),
    ...treePositions.map((position, index) => placeNode(tree, position, index * 80, 1.9)),
  ];
  return createStillLifeScene(nodes, {
    target: [0, 0, 0],
    frameSize: 16,
    elevation: 40,
    light: 'sun',
    lightDirection: [0.5, -0.8, 1],
    skyStrength: 0.55,
  });
}

function createProportionPlate(creamWeight: number, navyWeight: number, rustWeight: number): FilledShape[] {
  return createBands([
    [CREAM, creamWeight],
    [RUST, rustWeight],
    [NAVY, navyWeight],
  ]);
}

export default [
  defineScene('colour_11_room', createArmchairRoomScene),
  definePlate('colour_11_plate_equal', createProportionPlate(1, 1, 1)),
  definePlate('colour_11_plate_unequal', createProportionPlate(13, 6, 1)),
  defineSetting('colour_11_blanket_dark', createWovenBlanket([CREAM, NAVY, RUST], 106, 8)),
  defineSetting('colour_11_blanket_light', createWovenBlanket([CREAM, NAVY, RUST], 26, 8)),
  defineScene('colour_11_boat', createRedBoatScene),
];
