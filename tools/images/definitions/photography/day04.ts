import { createPlumBranch, type Twig } from '../../props/flowers/plumBranch';
import { createOrange } from '../../props/fruit/citrus';
import { createPottedGeranium } from '../../props/pottedPlants';
import { createLighthouse } from '../../props/seaside';
import { createBoulder } from '../../props/stones';
import { createClimber } from '../../props/street';
import { createPaving } from '../../props/surfaces';
import { createRoundTable } from '../../props/tables';
import { createMug } from '../../props/teaware';
import { createVessel } from '../../props/vessels';
import { defineScene } from '../../scene/defineScene';
import { createIndoorSky, createSoftLight } from '../../scene/lightRigs';
import { createGlaze, createMatte, createPaint, createPlaster, createStone, createWood } from '../../scene/materials';
import { placeNode } from '../../scene/nodes';
import { getPolarPoint, parsePoints2, parsePoints3 } from '../../scene/points';
import { createBox, createExtrusion } from '../../scene/primitives';
import type { Scene } from '../../scene/types';
import { createSunnyScene } from './outdoorScenes';
import { createSea, createStreet } from './settings';
import { createHeapedBowl } from './tableProps';

const PLUM_BOUGHS: Twig[] = [
  '10,0,0 -10,0,130 -70,-10,240 -160,-20,290 -230,-20,380 -370,-30,430',
  '-5,5,0 10,10,160 -20,20,300 30,20,420 0,20,560 50,20,700',
  '-10,-5,0 25,-10,120 90,-20,210 110,-30,310 180,-30,420',
].map((path) => ({ points: parsePoints3(path, 'mm'), radius: 0.008, bareFraction: 0.35 }));

const PLUM_SHOOTS: Twig[] = [
  '-70,-10,240 -90,-30,360 -140,-40,470 -150,-40,590',
  '-90,-30,360 -55,-50,430 -60,-60,500',
  '-140,-40,470 -200,-30,520 -220,-30,570',
  '-160,-20,290 -250,-40,280 -350,-50,310',
  '-230,-20,380 -235,0,470',
  '-40,-5,185 -120,-50,180 -190,-60,205',
  '30,20,420 100,30,490 130,30,610',
  '100,30,490 170,10,530',
  '0,20,560 -60,10,620 -75,10,690',
  '-20,20,300 40,-20,330 70,-40,400',
  '90,-20,210 150,-40,225 200,-50,280',
  '30,20,420 -15,-30,470 -35,-40,550',
  '-250,-40,280 -290,-50,345 -335,-50,375',
  '-230,-20,380 -285,-30,460 -320,-30,520',
  '110,-30,310 165,-20,325 205,-20,365',
  '-160,-20,290 -150,-50,350 -175,-60,425',
].map((path) => ({ points: parsePoints3(path, 'mm'), radius: 0.0034 }));

function createDoorwayScene(): Scene {
  const doorway = parsePoints2('-6,0 -0.62,0 -0.62,2.2 0.62,2.2 0.62,0 6,0 6,5 -6,5', 'm');
  const nodes = [
    createExtrusion(doorway, 0.25, createPlaster('#efe6d6', 0.0012)),
    createBox([1.4, 0.02, 2.4], createMatte('#14171a'), { position: [0, 0.3, 0] }),
    createBox([1.7, 0.3, 0.16], createWood('#6a4a30'), { position: [0, 0.11, 2.19] }),
    createPaving('#c9c0b0', [8, 8]),
    placeNode(createVessel('storageJar', createGlaze('#2f5f7a')), [0.06, -0.75, 0]),
    placeNode(createPlumBranch([...PLUM_BOUGHS, ...PLUM_SHOOTS], '#fbe6e0'), [0.06, -0.75, 0.36], 0, 2.2),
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
