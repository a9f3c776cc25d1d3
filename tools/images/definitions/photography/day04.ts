import { createOrange } from '../../props/fruit/citrus';
import { createPottedGeranium } from '../../props/pottedPlants';
import { createLighthouse } from '../../props/seaside';
import { createBoulder } from '../../props/stones';
import { createClimber } from '../../props/street';
import { createPaving } from '../../props/surfaces';
import { createRoundTable } from '../../props/tables';
import { createMug } from '../../props/teaware';
import { createTree } from '../../props/trees';
import { createVessel } from '../../props/vessels';
import { defineScene } from '../../scene/defineScene';
import { createIndoorSky, createSoftLight } from '../../scene/lightRigs';
import { createGlaze, createMatte, createPaint, createPlaster, createStone, createWood } from '../../scene/materials';
import { placeNode } from '../../scene/nodes';
import { getPolarPoint, parsePoints2 } from '../../scene/points';
import { createBox, createExtrusion } from '../../scene/primitives';
import type { Scene } from '../../scene/types';
import { createSunnyScene } from './outdoorScenes';
import { createSea, createStreet } from './settings';
import { createHeapedBowl } from './tableProps';

function createDoorwayScene(): Scene {
  const doorway = parsePoints2('-6,0 -0.62,0 -0.62,2.2 0.62,2.2 0.62,0 6,0 6,5 -6,5', 'm');
  const blossom = createTree(['#fffaf4', '#fad4d8'], { seed: 7, leafCount: 4, leafLength: 0.08 });
  const nodes = [
    createExtrusion(doorway, 0.25, createPlaster('#efe6d6', 0.0012)),
    createBox([1.4, 0.02, 2.4], createMatte('#14171a'), { position: [0, 0.3, 0] }),
    createBox([1.7, 0.1, 0.16], createWood('#6a4a30'), { position: [0, 0, 2.19] }),
    createPaving('#c9c0b0', [8, 8]),
    placeNode(createVessel('storageJar', createGlaze('#2f5f7a')), [-0.1, -0.75, 0]),
    placeNode(blossom, [-0.1, -0.75, 0.36], 20, [0.245, 0.245, 0.36]),
  ];
  return createSunnyScene(nodes, { position: [0, -6, 1.1], target: [0, 0, 1.15], focalLength: 72 }, [-1, -0.5, 0.8]);
}

/** The camera circles the geranium at a fixed distance, so only the background changes with cameraAngle. */
function createGeraniumScene(cameraAngle: number): Scene {
  const [x, y] = getPolarPoint(3, cameraAngle - 90);
  const nodes = [
    createStreet('#f0dfc0'),
    createClimber(
      '-1.3,-0.05,0 -1.2,-0.05,0.3 -1.5,-0.05,0.6 -0.85,-0.05,0.65 -0.5,-0.05,1.1 -1.1,-0.05,1.15 -1.8,-0.05,1.2 -1.5,-0.05,1.7 -0.8,-0.05,1.75',
      ['#e0405a', '#f08a96'],
    ),
    placeNode(createRoundTable(0.26, 0.62, createPaint('#2f6078')), [0, -1.8, 0]),
    placeNode(createPottedGeranium('#e02a24'), [0, -1.8, 0.62]),
  ];
  return createSunnyScene(
    nodes,
    { position: [x, y - 1.8, 1], target: [0, -1.8, 0.95], focalLength: 92 },
    [0.5, -1, 0.9],
  );
}

function createMergerScene(): Scene {
  const nodes = [
    placeNode(createSea(), [0, 0, -3]),
    createBox([3, 0.5, 1], createStone('#e6dac4', 0.4), { position: [0, -0.1, -1] }),
    createMug(createGlaze('#e9b23c')),
    placeNode(createBoulder([15, 6, 3.4], '#8c8272'), [3, 110, -3]),
    placeNode(createLighthouse('#cf3a22'), [0, 110, 0], 0, 1.25),
  ];
  return createSunnyScene(nodes, {
    position: [0, -0.8, 0.066],
    target: [0.008, 0, 0.085],
    focalLength: 105,
    fStop: 90,
  });
}

function createFruitCutoutScene(): Scene {
  return {
    nodes: [createHeapedBowl(createOrange(), createGlaze('#efe8d8')), createSoftLight()],
    sky: createIndoorSky(0.45),
    camera: { position: [0, -1, 0.24], target: [0, 0, 0.095], focalLength: 104 },
  };
}

export default [
  defineScene('photography_04_doorway', createDoorwayScene),
  defineScene('photography_04_busy', () => createGeraniumScene(32)),
  defineScene('photography_04_plain', () => createGeraniumScene(-32)),
  defineScene('photography_04_merger', createMergerScene),
  defineScene('photography_04_bowl', createFruitCutoutScene, { size: [900, 750], transparent: true }),
];
