import { createScarf } from '../../illustration/fashion/accessories';
import { ARM_POSES } from '../../illustration/fashion/armPoses';
import { createKnit, createStripes, createTwill } from '../../illustration/fashion/fabric';
import { defineFashionPlate } from '../../illustration/fashion/fashionPlate';
import type { Figure } from '../../illustration/fashion/figure';
import { defineFlatLay, defineGarmentCutout, type FlatLayItem } from '../../illustration/fashion/flatLay';
import { createChoreJacket, createTailoredCoat } from '../../illustration/fashion/jackets';
import type { Garment } from '../../illustration/fashion/panel';
import { PEOPLE } from '../../illustration/fashion/people';
import { mirrorPose, type Pose } from '../../illustration/fashion/pose';
import { POSES } from '../../illustration/fashion/poses';
import { createBoots, createLoafers } from '../../illustration/fashion/shoes';
import { createSkirt } from '../../illustration/fashion/skirts';
import { createJumper, createShirt, createTShirt } from '../../illustration/fashion/tops';
import { createTrousers } from '../../illustration/fashion/trousers';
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
  { garment: SHIRT, center: [195, 270], rotation: -2 },
  { garment: STRIPED_TOP, center: [540, 255], rotation: 2 },
  { garment: JUMPER, center: [880, 270], rotation: -2 },
  { garment: TROUSERS, center: [180, 880], rotation: 1 },
  { garment: JACKET, center: [530, 760], rotation: -2 },
  { garment: SKIRT, center: [880, 880], rotation: 1 },
  { garment: LOAFERS, center: [530, 1130], rotation: 6 },
];

function dressSlimWoman(pose: Pose, ...garments: Garment[]): Figure {
  return { person: PEOPLE.slimWoman, pose, outfit: [LOAFERS, ...garments] };
}

const THREE_OUTFITS = [
  dressSlimWoman({ ...POSES.turned, head: POSES.walking.head }, createShirt(CLOTH.white, TUCKED), TROUSERS),
  dressSlimWoman({ ...POSES.approaching, leftArm: ARM_POSES.hanging }, SKIRT, JUMPER),
  dressSlimWoman(mirrorPose({ ...POSES.contrapposto, rightArm: ARM_POSES.behindBack }), TROUSERS, STRIPED_TOP, JACKET),
];

function createOuterLayerOutfit(outerLayer: Garment): Figure {
  return {
    person: PEOPLE.broadMan,
    pose: { ...POSES.walking, head: POSES.approaching.head },
    outfit: [LOAFERS, createTrousers(CLOTH.navy), STRIPED_TOP, outerLayer],
  };
}

const REVIEW_OUTFIT: Figure = {
  person: PEOPLE.curvyWoman,
  pose: mirrorPose({ ...POSES.walking, head: POSES.relaxed.head }),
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
