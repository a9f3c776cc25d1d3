import { mapRange } from '../mapRange';
import { createSurfaceGeometry } from '../scene/geometry';
import { createMatte, createPaint, createPlaster, createWood } from '../scene/materials';
import { createGroup, createMesh, mirrorNodes, placeNode, repeatNode, repeatRadially } from '../scene/nodes';
import { parsePoints2 } from '../scene/points';
import {
  createBox,
  createCylinder,
  createExtrusion,
  createHoop,
  createLathe,
  createRods,
  createSphere,
} from '../scene/primitives';
import type { Color, GroupNode, Material } from '../scene/types';
import { createFloorboards } from './surfaces';

const WHITE = '#f4efe4';
const WHITE_PAINT = createMatte(WHITE);
const PANEL_COUNT = 12;

function createCanvasStripe(color: Color, stripeIndex: number): Material {
  return { ...createMatte(stripeIndex % 2 ? WHITE : color), translucency: 0.25 };
}

/** A striped parasol, 2.2 m tall and 2.2 m wide. */
export function createParasol(color: Color): GroupNode {
  const geometry = createSurfaceGeometry(
    (u, v) => {
      const radius = 1.1 * Math.min(1, v / 0.9);
      const valance = Math.max(0, v - 0.9) * (0.7 + 0.8 * Math.sqrt(Math.abs(Math.sin(Math.PI * u))));
      return [radius, (2 * u - 1) * radius * Math.tan(Math.PI / PANEL_COUNT), 2.2 - 0.34 * radius ** 1.8 - valance];
    },
    [10, 10],
  );
  const panels = mapRange(PANEL_COUNT, (index) => {
    const canvas = createCanvasStripe(color, index);
    return createMesh(geometry, canvas, { rotation: [0, 0, (index * 360) / PANEL_COUNT] });
  });
  return createGroup([...panels, createRods('0,0,-0.2 0,0,2.28', 0.02, createWood('#c9a273'))]);
}

/** Faces the viewer. */
export function createDeckchair(color: Color): GroupNode {
  const wood = createWood('#c9a273');
  const stripes = mapRange(7, (index) =>
    createMesh(
      createSurfaceGeometry(
        (u, v) => [(index + u - 3.5) * 0.07, v - 0.5, 0.34 + 0.58 * v - 0.27 * Math.sin(Math.PI * v)],
        [1, 20],
      ),
      createCanvasStripe(color, index),
    ),
  );
  const side = createRods(
    '0.28,-0.45,0 0.28,0.5,0.92; 0.26,-0.5,0.34 0.26,0.65,0; 0.3,0.25,0.68 0.3,0.55,0.03',
    0.018,
    wood,
  );
  const rails = createRods(
    '-0.28,0.5,0.92 0.28,0.5,0.92; -0.28,-0.5,0.34 0.28,-0.5,0.34; -0.28,0.6,0.02 0.28,0.6,0.02',
    0.016,
    wood,
  );
  return createGroup([...stripes, mirrorNodes([side]), rails]);
}

/** A boarded hut, 2 m wide and 2.9 m tall, whose front is at y = 0. */
export function createBeachHut(color: Color): GroupNode {
  const paint = createPlaster(color, 0.0005);
  const boards = mapRange(15, (index) => {
    const x = (index - 7) * 0.133;
    return createBox([0.124, 0.03, 2.62 - Math.abs(x) * 0.7], paint, { position: [x, 0, 0.2] });
  });
  return createGroup([
    createExtrusion(parsePoints2('-1,0.2 1,0.2 1,2.1 0,2.8 -1,2.1', 'm'), 2.2, paint),
    ...boards,
    mirrorNodes([
      createExtrusion(parsePoints2('0,2.76 1.14,1.96 1.14,2.1 0,2.9', 'm'), 2.5, WHITE_PAINT, {
        position: [0, -0.16, 0],
      }),
      createBox([0.07, 0.06, 1.72], WHITE_PAINT, { position: [0.43, -0.02, 0.22] }),
      repeatNode(createBox([0.1, 0.1, 0.2], createWood('#8d7358'), { position: [0.88, 0.08, 0] }), 2, [0, 2, 0]),
    ]),
    createBox([0.98, 0.07, 0.07], WHITE_PAINT, { position: [0, -0.02, 1.94] }),
    createHoop(0.11, 0.022, WHITE_PAINT, { position: [0, -0.03, 2.3], rotation: [90, 0, 0] }),
    createSphere(0.1, createMatte('#27323a'), { position: [0, -0.015, 2.3], scale: [1, 0.1, 1] }),
    createSphere(0.03, createMatte('#27323a'), { position: [0.3, -0.04, 1.05] }),
    createBox([1, 0.3, 0.2], createWood('#c9b08c'), { position: [0, -0.17, 0] }),
    createBox([1, 0.3, 0.1], createWood('#c9b08c'), { position: [0, -0.47, 0] }),
  ]);
}

/** A white tower, 12 m tall, with a band and a roof of the given colour. */
export function createLighthouse(color: Color): GroupNode {
  const paint = createMatte(color);
  const iron = createMatte('#2c3338');
  return createGroup([
    createLathe(parsePoints2('1.7,0 1.1,8.5', 'm'), createPlaster(WHITE)),
    createLathe(parsePoints2('1.48,3.4 1.32,5.7', 'm'), paint),
    createCylinder(1.9, 0.6, WHITE_PAINT),
    createCylinder(1.6, 0.25, WHITE_PAINT, { position: [0, 0, 8.4] }),
    createCylinder(0.9, 0.8, paint, { position: [0, 0, 8.65] }),
    createCylinder(0.4, 1.2, createPaint('#f3dc9a'), { position: [0, 0, 9.4] }),
    repeatRadially(createRods('0.85,0,9.4 0.85,0,10.6', 0.04, iron), 8),
    repeatRadially(createRods('1.52,0,8.6 1.52,0,9.5', 0.022, iron), 18),
    createHoop(1.52, 0.03, iron, { position: [0, 0, 9.5] }),
    createLathe(parsePoints2('0,10.55 1,10.55 1.05,10.6 0.7,11.1 0.14,11.5 0.12,11.8 0,12.1', 'm'), paint),
    createBox([0.8, 0.5, 1.9], iron, { position: [0, -1.68, 0] }),
    createBox([0.36, 0.2, 0.65], iron, { position: [0, -1.16, 6.6] }),
  ]);
}

/** A boardwalk on posts, 1.6 m wide and 0.5 m above z = 0, that runs from the origin along +Y. */
export function createJetty(length: number): GroupNode {
  const post = createCylinder(0.075, 1.5, createWood('#6f5a47'), { position: [0.86, 0, -0.4], bevelRadius: 0.015 });
  return createGroup([
    placeNode(createFloorboards('#c4a888', [1.6, length], 0.2), [0, length / 2, 0.5]),
    repeatNode(
      createBox([1.6, 0.014, 0.02], createMatte('#3a2f27'), { position: [0, 0, 0.481] }),
      length * 5,
      [0, 0.2, 0],
    ),
    mirrorNodes([
      repeatNode(post, Math.floor(length / 2) + 1, [0, 2, 0]),
      createBox([0.08, length, 0.16], createWood('#7d6650'), { position: [0.74, length / 2, 0.32] }),
    ]),
  ]);
}
