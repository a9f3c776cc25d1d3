import { mapRange } from '../mapRange';
import { createRandom } from '../random';
import { createSurfaceGeometry } from '../scene/geometry';
import { createGlaze, createMetal, createPaint, createStone, createWood } from '../scene/materials';
import { createGroup, createMesh } from '../scene/nodes';
import { sampleNoise } from '../scene/noise';
import { getPolarPoint } from '../scene/points';
import { createCylinder, createFacetedLathe, createLathe, createSphere } from '../scene/primitives';
import type { Color, GroupNode } from '../scene/types';
import { createVessel } from './vessels';

/** 12 cm long. Its point is at the origin, and it lies along +X. */
export function createColoredPencil(color: Color): GroupNode {
  const sections = [
    createFacetedLathe('0,0 0.4,0.2 1.8,7', 24, createPaint(color, 0.7)),
    createFacetedLathe('1.8,7 3.9,19 3,21', 24, createWood('#f0d2a6', 0.05)),
    createFacetedLathe('3.3,16.5 4.5,19.5 4.5,120 0,120', 6, { ...createPaint(color), specular: 0.2 }),
  ];
  return createGroup(sections, { position: [0, 0, 0.0039], rotation: [0, 90, 0] });
}

/** An open tin, 9 cm wide. */
export function createPaintTin(color: Color): GroupNode {
  return createGroup([
    createLathe(
      '0,0 43,0 45,2 44,5 44,40 45.5,43 44,45 42.5,43 41,42 40,44 38.5,43 38.5,30',
      createMetal('#dcdad4', 0.38),
    ),
    createLathe('39,37 36,36 24,36 21,36.5 18,36 11,36 8,36.8 4,36.4 0,37.5', {
      color,
      roughness: 0.22,
      specular: 0.25,
    }),
  ]);
}

/** A heap of ground pigment in a porcelain dish, 10 cm wide. */
export function createPigmentDish(color: Color, seed: number): GroupNode {
  const random = createRandom(seed);
  const powder = { ...createStone(color, 0.06), roughness: 1, specular: 0 };
  const heap = createSurfaceGeometry(
    (u, v) => {
      const [x, y] = getPolarPoint(0.038 * (1 - v), u * 360);
      const roughness = 0.005 * sampleNoise(x * 70, y * 70, seed + 0.5) + 0.0016 * sampleNoise(x * 260, y * 260);
      return [x, y, 0.006 + 0.02 * Math.sin((v * Math.PI) / 2) + roughness];
    },
    [120, 40],
  );
  const crumbs = mapRange(26, () =>
    createSphere(0.001, powder, {
      position: [...getPolarPoint(random(0.034, 0.04), random(0, 360)), 0.0095],
      scale: random(0.5, 1.5),
    }),
  );
  return createGroup([
    { ...createVessel('plate', createGlaze('#f3f0e6', '#ebe7da')), scale: [0.46, 0.46, 0.7] },
    createMesh(heap, powder, { smoothAngle: 180 }),
    ...crumbs,
  ]);
}

/** A bamboo writing brush, 24 cm long. Its tip is at the origin, and it lies along +X. */
export function createInkBrush(): GroupNode {
  const parts = [
    createLathe('0,0 2,9 5.5,28 5.6,38 4.5,46', createWood('#e6d8bc', 0.04)),
    createCylinder(0.0056, 0.014, createPaint('#2a1c16'), { position: [0, 0, 0.044] }),
    createCylinder(0.0046, 0.18, createWood('#c99a56', 0.2), { position: [0, 0, 0.058] }),
  ];
  return createGroup(parts, { position: [0, 0, 0.0055], rotation: [0, 90, 0] });
}
