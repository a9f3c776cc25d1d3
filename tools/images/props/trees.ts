import type { BufferGeometry } from 'three';
import { mergeGeometries } from 'three/examples/jsm/utils/BufferGeometryUtils.js';

import { mapRange } from '../mapRange';
import { createRandom, type Random } from '../random';
import { mixColors } from '../scene/colors';
import { createSurfaceGeometry, createTubeGeometry, paintGeometry } from '../scene/geometry';
import { createMatte, createPaint, createStone } from '../scene/materials';
import { createGroup, createMesh, placeNode } from '../scene/nodes';
import { getPolarPoint } from '../scene/points';
import { createCylinder, createTube } from '../scene/primitives';
import { composeMatrix, createVector, offsetPoint } from '../scene/transforms';
import type { Color, GroupNode, MeshNode, Point3 } from '../scene/types';

type LeafColors = readonly [Color, Color];

const BARK = createStone('#54463a', 0.3);
const FORK_COUNT = 4;

function getRandomDirection(random: Random): Point3 {
  const z = random(-1, 1);
  return [...getPolarPoint(Math.sqrt(1 - z * z), random(0, 360)), z];
}

/** One mesh of leaves scattered through a sphere. Each leaf takes a colour between the two of colors. */
export function createLeafCluster(
  radius: number,
  colors: LeafColors,
  { leafCount = 120, leafLength = 0.08, widthRatio = 0.55 } = {},
): MeshNode {
  const random = createRandom(leafCount);
  const blade = createSurfaceGeometry(
    (u, v) => [(u - 0.5) * widthRatio * Math.sin(Math.PI * v ** 0.8), v, -0.2 * v * v],
    [1, 5],
  );
  const leaves = mapRange(leafCount, () => {
    const color = mixColors(...colors, random());
    const position = offsetPoint([0, 0, 0], getRandomDirection(random), radius * Math.cbrt(random()));
    const rotation: Point3 = [random(-65, 25), random(-55, 55), random(0, 360)];
    const matrix = composeMatrix({ position, rotation, scale: leafLength * random(0.7, 1.2) });
    return paintGeometry(blade, () => color).applyMatrix4(matrix);
  });
  return createMesh(mergeGeometries(leaves), { ...createMatte(colors[0]), translucency: 0.35, hasVertexColors: true });
}

/** A broadleaf tree, about 4 m tall. A low leafCount per twig shows its branches. */
export function createTree(colors: LeafColors, { seed = 1, leafCount = 110, leafLength = 0.085 } = {}): GroupNode {
  const random = createRandom(seed);
  const cluster = createLeafCluster(0.4, colors, { leafCount, leafLength });
  const limbs: BufferGeometry[] = [];
  const foliage: GroupNode[] = [];

  function growLimb(start: Point3, direction: Point3, depth: number): void {
    const length = 1.3 * 0.77 ** depth * random(0.8, 1.15);
    const end = offsetPoint(start, direction, length);
    const middle = offsetPoint(offsetPoint(start, direction, length / 2), getRandomDirection(random), length * 0.07);
    const radius = 0.1 * 0.58 ** depth;
    limbs.push(createTubeGeometry([start, middle, end], [radius, radius * 0.66]));
    if (depth >= FORK_COUNT - 1) foliage.push(placeNode(cluster, end, random(0, 360), [1, 1, 0.7]));
    if (depth === FORK_COUNT) return;
    const firstAngle = random(0, 360);
    for (const angle of [0, 120, 240]) {
      const spread: Point3 = [...getPolarPoint(random(0.35, 0.95), firstAngle + angle), random(-0.3, 0.4)];
      growLimb(end, createVector(offsetPoint(direction, spread)).normalize().toArray(), depth + 1);
    }
  }

  growLimb([0, 0, -0.05], [0.04, 0, 1], 0);
  return createGroup([createMesh(mergeGeometries(limbs), BARK), ...foliage]);
}

/** 7 m tall. */
export function createCypress(): GroupNode {
  const random = createRandom(2);
  const cluster = createLeafCluster(1, ['#2c4426', '#55692f'], { leafCount: 900, leafLength: 0.3 });
  const tiers = mapRange(20, (_, fraction) => {
    const radius = 0.08 + 0.6 * Math.sin(Math.PI * (0.1 + 0.9 * fraction) ** 0.7);
    return placeNode(cluster, [random(-0.07, 0.07), 0, 0.9 + fraction * 5.7], random(0, 360), [radius, radius, 0.55]);
  });
  return createGroup([createCylinder(0.1, 3, BARK), ...tiers]);
}

/** A clump of canes, about 3.5 m tall. */
export function createBamboo(caneCount: number, seed = 1): GroupNode {
  const random = createRandom(seed);
  const spray = createLeafCluster(0.17, ['#3f6a2c', '#93ac45'], { leafCount: 26, leafLength: 0.15, widthRatio: 0.16 });
  const cane = createPaint('#77893c');
  const twig = createGroup([
    createTube(
      mapRange(3, (index) => [index * 0.16, 0, 0.13 * Math.sqrt(index)]),
      0.0025,
      cane,
    ),
    placeNode(spray, [0.28, 0, 0.16], 0, [1.2, 1, 0.8]),
  ]);

  function createCane(index: number): GroupNode {
    const radius = 0.017 - index * 0.0012;
    const parts = [createCylinder(radius, 0.3, cane), createCylinder(radius + 0.003, 0.01, createMatte('#c5c592'))];
    const twigs = index > 3 ? [placeNode(twig, [0, 0, 0.29], random(0, 360), random(0.8, 1.3))] : [];
    const upperPart = index < 11 ? [createCane(index + 1)] : [];
    return createGroup([
      ...parts,
      ...twigs,
      createGroup(upperPart, { position: [0, 0, 0.298], rotation: [0, index * 0.25, 0] }),
    ]);
  }

  return createGroup(
    mapRange(caneCount, () =>
      placeNode(createCane(0), [random(-0.45, 0.45), random(-0.2, 0.2), 0], random(0, 360), random(0.65, 1.05)),
    ),
  );
}
