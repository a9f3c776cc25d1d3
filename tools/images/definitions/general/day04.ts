import { mapRange } from '../../mapRange';
import { createSailingBoat } from '../../props/boats';
import { createCelestialDisc, createPaintedSky, createRidge, createStillWater } from '../../props/landscape';
import { createFilledTeacup, createTeapot } from '../../props/teaware';
import { createFramedCamera, createFrontalCamera } from '../../scene/cameras';
import { defineScene } from '../../scene/defineScene';
import { createSurfaceGeometry, deformGeometry } from '../../scene/geometry';
import { createClearSky, createWindowLight } from '../../scene/lightRigs';
import { createSpotLight, createSun } from '../../scene/lights';
import { createGlaze, createGlow, createMatte, createWood } from '../../scene/materials';
import { createGroup, createMesh, placeNode } from '../../scene/nodes';
import { sampleNoise } from '../../scene/noise';
import { parsePoints2, parsePoints3 } from '../../scene/points';
import { createBox, createExtrusion, createLathe, createPlane, createRods } from '../../scene/primitives';
import type { Color, Scene } from '../../scene/types';
import { createBoardedBackdrop } from '../../stillLife/backdrops';

function createSnowyCabin(): Scene {
  const snow = createMatte('#f2f4f8');
  const ground = createSurfaceGeometry(
    (u, v) => [(u - 0.5) * 40, (v - 0.5) * 40, 0.22 * sampleNoise(u * 13, v * 17) + 0.1],
    [90, 90],
  );
  const bars = createRods('0,0,-0.4 0,0,0.4; -0.4,0,0 0.4,0,0', 0.02, createMatte('#2c2420'));
  const fir = createGroup(
    mapRange(9, (index, fraction) => {
      const tier = createLathe('0,0 900,0 500,380 0,1100', createMatte('#3d5c60'));
      const geometry = deformGeometry(tier.geometry, ([x, y, z]) => [
        x,
        y,
        z + 0.4 * Math.hypot(x, y) * sampleNoise(x * 5, y * 5, index),
      ]);
      return {
        ...tier,
        geometry,
        position: [0, 0, 0.5 + 3.6 * fraction ** 0.85] as const,
        scale: 1.15 - 0.85 * fraction,
      };
    }),
  );
  return {
    nodes: [
      createMesh(ground, snow),
      createExtrusion(parsePoints2('-1.3,-0.3 1.3,-0.3 1.3,1.9 0,2.9 -1.3,1.9', 'm'), 3, createMatte('#303a48')),
      ...mapRange(17, (index) =>
        createBox([0.14, 0.04, 2.85 - Math.abs(index - 8) * 0.118], createMatte('#5e6c80'), {
          position: [(index - 8) * 0.153, 0, 0],
        }),
      ),
      createExtrusion(parsePoints2('-1.6,1.66 0,2.86 1.6,1.66 1.66,1.92 0,3.2 -1.66,1.92', 'm'), 3.4, snow, {
        position: [0, -0.25, 0],
        bevelRadius: 0.08,
      }),
      createGroup([createPlane([0.8, 0.8], createGlow('#ffab45', 2.2), { rotation: [90, 0, 0] }), bars], {
        position: [0.3, -0.03, 1.2],
      }),
      createSpotLight({
        position: [0.3, -0.1, 1.3],
        target: [0.4, -1.8, 0],
        coneAngle: 95,
        edgeBlend: 0.8,
        strength: 2.6,
        color: '#ff9a30',
      }),
      ...parsePoints3('-2.9,3,0 -1.9,7,0 3.3,5,0 5,9,0 -4.4,9,0', 'm').map((position, index) =>
        placeNode(fir, position, index * 50, 1 + (index % 3) * 0.2),
      ),
      createCelestialDisc([-4, 60, 21.5], 0.55, '#dfe6f5'),
    ],
    sky: { color: '#6f9edc', horizonColor: '#93bae6', strength: 0.62, backdrop: ['#6f95cf', '#10245c'] },
    camera: { position: [-2.4, -17, 2.6], target: [0, 0, 2.6], focalLength: 66 },
  };
}

function createBreakfastScene(lightColor: Color, skyColor: Color): Scene {
  const china = createGlaze('#ece9e2', '#e4e1da');
  const nodes = [
    createBoardedBackdrop('#b9b8b4', createWood('#bfae98')),
    placeNode(createTeapot(china), [0.03, 0.07, 0], 12, 1.15),
    placeNode(createFilledTeacup(china), [-0.095, -0.06, 0]),
    placeNode(createFilledTeacup(china), [0.03, -0.14, 0]),
  ];
  const light = createWindowLight({
    direction: [-1, -0.7, 0.5],
    target: [0, 0, 0.1],
    size: [0.6, 0.5],
    distance: 1.2,
    paneCounts: [1, 1],
    angularSize: 2,
    strength: 1.9,
    color: lightColor,
  });
  return {
    nodes: [...nodes, light],
    sky: { color: skyColor, strength: 0.42 },
    camera: createFramedCamera({ target: [0.005, 0, 0.11], frameSize: 0.5, elevation: 18 }),
  };
}

function createHarbour(): Scene {
  return {
    nodes: [
      createStillWater('#9fbccb', 0.006),
      createPaintedSky(['#cfe3e8', '#8fbcd8', '#5590c4'], { cloudColor: '#e6eff2', extent: 0.25 }),
      placeNode(createRidge([700, 75], '#5d88a6', '#a9c6d4', 2), [-110, 900, 0]),
      placeNode(createSailingBoat('#f1ece0', '#f26a1e'), [1.6, 0, 0], 14),
      placeNode(createSailingBoat('#f1ece0', '#7aa7c8'), [-3, 3, 0], 14),
      createSun({ direction: [-0.6, -1, 0.5], strength: 1.2 }),
    ],
    sky: createClearSky(),
    camera: createFrontalCamera([-5.5, 9.5], 2.5),
  };
}

export default [
  defineScene('general_04_cabin', createSnowyCabin),
  defineScene('general_04_warm', () => createBreakfastScene('#ffd39c', '#ffe4c8')),
  defineScene('general_04_cool', () => createBreakfastScene('#d4e8ff', '#b4d0f5')),
  defineScene('general_04_sails', createHarbour),
];
