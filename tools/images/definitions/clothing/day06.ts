import { defineIllustration } from '../../illustration/defineIllustration';
import { createBelt, createScarf } from '../../illustration/fashion/accessories';
import { ARM_POSES } from '../../illustration/fashion/armPoses';
import { drawWithCastShadow } from '../../illustration/fashion/castShadow';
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
import { createPaperCup } from '../../illustration/fashion/heldItems';
import { createChoreJacket, createTailoredCoat } from '../../illustration/fashion/jackets';
import { PEOPLE } from '../../illustration/fashion/people';
import { mirrorPose } from '../../illustration/fashion/pose';
import { POSES } from '../../illustration/fashion/poses';
import { createBoots, createLoafers } from '../../illustration/fashion/shoes';
import { createSkirt } from '../../illustration/fashion/skirts';
import { createJumper, createShirt, createShirtCollar, createTShirt } from '../../illustration/fashion/tops';
import { createTrousers } from '../../illustration/fashion/trousers';
import { createWallAndFloor } from '../../illustration/fashion/walls';
import { drawFilledShapes } from '../../illustration/filledShape';
import { drawSvg } from '../../illustration/svg';
import { CLOTH, WALLS } from './palette';

const LAYERED_OUTFIT: Figure = {
  person: PEOPLE.tallMan,
  pose: { ...POSES.relaxed, rightArm: ARM_POSES.onHip },
  outfit: [
    createTrousers(CLOTH.sand, { waistY: 470 }),
    createTShirt(createStripes(CLOTH.white, CLOTH.navy, 13)),
    createChoreJacket(createTwill(CLOTH.rust), { hemY: 560, gap: 30 }),
    createTailoredCoat(CLOTH.navy, { hemY: 880, gap: 66, flare: 16 }),
  ],
};

function drawLayersCloseUp(): string {
  // Both levels are below the image.
  const [floorY, feetY] = [2020, 2130];
  return drawSvg([
    drawFilledShapes(createWallAndFloor({ color: WALLS.ochre, motif: 'leafShadows' }, floorY)),
    drawWithCastShadow(drawFigure(LAYERED_OUTFIT, { feet: [520, feetY], scale: 1.74 }), feetY, floorY),
  ]);
}

function createPrintDress(tileSize: number): Figure {
  const print = createFloralPrint(CLOTH.denim, CLOTH.white, CLOTH.mustard, tileSize);
  return {
    person: PEOPLE.olderWoman,
    pose: mirrorPose(POSES.walking),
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
  createPaperCup(),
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
    [
      {
        person: PEOPLE.youngAdult,
        pose: {
          ...POSES.crossedAnkles,
          head: POSES.relaxed.head,
          leftArm: ARM_POSES.hanging,
          rightArm: ARM_POSES.holdingOut,
        },
        outfit: [...BASE_LAYERS, ...ADDED_LAYERS.slice(0, layerCount).flat()],
      },
    ],
    { color: WALLS.blue, motif: 'leafShadows' },
  ),
);

const MIXED_PATTERNS: FlatLayItem[] = [
  {
    garment: createSkirt(createTartan(CLOTH.rust, CLOTH.navy, CLOTH.cream, 120), { hemY: 900, flare: 70 }),
    center: [340, 940],
    rotation: 2,
  },
  { garment: createTShirt(createStripes(CLOTH.white, CLOTH.navy, 14)), center: [320, 340], rotation: -3 },
  { garment: createChoreJacket(CLOTH.navy, { hemY: 500, gap: 0 }), center: [800, 470], rotation: 4 },
  { garment: createLoafers(CLOTH.brown), center: [830, 1040], rotation: -8 },
];

export default [
  defineIllustration('clothing_06_layers', drawLayersCloseUp),
  defineFashionPlate('clothing_06_small_print', [createPrintDress(40)], { color: WALLS.cream, motif: 'leafShadows' }),
  defineFashionPlate('clothing_06_large_print', [createPrintDress(230)], { color: WALLS.cream, motif: 'leafShadows' }),
  ...LAYER_PLATES,
  defineFlatLay('clothing_06_mixed', MIXED_PATTERNS, WALLS.celadon, 1.2),
];
