import { defineIllustration } from '../../illustration/defineIllustration';
import { createScarf } from '../../illustration/fashion/accessories';
import type { Person } from '../../illustration/fashion/body';
import { drawFashionPlate } from '../../illustration/fashion/fashionPlate';
import type { Figure } from '../../illustration/fashion/figure';
import { createTailoredCoat } from '../../illustration/fashion/jackets';
import { PEOPLE } from '../../illustration/fashion/people';
import type { Pose } from '../../illustration/fashion/pose';
import { POSES } from '../../illustration/fashion/poses';
import { createLoafers } from '../../illustration/fashion/shoes';
import { createJumper } from '../../illustration/fashion/tops';
import { createTrousers } from '../../illustration/fashion/trousers';
import { fillPath } from '../../illustration/filledShape';
import { formatOklch } from '../../illustration/oklch';
import { createRectanglePath } from '../../illustration/pathData';
import { definePlate, fillPlate } from '../../illustration/plates/definePlate';
import { createBands, createCenteredSquare } from '../../illustration/plates/motifs';
import { drawSvg } from '../../illustration/svg';
import { createTabletop } from '../../props/surfaces';
import { createWrinkledCloth } from '../../props/textiles';
import { createVessel } from '../../props/vessels';
import { createFramedCamera } from '../../scene/cameras';
import { defineScene } from '../../scene/defineScene';
import { createIndoorSky, createSoftLight } from '../../scene/lightRigs';
import { OAK } from '../../scene/materialPresets';
import { createFabric, createStoneware } from '../../scene/materials';
import { placeNode } from '../../scene/nodes';
import type { Scene } from '../../scene/types';

const CLAY_COLOR = '#b5713f';
const MID_GREY = '#8d8a86';

const TWO_GROUNDS = [
  ...createBands([
    ['#f0b545', 1],
    ['#28486a', 1],
  ]),
  createCenteredSquare(CLAY_COLOR, 338, 170),
  createCenteredSquare(CLAY_COLOR, 1012, 170),
];

function createTwoClothsScene(): Scene {
  const nodes = ['#f1ece0', '#2c3a38'].flatMap((color, index) => {
    const y = 0.5 - index;
    return [
      createWrinkledCloth([0.6, 0.32], createFabric(color), {
        position: [0, y * 0.31, index * 0.005],
        wrinkleHeight: 0.003,
        seed: index + 2,
      }),
      placeNode(createVessel('plate', createStoneware('#93a592')), [0, y * 0.25, 0.003 + index * 0.005], 0, 0.52),
    ];
  });
  return {
    nodes: [createTabletop(OAK), ...nodes, createSoftLight([-1, 0, 0.9], 0.95)],
    sky: createIndoorSky(0.42, [-1, 0, 0.5]),
    camera: createFramedCamera({ target: [0, 0, 0], frameSize: 0.5, elevation: 89.9 }),
  };
}

function createScarfOutfit(person: Person, pose: Pose, coatColor: string): Figure {
  return {
    person,
    pose,
    outfit: [
      createLoafers('#3a2c26'),
      createTrousers('#57534f'),
      createJumper(coatColor),
      createTailoredCoat(coatColor, { hemY: 870, gap: 0, flare: 14 }),
      createScarf('#b98f7c'),
    ],
  };
}

const SCARF_WEARERS = [
  createScarfOutfit(PEOPLE.olderWoman, POSES.relaxed, '#c4562f'),
  createScarfOutfit(PEOPLE.tallMan, POSES.crossedAnkles, '#1f5058'),
];

export default [
  definePlate('colour_06_squares', TWO_GROUNDS),
  definePlate('colour_06_bridge', [...TWO_GROUNDS, fillPath(createRectanglePath(500, 338, 80, 674), CLAY_COLOR)]),
  definePlate('colour_06_plate_pale', [
    fillPlate(formatOklch(0.92, 0.02, 85)),
    createCenteredSquare(MID_GREY, undefined, 250),
  ]),
  definePlate('colour_06_plate_dark', [
    fillPlate(formatOklch(0.26, 0.02, 85)),
    createCenteredSquare(MID_GREY, undefined, 250),
  ]),
  defineScene('colour_06_saucers', createTwoClothsScene),
  defineIllustration(
    'colour_06_scarves',
    () => drawSvg(drawFashionPlate(SCARF_WEARERS, { color: '#dcd8cf', motif: 'stonework' })),
    { lossless: true },
  ),
];
