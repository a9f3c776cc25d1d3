import { createNarcissus, createStrapLeaf } from '../../props/flowers/bulbs';
import { createIkebanaDish, createSmallBottle } from '../../props/flowers/containers';
import { createPoppy, createSunflower } from '../../props/flowers/gardenFlowers';
import { createVessel } from '../../props/vessels';
import { defineScene } from '../../scene/defineScene';
import { OAK, WALNUT } from '../../scene/materialPresets';
import { createGlaze, createStoneware } from '../../scene/materials';
import { createGroup, placeNode } from '../../scene/nodes';
import type { GroupNode, Point3, Scene } from '../../scene/types';
import { createCurtainBackdrop, createShelfBackdrop, createTiledBackdrop } from '../../stillLife/backdrops';
import { createStillLifeScene } from '../../stillLife/stillLifeScene';

const NARCISSUS_PATHS = [
  '-8,5,25 -8,5,170 6,0,305',
  '4,0,25 14,-4,150 44,-10,258',
  '-16,-6,25 -24,-12,130 -22,-22,228',
  '10,-10,25 22,-20,110 48,-32,182',
];
const NARCISSUS_LEAF_BENDS = [-38, -20, -8, 10, 26, 62];

function createSunflowerBottle(height: number, facing: Point3): GroupNode {
  return createGroup([
    createSmallBottle(createGlaze('#35527c')),
    createSunflower({ path: `0,0,20 0,2,130 0,6,${height}`, facing }),
  ]);
}

function createSunflowerScene(): Scene {
  return createStillLifeScene(
    [
      createTiledBackdrop('#e9e4d6', OAK, 0.2),
      placeNode(createSunflowerBottle(245, [-0.05, -1, 0.2]), [-0.125, -0.04, 0]),
      placeNode(createSunflowerBottle(365, [-1, -0.22, 0.45]), [0.005, 0.04, 0]),
      placeNode(createSunflowerBottle(265, [0.25, 1, 0.15]), [0.125, -0.03, 0]),
    ],
    { target: [0, 0, 0.215], frameSize: 0.6, elevation: 7, lightDirection: [-1, -0.75, 0.55] },
  );
}

/** `turn` rotates each vase about its own axis. At 0 the flowers face each other. */
function createPoppyPairScene(turn: number): Scene {
  const vase = createVessel('budVase', createStoneware('#efe7d6'));
  const tallPoppy = createPoppy({ path: '0,0,90 -2,1,150 -12,8,230 4,-3,305', facing: [1, -0.7, 0.05] }, '#f2682a');
  const shortPoppy = createPoppy({ path: '0,0,70 2,1,120 10,7,180 -2,-2,235', facing: [-1, -0.7, 0.6] }, '#f9c846');
  return createStillLifeScene(
    [
      createShelfBackdrop('#6f8a86', WALNUT),
      placeNode(createGroup([vase, tallPoppy]), [-0.078, 0, 0], -turn),
      placeNode(createGroup([{ ...vase, scale: 0.8 }, shortPoppy]), [0.078, 0, 0], turn),
    ],
    { target: [0, 0, 0.18], frameSize: 0.48, elevation: 6, lightDirection: [-0.5, -1, 0.8], exposure: -0.15 },
  );
}

function createNarcissusScene(): Scene {
  return createStillLifeScene(
    [
      createCurtainBackdrop('#41536e', WALNUT, 0.22),
      placeNode(createIkebanaDish(createGlaze('#b4cbb8'), -0.04), [0.028, 0, 0], 0, 0.7),
      ...NARCISSUS_PATHS.map((path, index) => createNarcissus({ path, facing: [1, -0.6 - 0.1 * index, 0.12] })),
      ...NARCISSUS_LEAF_BENDS.map((bend, index) =>
        placeNode(createStrapLeaf(0.27 - Math.abs(bend) * 0.0014, 0.013, bend), [index * 0.008 - 0.022, 0.008, 0.02]),
      ),
    ],
    { target: [0.075, 0, 0.17], frameSize: 0.48, elevation: 10, lightDirection: [1, -0.6, 0.5] },
  );
}

export default [
  defineScene('flowers_05_sunflowers', createSunflowerScene),
  defineScene('flowers_05_towards', () => createPoppyPairScene(0)),
  defineScene('flowers_05_apart', () => createPoppyPairScene(110)),
  defineScene('flowers_05_narcissi', createNarcissusScene),
];
