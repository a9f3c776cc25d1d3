import type { FilledShape } from '../../illustration/filledShape';
import { formatOklch } from '../../illustration/oklch';
import { definePlate } from '../../illustration/plates/definePlate';
import { createPatchwork } from '../../illustration/plates/tilings';
import { createCanalHouses } from '../../illustration/settings/canalHouses';
import { defineSetting } from '../../illustration/settings/defineSetting';
import { mapRange } from '../../mapRange';
import { createPebble } from '../../props/stones';
import { createTabletop } from '../../props/surfaces';
import { createVessel } from '../../props/vessels';
import { createRandom } from '../../random';
import { defineScene } from '../../scene/defineScene';
import { createFabric, createPlaster } from '../../scene/materials';
import { placeNode } from '../../scene/nodes';
import type { Scene } from '../../scene/types';
import { createPlasterBackdrop } from '../../stillLife/backdrops';
import { createStillLifeScene } from '../../stillLife/stillLifeScene';

function createGreyBottlesScene(): Scene {
  const nodes = [
    createPlasterBackdrop('#bdb6a8', createPlaster('#a59c8e', 0), 0.2),
    placeNode(createVessel('bottle', createPlaster('#e0dacb', 0.001)), [-0.012, 0.07, 0], 0, 1.08),
    placeNode(createVessel('cylinderVase', createPlaster('#8f9ca9', 0.001)), [-0.1, 0.01, 0]),
    placeNode(createVessel('pearVase', createPlaster('#b79f9a', 0.001)), [0.088, 0.02, 0], 0, 0.88),
    placeNode(createVessel('bowl', createPlaster('#9ba593', 0.001)), [-0.012, -0.09, 0], 0, 0.82),
  ];
  return createStillLifeScene(nodes, {
    target: [0, 0, 0.135],
    frameSize: 0.47,
    elevation: 11,
    exposure: 0.35,
    preset: 'even',
  });
}

function createPebbleRowsScene(): Scene {
  const random = createRandom(7);
  const pebbles = [250, 140, 80, 20].flatMap((hue, row) =>
    mapRange(3, (column) => {
      const pebble = createPebble(formatOklch(0.54 + ((column + row) % 3) * 0.085, 0.018, hue), row * 3 + column);
      return placeNode(pebble, [(column - 1) * 0.092, (1.5 - row) * 0.088, 0], random(-50, 50), random(0.88, 1.06));
    }),
  );
  return createStillLifeScene([createTabletop(createFabric('#e6e3dc')), ...pebbles], {
    target: [0, 0, 0.01],
    frameSize: 0.42,
    elevation: 89.9,
    lightDirection: [-1, 0.7, 1],
    preset: 'even',
  });
}

function createGreyPlate(chroma: number): FilledShape[] {
  const coordinates = [
    [0.84, 85],
    [0.62, 250],
    [0.74, 20],
    [0.68, 145],
    [0.52, 300],
    [0.8, 215],
    [0.58, 70],
  ];
  return createPatchwork(coordinates.map(([lightness, hue]) => formatOklch(lightness, chroma, hue)));
}

function createCanal(hue: number): FilledShape[] {
  return createCanalHouses(
    formatOklch(0.93, 0.014, hue),
    formatOklch(0.36, 0.02, hue),
    formatOklch(0.83, 0.02, hue),
    '#c2503c',
  );
}

export default [
  defineScene('colour_05_bottles', createGreyBottlesScene),
  definePlate('colour_05_plate_neutral', createGreyPlate(0)),
  definePlate('colour_05_plate_tinted', createGreyPlate(0.024)),
  defineSetting('colour_05_canal_warm', createCanal(70)),
  defineSetting('colour_05_canal_cool', createCanal(245)),
  defineScene('colour_05_pebbles', createPebbleRowsScene),
];
