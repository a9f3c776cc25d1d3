import type { FilledShape } from '../../illustration/filledShape';
import { formatOklch } from '../../illustration/oklch';
import { definePlate } from '../../illustration/plates/definePlate';
import { createWaves } from '../../illustration/plates/motifs';
import { defineSetting } from '../../illustration/settings/defineSetting';
import { createHillFields } from '../../illustration/settings/hillFields';
import { mapRange } from '../../mapRange';
import { createApple, createPear } from '../../props/fruit/appleAndPear';
import { createLemon, createOrange } from '../../props/fruit/citrus';
import { createPersimmon } from '../../props/fruit/persimmon';
import { createYarnBall } from '../../props/haberdashery';
import { createTabletop } from '../../props/surfaces';
import { createVessel } from '../../props/vessels';
import { defineScene } from '../../scene/defineScene';
import { ASH } from '../../scene/materialPresets';
import { createFabric, createStoneware } from '../../scene/materials';
import { placeNode, scaleNode } from '../../scene/nodes';
import type { Point3, Scene } from '../../scene/types';
import { createPlasterBackdrop } from '../../stillLife/backdrops';
import { createStillLifeScene } from '../../stillLife/stillLifeScene';

function createFruitPlateScene(): Scene {
  const nodes = [
    createTabletop(createFabric('#77787a')),
    scaleNode(createVessel('plate', createStoneware('#ece6d8')), [1.15, 1.8, 1]),
    placeNode(createApple('#6fa232', '#8cb53c'), [-0.036, 0.125, 0.009]),
    placeNode(createPear('#aebb40', '#b9b53a'), [0.04, 0.095, 0.008]),
    placeNode(createLemon(), [-0.046, 0.025, 0.007], 30),
    placeNode(createLemon(), [0.05, 0, 0.007], -25),
    placeNode(createOrange(), [-0.034, -0.062, 0.007]),
    placeNode(createPersimmon(), [0.026, -0.122, 0.009], 20),
  ];
  return createStillLifeScene(nodes, {
    target: [0, 0, 0.02],
    frameSize: 0.43,
    elevation: 58,
    lightDirection: [-1, 0.1, 0.9],
  });
}

function createYarnRowScene(): Scene {
  const positions: Point3[] = [
    [-0.1, 0, 0],
    [-0.05, 0.03, 0.083],
    [0, -0.012, 0],
    [0.05, 0.03, 0.083],
    [0.1, 0, 0],
  ];
  const balls = positions.map((position, index) =>
    placeNode(createYarnBall(formatOklch(0.56, 0.11, 235 + index * 30), index + 1), position),
  );
  const supports = [-0.05, 0.05].map((x) => placeNode(createYarnBall(formatOklch(0.56, 0.11, 295), 8), [x, 0.085, 0]));
  return createStillLifeScene([createPlasterBackdrop('#e2dccf', ASH, 0.2), ...balls, ...supports], {
    target: [0, 0, 0.1],
    frameSize: 0.45,
    elevation: 12,
    preset: 'even',
  });
}

function createWavePlate(hueStep: number): FilledShape[] {
  return createWaves(mapRange(5, (index) => formatOklch(0.82 - index * 0.09, 0.11, 45 + (2 - index) * hueStep)));
}

function createFields(hues: number[]): FilledShape[] {
  return createHillFields(
    formatOklch(0.66, 0.07, hues[0]),
    formatOklch(0.79, 0.1, hues[1]),
    formatOklch(0.57, 0.085, hues[2]),
  );
}

export default [
  defineScene('colour_09_fruit', createFruitPlateScene),
  definePlate('colour_09_plate_single', createWavePlate(0)),
  definePlate('colour_09_plate_spread', createWavePlate(27)),
  defineSetting('colour_09_fields_cool', createFields([220, 128, 170])),
  defineSetting('colour_09_fields_warm', createFields([58, 88, 36])),
  defineScene('colour_09_yarn', createYarnRowScene),
];
