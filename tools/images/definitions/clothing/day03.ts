import { createTrousers } from '../../illustration/fashion/bottoms';
import { createKnit, createTwill } from '../../illustration/fashion/fabric';
import { defineFashionPlate } from '../../illustration/fashion/fashionPlate';
import type { Figure } from '../../illustration/fashion/figure';
import { defineFlatLay, type FlatLayItem } from '../../illustration/fashion/flatLay';
import { createChoreJacket, createTailoredCoat } from '../../illustration/fashion/jackets';
import { defineOutfitOverlay } from '../../illustration/fashion/outfitOverlay';
import { PEOPLE } from '../../illustration/fashion/people';
import { createLoafers, createTrainers } from '../../illustration/fashion/shoes';
import { createJumper, createShirt, createTShirt } from '../../illustration/fashion/tops';
import { CLOTH, WALLS } from './palette';

const FOUR_TOPS: FlatLayItem[] = [
  [createShirt(CLOTH.white, { hemY: 580 }), 290, 360, -3],
  [createJumper(createKnit(CLOTH.mustard), { hemY: 560 }), 790, 360, 3],
  [createJumper(CLOTH.rust, { hemY: 560, hasRollNeck: true }), 290, 980, 2],
  [createChoreJacket(createTwill('#1c263d'), { hemY: 580, gap: 0 }), 790, 985, -2],
];

function createTwoToneOutfit(topColor: string, trouserColor: string): Figure {
  return {
    body: PEOPLE.broadMan,
    outfit: [
      createLoafers(CLOTH.brown),
      createTrousers(trouserColor),
      createJumper(createKnit(topColor), { hemY: 550 }),
    ],
  };
}

function createSuitOutfit([jacketColor, topColor, trouserColor]: string[]): Figure {
  return {
    body: PEOPLE.curvyWoman,
    outfit: [
      createLoafers(CLOTH.brown),
      createTShirt(topColor, { hemY: 450, isTucked: true }),
      createTrousers(trouserColor),
      createTailoredCoat(jacketColor, { hemY: 610, gap: 42 }),
    ],
  };
}

const PALE_COLUMN_OUTFIT: Figure = {
  body: PEOPLE.olderWoman,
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
