import { createPersimmon } from '../../props/fruit';
import { createPlumBranch, type Twig } from '../../props/plumBranch';
import { createTabletop, createWall } from '../../props/surfaces';
import { createVessel } from '../../props/vessels';
import { defineScene } from '../../scene/defineScene';
import { createIndoorSky, createSoftLight, createWindowLight } from '../../scene/lightRigs';
import { createGlaze, createPlaster, createStoneware, createWood } from '../../scene/materials';
import { createGroup, placeNode } from '../../scene/primitives';
import type { Color, Scene, SceneNode, Sky } from '../../scene/types';

const TWIGS: Twig[] = [
  {
    points: [
      [0.004, 0, 0.17],
      [-0.012, 0, 0.27],
      [-0.045, 0, 0.32],
      [-0.06, 0, 0.4],
      [-0.13, 0, 0.47],
      [-0.19, 0, 0.55],
    ],
    radius: 0.0052,
    bareFraction: 0.55,
  },
  {
    points: [
      [-0.05, 0, 0.35],
      [-0.012, 0.01, 0.42],
      [-0.004, 0.01, 0.51],
    ],
    radius: 0.0024,
  },
  {
    points: [
      [-0.043, 0, 0.318],
      [-0.1, -0.02, 0.335],
      [-0.15, -0.03, 0.38],
    ],
    radius: 0.0022,
  },
  {
    points: [
      [-0.115, 0, 0.455],
      [-0.1, 0, 0.52],
      [-0.108, 0, 0.585],
    ],
    radius: 0.0018,
  },
  {
    points: [
      [-0.004, 0, 0.19],
      [0.018, -0.004, 0.25],
      [0.06, -0.01, 0.28],
      [0.105, -0.02, 0.34],
    ],
    radius: 0.0028,
    bareFraction: 0.45,
  },
];

function createStillLife(light: SceneNode, sky: Sky): Scene {
  const persimmon = createPersimmon();
  const vase = createGroup([createVessel('pearVase', createGlaze('#9dbfae', '#7fa896')), createPlumBranch(TWIGS)]);
  return {
    nodes: [
      createWall(createPlaster('#e2dbcd'), 0.2),
      createTabletop(createWood('#96683f'), [2, 0.8]),
      placeNode(vase, [0.06, 0.07, 0]),
      placeNode(createVessel('plate', createStoneware('#e9e2d3')), [-0.115, -0.09, 0], 0, 0.92),
      placeNode(persimmon, [-0.155, -0.08, 0.007], 20),
      placeNode(persimmon, [-0.075, -0.1, 0.007], 65, 0.95),
      placeNode(persimmon, [0.055, -0.17, 0], 40),
      light,
    ],
    sky,
    camera: { position: [0, -1.65, 0.5], target: [0, 0, 0.262], focalLength: 80, fStop: 9 },
  };
}

function createSunPatch(color: Color, strength: number): SceneNode {
  return createWindowLight({
    direction: [-1, -0.95, 0.5],
    target: [0.02, 0.07, 0.27],
    size: [0.5, 0.68],
    distance: 1.2,
    barWidth: 0.014,
    angularSize: 0.45,
    color,
    strength,
  });
}

export default [
  defineScene('general_03_hard', () => createStillLife(createSunPatch('#fff1da', 1.7), createIndoorSky(0.42))),
  defineScene('general_03_soft', () => createStillLife(createSoftLight([-1, -0.6, 0.55], 1), createIndoorSky(0.5))),
  defineScene('general_03_dusk', () =>
    createStillLife(createSunPatch('#ffb060', 1.8), { color: '#b4c0f0', strength: 0.24 }),
  ),
];
