import { MathUtils } from 'three';

import { createChopsticks } from '../../props/cutlery';
import { type Blade, createWhorl } from '../../props/flowers/blade';
import { createPersimmon } from '../../props/fruit/persimmon';
import { createTabletop } from '../../props/surfaces';
import { createFilledTeacup } from '../../props/teaware';
import { createWrinkledCloth } from '../../props/textiles';
import { createVessel } from '../../props/vessels';
import type { Framing } from '../../scene/cameras';
import { defineScene } from '../../scene/defineScene';
import { createSurfaceGeometry, interpolatePolyline } from '../../scene/geometry';
import { OAK } from '../../scene/materialPresets';
import { createFabric, createGlaze, createMatte, createMetal, createStoneware } from '../../scene/materials';
import { createGroup, createMesh, placeNode } from '../../scene/nodes';
import { sampleNoise } from '../../scene/noise';
import { getPolarPoint, parsePoints2, parsePoints3 } from '../../scene/points';
import { TILES } from '../../scene/tiles';
import type { GroupNode, Scene } from '../../scene/types';
import { createStillLifeScene } from '../../stillLife/stillLifeScene';
import { createKitchenCounterScene } from './kitchenCounter';

const OSMANTHUS_PETAL: Blade = {
  length: 0.0052,
  width: 0.0036,
  widestFraction: 0.62,
  tipSharpness: 0.45,
  angles: [60, 78, 84],
  cupAngle: 45,
  colors: ['#e89a24', '#ffd860', '#ffe68c'],
};

/** The corners of the crack in the plate, as "x,y" in millimetres from its centre. */
const CRACK = parsePoints2(
  '-102.5,-37 -88,-39 -76,-36 -61,-41 -49,-39 -39,-47 -37,-58 -29,-66 -27,-79 -19,-91 -15,-108',
  'mm',
);

/** The gold seam is a low ribbon of uneven width along CRACK. */
function createMendedPlate(): GroupNode {
  const gold = {
    ...createMetal('#d2a038', 0.42),
    metallic: 0.7,
    secondColor: '#a87820',
    pattern: { tile: TILES.stone, size: 0.03, bumpDepth: 0.0002 },
  };
  const seam = createSurfaceGeometry(
    (u, v) => {
      const halfWidth = 0.001 * (1 + 0.9 * sampleNoise(v * 9) + 0.4 * sampleNoise(v * 47));
      const [offsetX, offsetY] = getPolarPoint(halfWidth * (2 * u - 1), 90 - 70 * MathUtils.smoothstep(v, 0.35, 0.55));
      const [crackX, crackY] = interpolatePolyline(CRACK, v);
      const [x, y] = [crackX + offsetX, crackY + offsetY];
      // Approximates the upper surface of the plate's profile.
      const plateHeight = 0.0072 + 0.019 * (Math.hypot(x, y) / 0.109) ** 3.5;
      return [x, y, plateHeight + 0.0004 * Math.sin(Math.PI * u)];
    },
    [8, 200],
  );
  return createGroup([
    createVessel('plate', createStoneware('#e6e0d2')),
    createMesh(seam, gold, { visibility: 'no_shadow', smoothAngle: 180 }),
  ]);
}

function createTeaTableScene(framing: Framing): Scene {
  const persimmon = createPersimmon();
  const flower = createWhorl(OSMANTHUS_PETAL, 4);
  const nodes = [
    createTabletop(createMatte('#2c4468')),
    createWrinkledCloth([0.8, 0.9], createFabric('#344c70', 0.17), { wrinkleHeight: 0.003, position: [0, 0, -0.001] }),
    createGroup(
      [
        placeNode(createMendedPlate(), [-0.035, -0.015, 0], 0, 1.12),
        placeNode(persimmon, [-0.062, 0.022, 0.008], 20),
        placeNode(persimmon, [0.007, -0.03, 0.008], 58, 0.94),
        placeNode(createFilledTeacup(createGlaze('#d9e4d6'), '#f6c878'), [0.105, 0.155, 0]),
        ...parsePoints3('96,160,39 112,146,39 116,166,39 30,178,0', 'mm').map((position, index) =>
          placeNode(flower, position, index * 25, 1.25),
        ),
        placeNode(createChopsticks(OAK, createGlaze('#ece4d4')), [0.005, -0.185, 0], 90),
      ],
      { position: [0, 0, 0.003] },
    ),
  ];
  return createStillLifeScene(nodes, { ...framing, light: 'sun', lightDirection: [-1, 0.6, 0.85], sampleCount: 5 });
}

export default [
  defineScene('general_01_table', () => createTeaTableScene({ target: [0, 0, 0.03], frameSize: 0.47, elevation: 90 }), {
    size: [1440, 1800],
  }),
  defineScene('general_01_close', () => {
    const scene = createTeaTableScene({ target: [-0.05, -0.03, 0.04], frameSize: 0.21, elevation: 90 });
    return { ...scene, camera: { ...scene.camera, fStop: undefined } };
  }),
  defineScene('general_01_kitchen', createKitchenCounterScene),
];
