import { mapRange } from '../../mapRange';
import { createSpoon } from '../../props/cutlery';
import { createNoodleBowl, createSoySauceDish } from '../../props/food/dishes';
import { createNigiri } from '../../props/food/rice';
import { getSprinklePositions, scatterPieces } from '../../props/food/scattering';
import { createShallowLiquid } from '../../props/liquids';
import { createRectangularDish } from '../../props/tableware';
import { createVessel } from '../../props/vessels';
import { mixColors } from '../../scene/colors';
import { defineScene } from '../../scene/defineScene';
import { deformGeometry } from '../../scene/geometry';
import { ASH } from '../../scene/materialPresets';
import { createFabric, createPaint, createStone } from '../../scene/materials';
import { createGroup, placeNode } from '../../scene/nodes';
import { sampleNoiseAt } from '../../scene/noise';
import { parsePoints3 } from '../../scene/points';
import { createSphere } from '../../scene/primitives';
import type { GroupNode, Material, Scene } from '../../scene/types';
import { BLACK_GLAZE, CHOPSTICKS, createTableScene, INDIGO_GLAZE, PORCELAIN, STONEWARE } from './tableScene';

function createNoodleScene(): Scene {
  return createTableScene(
    createFabric('#3a4c64'),
    [createNoodleBowl(STONEWARE), placeNode(CHOPSTICKS, [0.03, -0.1, 0], 102)],
    {
      target: [0, -0.012, 0.05],
      frameSize: 0.31,
      elevation: 52,
    },
  );
}

function createOsmanthus(count: number, radius: number, height: number): GroupNode {
  const petals = ['#eaa61c', '#d98a14'].map((color) =>
    createSphere(0.0009, createPaint(color), { scale: [1.5, 1, 0.4] }),
  );
  return scatterPieces(petals, getSprinklePositions(count, radius, [0, 0, height]), 20, count);
}

function createTangyuan(seed: number): GroupNode {
  const ball = createSphere(0.017, { color: '#fbf1dc', roughness: 0.18, subsurfaceRadius: 0.003, emission: 0.04 });
  const geometry = deformGeometry(ball.geometry, ([x, y, z]) => {
    const radiusScale = 1 + 0.13 * sampleNoiseAt([x + seed, y, 0], 0.019);
    return [x * radiusScale, y * radiusScale, z * 0.8];
  });
  return createGroup([{ ...ball, geometry }, createOsmanthus(2 + seed, 0.007, 0.0127)]);
}

function createTangyuanScene(glaze: Material): Scene {
  const gojiBerry = createSphere(0.003, createStone('#cc3414', 0.02), { scale: [2.1, 1, 0.8] });
  return createTableScene(
    createFabric('#ab8668'),
    [
      createVessel('bowl', glaze),
      createShallowLiquid(
        0.0668,
        0.05,
        mixColors(glaze.color, '#c98c30', 0.3),
        mixColors(glaze.color, '#c98c30', 0.12),
      ),
      scatterPieces(
        mapRange(7, createTangyuan),
        parsePoints3('-4,2,55 33,12,52 8,40,51 -30,28,53 -40,-10,52 -12,-33,53 26,-24,51', 'mm'),
        14,
      ),
      createOsmanthus(190, 0.062, 0.0497),
      scatterPieces([gojiBerry], parsePoints3('52,-13,50 -37,-38,50 37,40,50 12,-52,50', 'mm'), 10),
      placeNode(createSpoon('soup', PORCELAIN), [0.008, -0.098, 0], 100, 0.9),
    ],
    { target: [0, -0.018, 0.035], frameSize: 0.245, elevation: 56, sampleCount: 5 },
  );
}

function createNigiriScene(): Scene {
  const nigiri = createNigiri();
  const platter = createGroup([
    createRectangularDish([0.27, 0.11], INDIGO_GLAZE),
    ...mapRange(4, (index) => placeNode(nigiri, [(index - 1.5) * 0.05, 0, 0.006], 112 + (index % 2) * 4)),
  ]);
  return createTableScene(
    ASH,
    [placeNode(platter, [-0.004, 0.02, 0], 52), placeNode(createSoySauceDish(PORCELAIN), [0.068, -0.088, 0])],
    {
      frameSize: 0.35,
      elevation: 48,
    },
  );
}

export default [
  defineScene('table_02_noodles', createNoodleScene),
  defineScene('table_02_pale', () => createTangyuanScene(PORCELAIN)),
  defineScene('table_02_dark', () => createTangyuanScene(BLACK_GLAZE)),
  defineScene('table_02_nigiri', createNigiriScene),
];
