import { mapRange } from '../../mapRange';
import { createLeaf, createLeafCluster, GREEN_LEAF_COLORS } from '../../props/leaves';
import { createPottedGeranium } from '../../props/pottedPlants';
import { createRandom, pickItem } from '../../random';
import { createFoliage, createMatte, createStone } from '../../scene/materials';
import { createGroup, placeNode } from '../../scene/nodes';
import { parsePoints3 } from '../../scene/points';
import { createBox, createPlane } from '../../scene/primitives';
import { TILES } from '../../scene/tiles';
import type { GroupNode, MeshNode, Point3, Scene } from '../../scene/types';
import { createStillLifeScene } from '../../stillLife/stillLifeScene';
import { defineCaseScene } from './defineCaseImage';

const BRICK_WIDTH = 0.105;
const JOINT_WIDTH = 0.008;
const BRICK_COLORS = ['#ae6545', '#ba7752', '#a0563f', '#c58c60', '#ad6d52', '#8d5140', '#b66f4a'];

/** Each step of a diagonal course is one brick along X and one along Y. Courses repeat every (2, -2) brick widths. */
function createHerringbonePaving(): GroupNode {
  const random = createRandom(7);
  const bricks = BRICK_COLORS.map((color) =>
    createBox([2 * BRICK_WIDTH - JOINT_WIDTH, BRICK_WIDTH - JOINT_WIDTH, 0.04], createStone(color, 0.45), {
      bevelRadius: 0.005,
    }),
  );

  function createBrick(x: number, y: number, angle: number): MeshNode {
    const position: Point3 = [x * BRICK_WIDTH, y * BRICK_WIDTH, random(-0.041, -0.039)];
    return {
      ...pickItem(random, bricks),
      position,
      rotation: [random(-0.8, 0.8), random(-0.5, 0.5), angle + random(-0.7, 0.7)],
    };
  }

  const courses = mapRange(11, (course) =>
    mapRange(21, (step) => {
      const [x, y] = [step - 10 + 2 * (course - 5), step - 10 - 2 * (course - 5)];
      return [createBrick(x + 1, y + 0.5, 0), createBrick(x + 0.5, y + 2, 90)];
    }),
  );
  return createGroup(courses.flat(2), { rotation: [0, 0, 45] });
}

function createHerringboneScene(): Scene {
  const random = createRandom(4);
  const mossySand = { ...createMatte('#b9a788'), secondColor: '#55702a', pattern: { tile: TILES.clouds, size: 1.6 } };
  const fallenLeaves = parsePoints3('-330,-420,12 -250,-500,12 300,-180,12 60,260,12', 'mm').map((position) =>
    placeNode(createLeaf(0.085, 0.042, createFoliage('#efc13c'), 0.1), position, random(0, 360)),
  );
  return createStillLifeScene(
    [
      createPlane([6, 6], mossySand, { position: [0, 0, -0.005] }),
      createHerringbonePaving(),
      placeNode(createPottedGeranium('#fbf3e6'), [0.4, 0.42, 0], 0, 0.85),
      ...fallenLeaves,
      {
        ...createLeafCluster(0.42, GREEN_LEAF_COLORS, { leafCount: 130, leafLength: 0.11 }),
        position: [-2.05, 1.15, 1.8],
      },
    ],
    {
      target: [0, 0, 0],
      frameSize: 1.55,
      elevation: 70,
      light: 'sun',
      lightDirection: [-1, 0.35, 1.2],
      exposure: -0.1,
      preset: 'even',
    },
  );
}

export default [defineCaseScene('case_herringbone', createHerringboneScene)];
