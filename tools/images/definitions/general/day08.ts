import { createApple, createPear } from '../../props/fruit/appleAndPear';
import { createLemon } from '../../props/fruit/citrus';
import { createCelestialDisc, createRidge } from '../../props/landscape';
import { createJug, createVessel } from '../../props/vessels';
import { createFramedCamera } from '../../scene/cameras';
import { mixColors } from '../../scene/colors';
import { defineScene } from '../../scene/defineScene';
import { createIndoorSky, createWindowLight } from '../../scene/lightRigs';
import { createFabric, createGlaze, createPaint, createStoneware, createWood } from '../../scene/materials';
import { placeNode } from '../../scene/nodes';
import type { Color, Point3, Scene } from '../../scene/types';
import { createCurtainBackdrop, createPlasterBackdrop } from '../../stillLife/backdrops';
import { createStillLifeScene } from '../../stillLife/stillLifeScene';

function createLowKeyJugScene(): Scene {
  const target: Point3 = [0, 0, 0.13];
  return {
    nodes: [
      createPlasterBackdrop('#4a4838', createWood('#543824'), 0.4),
      placeNode(createVessel('bottle', createGlaze('#16261a')), [0.085, 0.1, 0], 0, 1.1),
      placeNode(createJug(createStoneware('#e9dfc8')), [-0.04, 0.02, 0], 10),
      placeNode(createLemon(), [-0.075, -0.11, 0], 20),
      placeNode(createApple('#6e1418', '#a8602c'), [0.075, -0.09, 0]),
      createWindowLight({
        direction: [-1, -0.22, 0.55],
        target: [0, -0.02, 0.1],
        size: [0.4, 0.4],
        distance: 0.9,
        paneCounts: [1, 1],
        angularSize: 12,
        strength: 1.9,
        color: '#ffeed2',
      }),
    ],
    sky: createIndoorSky(0.26),
    camera: createFramedCamera({ target, frameSize: 0.48, elevation: 12 }),
  };
}

function createJarAndPearScene(wallColor: Color, tableColor: Color, vesselColor: Color): Scene {
  const pear = createPear('#d6b648', '#bd8430');
  const nodes = [
    createCurtainBackdrop(wallColor, createFabric(tableColor)),
    placeNode(createVessel('moonJar', createPaint(vesselColor, 0.3)), [0.045, 0.11, 0]),
    placeNode(pear, [-0.085, -0.06, 0]),
    placeNode(pear, [-0.005, -0.11, 0], 140, 0.88),
  ];
  return createStillLifeScene(nodes, { target: [0, 0, 0.125], frameSize: 0.46, skyStrength: 0.58, preset: 'even' });
}

function createMistyHillsScene(): Scene {
  const ridges = ['#1f3038', '#4a626c', '#82979e', '#b4c1c2'].map((color, index) => {
    const mistColor = mixColors(color, '#ece9dd', index === 0 ? 0.05 : 0.6);
    const ridge = createRidge([170, 22], color, mistColor, index * 3 + 2);
    return placeNode(ridge, [index % 2 ? 17 : -16, index, index * 11 - 1]);
  });
  return {
    nodes: [...ridges, createCelestialDisc([-13, 20, 62], 3, '#fffaf0')],
    sky: { color: '#dcdcd2', strength: 1 },
    camera: { position: [0, -100, 38], target: [0, 0, 38], orthographicSize: 76 },
  };
}

export default [
  defineScene('general_08_jug', createLowKeyJugScene),
  defineScene('general_08_pale', () => createJarAndPearScene('#f6f1e6', '#f4efe4', '#eeeae0')),
  defineScene('general_08_dark', () => createJarAndPearScene('#3a3a3c', '#3a3735', '#2c2c2e')),
  defineScene('general_08_hills', createMistyHillsScene),
];
