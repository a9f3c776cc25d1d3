import { mapRange } from '../../mapRange';
import { createKettle } from '../../props/kettles';
import { createLiquidSurface } from '../../props/liquids';
import { createPottedPlant } from '../../props/pottedPlants';
import { createVessel } from '../../props/vessels';
import { defineScene } from '../../scene/defineScene';
import { OAK } from '../../scene/materialPresets';
import { createFabric, createGlaze, createMatte, createPaint, createStoneware } from '../../scene/materials';
import { createGroup, placeNode, rotateNode, scaleNode } from '../../scene/nodes';
import { createLathe, createTube } from '../../scene/primitives';
import type { GroupNode, Scene } from '../../scene/types';
import { createPlasterBackdrop, createTiledBackdrop } from '../../stillLife/backdrops';
import { createPottingBench } from '../../stillLife/outdoorSettings';
import { createStillLifeScene } from '../../stillLife/stillLifeScene';

const HANDLE_PATHS = {
  ring: '35,0,63 47,0,73 57,0,73 64,0,63 60,0,51 49,0,48 35,0,55',
  loop: '39,0,76 58,0,80 77,0,71 83,0,48 75,0,24 57,0,14 36,0,14',
};

function createEnamelKettleScene(): Scene {
  return createStillLifeScene(
    [createTiledBackdrop('#ece7da', OAK), placeNode(createKettle(createPaint('#27476e', 0.2)), [0.022, 0, 0], 18)],
    {
      target: [0, 0, 0.125],
      frameSize: 0.4,
      elevation: 14,
      light: 'window',
      lightDirection: [-1, -0.7, 0.6],
      skyStrength: 0.5,
    },
  );
}

function createMugHandleScene(handlePath: string): Scene {
  const glaze = createGlaze('#d6a04a');
  const mug = createGroup([
    createVessel('mug', glaze),
    createTube(handlePath, [0.0052, 0.004, 0.004, 0.0052], glaze, { scale: [1, 1.6, 1], position: [0.001, 0, 0] }),
    createLiquidSurface(0.0375, 0.076, '#3a1d0e'),
  ]);
  const bench = scaleNode(createPottingBench(), 0.55);
  const seedling = placeNode(createPottedPlant(), [-0.074, 0.078, 0], 0, 0.45);
  return createStillLifeScene([bench, seedling, mug], {
    target: [0.017, 0, 0.052],
    frameSize: 0.215,
    elevation: 17,
    lightDirection: [-1, -0.8, 0.6],
  });
}

function createSideHandleTeapot(): GroupNode {
  const clay = { ...createGlaze('#96523a'), roughness: 0.42 };
  const handleProfile = '13,0 10,14 10,32 14,58 17,70 15,72 11,58 7,32 0,28';
  return createGroup([
    createLathe('0,0 32,0 38,2 53,18 56,36 49,56 37,66 36,70 33,68 0,66', clay),
    createLathe('33,68 32,71 20,76 6,78 4,81 8,87 5,92 0,92', clay),
    createTube('-46,0,34 -66,0,45 -82,0,64', [0.014, 0.009, 0.0065], clay),
    createTube('-80,0,61.6 -82.2,0,64.3', 0.0048, createMatte('#2c140c')),
    rotateNode(createLathe(handleProfile, clay, { position: [0, -0.046, 0.038], rotation: [68, 0, 0] }), 5),
  ]);
}

function createRibbedCup(): GroupNode {
  const ribs = mapRange(13, (index) => `${27 + index * 0.25 + (index % 2) * 1.1},${12 + index * 4.5}`).join(' ');
  return createGroup([
    createLathe(`0,0 19,0 21,1 21,7 ${ribs} 30.5,72 29,74 27.5,71 26,40 22,14 0,12`, createStoneware('#e9e3d0')),
    createLiquidSurface(0.0272, 0.058, '#a39a2c'),
  ]);
}

function createSideHandleScene(): Scene {
  return createStillLifeScene(
    [
      createPlasterBackdrop('#d8cfba', createFabric('#77866a'), 0.5),
      placeNode(createSideHandleTeapot(), [0.005, 0.055, 0], 42),
      placeNode(createRibbedCup(), [-0.045, -0.095, 0]),
    ],
    { target: [0.01, 0, 0.03], frameSize: 0.31, elevation: 36 },
  );
}

export default [
  defineScene('objects_02_kettle', createEnamelKettleScene),
  defineScene('objects_02_ring', () => createMugHandleScene(HANDLE_PATHS.ring)),
  defineScene('objects_02_loop', () => createMugHandleScene(HANDLE_PATHS.loop)),
  defineScene('objects_02_side_handle', createSideHandleScene),
];
