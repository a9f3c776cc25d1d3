import { MathUtils } from 'three';

import { mapRange } from '../mapRange';
import { createSurfaceGeometry, smoothProfile } from '../scene/geometry';
import { createWood } from '../scene/materials';
import { createGroup, createMesh } from '../scene/nodes';
import { mirrorOutline } from '../scene/outlines';
import { getPointAtFraction, parsePoints2 } from '../scene/points';
import { createBox, createExtrusion, createTube } from '../scene/primitives';
import type { GroupNode, Material, MeshNode, Point2 } from '../scene/types';

// Each piece lies on z = 0, centred, with its eating end towards +Y.

/** `outline` is "halfWidth,y" in millimetres, from the handle to the tip. */
const SPOON_SHAPES = {
  dessert: { outline: '0,-90 6,-86 6.5,-65 3,0 3.5,24 14,40 19,58 14,79 7,88 0,90', depth: 0.008, thickness: 0.0016 },
  carved: { outline: '0,-90 6,-87 7,-65 5,0 7,28 19,42 25,62 19,80 9,88 0,90', depth: 0.009, thickness: 0.0045 },
  soup: { outline: '0,-70 6,-67 8,-50 10,-20 15,2 22,22 24,42 18,60 9,68 0,70', depth: 0.014, thickness: 0.003 },
};

export function createSpoon(shape: keyof typeof SPOON_SHAPES, material: Material): MeshNode {
  const { outline, depth, thickness } = SPOON_SHAPES[shape];
  const points = smoothProfile(parsePoints2(outline, 'mm'));
  const maxHalfWidth = Math.max(...points.map(([halfWidth]) => halfWidth));
  const geometry = createSurfaceGeometry(
    (u, v) => {
      const [halfWidth, y] = getPointAtFraction(points, v);
      const [across, up] = [Math.cos(u * 2 * Math.PI), -Math.sin(u * 2 * Math.PI)];
      const bowlDepth = depth * (halfWidth / maxHalfWidth) ** 2 * (1 - across ** 2);
      const surfaceOffset = (thickness / 2) * Math.cbrt(up) * MathUtils.smoothstep(halfWidth, 0, 0.003);
      return [across * halfWidth, y, depth + thickness / 2 - bowlDepth + surfaceOffset];
    },
    [40, points.length - 1],
  );
  // The tilt rests the end of the handle on the table.
  const tilt = { rotation: [depth * 380, 0, 0], position: [0, 0, -depth * 0.33] } as const;
  return createMesh(geometry, material, { smoothAngle: 180, ...tilt });
}

/** A flat steel outline with a wooden handle over its lower half. */
function createFlatPiece(outline: Point2[], material: Material): GroupNode {
  const handleRadii = [0.005, 0.0078, 0.008, 0.0078, 0.0076, 0.0074, 0.007, 0.0066, 0.0062, 0.0058, 0.0054];
  return createGroup([
    createExtrusion(outline, 0.0028, material, { position: [0, 0, 0.005], rotation: [-90, 0, 0], bevelRadius: 0.001 }),
    createTube('0,-106,7 0,-55,7 0,-6,7', handleRadii, createWood('#6a4228', 0.15), { scale: [1, 1, 0.55] }),
  ]);
}

export function createFork(material: Material): GroupNode {
  const rightSide = smoothProfile(parsePoints2('1,-92 6,-87 6,-60 3,0 3.5,26 11,42 12,60', 'mm'));
  const tines = mapRange(4, (index) => {
    const x = 10.2 - index * 6.8;
    const tip = `${x + 0.6},92 ${x - 0.6},92`;
    const gap = `${x - 2.2},54 ${x - 4.6},54`;
    return index < 3 ? `${tip} ${gap}` : tip;
  });
  return createFlatPiece([...rightSide, ...parsePoints2(tines.join(' '), 'mm'), ...mirrorOutline(rightSide)], material);
}

export function createTableKnife(material: Material): GroupNode {
  const outline = '0,-102 6,-97 6,-60 4.5,0 5,60 4,100 -3,99 -11,70 -12,25 -9,8 -3.5,-2 -6,-60 -6,-97 -1,-102';
  return createFlatPiece(smoothProfile(parsePoints2(outline, 'mm')), material);
}

/** A pair, 22 cm long, whose tips lie on a rest. */
export function createChopsticks(material: Material, restMaterial: Material): GroupNode {
  return createGroup([
    createTube('-7,-110,3.4 -4,110,13.5', [0.0034, 0.003, 0.0015], material),
    createTube('7,-110,3.4 4,110,13.5', [0.0034, 0.003, 0.0015], material),
    createBox([0.04, 0.014, 0.01], restMaterial, { position: [0, 0.072, 0], bevelRadius: 0.0045 }),
  ]);
}
