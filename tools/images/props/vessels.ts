import { createGroup, createCylinder, createLathe, createTube } from '../scene/primitives';
import type { Color, GroupNode, Material, MeshNode } from '../scene/types';

/** Lathe profiles as "radius,height" in millimetres. Each vessel stands on z = 0. */
const VESSEL_PROFILES = {
  pearVase: '0,0 34,0 37,1 37,9 40,12 64,36 72,72 54,118 23,162 15,200 21,226 28,237 26,239 18,226 11,200 12,150',
  budVase: '0,0 22,0 26,2 42,30 43,58 26,92 12,112 11,132 13,139 11,140 8,130 8,100',
  moonJar: '0,0 42,0 46,1 47,10 82,42 102,100 86,158 52,188 48,198 49,204 45,204 44,188 78,150 90,100 0,20',
  cylinderVase: '0,0 38,0 42,1 43,6 43,90 43,174 42,180 39,180 38,174 38,90 38,16 34,11 0,10',
  bottle:
    '0,3 30,0 35,2 37,10 37,80 37,150 32,178 17,205 13,230 13,262 15,265 15,273 11,275 10,262 10,230 14,204 29,176 34,150 34,80 34,16 28,10 0,10',
  storageJar: '0,0 85,0 95,4 140,120 182,290 168,400 112,462 98,480 112,500 106,510 86,486 100,455 150,390 0,60',
  flowerpot: '0,0 48,0 53,2 62,55 70,104 75,106 77,118 77,131 71,132 68,118 66,110 60,108 0,108',
  bowl: '0,0 28,0 31,1 31,7 35,9 59,28 73,58 75,66 72,66 56,32 30,14 0,11',
  plate: '0,0 55,0 60,1 62,4 90,10 108,21 110,24 107,24 88,14 60,8 30,7 0,7',
  teacup: '0,0 18,0 20,1 20,5 23,7 35,20 40,44 41,50 39,50 32,22 20,11 0,9',
  riceBowl: '0,0 22,0 24,1 24,8 27,10 45,26 56,50 59,57 56.5,57 43,29 24,14 0,12',
  noodleBowl: '0,0 34,0 37,1 37,9 41,12 72,38 94,72 98,81 94,81 69,42 38,17 0,14',
  shallowBowl: '0,0 48,0 52,1 53,5 82,15 102,34 106,44 102,44 80,19 50,9 25,8 0,8',
  flatPlate: '0,0 80,0 100,1 112,5 119,14 119,17 116,16 109,9 98,6.2 80,6 40,6 0,6',
  sauceDish: '0,0 20,0 22,1 23,3 35,10 41,20 39,20.5 32,11 18,5.5 0,5',
  tumbler: '0,0 27,0 31,1 32,6 35,50 37,94 36.5,97 35,94 33,50 30,16 26,12 0,12',
  mug: '0,0 34,0 38,1 40,7 41,45 41,84 40,88 37,84 37,45 36,12 30,7 0,7',
};

export type VesselShape = keyof typeof VESSEL_PROFILES;

export function createVessel(shape: VesselShape, material: Material): MeshNode {
  return createLathe(VESSEL_PROFILES[shape], material);
}

/** The glossy surface of an opaque drink, at the given height. */
export function createLiquidSurface(radius: number, height: number, color: Color): MeshNode {
  return createCylinder(radius, 0.001, { color, roughness: 0.04 }, { position: [0, 0, height - 0.001] });
}

export function createFilledTeacup(material: Material, drinkColor: Color = '#b9741a'): GroupNode {
  return createGroup([createVessel('teacup', material), createLiquidSurface(0.0372, 0.039, drinkColor)]);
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
