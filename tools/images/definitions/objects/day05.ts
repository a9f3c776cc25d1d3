import { MathUtils } from 'three';

import { createTabletop } from '../../props/surfaces';
import { createVessel } from '../../props/vessels';
import { createGradient } from '../../scene/colors';
import { defineScene } from '../../scene/defineScene';
import {
  createLatheGeometry,
  createSurfaceGeometry,
  deformGeometry,
  paintGeometry,
  smoothProfile,
} from '../../scene/geometry';
import { WALNUT } from '../../scene/materialPresets';
import { createFabric, createGlaze, createMatte, createPaint } from '../../scene/materials';
import { createMesh, scaleNode } from '../../scene/nodes';
import { getPolarPoint, parsePoints2 } from '../../scene/points';
import { createLathe } from '../../scene/primitives';
import type { MeshNode, Point3, Scene, Texture } from '../../scene/types';
import { createCurtainBackdrop } from '../../stillLife/backdrops';
import { createBookshelf, createWindowsill } from '../../stillLife/indoorSettings';
import { createHillView } from '../../stillLife/outdoorSettings';
import { createStillLifeScene } from '../../stillLife/stillLifeScene';
import { createScrollTexture, createSprigTexture } from './jarPatterns';

const PETAL_COUNT = 14;
const PLEAT_COUNT = 36;
const PORCELAIN = createPaint('#f0f1ec', 0.14);

/** Returns the height, in [0, 1], of two overlapping rows of ridged petals on the outside of the bowl. */
function getPetalRelief([x, y, z]: Point3): number {
  const halfWidth = Math.max(1e-6, 1 - (Math.max(0, z - 0.03) / 0.04) ** 2);
  const phase = MathUtils.pingpong((Math.atan2(y, x) / Math.PI + 1) * PETAL_COUNT, 1);
  const [frontRow, backRow] = [phase, 1 - phase].map((distance) => {
    const fraction = distance / halfWidth;
    return Math.max(0, 1 - 0.5 * fraction) * (1 - MathUtils.smoothstep(fraction, 0.7, 1));
  });
  const rimFalloff = 1 - MathUtils.smoothstep(z, 0.066, 0.07);
  return rimFalloff * Math.max(frontRow, 0.6 * backRow * MathUtils.smoothstep(phase, halfWidth, halfWidth + 0.25));
}

function createLotusBowl(): MeshNode {
  const profile = parsePoints2('0,0 25,0 27,8 31,11 52,26 66,48 72,68 73,77 70,76 62,48 46,28 0,15', 'mm');
  const getGlazeColor = createGradient('#62836c', '#93ae96', '#bdceb8');
  const blank = paintGeometry(createLatheGeometry(smoothProfile(profile, 18), PETAL_COUNT * 44), (vertex, [, v]) =>
    getGlazeColor(v > 0.56 ? 0.6 : getPetalRelief(vertex)),
  );
  const geometry = deformGeometry(blank, ([x, y, z]) => {
    const isOutside = Math.hypot(x, y) > 0.0715 * Math.sqrt(Math.max(0, 1 - ((0.077 - z) / 0.068) ** 2));
    const radiusScale = isOutside && z > 0.01 ? 1 + 0.035 * getPetalRelief([x, y, z]) : 1;
    return [x * radiusScale, y * radiusScale, z];
  });
  return createMesh(geometry, { ...PORCELAIN, hasVertexColors: true }, { smoothAngle: 180 });
}

function createBowlScene(): Scene {
  return createStillLifeScene([createCurtainBackdrop('#e3d8c2', WALNUT, 0.16), createLotusBowl()], {
    target: [0, 0, 0.048],
    frameSize: 0.24,
    elevation: 10,
    lightDirection: [-1, -0.8, 0.3],
  });
}

function createPaintedJarScene(texture: Texture): Scene {
  return createStillLifeScene(
    [
      createBookshelf(),
      createLathe('0,0 22,0 42,1 54,20 62,42 66,64 65,86 57,107 41,122 26,128', { ...PORCELAIN, texture }),
      createLathe('30,126 33,127 33,139 30,144 16,148 0,149', PORCELAIN),
    ],
    { target: [0, 0, 0.078], frameSize: 0.245, elevation: 9 },
  );
}

function createPleatedLampScene(): Scene {
  const shade = createSurfaceGeometry(
    (u, v) => {
      const radius = MathUtils.lerp(0.15, 0.055, v) + 0.005 * Math.cos(u * PLEAT_COUNT * 2 * Math.PI);
      return [...getPolarPoint(radius, u * 360), 0.19 + 0.15 * v];
    },
    [PLEAT_COUNT * 2, 1],
  );
  const eveningView = createHillView(['#e0b070', '#7f9694', '#4a6e84', '#34546e', '#28405c'], '#38503f', '#7c968c');
  return createStillLifeScene(
    [
      scaleNode(createWindowsill(eveningView, WALNUT), [0.86, 1, 0.86]),
      createLathe('0,0 38,0 44,3 68,40 70,80 48,122 19,148 14,175 14,230 0,232', createGlaze('#a9492c')),
      createMesh(shade, { ...createMatte('#f6ecd6'), translucency: 0.2 }, { smoothAngle: 10 }),
    ],
    { target: [0, 0, 0.185], frameSize: 0.52, elevation: 7 },
  );
}

function createBlankPlateScene(): Scene {
  return createStillLifeScene([createTabletop(createFabric('#b9694a')), createVessel('plate', PORCELAIN)], {
    target: [0, 0, 0.02],
    frameSize: 0.245,
    elevation: 90,
    lightDirection: [-1, 0.7, 0.65],
  });
}

export default [
  defineScene('objects_05_lotus_bowl', createBowlScene),
  defineScene('objects_05_sprig', () => createPaintedJarScene(createSprigTexture())),
  defineScene('objects_05_scroll', () => createPaintedJarScene(createScrollTexture())),
  defineScene('objects_05_pleats', createPleatedLampScene),
  defineScene('objects_05_plate', createBlankPlateScene, { size: [720, 720] }),
];
