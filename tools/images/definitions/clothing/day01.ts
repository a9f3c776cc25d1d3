import { defineIllustration } from '../../illustration/defineIllustration';
import { ARM_POSES } from '../../illustration/fashion/armPoses';
import { createKnit, createTwill } from '../../illustration/fashion/fabric';
import { defineFashionPlate, drawFigureRow } from '../../illustration/fashion/fashionPlate';
import type { Figure } from '../../illustration/fashion/figure';
import { createKnotButtonJacket, createTailoredCoat } from '../../illustration/fashion/jackets';
import { PEOPLE } from '../../illustration/fashion/people';
import { mirrorPose } from '../../illustration/fashion/pose';
import { POSES } from '../../illustration/fashion/poses';
import { createBoots, createLoafers, createTrainers } from '../../illustration/fashion/shoes';
import { createSkirt } from '../../illustration/fashion/skirts';
import { createJumper, createTShirt } from '../../illustration/fashion/tops';
import { createTrousers } from '../../illustration/fashion/trousers';
import { drawFilledShapes } from '../../illustration/filledShape';
import { fillPlate } from '../../illustration/plates/definePlate';
import { drawSvg } from '../../illustration/svg';
import { CLOTH, WALLS } from './palette';

const THREE_OUTLINES: Figure[] = [
  {
    person: PEOPLE.tallMan,
    pose: { ...POSES.turned, leftArm: ARM_POSES.hanging },
    outfit: [
      createLoafers(CLOTH.brown),
      createTrousers(CLOTH.charcoal),
      createJumper(CLOTH.cream, { hasRollNeck: true }),
      createTailoredCoat(CLOTH.navy, { hemY: 880, gap: 0, flare: 6 }),
    ],
  },
  {
    person: PEOPLE.slimWoman,
    pose: POSES.contrapposto,
    outfit: [
      createBoots(CLOTH.brown),
      createTShirt(CLOTH.white, { hemY: 450, ease: 3, isTucked: true, sleeveLength: 0.75 }),
      createSkirt(CLOTH.rust, { hemY: 960, flare: 118 }),
    ],
  },
  {
    person: PEOPLE.olderWoman,
    pose: mirrorPose(POSES.relaxed),
    outfit: [
      createLoafers(CLOTH.charcoal),
      createTrousers(CLOTH.charcoal, { cut: 'tapered', length: 0.94 }),
      createJumper(createKnit(CLOTH.mustard), { hemY: 580, ease: 34 }),
    ],
  },
];

function drawSolidOutlines(): string {
  return `${drawFilledShapes([fillPlate(WALLS.cream)])}<g style="filter: brightness(0) invert(0.16)">${drawFigureRow(THREE_OUTLINES)}</g>`;
}

function createCamelCoatOutfit(isBelted: boolean): Figure {
  return {
    person: PEOPLE.curvyWoman,
    pose: { ...POSES.contrapposto, leftArm: ARM_POSES.onHip },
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
  return defineFashionPlate(
    `clothing_01_${cut}`,
    [
      {
        person: PEOPLE.youngAdult,
        pose: mirrorPose({ ...POSES.contrapposto, leftArm: ARM_POSES.inPocket, rightArm: ARM_POSES.inPocket }),
        outfit,
      },
    ],
    {
      color: WALLS.clay,
      motif: 'sunPatch',
    },
  );
});

const BOXY_OUTFIT: Figure = {
  person: PEOPLE.broadMan,
  pose: {
    ...POSES.approaching,
    // The lesson describes the hem and the fastenings as level.
    torso: { ...POSES.approaching.torso, shoulderSlope: -0.02, hipSlope: 0.015 },
    leftArm: ARM_POSES.hanging,
    rightArm: ARM_POSES.hangingBehind,
  },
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
