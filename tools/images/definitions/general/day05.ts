import { MathUtils } from 'three';

import { createOrange } from '../../props/fruit';
import { createBoulder } from '../../props/stones';
import { createTabletop } from '../../props/surfaces';
import { createDrapedCloth } from '../../props/textiles';
import { createVessel } from '../../props/vessels';
import { darkenColor } from '../../scene/colors';
import { defineScene } from '../../scene/defineScene';
import { createLatheGeometry, createSurfaceGeometry, deformGeometry, smoothProfile } from '../../scene/geometry';
import { createSun } from '../../scene/lights';
import {
  createFabric,
  createGlaze,
  createPaint,
  createPlaster,
  createStone,
  createStoneware,
  createWood,
} from '../../scene/materials';
import { createMesh, placeNode } from '../../scene/nodes';
import { sampleNoise } from '../../scene/noise';
import { getPolarPoint, parsePoints2 } from '../../scene/points';
import type { Scene } from '../../scene/types';
import { createPlasterBackdrop } from '../../stillLife/backdrops';
import { createStillLifeScene } from '../../stillLife/stillLifeScene';

const FURROW_SPACING = 0.085;

function createRakedSand(sunElevation: number): Scene {
  const sand = createSurfaceGeometry(
    (u, v) => {
      const [x, y] = [(u - 0.5) * 2.4, (v - 0.5) * 3];
      const distance = Math.hypot(x - 0.14, y - 0.14);
      const phase = (distance < 6.5 * FURROW_SPACING ? distance : y) + 0.006 * sampleNoise(x * 5, y * 5);
      return [x, y, 0.008 * Math.cos((2 * Math.PI * phase) / FURROW_SPACING)];
    },
    [260, 330],
  );
  const [groundDistance, height] = getPolarPoint(1, sunElevation);
  return {
    nodes: [
      createMesh(sand, { ...createStoneware('#e6dac2', '#a89878'), specular: 0 }, { smoothAngle: 180 }),
      placeNode(createBoulder([0.19, 0.15, 0.13], '#918d84', 2), [0.12, 0.17, 0.02], 20),
      placeNode(createBoulder([0.08, 0.07, 0.05], '#8a857a', 5), [0.3, -0.01, 0.01]),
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

function createJarScene(isCarved: boolean): Scene {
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
  });
}

function createThreeSurfaces(): Scene {
  const nodes = [
    createTabletop(createWood('#6f4c34')),
    createDrapedCloth([0.3, 0.42], createFabric('#d9ccb2', 0.22), {
      position: [-0.06, 0, 0],
      rotation: [0, 0, -14],
      wrinkleHeight: 0.011,
      seed: 4,
    }),
    placeNode(createVessel('bowl', createGlaze('#1f4c5c')), [0.035, 0.085, 0.004]),
    placeNode(createOrange(), [-0.065, -0.03, 0.004]),
    placeNode({ ...createBoulder([0.042, 0.033, 0.024], '#8f8c85', 3), smoothAngle: 180 }, [0.04, -0.09, 0.022], 30),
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
  defineScene('general_05_low_sun', () => createRakedSand(19)),
  defineScene('general_05_middle_sun', () => createRakedSand(38)),
  defineScene('general_05_high_sun', () => createRakedSand(68)),
  defineScene('general_05_smooth', () => createJarScene(false)),
  defineScene('general_05_carved', () => createJarScene(true)),
  defineScene('general_05_surfaces', createThreeSurfaces),
];
