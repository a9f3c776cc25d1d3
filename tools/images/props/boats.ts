import { BufferGeometry } from 'three';

import { mapRange } from '../mapRange';
import { createSurfaceGeometry } from '../scene/geometry';
import { createMatte, createPaint, createWood } from '../scene/materials';
import { createGroup, createMesh, mirrorNodes, repeatRadially } from '../scene/nodes';
import { parsePoints3 } from '../scene/points';
import { createBox, createRods, createTube } from '../scene/primitives';
import { createVector } from '../scene/transforms';
import type { Color, GroupNode, MeshNode, Point3 } from '../scene/types';

const TIMBER = createWood('#c79a62');
const PLANK_COUNT = 6;

/** u runs from the stern to the bow, and v from the keel to the gunwale. */
function getHullPoint(u: number, v: number, outset = 0): Point3 {
  const halfBeam = (0.66 + outset) * Math.abs(Math.sin(Math.PI * u ** 0.85)) ** 0.65;
  const sheer = 0.48 + 0.9 * (u - 0.44) ** 2;
  return [(u - 0.5) * (3.1 + 0.6 * v + outset), halfBeam * Math.sin((v * Math.PI) / 2) ** 0.7, sheer * v ** 1.4 - 0.12];
}

function getFloorPoint(u: number, v: number): Point3 {
  const [x, y, z] = getHullPoint(u, 0.42, -0.03);
  return [x, y * (2 * v - 1), z];
}

function createHullSide(color: Color): GroupNode {
  const planks = mapRange(PLANK_COUNT, (index) => {
    const geometry = createSurfaceGeometry(
      (u, v) => getHullPoint(u, (index + v) / PLANK_COUNT, 0.022 * (1 - v)),
      [40, 2],
    );
    return createMesh(geometry, createPaint(index === PLANK_COUNT - 1 ? '#f2ecdf' : color), { thickness: 0.016 });
  });
  const lining = createSurfaceGeometry((u, v) => getHullPoint(u, v, -0.03), [40, 8]);
  const gunwalePoints = mapRange(30, (_, u) => getHullPoint(u, 1));
  const ribs = mapRange(9, (index) => {
    const points = mapRange(5, (_, v) => getHullPoint((index + 1) / 10, 0.3 + 0.7 * v, -0.05));
    return createTube(points, 0.016, TIMBER);
  });
  return createGroup([...planks, createMesh(lining, TIMBER), createTube(gunwalePoints, 0.028, TIMBER), ...ribs]);
}

/** 3.7 m long, with its bow towards +X and its waterline at z = 0. */
export function createRowingBoat(color: Color): GroupNode {
  const floor = createMesh(createSurfaceGeometry(getFloorPoint, [30, 1]), TIMBER);
  const seats = [-0.85, 0.5].map((x) => createBox([0.26, 1.06, 0.03], TIMBER, { position: [x, 0, 0.26] }));
  const oars = createRods(
    '-1.2,0.2,0.32 1.1,-0.12,0.32; -1.2,0.3,0.32 1.1,0.1,0.32',
    [0.018, 0.02, 0.02, 0.045],
    TIMBER,
  );
  return createGroup([mirrorNodes([createHullSide(color)], 'y'), floor, ...seats, oars]);
}

/** A triangle between the masthead and a foot that runs from luffX to clewX. */
function createSail(
  color: Color,
  { luffX, clewX, height }: { luffX: number; clewX: number; height: number },
): MeshNode {
  const geometry = createSurfaceGeometry((u, v) => [
    luffX * (1 - v) + 0.5 * v + (clewX - luffX) * u * (1 - v ** 1.3),
    0.3 * Math.sin(Math.PI * u) * (1 - v),
    0.85 + v * height,
  ]);
  return createMesh(geometry, { ...createMatte(color), translucency: 0.2 });
}

/** 5.3 m tall, with its bow towards +X. */
export function createSailingBoat(hullColor: Color, sailColor: Color): GroupNode {
  return createGroup([
    createRowingBoat(hullColor),
    createRods('0.5,0,0 0.5,0,5.3; 0.5,0,0.82 -1.8,0,0.82', 0.035, TIMBER),
    createSail(sailColor, { luffX: 0.45, clewX: -1.75, height: 4.3 }),
    createSail(sailColor, { luffX: 1.85, clewX: 0.65, height: 3.6 }),
  ]);
}

/** A folded paper boat, 16 cm long, that lies along X on z = 0. */
export function createPaperBoat(color: Color): GroupNode {
  const triangles = parsePoints3(
    `
    0,-14,0 44,0,0 0,-27,28  44,0,0 80,0,42 0,-27,28
    0,-13,2 42,0,4 0,0,76`,
    'mm',
  );
  const geometry = new BufferGeometry().setFromPoints(triangles.map(createVector));
  const half = mirrorNodes([createMesh(geometry, { ...createMatte(color), translucency: 0.2 }, { smoothAngle: 1 })]);
  return repeatRadially(half, 2);
}
