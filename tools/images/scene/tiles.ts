import { MathUtils } from 'three';

import { mapRange } from '../mapRange';
import { createRandom } from '../random';
import type { Point2, Tile, TileSample } from './types';

const { lerp, smoothstep } = MathUtils;

const LATTICE_SIZE = 512;
const random = createRandom(1);
const LATTICE = mapRange(LATTICE_SIZE ** 2, () => random());

/** Returns seamless value noise in [0, 1]. The counts are lattice cells per tile: integers up to 512. */
export function sampleTileNoise(u: number, v: number, columnCount: number, rowCount = columnCount): number {
  const x = (u + 1) * columnCount;
  const y = (v + 1) * rowCount;
  const column = Math.floor(x) % columnCount;
  const nextColumn = (column + 1) % columnCount;
  const rowStart = (Math.floor(y) % rowCount) * LATTICE_SIZE;
  const nextRowStart = ((Math.floor(y) + 1) % rowCount) * LATTICE_SIZE;
  const blend = smoothstep(x % 1, 0, 1);
  return lerp(
    lerp(LATTICE[rowStart + column], LATTICE[rowStart + nextColumn], blend),
    lerp(LATTICE[nextRowStart + column], LATTICE[nextRowStart + nextColumn], blend),
    smoothstep(y % 1, 0, 1),
  );
}

function sampleClouds(u: number, v: number, cellCount: number): number {
  return (
    0.45 * sampleTileNoise(u, v, cellCount) +
    0.3 * sampleTileNoise(u + v, v - u, cellCount * 2) +
    0.25 * sampleTileNoise(v, u, cellCount * 7)
  );
}

function sampleWood(u: number, v: number): TileSample {
  const ringCount = v * 22 + 3.5 * sampleTileNoise(u, v, 2, 5) + 0.5 * sampleTileNoise(u, v, 7, 23);
  const pores = sampleTileNoise(u, v, 28, 470);
  const streaks = 0.35 * sampleTileNoise(u, v, 2, 13) + 0.2 * sampleTileNoise(u, v, 5, 150);
  return [0.26 * (ringCount % 1) ** 2 + 0.28 * pores + streaks, 1 - pores];
}

function sampleWeave(u: number, v: number): TileSample {
  const threadCount = 96;
  const isWarp = (Math.floor(u * threadCount) + Math.floor(v * threadCount)) % 2 === 0;
  const height = Math.abs(Math.sin((isWarp ? u : v) * threadCount * Math.PI));
  const slub = isWarp ? sampleTileNoise(u, v, threadCount, 7) : sampleTileNoise(u, v, 6, threadCount);
  return [0.25 * (1 - height) + 0.75 * slub, 0.5 * height + 0.5 * (1 - slub)];
}

/** Columns of V-shaped stitches. slope is the rise of a stitch's arms in rows, and fuzz is the weight of noise. */
export function createKnitTile([columnCount, rowCount]: Point2, { slope = 1, fuzz = 0 } = {}): Tile {
  return (u, v) => {
    const centerDistance = Math.abs(((u * columnCount) % 1) * 2 - 1);
    const stitch = Math.sin(Math.PI * centerDistance) * Math.sin(Math.PI * (v * rowCount + slope * centerDistance));
    const height = Math.sqrt(Math.abs(stitch)) * lerp(1, sampleTileNoise(u, v, 200, 60), fuzz);
    return [1 - height, height];
  };
}

/** Samples bricks in running bond. Joint sizes are fractions of a brick. `shade` is one noise value per brick. */
export function sampleRunningBond(
  [u, v]: Point2,
  [columnCount, rowCount]: Point2,
  [jointWidth, jointHeight]: Point2,
): { isJoint: boolean; shade: number } {
  const row = v * rowCount;
  const column = u * columnCount + (Math.floor(row) % 2) / 2;
  return {
    isJoint: row % 1 < jointHeight || column % 1 < jointWidth,
    shade: sampleTileNoise(Math.floor(column) / columnCount, Math.floor(row) / rowCount, columnCount, rowCount),
  };
}

export const TILES = {
  wood: sampleWood,
  weave: sampleWeave,
  clouds: (u, v) => [smoothstep(sampleClouds(u, v, 4), 0.25, 0.75), sampleClouds(u, v, 9)],
  plaster: (u, v) => [sampleClouds(u, v, 5), 0.55 * sampleClouds(u, v, 9) + 0.45 * sampleClouds(u, v, 48)],
  stone: (u, v) => [
    smoothstep(0.6 * sampleClouds(u, v, 5) + 0.4 * sampleClouds(u, v, 56), 0.3, 0.7),
    0.6 * sampleClouds(u, v, 10) + 0.4 * sampleClouds(u, v, 56),
  ],
  speckles: (u, v) => [
    0.12 * sampleClouds(u, v, 4) +
      0.88 * smoothstep(sampleTileNoise(u, v, 150) * sampleTileNoise(u + v, v - u, 83), 0.66, 0.8),
    sampleClouds(u, v, 12),
  ],
} satisfies Record<string, Tile>;
