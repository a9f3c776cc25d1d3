import { defineIllustration } from '../../illustration/defineIllustration';
import { createSkirt, createTrousers } from '../../illustration/fashion/bottoms';
import { createKnit, createTwill } from '../../illustration/fashion/fabric';
import { defineFashionPlate, getFigurePlacement } from '../../illustration/fashion/fashionPlate';
import { drawFigure, type Figure } from '../../illustration/fashion/figure';
import { createKnotButtonJacket, createTailoredCoat } from '../../illustration/fashion/jackets';
import { PEOPLE } from '../../illustration/fashion/people';
import { createBoots, createLoafers, createTrainers } from '../../illustration/fashion/shoes';
import { createJumper, createTShirt } from '../../illustration/fashion/tops';
import { drawFilledShapes } from '../../illustration/filledShape';
import { fillPlate } from '../../illustration/plates/definePlate';
import { drawSvg } from '../../illustration/svg';
import { LESSON_IMAGE_SIZE } from '../../imageDefinition';
import { CLOTH, WALLS } from './palette';

const THREE_OUTLINES: Figure[] = [
  {
    body: { ...PEOPLE.tallMan, pose: 'standing' },
    outfit: [
      createLoafers(CLOTH.brown),
      createTrousers(CLOTH.charcoal),
      createJumper(CLOTH.cream, { hasRollNeck: true }),
      createTailoredCoat(CLOTH.navy, { hemY: 880, gap: 0, flare: 6 }),
    ],
  },
  {
    body: PEOPLE.slimWoman,
    outfit: [
      createBoots(CLOTH.brown),
      createTShirt(CLOTH.white, { hemY: 450, ease: 3, isTucked: true, sleeveLength: 0.75 }),
      createSkirt(CLOTH.rust, { hemY: 960, flare: 118 }),
    ],
  },
  {
    body: PEOPLE.olderWoman,
    outfit: [
      createLoafers(CLOTH.charcoal),
      createTrousers(CLOTH.charcoal, { cut: 'tapered', length: 0.94 }),
      createJumper(createKnit(CLOTH.mustard), { hemY: 580, ease: 34 }),
    ],
  },
];

function drawSolidOutlines(): string {
  const figures = THREE_OUTLINES.map((figure, index) => {
    const { feet, scale } = getFigurePlacement(index, THREE_OUTLINES.length, LESSON_IMAGE_SIZE);
    return drawFigure(figure, feet, scale);
  });
  return `${drawFilledShapes([fillPlate(WALLS.cream)])}<g style="filter: brightness(0) invert(0.16)">${figures.join('')}</g>`;
}

function createCamelCoatOutfit(isBelted: boolean): Figure {
  return {
    body: { ...PEOPLE.curvyWoman, pose: 'handsOnHips' },
    outfit: [
      createBoots(CLOTH.brown),
      createTrousers(CLOTH.charcoal, { cut: 'tapered', length: 0.95 }),
      createJumper(CLOTH.white, { hasRollNeck: true, ease: -8, hemY: 410 }),
      createTailoredCoat(CLOTH.camel, { hemY: 900, gap: 0, flare: isBelted ? 84 : -8, isBelted }),
    ],
  };
}

const TROUSER_PLATES = (['tapered', 'straight', 'wide'] as const).map((cut) => {
  const outfit = [
    createTrainers(CLOTH.white),
    createTrousers(CLOTH.forest, { cut, waistY: 460 }),
    createJumper(createKnit(CLOTH.cream), { hemY: 510, ease: 10 }),
  ];
  return defineFashionPlate(`clothing_01_${cut}`, [{ body: PEOPLE.youngAdult, outfit }], {
    color: WALLS.clay,
    motif: 'sunPatch',
  });
});

const BOXY_OUTFIT: Figure = {
  body: PEOPLE.broadMan,
  outfit: [
    createLoafers(CLOTH.charcoal),
    createTrousers(CLOTH.sand, { cut: 'tapered', length: 0.97 }),
    createKnotButtonJacket(createTwill(CLOTH.navy), CLOTH.cream),
  ],
};

export default [
  defineFashionPlate('clothing_01_three', THREE_OUTLINES, { color: WALLS.cream, motif: 'sunPatch' }),
  defineIllustration('clothing_01_outlines', () => drawSvg(drawSolidOutlines())),
  defineFashionPlate('clothing_01_loose', [createCamelCoatOutfit(false)], { color: WALLS.celadon, motif: 'sunPatch' }),
  defineFashionPlate('clothing_01_belted', [createCamelCoatOutfit(true)], { color: WALLS.celadon, motif: 'sunPatch' }),
  ...TROUSER_PLATES,
  defineFashionPlate('clothing_01_jacket', [BOXY_OUTFIT], { color: WALLS.ochre, motif: 'sunPatch' }),
];
