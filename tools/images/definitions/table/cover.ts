import { createDumplingPinwheel, createSoySauceDish } from '../../props/food/dishes';
import { createVessel } from '../../props/vessels';
import { defineScene } from '../../scene/defineScene';
import { createFabric } from '../../scene/materials';
import { placeNode } from '../../scene/nodes';
import type { Scene } from '../../scene/types';
import { CHOPSTICKS, createTableScene, INDIGO_GLAZE, PORCELAIN, TOP_VIEW } from './tableScene';

function createCoverScene(): Scene {
  return createTableScene(
    { ...createFabric('#d2a45a'), secondColor: '#b98a44' },
    [
      placeNode(createVessel('flatPlate', INDIGO_GLAZE), [-0.022, -0.012, 0], 0, 0.84),
      placeNode(createDumplingPinwheel(), [-0.022, -0.012, 0.005]),
      placeNode(createSoySauceDish(PORCELAIN), [0.048, 0.118, 0], 0, 0.85),
      placeNode(CHOPSTICKS, [0.112, -0.025, 0]),
    ],
    { ...TOP_VIEW, frameSize: 0.42, light: 'sun' },
  );
}

export default [defineScene('table_cover', createCoverScene)];
