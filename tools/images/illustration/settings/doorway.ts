import { mapRange } from '../../mapRange';
import { type FilledShape, fillPath } from '../filledShape';
import { createFoliagePath } from '../foliage';
import { createEllipsePath, createLeafPath, createRectanglePath } from '../pathData';
import type { Point } from '../points';
import { fillBelow, shadePath } from './fills';

const STONE_COLOR = '#dcd0ba';
const IRON_COLOR = '#33343a';

function createRaisedPanel(color: string, [x, y]: Point, height: number): FilledShape[] {
  return [
    fillPath(createRectanglePath(x, y, 34, height), color, -0.13),
    fillPath(createRectanglePath(x + 2, y + 2, 32, height - 2), color, 0.06),
    fillPath(createRectanglePath(x + 7, y + 7, 22, height - 12), color, -0.07),
    fillPath(createRectanglePath(x + 6, y + 6, 21.5, height - 12.5), color),
  ];
}

function createDoor(color: string): FilledShape[] {
  const panels = [156, 210].flatMap((x) => [
    ...createRaisedPanel(color, [x, 96], 84),
    ...createRaisedPanel(color, [x, 198], 52),
  ]);
  return [
    fillPath('M133 264V78a67 67 0 0 1 134 0V264Z', STONE_COLOR),
    shadePath([
      'M267 264V78a67 67 0 0 0-30-56a67 67 0 0 1 35 60V264Z',
      ...mapRange(6, (row) => createRectanglePath(133, 80 + row * 31, 134, 0.8)),
    ]),
    fillPath('M146 264V78a54 54 0 0 1 108 0V264Z', color),
    fillPath('M154 77a46 46 0 0 1 92 0Z', '#2c3540'),
    fillPath(
      [
        ...mapRange(5, (index) => createLeafPath([200, 78], { length: 52, width: 3.6, angle: 210 + index * 30 })),
        'M188 78a12 12 0 0 1 24 0Z',
      ],
      color,
    ),
    fillPath('M146 84h108v2H146ZM199.3 86h1.4V264h-1.4Z', color, -0.18),
    ...panels,
    fillPath([createEllipsePath(194.5, 187, 3), createEllipsePath(205.5, 187, 3), 'M216 186h22v6h-22Z'], '#e6bd62'),
    shadePath('M146 264V78a54 54 0 0 1 100-28A54 54 0 0 0 156 90V264Z', 0.3),
  ];
}

function createLemonTree(): FilledShape[] {
  const lemons = [
    [44, 140],
    [78, 124],
    [90, 158],
    [58, 170],
    [34, 164],
    [62, 146],
    [56, 116],
  ];
  return [
    shadePath(
      [
        createFoliagePath({ center: [88, 166], radii: [32, 34], leafCount: 70, leafLength: 14, seed: 2 }),
        'M84 200h3v50h20l-4 42H70Z',
      ],
      0.16,
    ),
    fillPath('M60 256Q64 210 59 170h4Q68 210 65 256Z', '#5c4632'),
    fillPath(
      createFoliagePath({ center: [63, 148], radii: [32, 34], leafCount: 90, leafLength: 15, seed: 2 }),
      '#35553a',
    ),
    fillPath(
      createFoliagePath({ center: [57, 141], radii: [28, 29], leafCount: 44, leafLength: 13, seed: 3 }),
      '#6b8c4b',
    ),
    fillPath(
      lemons.map(([x, y]) => createEllipsePath(x, y, 4.2, 5.2)),
      '#f1c93f',
    ),
    shadePath(createEllipsePath(76, 299, 28, 4)),
    fillPath('M36 250h52v9h-3l-7 41H46l-7-41h-3Z', '#c27a52'),
    shadePath('M39 259h46l-7 41H68l6-38H39.5Z'),
  ];
}

function createPaving(): FilledShape[] {
  return [
    fillBelow('#bfb4a3', 288),
    shadePath(
      [304, 326, 354].flatMap((y, row) => [
        createRectanglePath(0, y, 360, 0.8),
        ...mapRange(6, (column) => createRectanglePath(column * 70 + (row % 2) * 35 + 8, y, 0.8, 22 + row * 6)),
      ]),
      0.14,
    ),
  ];
}

function createDoorsteps(): FilledShape[] {
  return [
    shadePath('M276 264l12 6v6l14 10v9H122l-6-5Z'),
    fillPath('M126 264h150v13h10v14H116v-14h10Z', STONE_COLOR, 0.03),
    shadePath('M126 267h150v2H126ZM116 280h170v2H116Z'),
  ];
}

function createWallLantern(): FilledShape[] {
  return [
    shadePath('M312 100h22l-4 28h-14Z', 0.16),
    fillPath('M306 70h2v10l13 8h-2l-4 29h-16l-4-29h-2l13-8Z', IRON_COLOR),
    fillPath('M298 90h8v24h-5ZM308 90h8l-3 24h-5Z', '#f6ebcb'),
  ];
}

function createOverhangingFoliage(): FilledShape[] {
  return [
    shadePath(
      [createFoliagePath({ center: [300, -30], radii: [95, 46], leafCount: 150, leafLength: 15, seed: 5 })],
      0.16,
    ),
    fillPath(
      createFoliagePath({ center: [290, -52], radii: [100, 48], leafCount: 190, leafLength: 16, seed: 5 }),
      '#3f6141',
    ),
    fillPath(
      createFoliagePath({ center: [280, -58], radii: [96, 44], leafCount: 90, leafLength: 14, seed: 6 }),
      '#7a9955',
    ),
  ];
}

export function createDoorway(doorColor: string, wallColor: string): FilledShape[] {
  return [
    fillBelow(wallColor),
    fillBelow(wallColor, 244, -0.06),
    ...createPaving(),
    ...createDoor(doorColor),
    ...createDoorsteps(),
    ...createLemonTree(),
    ...createWallLantern(),
    ...createOverhangingFoliage(),
  ];
}
