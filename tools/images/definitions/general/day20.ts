import { createLiquidSurface } from '../../props/liquids';
import { createCushion } from '../../props/softFurnishings';
import { createTabletop } from '../../props/surfaces';
import { createTeapot } from '../../props/teaware';
import { createVessel } from '../../props/vessels';
import { darkenColor } from '../../scene/colors';
import { defineScene } from '../../scene/defineScene';
import { createLatheGeometry, createSurfaceGeometry } from '../../scene/geometry';
import { ASH, OAK } from '../../scene/materialPresets';
import { createFoliage, createGlaze, createMatte, createPaint, createPlaster } from '../../scene/materials';
import { createGroup, createMesh, placeNode, rotateNode, scaleNode } from '../../scene/nodes';
import { sampleNoise } from '../../scene/noise';
import { getPolarPoint, parsePoints2 } from '../../scene/points';
import { createExtrusion, createTube } from '../../scene/primitives';
import type { GroupNode, Material, Scene, SceneNode, Tile } from '../../scene/types';
import { createPaintedBackdrop, createPlasterBackdrop } from '../../stillLife/backdrops';
import { createStillLifeScene } from '../../stillLife/stillLifeScene';

const CLAY = createPaint('#7c4a36', 0.42);

function createFacetedTeapot(): GroupNode {
  const body = parsePoints2('0,0 56,0 76,40 50,92 42,92 42,99 10,104 12,120 0,120', 'mm');
  const options = { position: [0, -0.007, 0], bevelRadius: 0.0006 } as const;
  return createGroup([
    createMesh(createLatheGeometry(body, 6), CLAY, { smoothAngle: 5, rotation: [0, 0, 30] }),
    createExtrusion(parsePoints2('-60,24 -92,40 -118,92 -104,92 -84,60 -56,56', 'mm'), 0.014, CLAY, options),
    createExtrusion(parsePoints2('50,84 114,84 102,24 62,24 62,33 95,33 103,75 50,75', 'mm'), 0.014, CLAY, options),
  ]);
}

function createTeapotScene(teapot: SceneNode): Scene {
  const nodes = [createPlasterBackdrop('#d5d9c8', ASH), rotateNode(teapot, 14)];
  return createStillLifeScene(nodes, { target: [0, 0, 0.075], frameSize: 0.36, elevation: 15 });
}

/** A close-up needs modelled veins, which the branch prop only paints. */
function createVeinedGinkgoLeaf(): GroupNode {
  const material = createFoliage('#f2c230', '#e0a020');
  const blade = createSurfaceGeometry(
    (u, v) => {
      const notch = 0.3 * Math.exp(-(((u - 0.5) * 28) ** 2));
      const radius = 0.05 * v * (1 - notch + 0.07 * sampleNoise(u * 13));
      return [
        ...getPolarPoint(radius, 90 + (0.5 - u) * (70 + 65 * v)),
        0.00025 * v * Math.sin(u * 130) + 0.004 * v * v * (1 + Math.sin(u * 8)),
      ];
    },
    [120, 10],
  );
  return createGroup([createMesh(blade, material), createTube('0,3,0 1,-18,0 7,-38,0', 0.0009, material)]);
}

function createLeafBowl(): Scene {
  const nodes = [
    createTabletop(createPlaster('#b9b5a8')),
    scaleNode(createVessel('bowl', createGlaze('#1c3050')), [1.5, 1.5, 0.9]),
    createLiquidSurface(0.099, 0.047, '#12223c'),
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
  const knit: Tile = (u, v) => {
    const column = Math.abs(((u * 8) % 1) - 0.5) * 2;
    const height = Math.sqrt(Math.sin(Math.PI * column) * Math.abs(Math.sin(Math.PI * (v * 12 + column))));
    return [1 - height, height];
  };
  const material: Material = isKnitted
    ? {
        ...createMatte(color),
        secondColor: darkenColor(color, 0.45),
        pattern: { tile: knit, size: 0.3, bumpDepth: 0.005 },
      }
    : { color, roughness: 0.36, metallic: 0.45 };
  const nodes = [
    createPaintedBackdrop('#5f7684', OAK, 0.16),
    createCushion(0.42, material, { position: [0, -0.01, -0.004], rotation: [-18, 0, 0] }),
  ];
  return createStillLifeScene(nodes, { target: [0, 0, 0.22], frameSize: 0.68, skyStrength: 0.55 });
}

export default [
  defineScene('general_20_leaf', createLeafBowl),
  defineScene('general_20_round_teapot', () => createTeapotScene(createTeapot(CLAY))),
  defineScene('general_20_faceted_teapot', () => createTeapotScene(createFacetedTeapot())),
  defineScene('general_20_knitted_cushion', () => createCushionScene(true)),
  defineScene('general_20_satin_cushion', () => createCushionScene(false)),
];
