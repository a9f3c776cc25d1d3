import { createPiercedWall } from '../../props/architecture';
import { createBicycle } from '../../props/bicycle';
import { createPaintedSky, createRidge, createStillWater } from '../../props/landscape';
import { createPaving, createWall } from '../../props/surfaces';
import { createTree } from '../../props/trees';
import { createFrontalCamera } from '../../scene/cameras';
import { defineScene } from '../../scene/defineScene';
import { createClearSky } from '../../scene/lightRigs';
import { createSun } from '../../scene/lights';
import { createMatte, createPaint, createPlaster } from '../../scene/materials';
import { createGroup, placeNode } from '../../scene/nodes';
import { createArchOutline } from '../../scene/outlines';
import { parsePoints2 } from '../../scene/points';
import { createBox, createFacetedLathe, createLathe, createSphere } from '../../scene/primitives';
import type { Scene } from '../../scene/types';
import { createStillLifeScene } from '../../stillLife/stillLifeScene';
import { createHumpedBridge } from './humpedBridge';

function createStoneBridgeScene(): Scene {
  const tree = createTree(['#7f9c48', '#c3c765']);
  return {
    nodes: [
      createStillWater('#c2d4c6', 0.002),
      createPaintedSky(['#f5e6c8', '#b4d0d6', '#9cc2d4', '#8eb8d0', '#82aecb'], { extent: 0.25 }),
      createHumpedBridge(),
      placeNode(tree, [-4.8, 6, 0.3], 0, 1.45),
      placeNode(createRidge([420, 25], '#a9bfb9', '#eee4c9', 4), [-30, 900, 0]),
      placeNode(createRidge([170, 19], '#86a39a', '#dcdcc4', 7), [62, 700, 0]),
      createSun({ direction: [-1, -0.65, 0.5], strength: 1.7, color: '#ffe9c8' }),
    ],
    sky: createClearSky(),
    camera: createFrontalCamera([-4.6, 6.4], 1.1),
    sampleCount: 6,
  };
}

function createNicheScene(isRounded: boolean): Scene {
  const opening = isRounded
    ? createArchOutline(0.36, 0.52)
    : parsePoints2('0.18,0 0.18,0.38 0,0.53 -0.18,0.38 -0.18,0', 'm');
  const blue = createPaint('#2c5080', 0.55);
  const ochre = createPaint('#dda032', 0.55);
  const vase = isRounded
    ? createLathe('0,0 36,1 72,45 78,95 50,155 22,195 22,240 18,240 16,200', blue)
    : createFacetedLathe('0,0 46,0 96,85 24,195 32,240 26,240 18,195', 4, blue, { smoothAngle: 5 });
  const ornament = isRounded
    ? createSphere(0.042, ochre, { position: [0, 0, 0.042] })
    : createBox([0.068, 0.068, 0.072], ochre, { bevelRadius: 0.0006 });
  const nodes = [
    createPiercedWall([3, 0.2, 2], [opening], createPlaster('#e9d9c0', 0.001)),
    createWall(createMatte('#e2a98a'), 0.2),
    placeNode(vase, [-0.045, 0.09, -0.005], 14),
    placeNode(ornament, [0.1, 0.055, -0.005], 35),
  ];
  return createStillLifeScene(nodes, {
    target: [0, 0.05, 0.24],
    frameSize: 0.72,
    elevation: 7,
    light: 'sun',
    lightDirection: [-0.45, -1, 0.45],
    exposure: -0.15,
    preset: 'even',
  });
}

function createBicycleWallScene(): Scene {
  return {
    nodes: [
      createPaving('#cfc4ae', [8, 10]),
      createWall(createPlaster('#e8b95a', 0.004), 0.36, [8, 5]),
      createGroup([createBicycle('#1f4a55')], { rotation: [-4, 0, 0] }),
      createSun({ direction: [-0.5, -1, 0.9], strength: 1.3, angularSize: 6 }),
    ],
    sky: createClearSky(),
    camera: createFrontalCamera([-0.55, 2.25], 1),
  };
}

export default [
  defineScene('general_06_bridge', createStoneBridgeScene),
  defineScene('general_06_angular', () => createNicheScene(false)),
  defineScene('general_06_rounded', () => createNicheScene(true)),
  defineScene('general_06_bicycle', createBicycleWallScene),
];
