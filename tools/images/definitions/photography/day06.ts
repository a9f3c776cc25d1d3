import { mapRange } from '../../mapRange';
import { createPagoda } from '../../props/chineseGarden';
import { createPear } from '../../props/fruit/appleAndPear';
import { createCelestialDisc, createPaintedSky, createRidge } from '../../props/landscape';
import { createDeckchair, createLighthouse } from '../../props/seaside';
import { createBoulder } from '../../props/stones';
import { mixColors } from '../../scene/colors';
import { defineScene } from '../../scene/defineScene';
import { createIndoorSky } from '../../scene/lightRigs';
import { createSun } from '../../scene/lights';
import { createWood } from '../../scene/materials';
import { placeNode } from '../../scene/nodes';
import type { Scene } from '../../scene/types';
import { createSunnyScene } from './outdoorScenes';
import { createBeach } from './settings';
import { createTableAgainstWall } from './tableProps';

const RIDGES = [
  { x: -8, y: 600, height: 22 },
  { x: 30, y: 900, height: 40 },
  { x: -50, y: 1300, height: 64 },
  { x: 70, y: 1800, height: 104 },
];

function createPagodaScene(): Scene {
  const mistColor = '#f0b080';
  const ridges = RIDGES.map(({ x, y, height }, index) => {
    const color = mixColors('#4a3440', mistColor, 0.05 + index * 0.23);
    return placeNode(
      createRidge([y * 0.26, height], color, mixColors(color, mistColor, index ? 0.7 : 0.1), index + 11),
      [x, y, 0],
    );
  });
  return {
    nodes: [
      createPaintedSky(['#f9c98a', '#f6b880', '#d9907c'], { extent: 0.12 }),
      createCelestialDisc([-22, 2600, 142], 56, '#ffdf9e'),
      ...ridges,
      placeNode(createPagoda(), [-7, 606, 12], 0, 2),
    ],
    sky: { color: '#a08088', strength: 0.2 },
    haze: { color: '#523a44', halfDistance: 200 },
    camera: { position: [0, 0, 6], target: [0, 600, 37], focalLength: 310 },
  };
}

/** The camera's distance grows with focalLength, which keeps the deckchair the same size in the frame. */
function createDeckchairScene(focalLength: number): Scene {
  const nodes = [
    createBeach(62),
    placeNode(createDeckchair('#1f5c96'), [-0.28, 0, 0], 32),
    placeNode(createBoulder([6, 4, 1.1], '#a09480'), [3.6, 60, 0]),
    placeNode(createLighthouse('#cf3a22'), [3, 60, 0.7], 0, 0.72),
  ];
  return createSunnyScene(nodes, { position: [0, -focalLength * 0.075, 0.95], target: [0, 0, 0.95], focalLength });
}

function createPearRowScene(): Scene {
  const pears = mapRange(5, (index) => placeNode(createPear(), [-0.025 + index * 0.062, index * 0.13, 0], index * 70));
  return {
    nodes: [
      createTableAgainstWall(createWood('#b58a5a'), '#3d5a66', 0.8),
      ...pears,
      createSun({ direction: [-1, -0.5, 0.6], strength: 1.4, angularSize: 4 }),
    ],
    sky: createIndoorSky(0.45),
    camera: { position: [0.012, -0.155, 0.095], target: [0.022, 0, 0.066], focalLength: 24 },
  };
}

export default [
  defineScene('photography_06_pagoda', createPagodaScene),
  defineScene('photography_06_near', () => createDeckchairScene(26)),
  defineScene('photography_06_middle', () => createDeckchairScene(52)),
  defineScene('photography_06_far', () => createDeckchairScene(125)),
  defineScene('photography_06_pears', createPearRowScene),
];
