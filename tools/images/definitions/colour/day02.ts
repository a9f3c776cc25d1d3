import type { FilledShape } from '../../illustration/filledShape';
import { formatOklch } from '../../illustration/oklch';
import { definePlate } from '../../illustration/plates/definePlate';
import { createSteppedBands } from '../../illustration/plates/motifs';
import { defineSetting } from '../../illustration/settings/defineSetting';
import { createKarstRiver } from '../../illustration/settings/karstRiver';
import { mapRange } from '../../mapRange';
import { createSpindleChair } from '../../props/chairs';
import { createLemon } from '../../props/fruit/citrus';
import { createMug } from '../../props/teaware';
import { createJug, createVessel } from '../../props/vessels';
import { defineScene } from '../../scene/defineScene';
import { createFabric, createGlaze, createPaint } from '../../scene/materials';
import { placeNode, rotateNode } from '../../scene/nodes';
import type { Scene } from '../../scene/types';
import { createFloorBackdrop, createPlasterBackdrop } from '../../stillLife/backdrops';
import { createStillLifeScene } from '../../stillLife/stillLifeScene';

function createCrockeryScene(saturation: number): Scene {
  const nodes = [
    createPlasterBackdrop('#cfcac0', createFabric('#d9d3c6'), 0.22),
    placeNode(createVessel('bottle', createGlaze('#1d3580')), [0.075, 0.1, 0]),
    placeNode(createJug(createGlaze('#3f8552')), [-0.065, 0.03, 0]),
    placeNode(createMug(createGlaze('#cf4433')), [0.07, -0.075, 0], -15),
    placeNode(createLemon(), [-0.05, -0.13, 0], 20),
  ];
  return { ...createStillLifeScene(nodes, { target: [0, 0, 0.115], frameSize: 0.46, elevation: 16 }), saturation };
}

function createGreenChairScene(): Scene {
  const nodes = [
    createFloorBackdrop('#c4806c', '#6a4a36', 0.34),
    rotateNode(createSpindleChair(createPaint('#5f9178', 0.6)), -18),
    placeNode(createJug(createGlaze('#f7f3e8', '#f0ebdd')), [0, -0.04, 0.46], 0, 1.15),
  ];
  return createStillLifeScene(nodes, {
    target: [0, 0, 0.52],
    frameSize: 1.4,
    elevation: 9,
    exposure: 0.3,
    preset: 'even',
  });
}

function createValuePlate(topLightness: number): FilledShape[] {
  return createSteppedBands(mapRange(6, (index) => formatOklch(topLightness - index * 0.045, 0.045, 215)));
}

function createRiver(skyLightness: number): FilledShape[] {
  return createKarstRiver(formatOklch(skyLightness, 0.04, 240), formatOklch(skyLightness - 0.18, 0.05, 235), '#171f24');
}

export default [
  defineScene('colour_02_crockery', () => createCrockeryScene(1)),
  defineScene('colour_02_crockery_grey', () => createCrockeryScene(0)),
  definePlate('colour_02_plate_light', createValuePlate(0.93)),
  definePlate('colour_02_plate_dark', createValuePlate(0.52)),
  defineSetting('colour_02_river_light', createRiver(0.9)),
  defineSetting('colour_02_river_dark', createRiver(0.54)),
  defineScene('colour_02_chair', createGreenChairScene),
];
