import { ARM_POSES } from '../../illustration/fashion/armPoses';
import { createKnit } from '../../illustration/fashion/fabric';
import { defineFashionPlate } from '../../illustration/fashion/fashionPlate';
import type { Figure } from '../../illustration/fashion/figure';
import { createHandbag } from '../../illustration/fashion/heldItems';
import { createTailoredCoat } from '../../illustration/fashion/jackets';
import { PEOPLE } from '../../illustration/fashion/people';
import { POSES } from '../../illustration/fashion/poses';
import { createBoots } from '../../illustration/fashion/shoes';
import { createJumper } from '../../illustration/fashion/tops';
import { createTrousers } from '../../illustration/fashion/trousers';
import type { FilledShape } from '../../illustration/filledShape';
import { formatOklch } from '../../illustration/oklch';
import { definePlate } from '../../illustration/plates/definePlate';
import { createTriangles } from '../../illustration/plates/tilings';
import { defineSetting } from '../../illustration/settings/defineSetting';
import { createTramStreet } from '../../illustration/settings/tramStreet';
import { createPaintTin } from '../../props/artSupplies';
import { createTabletop } from '../../props/surfaces';
import { createWrinkledCloth } from '../../props/textiles';
import { defineScene } from '../../scene/defineScene';
import { OAK } from '../../scene/materialPresets';
import { createFabric } from '../../scene/materials';
import { placeNode } from '../../scene/nodes';
import type { Scene } from '../../scene/types';
import { createStillLifeScene } from '../../stillLife/stillLifeScene';

function createPaintTinsScene(): Scene {
  const rows = [
    [30, 150, 255].map((hue) => formatOklch(0.6, 0.13, hue)),
    [0.84, 0.62, 0.38].map((lightness) => formatOklch(lightness, 0.075, 250)),
    [0.17, 0.09, 0.025].map((chroma) => formatOklch(0.72, chroma, 58)),
  ];
  const tins = rows.flatMap((colors, row) =>
    colors.map((color, column) => placeNode(createPaintTin(color), [(column - 1) * 0.104, (1 - row) * 0.128, 0.002])),
  );
  const nodes = [
    createTabletop(OAK),
    createWrinkledCloth([0.6, 0.7], createFabric('#e2d9c5'), { wrinkleHeight: 0.004 }),
    ...tins,
  ];
  return createStillLifeScene(nodes, {
    target: [0, 0, 0.03],
    frameSize: 0.46,
    elevation: 89.9,
    lightDirection: [-1, 0.7, 1.2],
  });
}

function createOchrePlate(topLightness: number): FilledShape[] {
  return createTriangles([
    '#f1ece0',
    ...[102, 78, 48].map((hue, index) => formatOklch(topLightness - index * 0.05, 0.1, hue)),
  ]);
}

function createYellowTramStreet(chroma: number): FilledShape[] {
  return createTramStreet(formatOklch(0.8, chroma, 85), formatOklch(0.72, 0.035, 240));
}

const RAINCOAT_OUTFIT: Figure = {
  person: PEOPLE.curvyWoman,
  pose: { ...POSES.walking, leftArm: ARM_POSES.carrying },
  outfit: [
    createBoots('#2c2a30'),
    createTrousers('#232c44'),
    createJumper(createKnit('#f1eadb'), { hasRollNeck: true }),
    createTailoredCoat('#8b9a8c', { hemY: 860, gap: 36, flare: 16 }),
    createHandbag('#f0641e'),
  ],
};

export default [
  defineScene('colour_07_tins', createPaintTinsScene),
  definePlate('colour_07_plate_light', createOchrePlate(0.86)),
  definePlate('colour_07_plate_dark', createOchrePlate(0.56)),
  defineSetting('colour_07_tram_muted', createYellowTramStreet(0.055)),
  defineSetting('colour_07_tram_vivid', createYellowTramStreet(0.16)),
  defineFashionPlate('colour_07_outfit', [RAINCOAT_OUTFIT], { color: '#d9d2c8', motif: 'sunPatch' }),
];
