import { defineIllustration } from '../../illustration/defineIllustration';
import { ARM_POSES } from '../../illustration/fashion/armPoses';
import { LEVELS } from '../../illustration/fashion/body';
import { createKnit } from '../../illustration/fashion/fabric';
import { defineFashionPlate, drawFashionPlate, getFigurePlacement } from '../../illustration/fashion/fashionPlate';
import type { Figure } from '../../illustration/fashion/figure';
import { createPaperCup } from '../../illustration/fashion/heldItems';
import { createChoreJacket, createTailoredCoat } from '../../illustration/fashion/jackets';
import { PEOPLE } from '../../illustration/fashion/people';
import { mirrorPose, type Pose } from '../../illustration/fashion/pose';
import { POSES } from '../../illustration/fashion/poses';
import { createBoots, createLoafers, createSocks } from '../../illustration/fashion/shoes';
import { createSkirt } from '../../illustration/fashion/skirts';
import { createJumper, createShirt, createTShirt } from '../../illustration/fashion/tops';
import { createTrousers } from '../../illustration/fashion/trousers';
import { drawFilledShapes, fillPath } from '../../illustration/filledShape';
import { createRectanglePath } from '../../illustration/pathData';
import { drawSvg } from '../../illustration/svg';
import { LESSON_IMAGE_SIZE } from '../../imageDefinition';
import { CLOTH, WALLS } from './palette';

const JUMPER_HEM_Y = 478;
const SKIRT_HEM_Y = 1020;

const THIRDS_OUTFIT: Figure = {
  person: PEOPLE.olderWoman,
  pose: { ...POSES.turned, leftArm: ARM_POSES.onHip, rightArm: ARM_POSES.behindBack },
  outfit: [
    createBoots(CLOTH.brown),
    createSkirt(CLOTH.forest, { hemY: SKIRT_HEM_Y, flare: 50, isPleated: true }),
    createJumper(createKnit(CLOTH.rust), { hemY: JUMPER_HEM_Y }),
  ],
};

function drawMeasuredOutfit(): string {
  const { feet, scale } = getFigurePlacement(0, 1, LESSON_IMAGE_SIZE);
  const [top, middle, bottom] = [LEVELS.shoulder - 8, JUMPER_HEM_Y + 4, SKIRT_HEM_Y + 16].map(
    (level) => feet[1] - (LEVELS.sole - level) * scale * THIRDS_OUTFIT.person.heightScale,
  );
  const bars = [
    fillPath(createRectanglePath(930, top, 30, middle - top - 4), CLOTH.rust),
    fillPath(createRectanglePath(930, middle + 4, 30, bottom - middle), CLOTH.forest),
  ];
  return drawFashionPlate([THIRDS_OUTFIT], { color: WALLS.cream, motif: 'arch' }) + drawFilledShapes(bars);
}

function createShirtOutfit(isTucked: boolean): Figure {
  const shirt = createShirt(CLOTH.white, { hemY: isTucked ? 455 : 635, isTucked, sleeveLength: 0.72 });
  const trousers = createTrousers(CLOTH.navy, { waistY: 445, hasTurnUps: true });
  return {
    person: PEOPLE.tallMan,
    pose: {
      ...POSES.turned,
      head: { view: 'threeQuarter', direction: 1, tilt: 9, gaze: 'down' },
      leftArm: ARM_POSES.hanging,
      rightArm: ARM_POSES.holdingOut,
    },
    outfit: [createLoafers(CLOTH.brown), ...(isTucked ? [shirt, trousers] : [trousers, shirt]), createPaperCup()],
  };
}

/** The hem swings forwards, so that the leading trouser leg stays inside the side seam of a long jacket. */
const JACKET_POSE: Pose = { ...POSES.walking, torso: { ...POSES.walking.torso, hemX: 6, hemSpread: 78 } };

const JACKET_PLATES = Object.entries({ waist: 455, hip: 610, thigh: 750, calf: 930 }).map(([name, hemY]) => {
  const outfit = [
    createLoafers(CLOTH.charcoal),
    createTShirt(CLOTH.charcoal, { hemY: 450, isTucked: true }),
    createTrousers(CLOTH.charcoal),
    createChoreJacket(CLOTH.mustard, { hemY, gap: 22, flare: (hemY - 455) * 0.06 }),
  ];
  return defineFashionPlate(`clothing_02_${name}`, [{ person: PEOPLE.slimWoman, pose: JACKET_POSE, outfit }], {
    color: WALLS.blue,
    motif: 'arch',
  });
});

const LONG_COAT_OUTFIT: Figure = {
  person: PEOPLE.youngAdult,
  pose: mirrorPose(POSES.crossedAnkles),
  outfit: [
    createSocks(CLOTH.mustard),
    createLoafers(CLOTH.brown),
    createTrousers(CLOTH.cream, { length: 0.88, hasTurnUps: true }),
    createShirt(CLOTH.sky),
    createTailoredCoat(CLOTH.moss, { hemY: 800, gap: 0, flare: 16, hasPocketFlaps: false }),
  ],
};

export default [
  defineIllustration('clothing_02_thirds', () => drawSvg(drawMeasuredOutfit())),
  defineFashionPlate('clothing_02_untucked', [createShirtOutfit(false)], { color: WALLS.clay, motif: 'arch' }),
  defineFashionPlate('clothing_02_tucked', [createShirtOutfit(true)], { color: WALLS.clay, motif: 'arch' }),
  ...JACKET_PLATES,
  defineFashionPlate('clothing_02_long_coat', [LONG_COAT_OUTFIT], { color: WALLS.stone, motif: 'arch' }),
];
