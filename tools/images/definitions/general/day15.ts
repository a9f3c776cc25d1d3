import { createSpindleChair } from '../../props/chairs';
import { createRoundTable } from '../../props/tables';
import { createMug } from '../../props/teaware';
import { createJug, createVessel } from '../../props/vessels';
import { defineScene } from '../../scene/defineScene';
import { createIndoorSky, createSoftLight, createWindowLight } from '../../scene/lightRigs';
import { OAK, WALNUT } from '../../scene/materialPresets';
import { createGlaze, createMatte, createPaint } from '../../scene/materials';
import { placeNode } from '../../scene/nodes';
import { createBox } from '../../scene/primitives';
import type { GroupNode, Scene, SceneNode } from '../../scene/types';
import { createFloorBackdrop, createPlasterBackdrop } from '../../stillLife/backdrops';
import { createStillLifeScene } from '../../stillLife/stillLifeScene';

const VIVID_COLORS = {
  wall: '#f0cf7a',
  table: '#d98a4c',
  bottle: '#1f5cb8',
  jug: '#f6ecd0',
  tin: '#dd4426',
  vase: '#1f9470',
  bowl: '#f2b01e',
};

const MUTED_COLORS = {
  wall: '#d9d0bb',
  table: '#b8a591',
  bottle: '#6b7a8c',
  jug: '#ebe6da',
  tin: '#ab8474',
  vase: '#879688',
  bowl: '#c9b78e',
};

function createBottleGroupScene({ wall, table, bottle, jug, tin, vase, bowl }: typeof VIVID_COLORS): Scene {
  const nodes = [
    createPlasterBackdrop(wall, createMatte(table), 0.24),
    placeNode(createVessel('bottle', createPaint(bottle, 0.7)), [-0.012, 0.09, 0]),
    placeNode(createJug(createPaint(jug, 0.7)), [0.085, 0.035, 0], 20),
    createBox([0.075, 0.06, 0.135], createPaint(tin, 0.7), { position: [-0.1, 0.04, 0], rotation: [0, 0, -20] }),
    placeNode(createVessel('budVase', createPaint(vase, 0.7)), [-0.048, -0.055, 0], 0, 0.88),
    placeNode(createVessel('bowl', createPaint(bowl, 0.7)), [0.06, -0.1, 0], 0, 0.66),
  ];
  return createStillLifeScene(nodes, { target: [0.01, 0, 0.13], frameSize: 0.48, skyStrength: 0.5 });
}

function createAfternoonSun(): GroupNode {
  return createWindowLight({
    direction: [-1, -0.7, 0.45],
    target: [0.1, 0, 0.8],
    size: [1.7, 1.5],
    distance: 2.6,
    barWidth: 0.04,
    strength: 1.7,
    color: '#ffe0b0',
  });
}

function createTableForTwoScene(light: SceneNode): Scene {
  const chair = createSpindleChair(OAK);
  return {
    nodes: [
      createFloorBackdrop('#b4bfb4', '#8f6c4c', 0.7),
      createRoundTable(0.4, 0.72, createPaint('#efe8da'), WALNUT),
      placeNode(chair, [-0.5, 0.02, 0], 90),
      placeNode(chair, [0.88, -0.15, 0], -25),
      placeNode(createMug(createGlaze('#2f5590')), [-0.2, -0.05, 0.72], 180, 1.15),
      placeNode(createMug(createGlaze('#d9482a')), [0.22, -0.12, 0.72], 0, 1.15),
      light,
    ],
    sky: createIndoorSky(0.72),
    camera: { position: [0.2, -5, 2], target: [0.2, 0, 0.78], focalLength: 68 },
  };
}

export default [
  defineScene('general_15_muted', () => createBottleGroupScene(MUTED_COLORS)),
  defineScene('general_15_vivid', () => createBottleGroupScene(VIVID_COLORS)),
  defineScene('general_15_two_chairs', () => createTableForTwoScene(createAfternoonSun())),
  defineScene('general_15_soft_chairs', () => createTableForTwoScene(createSoftLight([-1, -0.7, 0.45], 0.8))),
];
