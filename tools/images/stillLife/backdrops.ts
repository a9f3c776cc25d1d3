import { mapRange } from '../mapRange';
import { createFloorboards, createTabletop, createTiling, createWall } from '../props/surfaces';
import { createCurtain } from '../scene/cloth';
import { darkenColor } from '../scene/colors';
import {
  createFabric,
  createGlow,
  createMatte,
  createPaint,
  createPlaster,
  createStone,
  createWood,
} from '../scene/materials';
import { createBox, createGroup } from '../scene/primitives';
import type { Color, GroupNode, Material } from '../scene/types';

// Each backdrop has its horizontal surface at z = 0 and its vertical surface at y = wallY.

export const OAK = createWood('#c6a176', 0.4);
export const ASH = createWood('#e6c99c');
export const WALNUT = createWood('#86603f');
export const LIMESTONE: Material = { ...createStone('#e2d9c8', 0.25), secondColor: '#d3c8b4' };

function createWorktop(material: Material): GroupNode {
  return createGroup([createTabletop(material, [3, 1.6])]);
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

/** A wall in running bond that faces the viewer from wallY. */
export function createBrickWall(brickColor: Color, mortarColor: Color, wallY: number): GroupNode {
  const bricks = mapRange(4, (index) => createStone(darkenColor(brickColor, index * 0.035), 0.3));
  const tiling = createTiling(bricks, [0.2, 0.062], [10, 18], { groutColor: mortarColor, gap: 0.005, rowOffset: 0.5 });
  return createGroup([tiling], { position: [0, wallY, 0.434], rotation: [90, 0, 0] });
}

/** The boards join flush unless hasGrooves is true. */
export function createPanelledBackdrop(
  panelColor: Color,
  surface: Material,
  wallY = 0.2,
  { hasGrooves = false } = {},
): GroupNode {
  const boardWidth = hasGrooves ? 0.1098 : 0.112;
  const boards = mapRange(21, (index) =>
    createBox([boardWidth, 0.02, 1.4], createMatte(panelColor), {
      position: [(index - 10) * 0.11, wallY + 0.01, -0.1],
    }),
  );
  return createGroup([...boards, createWall(createMatte(panelColor), wallY + 0.01), createWorktop(surface)]);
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

export function createFloorBackdrop(wallColor: Color, floorColor: Color, wallY = 0.4): GroupNode {
  return createGroup([
    createWall(createPlaster(wallColor, 0), wallY),
    createBox([6, 0.03, 0.08], createMatte(darkenColor(wallColor, 0.05)), { position: [0, wallY, 0] }),
    createFloorboards(floorColor, [6, 4]),
  ]);
}
