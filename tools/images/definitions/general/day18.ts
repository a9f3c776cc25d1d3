import { createBookStack } from '../../props/books';
import { createArmchair } from '../../props/chairs';
import { createPavilion } from '../../props/chineseGarden';
import { createStillWater } from '../../props/landscape';
import { createBoulder } from '../../props/stones';
import { createRoundTable } from '../../props/tables';
import { createTree } from '../../props/trees';
import { createVessel } from '../../props/vessels';
import { createFrontalCamera } from '../../scene/cameras';
import { defineScene } from '../../scene/defineScene';
import { createIndoorSky, createWindowLight } from '../../scene/lightRigs';
import { createPointLight, createSun } from '../../scene/lights';
import { OAK } from '../../scene/materialPresets';
import { createFabric, createGlaze, createGlow } from '../../scene/materials';
import { createGroup, placeNode, scaleNode } from '../../scene/nodes';
import { createLathe } from '../../scene/primitives';
import { offsetPoint } from '../../scene/transforms';
import type { Color, Point3, Scene, SceneNode, Sky } from '../../scene/types';
import { createFloorBackdrop } from '../../stillLife/backdrops';

const LAMP_POSITION: Point3 = [0.58, 0.12, 0.52];
const LOW_SUN_HEIGHT = 0.16;

function createReadingCornerScene(light: SceneNode, sky: Sky, lampEmission = 0): Scene {
  const lamp = createGroup([
    scaleNode(createVessel('budVase', createGlaze('#35597a')), 1.9),
    createLathe('170,250 100,470', createGlow(lampEmission ? '#ffc878' : '#f3ead6', lampEmission)),
  ]);
  return {
    nodes: [
      createFloorBackdrop('#ddd6c8', '#b98c5c', 0.5),
      placeNode(createArmchair(createFabric('#b98a66', 0.4)), [-0.24, -0.1, 0], 18),
      placeNode(createRoundTable(0.23, LAMP_POSITION[2], OAK), [LAMP_POSITION[0], LAMP_POSITION[1], 0]),
      placeNode(lamp, LAMP_POSITION),
      placeNode(createBookStack(['#35597a', '#e0d2b0', '#7f8f62']), [0.42, -0.42, 0], -15, 1.15),
      light,
    ],
    sky,
    camera: { position: [0.08, -4.3, 1.15], target: [0.08, 0, 0.76], focalLength: 72 },
  };
}

function createSunlitCornerScene(height: number, color: Color, sky: Sky): Scene {
  const light = createWindowLight({
    direction: [-1, -0.85, height],
    target: [0, 0.2, 0.9],
    size: [1.2, 1.25],
    distance: 2.2,
    barWidth: 0.035,
    strength: 1.8,
    color,
  });
  return createReadingCornerScene(light, sky);
}

function createNightCornerScene(): Scene {
  const light = createPointLight({
    position: offsetPoint(LAMP_POSITION, [0, 0, 0.335]),
    strength: 0.75,
    color: '#ffb765',
  });
  return createReadingCornerScene(light, { color: '#c4b8c0', strength: 0.2, brightDirection: [1, -0.3, 0.3] }, 1.3);
}

function createFoggyPavilionScene(fogColor: Color): Scene {
  return {
    nodes: [
      createStillWater('#d5dedb', 0.003),
      placeNode(createPavilion(), [1.6, 0, 0]),
      placeNode(createBoulder([3.6, 2.6, 0.4], '#5a625c', 2), [0.4, 0.6, 0]),
      placeNode(createTree(['#5a6650', '#7c8662'], { leafCount: 2 }), [-2.2, 0.5, 0], 0, 1.2),
    ],
    sky: { color: fogColor, strength: 1 },
    haze: { color: fogColor, halfDistance: 85 },
    camera: createFrontalCamera([-6.6, 9], 1.6),
    sampleCount: 8,
  };
}

export default [
  defineScene('general_18_morning', () => createSunlitCornerScene(0.7, '#fff6e6', createIndoorSky(0.66))),
  defineScene('general_18_overcast', () =>
    createReadingCornerScene(
      createSun({ direction: [-1, -0.6, 0.5], strength: 1.15, angularSize: 35, color: '#c9e0ff' }),
      {
        color: '#b9d2f0',
        strength: 0.62,
      },
    ),
  ),
  defineScene('general_18_winter', () =>
    createSunlitCornerScene(LOW_SUN_HEIGHT, '#aec8e6', { color: '#bfe0ff', strength: 0.68 }),
  ),
  defineScene('general_18_sunset', () =>
    createSunlitCornerScene(LOW_SUN_HEIGHT, '#ffb45e', { color: '#f0d8c8', strength: 0.68 }),
  ),
  defineScene('general_18_night', createNightCornerScene),
  defineScene('general_18_pavilion', () => createFoggyPavilionScene('#ccd6d6')),
  defineScene('general_18_golden_pavilion', () => createFoggyPavilionScene('#f7cf9f')),
];
