import { mapRange } from '../../mapRange';
import { type FilledShape, fillPath, tintPath } from '../filledShape';
import { createFoliagePath } from '../foliage';
import { createEllipsePath, createLeafPath, createRectanglePath } from '../pathData';
import { fillBelow, shadePath } from './fills';

const BAND_CENTERS = [90, 210];

function createBandPair(color: string, height: number): FilledShape[] {
  return BAND_CENTERS.map((y) => fillPath(createRectanglePath(84, y - height / 2, 192, height), color));
}

function createHangingPole(): FilledShape[] {
  return [
    fillPath('M76 28L180-34L284 28h-2L180-32.6L78 28Z', '#6b5b48'),
    fillPath(['M62 26h236v7H62Z', createEllipsePath(180, -34, 3)], '#8a623c'),
  ];
}

function createWeaveAndFolds(): FilledShape[] {
  return [
    shadePath(
      mapRange(64, (index) => createRectanglePath(85 + index * 3, 24, 0.8, 246)),
      0.07,
    ),
    tintPath(
      mapRange(61, (index) => createRectanglePath(84, 26 + index * 4, 192, 0.8)),
      '#ffffff',
      0.08,
    ),
    shadePath([...[118, 172, 232].map((x) => `M${x} 36q-2 130-8 234h18q-8-110-10-234Z`), 'M84 34h192v2H84Z'], 0.09),
  ];
}

function createPottedTree(): FilledShape[] {
  return [
    shadePath(createEllipsePath(48, 340, 28, 4)),
    fillPath('M37 304l1-70h2l1 70Z', '#5c4632'),
    fillPath(
      createFoliagePath({ center: [39, 240], radii: [16, 36], leafCount: 46, leafLength: 17, seed: 3 }),
      '#66765a',
    ),
    fillPath('M18 300h42q2 28-8 40H26q-10-12-8-40Z', '#efe9dc'),
    shadePath('M50 300h10q2 28-8 40h-8q8-14 6-40Z', 0.12),
  ];
}

/** A banded blanket that hangs from a pole. bandHeight and stripeHeight are at most 116. */
export function createWovenBlanket(
  [groundColor, bandColor, stripeColor]: string[],
  bandHeight: number,
  stripeHeight: number,
): FilledShape[] {
  return [
    fillBelow('#d9d3c8'),
    fillBelow('#b39470', 326),
    shadePath([326, 338, 354].map((y) => createRectanglePath(0, y, 360, 1))),
    shadePath(createRectanglePath(93, 36, 192, 242), 0.16),
    ...createHangingPole(),
    fillPath(
      [
        createRectanglePath(84, 24, 192, 246),
        ...mapRange(24, (index) =>
          createLeafPath([88 + index * 8, 267], { length: 25, width: 4.5, angle: 88 + (index % 3) * 2 }),
        ),
      ],
      groundColor,
    ),
    ...createBandPair(bandColor, bandHeight),
    ...createBandPair(stripeColor, stripeHeight),
    ...createWeaveAndFolds(),
    ...createPottedTree(),
  ];
}
