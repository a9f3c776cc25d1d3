import { createRidge } from '../props/landscape';
import { createLeafyStems } from '../props/leaves';
import { createBrickWall, createFloorboards, createTiling, createWall } from '../props/surfaces';
import { createVessel } from '../props/vessels';
import { createGradient, mixColors } from '../scene/colors';
import { createSurfaceGeometry, paintGeometry } from '../scene/geometry';
import { createPointLight } from '../scene/lights';
import { LIMESTONE, OAK, TERRACOTTA } from '../scene/materialPresets';
import {
  createGlow,
  createMatte,
  createPaint,
  createPlaster,
  createStone,
  createUnlitPaint,
  createWood,
} from '../scene/materials';
import { createGroup, createMesh, placeNode, repeatNode, scaleNode } from '../scene/nodes';
import { createBox, createLathe } from '../scene/primitives';
import type { Color, GroupNode } from '../scene/types';

// In each setting the subject stands at the origin, on z = 0.

/** Unlit sky and three ridges at y = 1.5, for a camera elevation near 8°. skyColors run upwards. */
export function createHillView(skyColors: Color[], nearColor: Color, farColor: Color): GroupNode {
  const getSkyColor = createGradient(...skyColors);
  const skyGeometry = paintGeometry(
    createSurfaceGeometry((u, v) => [(u - 0.5) * 2, 1.5, v * 0.95 - 0.25], [1, 48]),
    (_, [, v]) => getSkyColor(v),
  );
  const ridges = [0, 0.5, 1].map((fraction, index) => {
    const color = mixColors(farColor, nearColor, fraction);
    const ridge = createRidge([2.6, 0.34], color, mixColors(color, farColor, 0.5), index + 2);
    return placeNode(ridge, [0.3 - fraction * 0.6, 1.45 - fraction * 0.2, -0.36 - fraction * 0.09]);
  });
  return createGroup([createMesh(skyGeometry, createUnlitPaint()), ...ridges]);
}

/** A stone bench with a tiled front, under leaves that hang over an ochre wall at y = 0.11. */
export function createPatioBench(): GroupNode {
  const glazes = ['#35588a', '#4a709c', '#2f4f7c', '#6c92ae'].map((color) => createPaint(color, 0.25));
  return createGroup([
    createWall(createPlaster('#cfa660', 0.0015), 0.11),
    createBox([2, 0.25, 0.022], LIMESTONE, { position: [0, -0.01, -0.022] }),
    createGroup([createTiling(glazes, [0.04, 0.04], [24, 4], { gap: 0.003 })], {
      position: [0, -0.125, -0.102],
      rotation: [90, 0, 0],
    }),
    createGroup([createLeafyStems(0.5, '#5d8040')], {
      position: [-0.25, 0.04, 0.43],
      rotation: [0, 112, 0],
      scale: 0.55,
    }),
    createGroup([createLeafyStems(0.5, '#6c8c44', 3)], {
      position: [0.02, 0.04, 0.52],
      rotation: [0, 150, 0],
      scale: 0.5,
    }),
  ]);
}

/** A slatted bench against weatherboards, with a shelf of flowerpots at the upper right. */
export function createPottingBench(): GroupNode {
  const paint = { ...createWood('#5d7890'), secondColor: '#465e76', roughness: 0.8 };
  const weatherboard = createBox([2, 0.014, 0.125], paint, { position: [0, 0.23, -0.35], rotation: [-7, 0, 0] });
  const flowerpot = scaleNode(createVessel('flowerpot', TERRACOTTA), 0.6);
  return createGroup([
    repeatNode(weatherboard, 11, [0, 0, 0.11]),
    repeatNode(createBox([2, 0.082, 0.03], createWood('#b09a7c'), { position: [0, -0.11, -0.03] }), 4, [0, 0.094, 0]),
    createBox([2, 0.02, 0.12], createWood('#96826a'), { position: [0, -0.12, -0.15] }),
    createBox([0.5, 0.11, 0.016], OAK, { position: [0.34, 0.18, 0.434] }),
    createBox([0.016, 0.08, 0.04], OAK, { position: [0.14, 0.195, 0.394] }),
    placeNode(flowerpot, [0.155, 0.175, 0.45]),
    placeNode(repeatNode(flowerpot, 3, [0, 0, 0.019]), [0.262, 0.175, 0.45]),
  ]);
}

/** Two stone steps below a grey brick wall at y = 0.18. */
export function createCourtyardStep(): GroupNode {
  const step = createBox([2, 0.34, 0.07], createStone('#b8aa92', 0.3), {
    position: [0, 0.04, -0.07],
    bevelRadius: 0.008,
  });
  return createGroup([createBrickWall('#766e66', '#948b7e', 0.18), repeatNode(step, 2, [0, -0.2, -0.05])]);
}

/** A boarded table with a lit candle holder, in front of hills at dusk. */
export function createDuskTerrace(): GroupNode {
  const candleHolder = createGroup([
    createLathe('0,0 17,0 22,8 24,28 22,46 21,46 22,26 0,4', createGlow('#ffb45c', 1.1), { visibility: 'no_shadow' }),
    createPointLight({ position: [0, 0, 0.03], strength: 0.004, color: '#ffa850', radius: 0.008 }),
  ]);
  const iron = createMatte('#20242e');
  return createGroup([
    createHillView(['#f6b878', '#d89478', '#6c6488', '#364a74', '#26385e', '#1c2a4a'], '#1e2a40', '#5c5878'),
    createFloorboards('#96704c', [2, 0.54], 0.09),
    createBox([2, 0.02, 0.014], iron, { position: [0, 0.7, -0.055] }),
    repeatNode(createBox([0.008, 0.008, 0.4], iron, { position: [-0.5, 0.7, -0.455] }), 14, [0.08, 0, 0]),
    placeNode(candleHolder, [0.175, 0.04, 0]),
  ]);
}
