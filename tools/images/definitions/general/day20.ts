import { MathUtils } from 'three';

import { mapRange } from '../../mapRange';
import { createVeinedGinkgoLeaf } from '../../props/flowers/ginkgo';
import { createCushion } from '../../props/softFurnishings';
import { createTabletop } from '../../props/surfaces';
import { createTeapot } from '../../props/teaware';
import { createVessel } from '../../props/vessels';
import { createGradient } from '../../scene/colors';
import { defineScene } from '../../scene/defineScene';
import { createLatheGeometry, paintGeometry } from '../../scene/geometry';
import { ASH, OAK } from '../../scene/materialPresets';
import { createGlaze, createPaint, createPlaster, createReliefFabric } from '../../scene/materials';
import { createGroup, createMesh, placeNode, rotateNode, scaleNode } from '../../scene/nodes';
import { sampleNoiseAt } from '../../scene/noise';
import { parsePoints2 } from '../../scene/points';
import { createExtrusion, createFacetedLathe } from '../../scene/primitives';
import { createKnitTile } from '../../scene/tiles';
import type { GroupNode, Material, MeshNode, Point2, Scene, SceneNode } from '../../scene/types';
import { createPaintedBackdrop, createPlasterBackdrop } from '../../stillLife/backdrops';
import { createStillLifeScene } from '../../stillLife/stillLifeScene';

const CLAY = createPaint('#7c4a36', 0.42);

function createFacetedTeapot(): GroupNode {
  const profile = '0,0 56,0 76,40 50,92 42,92 42,99 10,104 12,120 0,120';
  const options = { position: [0, -0.007, 0], bevelRadius: 0.0006 } as const;
  return createGroup([
    createFacetedLathe(profile, 6, CLAY, { smoothAngle: 5, rotation: [0, 0, 30] }),
    createExtrusion(parsePoints2('-60,24 -92,40 -118,92 -104,92 -84,60 -56,56', 'mm'), 0.014, CLAY, options),
    createExtrusion(parsePoints2('50,84 114,84 102,24 62,24 62,33 95,33 103,75 50,75', 'mm'), 0.014, CLAY, options),
  ]);
}

function createTeapotScene(teapot: SceneNode): Scene {
  const nodes = [createPlasterBackdrop('#d5d9c8', ASH), rotateNode(teapot, 14)];
  return createStillLifeScene(nodes, { target: [0, 0, 0.075], frameSize: 0.36, elevation: 15 });
}

/** A disc of dark water at z = 0, painted with circular ripples that spread from [centerX, centerY]. */
function createRippledWater(radius: number, [centerX, centerY]: Point2): MeshNode {
  const getColor = createGradient('#06122a', ['#11254a', 0.3], '#6f9cc8');
  const profile = mapRange(240, (_, fraction): Point2 => [radius * (1 - fraction), 0]);
  const geometry = paintGeometry(createLatheGeometry(profile, 480), ([x, y]) => {
    const distance = Math.hypot(x - centerX, y - centerY) + 0.002 * sampleNoiseAt([x, y, 0], 0.04);
    const slope = Math.sin(190 * Math.sqrt(Math.abs(distance)));
    const amplitude = MathUtils.smoothstep(distance, 0.01, 0.04) * (1 - MathUtils.smoothstep(distance, 0.03, 0.14));
    const skyFacing = 0.6 + 0.4 * Math.cos(2 * Math.atan2(y - centerY, x - centerX) + 1.4);
    return getColor(0.3 + amplitude * skyFacing * (slope > 0 ? 0.6 * slope ** 4 : 0.3 * slope));
  });
  return createMesh(geometry, { color: '#ffffff', hasVertexColors: true, roughness: 0.04, specular: 0.25 });
}

function createLeafBowlScene(): Scene {
  const nodes = [
    createTabletop(createPlaster('#b9b5a8')),
    scaleNode(createVessel('bowl', createGlaze('#1c3050')), [1.5, 1.5, 0.9]),
    placeNode(createRippledWater(0.099, [0.02, 0.008]), [0, 0, 0.047]),
    placeNode(createVeinedGinkgoLeaf(), [0.018, 0, 0.048], -30, 1.15),
  ];
  return createStillLifeScene(nodes, {
    target: [0.008, -0.012, 0.047],
    frameSize: 0.36,
    elevation: 90,
    light: 'sun',
    lightDirection: [-0.7, 0.9, 1],
  });
}

function createCushionScene(isKnitted: boolean): Scene {
  const color = '#d29a3e';
  const material: Material = isKnitted
    ? createReliefFabric(color, { tile: createKnitTile([8, 12]), size: 0.3, bumpDepth: 0.005 }, 0.45)
    : { color, roughness: 0.36, metallic: 0.45 };
  const nodes = [
    createPaintedBackdrop('#5f7684', OAK, 0.16),
    createCushion(0.42, material, { position: [0, -0.01, -0.004], rotation: [-18, 0, 0] }),
  ];
  return createStillLifeScene(nodes, { target: [0, 0, 0.22], frameSize: 0.68, skyStrength: 0.55 });
}

export default [
  defineScene('general_20_leaf', createLeafBowlScene),
  defineScene('general_20_round_teapot', () => createTeapotScene(createTeapot(CLAY))),
  defineScene('general_20_faceted_teapot', () => createTeapotScene(createFacetedTeapot())),
  defineScene('general_20_knitted_cushion', () => createCushionScene(true)),
  defineScene('general_20_satin_cushion', () => createCushionScene(false)),
];
