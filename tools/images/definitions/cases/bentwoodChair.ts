import { createCaneWebbing } from '../../props/weaving';
import { createMetal, createWood } from '../../scene/materials';
import { createGroup, mirrorNodes, placeNode } from '../../scene/nodes';
import { parsePoints3 } from '../../scene/points';
import { createHoop, createLathe, createSphere, createTube } from '../../scene/primitives';
import type { GroupNode, Material, MeshNode, Point3, Scene } from '../../scene/types';
import { createFloorBackdrop } from '../../stillLife/backdrops';
import { createStillLifeScene } from '../../stillLife/stillLifeScene';
import { defineCaseScene } from './defineCaseImage';

const BEECH: Material = { ...createWood('#6e3b1e', 0.3), roughness: 0.28, specular: 0.5 };

/** One rod that follows halfPath up to x = 0 and its mirror image down again. */
function createSymmetricalRod(halfPath: string, radii: number[]): MeshNode {
  const points = parsePoints3(halfPath, 'mm');
  const mirroredPoints = points.slice(0, -1).map(([x, y, z]): Point3 => [-x, y, z]);
  return createTube([...points, ...mirroredPoints.reverse()], radii, BEECH);
}

/** The six parts of a No. 14 chair: back hoop, inner loop, seat, two front legs and leg ring. */
function createBentwoodChair(): GroupNode {
  const screwHeads = parsePoints3('162,150,445 171,186,300 151,-141,300', 'mm').map((position) =>
    createSphere(0.005, createMetal('#c9a35c'), { position }),
  );
  return createGroup([
    createSymmetricalRod(
      '-198,268,0 -172,205,170 -150,158,440 -176,200,620 -196,240,755 -146,268,862 0,280,902',
      [0.013, 0.017, 0.013, 0.0125, 0.013, 0.017, 0.013],
    ),
    createSymmetricalRod('-58,178,450 -76,208,590 -118,246,750 -92,270,846 0,279,880', [0.0095]),
    createLathe('168,430 198,428 205,436 206,452 200,463 180,465 168,461 166,446 168,430', BEECH),
    placeNode(createCaneWebbing(0.174, 0.019), [0, 0, 0.459]),
    mirrorNodes([
      createTube('132,-124,432 140,-132,260 152,-148,110 174,-178,0', [0.017, 0.018, 0.014, 0.0115], BEECH),
      ...screwHeads,
    ]),
    createHoop(0.192, 0.009, BEECH, { position: [0, 0.033, 0.3] }),
  ]);
}

function createChairScene(): Scene {
  return createStillLifeScene(
    [createFloorBackdrop('#dccfb8', '#c39a6b', 0.5), placeNode(createBentwoodChair(), [-0.08, 0, 0], -24)],
    {
      target: [0.04, 0.05, 0.43],
      frameSize: 1.2,
      elevation: 20,
      light: 'sun',
      lightDirection: [-0.62, -1, 0.52],
      preset: 'even',
    },
  );
}

export default [defineCaseScene('case_bentwood_chair', createChairScene)];
