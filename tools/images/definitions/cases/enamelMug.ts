import { MathUtils } from 'three';

import { createShallowLiquid } from '../../props/liquids';
import { mixColors } from '../../scene/colors';
import {
  createCurve,
  createLatheGeometry,
  createSurfaceGeometry,
  paintGeometry,
  smoothProfile,
} from '../../scene/geometry';
import { OAK } from '../../scene/materialPresets';
import { createPaint } from '../../scene/materials';
import { createGroup, createMesh, placeNode, rotateNode } from '../../scene/nodes';
import { sampleNoise } from '../../scene/noise';
import { getPolarPoint, parsePoints2 } from '../../scene/points';
import { createSphere, createTube } from '../../scene/primitives';
import type { Color, GroupNode, Material, Point2, Scene } from '../../scene/types';
import { createBoardedBackdrop } from '../../stillLife/backdrops';
import { createStillLifeScene } from '../../stillLife/stillLifeScene';
import { defineCaseScene } from './defineCaseImage';

/** From the base, up the outside, round the rolled rim and down the inside. */
const PROFILE = smoothProfile(
  parsePoints2(
    '0,0 20,0 36,0 42,2.5 44,9 44,25 44,45 44,65 44,74 44.4,76 46.6,77 47.6,79.5 46,82 43.6,81.6 42.6,78 42.6,70 42.6,40 42,8 34,2 0,2',
    'mm',
  ),
  8,
);
const PROFILE_CURVE = createCurve(PROFILE.map((point) => [...point, 0]));
/** Ground coat, steel and rust, as a colour and a fraction of the chip's size. */
const CHIP_LAYERS: [color: Color, scale: number][] = [
  ['#66707c', 1],
  ['#17161a', 0.84],
  ['#4a2a1a', 0.42],
];

/** A patch on the mug's surface. arcLength is measured along PROFILE. */
function createChip([width, height]: Point2, { angle, arcLength }: { angle: number; arcLength: number }): GroupNode {
  const layers = CHIP_LAYERS.map(([color, scale], index) => {
    const geometry = createSurfaceGeometry(
      (u, v) => {
        const [x, y] = getPolarPoint(1, u * 360);
        const distance =
          v *
          scale *
          (1 + 0.5 * sampleNoise(x * 1.3 + angle, y * 1.3) + 0.22 * sampleNoise(x * 4, y * 4, angle + index * 0.6));
        const fraction = (arcLength + y * height * distance) / PROFILE_CURVE.getLength();
        const [point, tangent] = [PROFILE_CURVE.getPointAt(fraction), PROFILE_CURVE.getTangentAt(fraction)];
        const offset = 0.00005 * (index + 1);
        return [
          ...getPolarPoint(point.x + tangent.y * offset, angle + MathUtils.radToDeg((x * width * distance) / point.x)),
          point.y - tangent.x * offset,
        ];
      },
      [64, 14],
    );
    return createMesh(geometry, { color, roughness: 0.7, specular: 0.15 });
  });
  return createGroup(layers);
}

function createStrapHandle(material: Material): GroupNode {
  return createGroup([
    createTube('44,0,57 46,0,65 56,0,70 70,0,65 75,0,50 67,0,33 52,0,25 45.5,0,20 44,0,14', 0.0017, material, {
      scale: [1, 3.8, 1],
    }),
    ...[0.058, 0.016].map((z) => createSphere(0.008, material, { position: [0.0435, 0, z], scale: [0.25, 1, 0.8] })),
  ]);
}

function createEnamelMug(color: Color, rimColor: Color): GroupNode {
  const geometry = paintGeometry(createLatheGeometry(PROFILE, 128), ([x, y, z]) =>
    mixColors(color, rimColor, MathUtils.smoothstep(z + 0.0008 * sampleNoise(x * 60, y * 60), 0.075, 0.0762)),
  );
  return createGroup([
    createMesh(geometry, { color, roughness: 0.08, hasVertexColors: true }),
    createStrapHandle(createPaint(color, 0.08)),
  ]);
}

function createEnamelMugScene(): Scene {
  const chippedMug = createGroup([
    rotateNode(createEnamelMug('#f1ead8', '#17337d'), -14),
    createShallowLiquid(0.0427, 0.066, '#2e1506', '#63320e'),
    createChip([0.006, 0.005], { angle: -112, arcLength: 0.1215 }),
    createChip([0.004, 0.002], { angle: -58, arcLength: 0.1235 }),
    createChip([0.007, 0.005], { angle: -118, arcLength: 0.051 }),
    createChip([0.002, 0.0016], { angle: -101, arcLength: 0.048 }),
  ]);
  return createStillLifeScene(
    [
      createBoardedBackdrop('#6f918c', OAK, 0.21),
      placeNode(
        createGroup([createEnamelMug('#e5ad35', '#1c3a2e')], { position: [0, 0, 0.0822], rotation: [0, 180, 0] }),
        [0.04, 0.135, 0],
        -12,
      ),
      placeNode(chippedMug, [-0.016, 0, 0]),
    ],
    {
      target: [0.004, 0.03, 0.052],
      frameSize: 0.22,
      elevation: 25,
      light: 'sun',
      lightDirection: [-1, -0.42, 0.6],
      skyStrength: 0.48,
    },
  );
}

export default [defineCaseScene('case_enamel_mug', createEnamelMugScene)];
