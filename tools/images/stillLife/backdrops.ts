import { mapRange } from '../mapRange';
import { createFloorboards, createTabletop, createTiling, createWall } from '../props/surfaces';
import { createCurtain } from '../props/textiles';
import { darkenColor } from '../scene/colors';
import { ASH } from '../scene/materialPresets';
import { createFabric, createGlow, createMatte, createPaint, createPlaster } from '../scene/materials';
import { createGroup, repeatNode } from '../scene/nodes';
import { createBox } from '../scene/primitives';
import type { Color, GroupNode, Material, MeshNode } from '../scene/types';

// Each backdrop has its horizontal surface at z = 0 and its vertical surface at y = wallY.

function createWorktop(material: Material): MeshNode {
  return createTabletop(material, [3, 1.6]);
}

export function createPlasterBackdrop(wallColor: Color, surface: Material, wallY = 0.2): GroupNode {
  return createGroup([createWall(createPlaster(wallColor, 0), wallY), createWorktop(surface)]);
}

export function createTiledBackdrop(tileColor: Color, surface: Material, wallY = 0.2): GroupNode {
  const glazes = mapRange(3, (index) => createPaint(darkenColor(tileColor, index * 0.025), 0.25));
  const tiling = createTiling(glazes, [0.1, 0.1], [17, 9], { gap: 0.003 });
  return createGroup([
    createGroup([tiling], { position: [0, wallY, 0.45], rotation: [90, 0, 0] }),
    createWorktop(surface),
  ]);
}

export function createPaintedBackdrop(wallColor: Color, surface: Material, wallY = 0.2): GroupNode {
  return createGroup([createWall(createMatte(wallColor), wallY), createWorktop(surface)]);
}

/** Upright boards, 11 cm wide, with a hairline gap between neighbours. */
export function createBoardedBackdrop(boardColor: Color, surface: Material, wallY = 0.2): GroupNode {
  const board = createBox([0.1098, 0.02, 1.4], createMatte(boardColor), { position: [-1.1, wallY + 0.01, -0.1] });
  return createGroup([repeatNode(board, 21, [0.11, 0, 0]), createPaintedBackdrop(boardColor, surface, wallY + 0.01)]);
}

/** A backlit paper screen in a wooden lattice. */
export function createScreenBackdrop(surface: Material, wallY = 0.25): GroupNode {
  const bars = mapRange(8, (index) => [
    createBox([0.008, 0.01, 1.4], ASH, { position: [(index - 3.5) * 0.27, wallY - 0.005, 0] }),
    createBox([2, 0.008, index ? 0.008 : 0.03], ASH, { position: [0, wallY - 0.007, index * 0.34] }),
  ]);
  return createGroup([createWall(createGlow('#e4d9c2', 0.4), wallY), ...bars.flat(), createWorktop(surface)]);
}

export function createCurtainBackdrop(curtainColor: Color, surface: Material, wallY = 0.3): GroupNode {
  return createGroup([
    createCurtain([2, 1.5], createFabric(curtainColor), { position: [0, wallY + 0.03, -0.4], scale: [1, 0.55, 1] }),
    createGroup([createWorktop(surface)], { position: [0, wallY - 0.82, 0] }),
  ]);
}

export function createShelfBackdrop(wallColor: Color, shelf: Material, wallY = 0.13): GroupNode {
  return createGroup([
    createWall(createPlaster(wallColor, 0), wallY),
    createBox([3, wallY * 2, 0.028], shelf, { position: [0, 0, -0.028] }),
  ]);
}

export function createFloorBackdrop(wallColor: Color, floorColor: Color, wallY: number): GroupNode {
  return createGroup([
    createWall(createPlaster(wallColor, 0), wallY),
    createBox([6, 0.03, 0.08], createMatte(darkenColor(wallColor, 0.05)), { position: [0, wallY, 0] }),
    createFloorboards(floorColor, [6, 4]),
  ]);
}
