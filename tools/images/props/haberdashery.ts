import { mapRange } from '../mapRange';
import { createRandom } from '../random';
import { createLatheGeometry } from '../scene/geometry';
import { createFabric, createWood } from '../scene/materials';
import { createGroup, createMesh } from '../scene/nodes';
import { createHoop, createLathe, createSphere, createTube } from '../scene/primitives';
import type { Color, GroupNode, Point2 } from '../scene/types';

/** A wooden spool, 6 cm tall, whose loose thread runs towards the viewer. */
export function createSpool(color: Color): GroupNode {
  const random = createRandom(2);
  const thread = { color, roughness: 0.55, specular: 0.15 };
  const windings = mapRange(121, (index, fraction): Point2 => [
    0.0172 + (index % 2) * 0.0004 + random(0, 0.0002),
    0.008 + fraction * 0.044,
  ]);
  return createGroup([
    createLathe(
      '0,0 19,0 21,1 21,4 19,6 16,9 15,30 16,51 19,54 21,56 21,59 19,60 6,60 4,59.5 4,40',
      createWood('#dcb886', 0.12),
    ),
    createMesh(createLatheGeometry(windings), thread, { smoothAngle: 180 }),
    createTube('17,0,30 17,-12,18 12,-26,2 2,-42,0.6 -8,-58,0.6 4,-78,0.6 -2,-104,0.6', 0.0005, thread),
  ]);
}

/** A ball of wool, 10 cm wide, that rests on z = 0. */
export function createYarnBall(color: Color, seed: number): GroupNode {
  const random = createRandom(seed);
  const wool = createFabric(color, 0.12);
  const bands = mapRange(6, (layer) => {
    const radius = 0.041 + layer * 0.0017;
    const strands = mapRange(9, (index) => {
      const z = (index - 4) * 0.0042;
      return createHoop(Math.sqrt(radius ** 2 - z ** 2), 0.0021, wool, {
        position: [0, 0, z],
        rotation: [random(-1.5, 1.5), random(-1.5, 1.5), 0],
      });
    });
    return createGroup(strands, { rotation: [layer === 0 ? 0 : 63, 0, layer * 144] });
  });
  return createGroup([createSphere(0.041, wool), ...bands], {
    position: [0, 0, 0.05],
    rotation: [random(0, 180), random(0, 180), 0],
  });
}
