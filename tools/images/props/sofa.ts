import { BoxGeometry } from 'three';

import { mapRange } from '../mapRange';
import { deformGeometry } from '../scene/geometry';
import { createWood } from '../scene/materials';
import { createGroup, createMesh, mirrorNodes, placeNode } from '../scene/nodes';
import { sampleNoise } from '../scene/noise';
import { createBox, createRods } from '../scene/primitives';
import type { GroupNode, Material, MeshNode, Point3, Transform } from '../scene/types';

const SEAT_COUNT = 2;
const SEAT_WIDTH = 0.72;

/** An upholstered block with domed faces. The origin is the centre of its bottom face. */
function createUpholsteredBlock([width, depth, height]: Point3, material: Material, transform: Transform): MeshNode {
  const geometry = deformGeometry(new BoxGeometry(2, 2, 2, 8, 8, 2), ([x, y, z]) => {
    const dome = 0.8 + (1 - x ** 4) * (1 - y ** 4) * (0.32 + 0.12 * sampleNoise(x * 2.3, y * 2.3));
    return [(x * width) / 2, (y * depth) / 2, ((1 + z * dome) * height) / 2];
  });
  return createMesh(geometry, material, { subdivisionLevel: 2, smoothAngle: 180, ...transform });
}

/** A centred sofa with a wooden frame that faces the viewer. It is 0.84 m deep and its seat is 0.45 m high. */
export function createSofa(upholstery: Material): GroupNode {
  const wood = createWood('#a9743f');
  const width = SEAT_COUNT * SEAT_WIDTH;
  const seats = mapRange(SEAT_COUNT, (index) => {
    const x = (index + 0.5) * SEAT_WIDTH - width / 2;
    return [
      createUpholsteredBlock([SEAT_WIDTH, 0.68, 0.16], upholstery, { position: [x, -0.07, 0.28] }),
      createUpholsteredBlock([SEAT_WIDTH, 0.46, 0.17], upholstery, { position: [x, 0.34, 0.62], rotation: [78, 0, 0] }),
    ];
  });
  const side = createGroup([
    createRods('0,-0.38,0 0,-0.34,0.58; 0,0.4,0 0,0.34,0.58', [0.014, 0.025, 0.017], wood),
    createBox([0.075, 0.8, 0.028], wood, { position: [0, 0, 0.575], bevelRadius: 0.012 }),
    createBox([0.028, 0.72, 0.06], wood, { position: [0, 0, 0.24] }),
  ]);
  return createGroup([
    ...seats.flat(),
    mirrorNodes([placeNode(side, [width / 2 + 0.03, 0, 0])]),
    createBox([width + 0.04, 0.75, 0.06], wood, { position: [0, 0, 0.235] }),
    createBox([width + 0.04, 0.028, 0.06], wood, { position: [0, 0.35, 0.51] }),
  ]);
}
