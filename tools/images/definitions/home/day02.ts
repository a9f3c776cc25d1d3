import { createWickerBasket } from '../../props/baskets';
import { createBookStack } from '../../props/books';
import { createCabinet, createWallShelf } from '../../props/cabinets';
import { createApple } from '../../props/fruit/appleAndPear';
import { createLemon, createOrange } from '../../props/fruit/citrus';
import { createLaptop, createPacket, createToteBag } from '../../props/household';
import { createKettle } from '../../props/kettles';
import { createPottedPlant } from '../../props/pottedPlants';
import { createRoom } from '../../props/room';
import { createTabletop, createTiling } from '../../props/surfaces';
import { createDomeLamp } from '../../props/tableLamps';
import { createTable } from '../../props/tables';
import { createMug } from '../../props/teaware';
import { createVessel } from '../../props/vessels';
import { createLevelCamera } from '../../scene/cameras';
import { defineScene } from '../../scene/defineScene';
import { createFabric, createGlaze, createMatte, createPaint, createStoneware } from '../../scene/materials';
import { createGroup, mirrorNodes, placeNode, repeatNode, repeatRadially, scaleNode } from '../../scene/nodes';
import { parsePoints3 } from '../../scene/points';
import { createBox, createLathe, createRods } from '../../scene/primitives';
import type { GroupNode, Scene, SceneNode } from '../../scene/types';
import { FURNITURE_OAK, FURNITURE_WALNUT, LINEN } from './materials';
import { createDaylitScene, createSunlitScene } from './roomScenes';

type CounterState = 'everything' | 'grouped' | 'essentials';

const STICKY_NOTES = [
  { x: -0.12, z: 1.2, angle: 8, color: '#f6d83c' },
  { x: 0.02, z: 1.27, angle: -6, color: '#f58aa5' },
  { x: 0.13, z: 1.14, angle: 12, color: '#7fd0c0' },
  { x: -0.02, z: 1.1, angle: -10, color: '#f6d83c' },
  { x: 0.24, z: 1.3, angle: 4, color: '#f58aa5' },
];

function createDeskScene(): Scene {
  const notes = STICKY_NOTES.map(({ x, z, angle, color }) =>
    createBox([0.075, 0.002, 0.075], createMatte(color), {
      position: [x, -0.002, z],
      rotation: [0, angle, 0],
    }),
  );
  const cables = `0.1,-0.06,0.72 0.02,-0.06,0.4 0.16,-0.05,0.2 0.3,-0.03,0.32;
    -0.42,-0.06,0.72 -0.36,-0.08,0.25 -0.27,-0.2,0.05 -0.2,-0.3,0.01 -0.12,-0.36,0.006 0.1,-0.42,0.006
      0.02,-0.2,0.006 0.2,-0.13,0.008 0.3,-0.1,0.05 0.37,-0.03,0.32;
    0.33,-0.5,0.735 0.36,-0.62,0.72 0.33,-0.6,0.35 0.22,-0.61,0.07 0.14,-0.62,0.012 0.05,-0.65,0.006 -0.12,-0.7,0.006`;
  const nodes = [
    createRoom('#e6e0d4'),
    placeNode(createTable([1.2, 0.56, 0.73], FURNITURE_OAK), [0, -0.33, 0]),
    placeNode(createLaptop(), [0, -0.36, 0.73], -6),
    placeNode(createDomeLamp(createPaint('#e9e2d2')), [-0.42, -0.22, 0.73], 0, 1.25),
    placeNode(createBookStack(['#d9d0bc', '#b9b4a2']), [0.4, -0.24, 0.73]),
    placeNode(createPottedPlant(createStoneware('#e2dccd')), [0.4, -0.24, 0.79], 0, 0.8),
    placeNode(createPacket([0.09, 0.05, 0.14], '#e0301c', '#f8d848'), [0.25, -0.47, 0.73], -15),
    placeNode(createMug(createStoneware('#ece4d2')), [-0.27, -0.48, 0.73], 180),
    createBox([0.16, 0.03, 0.085], createPaint('#f6f3ec'), { position: [0.335, 0, 0.29] }),
    repeatNode(
      createBox([0.035, 0.05, 0.04], createPaint('#1f1f20'), { position: [0.3, -0.02, 0.312] }),
      2,
      [0.07, 0, 0],
    ),
    createRods(cables, 0.0045, createPaint('#1f1f20')),
    ...notes,
  ];
  return createDaylitScene(nodes, createLevelCamera([0.1, -3.8, 1.1], [0, -0.3, 0.72], 1.85));
}

