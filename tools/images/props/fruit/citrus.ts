import { MathUtils } from 'three';

import { createGradient, mixColors } from '../../scene/colors';
import { deformGeometry, paintGeometry } from '../../scene/geometry';
import { createGroup, createMesh } from '../../scene/nodes';
import { sampleNoiseAt } from '../../scene/noise';
import { offsetPoint } from '../../scene/transforms';
import type { GroupNode, Point3 } from '../../scene/types';
import { addLobes, createDenseLathe, createFruitBody, createPeel, createStalk, WAXY_SKIN } from './fruitParts';

/** 7 cm wide. It rests on z = 0. */
export function createOrange(): GroupNode {
  const profile = '0,0 16,2 31,15 36,32 31,50 16,62 4,63 0,62';
  return createGroup([
    createFruitBody(profile, createPeel('#f78f14', '#f0780c', 0.4, 0.0009)),
    createStalk(0.061, 0.004),
  ]);
}

/** 9 cm long, lying along X. */
export function createLemon(): GroupNode {
  const getColor = createGradient(
    '#6c6c28',
    ['#c4b424', 0.06],
    ['#e8c214', 0.25],
    '#eab810',
    ['#ccb428', 0.96],
    '#7c6424',
  );
  const getPoreDepth = (vertex: Point3): number => MathUtils.smoothstep(sampleNoiseAt(vertex, 0.0017), 0.1, 0.6);
  const lathe = addLobes(createDenseLathe('0,-41 5,-40 12,-36 24,-22 29,0 24,22 12,35 6,40 0,45'), {
    lobeCount: 3,
    lobeDepth: 0.02,
  });
  const pittedBody = deformGeometry(lathe, (vertex) =>
    offsetPoint(vertex, vertex, 0.03 * sampleNoiseAt(vertex, 0.013) - 0.007 * getPoreDepth(vertex)),
  );
  const geometry = paintGeometry(pittedBody, (vertex, [, v]) =>
    mixColors(getColor(v + 0.06 * sampleNoiseAt(vertex, 0.012)), '#b8860c', 0.25 * getPoreDepth(vertex)),
  );
  const body = createMesh(geometry, { ...WAXY_SKIN, roughness: 0.3 }, { smoothAngle: 180 });
  return createGroup([body], { position: [0, 0, 0.0285], rotation: [0, 90, 0] });
}
