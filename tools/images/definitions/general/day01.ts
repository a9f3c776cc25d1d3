import { mapRange } from '../../mapRange';
import { createChopsticks, createSpoon } from '../../props/cutlery';
import { createLemon, createPersimmon } from '../../props/fruit';
import { createLeaf } from '../../props/leaves';
import { createTabletop } from '../../props/surfaces';
import { createFilledTeacup } from '../../props/teaware';
import { createDrapedCloth } from '../../props/textiles';
import { createJug, createVessel } from '../../props/vessels';
import type { Framing } from '../../scene/cameras';
import { defineScene } from '../../scene/defineScene';
import { ASH, OAK } from '../../scene/materialPresets';
import {
  createFabric,
  createFoliage,
  createGlaze,
  createMatte,
  createMetal,
  createStoneware,
} from '../../scene/materials';
import { createGroup, placeNode, repeatRadially } from '../../scene/nodes';
import { sampleNoise } from '../../scene/noise';
import { getPolarPoint, parsePoints3 } from '../../scene/points';
import { createSphere, createTube } from '../../scene/primitives';
import type { GroupNode, Point3, Scene } from '../../scene/types';
import { createTiledBackdrop } from '../../stillLife/backdrops';
import { createStillLifeScene } from '../../stillLife/stillLifeScene';

function createOsmanthusFlower(): GroupNode {
  const petal = createSphere(0.0022, createMatte('#ffd75e'), {
    position: [0.0024, 0, 0.001],
    scale: [1.15, 0.8, 0.35],
  });
  return repeatRadially(petal, 4);
}

function createMendedPlate(): GroupNode {
  const gold = { ...createMetal('#c8962e', 0.45), metallic: 0.5 };
  const seamPoints = mapRange(40, (_, fraction): Point3 => {
    const radius = 0.109 - 0.046 * Math.sin(Math.PI * fraction) * (1 + 0.2 * sampleNoise(fraction * 11));
    // Approximates the upper surface of the plate's profile.
    const height = 0.007 + 0.019 * (radius / 0.109) ** 3.9;
    return [...getPolarPoint(radius, 200 + 62 * fraction + 4 * sampleNoise(fraction * 14, 3.3)), height];
  });
  return createGroup([
    createVessel('plate', createStoneware('#e6ddcb')),
    createTube(seamPoints, [0.0011, 0.0006, 0.0012, 0.0007, 0.001], gold, { visibility: 'no_shadow' }),
  ]);
}

function createTeaTable(framing: Framing): Scene {
  const persimmon = createPersimmon();
  const flower = createOsmanthusFlower();
  const nodes = [
    createTabletop(createMatte('#2c4468')),
    createDrapedCloth([0.8, 0.9], createFabric('#344c70', 0.17), { wrinkleHeight: 0.003, position: [0, 0, -0.001] }),
    createGroup(
      [
        placeNode(createMendedPlate(), [-0.035, -0.015, 0], 0, 1.12),
        placeNode(persimmon, [-0.062, 0.022, 0.008], 20),
        placeNode(persimmon, [0.007, -0.03, 0.008], 58, 0.94),
        placeNode(createFilledTeacup(createGlaze('#a9c7b4'), '#b06e16'), [0.105, 0.155, 0]),
        ...parsePoints3('96,160,39 112,146,39 116,166,39 30,178,0', 'mm').map((position, index) =>
          placeNode(flower, position, index * 25, 1.25),
        ),
        placeNode(createChopsticks(OAK, createGlaze('#ece4d4')), [0.005, -0.185, 0], 90),
      ],
      { position: [0, 0, 0.003] },
    ),
  ];
  return createStillLifeScene(nodes, { ...framing, light: 'sun', lightDirection: [-1, 0.6, 0.85] });
}

function createKitchenCounter(): Scene {
  const lemon = createLemon();
  const nodes = [
    createTiledBackdrop('#dfe6dc', OAK),
    createDrapedCloth([0.24, 0.24], createFabric('#c4765a'), {
      position: [0.08, -0.1, 0],
      rotation: [0, 0, 24],
      wrinkleHeight: 0.009,
    }),
    placeNode(createJug(createGlaze('#2f5590')), [-0.065, 0.07, 0]),
    createGroup([createSpoon('carved', ASH)], { position: [-0.05, 0.07, 0.16], rotation: [90, 9, 0], scale: 1.3 }),
    placeNode(lemon, [0.05, -0.06, 0.003], 25),
    placeNode(lemon, [0.115, -0.125, 0.003], -40, 0.94),
    createGroup([createLeaf(0.07, 0.03, createFoliage('#4f7d3a'))], {
      position: [-0.04, -0.16, 0.002],
      rotation: [12, 0, 75],
    }),
  ];
  return createStillLifeScene(nodes, {
    target: [0.01, 0, 0.11],
    frameSize: 0.52,
    elevation: 20,
    light: 'window',
    skyStrength: 0.48,
  });
}

export default [
  defineScene('general_01_table', () => createTeaTable({ target: [0, 0, 0.03], frameSize: 0.47, elevation: 90 }), {
    size: [1440, 1800],
  }),
  defineScene('general_01_close', () => {
    const scene = createTeaTable({ target: [-0.05, -0.03, 0.04], frameSize: 0.21, elevation: 90 });
    return { ...scene, camera: { ...scene.camera, fStop: undefined } };
  }),
  defineScene('general_01_kitchen', createKitchenCounter),
];
