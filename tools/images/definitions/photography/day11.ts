import { createPiercedWall } from '../../props/architecture';
import { createSailingBoat } from '../../props/boats';
import { createSpindleChair } from '../../props/chairs';
import { createTiledCoping } from '../../props/chineseGarden';
import { createRidge } from '../../props/landscape';
import { createRoom } from '../../props/room';
import { createBoulder } from '../../props/stones';
import { createPaving, createWall } from '../../props/surfaces';
import { createBamboo, createTree } from '../../props/trees';
import { defineScene } from '../../scene/defineScene';
import { createIndoorSky, createWindowLight } from '../../scene/lightRigs';
import { createMatte, createPaint, createPlaster, createStone } from '../../scene/materials';
import { createGroup, mirrorNodes, placeNode } from '../../scene/nodes';
import { createArchOutline, createPolygonOutline, createRectangleOutline } from '../../scene/outlines';
import { createBox, createHoop } from '../../scene/primitives';
import type { Scene } from '../../scene/types';
import { createSunnyScene } from './outdoorScenes';
import { createSea } from './settings';

function createMoonGateScene(): Scene {
  const opening = createPolygonOutline(72, 1.15, { centerHeight: 1.12 });
  const whitewash = createPlaster('#efebe2', 0.0012);
  const nodes = [
    placeNode(createPaving('#aeaca4', [9, 14], 0.45), [0, 1, 0]),
    createPiercedWall([12, 0.3, 2.9], [opening], whitewash),
    createHoop(1.17, 0.055, createStone('#6f7378'), {
      position: [0, 0.15, 1.12],
      rotation: [90, 0, 0],
      scale: [1, 1, 4.2],
    }),
    placeNode(createTiledCoping(8), [0, 0.15, 2.9]),
    createWall(whitewash, 6.5, [14, 3.6]),
    placeNode(createTree(['#d9587c', '#f8bcc8'], { seed: 7, leafCount: 12 }), [0.45, 4.2, 0], 60, 0.62),
    placeNode(createBoulder([0.36, 0.3, 0.62], '#8a8c8c', 2), [-0.6, 3.8, 0.25]),
    placeNode(createBoulder([1.5, 0.9, 0.12], '#66783a', 3), [0.1, 4.1, 0]),
    placeNode(createBamboo(6, 2), [-1.5, -1.6, 0]),
  ];
  return createSunnyScene(nodes, { position: [0, -7, 1.4], target: [0, 0, 1.5], focalLength: 56 }, [-1, -0.75, 0.8]);
}

function createTerraceScene(cameraY: number): Scene {
  const plaster = createPlaster('#dc9670', 0.0012);
  const nodes = [
    placeNode(createSea(), [0, 0, -3]),
    placeNode(createSailingBoat('#cf3a22', '#ffffff'), [1, 52, -3], 18, 1.35),
    placeNode(createRidge([700, 60], '#7f9fb5', '#b5ccd8', 3), [-330, 1400, -3]),
    createPiercedWall([10, 0.45, 5], [createArchOutline(1.6, 2.7)], plaster),
    placeNode(createPaving('#d9c8ac', [8, 7.2]), [0, -2.2, 0]),
    createBox([10, 0.25, 0.45], createPlaster('#f0e8d8'), { position: [0, 1.4, 0] }),
  ];
  return createSunnyScene(
    nodes,
    { position: [0, cameraY, 1.5], target: [0, 52, 1.2], focalLength: 56 },
    [-1, -0.4, 0.8],
  );
}

function createEnfiladeScene(): Scene {
  const opening = createRectangleOutline(1, [-0.1, 2.1]);
  const trim = createMatte('#ece6d8');
  const architrave = createGroup([
    mirrorNodes([createBox([0.09, 0.18, 2.09], trim, { position: [0.53, 0.06, 0] })]),
    createBox([1.15, 0.18, 0.09], trim, { position: [0, 0.06, 2.09] }),
  ]);
  const partitions = ['#3f5f60', '#c9a468'].map((color, index) =>
    createGroup([createPiercedWall([3.4, 0.12, 3.2], [opening], createPlaster(color)), architrave], {
      position: [0, index * 2.2 - 5.2, 0],
    }),
  );
  return {
    nodes: [
      createRoom('#f0e8d8'),
      ...partitions,
      placeNode(createSpindleChair(createPaint('#c8402a')), [0.05, -0.5, 0], -25),
      createWindowLight({
        direction: [-1, -0.7, 0.55],
        target: [0.15, -0.1, 0.9],
        size: [0.9, 1.6],
        distance: 3,
        strength: 2.2,
        barWidth: 0.04,
      }),
    ],
    sky: createIndoorSky(0.55, [-1, 0.3, 0.4]),
    camera: { position: [0.08, -8.6, 1.2], target: [0, 0, 1.05], focalLength: 50 },
    exposure: 0.65,
  };
}

export default [
  defineScene('photography_11_moon_gate', createMoonGateScene),
  defineScene('photography_11_open', () => createTerraceScene(0.6)),
  defineScene('photography_11_arch', () => createTerraceScene(-5.4)),
  defineScene('photography_11_doorways', createEnfiladeScene),
];
