import { createPaint } from '../../scene/materials';
import { createLathe } from '../../scene/primitives';
import type { Color, GroupNode, MeshNode, Point3 } from '../../scene/types';
import { type Blade, createBlade } from '../flowers/blade';
import { getSprinklePositions, scatterPieces } from './scattering';

export const SPRING_ONION_COLORS = ['#568a26', '#78a236', '#44741f', '#c0d284'];
export const CHILLI_COLORS = ['#dc2412'];

const BASIL_LEAF: Blade = {
  length: 0.04,
  width: 0.024,
  widestFraction: 0.42,
  tipSharpness: 1,
  angles: [60, 82, 112],
  cupAngle: -55,
  colors: ['#56862a', '#3f6c20'],
  veinColor: '#8cbc50',
  ruffle: 0.08,
  roughness: 0.32,
};

/** Sliced spring onion or chilli, sprinkled over a level disc about center. */
export function createSlicedRings(
  colors: Color[],
  center: Point3,
  { count, radius }: { count: number; radius: number },
): GroupNode {
  const rings = colors.map((color) =>
    createLathe(
      '2.3,-1.2 3.1,-1.2 3.1,1.2 2.3,1.2 2.3,-1.2',
      { ...createPaint(color, 0.3), emission: 0.06 },
      { scale: [1.05, 0.72, 1.1] },
    ),
  );
  return scatterPieces(rings, getSprinklePositions(count, radius, center), 35, count);
}

/** Lies along +Y from the origin. */
export function createBasilLeaf(): MeshNode {
  return createBlade(BASIL_LEAF);
}
