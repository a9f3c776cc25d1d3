import { createScarf } from '../../illustration/fashion/accessories';
import { createSkirt, createTrousers } from '../../illustration/fashion/bottoms';
import { createKnit, createStripes, createTwill } from '../../illustration/fashion/fabric';
import { defineFashionPlate } from '../../illustration/fashion/fashionPlate';
import type { Figure } from '../../illustration/fashion/figure';
import { defineFlatLay, defineGarmentCutout, type FlatLayItem } from '../../illustration/fashion/flatLay';
import { createChoreJacket, createTailoredCoat } from '../../illustration/fashion/jackets';
import type { Garment } from '../../illustration/fashion/panel';
import { PEOPLE } from '../../illustration/fashion/people';
import { createBoots, createLoafers } from '../../illustration/fashion/shoes';
import { createJumper, createShirt, createTShirt } from '../../illustration/fashion/tops';
import { CLOTH, WALLS } from './palette';

const BRETON_STRIPES = createStripes(CLOTH.white, CLOTH.navy, 22);
const TUCKED = { hemY: 450, isTucked: true, sleeveLength: 0.74 };

const SHIRT = createShirt(CLOTH.white, { hemY: 570 });
const STRIPED_TOP = createTShirt(BRETON_STRIPES, { sleeveLength: 0.74 });
const JUMPER = createJumper(createKnit(CLOTH.rust), { hemY: 500 });
const JACKET = createChoreJacket(createTwill(CLOTH.moss), { hemY: 570, gap: 30 });
const COAT = createTailoredCoat(CLOTH.camel, { hemY: 880, gap: 30, flare: 26 });
const TROUSERS = createTrousers(CLOTH.navy, { cut: 'wide' });
const SKIRT = createSkirt(CLOTH.sand, { isPleated: true, flare: 56 });
const LOAFERS = createLoafers(CLOTH.brown);

const WARDROBE: FlatLayItem[] = [
  [SHIRT, 195, 270, -2],
  [STRIPED_TOP, 540, 255, 2],
  [JUMPER, 880, 270, -2],
  [TROUSERS, 180, 880, 1],
  [JACKET, 530, 760, -2],
  [SKIRT, 880, 880, 1],
  [LOAFERS, 530, 1130, 6],
];

function dressSlimWoman(...garments: Garment[]): Figure {
  return { body: PEOPLE.slimWoman, outfit: [LOAFERS, ...garments] };
}

const THREE_OUTFITS = [
  dressSlimWoman(createShirt(CLOTH.white, TUCKED), TROUSERS),
  dressSlimWoman(SKIRT, JUMPER),
  dressSlimWoman(TROUSERS, STRIPED_TOP, JACKET),
];

function createOuterLayerOutfit(outerLayer: Garment): Figure {
  return { body: PEOPLE.broadMan, outfit: [LOAFERS, createTrousers(CLOTH.navy), STRIPED_TOP, outerLayer] };
}

const REVIEW_OUTFIT: Figure = {
  body: PEOPLE.curvyWoman,
  outfit: [
    createBoots(CLOTH.red),
    createTShirt(CLOTH.white, TUCKED),
    createSkirt(CLOTH.cream, { hemY: 980, flare: 86, isPleated: true }),
    createChoreJacket(createTwill(CLOTH.navy), { hemY: 460, gap: 30 }),
    createScarf(CLOTH.red),
  ],
};

/** Lets the garment below show through the open front of a cut-out. */
function removeLining(garment: Garment): Garment {
  return (...parameters) => ({ ...garment(...parameters), back: [] });
}

export default [
  defineFlatLay('clothing_07_wardrobe', WARDROBE, WALLS.blue, 0.88),
  defineFashionPlate('clothing_07_three', THREE_OUTFITS, { color: WALLS.clay, motif: 'moonGate' }),
  defineFashionPlate('clothing_07_with_jacket', [createOuterLayerOutfit(JACKET)], {
    color: WALLS.cream,
    motif: 'moonGate',
  }),
  defineFashionPlate('clothing_07_with_coat', [createOuterLayerOutfit(COAT)], {
    color: WALLS.cream,
    motif: 'moonGate',
  }),
  defineFashionPlate('clothing_07_review', [REVIEW_OUTFIT], { color: WALLS.celadon, motif: 'moonGate' }),
  defineGarmentCutout('clothing_07_shirt', SHIRT, [420, 480]),
  defineGarmentCutout('clothing_07_striped_top', STRIPED_TOP, [420, 420]),
  defineGarmentCutout('clothing_07_jumper', JUMPER, [420, 480]),
  defineGarmentCutout('clothing_07_jacket', removeLining(JACKET), [420, 480]),
  defineGarmentCutout('clothing_07_coat', removeLining(COAT), [420, 780]),
  defineGarmentCutout('clothing_07_trousers', TROUSERS, [360, 720]),
  defineGarmentCutout('clothing_07_skirt', SKIRT, [390, 600]),
  defineGarmentCutout('clothing_07_loafers', LOAFERS, [180, 210]),
];
