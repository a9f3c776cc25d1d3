import { mapRange } from '../../mapRange';
import { createSailingBoat } from '../../props/boats';
import { createPaintedSky, createRidge } from '../../props/landscape';
import { createLeafCluster } from '../../props/leaves';
import { createJetty } from '../../props/seaside';
import { createPaving, createWall } from '../../props/surfaces';
import { createTorii } from '../../props/torii';
import { createCypress } from '../../props/trees';
import { createRandom } from '../../random';
import { defineScene } from '../../scene/defineScene';
import { createMatte, createStone } from '../../scene/materials';
import { createGroup, placeNode, repeatNode, rotateNode, scaleNode } from '../../scene/nodes';
import { parsePoints2 } from '../../scene/points';
import { createPlane, createSphere } from '../../scene/primitives';
import type { Camera, Scene } from '../../scene/types';
import { createMorningScene, createSunnyScene } from './outdoorScenes';
import { createLake, MORNING_LAKE } from './settings';

const CYPRESSES = [
  { x: 0, scale: 1 },
  { x: -1.7, scale: 0.72 },
  { x: 1.5, scale: 0.6 },
];

function createGateScene(): Scene {
  const shrub = createLeafCluster(1.5, ['#4f7a2c', '#b5c850'], { leafCount: 2200, leafLength: 0.2 });
  const hedgeShrub = createLeafCluster(1, ['#2f5424', '#8aa840'], { leafCount: 3600, leafLength: 0.13 });
  const hedge = createGroup(
    mapRange(24, (index) => placeNode(hedgeShrub, [0, 6 + Math.floor(index / 6), 0.4 + (index % 6)], index * 70)),
  );
  const nodes = [
    createPlane([80, 80], createStone('#4c5a2c', 0.3), { position: [0, 0, -0.02] }),
    placeNode(createPaving('#c5bdb0', [4, 22], 0.5), [-0.12, 7, 0]),
    repeatNode(scaleNode(createTorii(), 1.12), 17, [0, 0.8, 0]),
    ...parsePoints2('-1,0.8 1,0.9 0,2.6 -2.5,2 2.5,2', 'm').map(([x, z]) => placeNode(shrub, [x, 18.5, z], x * 70)),
    ...[-3.3, 3.3].map((x) => placeNode(hedge, [x, 0, 0])),
    createWall(createMatte('#5f7a34'), 20, [24, 5]),
  ];
  const camera: Camera = { position: [0, -1.4, 1.3], target: [0, 12, 1.35], focalLength: 34 };
  return { ...createSunnyScene(nodes, camera, [-1, -0.55, 0.9]), sky: { color: '#f4f0e6', strength: 0.95 } };
}

/** angle is between the jetty and the line of sight. The far end of the jetty stays fixed in the frame. */
function createJettyScene(angle: number): Scene {
  const jetty = rotateNode(placeNode(createJetty(20), [0, -20, 0]), -angle);
  const boat = placeNode(createSailingBoat('#27485c', '#d8502c'), [angle / 36, 4.6, 0], 10);
  const camera: Camera = { position: [0, -19, 3.2], target: [0, 0, 0.2], focalLength: 42 };
  return createMorningScene([createLake(MORNING_LAKE), jetty, boat], camera);
}

function createLavenderScene(): Scene {
  const random = createRandom(5);
  const bush = createGroup([
    createSphere(0.36, createMatte('#4a4668')),
    createLeafCluster(0.48, ['#6c54b0', '#b79ae6'], { leafCount: 2600, leafLength: 0.075, widthRatio: 0.3 }),
  ]);
  const row = createGroup(
    mapRange(64, (index) =>
      placeNode(bush, [random(-0.04, 0.04), index * 0.55, 0.08], random(0, 360), random(0.9, 1.08)),
    ),
  );
  const nodes = [
    createPlane([4000, 4000], createStone('#bd9a6c', 2)),
    repeatNode(placeNode(row, [-16.8, 0, 0]), 22, [1.6, 0, 0]),
    ...CYPRESSES.map(({ x, scale }) => placeNode(createCypress(), [x, 38, 0], 0, [scale * 1.3, scale * 1.3, scale])),
    placeNode(createRidge([2400, 90], '#9aa5c5', '#dcd2d0', 4), [200, 1500, 0]),
    createPaintedSky(['#fbe2c0', '#c9d8e6', '#86b0dc'], { cloudColor: '#fff0e0' }),
  ];
  return createSunnyScene(
    nodes,
    { position: [0, -1, 1.9], target: [0, 38, -2.6], focalLength: 38, fStop: 2, focusPoint: [0, 25, 0] },
    [-0.6, -1, 0.6],
  );
}

export default [
  defineScene('photography_10_gates', createGateScene),
  defineScene('photography_10_across', () => createJettyScene(90)),
  defineScene('photography_10_diagonal', () => createJettyScene(24)),
  defineScene('photography_10_along', () => createJettyScene(0)),
  defineScene('photography_10_lavender', createLavenderScene),
];
