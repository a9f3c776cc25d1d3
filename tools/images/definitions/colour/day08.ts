import { defineFashionPlate } from '../../illustration/fashion/fashionPlate';
import type { Figure } from '../../illustration/fashion/figure';
import { createTailoredCoat } from '../../illustration/fashion/jackets';
import { defineOutfitOverlay } from '../../illustration/fashion/outfitOverlay';
import { PEOPLE } from '../../illustration/fashion/people';
import { POSES } from '../../illustration/fashion/poses';
import { createLoafers } from '../../illustration/fashion/shoes';
import { createJumper } from '../../illustration/fashion/tops';
import { createTrousers } from '../../illustration/fashion/trousers';
import type { FilledShape } from '../../illustration/filledShape';
import { formatOklch } from '../../illustration/oklch';
import { definePlate } from '../../illustration/plates/definePlate';
import { createNestedArches } from '../../illustration/plates/motifs';
import { mapRange } from '../../mapRange';
import { createTiling, createWall } from '../../props/surfaces';
import { createTeapot } from '../../props/teaware';
import { createVessel } from '../../props/vessels';
import { defineScene } from '../../scene/defineScene';
import { createFabric, createGlaze, createPaint, createPlaster, createStone } from '../../scene/materials';
import { placeNode, repeatNode } from '../../scene/nodes';
import type { Scene } from '../../scene/types';
import { createPlasterBackdrop } from '../../stillLife/backdrops';
import { createStillLifeScene } from '../../stillLife/stillLifeScene';

function createBlueTableScene(): Scene {
  const nodes = [
    createPlasterBackdrop('#7f9dbd', createFabric('#27406b'), 0.22),
    placeNode(createVessel('pearVase', createGlaze('#1c3a78')), [0.07, 0.11, 0], 0, 1.1),
    placeNode(createTeapot(createPaint('#6489b8', 0.7)), [-0.05, -0.01, 0], 12),
    placeNode(createVessel('teacup', createGlaze('#cfdff0')), [0.095, -0.11, 0]),
    placeNode(createVessel('teacup', createGlaze('#cfdff0')), [0, -0.16, 0]),
  ];
  return createStillLifeScene(nodes, {
    target: [0, 0, 0.1],
    frameSize: 0.5,
    elevation: 18,
    light: 'window',
    exposure: 0.35,
  });
}

function createClayPotsScene(): Scene {
  const nodes = [
    createWall(createPlaster('#e3b08e'), 0.34),
    createTiling(
      ['#b8704a', '#c07a52', '#b06844'].map((color) => createStone(color)),
      [0.2, 0.2],
      [14, 14],
      { groutColor: '#d2a585' },
    ),
    placeNode(createVessel('storageJar', createGlaze('#6e3018')), [0.1, 0.1, 0]),
    placeNode(
      repeatNode(createVessel('flowerpot', createStone('#d07c4c', 0.3)), 4, [0, 0, 0.032]),
      [-0.21, -0.06, 0],
      0,
      1.25,
    ),
    placeNode(createVessel('moonJar', createStone('#efc9a8', 0.3)), [0.04, -0.24, 0], 0, 0.8),
  ];
  return createStillLifeScene(nodes, {
    target: [0, 0, 0.25],
    frameSize: 0.98,
    elevation: 14,
    light: 'sun',
    exposure: -0.2,
  });
}

function createArchPlate(lightnessStep: number): FilledShape[] {
  return createNestedArches(mapRange(5, (index) => formatOklch(0.63 + (2 - index) * lightnessStep, 0.045, 150)));
}

function createTonalOutfit([jumperColor, trouserColor, coatColor]: string[]): Figure {
  return {
    person: PEOPLE.slimWoman,
    pose: POSES.contrapposto,
    outfit: [
      createLoafers('#33302e'),
      createTrousers(trouserColor, { cut: 'wide' }),
      createJumper(jumperColor, { hemY: 480, hasRollNeck: true }),
      createTailoredCoat(coatColor, { hemY: 780, gap: 42, flare: 18 }),
    ],
  };
}

function createPlumOutfit(topLightness: number): Figure {
  return createTonalOutfit(mapRange(3, (index) => formatOklch(topLightness - index * 0.1, 0.038, 18)));
}

export default [
  defineScene('colour_08_blue_table', createBlueTableScene),
  definePlate('colour_08_plate_close', createArchPlate(0.035)),
  definePlate('colour_08_plate_wide', createArchPlate(0.15)),
  defineOutfitOverlay('colour_08_overlay', (color) => createTonalOutfit([color, color, color]), {
    color: '#dcd8d0',
    motif: 'arch',
  }),
  defineFashionPlate('colour_08_outfit_light', [createPlumOutfit(0.9)], { color: '#d3d0c9', motif: 'arch' }),
  defineFashionPlate('colour_08_outfit_dark', [createPlumOutfit(0.56)], { color: '#d3d0c9', motif: 'arch' }),
  defineScene('colour_08_pots', createClayPotsScene),
];
