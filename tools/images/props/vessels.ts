import { MathUtils } from 'three';

import { deformMesh } from '../scene/geometry';
import { createGroup } from '../scene/nodes';
import { createLathe, createTube } from '../scene/primitives';
import type { GroupNode, Material, MeshNode } from '../scene/types';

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

type VesselShape = keyof typeof VESSEL_PROFILES;

export function createVessel(shape: VesselShape, material: Material): MeshNode {
  return createLathe(VESSEL_PROFILES[shape], material);
}

/** 18 cm tall, with a neck 7 cm wide. The lip points towards -X. */
export function createJug(material: Material): GroupNode {
  const profile = '0,0 38,0 42,1 42,7 46,12 62,42 63,72 46,112 35,142 37,166 41,179 38,179 32,144 43,110 58,60 0,12';
  const body = deformMesh(createLathe(profile, material), ([x, y, z]) => {
    const lipWeight = Math.exp(-((Math.atan2(y, -x) / 0.42) ** 2)) * MathUtils.smoothstep(z, 0.14, 0.2);
    return [x - 0.026 * lipWeight, y, z + 0.007 * lipWeight];
  });
  const handle = createTube('35,0,152 62,0,163 90,0,145 91,0,108 60,0,70', [0.0065, 0.005, 0.005, 0.006], material);
  return createGroup([body, { ...handle, scale: [1, 1.6, 1] }]);
}
