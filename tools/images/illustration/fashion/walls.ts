import { mapRange } from '../../mapRange';
import { type FilledShape, fillPath } from '../filledShape';
import { createFoliagePath } from '../foliage';
import { createEllipsePath, createRectanglePath } from '../pathData';
import { fillPlate, PLATE_HEIGHT, PLATE_WIDTH } from '../plates/definePlate';

type CreateMotif = (color: string, floorY: number) => FilledShape[];

/** Coordinates are pixels of a lesson-sized image. */
const WALL_MOTIFS = {
  arch: (color, floorY) => [fillPath(`M190 ${floorY}V500a1 1 0 0 1 700 0V${floorY}Z`, color, 0.035)],
  moonGate: (color, floorY) => [
    fillPath(createEllipsePath(540, floorY - 440, 490), color, -0.035),
    fillPath(createEllipsePath(540, floorY - 440, 462), color, 0.035),
  ],
  sunPatch: (color, floorY) => [
    fillPath(
      mapRange(
        6,
        (index) =>
          `M${110 + (index % 3) * 270} ${floorY * 0.06 + (index % 3) * 90 + Math.floor(index / 3) * 330}l250 83v310l-250-83Z`,
      ),
      color,
      0.035,
    ),
  ],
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
  panelling: (color, floorY) =>
    mapRange(3, (index) => [
      fillPath(
        [
          createRectanglePath(50 + index * 340, 70, 300, floorY - 450),
          createRectanglePath(50 + index * 340, floorY - 320, 300, 250),
        ],
        color,
        -0.045,
      ),
      fillPath(
        [
          createRectanglePath(56 + index * 340, 76, 294, floorY - 456),
          createRectanglePath(56 + index * 340, floorY - 314, 294, 244),
        ],
        color,
        0.018,
      ),
    ]).flat(),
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
