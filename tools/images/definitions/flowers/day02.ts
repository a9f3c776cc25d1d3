import { createBlade } from '../../props/flowers/blade';
import { CAMELLIA_LEAF, createCamelliaHead } from '../../props/flowers/branches';
import { createTulip } from '../../props/flowers/bulbs';
import { createBunchPoses } from '../../props/flowers/bunch';
import { createChrysanthemum } from '../../props/flowers/gardenFlowers';
import { createShallowLiquid } from '../../props/liquids';
import { createTabletop } from '../../props/surfaces';
import { createVessel } from '../../props/vessels';
import { defineScene } from '../../scene/defineScene';
import { LIMESTONE, WALNUT } from '../../scene/materialPresets';
import { createGlaze, createStoneware } from '../../scene/materials';
import { createGroup, placeNode, scaleNode } from '../../scene/nodes';
import { createLathe } from '../../scene/primitives';
import type { GroupNode, Scene } from '../../scene/types';
import { createCurtainBackdrop } from '../../stillLife/backdrops';
import { createPottingBench } from '../../stillLife/outdoorSettings';
import { createStillLifeScene } from '../../stillLife/stillLifeScene';

const STEM_LENGTHS = { short: 0.062, medium: 0.15, long: 0.25 };

function createTulipVase(profile: string, paths: string[]): GroupNode {
  const tulips = paths.map((path, index) =>
    createTulip({ path }, '#f6c432', { leafFractions: index % 2 ? [] : [0.28], leafAngle: index ? -50 : 50 }),
  );
  return createGroup([createLathe(profile, createStoneware('#efe7d6')), ...tulips]);
}

function createMouthScene(): Scene {
  const narrowVase = createTulipVase('0,0 32,0 38,3 48,50 42,120 20,175 17,215 19,225 15,224 13,180', [
    '-3,0,170 -8,0,225 -18,0,300 -36,0,365',
    '0,3,170 0,6,225 0,10,320 4,12,415',
    '3,0,170 8,-2,225 18,-6,290 38,-12,345',
  ]);
  const wideVase = createTulipVase('0,0 34,0 40,3 48,45 60,95 68,120 64,120 44,45 0,10', [
    '-10,0,50 -58,-6,124 -92,-14,164 -126,-20,188',
    '5,10,50 18,56,124 34,84,190 52,96,245',
    '10,0,50 57,-14,124 88,-24,158 114,-32,172',
  ]);
  return createStillLifeScene(
    [createPottingBench(), placeNode(narrowVase, [-0.165, 0.06, 0]), placeNode(wideVase, [0.085, -0.03, 0], 0, 0.96)],
    { target: [0.002, 0, 0.24], frameSize: 0.74, elevation: 15 },
  );
}

function createHeightScene(length: number): Scene {
  const poses = createBunchPoses({
    stemCount: 5,
    mouthRadius: 0.02,
    mouthHeight: 0.125,
    lengthRange: [length * 0.65, length * 1.1],
    spreadAngle: 10 + 3.6 / length,
    seed: 4,
  });
  return createStillLifeScene(
    [
      createCurtainBackdrop('#e8e0cf', WALNUT, 0.22),
      scaleNode(createVessel('moonJar', createGlaze('#35527c')), 0.62),
      ...poses.map((pose) => createChrysanthemum(pose, '#ee8a3c', [0.58])),
    ],
    { target: [0, 0, 0.205], frameSize: 0.53, elevation: 9, lightDirection: [-1, -0.7, 0.55] },
  );
}

function createFloatingScene(): Scene {
  const leaf = createGroup([createBlade({ ...CAMELLIA_LEAF, angles: [-8, 0, 6] })], { rotation: [-86, 0, 0] });
  return createStillLifeScene(
    [
      createTabletop(LIMESTONE),
      createVessel('shallowBowl', createGlaze('#2f4a52')),
      createShallowLiquid(0.096, 0.033, '#12262c', '#28444a'),
      placeNode(createCamelliaHead('#d42a3c'), [-0.03, 0.028, 0.033]),
      placeNode(createCamelliaHead('#f7c2c8'), [0.038, -0.012, 0.033], 30, 0.85),
      placeNode(leaf, [-0.025, 0.005, 0.036], 150),
      placeNode(leaf, [-0.005, 0.035, 0.036], -62, 0.9),
    ],
    { target: [0, 0, 0.03], frameSize: 0.32, elevation: 52, lightDirection: [-1, 0.1, 0.8] },
  );
}

export default [
  defineScene('flowers_02_mouths', createMouthScene),
  ...Object.entries(STEM_LENGTHS).map(([name, length]) =>
    defineScene(`flowers_02_${name}`, () => createHeightScene(length)),
  ),
  defineScene('flowers_02_floating', createFloatingScene),
];
