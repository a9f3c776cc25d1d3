import { createBeret, createScarf } from '../../illustration/fashion/accessories';
import { ARM_POSES } from '../../illustration/fashion/armPoses';
import { createFloralPrint, createKnit, createStripes, createTwill } from '../../illustration/fashion/fabric';
import { defineFashionPlate } from '../../illustration/fashion/fashionPlate';
import type { Figure } from '../../illustration/fashion/figure';
import { defineFlatLay, type FlatLayItem } from '../../illustration/fashion/flatLay';
import { createHandbag } from '../../illustration/fashion/heldItems';
import { createChoreJacket, createTailoredCoat } from '../../illustration/fashion/jackets';
import { defineOutfitOverlay } from '../../illustration/fashion/outfitOverlay';
import { PEOPLE } from '../../illustration/fashion/people';
import { POSES } from '../../illustration/fashion/poses';
import { createLoafers, createSocks } from '../../illustration/fashion/shoes';
import { createSkirt } from '../../illustration/fashion/skirts';
import { createJumper, createTShirt } from '../../illustration/fashion/tops';
import { createTrousers } from '../../illustration/fashion/trousers';
import { CLOTH, WALLS } from './palette';

const RUST_ECHOES: FlatLayItem[] = [
  { garment: createTrousers(createTwill(CLOTH.navy), { hasTurnUps: true }), center: [790, 520], rotation: -3 },
  {
    garment: createTShirt(createStripes(CLOTH.white, CLOTH.rust, 24), { hemY: 560, sleeveLength: 0.95 }),
    center: [310, 370],
    rotation: 3,
  },
  { garment: createHandbag(CLOTH.rust), center: [290, 900], rotation: -6 },
  { garment: createLoafers(CLOTH.rust), center: [720, 1140], rotation: 10 },
  { garment: createBeret(CLOTH.navy), center: [410, 1190], rotation: 8 },
];

function createBeretOutfit(beretColor: string, bagColor: string, sockColor: string): Figure {
  return {
    person: PEOPLE.slimWoman,
    pose: { ...POSES.walking, leftArm: ARM_POSES.carrying },
    outfit: [
      createSocks(sockColor),
      createLoafers(CLOTH.charcoal),
      createTrousers(CLOTH.charcoal, { length: 0.84 }),
      createJumper(CLOTH.white, { hasRollNeck: true }),
      createTailoredCoat(CLOTH.grey, { hemY: 800, gap: 0, flare: 42 }),
      createBeret(beretColor),
      createHandbag(bagColor),
    ],
  };
}

function createScarfAndSocksOutfit(color: string): Figure {
  return {
    person: PEOPLE.tallMan,
    pose: { ...POSES.crossedAnkles, leftArm: ARM_POSES.carrying, rightArm: ARM_POSES.onHip },
    outfit: [
      createSocks(color),
      createLoafers(CLOTH.brown),
      createTrousers(CLOTH.cream, { length: 0.85, hasTurnUps: true }),
      createTShirt(CLOTH.white),
      createChoreJacket(CLOTH.charcoal, { hemY: 590, gap: 0 }),
      createScarf(color),
      createHandbag(color),
    ],
  };
}

const PRINT_OUTFIT: Figure = {
  person: PEOPLE.curvyWoman,
  pose: { ...POSES.approaching, rightArm: ARM_POSES.onHip },
  outfit: [
    createLoafers(CLOTH.forest),
    createSkirt(createFloralPrint(CLOTH.forest, CLOTH.cream, CLOTH.mustard, 132), { hemY: 960, flare: 60 }),
    createJumper(createKnit(CLOTH.mustard), { hemY: 470, ease: 8 }),
    createHandbag(CLOTH.cream),
  ],
};

export default [
  defineFlatLay('clothing_04_flat_lay', RUST_ECHOES, WALLS.cream, 1.3),
  defineFashionPlate('clothing_04_single', [createBeretOutfit(CLOTH.red, CLOTH.charcoal, CLOTH.charcoal)], {
    color: WALLS.cream,
    motif: 'stonework',
  }),
  defineFashionPlate('clothing_04_echoed', [createBeretOutfit(CLOTH.red, CLOTH.red, CLOTH.red)], {
    color: WALLS.cream,
    motif: 'stonework',
  }),
  defineOutfitOverlay('clothing_04_overlay', createScarfAndSocksOutfit, { color: WALLS.stone, motif: 'stonework' }),
  defineFashionPlate('clothing_04_print', [PRINT_OUTFIT], { color: WALLS.clay, motif: 'stonework' }),
];
