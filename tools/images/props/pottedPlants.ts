import { mapRange } from '../mapRange';
import { createRandom } from '../random';
import { darkenColor } from '../scene/colors';
import { TERRACOTTA } from '../scene/materialPresets';
import { createFoliage, createMatte, createStone } from '../scene/materials';
import { createGroup, placeNode, rotateNode, scaleNode } from '../scene/nodes';
import { createCylinder, createRods } from '../scene/primitives';
import type { Color, GroupNode, Material } from '../scene/types';
import { createLeaf, createLeafCluster, GREEN_LEAF_COLORS } from './leaves';
import { createVessel } from './vessels';

const LEAF_ANGLE_STEP = 137.5;
const SOIL_HEIGHT = 0.112;

/** A leafy plant in a flowerpot, about 0.45 m tall. At scale 2.5 it is a rubber plant for the floor. */
export function createPottedPlant(pot: Material = TERRACOTTA, leafColor: Color = '#4f7d3a'): GroupNode {
  const random = createRandom(2);
  const leaf = createLeaf(0.105, 0.055, createFoliage(leafColor), 0.35);
  const stems = [0.3, 0.22, 0.15].map((height, stemIndex) => {
    const leaves = mapRange(Math.round(height * 34), (index, fraction) =>
      createGroup([leaf], {
        position: [0, 0, height * (0.25 + 0.75 * fraction)],
        rotation: [random(18, 38) + 36 * fraction ** 2, random(-20, 20), index * LEAF_ANGLE_STEP],
        scale: random(0.85, 1.1) - 0.25 * fraction ** 3,
      }),
    );
    const stem = createRods(`0,0,-0.01 0,0,${height}`, [0.003, 0.0014], createMatte('#5a5a2e'));
    return createGroup([stem, ...leaves], {
      position: [0, 0, SOIL_HEIGHT],
      rotation: [0, 4 + stemIndex * 13, stemIndex * 165],
    });
  });
  const soil = createCylinder(0.066, 0.004, createStone('#3a2a1e', 0.1), { position: [0, 0, SOIL_HEIGHT - 0.004] });
  return createGroup([createVessel('flowerpot', pot), soil, ...stems]);
}

/** A flowering bush in a terracotta pot, 0.65 m tall. */
export function createPottedGeranium(flowerColor: Color): GroupNode {
  const random = createRandom(6);
  const head = createLeafCluster(0.035, [flowerColor, darkenColor(flowerColor, 0.1)], {
    leafCount: 60,
    leafLength: 0.025,
    widthRatio: 0.9,
  });
  return createGroup([
    scaleNode(createVessel('flowerpot', TERRACOTTA), 2.1),
    placeNode(
      createLeafCluster(0.18, GREEN_LEAF_COLORS, { leafCount: 380, leafLength: 0.06, widthRatio: 0.9 }),
      [0, 0, 0.41],
    ),
    ...mapRange(13, (index, fraction) =>
      rotateNode(
        placeNode(head, [0.05 + 0.17 * Math.sqrt(fraction), 0, 0.63 - 0.17 * fraction + random(-0.02, 0.02)]),
        index * 137,
      ),
    ),
  ]);
}
