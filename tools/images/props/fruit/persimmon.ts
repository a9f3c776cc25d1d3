import { MathUtils } from 'three';

import { createGradient, mixColors } from '../../scene/colors';
import { createSurfaceGeometry, deformGeometry, paintGeometry } from '../../scene/geometry';
import { createGroup, createMesh, placeNode } from '../../scene/nodes';
import { sampleNoise, sampleNoiseAt } from '../../scene/noise';
import { getPolarPoint } from '../../scene/points';
import type { GroupNode, MeshNode } from '../../scene/types';
import { addLobes, createDenseLathe, createStalk, WAXY_SKIN } from './fruitParts';

/** Four dry, crinkled sepals that are fused around a raised ring. */
function createPersimmonCalyx(): MeshNode {
  const getColor = createGradient(
    '#5a4424',
    ['#a39458', 0.2],
    ['#55562a', 0.32],
    ['#77783c', 0.7],
    ['#7c6c3a', 0.9],
    '#4e3018',
  );
  const surface = createSurfaceGeometry(
    (u, v) => {
      const [x, y] = getPolarPoint(1, -360 * u);
      const lobe = Math.abs(2 * x * y);
      const outline = 0.011 + 0.01 * lobe ** 0.6 + 0.004 * (1 - Math.sqrt(Math.abs(1 - lobe ** 2))) ** 2;
      const radius = v * MathUtils.lerp(0.019, outline * (1 + 0.2 * sampleNoise(x * 1.6, y * 1.6)), v);
      const ring = 0.0018 * Math.exp(-(((v - 0.2) / 0.09) ** 2));
      const curl = v ** 3 * (0.0012 + 0.005 * Math.abs(sampleNoise(x * 2.3, y * 2.3, v)));
      const veins = 0.0009 * v * sampleNoise(x * 11, y * 11, v * 2.5);
      return [x * radius, y * radius, 0.004 * MathUtils.smoothstep(radius, 0.002, 0.018) + ring + curl + veins];
    },
    [200, 36],
  );
  const geometry = paintGeometry(surface, (vertex, [, v]) =>
    mixColors(
      getColor(v),
      '#6a4a26',
      MathUtils.smoothstep(sampleNoiseAt(vertex, 0.009) + 0.5 * sampleNoiseAt(vertex, 0.0014), 0, 0.9),
    ),
  );
  return createMesh(geometry, { ...WAXY_SKIN, roughness: 0.75, specular: 0.1 }, { smoothAngle: 180 });
}

/** 8 cm wide and 5.5 cm tall. It rests on z = 0. */
export function createPersimmon(): GroupNode {
  const getColor = createGradient('#c43806', '#dc5406', '#e87c0a', '#eca018');
  const body = addLobes(createDenseLathe('0,1 16,0 33,9 40,28 35,46 21,54 8,52 0,50'), {
    lobeCount: 4,
    lobeDepth: 0.028,
  });
  const groovedBody = deformGeometry(body, ([x, y, z]) => {
    const groove = Math.exp(-((Math.cos(2 * Math.atan2(y, x)) / 0.3) ** 2)) * MathUtils.smoothstep(z, 0.01, 0.05);
    return [x * (1 - 0.015 * groove), y * (1 - 0.015 * groove), z - 0.0007 * groove];
  });
  const geometry = paintGeometry(groovedBody, (vertex, [, v]) => {
    const color = getColor(0.85 * v + 0.3 * sampleNoiseAt(vertex, 0.034) + 0.06 * sampleNoiseAt(vertex, 0.005));
    const bloom = MathUtils.smoothstep(sampleNoiseAt(vertex, 0.019) + 0.3 * sampleNoiseAt(vertex, 0.002), 0, 0.7);
    const speck = MathUtils.smoothstep(sampleNoiseAt(vertex, 0.0015) + 0.3 * sampleNoiseAt(vertex, 0.02), 0.68, 0.85);
    return mixColors(mixColors(color, '#ecc4a8', 0.13 * bloom), '#5a2c12', 0.7 * speck);
  });
  return createGroup([
    createMesh(geometry, WAXY_SKIN, { smoothAngle: 180 }),
    placeNode(createPersimmonCalyx(), [0, 0, 0.0518]),
    createStalk(0.05, 0.01),
  ]);
}