function createKitchenCounter(): GroupNode {
  const tiles = createTiling(
    ['#b5cbbb', '#aac3b2', '#bfd2c2'].map((color) => createPaint(color, 0.25)),
    [0.1, 0.1],
    [18, 14],
    { groutColor: '#ece8dc' },
  );
  return createGroup([
    createGroup([tiles], { position: [0, 0, 0.7], rotation: [90, 0, 0] }),
    placeNode(createTabletop(FURNITURE_OAK, [2, 0.58]), [0, -0.29, 0]),
    placeNode(createCabinet([1.6, 0.54, 0.86], [3, 4], createPaint('#e9e2d2')), [0, -0.28, -0.9]),
    placeNode(createWallShelf(0.94, FURNITURE_OAK), [0, 0, 0.54]),
    placeNode(createKettle(createGlaze('#f0e9da')), [-0.29, -0.24, 0]),
    placeNode(createMug(createGlaze('#35566b')), [-0.11, -0.36, 0]),
    placeNode(createPottedPlant(), [0.33, -0.11, 0.54], 0, 0.7),
    placeNode(repeatNode(createVessel('bowl', createStoneware('#ece4d2')), 3, [0, 0, 0.02]), [-0.33, -0.1, 0.54]),
  ]);
}

function createGroceries(state: CounterState): SceneNode[] {
  if (state === 'essentials') return [];
  const groceries = [
    createPacket([0.15, 0.055, 0.24], '#f0b82c', '#c8321c'),
    createPacket([0.1, 0.06, 0.18], '#2a62a8', '#f4eee0'),
    scaleNode(createVessel('bottle', createGlaze('#3f5a22')), 0.95),
    createPacket([0.085, 0.07, 0.12], '#d23a22', '#f4eee0'),
    scaleNode(createVessel('bottle', createGlaze('#7a2a14')), 0.68),
    createPacket([0.08, 0.05, 0.1], '#2f8a6a', '#f8d848'),
    createPacket([0.07, 0.05, 0.15], '#ee8aa0', '#5a2a3a'),
    createLemon(),
    createOrange(),
    createApple(),
  ];
  const scatteredPositions =
    '-110,-80,540 400,-140,0 -70,-90,0 170,-110,540 250,-330,0 -440,-420,0 130,-150,0 70,-450,0 45,-120,540 410,-440,0';
  const groupedPositions =
    '170,-110,10 300,-110,10 400,-120,10 150,-200,10 400,-215,10 240,-205,10 322,-195,10 160,-300,10 260,-300,10 350,-300,10';
  const positions = parsePoints3(state === 'grouped' ? groupedPositions : scatteredPositions, 'mm');
  const placedGroceries = groceries.map((item, index) =>
    placeNode(item, positions[index], state === 'grouped' ? 0 : 22 * Math.sin(index * 2 + 1)),
  );
  return state === 'grouped' ? [...placedGroceries, placeNode(createTray(), [0.265, -0.21, 0])] : placedGroceries;
}

function createTray(): GroupNode {
  const sides = createGroup([
    createBox([0.4, 0.01, 0.04], FURNITURE_WALNUT, { position: [0, 0.15, 0] }),
    createBox([0.01, 0.29, 0.04], FURNITURE_WALNUT, { position: [0.195, 0, 0] }),
  ]);
  return createGroup([createBox([0.39, 0.3, 0.01], FURNITURE_WALNUT), repeatRadially(sides, 2)]);
}

function createCounterScene(state: CounterState): Scene {
  return createDaylitScene(
    [createKitchenCounter(), ...createGroceries(state)],
    createLevelCamera([0, -3, 0.62], [0, -0.2, 0.35], 1.4),
  );
}

function createHallScene(): Scene {
  const hat = createLathe('180,0 150,6 95,12 86,22 80,75 55,96 0,100', createFabric('#dcbc7c', 0.5), {
    position: [0, -0.035, 1.52],
    rotation: [90, 0, 0],
  });
  const nodes = [
    createRoom('#e9e2d4', '#a98258'),
    repeatNode(
      createBox([0.115, 0.024, 1.55], createPaint('#8fa39a', 0.6), { position: [-1.5, 0, 0] }),
      26,
      [0.12, 0, 0],
    ),
    createBox([4, 0.05, 0.09], createPaint('#8fa39a', 0.6), { position: [0, 0, 1.52] }),
    repeatNode(createRods('-0.44,0,1.56 -0.44,-0.1,1.575', [0.009, 0.014], FURNITURE_OAK), 3, [0.44, 0, 0]),
    placeNode(createToteBag(LINEN), [-0.44, -0.065, 1.575]),
    hat,
    placeNode(createToteBag(createFabric('#f0481e', 0.4)), [0.44, -0.065, 1.575]),
    placeNode(createTable([1.2, 0.34, 0.45], FURNITURE_OAK), [0, -0.22, 0]),
    mirrorNodes([placeNode(createWickerBasket(0.17, 0.24), [0.22, -0.23, 0])]),
    placeNode(createBookStack(['#e6dcc6', '#c9a878', '#f0ebe0']), [-0.3, -0.22, 0.45]),
    placeNode(createVessel('bowl', createGlaze('#35566b')), [0.05, -0.24, 0.45]),
  ];
  return createSunlitScene(nodes, createLevelCamera([0, -4.5, 1.2], [0, -0.1, 0.92], 2.25), [0.1, 0, 0.95]);
}

export default [
  defineScene('home_02_desk', createDeskScene),
  defineScene('home_02_everything', () => createCounterScene('everything')),
  defineScene('home_02_grouped', () => createCounterScene('grouped')),
  defineScene('home_02_essentials', () => createCounterScene('essentials')),
  defineScene('home_02_hall', createHallScene),
];
