import { createPaint } from '../../scene/materials';
import { createGroup } from '../../scene/nodes';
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

/** A blanched head, 10 cm long, that lies along +Y from the origin. */
export function createPakChoi(): GroupNode {
  const stalk = {
    ...BASIL_LEAF,
    length: 0.068,
    width: 0.026,
    widestFraction: 0.2,
    tipSharpness: 1.3,
    angles: [35, 92, 98, 92, 88],
    cupAngle: -70,
    colors: ['#dcdca0', '#b0c470', '#7c9c3c'],
    veinColor: undefined,
    ruffle: 0,
    crease: 0.05,
    roughness: 0.2,
  };
  const leaf = {
    ...BASIL_LEAF,
    length: 0.062,
    width: 0.038,
    widestFraction: 0.55,
    tipSharpness: 0.5,
    angles: [80, 86, 112],
    colors: ['#5c8428', '#35581a', '#284814'],
    veinColor: '#94ac5c',
    ruffle: 0.22,
    crease: 0.02,
    roughness: 0.2,
  };
  return createGroup(
    [-13, 14, 0].map((angle, index) =>
      createGroup([createBlade(stalk), { ...createBlade(leaf, index), position: [0, 0.042, 0.003] }], {
        position: [0, 0, angle ? 0.004 : 0.009],
        rotation: [0, -angle * 1.4, angle],
        scale: angle ? 1 : 0.94,
      }),
    ),
  );
}
