import { defineIllustration } from '../../illustration/defineIllustration';
import { createBelt, createScarf } from '../../illustration/fashion/accessories';
import { createSkirt, createTrousers } from '../../illustration/fashion/bottoms';
import {
  createFloralPrint,
  createGingham,
  createKnit,
  createStripes,
  createTartan,
  createTwill,
} from '../../illustration/fashion/fabric';
import { defineFashionPlate } from '../../illustration/fashion/fashionPlate';
import { drawFigure, type Figure } from '../../illustration/fashion/figure';
import { defineFlatLay, type FlatLayItem } from '../../illustration/fashion/flatLay';
import { createChoreJacket, createTailoredCoat } from '../../illustration/fashion/jackets';
import { PEOPLE } from '../../illustration/fashion/people';
import { createBoots, createLoafers } from '../../illustration/fashion/shoes';
import { createJumper, createShirt, createShirtCollar, createTShirt } from '../../illustration/fashion/tops';
import { createWallAndFloor } from '../../illustration/fashion/walls';
import { drawFilledShapes } from '../../illustration/filledShape';
import { drawSvg } from '../../illustration/svg';
import { LESSON_IMAGE_SIZE } from '../../imageDefinition';
import { CLOTH, WALLS } from './palette';

const LAYERED_OUTFIT: Figure = {
  body: PEOPLE.tallMan,
  outfit: [
    createTrousers(CLOTH.sand, { waistY: 470 }),
    createTShirt(createStripes(CLOTH.white, CLOTH.navy, 13)),
    createChoreJacket(createTwill(CLOTH.rust), { hemY: 560, gap: 30 }),
    createTailoredCoat(CLOTH.navy, { hemY: 880, gap: 66, flare: 16 }),
  ],
};

function createPrintDress(tileSize: number): Figure {
  const print = createFloralPrint(CLOTH.denim, CLOTH.white, CLOTH.mustard, tileSize);
  return {
    body: PEOPLE.olderWoman,
    outfit: [
      createLoafers(CLOTH.brown),
      createTShirt(print, { hemY: 450, isTucked: true, sleeveLength: 0.45 }),
      createSkirt(print, { flare: 80 }),
      createBelt(CLOTH.brown),
    ],
  };
}

const GINGHAM = createGingham(CLOTH.white, CLOTH.forest, 14);
const BASE_LAYERS = [
  createBoots(CLOTH.brown),
  createTrousers(createTwill(CLOTH.navy), { length: 0.95, hasTurnUps: true }),
  createShirt(GINGHAM, { hemY: 590 }),
];
const ADDED_LAYERS = [
  [createJumper(createKnit(CLOTH.forest), { hemY: 545, ease: 18 }), createShirtCollar(GINGHAM)],
  [createTailoredCoat(CLOTH.camel, { hemY: 860, gap: 44, flare: 20 })],
  [createScarf(createTartan(CLOTH.rust, CLOTH.forest, CLOTH.cream, 58))],
];

const LAYER_PLATES = ['shirt', 'jumper', 'coat', 'scarf'].map((name, layerCount) =>
  defineFashionPlate(
    `clothing_06_${name}`,
    [{ body: PEOPLE.youngAdult, outfit: [...BASE_LAYERS, ...ADDED_LAYERS.slice(0, layerCount).flat()] }],
    { color: WALLS.blue, motif: 'leafShadows' },
  ),
);

const MIXED_PATTERNS: FlatLayItem[] = [
  [createSkirt(createTartan(CLOTH.rust, CLOTH.navy, CLOTH.cream, 120), { hemY: 900, flare: 70 }), 340, 940, 2],
  [createTShirt(createStripes(CLOTH.white, CLOTH.navy, 14)), 320, 340, -3],
  [createChoreJacket(CLOTH.navy, { hemY: 500, gap: 0 }), 800, 470, 4],
  [createLoafers(CLOTH.brown), 830, 1040, -8],
];

export default [
  defineIllustration('clothing_06_layers', () =>
    drawSvg([
      drawFilledShapes(createWallAndFloor({ color: WALLS.ochre, motif: 'leafShadows' }, LESSON_IMAGE_SIZE[1])),
      drawFigure(LAYERED_OUTFIT, [500, 2130], 1.74),
    ]),
  ),
  defineFashionPlate('clothing_06_small_print', [createPrintDress(40)], { color: WALLS.cream, motif: 'leafShadows' }),
  defineFashionPlate('clothing_06_large_print', [createPrintDress(230)], { color: WALLS.cream, motif: 'leafShadows' }),
  ...LAYER_PLATES,
  defineFlatLay('clothing_06_mixed', MIXED_PATTERNS, WALLS.celadon, 1.2),
];
