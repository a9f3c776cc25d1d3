import { MathUtils } from 'three';

import { createOrange } from '../../props/fruit/citrus';
import { createBoulder } from '../../props/stones';
import { createTabletop } from '../../props/surfaces';
import { createWrinkledCloth } from '../../props/textiles';
import { createVessel } from '../../props/vessels';
import { darkenColor } from '../../scene/colors';
import { defineScene } from '../../scene/defineScene';
import { createLatheGeometry, createSurfaceGeometry, deformGeometry, smoothProfile } from '../../scene/geometry';
import { createSun } from '../../scene/lights';
import {
  createFabric,
  createGlaze,
  createMatte,
  createPaint,
  createPlaster,
  createStone,
  createWood,
} from '../../scene/materials';
import { createMesh, placeNode } from '../../scene/nodes';
import { sampleNoise } from '../../scene/noise';
import { getPolarPoint, parsePoints2 } from '../../scene/points';
import { sampleTileNoise } from '../../scene/tiles';
import type { Point2, Scene, TileSample } from '../../scene/types';
import { createPlasterBackdrop } from '../../stillLife/backdrops';
import { createStillLifeScene } from '../../stillLife/stillLifeScene';

const FURROW_SPACING = 0.085;
/** The grain of the sand hides compression. */
const SAND_IMAGE_OPTIONS = { quality: 55 };
const RING_CENTER: Point2 = [0.14, 0.14];
const OUTER_RING_RADIUS = 6.5 * FURROW_SPACING;

function sampleGrit(u: number, v: number): TileSample {
  const grain = sampleTileNoise(u, v, 170);
  return [MathUtils.smoothstep(sampleTileNoise(u + v, v - u, 130), 0.45, 1), grain];
}

/** Straight furrows, and rings around the stones. The straight ridges taper into the outermost ring's furrow. */
function getSandHeight(x: number, y: number): number {
  const wobble = 0.007 * sampleNoise(x * 3, y * 5) + 0.002 * sampleNoise(x * 22, y * 22);
  const distance = Math.hypot(x - RING_CENTER[0], y - RING_CENTER[1]) + wobble;
  const getRidgeHeight = (offset: number): number => 0.017 * Math.cos((Math.PI * offset) / FURROW_SPACING) ** 2;
  const taper = MathUtils.smoothstep(distance, OUTER_RING_RADIUS, OUTER_RING_RADIUS + 0.04);
  const height = distance < OUTER_RING_RADIUS ? getRidgeHeight(distance) : taper * getRidgeHeight(y + wobble);
  return height * (1 + 0.2 * sampleNoise(x * 7, y * 12)) + 0.0013 * sampleNoise(x * 90, y * 90);
}

function createRakedSandScene(sunElevation: number): Scene {
  const sand = createSurfaceGeometry(
    (u, v) => {
      const [x, y] = [(u - 0.5) * 1.9, (v - 0.48) * 2.5];
      return [x, y, getSandHeight(x, y)];
    },
    [420, 560],
  );
  const grit = {
    ...createMatte('#e9dfca'),
    secondColor: '#a3957c',
    pattern: { tile: sampleGrit, size: 0.7, bumpDepth: 0.0012 },
  };
  const [groundDistance, height] = getPolarPoint(1, sunElevation);
  return {
    nodes: [
      createMesh(sand, grit, { smoothAngle: 180 }),
      placeNode(createBoulder([0.19, 0.15, 0.13], '#a09b90', 2), [0.11, 0.18, 0.03], 20),
      placeNode(createBoulder([0.08, 0.07, 0.05], '#a39d90', 5), [0.27, -0.05, 0.015]),
      // The strength keeps level sand equally bright at every elevation.
      createSun({
        direction: [-0.6 * groundDistance, 0.8 * groundDistance, height],
        strength: 0.85 / height,
        angularSize: 1,
      }),
    ],
    sky: { color: '#dbe5ff', strength: 0.4 },
    camera: { position: [0, -2.4, 3.9], target: [0, -0.05, 0], focalLength: 90 },
  };
}

function createClayJarScene(isCarved: boolean): Scene {
  const color = '#b9683f';
  const profile = smoothProfile(parsePoints2('0,0 46,1 82,42 102,100 86,158 52,188 49,204 44,200 44,180', 'mm'), 26);
  const geometry = deformGeometry(createLatheGeometry(profile, 240), ([x, y, z]) => {
    const angle = Math.atan2(y, x) + 0.05 * sampleNoise(x * 30, y * 30, z * 30);
    const dimple = Math.abs(Math.sin(angle * 11 + z * 130) * Math.sin(angle * 11 - z * 130));
    const factor = isCarved ? 1 - 0.05 * dimple * (1 - MathUtils.smoothstep(z, 0.175, 0.19)) : 0.985;
    return [x * factor, y * factor, z];
  });
  const jar = createMesh(geometry, isCarved ? createStone(color, 0.12) : createPaint(darkenColor(color, 0.08), 0.08));
  const nodes = [createPlasterBackdrop('#c9cdbd', createPlaster('#ddd5c5')), jar];
  return createStillLifeScene(nodes, {
    target: [0, 0, 0.115],
    frameSize: 0.38,
    lightDirection: [-1, -0.45, 0.5],
    skyStrength: 0.45,
    preset: 'even',
  });
}

function createThreeSurfacesScene(): Scene {
  const nodes = [
    createTabletop(createWood('#6f4c34')),
    createWrinkledCloth([0.3, 0.42], createFabric('#d9ccb2', 0.22), {
      position: [-0.06, 0, 0],
      rotation: [0, 0, -14],
      wrinkleHeight: 0.011,
      seed: 4,
    }),
    placeNode(createVessel('bowl', createGlaze('#1f4c5c')), [0.035, 0.085, 0.004]),
    placeNode(createOrange(), [-0.065, -0.03, 0.004]),
    placeNode(createBoulder([0.042, 0.033, 0.024], '#a09c94', 3), [0.04, -0.09, 0.022], 30),
  ];
  return createStillLifeScene(nodes, {
    target: [0, 0.005, 0.03],
    frameSize: 0.34,
    elevation: 50,
    light: 'sun',
    lightDirection: [-1, 0.1, 0.5],
    exposure: 0.2,
  });
}

export default [
  defineScene('general_05_low_sun', () => createRakedSandScene(19), SAND_IMAGE_OPTIONS),
  defineScene('general_05_middle_sun', () => createRakedSandScene(38), SAND_IMAGE_OPTIONS),
  defineScene('general_05_high_sun', () => createRakedSandScene(68), SAND_IMAGE_OPTIONS),
  defineScene('general_05_smooth', () => createClayJarScene(false)),
  defineScene('general_05_carved', () => createClayJarScene(true)),
  defineScene('general_05_surfaces', createThreeSurfacesScene),
];
