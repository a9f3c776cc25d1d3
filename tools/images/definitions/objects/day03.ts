import { createSpoon } from '../../props/cutlery';
import { createTabletop } from '../../props/surfaces';
import { createGlobeLamp } from '../../props/tableLamps';
import { createVessel } from '../../props/vessels';
import { createFramedCamera } from '../../scene/cameras';
import { sampleDents } from '../../scene/cellTiles';
import { defineScene } from '../../scene/defineScene';
import { LIMESTONE } from '../../scene/materialPresets';
import {
  createFabric,
  createGlass,
  createGlaze,
  createGlow,
  createMatte,
  createMetal,
  createWood,
} from '../../scene/materials';
import { placeNode } from '../../scene/nodes';
import { createBox } from '../../scene/primitives';
import type { Material, MeshNode, Scene } from '../../scene/types';
import { createPlasterBackdrop, createShelfBackdrop } from '../../stillLife/backdrops';
import { createStillLifeScene } from '../../stillLife/stillLifeScene';

const TUMBLER_MATERIALS: Record<string, Material> = {
  wood: { ...createWood('#d29a58', 0.11), secondColor: '#5e3416', roughness: 0.6 },
  porcelain: createGlaze('#f3f1ea', '#e6ebe6'),
  copper: { ...createMetal('#ec9c72', 0.24), pattern: { tile: sampleDents, size: 0.09, bumpDepth: 0.0005 } },
  glass: createGlass('#f4fbf8'),
};

function createSpoonScene(): Scene {
  return createStillLifeScene(
    [
      createTabletop(createFabric('#3d5470', 0.12)),
      placeNode(createSpoon('carved', createWood('#d09a5a', 0.15)), [-0.064, 0, 0], 1),
      placeNode(createSpoon('dessert', createMetal('#e4e4e2', 0.24)), [0, 0, 0]),
      placeNode(createSpoon('soup', createGlaze('#f1f0e8', '#e4ebe6')), [0.063, -0.02, 0], -1),
    ],
    { target: [0, 0, 0], frameSize: 0.28, elevation: 90, lightDirection: [-1, 0.7, 1] },
  );
}

/** A bright and a dark card that show only as reflections. Without them, metal mirrors a uniform table. */
function createReflectorCards(): MeshNode[] {
  const visibility = 'reflection_only';
  return [
    createBox([0.026, 0.001, 0.1], createGlow('#ffffff', 3.5), {
      position: [-0.055, -0.045, 0],
      rotation: [0, 0, -50],
      visibility,
    }),
    createBox([0.075, 0.001, 0.1], createMatte('#857468'), {
      position: [0.028, -0.062, 0],
      rotation: [0, 0, 24],
      visibility,
    }),
  ];
}

function createTumblerScene(material: Material): Scene {
  return createStillLifeScene(
    [
      createPlasterBackdrop('#87a096', LIMESTONE, 0.12),
      createVessel('tumbler', material),
      ...(material.metallic ? createReflectorCards() : []),
    ],
    {
      target: [0.01, 0, 0.052],
      frameSize: 0.19,
      elevation: 16,
      light: 'sun',
      lightDirection: [-1, -0.55, 0.9],
      sampleCount: material.transmission ? 14 : 5,
    },
  );
}

function createGlobeLampScene(): Scene {
  return {
    nodes: [createShelfBackdrop('#7a7078', LIMESTONE), createGlobeLamp()],
    sky: { color: '#c9d4f0', strength: 0.4, brightDirection: [-1, -1, 0.3] },
    camera: createFramedCamera({ target: [0, 0, 0.16], frameSize: 0.5, elevation: 12 }),
  };
}

export default [
  defineScene('objects_03_spoons', createSpoonScene),
  ...Object.entries(TUMBLER_MATERIALS).map(([name, material]) =>
    defineScene(`objects_03_${name}`, () => createTumblerScene(material)),
  ),
  defineScene('objects_03_lamp', createGlobeLampScene),
];
