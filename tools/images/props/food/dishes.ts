import { mapRange } from '../../mapRange';
import { createRandom } from '../../random';
import { createGroup, placeNode } from '../../scene/nodes';
import { sampleNoise } from '../../scene/noise';
import { getPolarPoint } from '../../scene/points';
import { createTube } from '../../scene/primitives';
import type { GroupNode, Material, Point3 } from '../../scene/types';
import { createRefractingLiquid, createShallowLiquid } from '../liquids';
import { createVessel } from '../vessels';
import { createBraisedPork, createTofu } from './blocks';
import { createCucumberSlice } from './cutFruit';
import { createDumpling } from './doughs';
import { createEggHalf } from './eggs';
import { CHILLI_COLORS, createSlicedRings, SPRING_ONION_COLORS } from './garnishes';
import { createPakChoi } from './pakChoi';
import { createRiceServing } from './rice';
import { createHeap } from './scattering';

// Each function that takes a material returns food in a vessel of that material, standing on z = 0.

/** Strands folded over in parallel, as a low dome that rises from z = 0. */
function createNoodles(): GroupNode {
  const random = createRandom(3);
  const material = { color: '#ecd096', roughness: 0.22, emission: 0.06 };
  return createGroup(
    mapRange(64, (index, strandFraction) => {
      const across = 2 * strandFraction - 1;
      const lift = random(-0.003, 0.002);
      const points = mapRange(7, (_, fraction): Point3 => {
        const along = 2 * fraction - 1;
        const y =
          0.043 * across * (1 - 0.25 * along ** 2) +
          0.009 * sampleNoise(along * 1.9, index * 0.23) +
          0.006 * Math.sin(along * 3);
        return [
          along * 0.062 * (1 - 0.25 * across ** 2),
          y,
          0.022 * (1 - along ** 2) * (1 - 0.65 * across ** 2) - 0.005 + lift,
        ];
      });
      return createTube(points, 0.0015, material);
    }),
  );
}

export function createNoodleBowl(material: Material): GroupNode {
  const egg = createEggHalf();
  return createGroup([
    createVessel('noodleBowl', material),
    createRefractingLiquid(0.0848, 0.064, '#dcac62', '#f0d498'),
    placeNode(createNoodles(), [0, 0, 0.046], 110, [1.05, 1.4, 0.8]),
    placeNode(createNoodles(), [-0.006, 0, 0.064], 35),
    placeNode(createPakChoi(), [-0.066, -0.012, 0.066], -26, 0.86),
    placeNode(createPakChoi(1), [-0.052, 0.036, 0.069], -72, 0.86),
    createGroup([egg], { position: [0.05, -0.012, 0.06], rotation: [8, 6, 20] }),
    createGroup([egg], { position: [0.018, -0.048, 0.06], rotation: [6, 8, -35] }),
    createSlicedRings(SPRING_ONION_COLORS, [-0.006, 0, 0.0835], { count: 30, radius: 0.019 }),
    createSlicedRings(CHILLI_COLORS, [-0.004, 0, 0.086], { count: 4, radius: 0.014 }),
    createSlicedRings(SPRING_ONION_COLORS, [-0.026, -0.058, 0.064], { count: 7, radius: 0.016 }),
  ]);
}

export function createRiceBowl(material: Material): GroupNode {
  return createGroup([
    createVessel('riceBowl', material),
    placeNode(createRiceServing([0.047, 0.047, 0.022]), [0, 0, 0.05]),
  ]);
}

export function createSoySauceDish(material: Material): GroupNode {
  return createGroup([
    createVessel('sauceDish', material),
    createShallowLiquid(0.0335, 0.0125, '#2c1006', '#8a4414'),
    createSlicedRings(CHILLI_COLORS, [0, 0, 0.0125], { count: 3, radius: 0.014 }),
  ]);
}

/** Five dumplings in a pinwheel 13 cm wide, resting on z = 0. */
export function createDumplingPinwheel(): GroupNode {
  return createGroup([
    ...mapRange(5, (index) =>
      placeNode(createDumpling(index % 2), [...getPolarPoint(0.041, index * 72), 0], index * 72 - 36),
    ),
    createSlicedRings(SPRING_ONION_COLORS, [0, 0, 0.002], { count: 9, radius: 0.012 }),
  ]);
}

/** A heap that rests on z = 0. */
export function createPorkHeap(count: number, heapRadius: number, { maxTilt = 16, seed = 1 } = {}): GroupNode {
  const [pork, ...plainPieces] = mapRange(4, createBraisedPork);
  const garnishedPork = createGroup([
    pork,
    placeNode(createSlicedRings(SPRING_ONION_COLORS, [0, 0, 0], { count: 4, radius: 0.016 }), [0, 0, 0.0155], 0, 0.62),
  ]);
  return createHeap([...plainPieces, garnishedPork], {
    count,
    pieceRadius: 0.0158,
    heapRadius,
    getFloorHeight: () => -0.001,
    maxTilt,
    seed,
  });
}

export function createPakChoiRow(count: number): GroupNode {
  return createGroup(
    mapRange(count, (index, fraction) =>
      placeNode(
        createPakChoi(index),
        [(index - (count - 1) / 2) * 0.024, -0.05 + (index % 2) * 0.008, (index % 2) * 0.006],
        6 - 12 * fraction,
      ),
    ),
  );
}

/** Overlapping slices along X, resting on z = 0. */
export function createCucumberRow(count: number): GroupNode {
  const slice = createCucumberSlice();
  return createGroup(
    mapRange(count, (index) => ({
      ...slice,
      position: [(index - (count - 1) / 2) * 0.009, 0.002 * Math.sin(index * 2), 0.007],
      rotation: [0, -26, 0],
    })),
  );
}

export function createTofuDish(material: Material, isGarnished = true): GroupNode {
  const garnishes = [
    createSlicedRings(SPRING_ONION_COLORS, [0, 0, 0.042], { count: 48, radius: 0.023 }),
    createSlicedRings(SPRING_ONION_COLORS, [0, 0, 0.0455], { count: 14, radius: 0.012 }),
    createSlicedRings(CHILLI_COLORS, [0, 0, 0.0465], { count: 8, radius: 0.02 }),
    createSlicedRings(SPRING_ONION_COLORS, [0.022, -0.043, 0.0135], { count: 5, radius: 0.01 }),
  ];
  return createGroup([
    { ...createVessel('shallowBowl', material), scale: 0.75 },
    createShallowLiquid(0.059, 0.013, '#2e1406', '#7c4612'),
    placeNode(createTofu(), [0, 0, 0.0235], 28),
    ...(isGarnished ? garnishes : []),
  ]);
}
