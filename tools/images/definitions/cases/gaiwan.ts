import { createFilledTeacup, createTea } from '../../props/teaware';
import { createFabric, createGlaze, createPaint } from '../../scene/materials';
import { createGroup, placeNode } from '../../scene/nodes';
import { parsePoints2 } from '../../scene/points';
import { createHoop, createLathe } from '../../scene/primitives';
import type { GroupNode, MeshNode, Scene } from '../../scene/types';
import { createPlasterBackdrop } from '../../stillLife/backdrops';
import { createStillLifeScene } from '../../stillLife/stillLifeScene';
import { defineCaseScene } from './defineCaseImage';

const PORCELAIN = createGlaze('#e9efe6', '#dbe6dc');

/** Painted lines at each "radius,height" of rings, in millimetres. */
function createCobaltLines(rings: string): MeshNode[] {
  return parsePoints2(rings, 'mm').map(([radius, z]) =>
    createHoop(radius, 0.00055, createPaint('#27468f', 0.2), { position: [0, 0, z] }),
  );
}

function createGaiwan(): GroupNode {
  const saucer = [
    createLathe('0,0 26,0 28,1 29,4 44,8 55,15 55,16.5 43,10.5 26,8 22,8 20,5 0,5', PORCELAIN),
    ...createCobaltLines('55,16.3'),
  ];
  const bowl = [
    createLathe(
      '0,7 16,5 18,5.5 18,11 21,13 33,23 39,42 43,56 50,65 50,66.4 47,64.5 41,56 37,42 31,25 18,16 0,15',
      PORCELAIN,
    ),
    ...createCobaltLines('50.1,66.1 18,10.4 30.8,20.5'),
    createTea(0.0412, 0.0555, '#fad088'),
  ];
  const lid = [
    createLathe('0,14 20,11 34,4 40,0 42,0.6 40,2.4 33,9 21,15 11,17 9.5,19 12,26 11,26.6 8,20 0,19', PORCELAIN),
    ...createCobaltLines('11.6,26.4 39.4,2.8 37.2,5.1'),
  ];
  return createGroup([
    ...saucer,
    ...bowl,
    createGroup(lid, { position: [0.0085, 0.009, 0.0645], rotation: [7, -7, 0] }),
  ]);
}

function createGaiwanScene(): Scene {
  const cup = createFilledTeacup(PORCELAIN);
  return createStillLifeScene(
    [
      createPlasterBackdrop('#d9d2c0', createFabric('#4a5a72', 0.11), 0.125),
      createGaiwan(),
      placeNode(cup, [0.036, -0.09, 0], 0, 0.54),
    ],
    {
      target: [-0.001, -0.01, 0.035],
      frameSize: 0.205,
      elevation: 27,
      lightDirection: [-1, -0.6, 0.75],
      skyStrength: 0.4,
      exposure: 0.05,
      sampleCount: 4,
    },
  );
}

export default [defineCaseScene('case_gaiwan', createGaiwanScene)];
