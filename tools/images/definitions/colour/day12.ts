import { type FilledShape, fillPath } from '../../illustration/filledShape';
import { formatOklch } from '../../illustration/oklch';
import { definePlate } from '../../illustration/plates/definePlate';
import { createBands } from '../../illustration/plates/motifs';
import { createSilkLantern, createTiledCoping } from '../../props/chineseGarden';
import { createLemon } from '../../props/fruit/citrus';
import { createPaving, createWall } from '../../props/surfaces';
import { createBamboo } from '../../props/trees';
import { createJug, createVessel } from '../../props/vessels';
import { createFramedCamera } from '../../scene/cameras';
import { defineScene } from '../../scene/defineScene';
import { createPointLight, createSun } from '../../scene/lights';
import { createFabric, createGlaze, createMatte, createPaint, createPlaster } from '../../scene/materials';
import { placeNode } from '../../scene/nodes';
import { createRods } from '../../scene/primitives';
import type { Color, Scene, SceneNode, Sky } from '../../scene/types';
import { createPaintedBackdrop } from '../../stillLife/backdrops';

function createWhiteJugScene(light: SceneNode, sky: Sky): Scene {
  const whiteGlaze = createPaint('#f1efea', 0.35);
  return {
    nodes: [
      createPaintedBackdrop('#e6e4df', createFabric('#ebe9e4'), 0.17),
      placeNode(createJug(whiteGlaze), [-0.055, 0.03, 0]),
      placeNode(createVessel('teacup', createGlaze('#4f7fb8')), [0.085, -0.04, 0]),
      placeNode(createLemon(), [-0.02, -0.11, 0], -20),
      light,
    ],
    sky,
    camera: createFramedCamera({ target: [0.01, 0, 0.095], frameSize: 0.44, elevation: 14 }),
  };
}

function createLamplitJugScene(bulbColor: Color, ambientColor: Color): Scene {
  const lamp = createPointLight({ position: [0.3, -0.2, 0.36], strength: 0.3, color: bulbColor, radius: 0.05 });
  return createWhiteJugScene(lamp, { color: ambientColor, strength: 0.08 });
}

function createLanternWallScene(): Scene {
  const nodes = [
    createWall(createPlaster('#eceae4'), 0, [8, 2.5]),
    placeNode(createTiledCoping(8), [0, 0.05, 2.5]),
    createPaving('#9a9a98', [8, 6]),
    createRods('0.3,0,2.1 0.3,-0.42,2.1', 0.012, createMatte('#2a2220')),
    placeNode(createSilkLantern('#f08a34', 1.6), [0.3, -0.4, 2.1]),
    createPointLight({ position: [0.3, -0.42, 1.42], strength: 0.26, color: '#ffa850', radius: 0.1 }),
    placeNode(createBamboo(4), [-1, -0.5, 0], 0, 0.8),
  ];
  return {
    nodes,
    sky: { color: '#6f92ee', strength: 0.5, backdrop: ['#40589a', '#1c2c5c'] },
    camera: createFramedCamera({ target: [0, 0, 1.6], frameSize: 3.5, elevation: 1 }),
    sampleCount: 8,
  };
}

/** A white cube and its shadow. chromaScale tints the lit faces gold and the shaded ones blue. */
function createCubePlate(chromaScale: number): FilledShape[] {
  const getColor = (lightness: number, chroma: number, hue: number): string =>
    formatOklch(lightness, chroma * chromaScale, hue);
  return [
    ...createBands([
      [getColor(0.76, 0.07, 60), 1],
      [getColor(0.84, 0.08, 74), 1],
    ]),
    fillPath('M440 1040L700 900L1080 990V1230Z', getColor(0.54, 0.075, 272)),
    fillPath('M180 520L440 390L700 520V900L440 1040L180 900Z', getColor(0.95, 0.05, 92)),
    fillPath('M180 520L440 660V1040L180 900Z', getColor(0.9, 0.09, 84)),
    fillPath('M440 660L700 520V900L440 1040Z', getColor(0.66, 0.065, 272)),
  ];
}

export default [
  defineScene('colour_12_dawn', () =>
    createWhiteJugScene(createSun({ direction: [-1, -0.6, 0.5], strength: 0.62, color: '#c4dcff', angularSize: 45 }), {
      color: '#b0c8f0',
      strength: 0.42,
    }),
  ),
  defineScene('colour_12_noon', () =>
    createWhiteJugScene(createSun({ direction: [-0.6, -0.6, 1.2], strength: 1, color: '#ffffff' }), {
      color: '#f4f6ff',
      strength: 0.5,
    }),
  ),
  defineScene('colour_12_sunset', () =>
    createWhiteJugScene(createSun({ direction: [-1, -0.85, 0.34], strength: 1.7, color: '#ffcb78' }), {
      color: '#98b8f5',
      strength: 0.42,
    }),
  ),
  defineScene('colour_12_lamp', () => createLamplitJugScene('#ffbb70', '#ffc890')),
  defineScene('colour_12_cool_lamp', () => createLamplitJugScene('#aaccff', '#b8d4ff')),
  definePlate('colour_12_plate_neutral', createCubePlate(0)),
  definePlate('colour_12_plate_tinted', createCubePlate(1)),
  defineScene('colour_12_lantern', createLanternWallScene),
];
