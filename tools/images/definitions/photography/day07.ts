import { createBicycle } from '../../props/bicycle';
import { createSpindleChair } from '../../props/chairs';
import { createPaintedSky } from '../../props/landscape';
import { createPottedGeranium } from '../../props/pottedPlants';
import { createClimber, createLampPost, createShutteredWindow, createStreetDoor } from '../../props/street';
import { createRoundTable } from '../../props/tables';
import { createMug } from '../../props/teaware';
import { defineScene } from '../../scene/defineScene';
import { createSurfaceGeometry } from '../../scene/geometry';
import { createFabric, createGlaze, createMatte, createPaint, createStone } from '../../scene/materials';
import { createGroup, createMesh, mirrorNodes, placeNode } from '../../scene/nodes';
import { sampleNoise } from '../../scene/noise';
import { parsePoints2 } from '../../scene/points';
import { createBox, createRods } from '../../scene/primitives';
import type { Camera, Color, GroupNode, Point2, Scene } from '../../scene/types';
import { createSunnyScene } from './outdoorScenes';
import { createStreet } from './settings';

function createHouseScene(): Scene {
  const nodes = [
    createStreet('#e3ad58'),
    placeNode(createStreetDoor('#2a5f86'), [-0.85, 0, 0]),
    ...parsePoints2('0.95,1.15 0.95,3.45 -0.85,3.45', 'm').map(([x, z]) =>
      placeNode(createShutteredWindow('#5d8570'), [x, 0, z]),
    ),
    createClimber('-1.72,-0.06,0 -1.68,-0.06,1.2 -1.75,-0.06,2.1 -1.55,-0.06,2.65 -1.05,-0.06,2.85 -0.5,-0.06,2.9', [
      '#c42a6c',
      '#ee6a9a',
    ]),
    placeNode(createPottedGeranium('#e02a24'), [0.2, -0.3, 0]),
    placeNode(createSpindleChair(createPaint('#efe8d8')), [1.25, -0.4, 0], -20),
    placeNode(createPottedGeranium('#fff4ec'), [0.8, -0.1, 1.15], 0, 0.5),
  ];
  return createSunnyScene(
    nodes,
    { position: [0, -10, 1.5], target: [0, 0, 1.5], focalLength: 68, shift: [0, 0.13] },
    [-0.8, -0.8, 0.8],
  );
}

function createCafeScene(camera: Camera): Scene {
  const chair = createSpindleChair(createPaint('#e9b23c'));
  const cup = createMug(createGlaze('#f2ede2'), '#4a2812');
  const nodes = [
    createStreet('#4f7f8c'),
    placeNode(createRoundTable(0.34, 0.72, createStone('#f0ebe0'), createPaint('#23292a')), [0, -0.6, 0]),
    placeNode(chair, [-0.58, -0.55, 0], 65),
    placeNode(chair, [0.58, -0.55, 0], -65),
    placeNode(cup, [-0.17, -0.66, 0.72], 180),
    placeNode(cup, [0.17, -0.68, 0.72]),
    placeNode(createPottedGeranium('#e02a24'), [0, -0.48, 0.72], 0, 0.42),
    placeNode(createStreetDoor('#b8452c'), [1.95, 0, 0]),
    placeNode(createShutteredWindow('#efe6d3'), [3.8, 0, 1.15]),
    createGroup([createBicycle('#efe6d3')], { position: [3.7, -0.4, 0], rotation: [-7, 0, 0] }),
    placeNode(createLampPost(), [1.5, -1.3, 0]),
  ];
  return createSunnyScene(nodes, camera, [-0.7, -0.8, 0.9]);
}

/** A sheet that hangs from the origin and billows towards the viewer. */
function createHangingSheet([width, height]: Point2, color: Color): GroupNode {
  const geometry = createSurfaceGeometry(
    (u, v) => [
      (u - 0.5) * width * (1 - 0.06 * v) + 0.16 * v * v,
      -0.35 * v * v +
        Math.sqrt(v) * (0.2 * sampleNoise(u * 3.5 * width - v, v * 0.9, height) + 0.03 * sampleNoise(u * 12, v * 2)),
      -v * height + 0.1 * v * sampleNoise(u * 2, height),
    ],
    [60, 40],
  );
  const peg = createBox([0.018, 0.025, 0.09], createMatte('#b98a52'), { position: [width / 2 - 0.04, 0, -0.045] });
  return createGroup([createMesh(geometry, { ...createFabric(color, 0.6), translucency: 0.15 }), mirrorNodes([peg])]);
}

function createLaundryScene(): Scene {
  const line = createGroup(
    [
      createRods('-5,0,0 5,0,0', 0.005, createMatte('#4a4038')),
      placeNode(createHangingSheet([1.2, 1.3], '#ffffff'), [-1.05, 0, 0]),
      placeNode(createHangingSheet([0.42, 0.62], '#ffffff'), [-0.12, 0, 0]),
      placeNode(createHangingSheet([0.58, 0.95], '#e04a2a'), [0.5, 0, 0]),
      placeNode(createHangingSheet([1.2, 1.24], '#ffffff'), [1.56, 0, 0]),
    ],
    { position: [0, 0, 2.9], rotation: [0, -3, 12] },
  );
  const sky = createPaintedSky(['#d5e6ee', '#6fabdf', '#3d86cf'], { cloudColor: '#e6eef4', extent: 0.9, seed: 4 });
  return createSunnyScene(
    [line, sky],
    { position: [0, -4.6, 0.5], target: [0, 0, 2.85], focalLength: 54 },
    [-1, -0.8, 0.6],
  );
}

export default [
  defineScene('photography_07_house', createHouseScene),
  defineScene('photography_07_street', () =>
    createCafeScene({ position: [-3.1, -3.1, 1.5], target: [0.55, -0.5, 1.05], focalLength: 44 }),
  ),
  defineScene('photography_07_table', () =>
    createCafeScene({ position: [0, -3.9, 1], target: [0, 0, 1], focalLength: 48 }),
  ),
  defineScene('photography_07_laundry', createLaundryScene),
];
