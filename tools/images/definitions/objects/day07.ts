import { mapRange } from '../../mapRange';
import { createKettle } from '../../props/kettles';
import { createStool, STOOL_HEIGHT } from '../../props/stools';
import { createDomeLamp } from '../../props/tableLamps';
import { createMug, createTeapot } from '../../props/teaware';
import { createJug, createVessel } from '../../props/vessels';
import { defineScene } from '../../scene/defineScene';
import { interpolatePolyline, interpolateValues, smoothProfile } from '../../scene/geometry';
import { OAK } from '../../scene/materialPresets';
import { createFabric, createGlaze, createMetal, createPaint, createWood } from '../../scene/materials';
import { createGroup, placeNode, rotateNode } from '../../scene/nodes';
import { sampleNoise } from '../../scene/noise';
import { getPolarPoint, parsePoints2 } from '../../scene/points';
import { createLathe, createTube } from '../../scene/primitives';
import type { GroupNode, Material, MeshNode, Scene } from '../../scene/types';
import {
  createFloorBackdrop,
  createPaintedBackdrop,
  createPlasterBackdrop,
  createShelfBackdrop,
} from '../../stillLife/backdrops';
import { defineCutout } from '../../stillLife/defineCutout';
import { createStillLifeScene } from '../../stillLife/stillLifeScene';

const BOWL_PROFILE = parsePoints2('0,0 26,0 28,8 50,22 63,48 66,68 63,68 58,46 45,25 24,14 0,12', 'mm');
const CREAM_GLAZE = createGlaze('#efe8d8', '#e6ddc9');
const BLUE_GLAZE = createGlaze('#2f4f7c');
const OCHRE_GLAZE = createGlaze('#d6a04a');
const ORANGE_ENAMEL = createPaint('#c2623a', 0.25);

/** A gold seam through the given angles about Z and the matching fractions of BOWL_PROFILE. */
function createSeam(angles: number[], profileFractions: number[]): MeshNode {
  const profile = smoothProfile(BOWL_PROFILE);
  const points = mapRange(70, (_, fraction) => {
    const [radius, height] = interpolatePolyline(profile, interpolateValues(profileFractions, fraction));
    const angle = interpolateValues(angles, fraction) + 4 * sampleNoise(height * 90, angles[0] + 0.5);
    return [...getPolarPoint(radius, angle), height] as const;
  });
  return createTube(points, [0.0007, 0.0012, 0.0008, 0.0014, 0.0008, 0.001], {
    ...createMetal('#f7c85a', 0.45),
    metallic: 0.7,
  });
}

function createMendedBowl(): GroupNode {
  return createGroup([
    createLathe(BOWL_PROFILE, { ...createGlaze('#27404e', '#1a2630'), roughness: 0.25 }),
    createSeam([-85, -100, -122, -100, -85], [0.2, 0.55, 1]),
    createSeam([-97, -66, -52, -66, -97], [0.34, 0.55, 0.82]),
    createSeam([50, 70, 80, 105], [0.3, 1]),
    createSeam([135, 122, 82], [0.5, 0.66, 0.79]),
  ]);
}

function createBedsideStoolScene(): Scene {
  return createStillLifeScene(
    [
      createFloorBackdrop('#d9d2c0', '#9a7550', 0.24),
      rotateNode(createStool(OAK), 98),
      placeNode(createDomeLamp(ORANGE_ENAMEL), [-0.04, 0.04, STOOL_HEIGHT]),
      placeNode(createMug(BLUE_GLAZE, '#5a2e12'), [0.07, -0.07, STOOL_HEIGHT], -15),
    ],
    {
      target: [0.02, 0, 0.5],
      frameSize: 0.68,
      elevation: 14,
      light: 'window',
      lightDirection: [-1, -0.8, 0.6],
      skyStrength: 0.55,
    },
  );
}

function createTrioScene(jug: Material, bowl: Material, mug: Material): Scene {
  return createStillLifeScene(
    [
      createPaintedBackdrop('#9fb0a0', OAK, 0.17),
      placeNode(createJug(jug), [-0.02, 0.07, 0], 8),
      placeNode(createVessel('bowl', bowl), [-0.062, -0.085, 0], 0, 0.88),
      placeNode(createMug(mug), [0.068, -0.05, 0], -25, 0.92),
    ],
    { target: [0, 0, 0.085], frameSize: 0.41, elevation: 17 },
  );
}

function createMendedBowlScene(): Scene {
  return createStillLifeScene(
    [createPlasterBackdrop('#c9b99c', createFabric('#ddd3bf', 0.12), 0.4), createMendedBowl()],
    {
      target: [0.003, 0, 0.036],
      frameSize: 0.22,
      elevation: 32,
    },
  );
}

function createEmptyShelfScene(): Scene {
  return createStillLifeScene([createShelfBackdrop('#e3dccb', OAK)], {
    target: [0, 0, 0.18],
    frameSize: 0.72,
    elevation: 8,
  });
}

export default [
  defineScene('objects_07_bedside', createBedsideStoolScene),
  defineScene('objects_07_matched', () => createTrioScene(CREAM_GLAZE, CREAM_GLAZE, CREAM_GLAZE)),
  defineScene('objects_07_mixed', () => createTrioScene(BLUE_GLAZE, createWood('#94582e', 0.15), OCHRE_GLAZE)),
  defineScene('objects_07_mended', createMendedBowlScene),
  defineScene('objects_07_shelf', createEmptyShelfScene, { size: [720, 600] }),
  defineCutout('objects_07_cutout_kettle', () => createKettle(createPaint('#2f5a4c', 0.2)), [405, 405], {
    target: [-0.03, 0, 0.111],
    frameSize: 0.28,
  }),
  defineCutout('objects_07_cutout_lamp', () => createDomeLamp(ORANGE_ENAMEL), [375, 495], {
    target: [0, 0, 0.152],
    frameSize: 0.34,
  }),
  defineCutout('objects_07_cutout_jug', () => createJug(BLUE_GLAZE), [270, 300], {
    target: [0.018, 0, 0.089],
    frameSize: 0.212,
  }),
  defineCutout('objects_07_cutout_teapot', () => createTeapot(createGlaze('#9dbfae')), [375, 225], {
    target: [0, 0, 0.058],
    frameSize: 0.25,
  }),
  defineCutout('objects_07_cutout_bowl', createMendedBowl, [225, 150], { target: [0, 0, 0.037], frameSize: 0.15 }),
  defineCutout('objects_07_cutout_mug', () => createMug(OCHRE_GLAZE), [195, 165], {
    target: [0.016, 0, 0.043],
    frameSize: 0.13,
  }),
];
