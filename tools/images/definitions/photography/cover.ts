import { createRangefinder } from '../../props/rangefinder';
import { createWall } from '../../props/surfaces';
import { defineScene } from '../../scene/defineScene';
import { createIndoorSky } from '../../scene/lightRigs';
import { createSun } from '../../scene/lights';
import { createPlaster } from '../../scene/materials';
import { rotateNode } from '../../scene/nodes';
import { createBox } from '../../scene/primitives';
import type { Scene } from '../../scene/types';

function createCoverScene(): Scene {
  return {
    nodes: [
      createWall(createPlaster('#2f5478'), 0.22),
      createBox([0.19, 0.15, 0.4], createPlaster('#e0a545'), { position: [0, 0, -0.4] }),
      rotateNode(createRangefinder(), -22),
      createSun({ direction: [-1, -0.85, 0.6], strength: 1.4, angularSize: 2, color: '#ffecd0' }),
    ],
    sky: createIndoorSky(0.5),
    camera: { position: [0, -0.9, 0.19], target: [0, 0, 0.045], focalLength: 104 },
    sampleCount: 5,
  };
}

export default [defineScene('photography_cover', createCoverScene)];
