import { mapRange } from '../mapRange';
import { createRandom } from '../random';
import { createRods } from '../scene/assemblies';
import { createFoliage, createMatte, createStone } from '../scene/materials';
import { createCylinder, createGroup } from '../scene/primitives';
import type { Color, GroupNode, Material } from '../scene/types';
import { createLeaf } from './leaves';
import { createVessel } from './vessels';

const GOLDEN_ANGLE = 137.5;
const SOIL_HEIGHT = 0.112;

/** A leafy plant in a flowerpot, about 0.45 m tall. At scale 2.5 it is a rubber plant for the floor. */
export function createPottedPlant(
  pot: Material = createStone('#c4734a', 0.2),
  leafColor: Color = '#4f7d3a',
  seed = 2,
): GroupNode {
  const random = createRandom(seed);
  const leaf = createLeaf(0.105, 0.055, createFoliage(leafColor), 0.35);
  const stems = [0.3, 0.22, 0.15].map((height, stemIndex) => {
    const leaves = mapRange(Math.round(height * 34), (index, fraction) =>
      createGroup([leaf], {
        position: [0, 0, height * (0.25 + 0.75 * fraction)],
        rotation: [random(18, 38) + 36 * fraction ** 2, random(-20, 20), index * GOLDEN_ANGLE],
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
