import { mapRange } from '../../mapRange';
import { createTabletop } from '../../props/surfaces';
import { createFilledTeacup } from '../../props/teaware';
import { createRandom, pickItem, type Random } from '../../random';
import {
  createFabric,
  createGlaze,
  createMatte,
  createMetal,
  createPaint,
  createPlaster,
  createWood,
} from '../../scene/materials';
import { createGroup, mirrorNodes, placeNode, repeatNode, repeatRadially } from '../../scene/nodes';
import { parsePoints2, parsePoints3 } from '../../scene/points';
import { createBox, createExtrusion, createLathe, createSphere, createTube } from '../../scene/primitives';
import type { GroupNode, Material, MeshNode, Scene } from '../../scene/types';
import { createStillLifeScene } from '../../stillLife/stillLifeScene';
import { defineCaseScene } from './defineCaseImage';

const DIGITS = [0, 0, 0, 0, 0, 0, 2, 5, 8];
const ROD_SPACING = 0.026;
const BEAD_LENGTH = 0.0135;
const HALF_WIDTH = 0.128;
/** The y coordinates of the centres of the frame's bars. */
const [BOTTOM_Y, BEAM_Y, TOP_Y] = [-0.083, 0.025, 0.083];
const BAR_WIDTH = 0.011;
const FRAME_WOOD: Material = { ...createWood('#4d2a1a', 0.25), roughness: 0.35 };
const BRASS: Material = { ...createMetal('#dcb25e', 0.45), metallic: 0.7 };

/** count beads that are stacked from the bar at barY, in the direction of sign. */
function createBeadStack(count: number, barY: number, sign: number, random: Random): MeshNode[] {
  return mapRange(count, (index) => {
    const wood = {
      ...createWood(pickItem(random, ['#a8482a', '#973c22', '#b4572f']), 0.08),
      roughness: 0.24,
      specular: 0.5,
    };
    const y = barY + sign * (BAR_WIDTH / 2 + (index + 0.5) * BEAD_LENGTH);
    return createLathe('2,-6.7 6,-6.5 10.4,-3.6 11.6,0 10.4,3.6 6,6.5 2,6.7', wood, {
      position: [0, y, 0.014],
      rotation: [90, 0, 0],
    });
  });
}

function createRod(digit: number, random: Random): GroupNode {
  const [fiveCount, oneCount] = [Math.floor(digit / 5), digit % 5];
  return createGroup([
    createTube(
      [
        [0, BOTTOM_Y, 0.014],
        [0, TOP_Y, 0.014],
      ],
      0.0019,
      createPaint('#dcc08a'),
    ),
    ...createBeadStack(fiveCount, BEAM_Y, 1, random),
    ...createBeadStack(2 - fiveCount, TOP_Y, -1, random),
    ...createBeadStack(oneCount, BEAM_Y, -1, random),
    ...createBeadStack(5 - oneCount, BOTTOM_Y, 1, random),
  ]);
}

function createAbacus(): GroupNode {
  const random = createRandom(4);
  const cornerPlate = createGroup(
    [
      createExtrusion(parsePoints2('6,6 -26,6 -30,0 -26,-6 -6,-6 -6,-26 0,-30 6,-26', 'mm'), 0.026, BRASS, {
        rotation: [-90, 0, 0],
        bevelRadius: 0.0005,
      }),
      ...parsePoints3('0,0,0 -21,0,0 0,-21,0', 'mm').map((position) => createSphere(0.0017, BRASS, { position })),
    ],
    { position: [HALF_WIDTH, TOP_Y, 0.0268] },
  );
  return createGroup([
    ...[BOTTOM_Y, BEAM_Y, TOP_Y].map((y) =>
      createBox([2 * HALF_WIDTH - BAR_WIDTH + 0.002, BAR_WIDTH, 0.0258], FRAME_WOOD, { position: [0, y, 0] }),
    ),
    mirrorNodes([createBox([BAR_WIDTH, 2 * TOP_Y + BAR_WIDTH, 0.026], FRAME_WOOD, { position: [HALF_WIDTH, 0, 0] })]),
    repeatRadially(mirrorNodes([cornerPlate]), 2),
    ...DIGITS.map((digit, index) => placeNode(createRod(digit, random), [(index - 4) * ROD_SPACING, 0, 0])),
  ]);
}

/** A thread-bound account book with a blank title slip. */
function createLedger(): GroupNode {
  const thread = createMatte('#efe6d0');
  return createGroup([
    createBox([0.139, 0.199, 0.008], thread),
    createBox([0.14, 0.2, 0.001], createFabric('#27405f', 0.08), { position: [0, 0, 0.008] }),
    createBox([0.026, 0.11, 0.0003], thread, { position: [-0.046, 0.034, 0.009] }),
    createTube('56,-100,9.4 56,100,9.4', 0.0006, thread),
    repeatNode(createTube('56,-78,9.4 69,-78,9.4 70.6,-78,7 70.6,-78,0', 0.0006, thread), 4, [0, 0.052, 0]),
  ]);
}

function createAbacusScene(): Scene {
  return createStillLifeScene(
    [
      createTabletop(createPlaster('#a9b9a0', 0), [2, 2]),
      placeNode(createAbacus(), [0, -0.05, 0], 9),
      placeNode(createLedger(), [-0.085, 0.19, 0], -14),
      placeNode(createFilledTeacup(createGlaze('#efe9da')), [0.09, 0.14, 0], 0, 0.9),
    ],
    { target: [0, 0, 0.015], frameSize: 0.42, elevation: 68, lightDirection: [-1, 0.2, 1], exposure: 0.1 },
  );
}

export default [defineCaseScene('case_abacus', createAbacusScene)];
