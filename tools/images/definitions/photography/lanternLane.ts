import { createSilkLantern, createTiledCoping } from '../../props/chineseGarden';
import { createWall } from '../../props/surfaces';
import { createGlow, createMatte, createPlaster } from '../../scene/materials';
import { createGroup, mirrorNodes, placeNode, repeatNode } from '../../scene/nodes';
import { parsePoints2 } from '../../scene/points';
import { createBox, createRods } from '../../scene/primitives';
import type { GroupNode } from '../../scene/types';

const LANE_LENGTH = 24;

/** A white house front at y = 0 with two storeys of lattice windows. */
function createLaneFacade(emission: number): GroupNode {
  const timber = createMatte('#3a281e');
  const latticeWindow = createGroup([
    createBox([0.8, 0.02, 1], createGlow('#c99a5a', emission)),
    repeatNode(createBox([0.03, 0.05, 1], timber, { position: [-0.4, 0, 0] }), 6, [0.16, 0, 0]),
    repeatNode(createBox([0.84, 0.048, 0.03], timber), 6, [0, 0, 0.196]),
  ]);
  return createGroup([
    createWall(createPlaster('#f0ebe0', 0.0012), 0, [LANE_LENGTH, 5]),
    placeNode(createTiledCoping(LANE_LENGTH), [0, 0.05, 5]),
    ...[1.1, 3.2].map((z) => repeatNode(placeNode(latticeWindow, [-10.5, 0, z]), 8, [3, 0, 0])),
  ]);
}

/** A lane, 3.4 m wide, that runs along +Y under strings of red lanterns. An emission above 0 makes them glow. */
export function createLanternLane(emission: number): GroupNode {
  const lantern = createSilkLantern('#e0301c', emission);
  const lanternString = createGroup([
    createRods('-1.7,0,4.5 0,0,4.25 1.7,0,4.5', 0.006, createMatte('#2a2220')),
    ...parsePoints2('-0.9,4.35 0,4.25 0.9,4.35', 'm').map(([x, z]) => placeNode(lantern, [x, 0, z])),
  ]);
  return createGroup([
    mirrorNodes([placeNode(createLaneFacade(emission), [-1.7, 8, 0], 90)]),
    repeatNode(lanternString, 11, [0, 1.5, 0]),
  ]);
}
