import type { ImageDefinition, ImageSize } from '../../imageDefinition';
import { createFigHalf } from '../../props/food/cutFruit';
import { createDumplingPinwheel, createRiceBowl, createSoySauceDish, createTofuDish } from '../../props/food/dishes';
import { createDumpling } from '../../props/food/doughs';
import { createBasilLeaf, createPakChoi } from '../../props/food/garnishes';
import { createNigiri } from '../../props/food/rice';
import { createBlueberry } from '../../props/food/smallFruit';
import { createVessel } from '../../props/vessels';
import { defineScene } from '../../scene/defineScene';
import { createFabric, createWood } from '../../scene/materials';
import { createGroup, placeNode } from '../../scene/nodes';
import type { GroupNode, SceneNode } from '../../scene/types';
import { defineCutout } from '../../stillLife/defineCutout';
import { createGreensPlate, createPorkBowl } from './sharedDishes';
import { CELADON, CHOPSTICKS, createTableScene, INDIGO_GLAZE, PORCELAIN, TOP_VIEW } from './tableScene';

function defineTopCutout(
  id: string,
  createNode: () => SceneNode,
  size: ImageSize,
  frameSize: number,
  height = 0.02,
): ImageDefinition {
  return defineCutout(id, createNode, size, { ...TOP_VIEW, target: [0, 0, height], frameSize });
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

function createDumplingPlate(): GroupNode {
  return createGroup([
    { ...createVessel('flatPlate', INDIGO_GLAZE), scale: [0.76, 0.76, 1] },
    placeNode(createDumplingPinwheel(), [0, 0, 0.006]),
  ]);
}

export default [
  defineTopCutout('table_02_foods', createThreeFoods, [900, 900], 0.27),
  defineScene(
    'table_04_plate',
    () =>
      createTableScene(createFabric('#d9cdb6'), [createVessel('flatPlate', CELADON)], { ...TOP_VIEW, frameSize: 0.26 }),
    { size: [720, 720] },
  ),
  defineTopCutout('table_04_cutout_fig', () => placeNode(createFigHalf(), [0, -0.005, 0], 90), [240, 280], 0.07),
  defineTopCutout('table_04_cutout_blueberry', createBlueberry, [96, 96], 0.018, 0),
  defineTopCutout('table_04_cutout_basil', () => placeNode(createBasilLeaf(), [0, -0.019, 0]), [120, 180], 0.045, 0),
  defineScene(
    'table_07_tabletop',
    () => createTableScene(createWood('#d9b88c', 0.8), [], { ...TOP_VIEW, frameSize: 0.72 }),
    { size: [540, 600] },
  ),
  defineTopCutout('table_07_cutout_pork', createPorkBowl, [330, 330], 0.2, 0.04),
  defineTopCutout('table_07_cutout_greens', createGreensPlate, [330, 255], 0.2),
  defineTopCutout('table_07_cutout_dumplings', createDumplingPlate, [315, 315], 0.19),
  defineTopCutout('table_07_cutout_tofu', () => createTofuDish(CELADON), [285, 285], 0.17, 0.035),
  defineTopCutout('table_07_cutout_sauce', () => createSoySauceDish(PORCELAIN), [150, 150], 0.09),
  defineTopCutout(
    'table_07_cutout_rice',
    () => createGroup([placeNode(createRiceBowl(INDIGO_GLAZE), [-0.022, 0, 0]), placeNode(CHOPSTICKS, [0.068, 0, 0])]),
    [300, 360],
    0.218,
    0.055,
  ),
];
