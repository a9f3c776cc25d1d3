import { createSpindleChair } from '../../props/chairs';
import { createPlumBranch, type Twig } from '../../props/flowers/plumBranch';
import { createPersimmon } from '../../props/fruit/persimmon';
import { createPaving, createTabletop, createWall } from '../../props/surfaces';
import { createBamboo } from '../../props/trees';
import { createVessel } from '../../props/vessels';
import { defineScene } from '../../scene/defineScene';
import { createClearSky, createIndoorSky, createSoftLight, createWindowLight } from '../../scene/lightRigs';
import { createSun } from '../../scene/lights';
import { createGlaze, createPaint, createPlaster, createStoneware, createWood } from '../../scene/materials';
import { createGroup, placeNode } from '../../scene/nodes';
import { parsePoints3 } from '../../scene/points';
import type { Color, Point3, Scene, SceneNode, Sky } from '../../scene/types';

const SUN_DIRECTION: Point3 = [-1, -0.8, 0.5];

const TWIGS: Twig[] = [
  {
    points: parsePoints3('4,0,170 -12,0,270 -45,0,320 -60,0,400 -130,0,470 -190,0,550', 'mm'),
    radius: 0.0052,
    bareFraction: 0.55,
  },
  { points: parsePoints3('-50,0,350 -12,10,420 -4,10,510', 'mm'), radius: 0.0024 },
  { points: parsePoints3('-43,0,318 -100,-20,335 -150,-30,380', 'mm'), radius: 0.0022 },
  { points: parsePoints3('-115,0,455 -100,0,520 -108,0,585', 'mm'), radius: 0.0018 },
  { points: parsePoints3('-4,0,190 18,-4,250 50,-10,280 75,-10,335', 'mm'), radius: 0.0028, bareFraction: 0.45 },
];

function createVaseScene(light: SceneNode, sky: Sky): Scene {
  const persimmon = createPersimmon();
  const vase = createGroup([createVessel('pearVase', createGlaze('#94b3a4', '#83a596')), createPlumBranch(TWIGS)]);
  return {
    nodes: [
      createWall(createPlaster('#e6e0d4'), 0.2),
      createTabletop(createWood('#a07650', 0.45), [2, 0.9]),
      placeNode(vase, [0.035, 0.06, 0]),
      placeNode(createVessel('plate', createStoneware('#e9e2d3')), [-0.135, -0.08, 0], 0, 0.92),
      placeNode(persimmon, [-0.175, -0.07, 0.007], 20),
      placeNode(persimmon, [-0.095, -0.09, 0.007], 65, 0.95),
      placeNode(persimmon, [0.125, -0.13, 0], 40),
      light,
    ],
    sky,
    camera: { position: [0.01, -1.65, 0.5], target: [0.01, 0, 0.262], focalLength: 80, fStop: 11 },
    sampleCount: 4,
  };
}

function createVaseSunlight(color: Color, strength: number, angularSize = 0.45): SceneNode {
  return createWindowLight({
    direction: SUN_DIRECTION,
    target: [0.04, -0.03, 0.27],
    size: [0.66, 0.74],
    distance: 1.2,
    paneCounts: [1, 1],
    angularSize,
    color,
    strength,
  });
}

function createGardenWallScene(): Scene {
  return {
    nodes: [
      createPaving('#b9b2a2', [8, 8]),
      createWall(createPlaster('#f2ede2'), 0.4, [10, 5]),
      placeNode(createSpindleChair(createPaint('#a8382a')), [-0.42, 0.1, 0], 8),
      placeNode(createBamboo(7, 3), [-2.35, -2.5, 0], 0, 1.25),
      createSun({ direction: [-1, -1, 0.55], strength: 1.7, angularSize: 0.6 }),
    ],
    sky: createClearSky(0.5),
    camera: { position: [0.1, -4.6, 1.1], target: [0.05, 0, 0.9], focalLength: 72 },
  };
}

export default [
  defineScene('general_03_hard', () => createVaseScene(createVaseSunlight('#fff1da', 1.9), createIndoorSky(0.42))),
  defineScene('general_03_hazy', () => createVaseScene(createVaseSunlight('#fff5e6', 1.5, 7), createIndoorSky(0.5))),
  defineScene('general_03_soft', () => createVaseScene(createSoftLight(SUN_DIRECTION, 1), createIndoorSky(0.5))),
  defineScene('general_03_dusk', () =>
    createVaseScene(createVaseSunlight('#ffb866', 2), { color: '#cfcbe6', strength: 0.22 }),
  ),
  defineScene('general_03_garden_wall', createGardenWallScene),
];
