import { mapRange } from '../../mapRange';
import { type FilledShape, fillPath, tintPath } from '../filledShape';
import { createEllipsePath, createLeafPath, createRectanglePath } from '../pathData';
import { getPointAtAngle, type Point } from '../points';

interface PatternedFabric {
  color: string;
  tileSize: number;
  tile: FilledShape[];
}

/** A plain colour, or a ground colour under a repeating square tile. */
export type Fabric = string | PatternedFabric;

export function getGroundColor(fabric: Fabric): string {
  return typeof fabric === 'string' ? fabric : fabric.color;
}

export function createStripes(color: string, stripeColor: string, tileSize: number): Fabric {
  return { color, tileSize, tile: [fillPath(createRectanglePath(0, 0, tileSize, tileSize * 0.38), stripeColor)] };
}

export function createGingham(color: string, checkColor: string, tileSize: number): Fabric {
  const bands = [createRectanglePath(0, 0, tileSize, tileSize / 2), createRectanglePath(0, 0, tileSize / 2, tileSize)];
  return { color, tileSize, tile: bands.map((band) => tintPath(band, checkColor, 0.5)) };
}

export function createTartan(color: string, bandColor: string, lineColor: string, tileSize: number): Fabric {
  const createCross = (start: number, width: number, fill: string, opacity: number): FilledShape[] => [
    tintPath(createRectanglePath(0, start * tileSize, tileSize, width * tileSize), fill, opacity),
    tintPath(createRectanglePath(start * tileSize, 0, width * tileSize, tileSize), fill, opacity),
  ];
  return {
    color,
    tileSize,
    tile: [...createCross(0, 0.42, bandColor, 0.5), ...createCross(0.69, 0.04, lineColor, 0.8)],
  };
}

export function createFloralPrint(color: string, petalColor: string, centerColor: string, tileSize: number): Fabric {
  const tile = [0.25, 0.75].flatMap((position) => {
    const center: Point = [position * tileSize, position * tileSize];
    const leafBase: Point = [(1 - position) * tileSize, position * tileSize];
    const petals = mapRange(5, (index) =>
      createEllipsePath(...getPointAtAngle(center, tileSize * 0.135, index * 72 + position * 70), tileSize * 0.09),
    );
    const leaves = [0, 115].map((angle) =>
      createLeafPath(leafBase, { length: tileSize * 0.19, width: tileSize * 0.07, angle: angle + position * 400 }),
    );
    return [
      fillPath([...petals, ...leaves], petalColor),
      fillPath(createEllipsePath(...center, tileSize * 0.068), centerColor),
    ];
  });
  return { color, tileSize, tile };
}

/** Fine diagonal ribs, as in denim and gabardine. */
export function createTwill(color: string): Fabric {
  return { color, tileSize: 7, tile: [tintPath('M0 7L7 0H5L0 5ZM5 7H7V5Z', '#ffffff', 0.11)] };
}

export function createKnit(color: string): Fabric {
  return { color, tileSize: 11, tile: [tintPath('M0 0L5.5 8L11 0V3L5.5 11L0 3Z', '#1c1410', 0.11)] };
}
