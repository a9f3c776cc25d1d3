import { createArmchair } from '../../props/chairs';
import { createRoom } from '../../props/room';
import { createFloorLamp } from '../../props/roomLamps';
import { createLevelCamera } from '../../scene/cameras';
import { defineScene } from '../../scene/defineScene';
import { createGroup, placeNode } from '../../scene/nodes';
import type { Scene } from '../../scene/types';
import { createSeatCushion } from './furnishings';
import { LINEN, MOSS_WOOL } from './materials';
import { createSunlitScene } from './roomScenes';

function createCoverScene(): Scene {
  const nodes = [
    createRoom('#cf8560'),
    placeNode(createGroup([createArmchair(LINEN), createSeatCushion(MOSS_WOOL, 0)]), [-0.17, -0.7, 0], 20),
    placeNode(createFloorLamp(), [0.48, -0.32, 0], 0, 0.86),
  ];
  return createSunlitScene(nodes, createLevelCamera([0, -5.5, 1], [0.03, -0.5, 0.78], 2.6), [0.05, -0.35, 0.85]);
}

export default [defineScene('home_cover', createCoverScene)];
