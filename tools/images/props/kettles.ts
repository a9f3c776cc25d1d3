import { Vector3 } from 'three';

import { mapRange } from '../mapRange';
import { createCurve } from '../scene/geometry';
import { createMatte, createMetal, createWood } from '../scene/materials';
import { createGroup } from '../scene/nodes';
import { createLathe, createSphere, createTube } from '../scene/primitives';
import type { Color, GroupNode, Material, MeshNode } from '../scene/types';

const HANDLE_PATH = '-66,0,108 -79,0,150 -72,0,198 -42,0,226 0,0,233 42,0,226 72,0,198 79,0,150 66,0,108';
const WRAP_TURN_COUNT = 38;

/** A strip of cane wound round the middle of the handle. */
function createCaneWrap(color: Color): MeshNode {
  const curve = createCurve(HANDLE_PATH);
  const points = mapRange(WRAP_TURN_COUNT * 6, (index, fraction) => {
    const position = 0.29 + 0.42 * fraction;
    const offset = new Vector3(0, 0.0056, 0).applyAxisAngle(curve.getTangentAt(position), (index * Math.PI) / 3);
    return curve.getPointAt(position).add(offset).toArray();
  });
  return createTube(points, 0.0021, createWood(color, 0.2));
}

/** 24 cm tall with its overhead handle. The spout points towards -X. */
export function createKettle(material: Material, caneColor: Color = '#e6bd7c'): GroupNode {
  const brass = createMetal('#c9a05a', 0.35);
  return createGroup([
    createLathe('0,0 74,0 86,4 93,22 92,55 80,90 58,110 47,114 45,118 42,116 0,114', material),
    createLathe('42,117 43,120 35,126 16,131 0,132', material),
    createLathe('6,130 6,136 12,143 12,150 6,154 0,154.5', createWood('#5c3a24', 0.2)),
    createTube('-74,0,36 -112,0,50 -127,0,88 -140,0,110 -155,0,118', [0.023, 0.015, 0.0105, 0.008], material),
    createTube('-150,0,115.6 -155.3,0,118.1', 0.0066, createMatte('#1c1512')),
    createTube(HANDLE_PATH, 0.0036, brass),
    ...[-1, 1].map((side) => createSphere(0.009, brass, { position: [side * 0.066, 0, 0.107], scale: [0.9, 1.2, 1] })),
    createCaneWrap(caneColor),
  ]);
}
