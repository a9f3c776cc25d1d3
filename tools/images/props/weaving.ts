import { mapRange } from '../mapRange';
import { createRandom, pickItem, type Random } from '../random';
import { mixColors } from '../scene/colors';
import { createSurfaceGeometry } from '../scene/geometry';
import { createWood } from '../scene/materials';
import { createGroup, createMesh } from '../scene/nodes';
import type { GroupNode, MeshNode } from '../scene/types';

interface StrandOptions {
  /** The strand is a chord of a circle of this radius. */
  radius: number;
  /** Distance from the circle's centre along the strand's local Y axis. */
  offset: number;
  angle: number;
  width: number;
  /** Returns z at a distance from the chord's midpoint. */
  getHeight: (distance: number) => number;
}

const STRAND_COLORS = ['#e6c38a', '#ddb578', '#ebcf9c', '#d6aa6a', '#e2bd82'];

function createStrand({ radius, offset, angle, width, getHeight }: StrandOptions, random: Random): MeshNode {
  const length = 2 * Math.sqrt(radius ** 2 - offset ** 2);
  const geometry = createSurfaceGeometry(
    (u, v) => {
      const distance = (u - 0.5) * length;
      return [distance, offset + (v - 0.5) * width, getHeight(distance) + 0.0004 * Math.sin(v * Math.PI)];
    },
    [Math.ceil((length / width) * 2.5), 3],
  );
  const color = pickItem(random, STRAND_COLORS);
  const material = { ...createWood(color, 0.12), secondColor: mixColors(color, '#8a5522', 0.4), roughness: 0.35 };
  return createMesh(geometry, material, { rotation: [0, 0, angle], smoothAngle: 180 });
}

/** Returns the integers n for which n × spacing is at least half a spacing inside ±radius. */
function getStrandIndices(radius: number, spacing: number): number[] {
  const maxIndex = Math.floor(radius / spacing - 0.51);
  return mapRange(2 * maxIndex + 1, (index) => index - maxIndex);
}

/** A disc of six-way cane in the XY plane: paired strands along X and Y, and single strands along both diagonals. */
export function createCaneWebbing(radius: number, pitch: number): GroupNode {
  const random = createRandom(2);
  const diagonalSpacing = pitch / Math.SQRT2;
  const strands = [-1, 1].flatMap((sign) => [
    ...[0, 90].flatMap((angle) =>
      getStrandIndices(radius, pitch).map((index) => ({
        angle,
        offset: (index + sign * 0.125) * pitch,
        width: pitch * 0.15,
        getHeight: (distance: number) => sign * pitch * 0.028 * Math.sin((2 * Math.PI * distance) / pitch),
      })),
    ),
    ...getStrandIndices(radius, diagonalSpacing).map((index) => ({
      angle: sign * 45,
      offset: (index + 0.5) * diagonalSpacing,
      width: pitch * 0.14,
      getHeight: (distance: number) =>
        (-1) ** index * pitch * 0.06 * Math.tanh(2.5 * Math.sin((Math.PI * distance) / diagonalSpacing)),
    })),
  ]);
  return createGroup(strands.map((strand) => createStrand({ ...strand, radius }, random)));
}

/** A disc of flat strips in the XY plane, each of which passes over two strips and under two. */
export function createTwillWeave(radius: number, pitch: number): GroupNode {
  const random = createRandom(5);
  const strands = [0, 90].flatMap((angle) =>
    getStrandIndices(radius, pitch).map((index) => {
      const sign = angle === 0 ? 1 : -1;
      const getHeight = (distance: number): number =>
        sign * 0.0007 * Math.tanh(2 * Math.sin(((distance / pitch + sign * index + 0.5) * Math.PI) / 2));
      return createStrand({ radius, offset: index * pitch, angle, width: pitch * 0.94, getHeight }, random);
    }),
  );
  return createGroup(strands);
}
