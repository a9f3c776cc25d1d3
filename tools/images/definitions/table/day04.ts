import { mapRange } from '../../mapRange';
import { createButter } from '../../props/food/blocks';
import { createPorkHeap } from '../../props/food/dishes';
import { createPancake } from '../../props/food/doughs';
import { createPakChoi } from '../../props/food/garnishes';
import { scatterPieces } from '../../props/food/scattering';
import { createBlueberry } from '../../props/food/smallFruit';
import { createPear } from '../../props/fruit';
import { createShallowLiquid } from '../../props/liquids';
import { createVessel } from '../../props/vessels';
import { defineScene } from '../../scene/defineScene';
import { OAK, WALNUT } from '../../scene/materialPresets';
import { createFabric } from '../../scene/materials';
import { createGroup, placeNode } from '../../scene/nodes';
import { getPolarPoint, parsePoints3 } from '../../scene/points';
import { createLathe } from '../../scene/primitives';
import type { Scene } from '../../scene/types';
import { createPlasterBackdrop } from '../../stillLife/backdrops';
import { createStillLifeScene } from '../../stillLife/stillLifeScene';
import { createTableScene, PORCELAIN, STONEWARE } from './tableScene';

const PANCAKE_POSITIONS = {
  flat: '0,56,6 -56,0,8 56,0,8 0,-54,11',
  stacked: '0,0,6 4,-2,19 -3,2,32 1,0,45',
};

function createPearScene(): Scene {
  const pear = createPear();
  return createStillLifeScene(
    [
      createPlasterBackdrop('#47586a', OAK, 0.24),
      createLathe('0,0 46,0 50,3 30,14 19,40 26,62 80,70 108,84 110,88 106,88 80,77 40,75 0,75', STONEWARE),
      placeNode(pear, [0.002, 0.035, 0.075], 0, 1.18),
      createGroup([createPear('#c9a844', '#b8602c')], { position: [-0.046, -0.022, 0.076], rotation: [0, -7, 0] }),
      createGroup([pear], { position: [0.006, -0.046, 0.107], rotation: [0, 84, 8], scale: 0.95 }),
    ],
    { target: [0.004, 0, 0.112], frameSize: 0.36, elevation: 13 },
  );
}

function createPancakeScene(positionText: string): Scene {
  const positions = parsePoints3(positionText, 'mm');
  const blueberry = createBlueberry();
  const topping = createGroup([
    placeNode(createButter(), [-0.006, 0.004, 0.017], 25),
    scatterPieces([blueberry], parsePoints3('19,-8,18.5 8,-20,18.5 22,8,18.5', 'mm'), 35),
  ]);
  return createTableScene(
    createFabric('#85989a'),
    [
      createVessel('flatPlate', PORCELAIN),
      ...positions.map((position, index) => placeNode(createPancake(index % 2), position, index * 100, [0.9, 0.9, 1])),
      placeNode(topping, positions[positions.length - 1]),
      scatterPieces([blueberry], parsePoints3('62,-62,11.5 74,-54,11.5 -66,-62,11.5 -68,62,11.5', 'mm'), 35),
    ],
    { frameSize: 0.315, elevation: 31, lightDirection: [-1, -0.15, 0.7] },
  );
}

function createPorkScene(): Scene {
  const pakChoi = createPakChoi();
  return createTableScene(
    WALNUT,
    [
      createVessel('flatPlate', PORCELAIN),
      createShallowLiquid(0.06, 0.0075, '#2e1204', '#7c4210'),
      ...mapRange(8, (index) =>
        placeNode(pakChoi, [...getPolarPoint(0.088, index * 45), 0.008], index * 45 + 28, 0.85),
      ),
      placeNode(createPorkHeap(12, 0.04), [0, 0, 0.007]),
    ],
    { frameSize: 0.27, elevation: 42, lightDirection: [-1, -0.1, 0.85] },
  );
}

export default [
  defineScene('table_04_pears', createPearScene),
  ...Object.entries(PANCAKE_POSITIONS).map(([name, positions]) =>
    defineScene(`table_04_${name}`, () => createPancakeScene(positions)),
  ),
  defineScene('table_04_pork', createPorkScene),
];
