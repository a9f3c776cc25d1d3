import type { ImageDefinition, ImageSize } from '../../imageDefinition';
import { createFigHalf } from '../../props/food/cutFruit';
import { createRiceBowl, createSoySauceDish, createTofuDish } from '../../props/food/dishes';
import { createDumpling } from '../../props/food/doughs';
import { createBasilLeaf } from '../../props/food/garnishes';
import { createPakChoi } from '../../props/food/pakChoi';
import { createNigiri } from '../../props/food/rice';
import { createBlueberry } from '../../props/food/smallFruit';
import { createVessel } from '../../props/vessels';
import { defineScene } from '../../scene/defineScene';
import { createFabric, createWood } from '../../scene/materials';
import { createGroup, placeNode } from '../../scene/nodes';
import type { GroupNode, SceneNode } from '../../scene/types';
import { defineCutout } from '../../stillLife/defineCutout';
import { createDumplingPlate, createGreensPlate, createPorkBowl } from './sharedDishes';
import { CELADON, CHOPSTICKS, createTableScene, INDIGO_GLAZE, PORCELAIN, TOP_VIEW } from './tableScene';

interface TopCutoutOptions {
  size: ImageSize;
  frameSize: number;
  /** The z of the plane that is in focus. */
  targetHeight?: number;
}

function defineTopCutout(id: string, createNode: () => SceneNode, options: TopCutoutOptions): ImageDefinition {
  const { size, frameSize, targetHeight = 0.02 } = options;
  return defineCutout(id, createNode, size, { ...TOP_VIEW, target: [0, 0, targetHeight], frameSize });
}

/** An orange, a green and a pale food, for the plate that the lesson's color_editor draws. */
function createThreeFoods(): GroupNode {
  const nigiri = createNigiri();
  return createGroup([
    placeNode(nigiri, [-0.06, -0.012, 0], 100),
    placeNode(nigiri, [-0.022, -0.022, 0], 104),
    placeNode(createPakChoi(), [0.05, 0.04, 0], 80),
    placeNode(createDumpling(), [0.024, -0.03, 0], 80),
    placeNode(createDumpling(1), [0.063, -0.016, 0], 84),
  ]);
}

export default [
  defineTopCutout('table_02_foods', createThreeFoods, { size: [900, 900], frameSize: 0.27 }),
  defineScene(
    'table_04_plate',
    () =>
      createTableScene(createFabric('#d9cdb6'), [createVessel('flatPlate', CELADON)], { ...TOP_VIEW, frameSize: 0.26 }),
    { size: [720, 720] },
  ),
  defineTopCutout('table_04_cutout_fig', () => placeNode(createFigHalf(), [0, -0.005, 0], 90), {
    size: [240, 280],
    frameSize: 0.07,
  }),
  defineTopCutout('table_04_cutout_blueberry', createBlueberry, { size: [96, 96], frameSize: 0.018, targetHeight: 0 }),
  defineTopCutout('table_04_cutout_basil', () => placeNode(createBasilLeaf(), [0, -0.019, 0]), {
    size: [120, 180],
    frameSize: 0.045,
    targetHeight: 0,
  }),
  defineScene(
    'table_07_tabletop',
    () => createTableScene(createWood('#d9b88c', 0.8), [], { ...TOP_VIEW, frameSize: 0.72 }),
    { size: [540, 600] },
  ),
  defineTopCutout('table_07_cutout_pork', createPorkBowl, { size: [330, 330], frameSize: 0.2, targetHeight: 0.04 }),
  defineTopCutout('table_07_cutout_greens', createGreensPlate, { size: [330, 255], frameSize: 0.2 }),
  defineTopCutout('table_07_cutout_dumplings', createDumplingPlate, { size: [315, 315], frameSize: 0.19 }),
  defineTopCutout('table_07_cutout_tofu', () => createTofuDish(CELADON), {
    size: [285, 285],
    frameSize: 0.17,
    targetHeight: 0.035,
  }),
  defineTopCutout('table_07_cutout_sauce', () => createSoySauceDish(PORCELAIN), { size: [150, 150], frameSize: 0.09 }),
  defineTopCutout(
    'table_07_cutout_rice',
    () => createGroup([placeNode(createRiceBowl(INDIGO_GLAZE), [-0.022, 0, 0]), placeNode(CHOPSTICKS, [0.068, 0, 0])]),
    { size: [300, 360], frameSize: 0.218, targetHeight: 0.055 },
  ),
];
