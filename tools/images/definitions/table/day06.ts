import { createCitrusHalf, createCitrusSlice } from '../../props/food/cutFruit';
import { createNoodleBowl } from '../../props/food/dishes';
import { createBreadSlice } from '../../props/food/doughs';
import { createFriedEgg } from '../../props/food/eggs';
import { createSlicedRings, SPRING_ONION_COLORS } from '../../props/food/garnishes';
import { createOrange } from '../../props/fruit/citrus';
import { createTabletop } from '../../props/surfaces';
import { createFilledTeacup, createTeapot } from '../../props/teaware';
import { createVessel } from '../../props/vessels';
import { createFramedCamera } from '../../scene/cameras';
import { defineScene } from '../../scene/defineScene';
import { createSpotLight } from '../../scene/lights';
import { LIMESTONE, OAK } from '../../scene/materialPresets';
import { createGroup, placeNode } from '../../scene/nodes';
import type { Point3, Scene } from '../../scene/types';
import { CELADON, CHOPSTICKS, createTableScene, STONEWARE } from './tableScene';

const LIGHT_DIRECTIONS: Record<string, Point3> = { front: [0, -1, 0.95], side: [-1, 0, 0.42], back: [-0.3, 1, 0.48] };

function createOrangeScene(light: 'sun' | 'soft'): Scene {
  return createTableScene(
    LIMESTONE,
    [
      placeNode(createOrange(), [0, 0.1, 0]),
      createGroup([createCitrusHalf('grapefruit')], { position: [-0.045, 0.005, 0.001], rotation: [8, -10, 0] }),
      createGroup([createCitrusHalf('orange')], { position: [0.045, -0.002, 0.001], rotation: [4, -14, 0] }),
      placeNode(createCitrusSlice('orange'), [-0.03, -0.088, 0]),
    ],
    {
      target: [0.008, 0.005, 0.02],
      frameSize: 0.3,
      elevation: 46,
      light,
      lightDirection: [-1, 0.65, 0.6],
      skyStrength: light === 'sun' ? 0.3 : 1.1,
      exposure: light === 'sun' ? 0 : -0.55,
    },
  );
}

function createToastScene(lightDirection: Point3): Scene {
  return createTableScene(
    OAK,
    [
      { ...createVessel('flatPlate', CELADON), scale: [0.78, 0.78, 1] },
      placeNode(createBreadSlice(1), [0, -0.008, 0.006], 20, [1.05, 1.1, 1.3]),
      placeNode(createFriedEgg(), [0, 0, 0.023], 20, 0.95),
      createSlicedRings(SPRING_ONION_COLORS, [-0.025, -0.008, 0.029], { count: 6, radius: 0.012 }),
    ],
    // A lower light puts less on the table, so exposure compensates.
    { frameSize: 0.26, elevation: 44, lightDirection, skyStrength: 0.28, exposure: 0.75 * (1 - lightDirection[2]) },
  );
}

function createSupperScene(): Scene {
  return {
    nodes: [
      createTabletop(OAK, [3, 2.4]),
      createNoodleBowl(STONEWARE),
      placeNode(CHOPSTICKS, [0.01, -0.135, 0], 92),
      placeNode(createFilledTeacup(CELADON), [0.115, 0.13, 0]),
      placeNode(createTeapot(CELADON), [-0.06, 0.23, 0], 160),
      createSpotLight({
        position: [-0.16, -0.06, 0.7],
        target: [0, 0.03, 0],
        coneAngle: 54,
        edgeBlend: 1,
        strength: 1.15,
        color: '#ffdfb4',
      }),
    ],
    sky: { color: '#aab8e6', strength: 0.13 },
    camera: createFramedCamera({ target: [0, 0.05, 0.04], frameSize: 0.5, elevation: 42 }),
  };
}

export default [
  defineScene('table_06_oranges', () => createOrangeScene('sun')),
  defineScene('table_06_oranges_soft', () => createOrangeScene('soft')),
  ...Object.entries(LIGHT_DIRECTIONS).map(([name, direction]) =>
    defineScene(`table_06_${name}`, () => createToastScene(direction)),
  ),
  defineScene('table_06_supper', createSupperScene),
];
