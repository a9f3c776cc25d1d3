import { createGroup } from '../scene/nodes';
import { createLathe, createTube } from '../scene/primitives';
import type { Color, GroupNode, Material } from '../scene/types';
import { createLiquidSurface, createRefractingLiquid } from './liquids';
import { createVessel } from './vessels';

export function createFilledTeacup(material: Material, drinkColor: Color = '#b9741a'): GroupNode {
  return createGroup([createVessel('teacup', material), createLiquidSurface(0.0372, 0.039, drinkColor)]);
}

export function createCupOfClearTea(material: Material): GroupNode {
  return createGroup([createVessel('teacup', material), createRefractingLiquid(0.0372, 0.039, '#f0bc6c', '#fae2a4')]);
}

/** The handle points towards +X. */
export function createMug(material: Material, drinkColor?: Color): GroupNode {
  const handle = createTube(
    [
      [0.039, 0, 0.071],
      [0.06, 0, 0.073],
      [0.07, 0, 0.052],
      [0.06, 0, 0.028],
      [0.039, 0, 0.02],
    ],
    0.0052,
    material,
  );
  const drink = drinkColor ? [createLiquidSurface(0.0375, 0.072, drinkColor)] : [];
  return createGroup([createVessel('mug', material), handle, ...drink]);
}

/** 12 cm tall. The spout points towards -X. */
export function createTeapot(material: Material): GroupNode {
  return createGroup([
    createLathe('0,0 38,0 43,2 64,24 69,50 58,78 38,92 35,94 33,90 0,88', material),
    createLathe('33,92 34,96 22,102 7,105 5,109 9,115 6,121 0,122', material),
    createTube(
      [
        [-0.055, 0, 0.036],
        [-0.085, 0, 0.048],
        [-0.099, 0, 0.074],
        [-0.116, 0, 0.09],
      ],
      [0.017, 0.011, 0.008, 0.006],
      material,
    ),
    createTube(
      [
        [0.054, 0, 0.075],
        [0.088, 0, 0.086],
        [0.11, 0, 0.064],
        [0.095, 0, 0.034],
        [0.06, 0, 0.026],
      ],
      0.0058,
      material,
    ),
  ]);
}
