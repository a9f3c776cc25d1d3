import type { FilledShape } from '../../illustration/filledShape';
import { formatOklch } from '../../illustration/oklch';
import { definePlate } from '../../illustration/plates/definePlate';
import { createNestedDiscs } from '../../illustration/plates/motifs';
import { defineSetting } from '../../illustration/settings/defineSetting';
import { createDoorway } from '../../illustration/settings/doorway';
import { mapRange } from '../../mapRange';
import { createColoredPencil } from '../../props/artSupplies';
import { createSpool } from '../../props/haberdashery';
import { createTabletop } from '../../props/surfaces';
import { defineScene } from '../../scene/defineScene';
import { createFabric, createPlaster } from '../../scene/materials';
import { placeNode } from '../../scene/nodes';
import { getPolarPoint } from '../../scene/points';
import type { Scene } from '../../scene/types';
import { createPlasterBackdrop } from '../../stillLife/backdrops';
import { createStillLifeScene } from '../../stillLife/stillLifeScene';

function createPencilWheelScene(): Scene {
  const pencils = mapRange(24, (index) => {
    const hue = 28 + index * 15;
    // Yellows are lightest and violets darkest, as in a box of real pencils.
    const lightness = 0.54 + 0.33 * Math.max(0, Math.cos(((hue - 100) * Math.PI) / 190)) ** 2;
    const angle = 90 - index * 15;
    return placeNode(createColoredPencil(formatOklch(lightness, 0.17, hue)), [...getPolarPoint(0.03, angle), 0], angle);
  });
  return createStillLifeScene([createTabletop(createPlaster('#e9e2d3', 0.0004)), ...pencils], {
    target: [0, 0, 0],
    frameSize: 0.22,
    elevation: 89.9,
    lightDirection: [-1, 0.7, 1.2],
    preset: 'even',
  });
}

function createRedSpoolsScene(): Scene {
  const spools = [36, 24, 7].map((hue, index) =>
    placeNode(createSpool(formatOklch(0.56 - index * 0.035, 0.185, hue)), [(index - 1) * 0.05, 0, 0], index * 14 - 20),
  );
  return createStillLifeScene([createPlasterBackdrop('#d8d6cc', createFabric('#e9e4d8', 0.09), 0.08), ...spools], {
    target: [0, -0.01, 0.028],
    frameSize: 0.225,
    elevation: 20,
    preset: 'even',
  });
}

function createHuePlate(hue: number): FilledShape[] {
  return createNestedDiscs([
    '#efe9dc',
    formatOklch(0.74, 0.12, hue),
    formatOklch(0.6, 0.15, hue),
    formatOklch(0.45, 0.12, hue),
  ]);
}

export default [
  defineScene('colour_01_pencils', createPencilWheelScene),
  definePlate('colour_01_plate_red', createHuePlate(28)),
  definePlate('colour_01_plate_blue', createHuePlate(252)),
  defineSetting('colour_01_red_door', createDoorway(formatOklch(0.52, 0.135, 30), '#efe7d6')),
  defineSetting('colour_01_blue_door', createDoorway(formatOklch(0.52, 0.135, 252), '#efe7d6')),
  defineScene('colour_01_spools', createRedSpoolsScene),
];
