import { createPiercedWall } from '../props/architecture';
import { createBookRow } from '../props/books';
import { createRidge } from '../props/landscape';
import { createBrickWall, createFloorboards, createTabletop, createWall } from '../props/surfaces';
import { createCurtain } from '../props/textiles';
import { createChisel, createMallet, createWoodShaving } from '../props/woodworking';
import { ASH, LIMESTONE, OAK, WALNUT } from '../scene/materialPresets';
import { createFabric, createMatte, createMetal, createPaint, createPlaster, createWood } from '../scene/materials';
import { createGroup, mirrorNodes, placeNode } from '../scene/nodes';
import { createArchOutline } from '../scene/outlines';
import { parsePoints2 } from '../scene/points';
import { createBox, createCylinder, createTube } from '../scene/primitives';
import type { GroupNode, Material, SceneNode } from '../scene/types';

// In each setting the subject stands at the origin, on z = 0.

const BOOK_COLORS = ['#683c30', '#3c4c42', '#8c7048', '#343f50', '#523a30', '#744834', '#4a543e', '#94805c'];

/** positions is "x,y …" in millimetres. */
function scatterShavings(positions: string, scale = 1): GroupNode {
  const shaving = createWoodShaving();
  return createGroup(
    parsePoints2(positions, 'mm').map(([x, y], index) => placeNode(shaving, [x, y, 0], 35 + index * 110, scale)),
  );
}

export function createWorkbench(): GroupNode {
  return createGroup([
    createFloorboards('#7c6650', [2, 1.28]),
    createBrickWall('#5f7a6a', '#51695c', 0.64),
    placeNode(createMallet(), [-0.085, 0.52, 0], -14),
    placeNode(createChisel(), [-0.078, -0.136, 0], 1),
    scatterShavings('-90,-92 95,385 122,345'),
  ]);
}

export function createWorkshopFloor(): GroupNode {
  const boards = [ASH, WALNUT, OAK].map((wood, index) =>
    createBox([0.075, 0.02, 1.2], wood, {
      position: [0.235 + index * 0.078, 0.2 + index * 0.012, 0],
      rotation: [-6, 0, 0],
    }),
  );
  return createGroup([
    createFloorboards('#86694e', [4, 3.2]),
    createBrickWall('#5a7566', '#3f5449', 0.34),
    ...boards,
    scatterShavings('-240,60 -215,-40 245,30 130,-210 -230,210', 1.6),
  ]);
}

export function createBookshelf(): GroupNode {
  return createGroup([
    placeNode(createTabletop(WALNUT, [1.2, 0.44]), [0, 0.14, 0]),
    createWall(createWood('#5c4028'), 0.33, [1.2, 0.4]),
    placeNode(createBookRow([...BOOK_COLORS, ...BOOK_COLORS], 4), [-0.18, 0.24, 0], 0, 0.76),
  ]);
}

/** An arched recess, 0.39 m wide and 0.47 m tall, whose back is at y = 0.1. */
export function createWallNiche(): GroupNode {
  return createGroup([
    placeNode(
      createPiercedWall([3, 0.135, 1], [createArchOutline(0.39, 0.475)], createPlaster('#bf8462')),
      [0, -0.035, 0],
    ),
    createWall(createPlaster('#e8e0d0', 0.001), 0.1, [3, 1]),
    createBox([0.42, 0.17, 0.024], LIMESTONE, { position: [0, 0.02, -0.024] }),
  ]);
}

/** 17 cm wide, with an ink landscape. The origin is the centre of its roller. */
function createHangingScroll(): GroupNode {
  return createGroup([
    createBox([0.17, 0.002, 0.7], createFabric('#a89870')),
    createBox([0.135, 0.004, 0.5], createMatte('#e8dfc8'), { position: [0, 0, 0.07] }),
    placeNode(createRidge([0.13, 0.065], '#8a8c80', '#d6ccb6', 3), [0, -0.003, 0.125]),
    placeNode(createRidge([0.11, 0.04], '#4a4e48', '#d6ccb6', 6), [-0.01, -0.004, 0.1]),
    createTube('-96,-4,0 96,-4,0', 0.007, createPaint('#3a2a20')),
  ]);
}

/** A Japanese display alcove: a raised floor with a lacquered edge, a post and a hanging scroll. */
export function createTokonoma(): GroupNode {
  return createGroup([
    createWall(createPlaster('#6c7f80', 0.001), 0.22),
    placeNode(createTabletop(ASH, [2, 0.38]), [0, 0.03, 0]),
    createBox([2, 0.025, 0.036], createPaint('#241a16', 0.3), { position: [0, -0.17, -0.035] }),
    placeNode(createTabletop(createFabric('#bdb680', 0.4), [2, 1]), [0, -0.6, -0.035]),
    createCylinder(0.036, 1.2, createWood('#8a5c38'), { position: [-0.372, 0.19, 0] }),
    placeNode(createHangingScroll(), [0.125, 0.214, 0.22]),
  ]);
}

/** A sill in front of a window, 0.46 m wide, with a curtain on the right. view is what shows outside. */
export function createWindowsill(view: SceneNode, framePaint: Material): GroupNode {
  return createGroup([
    view,
    createBox([1.2, 0.25, 0.016], OAK, { position: [0, 0.055, -0.016] }),
    createWall(createPlaster('#e6dcc8'), -0.055, [2, -0.016]),
    createBox([0.6, 0.03, 0.045], framePaint, { position: [0, 0.16, 0] }),
    createBox([0.6, 0.028, 0.016], framePaint, { position: [0, 0.16, 0.495] }),
    mirrorNodes([
      createBox([0.04, 0.034, 0.9], framePaint, { position: [0.232, 0.16, 0] }),
      createBox([0.1, 0.06, 0.9], framePaint, { position: [0.292, 0.15, 0] }),
    ]),
    createTube('-185,145,24 -180,132,24 -150,130,24 -105,130,24', [0.004, 0.003, 0.005], createMetal('#d8b060')),
    createCurtain([0.3, 0.9], createFabric('#f0e8d8'), { position: [0.295, 0.095, 0.008], scale: [0.55, 0.5, 1] }),
  ]);
}
