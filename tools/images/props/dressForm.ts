import { MathUtils } from 'three';

import { createSurfaceGeometry } from '../scene/geometry';
import { createFabric, createWood } from '../scene/materials';
import { createGroup, createMesh, repeatRadially } from '../scene/nodes';
import { sampleNoise } from '../scene/noise';
import { getPolarPoint } from '../scene/points';
import { createCylinder, createLathe, createRods } from '../scene/primitives';
import type { GroupNode, Material, MeshNode } from '../scene/types';

const WAIST_HEIGHT = 1.02;
const WAIST_RADIUS = 0.135;

function createSkirtMesh(material: Material, stiffness: number): MeshNode {
  const foldCount = Math.round(MathUtils.lerp(24, 7, stiffness));
  const geometry = createSurfaceGeometry(
    (u, v) => {
      const [noiseX, noiseY] = getPolarPoint(1.6, u * 360);
      const phase = u * foldCount * 2 * Math.PI + (7 - stiffness * 5) * sampleNoise(noiseX, noiseY, v * 0.7 + 0.2);
      const foldDepth = MathUtils.lerp(0.03, 0.046, stiffness) * v ** MathUtils.lerp(0.6, 1.4, stiffness);
      const hipOutset = 0.06 * (1 - Math.exp(-v * 7));
      const flare = v * MathUtils.lerp(0.015, 0.23, stiffness);
      const radius = WAIST_RADIUS + hipOutset + flare + foldDepth * Math.cos(phase);
      const angle = u * 360 + (v * 40 * Math.sin(2 * phase)) / foldCount;
      const drop = v * MathUtils.lerp(0.72, 0.66, stiffness);
      return [...getPolarPoint(radius, angle), WAIST_HEIGHT - drop + foldDepth * 0.3 * Math.cos(phase)];
    },
    [480, 48],
  );
  return createMesh(geometry, material, { smoothAngle: 180 });
}

/** A tailor's dummy, 1.55 m tall, in a skirt. A stiffness of 0 hangs like crêpe and 1 stands out like canvas. */
export function createDressForm(skirtMaterial: Material, stiffness: number): GroupNode {
  const wood = createWood('#6b452b');
  const torso = [
    createLathe(
      '0,980 128,990 130,1040 140,1120 165,1230 168,1300 182,1365 160,1400 80,1438 54,1460 50,1505 0,1506',
      createFabric('#e6dbc4', 0.4),
    ),
    createCylinder(WAIST_RADIUS + 0.004, 0.04, skirtMaterial, { position: [0, 0, WAIST_HEIGHT - 0.008] }),
    createSkirtMesh(skirtMaterial, stiffness),
    createLathe('52,1503 52,1514 16,1520 10,1532 20,1548 14,1564 0,1568', wood),
  ];
  return createGroup([
    createGroup(torso, { scale: [1, 0.76, 1] }),
    createCylinder(0.018, 0.9, wood, { position: [0, 0, 0.11] }),
    repeatRadially(createRods('0,0,0.16 0,0.09,0.14 0,0.17,0.04 0,0.23,0.012', 0.013, wood), 3),
  ]);
}
