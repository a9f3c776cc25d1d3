import { createPiercedWall } from '../../props/architecture';
import { createBicycle } from '../../props/bicycle';
import { createSailingBoat } from '../../props/boats';
import { createSpindleChair } from '../../props/chairs';
import { createPear } from '../../props/fruit/appleAndPear';
import { createBoulder } from '../../props/stones';
import { createTabletop } from '../../props/surfaces';
import { createFilledTeacup } from '../../props/teaware';
import { createFrontalCamera } from '../../scene/cameras';
import { darkenColor } from '../../scene/colors';
import { defineScene } from '../../scene/defineScene';
import { createClearSky, createIndoorSky } from '../../scene/lightRigs';
import { createSun } from '../../scene/lights';
import { WALNUT } from '../../scene/materialPresets';
import { createGlaze, createMatte, createPaint, createPlaster } from '../../scene/materials';
import { placeNode } from '../../scene/nodes';
import { createArchOutline } from '../../scene/outlines';
import { sampleRunningBond, sampleTileNoise } from '../../scene/tiles';
import type { Material, Scene, SceneNode, TileSample } from '../../scene/types';
import { createFloorBackdrop, createPlasterBackdrop } from '../../stillLife/backdrops';
import { createStillLifeScene } from '../../stillLife/stillLifeScene';

const ARCH_COLOR = '#c8603c';

function sampleBrickwork(u: number, v: number): TileSample {
  const { isJoint, shade } = sampleRunningBond([u, v], [10, 22], [0.065, 0.16]);
  return isJoint ? [1, 0] : [0.4 * shade ** 2, 0.7 + 0.3 * sampleTileNoise(u, v, 90)];
}

const BRICKWORK: Material = {
  ...createMatte(darkenColor(ARCH_COLOR, 0.14)),
  secondColor: '#d8966c',
  pattern: { tile: sampleBrickwork, size: 3.6, bumpDepth: 0.012 },
};

function createTallArchScene(wall: Material): Scene {
  return {
    nodes: [
      createTabletop(createMatte('#e6d3b4'), [80, 70]),
      createPiercedWall([30, 1.6, 16], [createArchOutline(3.6, 9, -0.6)], wall),
      placeNode(createBicycle('#f3efe6'), [2.9, -0.5, 0], 180),
      createSun({ direction: [-1, -0.8, 0.9], strength: 1.5 }),
    ],
    sky: createClearSky(),
    camera: createFrontalCamera([-1.5, 11], 2.2),
  };
}

function createRockScene(companions: SceneNode[]): Scene {
  const rocks = [
    placeNode(createBoulder([0.06, 0.05, 0.15], '#77807c', 2), [-0.03, 0.06, 0.03]),
    placeNode(createBoulder([0.05, 0.04, 0.075], '#77807c', 4), [0.035, 0.06, 0.01]),
    placeNode(createBoulder([0.04, 0.035, 0.035], '#77807c', 6), [-0.08, 0.03, 0.005]),
  ];
  const nodes = [createPlasterBackdrop('#e9e4d4', createPaint('#a9c2bd', 0.16), 0.6), ...rocks, ...companions];
  const scene = createStillLifeScene(nodes, { target: [0, 0, 0.085], frameSize: 0.37, elevation: 9, skyStrength: 0.6 });
  return { ...scene, camera: { ...scene.camera, fStop: undefined } };
}

function createMiniatureBoats(): SceneNode[] {
  const boat = createSailingBoat('#4a3424', '#c9482a');
  return [placeNode(boat, [0.06, -0.1, 0], 10, 0.0065), placeNode(boat, [0.105, -0.02, 0], 10, 0.005)];
}

function createGiantPearScene(): Scene {
  return {
    nodes: [
      createFloorBackdrop('#b9cbd0', '#c39462', 1),
      placeNode(createPear('#b9bd4a', '#a8982f'), [0.32, 0.2, 0], 0, 19),
      placeNode(createSpindleChair(WALNUT), [-0.72, -0.3, 0], 35),
      createSun({ direction: [-1, -0.9, 0.7], strength: 1.4, angularSize: 12 }),
    ],
    sky: createIndoorSky(0.5),
    camera: createFrontalCamera([-0.45, 2.65], 1.1),
  };
}

export default [
  defineScene('general_12_arch', () => createTallArchScene(createPlaster(ARCH_COLOR, 0))),
  defineScene('general_12_brick_arch', () => createTallArchScene(BRICKWORK)),
  defineScene('general_12_rock_with_cup', () =>
    createRockScene([placeNode(createFilledTeacup(createGlaze('#c9553a')), [0.07, -0.08, 0])]),
  ),
  defineScene('general_12_rock_with_boats', () => createRockScene(createMiniatureBoats())),
  defineScene('general_12_pear', createGiantPearScene),
];
