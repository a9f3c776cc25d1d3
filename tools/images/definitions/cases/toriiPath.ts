import { createLeafCluster } from '../../props/leaves';
import { createTiling, createWall } from '../../props/surfaces';
import { createTorii } from '../../props/torii';
import { createSun } from '../../scene/lights';
import { createMatte, createStone } from '../../scene/materials';
import { createGroup, placeInstances, placeNode, repeatNode } from '../../scene/nodes';
import { parsePoints3 } from '../../scene/points';
import { createBox, createFacetedLathe, createPlane } from '../../scene/primitives';
import type { GroupNode, Scene } from '../../scene/types';
import { defineCaseScene } from './defineCaseImage';

const GATE_COUNT = 24;
const GATE_SPACING = 0.62;

function createStoneLantern(): GroupNode {
  const profile =
    '0,0 340,0 340,140 140,220 120,800 300,920 300,1000 190,1000 190,1300 440,1300 440,1350 90,1540 60,1580 110,1660 0,1790';
  return createGroup([
    createFacetedLathe(profile, 6, createStone('#d3cfc0'), { rotation: [0, 0, 30], smoothAngle: 10 }),
    createBox([0.12, 0.02, 0.18], createMatte('#2a2622'), { position: [0, -0.16, 1.06] }),
  ]);
}

function createPathScene(): Scene {
  const pathLength = GATE_COUNT * GATE_SPACING;
  const shrub = createLeafCluster(1.2, ['#3f6a2c', '#a6bd4a'], { leafCount: 2200, leafLength: 0.17 });
  return {
    nodes: [
      createPlane([80, 80], createStone('#55543f', 0.3), { position: [0, 0, -0.008] }),
      placeNode(
        createTiling(
          ['#b9b4a8', '#aaa69c', '#c4beb0'].map((color) => createStone(color)),
          [0.4, 0.7],
          [3, 32],
          { groutColor: '#3c3a30', gap: 0.02 },
        ),
        [0, 6, 0],
      ),
      repeatNode(createTorii(), GATE_COUNT, [0, GATE_SPACING, 0]),
      placeNode(createStoneLantern(), [0, pathLength + 2.2, 0]),
      placeInstances(shrub, parsePoints3('-1,19.5,0.8 1,19.8,0.9 0,20.5,2.4 -1.8,20,2.6 1.6,20,2.6', 'm'), 70),
      createWall(createMatte('#35502a'), 22, [14, 6]),
      createSun({ direction: [-1, -0.42, 0.6], strength: 2.2 }),
    ],
    sky: { color: '#f4f2ee', strength: 0.5 },
    camera: { position: [0.22, -1.2, 1.25], target: [0, 16, 1.25], focalLength: 42, shift: [0, -0.02] },
    sampleCount: 4,
  };
}

export default [defineCaseScene('case_torii_path', createPathScene)];
