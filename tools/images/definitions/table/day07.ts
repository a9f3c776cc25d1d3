import { mapRange } from '../../mapRange';
import { createSpoon } from '../../props/cutlery';
import { createCitrusSlice, createFigHalf } from '../../props/food/cutFruit';
import { createCutPiece } from '../../props/food/cutPiece';
import {
  createCucumberRow,
  createPakChoiRow,
  createPorkHeap,
  createRiceBowl,
  createSoySauceDish,
  createTofuDish,
} from '../../props/food/dishes';
import { createRiceServing } from '../../props/food/rice';
import { scatterPieces } from '../../props/food/scattering';
import { createBlueberry } from '../../props/food/smallFruit';
import { createShallowLiquid } from '../../props/liquids';
import { createRectangularDish, createStripedNapkin } from '../../props/tableware';
import { createFilledTeacup, createMug } from '../../props/teaware';
import { createVessel } from '../../props/vessels';
import { defineScene } from '../../scene/defineScene';
import { WALNUT } from '../../scene/materialPresets';
import { createFabric, createWood } from '../../scene/materials';
import { createGroup, placeNode, rotateNode } from '../../scene/nodes';
import { parsePoints3 } from '../../scene/points';
import type { GroupNode, Scene, SceneNode } from '../../scene/types';
import { createDumplingPlate, createGreensPlate, createPorkBowl } from './sharedDishes';
import { CELADON, CHOPSTICKS, createTableScene, INDIGO_GLAZE, PORCELAIN, STONEWARE, TOP_VIEW } from './tableScene';

function createSharedMealScene(): Scene {
  const placeSetting = createGroup([
    placeNode(createRiceBowl(INDIGO_GLAZE), [0.085, -0.258, 0]),
    placeNode(createFilledTeacup(CELADON), [-0.035, -0.262, 0], 0, 0.85),
    placeNode(CHOPSTICKS, [0.19, -0.24, 0], 0, 0.92),
  ]);
  return createTableScene(
    createWood('#8f6c4a', 0.8),
    [
      placeSetting,
      rotateNode(placeSetting, 180),
      placeNode(createPorkBowl(), [-0.095, 0.085, 0]),
      placeNode(createGreensPlate(), [0.115, 0.095, 0], -6),
      placeNode(createTofuDish(CELADON), [-0.135, -0.1, 0]),
      placeNode(createDumplingPlate(), [0.05, -0.085, 0]),
      placeNode(createSoySauceDish(PORCELAIN), [0.19, -0.06, 0], 0, 0.9),
    ],
    { ...TOP_VIEW, frameSize: 0.73 },
  );
}

function createLunchScene(nodes: SceneNode[]): Scene {
  return createTableScene(createFabric('#a0765a'), nodes, {
    frameSize: 0.39,
    elevation: 52,
    lightDirection: [-1, 0.1, 0.85],
  });
}

function createPorkPortion(): GroupNode {
  return placeNode(createPorkHeap(8, 0.032, { maxTilt: 42, seed: 5 }), [0, 0, 0.001], 0, 0.9);
}

function createSinglePlate(): SceneNode[] {
  return [
    { ...createVessel('flatPlate', CELADON), scale: [1.12, 1.12, 1] },
    placeNode(createRiceServing([0.047, 0.046, 0.032]), [-0.046, -0.04, 0.009]),
    placeNode(createPorkPortion(), [0.058, 0.012, 0.006]),
    placeNode(createPakChoiRow(2), [-0.024, 0.058, 0.006], 105),
    placeNode(createCucumberRow(4), [0.046, -0.06, 0.006], 30),
  ];
}

function createSmallDishes(): SceneNode[] {
  return [
    placeNode(createRiceBowl(CELADON), [-0.066, -0.085, 0]),
    placeNode(createVessel('shallowBowl', CELADON), [0.066, 0.008, 0], 0, 0.62),
    placeNode(createPorkPortion(), [0.066, 0.008, 0.007]),
    placeNode(createRectangularDish([0.145, 0.136], CELADON), [-0.052, 0.128, 0]),
    placeNode(createPakChoiRow(2), [-0.048, 0.131, 0.008], 90),
    placeNode(createVessel('sauceDish', CELADON), [0.062, -0.115, 0]),
    placeNode(createCucumberRow(4), [0.062, -0.115, 0.008], 30),
  ];
}

function createYoghurtBowl(): GroupNode {
  const fig = createFigHalf();
  const yoghurt = createCutPiece({
    radius: 0.064,
    height: 0.001,
    finish: 'moist',
    getColor: () => '#faf6ec',
    getRelief: ({ angle, distance }) => 0.008 * distance * (1 - distance) * (1 + Math.sin(angle + distance * 15)),
  });
  return createGroup([
    createVessel('bowl', INDIGO_GLAZE),
    createShallowLiquid(0.0672, 0.0508, '#f4f0e6', '#f4f0e6'),
    placeNode(yoghurt, [0, 0, 0.05]),
    placeNode(fig, [-0.026, 0.022, 0.046], 70, 0.85),
    placeNode(fig, [-0.03, -0.02, 0.046], -70, 0.85),
    scatterPieces([createBlueberry()], parsePoints3('2,6,57 6,34,57 14,20,57 0,-10,57 19,42,56', 'mm'), 35),
  ]);
}

function createBreakfastScene(): Scene {
  const slice = createCitrusSlice('orange');
  return createTableScene(
    WALNUT,
    [
      placeNode(createStripedNapkin([0.25, 0.22], '#e9e0cc', '#3c5680'), [0, -0.075, 0], 6),
      placeNode(createYoghurtBowl(), [-0.02, -0.075, 0.003]),
      placeNode(createSpoon('carved', createWood('#d09a5a', 0.15)), [0.088, -0.08, 0.005], 4, 0.9),
      placeNode(createRectangularDish([0.14, 0.1], PORCELAIN), [-0.065, 0.125, 0], 6),
      ...mapRange(3, (index) =>
        createGroup([slice], {
          position: [-0.088 + index * 0.023, 0.123 + index * 0.002, 0.014],
          rotation: [0, -14, 0],
          scale: 0.92,
        }),
      ),
      placeNode(createMug(STONEWARE, '#4a2410'), [0.075, 0.11, 0], -20, 0.92),
    ],
    { frameSize: 0.42, elevation: 54, light: 'sun', lightDirection: [-1, 0.45, 0.8] },
  );
}

export default [
  defineScene('table_07_shared', createSharedMealScene),
  defineScene('table_07_one_plate', () => createLunchScene(createSinglePlate())),
  defineScene('table_07_small_dishes', () => createLunchScene(createSmallDishes())),
  defineScene('table_07_breakfast', createBreakfastScene),
];
