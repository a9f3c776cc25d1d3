import { mapRange } from '../../mapRange';
import { createButter } from '../../props/food/blocks';
import { createPorkHeap } from '../../props/food/dishes';
import { createPancake } from '../../props/food/doughs';
import { createPakChoi } from '../../props/food/pakChoi';
import { scatterPieces } from '../../props/food/scattering';
import { createBlueberry } from '../../props/food/smallFruit';
import { createPear } from '../../props/fruit/appleAndPear';
import { createShallowLiquid } from '../../props/liquids';
import { createVessel } from '../../props/vessels';
import { createRandom } from '../../random';
import { defineScene } from '../../scene/defineScene';
import { OAK } from '../../scene/materialPresets';
import { createFabric } from '../../scene/materials';
import { createGroup, placeNode } from '../../scene/nodes';
import { getPolarPoint, parsePoints3 } from '../../scene/points';
import { createLathe } from '../../scene/primitives';
import type { Scene } from '../../scene/types';
import { createPlasterBackdrop } from '../../stillLife/backdrops';
import { createStillLifeScene } from '../../stillLife/stillLifeScene';
import { CHOPSTICKS, createTableScene, PORCELAIN, STONEWARE } from './tableScene';

const PANCAKE_POSITIONS = {
  flat: '0,56,6 -56,0,8 56,0,8 0,-54,11',
  stacked: '0,0,6 4,-2,19 -3,2,32 1,0,45',
};

function createPearStandScene(): Scene {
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
  const random = createRandom(2);
  const heads = mapRange(4, createPakChoi);
  // Each head points inwards, so that its leaves lie under the pork.
  const greens = mapRange(13, (index) => {
    const angle = (index * 360) / 13;
    return createGroup([heads[index % heads.length]], {
      position: [...getPolarPoint(random(0.098, 0.105), angle), 0.006],
      rotation: [0, 0, angle + 90 + random(-14, 2)],
      scale: [0.74, random(0.6, 0.68), 0.7],
    });
  });
  return createTableScene(
    createFabric('#b4ab98'),
    [
      createVessel('flatPlate', STONEWARE),
      createShallowLiquid(0.074, 0.0075, '#2e1204', '#6c3410'),
      ...greens,
      placeNode(createPorkHeap(14, 0.048, { maxTilt: 20 }), [0, 0, 0.012]),
      placeNode(CHOPSTICKS, [0.01, -0.165, 0], 96),
    ],
    {
      frameSize: 0.325,
      target: [0, -0.015, 0.02],
      elevation: 40,
      lightDirection: [-1, 0.25, 0.85],
      exposure: 0.15,
      sampleCount: 6,
    },
  );
}

export default [
  defineScene('table_04_pears', createPearStandScene),
  ...Object.entries(PANCAKE_POSITIONS).map(([name, positions]) =>
    defineScene(`table_04_${name}`, () => createPancakeScene(positions)),
  ),
  defineScene('table_04_pork', createPorkScene),
];
