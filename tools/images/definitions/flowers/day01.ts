import { createCalla, createTulip } from '../../props/flowers/bulbs';
import { createSmallBottle } from '../../props/flowers/containers';
import { createPoppy } from '../../props/flowers/gardenFlowers';
import { createVessel } from '../../props/vessels';
import { defineScene } from '../../scene/defineScene';
import { LIMESTONE, OAK } from '../../scene/materialPresets';
import { createGlass, createGlaze, createStoneware } from '../../scene/materials';
import { placeNode } from '../../scene/nodes';
import type { Scene } from '../../scene/types';
import { createShelfBackdrop, createTiledBackdrop } from '../../stillLife/backdrops';
import { createWallNiche } from '../../stillLife/indoorSettings';
import { createStillLifeScene } from '../../stillLife/stillLifeScene';

function createTulipScene(): Scene {
  return createStillLifeScene(
    [
      placeNode(createWallNiche(), [0.068, 0, 0]),
      createVessel('budVase', createGlaze('#35527c')),
      createTulip({ path: '0,0,60 0,0,140 12,0,230 48,-6,305 92,-14,345' }, '#e0402c', {
        leafFractions: [0.24, 0.3],
        leafAngle: -62,
      }),
    ],
    {
      target: [0.068, 0, 0.21],
      frameSize: 0.56,
      elevation: 7,
      light: 'sun',
      lightDirection: [-0.58, -1, 0.42],
      skyStrength: 0.5,
      exposure: -0.15,
    },
  );
}

function createPoppyScene(path: string): Scene {
  return createStillLifeScene(
    [
      createShelfBackdrop('#34496a', OAK),
      createSmallBottle(createStoneware('#efe7d6')),
      createPoppy({ path, facing: [-0.3, -1, 0.65] }, '#f7902c'),
    ],
    { target: [0, 0, 0.208], frameSize: 0.53, elevation: 6, lightDirection: [-1, -0.6, 0.55] },
  );
}

function createCallaScene(): Scene {
  return createStillLifeScene(
    [
      createTiledBackdrop('#b4765a', LIMESTONE, 0.16),
      createVessel('bottle', createGlass('#c4dcb8')),
      createCalla({ path: '16,0,14 6,0,150 -2,0,272 -20,-4,360 -56,-14,425', facing: [-0.6, -0.5, 0.8] }, 10),
    ],
    { target: [-0.03, 0, 0.27], frameSize: 0.66, elevation: 7, sampleCount: 5 },
  );
}

export default [
  defineScene('flowers_01_tulip', createTulipScene),
  defineScene('flowers_01_straight', () => createPoppyScene('0,0,60 0,0,200 0,0,350')),
  defineScene('flowers_01_curved', () =>
    createPoppyScene('2,0,60 -4,0,130 -32,0,185 -12,0,232 46,0,268 48,0,318 6,0,352'),
  ),
  defineScene('flowers_01_calla', createCallaScene),
];
