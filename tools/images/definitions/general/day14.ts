import { createRowingBoat } from '../../props/boats';
import { createPaintedSky, createRidge, createStillWater } from '../../props/landscape';
import { createPottedGeranium } from '../../props/pottedPlants';
import { createJetty, createParasol } from '../../props/seaside';
import { createStreetDoor } from '../../props/street';
import { createPaving, createWall } from '../../props/surfaces';
import { createFrontalCamera } from '../../scene/cameras';
import { createGradient } from '../../scene/colors';
import { defineScene } from '../../scene/defineScene';
import { createSurfaceGeometry, paintGeometry } from '../../scene/geometry';
import { createClearSky } from '../../scene/lightRigs';
import { createSun } from '../../scene/lights';
import { createMatte, createPaint, createPlaster } from '../../scene/materials';
import { createGroup, createMesh, placeNode, repeatNode } from '../../scene/nodes';
import { sampleFractalNoise, sampleNoise } from '../../scene/noise';
import { createCylinder, createHoop } from '../../scene/primitives';
import type { Scene } from '../../scene/types';
import { getShoreColor, shadeWave } from './seashore';

function createParasolRowsScene(): Scene {
  const parasolRow = repeatNode(createParasol('#d9512e'), 4, [3.2, 0, 0]);
  const shore = createSurfaceGeometry((u, v) => [(u - 0.5) * 20, (v - 0.5) * 25, 0], [640, 800]);
  const getSeaColor = createGradient('#a9d6c4', '#4fb0b0', '#26869f', '#1c6488');
  const geometry = paintGeometry(shore, ([x, y]) => {
    const shoreDistance = y + 0.5 + x * 0.16 + 0.9 * sampleNoise(x * 0.25) + 0.22 * sampleNoise(x * 1.3, y * 1.3);
    const ripples = 0.46 - 0.75 * Math.sqrt(Math.abs(sampleFractalNoise(x * 0.8, shoreDistance * 1.6, 1.5)));
    const wave = ripples + 0.25 * sampleNoise(x * 0.15, shoreDistance * 0.7);
    return getShoreColor(x, shoreDistance, shadeWave(getSeaColor(shoreDistance / 14), 0.7 * wave));
  });
  return {
    nodes: [
      createMesh(geometry, { ...createMatte('#ffffff'), hasVertexColors: true }),
      placeNode(repeatNode(parasolRow, 2, [0, -3.7, 0]), [-7.4, -4.6, 0]),
      placeNode(createRowingBoat('#f4efe4'), [5.6, 7.6, 0.15], 35, 0.8),
      createSun({ direction: [-0.5, 0.3, 1], strength: 1.05 }),
    ],
    sky: createClearSky(0.45),
    camera: { position: [0, 0, 60], target: [0, 0, 0], orthographicSize: 24 },
  };
}

function createYellowDoorScene({ doorX, windowX, potXs }: { doorX: number; windowX: number; potXs: number[] }): Scene {
  const pot = createPottedGeranium('#f4efe4');
  const roundWindow = createGroup(
    [createCylinder(0.24, 0.01, createPaint('#1f2a30', 0.15)), createHoop(0.26, 0.04, createMatte('#f2ede2'))],
    { rotation: [90, 0, 0] },
  );
  return {
    nodes: [
      createPaving('#d6ccb8', [10, 10]),
      createWall(createPlaster('#5f8fb8', 0.004), 0, [10, 6]),
      placeNode(createStreetDoor('#e0a838'), [doorX, 0, 0]),
      ...potXs.map((x) => placeNode(pot, [x, -0.4, 0], 0, 1.2)),
      placeNode(roundWindow, [windowX, 0, 3.05]),
      createSun({ direction: [-0.2, -0.8, 1], strength: 1.35, angularSize: 3 }),
    ],
    sky: createClearSky(),
    camera: createFrontalCamera([-0.6, 4.2]),
  };
}

function createNightJettyScene(): Scene {
  return {
    nodes: [
      createStillWater('#9aa6b8', 0.006),
      createPaintedSky(['#f6c48c', '#b98a8c', '#48547c', '#1f2c50'], { extent: 0.35 }),
      placeNode(createRidge([700, 50], '#3a4060', '#6a6080', 5), [-230, 900, 0]),
      placeNode(createJetty(26), [0, -7, 0]),
      placeNode(createRowingBoat('#e9e2d2'), [3.3, 15, 0], 60),
    ],
    sky: { color: '#8e9cd0', strength: 0.5 },
    camera: { position: [0, -8, 2.6], target: [0, 20, 0.6], focalLength: 45 },
  };
}

export default [
  defineScene('general_14_parasols', createParasolRowsScene, { size: [1440, 1800] }),
  defineScene('general_14_offset_door', () => createYellowDoorScene({ doorX: -0.8, windowX: 1, potXs: [0.7, 1.3] })),
  defineScene('general_14_centred_door', () => createYellowDoorScene({ doorX: 0, windowX: 0, potXs: [-1.2, 1.2] })),
  defineScene('general_14_jetty', createNightJettyScene),
];
