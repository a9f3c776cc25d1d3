import { createFork } from '../../props/cutlery';
import { createFigHalf } from '../../props/food/cutFruit';
import { createDumplingPinwheel } from '../../props/food/dishes';
import { createHeap, scatterPieces } from '../../props/food/scattering';
import { createBlueberry, createCherry } from '../../props/food/smallFruit';
import { createVessel } from '../../props/vessels';
import { defineScene } from '../../scene/defineScene';
import { LIMESTONE } from '../../scene/materialPresets';
import { createFabric } from '../../scene/materials';
import { createGroup, placeNode, scaleNode } from '../../scene/nodes';
import { parsePoints3 } from '../../scene/points';
import type { Scene } from '../../scene/types';
import { CELADON, createTableScene, INDIGO_GLAZE, STEEL, STONEWARE, TOP_VIEW } from './tableScene';

const PLATE_SCALES = { small: 0.66, medium: 0.86, large: 1.1 };

function createFigScene(): Scene {
  const fig = createFigHalf();
  return createTableScene(
    createFabric('#66755c'),
    [
      createVessel('flatPlate', STONEWARE),
      placeNode(fig, [-0.055, 0.005, 0.005], 105),
      placeNode(fig, [-0.002, -0.014, 0.005], 40),
      placeNode(fig, [-0.04, -0.05, 0.005], -35, 0.94),
      scatterPieces([createBlueberry()], parsePoints3('14,-56,11 27,-47,11 -76,-30,11', 'mm'), 30),
      placeNode(createFork(STEEL), [0.01, -0.152, 0], 92),
    ],
    { ...TOP_VIEW, target: [0, -0.016, 0.02], frameSize: 0.36 },
  );
}

function createDumplingScene(plateScale: number): Scene {
  return createTableScene(
    createFabric('#d9cdb6'),
    [
      scaleNode(createVessel('flatPlate', INDIGO_GLAZE), [plateScale, plateScale, 1]),
      placeNode(createDumplingPinwheel(), [0, 0, 0.006], 10),
    ],
    { target: [0, 0, 0.008], frameSize: 0.36, elevation: 56 },
  );
}

function createCherryScene(): Scene {
  const cherries = [0.15, 0.4, 0.55, 0.75].map(createCherry);
  return createTableScene(
    LIMESTONE,
    [
      createVessel('bowl', CELADON),
      createHeap(cherries, {
        count: 52,
        pieceRadius: 0.0115,
        heapRadius: 0.058,
        getFloorHeight: (distance) => 0.03 + 7 * distance ** 2,
        maxTilt: 55,
      }),
      createGroup([cherries[1]], { position: [0.035, -0.092, 0.011], rotation: [0, 60, 10] }),
      createGroup([cherries[2]], { position: [0.004, -0.102, 0.011], rotation: [0, 55, 170] }),
    ],
    { target: [0.003, -0.012, 0.045], frameSize: 0.26, elevation: 38, lightDirection: [-1, -0.2, 0.8] },
  );
}

export default [
  defineScene('table_01_figs', createFigScene),
  ...Object.entries(PLATE_SCALES).map(([name, scale]) =>
    defineScene(`table_01_${name}`, () => createDumplingScene(scale)),
  ),
  defineScene('table_01_cherries', createCherryScene),
];
