import { mapRange } from '../../mapRange';
import { createFork, createTableKnife } from '../../props/cutlery';
import { createFigHalf, createTomatoSlice } from '../../props/food/cutFruit';
import { createCucumberRow, createSoySauceDish, createTofuDish } from '../../props/food/dishes';
import { createBreadSlice, createDumpling } from '../../props/food/doughs';
import { createEggHalf } from '../../props/food/eggs';
import { createBasilLeaf } from '../../props/food/garnishes';
import { createHeap } from '../../props/food/scattering';
import { createBlueberry } from '../../props/food/smallFruit';
import { createRectangularDish, createStripedNapkin } from '../../props/tableware';
import { createFilledTeacup } from '../../props/teaware';
import { createVessel } from '../../props/vessels';
import { defineScene } from '../../scene/defineScene';
import { createFabric, createPaint, createWood } from '../../scene/materials';
import { createGroup, placeNode, rotateNode } from '../../scene/nodes';
import { createBox } from '../../scene/primitives';
import type { GroupNode, Scene } from '../../scene/types';
import {
  BLACK_GLAZE,
  CELADON,
  CHOPSTICKS,
  createTableScene,
  PORCELAIN,
  STEEL,
  STONEWARE,
  TOP_VIEW,
} from './tableScene';

function createTrayScene(): Scene {
  const dishes = createGroup([
    placeNode(createRectangularDish([0.22, 0.105], BLACK_GLAZE), [0, 0.115, 0]),
    ...mapRange(4, (index) => placeNode(createDumpling(index % 2), [(index - 1.6) * 0.044, 0.117, 0.006], 68)),
    placeNode(createTofuDish(CELADON), [-0.048, -0.032, 0], 0, 0.94),
    placeNode(createSoySauceDish(PORCELAIN), [0.08, 0.012, 0], 0, 0.85),
    placeNode(createRectangularDish([0.076, 0.076], STONEWARE), [0.08, -0.076, 0]),
    placeNode(createCucumberRow(4), [0.08, -0.076, 0.006], 40),
    placeNode(CHOPSTICKS, [0, -0.148, 0], 90),
  ]);
  return createTableScene(
    createFabric('#41546c'),
    [createRectangularDish([0.29, 0.385], createWood('#d2a872', 0.3)), placeNode(dishes, [0, 0, 0.006])],
    { ...TOP_VIEW, frameSize: 0.45 },
  );
}

function createLunchPlate(): GroupNode {
  const [tomato, egg] = [createTomatoSlice(), createEggHalf()];
  return createGroup([
    { ...createVessel('flatPlate', PORCELAIN), scale: [0.9, 0.9, 1] },
    placeNode(createBreadSlice(1), [-0.012, 0.036, 0.006], 18, 0.95),
    ...mapRange(3, (index) =>
      createGroup([tomato], {
        position: [-0.045 + index * 0.018, -0.036 - index * 0.008, 0.013],
        rotation: [0, 16, 0],
        scale: 0.85,
      }),
    ),
    placeNode(createBasilLeaf(), [-0.03, -0.04, 0.025], 130, 0.8),
    placeNode(egg, [0.06, -0.006, 0.006], 40),
    placeNode(egg, [0.044, -0.05, 0.006], -10),
    placeNode(createFork(STEEL), [-0.13, 0, 0]),
    placeNode(createTableKnife(STEEL), [0.131, 0, 0]),
  ]);
}

function createLinenScene(hasLinen: boolean): Scene {
  const linen = rotateNode(createStripedNapkin([0.33, 0.325], '#d9c8a8', '#a8503a'), 93);
  return createTableScene(
    createPaint('#5f7f78', 0.5),
    [...(hasLinen ? [linen] : []), placeNode(createLunchPlate(), [0, 0, hasLinen ? 0.004 : 0])],
    { ...TOP_VIEW, frameSize: 0.46, lightDirection: [-1, 0.9, 0.8] },
  );
}

function createBoardScene(): Scene {
  const [bread, fig] = [createBreadSlice(), createFigHalf()];
  const board = createGroup([
    createBox([0.17, 0.27, 0.016], createWood('#a87444', 0.25), { bevelRadius: 0.005 }),
    placeNode(bread, [0, 0.07, 0.016], 4),
    createGroup([bread], { position: [0.003, 0.022, 0.024], rotation: [13, 0, -6] }),
    placeNode(fig, [-0.036, -0.058, 0.015], 150),
    placeNode(fig, [0.03, -0.052, 0.015], 20),
    placeNode(fig, [0, -0.098, 0.015], -30),
  ]);
  const berryBowl = createGroup([
    createVessel('teacup', PORCELAIN),
    createHeap([createBlueberry()], { count: 36, pieceRadius: 0.0064, heapRadius: 0.03, getFloorHeight: () => 0.032 }),
  ]);
  return createTableScene(
    createWood('#6e5038', 0.5),
    [
      placeNode(createStripedNapkin([0.3, 0.42], '#e9e0cc', '#3c5680'), [0, 0.02, 0], -10),
      placeNode(board, [-0.04, -0.005, 0.006], 8),
      placeNode(berryBowl, [0.092, 0.085, 0.003], 0, 1.1),
      placeNode(createFilledTeacup(CELADON), [0.105, -0.075, 0.003]),
    ],
    { frameSize: 0.43, elevation: 58 },
  );
}

export default [
  defineScene('table_05_tray', createTrayScene),
  defineScene('table_05_bare', () => createLinenScene(false)),
  defineScene('table_05_linen', () => createLinenScene(true)),
  defineScene('table_05_board', createBoardScene),
];
