import { createSailingBoat } from '../../props/boats';
import { createPaintedSky, createRidge, createStillWater } from '../../props/landscape';
import { createFilledTeacup, createTeapot } from '../../props/teaware';
import { createFramedCamera, createFrontalCamera } from '../../scene/cameras';
import { defineScene } from '../../scene/defineScene';
import { createClearSky, createWindowLight } from '../../scene/lightRigs';
import { createSun } from '../../scene/lights';
import { createGlaze, createWood } from '../../scene/materials';
import { placeNode } from '../../scene/nodes';
import type { Color, Scene } from '../../scene/types';
import { createBoardedBackdrop } from '../../stillLife/backdrops';
import { createSnowyCabinScene } from './snowyCabin';

function createWhiteTeaSetScene(lightColor: Color, skyColor: Color): Scene {
  const china = createGlaze('#ece9e2', '#e4e1da');
  const nodes = [
    createBoardedBackdrop('#b9b8b4', createWood('#bfae98')),
    placeNode(createTeapot(china), [0.03, 0.07, 0], 12, 1.15),
    placeNode(createFilledTeacup(china), [-0.095, -0.06, 0]),
    placeNode(createFilledTeacup(china), [0.03, -0.14, 0]),
  ];
  const light = createWindowLight({
    direction: [-1, -0.7, 0.5],
    target: [0, 0, 0.1],
    size: [0.6, 0.5],
    distance: 1.2,
    paneCounts: [1, 1],
    angularSize: 2,
    strength: 1.9,
    color: lightColor,
  });
  return {
    nodes: [...nodes, light],
    sky: { color: skyColor, strength: 0.42 },
    camera: createFramedCamera({ target: [0.005, 0, 0.11], frameSize: 0.5, elevation: 18 }),
  };
}

function createHarbourScene(): Scene {
  return {
    nodes: [
      createStillWater('#9fbccb', 0.006),
      createPaintedSky(['#cfe3e8', '#8fbcd8', '#5590c4'], { cloudColor: '#e6eff2', extent: 0.25 }),
      placeNode(createRidge([700, 75], '#5d88a6', '#a9c6d4', 2), [-110, 900, 0]),
      placeNode(createSailingBoat('#f1ece0', '#f26a1e'), [1.6, 0, 0], 14),
      placeNode(createSailingBoat('#f1ece0', '#7aa7c8'), [-3, 3, 0], 14),
      createSun({ direction: [-0.6, -1, 0.5], strength: 1.2 }),
    ],
    sky: createClearSky(),
    camera: createFrontalCamera([-5.5, 9.5], 2.5),
  };
}

export default [
  defineScene('general_04_cabin', createSnowyCabinScene),
  defineScene('general_04_warm', () => createWhiteTeaSetScene('#ffd39c', '#ffe4c8')),
  defineScene('general_04_cool', () => createWhiteTeaSetScene('#d4e8ff', '#b4d0f5')),
  defineScene('general_04_sails', createHarbourScene),
];
