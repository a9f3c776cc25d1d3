import { createGroup } from '../scene/nodes';
import { createLathe, createTube } from '../scene/primitives';
import type { Color, GroupNode, Material, MeshNode } from '../scene/types';
import { createLiquidSurface, createRefractingLiquid } from './liquids';
import { createVessel } from './vessels';

/** Clear tea, through which the cup shows. color tints the middle, and fades where the tea is shallow. */
export function createTea(radius: number, height: number, color: Color = '#f0bc6c'): MeshNode {
  return createRefractingLiquid(radius, height, color, '#fae2a4');
}

export function createFilledTeacup(material: Material, teaColor?: Color): GroupNode {
  return createGroup([createVessel('teacup', material), createTea(0.0372, 0.039, teaColor)]);
}

/** The handle points towards +X. */
export function createMug(material: Material, drinkColor?: Color): GroupNode {
  const handle = createTube('39,0,71 60,0,73 70,0,52 60,0,28 39,0,20', 0.0052, material);
  const drink = drinkColor ? [createLiquidSurface(0.0375, 0.072, drinkColor)] : [];
  return createGroup([createVessel('mug', material), handle, ...drink]);
}

/** 12 cm tall. The spout points towards -X. */
export function createTeapot(material: Material): GroupNode {
  const body = createLathe('0,0 38,0 43,2 64,24 69,50 58,78 38,92 35,94 33,90 0,88', material);
  const lid = createLathe('33,92 34,96 22,102 7,105 5,109 9,115 6,121 0,122', material);
  const spout = createTube('-55,0,36 -85,0,48 -99,0,74 -116,0,90', [0.017, 0.011, 0.008, 0.006], material);
  const handle = createTube('54,0,75 88,0,86 110,0,64 95,0,34 60,0,26', 0.0058, material);
  return createGroup([body, lid, spout, handle]);
}
