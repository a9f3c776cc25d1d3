import { mapRange } from '../../mapRange';
import { type FilledShape, fillPath } from '../filledShape';
import { createFoliagePath } from '../foliage';
import { createEllipsePath, createRectanglePath } from '../pathData';
import { fillPlate, PLATE_HEIGHT, PLATE_WIDTH } from '../plates/definePlate';

type CreateMotif = (color: string, floorY: number) => FilledShape[];

/** The light of a window of three by two panes. */
function createSunPatch(color: string, floorY: number): FilledShape[] {
  const panes = mapRange(2, (row) =>
    mapRange(3, (column) => `M${110 + column * 270} ${floorY * 0.06 + column * 90 + row * 330}l250 83v310l-250-83Z`),
  );
  return [fillPath(panes.flat(), color, 0.035)];
}

function createPanelling(color: string, floorY: number): FilledShape[] {
  const createPanelPaths = (inset: number): string[] =>
    [50, 390, 730].flatMap((left) => [
      createRectanglePath(left + inset, 70 + inset, 300 - inset, floorY - 450 - inset),
      createRectanglePath(left + inset, floorY - 320 + inset, 300 - inset, 250 - inset),
    ]);
  return [fillPath(createPanelPaths(0), color, -0.045), fillPath(createPanelPaths(6), color, 0.018)];
}

/** Coordinates are pixels of a lesson-sized image. */
const WALL_MOTIFS = {
  arch: (color, floorY) => [fillPath(`M190 ${floorY}V500a1 1 0 0 1 700 0V${floorY}Z`, color, 0.035)],
  moonGate: (color, floorY) => [
    fillPath(createEllipsePath(540, floorY - 440, 490), color, -0.035),
    fillPath(createEllipsePath(540, floorY - 440, 462), color, 0.035),
  ],
  sunPatch: createSunPatch,
  leafShadows: (color) => [
    fillPath(
      [
        createFoliagePath({ center: [980, 70], radii: [260, 240], leafCount: 90, leafLength: 84, seed: 4 }),
        createFoliagePath({ center: [-10, 470], radii: [150, 190], leafCount: 30, leafLength: 84, seed: 7 }),
      ],
      color,
      -0.04,
    ),
  ],
  panelling: createPanelling,
  stonework: (color) => [
    fillPath(
      mapRange(9, (row) =>
        mapRange(5, (column) => createRectanglePath(column * 270 - (row % 2) * 135, row * 135, 265, 130)),
      ).flat(),
      color,
      0.028,
    ),
  ],
} satisfies Record<string, CreateMotif>;

export interface Wall {
  color: string;
  motif: keyof typeof WALL_MOTIFS;
}

export function createWallAndFloor({ color, motif }: Wall, floorY: number): FilledShape[] {
  return [
    fillPlate(color),
    ...WALL_MOTIFS[motif](color, floorY),
    fillPath(createRectanglePath(0, floorY, PLATE_WIDTH, PLATE_HEIGHT), color, -0.05),
  ];
}
