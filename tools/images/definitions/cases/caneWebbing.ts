import { mapRange } from '../../mapRange';
import { createLemon } from '../../props/fruit/citrus';
import { createWall } from '../../props/surfaces';
import { createVessel } from '../../props/vessels';
import { createCaneWebbing } from '../../props/weaving';
import { OAK } from '../../scene/materialPresets';
import { createGlaze, createMatte, createMetal, createPaint, createPlaster } from '../../scene/materials';
import { createGroup, placeNode } from '../../scene/nodes';
import { createRectangleOutline, createSemicircleOutline, mirrorOutline } from '../../scene/outlines';
import { createBox, createExtrusion, createLathe, createTube } from '../../scene/primitives';
import type { GroupNode, Point2, Point3, Scene } from '../../scene/types';
import { createStillLifeScene } from '../../stillLife/stillLifeScene';
import { defineCaseScene, DENSE_PATTERN_QUALITY } from './defineCaseImage';

const ARCH_RADIUS = 0.15;
const PAINT = createPaint('#3f5d4b', 0.5);

/** The origin is the centre of the arch, on the front of the door. */
function createCanedDoor(): GroupNode {
  const arch = createSemicircleOutline(ARCH_RADIUS, 41);
  const leftSide = mapRange(12, (index): Point2 => [-ARCH_RADIUS, -0.025 * (index + 1)]);
  const opening = [...mirrorOutline(leftSide), ...arch, ...leftSide];
  return createGroup([
    createExtrusion(createRectangleOutline(0.41, [-0.4, 0.19]), 0.006, PAINT, {
      holes: [opening],
      bevelRadius: 0.0015,
    }),
    createExtrusion(createRectangleOutline(1.2, [-0.5, 0.205]), 0.002, PAINT, {
      holes: [opening],
      position: [0, 0.005, 0],
    }),
    createTube(
      opening.map(([x, z]): Point3 => [x, 0.003, z]),
      0.0048,
      createPaint('#d9b071'),
    ),
    createGroup([createCaneWebbing(0.28, 0.025)], { position: [0, 0.0105, -0.085], rotation: [90, 0, 0] }),
    createLathe('7,0 5,4 5,12 12,17 12,22 0,25', createMetal('#e3bb66', 0.35), {
      position: [0.18, 0, -0.12],
      rotation: [90, 0, 0],
    }),
  ]);
}

function createCabinetScene(): Scene {
  return createStillLifeScene(
    [
      createCanedDoor(),
      createBox([1.2, 0.2, 0.7], createMatte('#2a2018'), { position: [0, 0.16, -0.5] }),
      createBox([1.3, 0.3, 0.02], OAK, { position: [0, 0.135, 0.203] }),
      createWall(createPlaster('#e6dac3'), 0.27),
      placeNode(createVessel('bowl', createGlaze('#b9603c')), [-0.09, 0.1, 0.223], 0, 0.9),
      placeNode(createLemon(), [0.06, 0.06, 0.223], 20, 0.85),
    ],
    {
      target: [0, 0, 0.045],
      frameSize: 0.58,
      elevation: 9,
      light: 'sun',
      lightDirection: [-1, -0.6, 0.6],
      exposure: 0.05,
    },
  );
}

export default [defineCaseScene('case_cane_webbing', createCabinetScene, DENSE_PATTERN_QUALITY)];
