import { createBicycle } from '../../props/bicycle';
import { createSpindleChair } from '../../props/chairs';
import { createApple } from '../../props/fruit/appleAndPear';
import { createRoom } from '../../props/room';
import { createTiling, createWall } from '../../props/surfaces';
import { createJug, createVessel } from '../../props/vessels';
import { defineScene } from '../../scene/defineScene';
import { createIndoorSky, createWindowLight } from '../../scene/lightRigs';
import { createPointLight } from '../../scene/lights';
import { createGlaze, createPlaster, createStone, createStoneware, createWood } from '../../scene/materials';
import { placeNode } from '../../scene/nodes';
import type { Scene } from '../../scene/types';
import { createLanternLane } from './lanternLane';
import { createHeapedBowl, createTableAgainstWall } from './tableProps';

function createSunbeamScene(): Scene {
  return {
    nodes: [
      createTableAgainstWall(createWood('#7c5334'), '#56605c', 0.6),
      createHeapedBowl(createApple(), createStoneware('#d9d0bc')),
      placeNode(createVessel('bottle', createGlaze('#5a7060')), [-0.12, 0.3, 0]),
      createWindowLight({
        direction: [-1, -0.3, 0.65],
        target: [0, -0.03, 0.07],
        size: [0.24, 0.42],
        paneCounts: [1, 1],
        distance: 1,
        strength: 2.2,
        color: '#ffe6c0',
      }),
    ],
    sky: createIndoorSky(0.09),
    camera: { position: [0, -1.1, 0.42], target: [0.02, 0, 0.14], focalLength: 72 },
  };
}

function createSunlitChairScene(exposure: number): Scene {
  return {
    nodes: [
      createRoom('#e2dbcd'),
      placeNode(createSpindleChair(createWood('#a9743f')), [0.05, -0.45, 0], -22),
      placeNode(createJug(createGlaze('#2f5f8a')), [0.04, -0.48, 0.46]),
      placeNode(createVessel('storageJar', createStone('#8a5a3c', 0.3)), [-0.62, -0.24, 0], 0, 0.85),
      createWindowLight({
        direction: [-1, -0.9, 0.55],
        target: [0.38, 0, 0.85],
        size: [0.68, 1.15],
        strength: 2.6,
        barWidth: 0.03,
        color: '#ffd9a2',
      }),
    ],
    sky: createIndoorSky(0.26),
    camera: { position: [0, -4.4, 1], target: [0, 0, 0.85], focalLength: 66 },
    exposure,
  };
}

function createNightLaneScene(): Scene {
  const wetStone = { ...createStone('#4a4a50'), roughness: 0.22, specular: 0.6 };
  return {
    nodes: [
      createLanternLane(1.5),
      placeNode(
        createTiling([wetStone], [0.8, 0.5], [6, 50], { groutColor: '#1c1c20', gap: 0.02, rowOffset: 0.5 }),
        [0, 8, 0],
      ),
      createWall(createPlaster('#f0ebe0'), 20, [8, 3]),
      placeNode(createBicycle('#23292a'), [1.35, 3.2, 0], 90),
      ...[2.2, 9.7].map((y) =>
        createPointLight({ position: [0, y, 3.3], strength: 1.3, color: '#ff8a48', radius: 0.15 }),
      ),
    ],
    sky: { color: '#4a68b0', strength: 0.22, backdrop: ['#2c4478', '#101c3c'] },
    camera: { position: [-0.2, -3.4, 1.5], target: [0, 8, 2.7], focalLength: 36 },
    sampleCount: 5,
  };
}

export default [
  defineScene('photography_09_sunbeam', createSunbeamScene),
  defineScene('photography_09_dark', () => createSunlitChairScene(-1.6)),
  defineScene('photography_09_middle', () => createSunlitChairScene(0.1)),
  defineScene('photography_09_bright', () => createSunlitChairScene(1.8)),
  defineScene('photography_09_night', createNightLaneScene),
];
