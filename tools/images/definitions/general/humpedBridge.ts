import { MathUtils } from 'three';

import { mapRange } from '../../mapRange';
import { createRandom, pickItem, type Random } from '../../random';
import { mixColors } from '../../scene/colors';
import { createMatte, createStone } from '../../scene/materials';
import { createGroup, repeatNode } from '../../scene/nodes';
import { createSemicircleOutline } from '../../scene/outlines';
import { createBox, createExtrusion, createSphere, createTube } from '../../scene/primitives';
import type { GroupNode, MeshNode, Point2, Point3 } from '../../scene/types';

const HALF_LENGTH = 7;
const BRIDGE_WIDTH = 2;
const ARCH_RADIUS = 2;
const RING_THICKNESS = 0.36;
const COURSE_HEIGHT = 0.24;
const JOINT_WIDTH = 0.018;
const BLOCK_COLORS = ['#a39a86', '#b3a78e', '#948f80', '#aa9c80', '#8a8779'];
const PALE_STONE = createStone('#d9d0bb', 1);

function getDeckHeight(x: number): number {
  return 0.7 + 2.15 * Math.exp(-((x / 3.6) ** 2));
}

/** Moves a point that is above the deck down to it, and one that is inside the arch out to behind the arch ring. */
function clampToSpandrel([x, z]: Point2): Point2 {
  const radiusScale = Math.max(1, (ARCH_RADIUS + 0.1) / Math.hypot(x, z));
  return [x * radiusScale, Math.min(z * radiusScale, getDeckHeight(x))];
}

/** One row of facing blocks of random lengths. Rows near the water are darkened by algae. */
function createMasonryCourse(bottom: number, random: Random): MeshNode[] {
  const top = bottom + COURSE_HEIGHT - JOINT_WIDTH;
  const blocks: MeshNode[] = [];
  for (let left = -HALF_LENGTH; left < HALF_LENGTH;) {
    const right = left + random(0.38, 0.8);
    const corners: Point2[] = [
      [left, bottom],
      [right, bottom],
      [right, top],
      [left, top],
    ];
    const algae = (1 - MathUtils.smoothstep(bottom, -0.1, 0.8)) * random(0.5, 0.85);
    const stone = createStone(mixColors(pickItem(random, BLOCK_COLORS), '#4c5738', algae), 1);
    if (corners.some(([x, z]) => Math.hypot(x, z) > ARCH_RADIUS + RING_THICKNESS && z < getDeckHeight(x))) {
      const position: Point3 = [0, random(-0.045, -0.02), 0];
      blocks.push(createExtrusion(corners.map(clampToSpandrel), 0.1, stone, { position, bevelRadius: 0.012 }));
    }
    left = right + JOINT_WIDTH;
  }
  return blocks;
}

function createVoussoirs(random: Random): GroupNode[] {
  const stoneCount = 21;
  return mapRange(stoneCount, (index) => {
    const [inner, outer] = [ARCH_RADIUS, ARCH_RADIUS + RING_THICKNESS];
    const halfSlope = 0.97 * Math.tan(Math.PI / stoneCount / 2);
    const outline: Point2[] = [
      [-inner * halfSlope, inner],
      [inner * halfSlope, inner],
      [outer * halfSlope, outer],
      [-outer * halfSlope, outer],
    ];
    const stone = createStone(mixColors('#ece4d0', '#cfc4aa', random()), 1.4);
    const wedge = createExtrusion(outline, BRIDGE_WIDTH + 0.2, stone, { position: [0, -0.1, 0], bevelRadius: 0.014 });
    return createGroup([wedge], { rotation: [0, (180 * (index + 0.5)) / stoneCount - 90, 0] });
  });
}

function createBalustrade(deck: Point2[]): GroupNode {
  function createBand(bottom: number, top: number, depth: number): MeshNode {
    const outline = [
      ...deck.map(([x, z]): Point2 => [x, z + bottom]),
      ...deck.map(([x, z]): Point2 => [x, z + top]).reverse(),
    ];
    return createExtrusion(outline, depth, PALE_STONE, { position: [0, -depth / 2, 0], bevelRadius: 0.012 });
  }
  const post = [
    createBox([0.13, 0.15, 0.62], PALE_STONE, { bevelRadius: 0.015 }),
    createSphere(0.07, PALE_STONE, { position: [0, 0, 0.67] }),
  ];
  const baluster = [createBox([0.06, 0.06, 0.44], PALE_STONE)];
  return createGroup([
    createBand(-0.08, 0.05, 0.3),
    createBand(0.36, 0.45, 0.1),
    ...deck.map(([x, z], index) => createGroup(index % 4 === 2 ? post : baluster, { position: [x, 0, z - 0.04] })),
  ]);
}

/** A masonry bridge, 14 m long, whose semicircular arch is centred on the origin and whose front is at y = 0. */
export function createHumpedBridge(): GroupNode {
  const random = createRandom(6);
  const deck = mapRange(81, (_, fraction): Point2 => {
    const x = HALF_LENGTH * (2 * fraction - 1);
    return [x, getDeckHeight(x)];
  });
  const opening = createSemicircleOutline(ARCH_RADIUS + 0.04, 49);
  const moulding = createSemicircleOutline(ARCH_RADIUS + RING_THICKNESS + 0.03, 49);
  return createGroup([
    createExtrusion([...deck, [HALF_LENGTH, 0], ...opening, [-HALF_LENGTH, 0]], BRIDGE_WIDTH, createMatte('#55523f')),
    ...mapRange(12, (index) => createMasonryCourse(index * COURSE_HEIGHT, random)).flat(),
    ...createVoussoirs(random),
    createTube(
      moulding.map(([x, z]): Point3 => [x, -0.09, z]),
      0.045,
      PALE_STONE,
    ),
    repeatNode(createBalustrade(deck), 2, [0, BRIDGE_WIDTH, 0]),
  ]);
}
