import { mapRange } from '../../mapRange';
import { createRandom } from '../../random';
import { type FilledShape, fillPath, tintPath } from '../filledShape';
import { createEllipsePath, createLeafPath, createRectanglePath } from '../pathData';
import type { Point } from '../points';
import { fillBelow, shadePath } from './fills';

const LANTERN_X_VALUES = [62, 118];
const WINDOW_POSITIONS: Point[] = [
  [80, 84],
  [175, 168],
  [270, 122],
  [234, 172],
  [306, 172],
];

/** A tiled wall cap with upturned ends. */
function createCopingPath(x: number, y: number, width: number): string {
  return `M${x - 8} ${y - 11}q8 5 16 5h${width - 16}q8 0 16-5l-5 12h${-width - 6}Z`;
}

function createSteppedGable(
  [x, top]: Point,
  wallColor: string,
  roofColor: string,
  lightnessOffset: number,
): FilledShape[] {
  const steps = [
    { left: 0, drop: 48, width: 30 },
    { left: 26, drop: 24, width: 28 },
    { left: 50, drop: 0, width: 44 },
    { left: 90, drop: 24, width: 28 },
    { left: 114, drop: 48, width: 30 },
  ];
  return [
    fillPath(
      steps.map(({ left, drop, width }) => `M${x + left} ${top + drop}h${width}V226h${-width}Z`),
      wallColor,
      lightnessOffset,
    ),
    shadePath(
      steps.map(({ left, drop, width }) => createRectanglePath(x + left, top + drop, width, 5)),
      0.12,
    ),
    fillPath(
      steps.map(({ left, drop, width }) => createCopingPath(x + left, top + drop, width)),
      roofColor,
    ),
  ];
}

function createLatticeWindow(x: number, y: number, wallColor: string, roofColor: string): FilledShape[] {
  const bars = mapRange(
    3,
    (index) =>
      createRectanglePath(x + 4.6 + index * 5, y + 2, 0.8, 22) +
      createRectanglePath(x + 2, y + 6 + index * 6.5, 16, 0.8),
  );
  return [
    fillPath([createRectanglePath(x, y, 20, 26), createRectanglePath(x - 4, y - 5, 28, 2.5)], roofColor),
    fillPath(bars, wallColor, -0.16),
  ];
}

function createWillow(): FilledShape {
  const random = createRandom(9);
  const leaves = mapRange(8, (strand) =>
    mapRange(22 - strand * 2, (index) =>
      createLeafPath([356 - strand * 13 - index * 0.5, -84 + index * 7.5], {
        length: 13,
        width: 2.6,
        angle: 90 + (index % 2 ? 1 : -1) * random(14, 34),
      }),
    ),
  );
  return fillPath(leaves.flat(), '#87957c');
}

function createTiledHall(wallColor: string, roofColor: string): FilledShape[] {
  return [
    fillPath(createRectanglePath(0, 140, 360, 86), wallColor, -0.09),
    fillPath(createRectanglePath(0, 108, 360, 34), roofColor, 0.08),
    fillPath(
      mapRange(72, (index) => createRectanglePath(index * 5, 108, 1.4, 36)),
      roofColor,
    ),
  ];
}

function createDoorWithLanterns(roofColor: string, lanternColor: string): FilledShape[] {
  return [
    fillPath([createCopingPath(60, 156, 60), 'M76 168h13.5v58H76ZM90.5 168H104v58H90.5Z'], roofColor),
    fillPath(
      LANTERN_X_VALUES.map((x) => createRectanglePath(x - 0.5, 156, 1, 32) + createRectanglePath(x - 3, 163, 6, 18)),
      roofColor,
    ),
    fillPath(
      LANTERN_X_VALUES.map((x) => createEllipsePath(x, 172, 8, 7.5)),
      lanternColor,
    ),
  ];
}

function createQuay(roofColor: string): FilledShape[] {
  return [
    fillBelow(roofColor, 226, 0.24),
    shadePath([
      createRectanglePath(0, 234, 360, 0.8),
      ...mapRange(24, (index) => createRectanglePath(index * 15, 226 + (index % 2) * 8, 0.8, 8)),
    ]),
  ];
}

function createCanalWater(mistColor: string, wallColor: string, lanternColor: string): FilledShape[] {
  const random = createRandom(6);
  return [
    fillBelow(mistColor, 242, -0.1),
    tintPath(
      mapRange(18, (row) =>
        [90, 280].map((x) => createEllipsePath(x + random(-7, 7), 247 + row * 6, 72 - row * 3, 2.3)),
      ).flat(),
      wallColor,
      0.6,
    ),
    tintPath(
      LANTERN_X_VALUES.flatMap((x) =>
        mapRange(3, (row) => createEllipsePath(x + random(-2, 2), 286 + row * 4.5, 7, 1.3)),
      ),
      lanternColor,
      0.55,
    ),
  ];
}

function createCoveredBoat(roofColor: string): FilledShape[] {
  return [
    shadePath(createEllipsePath(226, 290, 50, 4), 0.16),
    fillPath('M204 279q0-19 12-19h24q12 0 12 19Z', roofColor, 0.1),
    fillPath(
      'M166 270q20 8 40 8h44q20 0 36-10q-8 21-36 21h-44q-28 0-40-19ZM218 260h1.5v18H218ZM236 260h1.5v18H236Z',
      roofColor,
      -0.04,
    ),
  ];
}

export function createCanalHouses(
  wallColor: string,
  roofColor: string,
  mistColor: string,
  lanternColor: string,
): FilledShape[] {
  return [
    fillBelow(mistColor),
    fillPath('M0 70Q60 0 130 44T260 40T360 56V226H0Z', mistColor, -0.035),
    ...createTiledHall(wallColor, roofColor),
    ...createSteppedGable([18, 44], wallColor, roofColor, 0),
    ...createSteppedGable([208, 82], wallColor, roofColor, -0.035),
    ...WINDOW_POSITIONS.flatMap(([x, y]) => createLatticeWindow(x, y, wallColor, roofColor)),
    shadePath('M18 226v-16q20-12 36-2t44 0t64-4v22ZM208 226v-12q30-8 60 0t84-4v16Z', 0.07),
    ...createDoorWithLanterns(roofColor, lanternColor),
    ...createQuay(roofColor),
    ...createCanalWater(mistColor, wallColor, lanternColor),
    ...createCoveredBoat(roofColor),
    createWillow(),
  ];
}
