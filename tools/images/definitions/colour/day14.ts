import { createScarf } from '../../illustration/fashion/accessories';
import { createKnit } from '../../illustration/fashion/fabric';
import { defineFashionPlate } from '../../illustration/fashion/fashionPlate';
import type { Figure } from '../../illustration/fashion/figure';
import { createTailoredCoat } from '../../illustration/fashion/jackets';
import { PEOPLE } from '../../illustration/fashion/people';
import { POSES } from '../../illustration/fashion/poses';
import { createLoafers } from '../../illustration/fashion/shoes';
import { createJumper } from '../../illustration/fashion/tops';
import { createTrousers } from '../../illustration/fashion/trousers';
import { type FilledShape, fillPath } from '../../illustration/filledShape';
import { formatOklch, shiftLightness } from '../../illustration/oklch';
import { createEllipsePath } from '../../illustration/pathData';
import { definePlate, fillPlate } from '../../illustration/plates/definePlate';
import { defineSetting } from '../../illustration/settings/defineSetting';
import { createReadingCorner } from '../../illustration/settings/readingCorner';
import { createColoredPencil } from '../../props/artSupplies';
import { createPersimmon } from '../../props/fruit/persimmon';
import { createYarnBall } from '../../props/haberdashery';
import { createPebble } from '../../props/stones';
import { createTabletop } from '../../props/surfaces';
import { createWrinkledCloth } from '../../props/textiles';
import { createVessel } from '../../props/vessels';
import { defineScene } from '../../scene/defineScene';
import { OAK } from '../../scene/materialPresets';
import { createFabric, createGlaze } from '../../scene/materials';
import { placeNode } from '../../scene/nodes';
import type { Scene } from '../../scene/types';
import { createStillLifeScene } from '../../stillLife/stillLifeScene';

const OATMEAL = '#ddd0b6';
const MOSS = '#5b6b45';
const PERSIMMON = '#e5731f';

function createPaletteObjectsScene(): Scene {
  const nodes = [
    createTabletop(OAK),
    createWrinkledCloth([0.6, 0.7], createFabric(OATMEAL), { wrinkleHeight: 0.002, seed: 4 }),
    placeNode(createVessel('plate', createGlaze(MOSS)), [-0.03, 0.07, 0.003], 0, 0.92),
    placeNode(createPersimmon(), [-0.04, 0.075, 0.01], 20),
    placeNode(createYarnBall('#6d7c52', 3), [0.085, -0.085, 0.002], 0, 0.85),
    placeNode(createPebble('#b9ae9a', 2), [-0.085, -0.085, 0.002], 30, 0.85),
    placeNode(createColoredPencil(MOSS), [-0.08, -0.16, 0.003], 12),
    placeNode(createColoredPencil(PERSIMMON), [-0.062, -0.172, 0.003], 8),
  ];
  return createStillLifeScene(nodes, {
    target: [0, 0, 0.02],
    frameSize: 0.44,
    elevation: 89.9,
    lightDirection: [-1, 0.7, 1.1],
  });
}

function createPalettePlate(accentHue: number): FilledShape[] {
  return [
    fillPlate(OATMEAL),
    fillPath('M0 560a790 790 0 0 1 790 790H0Z', MOSS),
    fillPath(createEllipsePath(672, 678, 160), formatOklch(0.66, 0.15, accentHue)),
  ];
}

const PALETTE_OUTFIT: Figure = {
  person: PEOPLE.broadMan,
  pose: POSES.turned,
  outfit: [
    createLoafers('#4a3326'),
    createTrousers(OATMEAL, { waistY: 470, hasTurnUps: true }),
    createJumper(createKnit(OATMEAL), { hemY: 550 }),
    createTailoredCoat(MOSS, { hemY: 840, gap: 44 }),
    createScarf(PERSIMMON),
  ],
};

export default [
  defineScene('colour_14_gathered', createPaletteObjectsScene),
  definePlate('colour_14_plate_orange', createPalettePlate(50)),
  definePlate('colour_14_plate_blue', createPalettePlate(250)),
  defineSetting('colour_14_corner_light', createReadingCorner(OATMEAL, MOSS, PERSIMMON)),
  defineSetting('colour_14_corner_dark', createReadingCorner(shiftLightness(OATMEAL, -0.52), MOSS, PERSIMMON)),
  defineFashionPlate('colour_14_outfit', [PALETTE_OUTFIT], { color: '#c9cbc8', motif: 'leafShadows' }),
];
