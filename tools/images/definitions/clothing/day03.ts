import { ARM_POSES } from '../../illustration/fashion/armPoses';
import { createKnit, createTwill } from '../../illustration/fashion/fabric';
import { defineFashionPlate } from '../../illustration/fashion/fashionPlate';
import type { Figure } from '../../illustration/fashion/figure';
import { defineFlatLay, type FlatLayItem } from '../../illustration/fashion/flatLay';
import { createChoreJacket, createTailoredCoat } from '../../illustration/fashion/jackets';
import { defineOutfitOverlay } from '../../illustration/fashion/outfitOverlay';
import { PEOPLE } from '../../illustration/fashion/people';
import { mirrorPose } from '../../illustration/fashion/pose';
import { POSES } from '../../illustration/fashion/poses';
import { createLoafers, createTrainers } from '../../illustration/fashion/shoes';
import { createJumper, createShirt, createTShirt } from '../../illustration/fashion/tops';
import { createTrousers } from '../../illustration/fashion/trousers';
import { CLOTH, WALLS } from './palette';

const FOUR_TOPS: FlatLayItem[] = [
  { garment: createShirt(CLOTH.white, { hemY: 580 }), center: [290, 360], rotation: -3 },
  { garment: createJumper(createKnit(CLOTH.mustard), { hemY: 560 }), center: [790, 360], rotation: 3 },
  { garment: createJumper(CLOTH.rust, { hemY: 560, hasRollNeck: true }), center: [290, 980], rotation: 2 },
  { garment: createChoreJacket(createTwill('#1c263d'), { hemY: 580, gap: 0 }), center: [790, 985], rotation: -2 },
];

function createTwoToneOutfit(topColor: string, trouserColor: string): Figure {
  return {
    person: PEOPLE.broadMan,
    pose: mirrorPose(POSES.walking),
    outfit: [
      createLoafers(CLOTH.brown),
      createTrousers(trouserColor),
      createJumper(createKnit(topColor), { hemY: 550 }),
    ],
  };
}

function createSuitOutfit([jacketColor, topColor, trouserColor]: string[]): Figure {
  return {
    person: PEOPLE.curvyWoman,
    pose: mirrorPose(POSES.contrapposto),
    outfit: [
      createLoafers(CLOTH.brown),
      createTShirt(topColor, { hemY: 450, isTucked: true }),
      createTrousers(trouserColor),
      createTailoredCoat(jacketColor, { hemY: 610, gap: 42 }),
    ],
  };
}

const PALE_COLUMN_OUTFIT: Figure = {
  person: PEOPLE.olderWoman,
  pose: { ...POSES.approaching, leftArm: ARM_POSES.inPocket },
  outfit: [
    createTrainers(CLOTH.white),
    createTrousers(CLOTH.cream),
    createJumper(CLOTH.white, { hasRollNeck: true }),
    createTailoredCoat(CLOTH.navy, { hemY: 930, gap: 44, flare: 26 }),
  ],
};

export default [
  defineFlatLay('clothing_03_tops', FOUR_TOPS, '#cdc4b4', 1.22),
  defineFashionPlate('clothing_03_light_top', [createTwoToneOutfit(CLOTH.white, CLOTH.charcoal)], {
    color: '#a9b8ab',
    motif: 'panelling',
  }),
  defineFashionPlate('clothing_03_dark_top', [createTwoToneOutfit(CLOTH.charcoal, CLOTH.white)], {
    color: '#a9b8ab',
    motif: 'panelling',
  }),
  defineOutfitOverlay('clothing_03_overlay', (color) => createSuitOutfit([color, color, color]), {
    color: WALLS.stone,
    motif: 'panelling',
  }),
  defineFashionPlate('clothing_03_all_dark', [createSuitOutfit(['#433830', '#574a40', '#362e29'])], {
    color: WALLS.blue,
    motif: 'panelling',
  }),
  defineFashionPlate('clothing_03_all_light', [createSuitOutfit(['#e6d8c6', '#f7efe2', '#dbcdbb'])], {
    color: WALLS.blue,
    motif: 'panelling',
  }),
  defineFashionPlate('clothing_03_column', [PALE_COLUMN_OUTFIT], { color: WALLS.clay, motif: 'panelling' }),
];
