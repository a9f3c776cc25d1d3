import { createPoppy, createPoppyBud } from '../../props/flowers/gardenFlowers';
import { createVessel } from '../../props/vessels';
import { defineScene } from '../../scene/defineScene';
import { LIMESTONE } from '../../scene/materialPresets';
import { createStoneware } from '../../scene/materials';
import type { Scene } from '../../scene/types';
import { createPlasterBackdrop } from '../../stillLife/backdrops';
import { createStillLifeScene } from '../../stillLife/stillLifeScene';

function createCoverScene(): Scene {
  return createStillLifeScene(
    [
      createPlasterBackdrop('#55694f', LIMESTONE, 0.17),
      createVessel('budVase', createStoneware('#efe7d6')),
      createPoppy({ path: '0,0,90 -4,0,150 -30,0,220 -42,0,305', facing: [-0.35, -1, 0.6] }, '#f2682a'),
      createPoppy({ path: '0,0,90 4,-3,145 26,-14,185 55,-20,220', facing: [0.25, -1, 0.65] }, '#fbd9b0'),
      createPoppyBud({ path: '0,3,90 2,4,150 14,14,240 30,16,312 48,16,342 72,14,344', facing: [0.4, 0, -1] }),
    ],
    { target: [0.005, 0, 0.195], frameSize: 0.54, elevation: 6, light: 'sun', lightDirection: [-1, -0.85, 0.55] },
  );
}

export default [defineScene('flowers_cover', createCoverScene)];
