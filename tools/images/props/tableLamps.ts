import { createGradient } from '../scene/colors';
import { paintGeometry } from '../scene/geometry';
import { createPointLight } from '../scene/lights';
import { createMetal, createWood } from '../scene/materials';
import { createGroup } from '../scene/nodes';
import { createCylinder, createLathe, createSphere, createTube } from '../scene/primitives';
import type { GroupNode, Material } from '../scene/types';

const BRASS = createMetal('#dcb265', 0.3);

function createPullChain(): GroupNode {
  return createGroup([
    createTube('55,-30,230 55,-30,150', 0.0008, BRASS),
    createSphere(0.005, BRASS, { position: [0.055, -0.03, 0.148] }),
  ]);
}

/** 31 cm tall and unlit, with a hemispherical shade on a swelling base. */
export function createDomeLamp(material: Material): GroupNode {
  return createGroup([
    createLathe('0,0 36,0 44,3 58,38 52,80 28,130 17,180 15,250 0,250', material),
    createLathe('0,304 55,290 96,252 108,204 111,200 113,205 100,255 64,293 28,307 0,310', material),
    createPullChain(),
  ]);
}

/** 34 cm tall and unlit, with a conical shade on a conical base. */
export function createConeLamp(material: Material): GroupNode {
  return createGroup([
    createLathe('0,0 56,0 59,1 59,4 34,125 9,246 0,250', material),
    createLathe('0,334 55,268 108,202 111,200 111,203 57,271 4,338 0,340', material),
    createPullChain(),
  ]);
}

/** 32 cm tall and lit: an opal glass globe on a brass stem and a walnut base. */
export function createGlobeLamp(): GroupNode {
  const position = [0, 0, 0.24] as const;
  const getGlowColor = createGradient('#f0a04c', '#ffdfa8', '#ffeccb', '#f5cf96');
  const opalGlass = { color: '#ffffff', hasVertexColors: true, roughness: 0.1, emission: 1.5 };
  const globe = createSphere(0.08, opalGlass, { position, visibility: 'no_shadow' });
  return createGroup([
    createCylinder(0.062, 0.04, createWood('#94603a', 0.25)),
    createLathe('0,40 16,40 17,44 8,47 6,54 6,100 6,140 9,148 26,155 33,167 0,168', BRASS),
    createSphere(0.006, BRASS, { position: [0.02, -0.038, 0.041] }),
    { ...globe, geometry: paintGeometry(globe.geometry, ([, , z]) => getGlowColor(0.5 + z / 0.16)) },
    createPointLight({ position, strength: 0.05, color: '#ffc888', radius: 0.06 }),
  ]);
}
