import { createStreetDoor } from '../../props/street';
import { createPaving, createWall } from '../../props/surfaces';
import { createVessel } from '../../props/vessels';
import { createClearSky } from '../../scene/lightRigs';
import { createSun } from '../../scene/lights';
import { createGlaze, createPlaster } from '../../scene/materials';
import { placeNode, repeatNode } from '../../scene/nodes';
import { createBox } from '../../scene/primitives';
import type { Point3, Scene } from '../../scene/types';
import { defineCaseScene } from './defineCaseImage';

const STEP_COUNT = 11;
const STEP_OFFSET: Point3 = [0.29, 0, 0.25];

function createStairScene(): Scene {
  const whitewash = createPlaster('#f4ede0');
  const step = createBox([0.3, 0.62, 0.075], whitewash, { position: [-2.05, -0.31, 0.2] });
  return {
    nodes: [
      createWall(createPlaster('#dfa24e', 0.003), 0, [14, 5.45]),
      createBox([14, 0.2, 0.07], whitewash, { position: [0, 0.06, 5.45] }),
      createPaving('#bfb29d', [10, 12]),
      repeatNode(step, STEP_COUNT, STEP_OFFSET),
      createBox([1.25, 0.62, 0.075], whitewash, { position: [1.61, -0.31, 2.95] }),
      placeNode(createStreetDoor('#1f5c9e'), [1.62, 0, 3.02], 0, [0.74, 0.5, 0.78]),
      placeNode(createVessel('storageJar', createGlaze('#1f5c9e')), [1.35, -1, 0], 0, 1.45),
      createSun({ direction: [-0.8, -0.62, 1], strength: 2.1, angularSize: 0.4, color: '#fff0d8' }),
    ],
    sky: { ...createClearSky(0.26), backdrop: ['#7db4e2', '#2b74c4'] },
    camera: { position: [-2, -13, 1.7], target: [-2, 0, 1.7], focalLength: 68, shift: [0.305, 0.19] },
  };
}

export default [defineCaseScene('case_afternoon_stair', createStairScene)];
